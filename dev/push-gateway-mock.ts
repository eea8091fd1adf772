import { fastify } from 'fastify';

export interface PushGatewayMock {
  url: string;
  requestBodies: unknown[];
  close(): Promise<void>;
}

/** A loopback server that accepts gorush's push requests. */
export async function startPushGatewayMock(): Promise<PushGatewayMock> {
  const requestBodies: unknown[] = [];
  const app = fastify().post('/api/push', ({ body }) => {
    requestBodies.push(body);
    return { success: 'ok', logs: [] };
  });
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    requestBodies,
    close: () => app.close(),
  };
}
