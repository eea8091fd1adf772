import { addCalendarDays } from '@hearthline/contracts/calendar';
import { EXPIRING_WINDOW_DAYS, getCredentialStatus } from '@hearthline/contracts/credentials/rules';
import type { Credential } from '@hearthline/contracts/credentials/schemas';
import { buildFileUrl } from '@hearthline/contracts/files/routes';
import { sql, type RawBuilder } from 'kysely';
import {
  isPermitted,
  requirePermission,
  type AgencyContext,
  type UserContext,
} from '../../infrastructure/context';
import { MISSING_CREDENTIALS } from './gaps';

interface CredentialRow extends Omit<Credential, 'number' | 'documentUrl' | 'status'> {
  number: Buffer | null;
  documentId: string | null;
}

export function requireEmployeeAccess(context: UserContext, employeeId: string): void {
  if (employeeId !== context.user.employeeId) requirePermission(context, 'credentials.manage');
}

/**
 * The relation `entries`: every stored and every missing credential, with its employee.
 * `list_group` is one of `CREDENTIAL_GROUPS`, or null for a superseded credential.
 */
export function buildEntriesRelation({ today }: AgencyContext): RawBuilder<unknown> {
  return sql`(
    select entries.*, employees.name as employee_name, employees.active as employee_active,
      employees.discipline as employee_discipline
    from (
      select id, employee_id, type, number::bytea, issued_on, expires_on, document_id, approval,
        case
          when approval <> 'approved' then approval::text
          when not is_current then null
          when expires_on < ${today} then 'expired'
          when expires_on <= ${addCalendarDays(today, EXPIRING_WINDOW_DAYS)} then 'expiring'
          else 'valid'
        end as list_group
      from credentials
      union all
      select left(encode(sha256(convert_to(employee_id || type, 'UTF8')), 'hex'), 32)::uuid,
        employee_id, type, null, null, null, null, null, 'missing'
      from (${MISSING_CREDENTIALS}) as missing
    ) as entries
    join employees on employees.id = entries.employee_id
  ) as entries`;
}

/** True for the `shifts` that the holder of `entries` is due to work after its lapse. */
export function buildAffectedShiftCondition({ today, now }: AgencyContext): RawBuilder<boolean> {
  return sql`
    entries.list_group in ('expired', 'expiring', 'missing')
    and shifts.employee_id = entries.employee_id
    and shifts.start_date >= greatest(${today}::date, entries.expires_on + 1)
    and shifts.end_at > ${now} and shifts.status in ('filled', 'in_progress')
  `;
}

/** The `entries` that meet all `conditions`, with shift counts only for a role that has shifts. */
export async function queryCredentials(
  context: AgencyContext,
  conditions: RawBuilder<unknown>[],
  order: RawBuilder<unknown>,
  limit: number,
): Promise<Credential[]> {
  const shiftCountColumn = isPermitted(context, 'shifts.manage')
    ? sql`, (select count(*) from shifts where ${buildAffectedShiftCondition(context)}) as affected_shift_count`
    : sql``;
  const { rows } = await sql<CredentialRow>`
    select entries.*, list_group is null as superseded ${shiftCountColumn}
    from (
      select * from ${buildEntriesRelation(context)}
      where ${sql.join(conditions, sql` and `)} order by ${order} limit ${limit}
    ) as entries
    order by ${order}
  `.execute(context.database);

  return rows.map((row) => ({
    ...row,
    number: context.cipher.decryptText(row.number),
    documentUrl: row.documentId && buildFileUrl(row.documentId),
    status: getCredentialStatus(row.expiresOn, context.today),
  }));
}
