import { createTextSchema, idSchema, type Page } from '@hearthline/contracts/fields';
import type { Contact, ContactListQuery } from '@hearthline/contracts/messaging/schemas';
import { createSearchMatcher } from '@hearthline/contracts/search';
import { sql } from 'kysely';
import { z } from 'zod';
import type { UserContext } from '../../infrastructure/context';
import { matchAnyId } from '../../infrastructure/database/expressions';
import { buildPage, decodeCursor } from '../../infrastructure/database/pagination';
import { ValidationError } from '../../infrastructure/errors';

const sortKeySchema = z.tuple([createTextSchema(500), idSchema]);

export async function listContacts(
  context: UserContext,
  { search, cursor, limit }: ContactListQuery,
): Promise<Page<Contact>> {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const contacts = await context.database
    .selectFrom('users')
    .select(['id', 'displayName', 'role'])
    .where('active', '=', true)
    .where('id', '<>', context.user.id)
    .where(sortKey ? sql<boolean>`(display_name, id) > (${sql.join(sortKey)})` : sql<boolean>`true`)
    .orderBy('displayName')
    .orderBy('id')
    // A search ignores accents and word order, so it is matched below, against every name.
    .$if(!search, (query) => query.limit(limit + 1))
    .execute();
  const matchesSearch = createSearchMatcher(search ?? '');
  const matches = contacts.filter(({ displayName }) => matchesSearch(displayName));
  return buildPage(matches, limit, ({ displayName, id }) => [displayName, id]);
}

/** `userIds` must be distinct. */
export async function requireActiveUsers(context: UserContext, userIds: string[]): Promise<void> {
  const users = await context.database
    .selectFrom('users')
    .select('id')
    .where(matchAnyId('id', userIds))
    .where('active', '=', true)
    .execute();
  if (users.length < userIds.length) {
    throw new ValidationError('Someone you chose no longer has an account here', 'memberIds');
  }
}
