import { getConversationPath } from '@hearthline/contracts/messaging/rules';
import type { Message } from '@hearthline/contracts/messaging/schemas';
import type { AgencyContext } from '../../infrastructure/context';
import type { PushContent } from '../../infrastructure/push-sender';
import { enqueuePush } from '../notifications/push-deliveries';

export function createPushContent({
  stat,
  senderName,
  conversationId,
}: Pick<Message, 'stat' | 'senderName' | 'conversationId'>): Required<PushContent> {
  const path = getConversationPath(conversationId);
  return stat
    ? {
        title: `STAT from ${senderName}`,
        body: 'Open to read it now.',
        priority: 'high',
        path,
        threadId: null,
      }
    : {
        title: senderName,
        body: 'New message',
        priority: 'normal',
        path,
        threadId: conversationId,
      };
}

export function enqueueMessagePush(
  context: AgencyContext,
  message: Message,
  userIds: string[],
): void {
  enqueuePush(context, userIds, createPushContent(message));
}
