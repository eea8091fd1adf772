import {
  addCalendarDays,
  countDaysBetween,
  getWeekStart,
  type DateRange,
} from '@hearthline/contracts/calendar';
import { sumBy } from '@hearthline/contracts/collections';
import { addMonths, getDateMonth, getLastDate } from '@hearthline/contracts/finance/months';
import type {
  PeriodType,
  RevenueComparison,
  RevenuePeriod,
  RevenueTrend,
} from '@hearthline/contracts/finance/revenue-schemas';
import type { AgencyContext } from '../../infrastructure/context';
import { listDailyRevenue, type DailyRevenue } from './daily-revenue';

const PERIOD_COUNTS: Record<PeriodType, number> = { week: 8, month: 12 };

/** `offset` 0 is the period that contains `today`, and -1 the one before. */
function getPeriodRange(periodType: PeriodType, today: string, offset: number): DateRange {
  if (periodType === 'week') {
    const from = addCalendarDays(getWeekStart(today), offset * 7);
    return { from, to: addCalendarDays(from, 6) };
  }
  const month = addMonths(getDateMonth(today), offset);
  return { from: `${month}-01`, to: getLastDate(month) };
}

function filterDays(days: DailyRevenue[], { from, to }: DateRange): DailyRevenue[] {
  return days.filter(({ date }) => date >= from && date <= to);
}

/** Compares the first `dayCount` days of both ranges, or the whole ranges for null. */
function compareRanges(
  days: DailyRevenue[],
  range: DateRange,
  previousRange: DateRange,
  dayCount: number | null,
): RevenueComparison {
  function sumRevenue({ from, to }: DateRange): number {
    const lastDate = dayCount === null ? to : addCalendarDays(from, dayCount - 1);
    return sumBy(filterDays(days, { from, to: lastDate }), (day) => day.amountCents);
  }
  const previousCents = sumRevenue(previousRange);
  const changeCents = sumRevenue(range) - previousCents;
  return {
    dayCount,
    changeCents,
    changePercent: previousCents > 0 ? (changeCents * 100) / previousCents : null,
  };
}

/** Stops at the last finished day with revenue: days that await billing would read as a drop. */
function compareUnfinishedRange(
  days: DailyRevenue[],
  range: DateRange,
  previousRange: DateRange,
  today: string,
): RevenueComparison | null {
  const lastBilledDay = filterDays(days, range).findLast(
    (day) => day.date < today && day.amountCents !== 0,
  );
  if (!lastBilledDay) return null;
  const billedDayCount = countDaysBetween(range.from, lastBilledDay.date) + 1;
  const previousDayCount = countDaysBetween(previousRange.from, previousRange.to) + 1;
  return compareRanges(days, range, previousRange, Math.min(billedDayCount, previousDayCount));
}

export async function getRevenueTrend(
  context: AgencyContext,
  periodType: PeriodType,
): Promise<RevenueTrend> {
  const periodCount = PERIOD_COUNTS[periodType];
  const getRange = (offset: number): DateRange => getPeriodRange(periodType, context.today, offset);
  const days = await listDailyRevenue(context, {
    from: getRange(-periodCount).from,
    to: getRange(0).to,
  });

  function summarizePeriod(offset: number): RevenuePeriod {
    const range = getRange(offset);
    const previousRange = getRange(offset - 1);
    const periodDays = filterDays(days, range);
    const isUnfinished = offset === 0;
    return {
      ...range,
      isUnfinished,
      amountCents: sumBy(periodDays, (day) => day.amountCents),
      comparison: isUnfinished
        ? compareUnfinishedRange(days, range, previousRange, context.today)
        : compareRanges(days, range, previousRange, null),
      unbilledCents: sumBy(periodDays, (day) => day.unbilledCents),
      unbilledShiftCount: sumBy(periodDays, (day) => day.unbilledShiftCount),
      rateMissingCount: sumBy(periodDays, (day) => day.rateMissingCount),
    };
  }

  return {
    period: periodType,
    periods: Array.from({ length: periodCount }, (_value, index) =>
      summarizePeriod(index + 1 - periodCount),
    ),
  };
}
