import { sql, type RawBuilder } from 'kysely';
import { groupBy } from '../../infrastructure/collections';
import type { AgencyContext } from '../../infrastructure/context';
import { matchAnyId } from '../../infrastructure/database/expressions';

export interface CredentialGap {
  employeeId: string;
  type: string;
  status: 'expired' | 'missing';
  /** Null for a missing credential. */
  expiresOn: string | null;
}

/** Selects `employee_id` and `type` for each required type without a current credential. */
export const MISSING_CREDENTIALS: RawBuilder<unknown> = sql`
  select employees.id as employee_id, requirements.type
  from employees
  join credential_requirements as requirements
    on requirements.discipline_key = lower(employees.discipline)
  where not exists (
    select from credentials
    where credentials.employee_id = employees.id and credentials.type = requirements.type
      and credentials.is_current
  )
`;

/**
 * By employee id, the credentials that are expired on `date`, required or not, and the required
 * ones that are missing. An employee without gaps has no entry.
 */
export async function loadCredentialGaps(
  { database }: AgencyContext,
  employeeIds: readonly string[],
  date: string,
): Promise<Map<string, CredentialGap[]>> {
  const { rows } = await sql<CredentialGap>`
    select * from (
      select employee_id, type, 'expired' as status, expires_on
      from credentials where is_current and expires_on < ${date}
      union all
      select employee_id, type, 'missing', null from (${MISSING_CREDENTIALS}) as missing
    ) as gaps
    where ${matchAnyId('employeeId', employeeIds)}
    order by status, type
  `.execute(database);
  return groupBy(rows, (gap) => gap.employeeId);
}
