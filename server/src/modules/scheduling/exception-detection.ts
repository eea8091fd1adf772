import { getWeekStart, listWeekDates } from '@hearthline/contracts/calendar';
import { sql, type RawBuilder } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import { matchAnyId } from '../../infrastructure/database/expressions';
import { publishChange } from '../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../audit/service';
import { notifyMissedVisits } from './missed-visit-notifications';
import { lockAgencyShifts } from './shift-lock';

/** An assigned shift without a clock-in is missed if it starts before this instant. Refers to `agencies`. */
const missedVisitCutoff = sql`(
  select latest_clock_at - make_interval(mins => missed_visit_minutes)
  from clock_watermarks where agency_id = agencies.id
)`;

/** What a shift counts toward overtime: its clocked time, or else its scheduled time. */
export const workedSeconds = sql`extract(epoch from coalesce(clock_out_at - clock_in_at, end_at - start_at))`;

/** A null among `employeeIds` stands for the unassigned shifts. */
function matchEmployees(employeeIds: (string | null)[]): RawBuilder<boolean> {
  const ids = new Set(employeeIds);
  const matchesId = matchAnyId(
    'employeeId',
    [...ids].filter((id) => id !== null),
  );
  return ids.has(null) ? sql`(${matchesId} or employee_id is null)` : matchesId;
}

/** Each shift of the given weeks that meets `condition`, with its employee's minutes in that week up to its end. */
function selectWeekShifts(
  weekStarts: string[],
  condition: RawBuilder<boolean>,
): RawBuilder<unknown> {
  return sql`
    select id, status, start_at, clock_in_at, clock_in_distance_feet,
      sum(${workedSeconds})
        filter (where not cancelled)
        over employee_week / 60 as week_minutes
    from shifts
    where start_date = any(${weekStarts.flatMap(listWeekDates)}::date[]) and ${condition}
    window employee_week as (
      partition by employee_id, date_trunc('week', start_date::timestamp) order by start_at, id
    )
  `;
}

/** One row per shift of `week_shifts` and exception type whose condition holds. */
const selectConditions = sql`
  select week_shifts.id as shift_id, rule.type::exception_type, rule.magnitude::integer
  from week_shifts, agencies, lateral (
    values
      ('late_clock_in', clock_in_at > start_at + make_interval(mins => late_clock_in_minutes),
        ceil(extract(epoch from clock_in_at - start_at) / 60)),
      ('missed_visit', status = 'filled' and start_at < (select ${missedVisitCutoff} from agencies), null),
      ('overtime', week_minutes > overtime_weekly_hours * 60,
        ceil(week_minutes - overtime_weekly_hours * 60)),
      ('gps_mismatch', clock_in_distance_feet > gps_mismatch_feet, clock_in_distance_feet)
  ) as rule (type, holds, magnitude)
  where rule.holds and status in ('filled', 'in_progress', 'completed')
`;

/**
 * Raises and closes the exceptions of the shifts in the weeks that contain `startDates`, for all
 * employees or for `employeeIds`; overtime makes a shift depend on its employee's others in that
 * week. Pass a changed shift's old and new date and employee. An exception that a user resolved
 * stays resolved. The caller holds `lockAgencyShifts`.
 */
export async function refreshExceptions(
  context: AgencyContext,
  startDates: Iterable<string>,
  employeeIds?: (string | null)[],
): Promise<void> {
  const weekStarts = [...new Set([...new Set(startDates)].map(getWeekStart))];
  if (weekStarts.length === 0) return;

  const condition = employeeIds ? matchEmployees(employeeIds) : sql<boolean>`true`;
  const { rows } = await sql<{ raisedCount: number; closedCount: number }>`
    with week_shifts as materialized (${selectWeekShifts(weekStarts, condition)}),
    conditions as materialized (${selectConditions}),
    raised as (
      insert into shift_exceptions as existing (shift_id, type, magnitude, created_at)
      select shift_id, type, magnitude, ${context.now} from conditions
      on conflict (agency_id, shift_id, type) do update
        set magnitude = excluded.magnitude, resolved_at = null
        where existing.resolved_by is null
          and (existing.resolved_at is not null or existing.magnitude <> excluded.magnitude)
      returning id
    ),
    closed as (
      update shift_exceptions set resolved_at = ${context.now}
      where resolved_at is null and (shift_id, type) in (
        select shift_id, type from week_shifts
        join shift_exceptions on shift_id = week_shifts.id and resolved_at is null
        except select shift_id, type from conditions
      )
      returning id
    )
    select (select count(*) from raised) as raised_count,
      (select count(*) from closed) as closed_count
  `.execute(context.database);

  const { raisedCount = 0, closedCount = 0 } = rows[0] ?? {};
  if (raisedCount + closedCount === 0) return;
  recordAuditEvent(context, {
    action: 'update',
    entity: 'exception',
    details: { raisedCount, closedCount },
  });
  if (raisedCount > 0) await notifyMissedVisits(context);
  publishChange(context, 'shifts');
}

/**
 * The start dates of the missed visits without an exception, for one row of `agencies`. OFFSET 0
 * keeps PostgreSQL from merging it into a join, where the cutoff would not limit the index scan.
 */
const selectUndetectedMissedVisits = sql`
  select start_date from shifts
  where agency_id = agencies.id and status = 'filled' and start_at < ${missedVisitCutoff}
    and not exists (
      select from shift_exceptions
      where agency_id = agencies.id and shift_id = shifts.id and type = 'missed_visit'
        and (resolved_at is null or resolved_by is not null)
    )
  offset 0
`;

export const hasUndetectedMissedVisits = sql<boolean>`exists (${selectUndetectedMissedVisits})`;

/** Raises the missed visits that the clock watermark has passed, on any date. */
export async function detectMissedVisits(context: AgencyContext): Promise<void> {
  const { rows } = await sql<{ startDate: string }>`
    select distinct start_date from agencies, lateral (${selectUndetectedMissedVisits}) as missed
  `.execute(context.database);
  if (rows.length === 0) return;

  await lockAgencyShifts(context);
  await refreshExceptions(
    context,
    rows.map((row) => row.startDate),
  );
}

/** Records the latest clock time of a sync or an import. Call it after writing the shifts. */
export async function advanceClockWatermark(
  context: AgencyContext,
  latestClockAt: Date,
): Promise<void> {
  await sql`
    insert into clock_watermarks as existing (latest_clock_at) values (${latestClockAt})
    on conflict (agency_id) do update
      set latest_clock_at = greatest(existing.latest_clock_at, excluded.latest_clock_at)
  `.execute(context.database);
  await detectMissedVisits(context);
}
