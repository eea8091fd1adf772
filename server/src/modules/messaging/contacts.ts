import type { Page } from '@hearthline/contracts/fields';
import type { Contact, ContactListQuery } from '@hearthline/contracts/messaging/schemas';
import type { UserContext } from '../../infrastructure/context';
import { matchAnyId } from '../../infrastructure/database/expressions';
import { ValidationError } from '../../infrastructure/errors';
import { paginateInMemory } from '../../infrastructure/paginate-in-memory';

export async function listContacts(
  context: UserContext,
  query: ContactListQuery,
): Promise<Page<Contact>> {
  const users = await context.database
    .selectFrom('users')
    .select(['id', 'displayName', 'role', 'active'])
    .execute();
  return paginateInMemory(users, query, {
    getSortText: ({ displayName }) => displayName,
    matchesFilter: ({ id, active }) => active && id !== context.user.id,
  });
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
