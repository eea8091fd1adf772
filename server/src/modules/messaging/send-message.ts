import { randomUUID } from 'node:crypto';
import type { StoredFile } from '@hearthline/contracts/files/schemas';
import type { Message, SendRequest } from '@hearthline/contracts/messaging/schemas';
import { subMilliseconds } from 'date-fns';
import { sql } from 'kysely';
import {
  isPermitted,
  requirePermission,
  type UserContext,
  type UserPrincipal,
  type UserScope,
} from '../../infrastructure/context';
import { runAgencyStatements } from '../../infrastructure/database/transactions';
import { SOCKET_RESOLUTION_MS } from '../auth/authenticator';
import { attachFile } from '../files/attachments';
import { compileConversationLock, lockConversation } from './membership';
import type { AssignedFields, MessageDraft } from './message-event';
import { queryMessages } from './message-queries';
import { pinStatMessage } from './stat-reminders';
import { compileStoreStatement } from './store-statement';

function createDraft(
  { user }: UserPrincipal,
  request: SendRequest,
  attachment?: StoredFile,
): MessageDraft {
  return {
    id: randomUUID(),
    conversationId: request.conversationId,
    clientMessageId: request.clientMessageId,
    senderId: user.id,
    senderName: user.displayName,
    body: request.body,
    stat: request.stat,
    attachmentUrl: attachment?.url ?? null,
    attachmentMime: attachment?.mimeType ?? null,
    attachmentName: attachment?.name ?? null,
    attachmentSize: attachment?.size ?? null,
    readBy: [],
  };
}

function completeDraft(draft: MessageDraft, { sequenceNumber, sentAt }: AssignedFields): Message {
  return { sequenceNumber, sentAt, ...draft };
}

async function findSentMessage(
  context: UserContext,
  { clientMessageId }: SendRequest,
): Promise<Message | undefined> {
  const [message] = await queryMessages(
    context,
    sql`where sender_id = ${context.user.id} and client_message_id = ${clientMessageId}`,
  );
  return message;
}

/** The message that a concurrent send to another conversation has stored under the same id. */
async function getConflictingMessage(context: UserContext, request: SendRequest): Promise<Message> {
  const message = await findSentMessage(context, request);
  if (!message) throw new Error('No message has the clientMessageId that caused the conflict');
  return message;
}

/** Idempotent: a repeated `clientMessageId` resolves to the first message and has no effect. */
export async function sendMessage(context: UserContext, request: SendRequest): Promise<Message> {
  const { id, type } = await lockConversation(context, request.conversationId);
  // Before the checks, which must not refuse the retry of a delivered message, and before the
  // attachment: a retry can name a second upload, which must stay unattached to be deleted.
  const sentMessage = await findSentMessage(context, request);
  if (sentMessage) return sentMessage;

  if (request.stat) requirePermission(context, 'messages.sendStat');
  const attachment = request.attachmentUrl
    ? await attachFile(context, request.attachmentUrl, { type: 'conversation', id })
    : undefined;

  const draft = createDraft(context, request, attachment);
  const { rows } = await context.database.executeQuery(compileStoreStatement(context, draft));
  if (!rows[0]) return getConflictingMessage(context, request);

  const message = completeDraft(draft, rows[0]);
  if (message.stat) await pinStatMessage(context, message, type);
  return message;
}

/**
 * Sends a new message without STAT or attachment in one round trip, which also checks the session.
 * In any other case it resolves to undefined and changes nothing: the caller must then authenticate
 * and call `sendMessage`. That includes a session whose activity is due to be recorded.
 */
export async function trySendPlainMessage(
  scope: UserScope,
  request: SendRequest,
): Promise<Message | undefined> {
  const isPlain = !request.stat && !request.attachmentUrl;
  // The role is that of the socket's last session check, which every change to a user causes.
  if (!isPlain || !isPermitted(scope, 'messages.use')) return undefined;

  const draft = createDraft(scope, request);
  const { cipher } = scope.dependencies;
  const [assignedFields] = await runAgencyStatements(scope, (now) => [
    compileConversationLock(draft.conversationId),
    compileStoreStatement(
      { cipher, now, ...scope },
      draft,
      subMilliseconds(now, SOCKET_RESOLUTION_MS),
    ),
  ]);
  return assignedFields && completeDraft(draft, assignedFields);
}
