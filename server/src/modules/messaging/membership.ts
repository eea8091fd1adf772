import type { ConversationType, Member } from '@hearthline/contracts/messaging/schemas';
import { sql, type CompiledQuery, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { AgencyContext, UserContext } from '../../infrastructure/context';
import type { DB } from '../../infrastructure/database/schema.generated';
import { createStatementTemplate } from '../../infrastructure/database/statement-templates';
import { NotFoundError } from '../../infrastructure/errors';

// To anyone but its members, owners included, a conversation does not exist.

export interface ConversationState {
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

function selectOwnConversation(
  context: UserContext,
  conversationId: string,
): SelectQueryBuilder<DB, 'conversations' | 'conversationMembers', ConversationState> {
  return context.database
    .selectFrom('conversations')
    .innerJoin('conversationMembers', 'conversationId', 'id')
    .select(['id', 'type', 'lastSequenceNumber'])
    .where('id', '=', conversationId)
    .where('userId', '=', context.user.id);
}

/** Undefined unless the caller is a member. */
export function findOwnConversation(
  context: UserContext,
  conversationId: string,
): Promise<ConversationState | undefined> {
  return selectOwnConversation(context, conversationId).executeTakeFirst();
}

/**
 * Every write to a conversation takes this lock first, so messages commit in the order of their
 * sequence numbers. Locking the member's row too refuses a caller who is removed while waiting.
 */
export function lockConversation(
  context: UserContext,
  conversationId: string,
): Promise<ConversationState> {
  return selectOwnConversation(context, conversationId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('Conversation'));
}

const compileLockTemplate = createStatementTemplate<{ conversation: { id: string } }, never>(
  ({ conversation }) =>
    sql`select from conversations where id = ${conversation.id} for no key update`,
);

/** The lock of `lockConversation`. The next statement must check the membership itself. */
export function compileConversationLock(id: string): CompiledQuery {
  return compileLockTemplate({ conversation: { id } });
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
