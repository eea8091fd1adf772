import type { ConversationType, Member } from '@hearthline/contracts/messaging/schemas';
import { sql, type RawBuilder } from 'kysely';
import type { AgencyContext, UserContext } from '../../infrastructure/context';
import { NotFoundError } from '../../infrastructure/errors';

// To anyone but its members, owners included, a conversation does not exist.

export interface LockedConversation {
  id: string;
  type: ConversationType;
  lastSequenceNumber: number;
}

export function selectMemberIds(conversationIdColumn: string): RawBuilder<string[]> {
  return sql`array(
    select all_members.user_id from conversation_members all_members
    where all_members.conversation_id = ${sql.ref(conversationIdColumn)}
  )`;
}

export async function isMember(context: UserContext, conversationId: string): Promise<boolean> {
  const member = await context.database
    .selectFrom('conversationMembers')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .where('userId', '=', context.user.id)
    .executeTakeFirst();
  return member !== undefined;
}

export async function requireMembership(
  context: UserContext,
  conversationId: string,
): Promise<void> {
  if (!(await isMember(context, conversationId))) throw new NotFoundError('Conversation');
}

/**
 * Every write to a conversation takes this lock first, so messages commit in the order of their
 * sequence numbers. Locking the member's row too refuses a caller who is removed while waiting.
 */
export function lockConversation(
  context: UserContext,
  conversationId: string,
): Promise<LockedConversation> {
  return context.database
    .selectFrom('conversations')
    .innerJoin('conversationMembers', 'conversationId', 'id')
    .select(['id', 'type', 'lastSequenceNumber'])
    .where('id', '=', conversationId)
    .where('userId', '=', context.user.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('Conversation'));
}

export function listMembers(context: AgencyContext, conversationId: string): Promise<Member[]> {
  return context.database
    .selectFrom('conversationMembers')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'displayName', 'role', 'active', 'joinedSequenceNumber', 'readSequenceNumber'])
    .where('conversationId', '=', conversationId)
    .orderBy('displayName')
    .execute();
}

export async function listMemberIds(
  context: AgencyContext,
  conversationId: string,
): Promise<string[]> {
  const members = await context.database
    .selectFrom('conversationMembers')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .execute();
  return members.map(({ userId }) => userId);
}
