import { idSchema, instantSchema, type Page } from '@hearthline/contracts/fields';
import type {
  Conversation,
  ConversationCounts,
  ConversationFilter,
  ConversationListQuery,
} from '@hearthline/contracts/messaging/schemas';
import { createSearchMatcher } from '@hearthline/contracts/search';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { UserContext } from '../../infrastructure/context';
import { matchAnyId } from '../../infrastructure/database/expressions';
import { buildPage, decodeCursor } from '../../infrastructure/database/pagination';
import {
  getTitle,
  MEMBER_CONVERSATIONS,
  queryConversations,
  type TitleColumns,
} from './conversation-queries';

const FILTER_CONDITIONS: Record<ConversationFilter, RawBuilder<boolean>> = {
  all: sql`true`,
  unread: sql`(unread_count > 0 or unread_stat_count > 0)`,
  group: sql`type = 'group'`,
  direct: sql`type = 'direct'`,
};

const sortKeySchema = z.tuple([z.boolean(), instantSchema, idSchema]);

/** Group names are encrypted, so titles are matched here and not in SQL. */
async function searchConversationIds(context: UserContext, search: string): Promise<string[]> {
  const matchesSearch = createSearchMatcher(search);
  const { rows } = await sql<TitleColumns & { id: string }>`
    select id, name, other_member_name from ${MEMBER_CONVERSATIONS} where user_id = ${context.user.id}
  `.execute(context.database);
  return rows.filter((row) => matchesSearch(getTitle(context, row))).map(({ id }) => id);
}

export async function listConversations(
  context: UserContext,
  { filter, search, cursor, limit }: ConversationListQuery,
): Promise<Page<Conversation>> {
  const conditions = [sql`user_id = ${context.user.id}`, FILTER_CONDITIONS[filter]];
  if (search) conditions.push(matchAnyId('id', await searchConversationIds(context, search)));
  const sortKey = decodeCursor(cursor, sortKeySchema);
  if (sortKey) {
    conditions.push(sql`(unread_stat_count > 0, last_activity_at, id) < (${sql.join(sortKey)})`);
  }

  const conversations = await queryConversations(
    context,
    sql`where ${sql.join(conditions, sql` and `)}
      order by unread_stat_count > 0 desc, last_activity_at desc, id desc
      limit ${limit + 1}`,
  );
  return buildPage(conversations, limit, ({ unreadStatCount, lastActivityAt, id }) => [
    unreadStatCount > 0,
    lastActivityAt,
    id,
  ]);
}

export async function countConversations(context: UserContext): Promise<ConversationCounts> {
  const filterCounts = Object.entries(FILTER_CONDITIONS).map(
    ([filter, condition]) => sql`${sql.lit(filter)}, count(*) filter (where ${condition})`,
  );
  const { rows } = await sql<ConversationCounts>`
    select json_build_object(${sql.join(filterCounts)}) as filter_counts,
      coalesce(sum(unread_count), 0) as unread_message_count,
      coalesce(sum(unread_stat_count), 0) as unread_stat_count
    from ${MEMBER_CONVERSATIONS} where user_id = ${context.user.id}
  `.execute(context.database);
  if (!rows[0]) throw new Error('An aggregate query returned no row');
  return rows[0];
}
