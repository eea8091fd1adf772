import type { Conversation, ConversationDetail } from '@hearthline/contracts/messaging/schemas';
import { sql, type RawBuilder } from 'kysely';
import type { AgencyContext, UserContext } from '../../infrastructure/context';
import { matchAnyId } from '../../infrastructure/database/expressions';
import { NotFoundError } from '../../infrastructure/errors';
import { listMembers, selectMemberIds } from './membership';
import { listPinnedMessages, queryMessages } from './message-queries';

/** A relation with one row for each conversation and member. */
export const MEMBER_CONVERSATIONS = sql`(
  select conversations.id, type, name, last_activity_at, members.user_id,
    last_sequence_number - read_sequence_number - sent_since_read_count as unread_count,
    (
      select count(*) from stat_receipts
      where user_id = members.user_id and conversation_id = conversations.id and read_at is null
    ) as unread_stat_count,
    case when type = 'direct' then (
      select display_name from conversation_members others join users on users.id = others.user_id
      where others.conversation_id = conversations.id and others.user_id <> members.user_id
    ) end as other_member_name
  from conversation_members members
  join conversations on conversations.id = members.conversation_id
) member_conversations`;

export interface TitleColumns {
  name: Buffer | null;
  otherMemberName: string | null;
}

/** A conversation as the member `userId` sees it. */
type MemberConversation = Conversation & { userId: string };
type ConversationRow = Omit<MemberConversation, 'name' | 'title' | 'lastMessage'> & TitleColumns;

export function getTitle({ cipher }: AgencyContext, row: TitleColumns): string {
  return cipher.decryptText(row.name) ?? row.otherMemberName ?? '';
}

/** `clauses` follow `from MEMBER_CONVERSATIONS`. */
export async function queryConversations(
  context: AgencyContext,
  clauses: RawBuilder<unknown>,
): Promise<MemberConversation[]> {
  const { rows } = await sql<ConversationRow>`
    select *, ${selectMemberIds('member_conversations.id')} as member_ids
    from ${MEMBER_CONVERSATIONS} ${clauses}
  `.execute(context.database);
  const conversationIds = rows.map(({ id }) => id);
  const lastMessages = await queryMessages(
    context,
    sql`where messages.id = any(array(
      select (
        select id from messages
        where conversation_id = conversations.id and sequence_number = last_sequence_number
      ) from conversations where ${matchAnyId('conversations.id', conversationIds)}
    ))`,
  );
  const lastMessageByConversationId = new Map(
    lastMessages.map((message) => [message.conversationId, message]),
  );

  return rows.map(({ name, otherMemberName, ...row }) => {
    const title = getTitle(context, { name, otherMemberName });
    const lastMessage = lastMessageByConversationId.get(row.id) ?? null;
    return { ...row, name: name && title, title, lastMessage };
  });
}

export async function getConversation(
  context: UserContext,
  conversationId: string,
): Promise<ConversationDetail> {
  const [conversation] = await queryConversations(
    context,
    sql`where id = ${conversationId} and user_id = ${context.user.id}`,
  );
  if (!conversation) throw new NotFoundError('Conversation');
  const hasPinnedMessages = conversation.unreadStatCount > 0;
  return {
    ...conversation,
    members: await listMembers(context, conversationId),
    pinnedMessages: hasPinnedMessages ? await listPinnedMessages(context, conversationId) : [],
  };
}
