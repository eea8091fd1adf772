import { hash, randomUUID } from 'node:crypto';
import { MESSAGE_NEW_EVENT } from '@hearthline/contracts/messaging/events';
import type { Message } from '@hearthline/contracts/messaging/schemas';
import { sql, type RawBuilder } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import type { Placeholders } from '../../infrastructure/database/statement-templates';
import type { Cipher } from '../../infrastructure/encryption/cipher';
import { buildEventNotification, type ServerEvent } from '../../infrastructure/realtime/events';
import { runDeliveryTransaction } from './events';
import { selectMemberIds } from './membership';
import { MESSAGE_COLUMNS, MESSAGE_JOINS, toMessage, type MessageRow } from './message-queries';

// The event carries the encrypted message and its recipients, so its delivery needs no query. Any
// database role can LISTEN and NOTIFY, and could replay it with other recipients. The content is
// therefore signed with a one-time key that is encrypted with the message.

/** Escaped and in its envelope, a longer text would not fit in a NOTIFY payload. */
const MAX_CONTENT_BYTES = 7000;

/** The fields of a message that the database assigns. */
export type AssignedFields = Pick<Message, 'sequenceNumber' | 'sentAt'>;
export type MessageDraft = Omit<Message, keyof AssignedFields>;

export type MessageEventValues = { encryptedDraft: string; signingKey: string };

interface Recipients {
  memberIds: string[];
  /** The members' sessions that were valid when the message was stored. */
  sessionIds?: string[];
}

interface AddressedMessage extends Recipients {
  message: Message;
}

interface EventContent extends AssignedFields, Recipients {
  encryptedDraft: string;
}

interface EventPayload {
  messageId: string;
  /** An `EventContent` as JSON, or null if it is too long. */
  content: string | null;
  signature: string;
}

export function createMessageEventValues(cipher: Cipher, draft: MessageDraft): MessageEventValues {
  const signingKey = randomUUID();
  return {
    encryptedDraft: cipher.encryptJson({ draft, signingKey }).toString('base64'),
    signingKey,
  };
}

export function buildEventContent(fields: Placeholders<EventContent>): RawBuilder<string> {
  const entries = Object.entries(fields).flatMap(([name, value]) => [sql.lit(name), value]);
  return sql`json_build_object(${sql.join(entries)})::text`;
}

/** `content` is the result of `buildEventContent`. */
export function buildMessageNotification(
  messageId: RawBuilder<string>,
  content: RawBuilder<string>,
  signingKey: RawBuilder<string>,
): RawBuilder<void> {
  return buildEventNotification(
    messageNewEvent,
    sql`json_build_object(
      'messageId', ${messageId},
      'content', case when octet_length(${content}) <= ${sql.lit(MAX_CONTENT_BYTES)} then ${content} end,
      'signature', encode(sha256(convert_to(${signingKey} || ${content} || ${signingKey}, 'UTF8')), 'hex')
    )`,
  );
}

/** Undefined if the event has no content, or content that its signature does not match. */
function readEventContent(
  cipher: Cipher,
  { content, signature }: EventPayload,
): AddressedMessage | undefined {
  if (!content) return undefined;
  const { encryptedDraft, sequenceNumber, sentAt, memberIds, sessionIds } = JSON.parse(
    content,
  ) as EventContent;
  const { draft, signingKey } = cipher.decryptJson<{ draft: MessageDraft; signingKey?: string }>(
    Buffer.from(encryptedDraft, 'base64'),
  );
  if (!signingKey || hash('sha256', signingKey + content + signingKey) !== signature)
    return undefined;
  return { message: { sequenceNumber, sentAt, ...draft }, memberIds, sessionIds };
}

async function loadAddressedMessage(
  context: AgencyContext,
  messageId: string,
): Promise<AddressedMessage> {
  const { rows } = await sql<MessageRow & { memberIds: string[] }>`
    select ${MESSAGE_COLUMNS}, ${selectMemberIds('messages.conversation_id')} as member_ids
    from messages ${MESSAGE_JOINS} where messages.id = ${messageId}
  `.execute(context.database);
  if (!rows[0]) throw new Error(`No message has the id ${messageId}`);
  const { memberIds, ...row } = rows[0];
  return { message: toMessage(context, row), memberIds };
}

export const messageNewEvent: ServerEvent<EventPayload> = {
  name: 'message_new',
  async listEmissions(delivery, payload) {
    const { message, memberIds, sessionIds } =
      readEventContent(delivery.dependencies.cipher, payload) ??
      (await runDeliveryTransaction(delivery, (context) =>
        loadAddressedMessage(context, payload.messageId),
      ));
    const sockets = await delivery.getAuthenticatedSockets(memberIds, sessionIds);
    return sockets.map((socket) => ({ socket, eventName: MESSAGE_NEW_EVENT, payload: message }));
  },
};
