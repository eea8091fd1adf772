import { buildReceipts } from '@hearthline/contracts/messaging/rules';
import type {
  Message,
  MessageReceipts,
  ReadRequest,
} from '@hearthline/contracts/messaging/schemas';
import { sql } from 'kysely';
import type { UserContext } from '../../infrastructure/context';
import { NotPermittedError } from '../../infrastructure/errors';
import { publishChange } from '../../infrastructure/realtime/changes';
import { publishEvent } from '../../infrastructure/realtime/events';
import { recordAuditEvent } from '../audit/service';
import { messageReadEvent } from './events';
import { listMembers, lockConversation } from './membership';
import { getMessage } from './message-queries';

/** Resolves to false if the caller had already read that far. */
async function advanceReadPosition(
  context: UserContext,
  conversationId: string,
  sequenceNumber: number,
): Promise<boolean> {
  const { numUpdatedRows } = await context.database
    .updateTable('conversationMembers')
    .set({
      readSequenceNumber: sequenceNumber,
      sentSinceReadCount: sql`(
        select count(*) from messages
        where conversation_id = ${conversationId} and sequence_number > ${sequenceNumber}
          and sender_id = ${context.user.id}
      )`,
    })
    .where('conversationId', '=', conversationId)
    .where('userId', '=', context.user.id)
    .where('readSequenceNumber', '<', sequenceNumber)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Resolves to false if the message was not pinned for the caller. */
async function unpinStatMessage(
  context: UserContext,
  conversationId: string,
  messageId: string,
): Promise<boolean> {
  const { numUpdatedRows } = await context.database
    .updateTable('statReceipts')
    .set({ readAt: context.now, nextPushAt: null, nextEmailAt: null })
    .where('conversationId', '=', conversationId)
    .where('messageId', '=', messageId)
    .where('userId', '=', context.user.id)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return false;
  recordAuditEvent(context, { action: 'mark_read', entity: 'message', entityId: messageId });
  return true;
}

/** Reading past a STAT message leaves it pinned; only `statMessageId` unpins it. */
export async function markRead(context: UserContext, request: ReadRequest): Promise<void> {
  const { id, lastSequenceNumber } = await lockConversation(context, request.conversationId);
  const sequenceNumber = Math.min(request.sequenceNumber, lastSequenceNumber);
  const hasAdvanced = await advanceReadPosition(context, id, sequenceNumber);
  const hasUnpinned =
    request.statMessageId !== undefined &&
    (await unpinStatMessage(context, id, request.statMessageId));
  if (!hasAdvanced && !hasUnpinned) return;

  publishEvent(context, messageReadEvent, {
    conversationId: id,
    userId: context.user.id,
    sequenceNumber,
    statMessageId: hasUnpinned ? request.statMessageId : undefined,
  });
}

async function getStatReceipts(context: UserContext, message: Message): Promise<MessageReceipts> {
  const rows = await context.database
    .selectFrom('statReceipts')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'displayName', 'role', 'readAt', 'nextPushAt'])
    .where('messageId', '=', message.id)
    .orderBy('displayName')
    .execute();
  return {
    recipients: rows.map(({ nextPushAt, ...row }) => ({ ...row, hasRead: row.readAt !== null })),
    isRepeating: rows.some(({ nextPushAt }) => nextPushAt !== null),
  };
}

export async function getReceipts(
  context: UserContext,
  messageId: string,
): Promise<MessageReceipts> {
  const message = await getMessage(context, messageId);
  if (message.stat) return getStatReceipts(context, message);
  return buildReceipts(message, await listMembers(context, message.conversationId));
}

export async function stopStatRepeats(
  context: UserContext,
  messageId: string,
): Promise<MessageReceipts> {
  const message = await getMessage(context, messageId);
  if (message.senderId !== context.user.id) throw new NotPermittedError();

  await context.database
    .updateTable('statReceipts')
    .set({ nextPushAt: null })
    .where('messageId', '=', messageId)
    .execute();
  recordAuditEvent(context, {
    action: 'stop_reminders',
    entity: 'message',
    entityId: messageId,
  });
  publishChange(context, 'conversations', [context.user.id]);
  return getReceipts(context, messageId);
}
