import { hasPermission, type Permission, type Role } from '@hearthline/contracts/permissions';
import type { AgencyContext } from '../../infrastructure/context';

/** The ids of the agency's active users who have the permission or the role. */
export async function listRecipientIds(
  { database }: AgencyContext,
  filter: { permission: Permission } | { role: Role },
): Promise<string[]> {
  const users = await database
    .selectFrom('users')
    .select(['id', 'role', 'financeAccess'])
    .where('active', '=', true)
    .execute();
  return users
    .filter((user) =>
      'role' in filter ? user.role === filter.role : hasPermission(user, filter.permission),
    )
    .map(({ id }) => id);
}
