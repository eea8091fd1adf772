import { addCalendarDays, countDaysBetween, getWeekStart } from '@hearthline/contracts/calendar';
import type { PatternCell, ShiftPattern } from '@hearthline/contracts/scheduling/availability';
import { MAX_SHIFT_DAYS } from '@hearthline/contracts/scheduling/rules';
import { sql } from 'kysely';
import type { AgencyContext } from '../../../infrastructure/context';

const WEEK_COUNT = 8;

/** Scheduled hours of the last 8 full weeks, split at each hour of the agency's clock. */
export async function getShiftPattern(context: AgencyContext): Promise<ShiftPattern> {
  const endDate = getWeekStart(context.today);
  const fromDate = addCalendarDays(endDate, -7 * WEEK_COUNT);

  // Many shifts share their times, so each distinct interval is split once.
  const { rows: cells } = await sql<PatternCell & { firstDate: string }>`
    with intervals as (
      select start_at, end_at, count(employee_id) as filled_count,
        count(*) - count(employee_id) as unfilled_count
      from shifts
      where start_date >= ${addCalendarDays(fromDate, -MAX_SHIFT_DAYS)} and start_date < ${endDate}
        and not cancelled
      group by start_at, end_at
    )
    select date_part('dow', hour_start) as weekday, date_part('hour', hour_start) as hour,
      sum(filled_count * seconds) / 3600 as filled_hours,
      sum(unfilled_count * seconds) / 3600 as unfilled_hours,
      min(hour_start)::date as first_date
    from intervals,
      generate_series(date_trunc('hour', start_at), end_at, interval '1 hour') as hour_start,
      date_part(
        'epoch', least(end_at, hour_start + interval '1 hour') - greatest(start_at, hour_start)
      ) as seconds
    where seconds > 0 and hour_start >= ${fromDate} and hour_start < ${endDate}
    group by weekday, hour
    order by weekday, hour
  `.execute(context.database);

  const [firstDate = fromDate] = cells.map((cell) => cell.firstDate).toSorted();
  const weekCount = Math.ceil(countDaysBetween(firstDate, endDate) / 7);
  return { fromDate, toDate: addCalendarDays(endDate, -1), weekCount, cells };
}
