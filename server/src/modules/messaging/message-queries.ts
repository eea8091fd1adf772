import type { Page } from '@hearthline/contracts/fields';
import { buildFileUrl } from '@hearthline/contracts/files/routes';
import {
  sequenceNumberSchema,
  type Message,
  type MessageListQuery,
} from '@hearthline/contracts/messaging/schemas';
import { sql, type RawBuilder } from 'kysely';
import type { AgencyContext, UserContext } from '../../infrastructure/context';
import { buildPage, decodeCursor } from '../../infrastructure/database/pagination';
import { NotFoundError } from '../../infrastructure/errors';
import { findOwnConversation } from './membership';

const MAX_PINNED_MESSAGE_COUNT = 20;

export interface MessageRow extends Omit<Message, 'body' | 'attachmentUrl' | 'attachmentName'> {
  body: Buffer;
  attachmentFileId: string | null;
  attachmentName: Buffer | null;
}

// JSON, because a large group's page has thousands of ids and pg parses array literals slowly.
const READ_BY_COLUMN = sql`
  to_json(case when messages.stat then array(
    select user_id from stat_receipts where message_id = messages.id and read_at is not null
  ) else array(
    select user_id from conversation_members
    where conversation_id = messages.conversation_id and user_id <> messages.sender_id
      and joined_sequence_number < messages.sequence_number
      and read_sequence_number >= messages.sequence_number
  ) end) as read_by`;

/** With `MESSAGE_JOINS`, turns a relation named `messages` into `MessageRow`s. */
export const MESSAGE_COLUMNS = sql`
  messages.id, messages.conversation_id, messages.sequence_number, messages.client_message_id,
  messages.sender_id, users.display_name as sender_name, messages.body, messages.stat,
  messages.attachment_file_id, files.mime_type as attachment_mime, files.name as attachment_name,
  files.size_bytes as attachment_size, messages.sent_at, ${READ_BY_COLUMN}`;

export const MESSAGE_JOINS = sql`
  join users on users.id = messages.sender_id
  left join files on files.id = messages.attachment_file_id`;

export function toMessage(
  { cipher }: AgencyContext,
  { attachmentFileId, ...row }: MessageRow,
): Message {
  return {
    ...row,
    body: cipher.decryptText(row.body),
    attachmentUrl: attachmentFileId && buildFileUrl(attachmentFileId),
    attachmentName: cipher.decryptText(row.attachmentName),
  };
}

/** `clauses` follow the joins. The caller checks membership. */
export async function queryMessages(
  context: AgencyContext,
  clauses: RawBuilder<unknown>,
): Promise<Message[]> {
  const { rows } = await sql<MessageRow>`
    select ${MESSAGE_COLUMNS} from messages ${MESSAGE_JOINS} ${clauses}
  `.execute(context.database);
  return rows.map((row) => toMessage(context, row));
}

export async function getMessage(context: UserContext, messageId: string): Promise<Message> {
  const [message] = await queryMessages(context, sql`where messages.id = ${messageId}`);
  if (!message || !(await findOwnConversation(context, message.conversationId))) {
    throw new NotFoundError('Message');
  }
  return message;
}

export async function listMessages(
  context: UserContext,
  conversationId: string,
  query: MessageListQuery,
): Promise<Page<Message>> {
  const conversation = await findOwnConversation(context, conversationId);
  if (!conversation) throw new NotFoundError('Conversation');
  const isOldestFirst = query.afterSequenceNumber !== undefined;
  const cursor = decodeCursor(query.cursor, sequenceNumberSchema);

  // Sequence numbers have no gaps, so a page is a short range of them. Unlike LIMIT, a range
  // keeps the cost independent of the conversation's length under any query plan.
  let lowerBound = query.afterSequenceNumber ?? 0;
  let upperBound = Math.min(
    query.beforeSequenceNumber ?? Infinity,
    conversation.lastSequenceNumber + 1,
  );
  const rowCount = query.limit + 1;
  if (isOldestFirst) {
    lowerBound = cursor ?? lowerBound;
    upperBound = Math.min(upperBound, lowerBound + rowCount + 1);
  } else {
    upperBound = cursor ?? upperBound;
    lowerBound = upperBound - rowCount - 1;
  }

  const messages = await queryMessages(
    context,
    sql`where messages.conversation_id = ${conversationId}
      and sequence_number > ${lowerBound} and sequence_number < ${upperBound}
      order by sequence_number ${isOldestFirst ? sql`asc` : sql`desc`}`,
  );
  return buildPage(messages, query.limit, (message) => message.sequenceNumber);
}

/** The oldest STAT messages that the caller has not marked read, in one conversation or in all. */
export function listPinnedMessages(
  context: UserContext,
  conversationId?: string,
): Promise<Message[]> {
  return queryMessages(
    context,
    sql`join stat_receipts receipts on receipts.message_id = messages.id
      where receipts.user_id = ${context.user.id} and receipts.read_at is null
        and ${conversationId ? sql`receipts.conversation_id = ${conversationId}` : sql`true`}
      order by messages.sent_at, messages.sequence_number
      limit ${MAX_PINNED_MESSAGE_COUNT}`,
  );
}
