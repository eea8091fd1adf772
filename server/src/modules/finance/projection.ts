import { addCalendarDays } from '@hearthline/contracts/calendar';
import { sumBy } from '@hearthline/contracts/collections';
import type { Projection, ProjectionWeek } from '@hearthline/contracts/finance/revenue-schemas';
import { sql } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';

const WEEK_COUNT = 4;

interface ShiftGroup {
  weekIndex: number;
  isOpen: boolean;
  shiftCount: number;
  amountCents: number;
  rateMissingCount: number;
}

async function queryShiftGroups(
  context: AgencyContext,
  from: string,
  to: string,
): Promise<ShiftGroup[]> {
  const { rows } = await sql<ShiftGroup>`
    select (start_date - ${from}::date) / 7 as week_index, status = 'open' as is_open,
      count(*) as shift_count, coalesce(sum(bill_rate_cents), 0) as amount_cents,
      count(*) filter (where bill_rate_cents is null) as rate_missing_count
    from shifts
    where start_date between ${from} and ${to} and not cancelled
    group by 1, 2
  `.execute(context.database);
  return rows;
}

async function findLastShiftDate(context: AgencyContext): Promise<string | undefined> {
  const shift = await context.database
    .selectFrom('shifts')
    .select('startDate')
    .where('startDate', '>=', context.today)
    .where('cancelled', '=', false)
    .orderBy('startDate', 'desc')
    .limit(1)
    .executeTakeFirst();
  return shift?.startDate;
}

export async function getProjection(context: AgencyContext): Promise<Projection> {
  const from = context.today;
  const to = addCalendarDays(from, WEEK_COUNT * 7 - 1);
  const groups = await queryShiftGroups(context, from, to);
  const lastShiftDate = await findLastShiftDate(context);
  const staffedGroups = groups.filter((group) => !group.isOpen);
  const openGroups = groups.filter((group) => group.isOpen);
  const staffedCount = sumBy(staffedGroups, (group) => group.shiftCount);
  const openShiftCount = sumBy(openGroups, (group) => group.shiftCount);

  function summarizeWeek(weekIndex: number): ProjectionWeek {
    const weekStart = addCalendarDays(from, weekIndex * 7);
    return {
      from: weekStart,
      to: addCalendarDays(weekStart, 6),
      scheduledCents:
        staffedGroups.find((group) => group.weekIndex === weekIndex)?.amountCents ?? 0,
      hasSchedule: lastShiftDate !== undefined && weekStart <= lastShiftDate,
    };
  }

  return {
    from,
    to,
    scheduledCents: sumBy(staffedGroups, (group) => group.amountCents),
    fillRate: staffedCount === 0 ? null : (staffedCount * 100) / (staffedCount + openShiftCount),
    openShiftCount,
    openShiftCents: sumBy(openGroups, (group) => group.amountCents),
    rateMissingCount: sumBy(groups, (group) => group.rateMissingCount),
    weeks: Array.from({ length: WEEK_COUNT }, (_value, index) => summarizeWeek(index)),
  };
}
