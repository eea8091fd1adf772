import { tzOffset } from '@date-fns/tz';
import type { Account, CurrentAccount } from '@hearthline/contracts/auth/schemas';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { AgencyScope } from '../../infrastructure/context';
import type { Dependencies } from '../../infrastructure/dependencies';

/** Builds an `Account` from a query that joins `users`, `accounts` and `agencies`. */
export const accountJson = sql<Account>`json_build_object(
  'user', json_build_object(
    'id', users.id, 'agencyId', users.agency_id, 'email', users.email,
    'displayName', users.display_name, 'role', users.role, 'financeAccess', users.finance_access,
    'active', users.active, 'mfaEnrolled', coalesce(accounts.mfa_enrolled, false),
    'employeeId', users.employee_id
  ),
  'agency', json_build_object(
    'id', agencies.id, 'name', agencies.name, 'state', agencies.state, 'timezone', agencies.timezone
  )
)`;

export interface AccountRecord {
  /** Null for a user without an agency. */
  account: Account | null;
  passwordHash: string | null;
  active: boolean;
  suspended: boolean | null;
}

/** Looks across all agencies, because the caller is not authenticated yet. */
export function findAccountRecord(
  { database }: Dependencies,
  userCondition: Expression<SqlBool>,
): Promise<AccountRecord | undefined> {
  return database
    .selectFrom('users')
    .leftJoin('accounts', 'accounts.userId', 'users.id')
    .leftJoin('agencies', 'agencies.id', 'users.agencyId')
    .select(['accounts.passwordHash', 'users.active', 'agencies.suspended'])
    .select(
      sql<Account | null>`case when agencies.id is not null then ${accountJson} end`.as('account'),
    )
    .where(userCondition)
    .where('users.invitationRevokedAt', 'is', null)
    .executeTakeFirst();
}

/** The account of an active user whose agency is not suspended. */
export async function findActiveAccount(
  dependencies: Dependencies,
  userCondition: Expression<SqlBool>,
): Promise<Account | undefined> {
  const record = await findAccountRecord(dependencies, userCondition);
  return record?.account && record.active && !record.suspended ? record.account : undefined;
}

export function createAccountScope(
  dependencies: Dependencies,
  { user, agency }: Account,
): AgencyScope {
  return { dependencies, agency, actor: { type: 'user', user } };
}

export function toCurrentAccount({ user, agency }: Account): CurrentAccount {
  return { user, agency, utcOffsetMinutes: tzOffset(agency.timezone, new Date()) };
}
