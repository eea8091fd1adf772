import {
  CONVERSATION_NEW_EVENT,
  MESSAGE_NEW_EVENT,
  MESSAGE_READ_EVENT,
  type ReadReceipt,
} from '@hearthline/contracts/messaging/events';
import type { Message } from '@hearthline/contracts/messaging/schemas';
import { sql, type RawBuilder } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import { matchAnyId } from '../../infrastructure/database/expressions';
import { runAgencyTransaction } from '../../infrastructure/database/transactions';
import type { Cipher } from '../../infrastructure/encryption/cipher';
import {
  buildEventNotification,
  MAX_EVENT_ID_COUNT,
  publishEvent,
  type EventDelivery,
  type ServerEvent,
} from '../../infrastructure/realtime/events';
import { queryConversations } from './conversation-queries';
import { listMemberIds, selectMemberIds } from './membership';
import { MESSAGE_COLUMNS, MESSAGE_JOINS, toMessage, type MessageRow } from './message-queries';

// An event goes to those who are members at its commit or later, so a removed member receives
// nothing that was sent after the removal.

/** With its envelope, a longer text would not fit in a NOTIFY payload. */
const MAX_CONTENT_BYTES = 7500;

/** The fields of a message that the database assigns. */
export type AssignedFields = Pick<Message, 'sequenceNumber' | 'sentAt'>;
export type MessageDraft = Omit<Message, keyof AssignedFields>;

interface MessageEventContent {
  message: Message;
  memberIds: string[];
  /** The members' sessions that were valid when the message was stored. */
  sessionIds?: string[];
}

type EncryptedContent = Omit<MessageEventContent, 'message'> &
  AssignedFields & { encryptedDraft: string };

function runDeliveryTransaction<Result>(
  { dependencies, agency }: EventDelivery,
  callback: (context: AgencyContext) => Promise<Result>,
): Promise<Result> {
  const actor = { type: 'job', name: 'deliver_event' } as const;
  return runAgencyTransaction({ dependencies, agency, actor }, callback);
}

async function loadMessageEventContent(
  context: AgencyContext,
  messageId: string,
): Promise<MessageEventContent> {
  const { rows } = await sql<MessageRow & { memberIds: string[] }>`
    select ${MESSAGE_COLUMNS}, ${selectMemberIds('messages.conversation_id')} as member_ids
    from messages ${MESSAGE_JOINS} where messages.id = ${messageId}
  `.execute(context.database);
  if (!rows[0]) throw new Error(`No message has the id ${messageId}`);
  const { memberIds, ...row } = rows[0];
  return { message: toMessage(context, row), memberIds };
}

function decryptContent(
  cipher: Cipher,
  { encryptedDraft, sequenceNumber, sentAt, memberIds, sessionIds }: EncryptedContent,
): MessageEventContent {
  const draft = cipher.decryptJson<MessageDraft>(Buffer.from(encryptedDraft, 'base64'));
  return { message: { sequenceNumber, sentAt, ...draft }, memberIds, sessionIds };
}

export const messageNewEvent: ServerEvent<{ messageId: string; content: EncryptedContent | null }> =
  {
    name: 'message_new',
    async listEmissions(delivery, { messageId, content }) {
      const { message, memberIds, sessionIds } = content
        ? decryptContent(delivery.dependencies.cipher, content)
        : await runDeliveryTransaction(delivery, (context) =>
            loadMessageEventContent(context, messageId),
          );
      const sockets = await delivery.getAuthenticatedSockets(memberIds, sessionIds);
      return sockets.map((socket) => ({ socket, eventName: MESSAGE_NEW_EVENT, payload: message }));
    },
  };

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

export function encryptDraft(cipher: Cipher, draft: MessageDraft): string {
  return cipher.encryptJson(draft).toString('base64');
}

/** `content` is JSON. If it does not fit in the event, each process loads it. */
export function buildMessageNotification(
  messageId: RawBuilder<string>,
  content: RawBuilder<EncryptedContent>,
): RawBuilder<void> {
  return buildEventNotification(
    messageNewEvent,
    sql`json_build_object(
    'messageId', ${messageId},
    'content', case when octet_length(${content}::text) <= ${sql.lit(MAX_CONTENT_BYTES)} then ${content} end
  )`,
  );
}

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
