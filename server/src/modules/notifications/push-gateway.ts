import { ANDROID_CHANNEL_IDS } from '@hearthline/contracts/notifications/schemas';
import DataLoader from 'dataloader';
import { z } from 'zod';
import type { Push, PushResult, PushSender } from '../../infrastructure/push-sender';
import { deletePushToken, savePushToken } from './push-tokens';

const IOS_BUNDLE_ID = 'app.hearthline.mobile';
const GORUSH_PLATFORMS = { ios: 1, android: 2 };
const REQUEST_TIMEOUT_MS = 10_000;
// gorush's default `core.max_notification`.
const MAX_NOTIFICATIONS_PER_REQUEST = 100;

// The APNs reasons and FCM messages for a token that can never work again. BadDeviceToken is not
// one: APNs returns it for every valid token when the gateway uses the wrong environment.
const DEAD_TOKEN_PATTERN =
  /unregistered|not.?registered|ExpiredToken|entity was not found|not a valid FCM registration token/i;

const logEntrySchema = z.object({
  type: z.string(),
  notif_id: z.string(),
  error: z.string().default(''),
});
const gatewayResponseSchema = z.object({ logs: z.array(logEntrySchema).nullish() });

/** Resolves to the error of APNs or FCM, if any. */
type NotificationPoster = (notification: object) => Promise<string | undefined>;

function buildIosPayload({ id, title, body, path, priority, threadId }: Push): object {
  const isUrgent = priority === 'high';
  return {
    topic: IOS_BUNDLE_ID,
    push_type: 'alert',
    collapse_id: id,
    title,
    message: body,
    sound: 'default',
    interruption_level: isUrgent ? 'time-sensitive' : 'active',
    'thread-id': isUrgent ? id : (threadId ?? undefined),
    data: { body: { path } },
  };
}

/** Data only: a top-level title, message or sound makes gorush add a notification block. */
function buildAndroidPayload({ id, title, body, path, priority, threadId }: Push): object {
  return {
    data: {
      title,
      message: body,
      channelId: ANDROID_CHANNEL_IDS[priority],
      // expo-notifications replaces a displayed notification that has the same tag.
      tag: priority === 'high' ? id : (threadId ?? id),
      body: JSON.stringify({ path }),
    },
  };
}

/** Returns each notification's error of APNs or FCM, which gorush reports only with `core.sync: true`. */
async function postNotifications(
  gatewayUrl: string,
  notifications: readonly object[],
): Promise<(string | undefined)[]> {
  const response = await fetch(`${gatewayUrl.replace(/\/+$/, '')}/api/push`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    // gorush masks the tokens in its response, so `notif_id` identifies a failed notification.
    body: JSON.stringify({
      notifications: notifications.map((fields, index) => ({ notif_id: String(index), ...fields })),
    }),
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`PUSH_GATEWAY_URL answered with status ${response.status}`);
  const { logs } = gatewayResponseSchema.parse(JSON.parse(responseText));
  return notifications.map(
    (_notification, index) =>
      logs?.find((log) => log.type === 'failed-push' && log.notif_id === String(index))?.error,
  );
}

async function sendPush(postNotification: NotificationPoster, push: Push): Promise<PushResult> {
  const deadTokens: string[] = [];
  const results = await Promise.allSettled(
    push.tokens.map(async ({ token, platform }) => {
      const error = await postNotification({
        tokens: [token],
        platform: GORUSH_PLATFORMS[platform],
        priority: push.priority,
        ...(platform === 'ios' ? buildIosPayload(push) : buildAndroidPayload(push)),
      });
      if (error === undefined) return;
      if (!DEAD_TOKEN_PATTERN.test(error)) throw new Error(`Push to ${platform} failed: ${error}`);
      deadTokens.push(token);
    }),
  );
  return { deadTokens, error: results.find((result) => result.status === 'rejected')?.reason };
}

/** Notifications that are posted in the same turn of the event loop share a request. */
function createBatchingPoster(gatewayUrl: string): NotificationPoster {
  const batcher = new DataLoader(
    (notifications: readonly object[]) => postNotifications(gatewayUrl, notifications),
    { cache: false, maxBatchSize: MAX_NOTIFICATIONS_PER_REQUEST },
  );
  return (notification) => batcher.load(notification);
}

/** Sends through the gorush server that the operator runs at `gatewayUrl`. */
export function createGatewayPushSender(gatewayUrl: string): PushSender {
  // Urgent pushes have their own requests, so that no ordinary push can delay one.
  const postersByPriority = {
    high: createBatchingPoster(gatewayUrl),
    normal: createBatchingPoster(gatewayUrl),
  };
  return {
    register: savePushToken,
    send: (push) => sendPush(postersByPriority[push.priority], push),
    unregister: deletePushToken,
  };
}
