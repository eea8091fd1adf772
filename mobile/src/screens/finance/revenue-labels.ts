import { formatDateRange, formatWholeDollars } from '@hearthline/contracts/finance/labels';
import type { PeriodType, RevenuePeriod } from '@hearthline/contracts/finance/revenue-schemas';
import { formatDate } from '@hearthline/contracts/format';

export function formatPeriod(period: RevenuePeriod, periodType: PeriodType): string {
  return periodType === 'week' ? formatDateRange(period) : formatDate(period.from, 'monthYear');
}

export function formatPeriodTitle(period: RevenuePeriod, periodType: PeriodType): string {
  const prefix = periodType === 'week' ? 'Week of ' : '';
  return `${prefix}${formatPeriod(period, periodType)}${period.isUnfinished ? ', so far' : ''}`;
}

export function describeComparison({ comparison }: RevenuePeriod, periodType: PeriodType): string {
  if (!comparison) return `Too early to compare with last ${periodType}`;

  const { changeCents, dayCount } = comparison;
  const direction = changeCents > 0 ? 'more' : 'less';
  const difference =
    changeCents === 0
      ? 'Same as'
      : `${formatWholeDollars(Math.abs(changeCents))} ${direction} than`;
  if (dayCount === null) return `${difference} the ${periodType} before`;
  return `${difference} last ${periodType} over the first ${dayCount === 1 ? 'day' : `${dayCount} days`}`;
}
