import {
  CONVERSATION_NEW_EVENT,
  MESSAGE_READ_EVENT,
  type ReadReceipt,
} from '@hearthline/contracts/messaging/events';
import { sql } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import { matchAnyId } from '../../infrastructure/database/expressions';
import { runAgencyTransaction } from '../../infrastructure/database/transactions';
import {
  MAX_EVENT_ID_COUNT,
  publishEvent,
  type EventDelivery,
  type ServerEvent,
} from '../../infrastructure/realtime/events';
import { queryConversations } from './conversation-queries';
import { listMemberIds } from './membership';

// An event goes to those who are members at its commit or later, so a removed member receives
// nothing that was sent after the removal.

export function runDeliveryTransaction<Result>(
  { dependencies, agency }: EventDelivery,
  callback: (context: AgencyContext) => Promise<Result>,
): Promise<Result> {
  const actor = { type: 'job', name: 'deliver_event' } as const;
  return runAgencyTransaction({ dependencies, agency, actor }, callback);
}

export const messageReadEvent: ServerEvent<ReadReceipt> = {
  name: 'message_read',
  async listEmissions(delivery, receipt) {
    const memberIds = await runDeliveryTransaction(delivery, (context) =>
      listMemberIds(context, receipt.conversationId),
    );
    const sockets = await delivery.getAuthenticatedSockets(memberIds);
    return sockets.map((socket) => ({ socket, eventName: MESSAGE_READ_EVENT, payload: receipt }));
  },
};

export const conversationNewEvent: ServerEvent<{ conversationId: string; userIds: string[] }> = {
  name: 'conversation_new',
  async listEmissions(delivery, { conversationId, userIds }) {
    const conversations = await runDeliveryTransaction(delivery, (context) =>
      queryConversations(
        context,
        sql`where id = ${conversationId} and ${matchAnyId('user_id', userIds)}`,
      ),
    );
    const conversationByUserId = new Map(
      conversations.map(({ userId, ...conversation }) => [userId, conversation]),
    );
    const sockets = await delivery.getAuthenticatedSockets([...conversationByUserId.keys()]);
    return sockets.map((socket) => ({
      socket,
      eventName: CONVERSATION_NEW_EVENT,
      payload: conversationByUserId.get(socket.data.user.id),
    }));
  },
};

export function publishNewConversation(
  context: AgencyContext,
  conversationId: string,
  memberIds: string[],
): void {
  for (let index = 0; index < memberIds.length; index += MAX_EVENT_ID_COUNT) {
    const userIds = memberIds.slice(index, index + MAX_EVENT_ID_COUNT);
    publishEvent(context, conversationNewEvent, { conversationId, userIds });
  }
}
