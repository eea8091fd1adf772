import { listWeekDates } from '@hearthline/contracts/calendar';
import { sumBy } from '@hearthline/contracts/collections';
import { computeFillFigures } from '@hearthline/contracts/scheduling/rules';
import type { DaySummary, ShiftStatus } from '@hearthline/contracts/scheduling/schemas';
import { sql } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import { hasOpenException } from './exception-queries';

interface StatusGroup {
  startDate: string;
  status: ShiftStatus;
  shiftCount: number;
  exceptionShiftCount: number;
  nextStart: string | null;
}

async function queryStatusGroups(context: AgencyContext, dates: string[]): Promise<StatusGroup[]> {
  const { rows } = await sql<StatusGroup>`
    select start_date, status, count(*) as shift_count,
      count(*) filter (where ${hasOpenException}) as exception_shift_count,
      min(start_at) filter (where start_at >= ${context.now}) as next_start
    from shifts
    where start_date between ${dates[0]} and ${dates.at(-1)}
    group by start_date, status
  `.execute(context.database);
  return rows;
}

function summarizeDay(date: string, allGroups: StatusGroup[]): DaySummary {
  const groups = allGroups.filter((group) => group.startDate === date);
  const statusCounts = {
    open: 0,
    filled: 0,
    in_progress: 0,
    completed: 0,
    processed: 0,
    cancelled: 0,
  };
  for (const group of groups) statusCounts[group.status] = group.shiftCount;

  return {
    date,
    statusCounts,
    ...computeFillFigures(statusCounts),
    exceptionShiftCount: sumBy(groups, (group) => group.exceptionShiftCount),
    nextOpenShiftStart: groups.find((group) => group.status === 'open')?.nextStart ?? null,
  };
}

export async function getDaySummary(context: AgencyContext, date: string): Promise<DaySummary> {
  return summarizeDay(date, await queryStatusGroups(context, [date]));
}

export async function listWeekSummaries(
  context: AgencyContext,
  date: string,
): Promise<DaySummary[]> {
  const weekDates = listWeekDates(date);
  const groups = await queryStatusGroups(context, weekDates);
  return weekDates.map((weekDate) => summarizeDay(weekDate, groups));
}
