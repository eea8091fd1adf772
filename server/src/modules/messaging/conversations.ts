import {
  GROUP_TOO_LARGE_MESSAGE,
  MAX_GROUP_MEMBER_COUNT,
  type ConversationDetail,
  type CreateConversationBody,
} from '@hearthline/contracts/messaging/schemas';
import type { UserContext } from '../../infrastructure/context';
import { ConflictError, ValidationError } from '../../infrastructure/errors';
import { publishChange } from '../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../audit/service';
import { requireActiveUsers } from './contacts';
import { getConversation } from './conversation-queries';
import { publishNewConversation } from './events';
import { listMemberIds, lockConversation, type ConversationState } from './membership';

function requireMemberCountWithinLimit(memberCount: number): void {
  if (memberCount > MAX_GROUP_MEMBER_COUNT) {
    throw new ValidationError(GROUP_TOO_LARGE_MESSAGE, 'memberIds');
  }
}

/** New members can read earlier messages, which do not count as unread. */
async function insertMembers(
  context: UserContext,
  { id, lastSequenceNumber }: ConversationState,
  userIds: string[],
): Promise<void> {
  await requireActiveUsers(context, userIds);
  await context.database
    .insertInto('conversationMembers')
    .values(
      userIds.map((userId) => ({
        conversationId: id,
        userId,
        joinedSequenceNumber: lastSequenceNumber,
        readSequenceNumber: lastSequenceNumber,
      })),
    )
    .execute();
  publishNewConversation(context, id, userIds);
}

async function getDirectConversation(
  context: UserContext,
  directKey: string | null,
): Promise<ConversationDetail> {
  const { id } = await context.database
    .selectFrom('conversations')
    .select('id')
    .where('directKey', '=', directKey)
    .executeTakeFirstOrThrow();
  return getConversation(context, id);
}

export async function createConversation(
  context: UserContext,
  body: CreateConversationBody,
): Promise<ConversationDetail> {
  const memberIds = [...new Set([context.user.id, ...body.memberIds])];
  if (body.type === 'direct' && memberIds.length !== 2) {
    throw new ValidationError('Choose one other person', 'memberIds');
  }
  requireMemberCountWithinLimit(memberIds.length);

  const directKey = body.type === 'direct' ? memberIds.toSorted().join(':') : null;
  const conversation = await context.database
    .insertInto('conversations')
    .values({
      type: body.type,
      name: body.type === 'group' ? context.cipher.encryptText(body.name) : null,
      directKey,
      lastActivityAt: context.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'type', 'lastSequenceNumber'])
    .executeTakeFirst();
  if (!conversation) return getDirectConversation(context, directKey);

  await insertMembers(context, conversation, memberIds);
  recordAuditEvent(context, {
    action: 'create',
    entity: 'conversation',
    entityId: conversation.id,
    details: { type: body.type, memberCount: memberIds.length },
  });
  return getConversation(context, conversation.id);
}

async function lockGroup(
  context: UserContext,
  conversationId: string,
): Promise<ConversationState & { memberIds: string[] }> {
  const conversation = await lockConversation(context, conversationId);
  if (conversation.type !== 'group') {
    throw new ConflictError('not_a_group', 'Only a group’s name and members can be changed');
  }
  return { ...conversation, memberIds: await listMemberIds(context, conversationId) };
}

export async function renameGroup(
  context: UserContext,
  conversationId: string,
  name: string,
): Promise<ConversationDetail> {
  const group = await lockGroup(context, conversationId);
  await context.database
    .updateTable('conversations')
    .set({ name: context.cipher.encryptText(name) })
    .where('id', '=', group.id)
    .execute();
  recordAuditEvent(context, { action: 'update', entity: 'conversation', entityId: group.id });
  publishChange(context, 'conversations', group.memberIds);
  return getConversation(context, group.id);
}

export async function addMembers(
  context: UserContext,
  conversationId: string,
  userIds: string[],
): Promise<ConversationDetail> {
  const group = await lockGroup(context, conversationId);
  const newMemberIds = [...new Set(userIds)].filter((userId) => !group.memberIds.includes(userId));
  if (newMemberIds.length === 0) return getConversation(context, group.id);
  requireMemberCountWithinLimit(group.memberIds.length + newMemberIds.length);

  await insertMembers(context, group, newMemberIds);
  recordAuditEvent(context, {
    action: 'add_member',
    entity: 'conversation',
    entityId: group.id,
    details: { userIds: newMemberIds.join(',') },
  });
  publishChange(context, 'conversations', group.memberIds);
  return getConversation(context, group.id);
}

export async function removeMember(
  context: UserContext,
  conversationId: string,
  userId: string,
): Promise<void> {
  const group = await lockGroup(context, conversationId);
  if (!group.memberIds.includes(userId)) return;

  await context.database
    .deleteFrom('conversationMembers')
    .where('conversationId', '=', group.id)
    .where('userId', '=', userId)
    .execute();
  await context.database
    .deleteFrom('statReceipts')
    .where('conversationId', '=', group.id)
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .execute();
  recordAuditEvent(context, {
    action: userId === context.user.id ? 'leave' : 'remove_member',
    entity: 'conversation',
    entityId: group.id,
    details: { userId },
  });
  publishChange(context, 'conversations', group.memberIds);
}
