import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { DateRange } from '../calendar';
import { formatCents, formatDate, formatNumber } from '../format';
import { addMonths, getDateMonth, type MonthRange } from './months';
import type { CategoryKind } from './pnl-schemas';
import { getNetEffectCents } from './rules';

const MAX_LISTED_RANGE_COUNT = 12;

export const CATEGORY_KIND_LABELS: Record<CategoryKind, string> = {
  income: 'Income',
  expense: 'Expense',
};

/** Shows the account path "Insurance:Liability" as "Insurance: Liability", which can wrap. */
export function formatCategory(category: string): string {
  return category.replace(/: ?/g, ': ');
}

/** "$42,180". */
export function formatWholeDollars(cents: number): string {
  const dollars = Math.round(Math.abs(cents) / 100);
  return `${cents < 0 && dollars > 0 ? '-' : ''}$${formatNumber(dollars)}`;
}

/** "$500", "$2.5K" or "$1.25M". */
export function formatCompactDollars(cents: number): string {
  const sign = cents < 0 ? '-' : '';
  const dollars = Math.abs(cents) / 100;
  if (dollars >= 1e6) return `${sign}$${Number((dollars / 1e6).toPrecision(3))}M`;
  if (dollars >= 1e3) return `${sign}$${Number((dollars / 1e3).toPrecision(3))}K`;
  return formatWholeDollars(cents);
}

/** "+$12.50" or "-$12.50". */
export function formatChange(cents: number, formatAmount = formatCents): string {
  return `${cents > 0 ? '+' : ''}${formatAmount(cents)}`;
}

/** "+7.0%", "-7.0%", or "n/a" for null. */
export function formatPercentChange(percent: number | null): string {
  if (percent === null) return 'n/a';
  return `${percent > 0 ? '+' : ''}${percent.toFixed(1)}%`;
}

export function describeVariance(kind: CategoryKind, varianceCents: number): string {
  if (varianceCents === 0) return 'On budget';
  return getNetEffectCents(kind, varianceCents) > 0 ? 'Favorable' : 'Unfavorable';
}

/** "Jan 11", "Jan 11 – 17" or "Dec 28 – Jan 3". */
export function formatDateRange({ from, to }: DateRange): string {
  const start = formatDate(from, 'monthDay');
  if (from === to) return start;
  const isSameMonth = getDateMonth(from) === getDateMonth(to);
  return `${start} – ${isSameMonth ? Number(to.slice(8)) : formatDate(to, 'monthDay')}`;
}

/** "Oct 2026". */
export function formatMonth(month: string): string {
  return format(parseISO(month), 'MMM yyyy');
}

/** "Oct 2026", "Oct – Dec 2026" or "Nov 2026 – Jan 2027". */
export function formatMonthRange({ from, to }: MonthRange): string {
  if (from === to) return formatMonth(from);
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${isSameYear ? format(parseISO(from), 'MMM') : formatMonth(from)} – ${formatMonth(to)}`;
}

/** Lists dates or months, with consecutive ones joined into ranges. */
export function formatRangeList(
  values: readonly string[],
  getNext: (value: string) => string,
  formatRange: (range: DateRange | MonthRange) => string,
): string {
  const ranges: DateRange[] = [];
  for (const value of [...new Set(values)].sort()) {
    const lastRange = ranges.at(-1);
    if (lastRange && getNext(lastRange.to) === value) lastRange.to = value;
    else ranges.push({ from: value, to: value });
  }
  const texts = ranges.map(formatRange);
  if (texts.length <= MAX_LISTED_RANGE_COUNT) return texts.join(', ');
  return `${texts.slice(0, MAX_LISTED_RANGE_COUNT - 1).join(', ')} and others through ${texts.at(-1)}`;
}

/** "Aug 2025, Oct – Dec 2026". */
export function formatMonthList(months: readonly string[]): string {
  return formatRangeList(months, (month) => addMonths(month, 1), formatMonthRange);
}
