import type { HomeSection } from '@hearthline/contracts/home/schemas';
import { getConversationPath, summarizeMessage } from '@hearthline/contracts/messaging/rules';
import type { UserContext } from '../../infrastructure/context';
import { countConversations } from './conversation-list';
import { listPinnedMessages } from './message-queries';

export async function getMessagingHomeSection(context: UserContext): Promise<HomeSection> {
  const { unreadMessageCount, unreadStatCount } = await countConversations(context);
  const pinnedMessages = unreadStatCount > 0 ? await listPinnedMessages(context) : [];
  return {
    unreadMessageCount,
    unreadStatCount,
    attentionItems: pinnedMessages.map((message) => ({
      id: message.id,
      kind: 'stat_message',
      title: `STAT from ${message.senderName}`,
      detail: summarizeMessage(message),
      path: getConversationPath(message.conversationId),
    })),
  };
}
