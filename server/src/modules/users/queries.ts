import type { Page } from '@hearthline/contracts/fields';
import type {
  User,
  UserCounts,
  UserDetail,
  UserListQuery,
  UserStatus,
} from '@hearthline/contracts/users/schemas';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import { NotFoundError } from '../../infrastructure/errors';
import { paginateInMemory } from '../../infrastructure/paginate-in-memory';

/** For a query that joins `users` and `accounts`. */
const userStatus = sql<UserStatus>`case
  when users.invitation_revoked_at is not null then 'revoked'
  when not users.active then 'deactivated'
  when accounts.user_id is null then 'invited'
  else 'active'
end`;

function selectUsers(context: AgencyContext, condition: Expression<SqlBool>): Promise<User[]> {
  return context.database
    .selectFrom('users')
    .leftJoin('accounts', 'accounts.userId', 'users.id')
    .leftJoin('setupTokens', 'setupTokens.userId', 'users.id')
    .leftJoin('employees', 'employees.id', 'users.employeeId')
    .select([
      'users.id',
      'users.agencyId',
      'users.email',
      'users.displayName',
      'users.role',
      'users.financeAccess',
      'users.active',
      'users.employeeId',
      'users.passwordResetRequestedAt',
      'employees.name as employeeName',
      'setupTokens.expiresAt as setupExpiresAt',
      sql<boolean>`coalesce(accounts.mfa_enrolled, false)`.as('mfaEnrolled'),
      userStatus.as('status'),
    ])
    .where(condition)
    .$narrowType<{ agencyId: string }>()
    .execute();
}

export async function getUser(context: AgencyContext, userId: string): Promise<User> {
  const [user] = await selectUsers(context, sql`users.id = ${userId}`);
  if (!user) throw new NotFoundError('User');
  return user;
}

export async function getUserDetail(context: AgencyContext, userId: string): Promise<UserDetail> {
  const user = await getUser(context, userId);
  const lastSignIn = await context.database
    .selectFrom('auditEvents')
    .select('at')
    .where('userId', '=', userId)
    .where('action', '=', 'sign_in')
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { ...user, lastSignInAt: lastSignIn?.at ?? null };
}

export async function listUsers(context: AgencyContext, query: UserListQuery): Promise<Page<User>> {
  return paginateInMemory(await selectUsers(context, sql`true`), query, {
    getSortText: (user) => `${user.passwordResetRequestedAt ? 0 : 1} ${user.displayName}`,
    getSearchText: (user) => `${user.displayName} ${user.email}`,
    matchesFilter: ({ status }) => (query.status ? status === query.status : status !== 'revoked'),
  });
}

export async function countUsers(context: AgencyContext): Promise<UserCounts> {
  const rows = await context.database
    .selectFrom('users')
    .leftJoin('accounts', 'accounts.userId', 'users.id')
    .select([userStatus.as('status'), sql<number>`count(*)`.as('userCount')])
    .groupBy('status')
    .execute();
  const counts = { active: 0, invited: 0, deactivated: 0 };
  for (const { status, userCount } of rows) {
    if (status !== 'revoked') counts[status] = userCount;
  }
  return counts;
}
