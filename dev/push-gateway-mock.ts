import { fastify } from 'fastify';

const MASK = '*'.repeat(10);
const MAX_NOTIFICATION_COUNT = 100;

interface GatewayNotification {
  notif_id?: string;
  tokens: string[];
}

interface PushGatewayMock {
  url: string;
  notifications: GatewayNotification[];
  /** The number of notifications in each accepted request. */
  requestSizes: number[];
  /** The error that APNs or FCM returns for a token. */
  errorsByToken: Map<string, string>;
  close(): Promise<void>;
}

/** A loopback server that answers as gorush does with `core.sync: true`, masked tokens included. */
export async function startPushGatewayMock(): Promise<PushGatewayMock> {
  const notifications: GatewayNotification[] = [];
  const requestSizes: number[] = [];
  const errorsByToken = new Map<string, string>();
  const app = fastify();
  app.post<{ Body: { notifications: GatewayNotification[] } }>('/api/push', ({ body }, reply) => {
    if (body.notifications.length > MAX_NOTIFICATION_COUNT) return reply.code(400).send();
    notifications.push(...body.notifications);
    requestSizes.push(body.notifications.length);
    const targets = body.notifications.flatMap(({ notif_id, tokens }) =>
      tokens.map((token) => ({ notif_id, token })),
    );
    const logs = targets
      .filter(({ token }) => errorsByToken.has(token))
      .map(({ notif_id, token }) => ({
        notif_id,
        type: 'failed-push',
        token: MASK + token.slice(MASK.length, -MASK.length) + MASK,
        error: errorsByToken.get(token),
      }));
    return { success: 'ok', counts: targets.length, logs };
  });
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    notifications,
    requestSizes,
    errorsByToken,
    close: () => app.close(),
  };
}
