import type { Message, SendRequest } from '@hearthline/contracts/messaging/schemas';
import { sql } from 'kysely';
import { requirePermission, type UserContext } from '../../infrastructure/context';
import { ConflictError } from '../../infrastructure/errors';
import { recordAuditEvent } from '../audit/service';
import { joinValidSessions } from '../auth/sessions';
import { attachFile } from '../files/attachments';
import { publishNewMessage, type MessageEventContent } from './events';
import { lockConversation, queueConversationLock } from './membership';
import {
  MESSAGE_COLUMNS,
  MESSAGE_JOINS,
  queryMessages,
  toMessage,
  type MessageRow,
} from './message-queries';
import { enqueueMessagePush } from './pushes';
import { pinStatMessage } from './stat-reminders';

interface NewMessage extends MessageEventContent {
  /** The other members who are active users. */
  recipientIds: string[];
}

/**
 * Stores the message and advances the conversation's counters. Resolves to undefined, and changes
 * nothing, if the sender is not a member or has used this `clientMessageId` before.
 */
async function insertMessage(
  context: UserContext,
  request: SendRequest,
  attachmentId: string | null,
): Promise<NewMessage | undefined> {
  queueConversationLock(context, request.conversationId);
  const { rows } = await sql<MessageRow & Omit<NewMessage, 'message'>>`
    with inserted as (
      insert into messages (
        conversation_id, sequence_number, sender_id, client_message_id, body, stat,
        attachment_file_id, sent_at
      )
      select id, last_sequence_number + 1, user_id, ${request.clientMessageId},
        ${context.cipher.encryptText(request.body)}, ${request.stat}, ${attachmentId}, ${context.now}
      from conversations join conversation_members on conversation_id = id
      where id = ${request.conversationId} and user_id = ${context.user.id}
      on conflict (agency_id, client_message_id, sender_id) do nothing
      returning *
    ), updated_conversation as (
      update conversations set last_sequence_number = sequence_number, last_activity_at = sent_at
      from inserted where conversations.id = ${request.conversationId}
    ), updated_sender as (
      update conversation_members members set sent_since_read_count = sent_since_read_count + 1
      from inserted
      where members.conversation_id = ${request.conversationId} and user_id = ${context.user.id}
    ), members as (
      select user_id from conversation_members where conversation_id = ${request.conversationId}
    )
    select ${MESSAGE_COLUMNS},
      to_json(array(select user_id from members)) as member_ids,
      to_json(array(
        select user_id from members
        where user_id <> sender_id and (select active from users where id = user_id)
      )) as recipient_ids,
      to_json(array(
        select sessions.id from ${joinValidSessions(context.now)}
        where sessions.user_id in (select user_id from members)
      )) as session_ids
    from inserted messages ${MESSAGE_JOINS}
  `.execute(context.database);
  if (!rows[0]) return undefined;
  const { memberIds, recipientIds, sessionIds, ...row } = rows[0];
  return { message: toMessage(context, row), memberIds, recipientIds, sessionIds };
}

async function findSentMessage(
  context: UserContext,
  clientMessageId: string,
): Promise<Message | undefined> {
  const [message] = await queryMessages(
    context,
    sql`where sender_id = ${context.user.id} and client_message_id = ${clientMessageId}`,
  );
  return message;
}

/** For a send that stored nothing: refuses a sender who is not a member, or finds the first send. */
async function getSentMessage(context: UserContext, request: SendRequest): Promise<Message> {
  await lockConversation(context, request.conversationId);
  const message = await findSentMessage(context, request.clientMessageId);
  if (!message) throw new Error('No message has the clientMessageId that caused the conflict');
  return message;
}

/** Idempotent: a repeated `clientMessageId` resolves to the first message and has no effect. */
export async function sendMessage(context: UserContext, request: SendRequest): Promise<Message> {
  let attachmentId = null;
  if (request.attachmentUrl) {
    const { id } = await lockConversation(context, request.conversationId);
    // A retry can name a second upload of the file, which must stay unattached to be deleted.
    const sentMessage = await findSentMessage(context, request.clientMessageId);
    if (sentMessage) return sentMessage;
    const attachment = await attachFile(context, request.attachmentUrl, {
      type: 'conversation',
      id,
    });
    attachmentId = attachment.id;
  }

  const newMessage = await insertMessage(context, request, attachmentId);
  if (!newMessage) return getSentMessage(context, request);

  const { message, memberIds, recipientIds, sessionIds } = newMessage;
  if (message.stat) {
    // These checks follow the insert, which a refusal rolls back, so that they never refuse the
    // retry of a message that was already delivered.
    requirePermission(context, 'messages.sendStat');
    if (recipientIds.length === 0) {
      throw new ConflictError('no_recipients', 'No one else here has an active account');
    }
    const { type } = await lockConversation(context, message.conversationId);
    await pinStatMessage(context, message, type, recipientIds);
  }

  enqueueMessagePush(context, message, recipientIds);
  recordAuditEvent(context, {
    action: 'send',
    entity: 'message',
    entityId: message.id,
    details: { conversationId: message.conversationId, stat: message.stat },
  });
  publishNewMessage(context, { message, memberIds, sessionIds });
  return message;
}
