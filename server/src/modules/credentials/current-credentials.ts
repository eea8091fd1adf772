import { sql } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import { matchAnyId } from '../../infrastructure/database/expressions';
import { acquireAgencyLock } from '../../infrastructure/database/locks';

/** Every write takes this lock first, so each employee and type has one current credential. */
export function lockAgencyCredentials(context: AgencyContext): Promise<void> {
  return acquireAgencyLock(context, 'credentials');
}

/** Sets `is_current` after a write to the credentials of `employeeIds`. */
export async function markCurrentCredentials(
  { database }: AgencyContext,
  employeeIds: readonly string[],
): Promise<void> {
  await sql`
    update credentials set is_current = not is_current
    where ${matchAnyId('employeeId', employeeIds)} and is_current <> (
      approval = 'approved' and not exists (
        select from credentials as later
        where later.employee_id = credentials.employee_id and later.type = credentials.type
          and later.expires_on > credentials.expires_on and later.approval = 'approved'
      )
    )
  `.execute(database);
}
