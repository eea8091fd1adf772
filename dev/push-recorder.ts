import type { Push, PushSender } from '@hearthline/server/infrastructure/push-sender';
import {
  deletePushToken,
  savePushToken,
} from '@hearthline/server/modules/notifications/push-tokens';

export interface PushRecorder extends PushSender {
  /** Every send, oldest first, whether or not its user has registered a token. */
  pushes: Omit<Push, 'id' | 'tokens'>[];
}

/** Records sends in memory. Tokens are stored as in production. */
export function createPushRecorder(): PushRecorder {
  const pushes: PushRecorder['pushes'] = [];
  return {
    pushes,
    register: savePushToken,
    async send({ userId, title, body, priority, path, threadId }) {
      pushes.push({ userId, title, body, priority, path, threadId });
      return { deadTokens: [] };
    },
    unregister: deletePushToken,
  };
}
