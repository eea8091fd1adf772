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
import type { AssignedFields, MessageDraft } from './events';
import { compileConversationLock, lockConversation } from './membership';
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

/** Idempotent: a repeated `clientMessageId` resolves to the first message and has no effect. */
export async function sendMessage(context: UserContext, request: SendRequest): Promise<Message> {
  const { id, type } = await lockConversation(context, request.conversationId);
  // Before the checks, which must not refuse the retry of a delivered message, and before the
  // attachment: a retry can name a second upload, which must stay unattached to be deleted.
  const [sentMessage] = await queryMessages(
    context,
    sql`where sender_id = ${context.user.id} and client_message_id = ${request.clientMessageId}`,
  );
  if (sentMessage) return sentMessage;

  if (request.stat) requirePermission(context, 'messages.sendStat');
  const attachment = request.attachmentUrl
    ? await attachFile(context, request.attachmentUrl, { type: 'conversation', id })
    : undefined;

  const draft = createDraft(context, request, attachment);
  const { rows } = await context.database.executeQuery(compileStoreStatement(context, draft));
  // A concurrent send to another conversation has committed this clientMessageId.
  if (!rows[0]) return sendMessage(context, request);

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
  if (!isPlain || !isPermitted(scope, 'messages.use')) return undefined;

  const draft = createDraft(scope, request);
  const context = { cipher: scope.dependencies.cipher, now: new Date(), ...scope };
  const [assignedFields] = await runAgencyStatements(scope, [
    compileConversationLock(draft.conversationId),
    compileStoreStatement(context, draft, subMilliseconds(context.now, SOCKET_RESOLUTION_MS)),
  ]);
  return assignedFields && completeDraft(draft, assignedFields);
}
