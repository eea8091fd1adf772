import { addCalendarDays, getInstantDate } from '@hearthline/contracts/calendar';
import { formatDate, formatDateTime } from '@hearthline/contracts/format';
import type { AssignBody } from '@hearthline/contracts/scheduling/action-schemas';
import { MAX_SHIFT_DAYS } from '@hearthline/contracts/scheduling/rules';
import type { Shift } from '@hearthline/contracts/scheduling/schemas';
import { sql, type RawBuilder } from 'kysely';
import type { AgencyContext } from '../../../infrastructure/context';
import { ConflictError, NotFoundError } from '../../../infrastructure/errors';
import { loadCredentialGaps, type CredentialGap } from '../../credentials/gaps';

export interface ShiftInterval {
  startDate: string;
  startAt: Date;
  endAt: Date;
}

export function toShiftInterval({ start, end }: Shift): ShiftInterval {
  return { startDate: getInstantDate(start), startAt: new Date(start), endAt: new Date(end) };
}

/** Selects `employee_id` and `start_at` of the assigned shifts that overlap any of `intervals`. */
export function selectOverlappingShifts(intervals: ShiftInterval[]): RawBuilder<unknown> {
  // Date arithmetic in SQL is not leakproof, so under row-level security it would not use an index.
  const listDates = (dayOffset: number): string[] =>
    intervals.map(({ startDate }) => addCalendarDays(startDate, dayOffset));
  return sql`
    select employee_id, shifts.start_at
    from unnest(
      ${listDates(-MAX_SHIFT_DAYS)}::date[],
      ${listDates(MAX_SHIFT_DAYS)}::date[],
      ${intervals.map(({ startAt }) => startAt)}::timestamptz[],
      ${intervals.map(({ endAt }) => endAt)}::timestamptz[]
    ) as requested (first_date, last_date, start_at, end_at)
    join shifts on shifts.start_at < requested.end_at and requested.start_at < shifts.end_at
      and shifts.start_date between first_date and last_date
    where employee_id is not null and not cancelled
  `;
}

/** The caller holds `lockAgencyShifts`. */
export async function requireNoOverlap(
  { database }: AgencyContext,
  employeeId: string,
  intervals: ShiftInterval[],
): Promise<void> {
  const { rows } = await sql<{ name: string; startAt: string }>`
    select name, start_at
    from (${selectOverlappingShifts(intervals)}) as overlapping
    join employees on employees.id = employee_id
    where employee_id = ${employeeId}
    order by start_at
    limit 1
  `.execute(database);
  const [overlap] = rows;
  if (overlap) {
    const message = `${overlap.name} already has a shift on ${formatDateTime(overlap.startAt)}`;
    throw new ConflictError('double_booking', message, 'employeeId');
  }
}

export function describeCredentialGap({ type, expiresOn }: CredentialGap, today: string): string {
  if (expiresOn === null) return `${type} missing`;
  return expiresOn < today
    ? `${type} expired`
    : `${type} expires ${formatDate(expiresOn, 'monthDay')}`;
}

/**
 * Throws unless the employee may work all of `intervals`, which are in date order. Returns the
 * number of credential gaps that `reason` overrides. The caller holds `lockAgencyShifts`.
 */
export async function checkEligibility(
  context: AgencyContext,
  { employeeId, reason }: AssignBody,
  intervals: ShiftInterval[],
): Promise<{ credentialGapCount: number }> {
  const { database, today } = context;
  const employee = await database
    .selectFrom('employees')
    .select(['id', 'name', 'active'])
    .where('id', '=', employeeId)
    .executeTakeFirst();
  if (!employee) throw new NotFoundError('Employee');
  if (!employee.active) {
    throw new ConflictError('employee_inactive', `${employee.name} is inactive`, 'employeeId');
  }

  await requireNoOverlap(context, employee.id, intervals);

  const lastDate = intervals.at(-1)?.startDate ?? today;
  const gaps = (await loadCredentialGaps(context, [employee.id], lastDate)).get(employee.id) ?? [];
  if (gaps.length > 0 && !reason) {
    const problems = gaps.map((gap) => describeCredentialGap(gap, today)).join(', ');
    throw new ConflictError(
      'credential_gap',
      `${problems}. Add a reason to assign anyway.`,
      'reason',
    );
  }
  return { credentialGapCount: gaps.length };
}
