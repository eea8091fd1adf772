import { fastify } from 'fastify';

const MASK = '*'.repeat(10);

interface GatewayNotification {
  tokens: string[];
}

interface PushGatewayMock {
  url: string;
  notifications: GatewayNotification[];
  /** The error that APNs or FCM returns for a token. */
  errorsByToken: Map<string, string>;
  close(): Promise<void>;
}

/** A loopback server that answers as gorush does with `core.sync: true`, masked tokens included. */
export async function startPushGatewayMock(): Promise<PushGatewayMock> {
  const notifications: GatewayNotification[] = [];
  const errorsByToken = new Map<string, string>();
  const app = fastify();
  app.post<{ Body: { notifications: GatewayNotification[] } }>('/api/push', ({ body }) => {
    notifications.push(...body.notifications);
    const tokens = body.notifications.flatMap((notification) => notification.tokens);
    const logs = tokens
      .filter((token) => errorsByToken.has(token))
      .map((token) => ({
        type: 'failed-push',
        token: MASK + token.slice(MASK.length, -MASK.length) + MASK,
        error: errorsByToken.get(token),
      }));
    return { success: 'ok', counts: tokens.length, logs };
  });
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    notifications,
    errorsByToken,
    close: () => app.close(),
  };
}
