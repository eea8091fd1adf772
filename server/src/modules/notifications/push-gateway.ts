import { ANDROID_CHANNEL_IDS } from '@hearthline/contracts/notifications/schemas';
import { z } from 'zod';
import type { AgencyScope } from '../../infrastructure/context';
import { runAgencyTransaction } from '../../infrastructure/database/transactions';
import type { Push, PushSender } from '../../infrastructure/push-sender';
import { deletePushToken, listPushTokens, savePushToken } from './push-tokens';

const IOS_BUNDLE_ID = 'app.hearthline.mobile';
const GORUSH_PLATFORMS = { ios: 1, android: 2 };
const REQUEST_TIMEOUT_MS = 10_000;

// The APNs reasons and FCM messages for a token that can never work again. BadDeviceToken is not
// one: APNs returns it for every valid token when the gateway uses the wrong environment.
const DEAD_TOKEN_PATTERN =
  /unregistered|not.?registered|ExpiredToken|entity was not found|not a valid FCM registration token/i;

const gatewayResponseSchema = z.object({
  logs: z.array(z.object({ type: z.string(), error: z.string().default('') })).nullish(),
});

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

/** Returns the error of APNs or FCM, which gorush reports only with `core.sync: true`. */
async function postNotification(
  gatewayUrl: string,
  notification: object,
): Promise<string | undefined> {
  const response = await fetch(`${gatewayUrl.replace(/\/+$/, '')}/api/push`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ notifications: [notification] }),
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`PUSH_GATEWAY_URL answered with status ${response.status}`);
  const { logs } = gatewayResponseSchema.parse(JSON.parse(responseText));
  return logs?.find((log) => log.type === 'failed-push')?.error;
}

/** One request per token: gorush masks the tokens in its response by default (`log.hide_token`). */
async function sendPush(gatewayUrl: string, scope: AgencyScope, push: Push): Promise<void> {
  const pushTokens = await runAgencyTransaction(scope, (context) =>
    listPushTokens(context, push.userId),
  );
  const results = await Promise.allSettled(
    pushTokens.map(async ({ token, platform }) => {
      const error = await postNotification(gatewayUrl, {
        tokens: [token],
        platform: GORUSH_PLATFORMS[platform],
        priority: push.priority,
        ...(platform === 'ios' ? buildIosPayload(push) : buildAndroidPayload(push)),
      });
      if (error === undefined) return;
      if (!DEAD_TOKEN_PATTERN.test(error)) throw new Error(`Push to ${platform} failed: ${error}`);
      await runAgencyTransaction(scope, (context) => deletePushToken(context, token));
    }),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/** Sends through the gorush server that the operator runs at `gatewayUrl`. */
export function createGatewayPushSender(gatewayUrl: string): PushSender {
  return {
    register: savePushToken,
    send: (scope, push) => sendPush(gatewayUrl, scope, push),
    unregister: deletePushToken,
  };
}
