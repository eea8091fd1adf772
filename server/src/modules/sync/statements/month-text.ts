import { getDateMonth, getLastDate, toMonth } from '@hearthline/contracts/finance/months';
import { parseDateTime, parseMonthNumber } from '../../../infrastructure/spreadsheet/date-text';
import type { Cell } from '../../../infrastructure/spreadsheet/read-sheets';

export const NOT_A_MONTH = 'is not a month like 2026-10 or Oct 2026';

const MAX_PERIOD_LENGTH = 80;

/** Never a month, although it could be an Excel date serial: in a P&L it is far more likely an amount. */
const NUMBER_PATTERN = /^\d+([.,]\d+)?$/;

const MONTH_PATTERNS = [
  /^(?<year>\d{4})[-/ ](?<month>\d{1,2}|[a-z]{3,})$/i, // 2026-10
  /^(?<month>\d{1,2})[-/](?<year>\d{4})$/, // 10/2026
  /^(?<month>[a-z]{3,})\.?,?[-/ ]?['’]?(?<year>\d{2}|\d{4})$/i, // Sept 2026, Oct-26
  /^(?<month>[a-z]{3,})\.? (?<firstDay>\d{1,2}) ?- ?(?:\k<month> )?(?<lastDay>\d{1,2}),? (?<year>\d{2}|\d{4})$/i, // Oct 1-15, 2026
  /^(?<firstDay>\d{1,2}) ?- ?(?<lastDay>\d{1,2}) (?<month>[a-z]{3,})\.?,? (?<year>\d{2}|\d{4})$/i, // 1-15 Oct 2026
];

const TITLE_PREFIX_PATTERN =
  /^(for the (month|period)( ended| ending| of)?|month end(ed|ing)|from|(date range|period):) /i;

export interface MonthPeriod {
  month: string;
  /** The text names days that cover only part of the month. */
  isPartial: boolean;
}

/** Leaves "31 August 2026" of the title "For the month ended 31 August 2026". */
export function removePeriodPrefix(title: string): string {
  return title.replace(TITLE_PREFIX_PATTERN, '');
}

function createPeriod(month: string, firstDay = '1', lastDay = '31'): MonthPeriod {
  const isPartial =
    Number(firstDay) > 1 || `${month}-${lastDay.padStart(2, '0')}` < getLastDate(month);
  return { month, isPartial };
}

/** Reads "Oct 1, 2026 - Oct 31, 2026". Undefined for a range that leaves its month. */
function parseDateRange(text: string): MonthPeriod | undefined {
  const [from, to] = text.split(/ (?:-|to|through) /i).map((part) => parseDateTime(part)?.date);
  if (!from || !to || getDateMonth(from) !== getDateMonth(to)) return undefined;
  return createPeriod(getDateMonth(from), from.slice(8), to.slice(8));
}

/** Reads a month, a date, or a range of days within one month. */
export function parseMonthPeriod(cell: Cell): MonthPeriod | undefined {
  if (typeof cell === 'number' || NUMBER_PATTERN.test(cell) || cell.length > MAX_PERIOD_LENGTH)
    return undefined;
  const text = cell.replace(/\s+/g, ' ').replace(/[–—−]/g, '-').trim();
  const date = parseDateTime(text)?.date;
  if (date) return { month: getDateMonth(date), isPartial: false };

  const groups = MONTH_PATTERNS.find((pattern) => pattern.test(text))?.exec(text)?.groups;
  if (!groups) return parseDateRange(text);
  const year = Number(groups.year) + (groups.year?.length === 2 ? 2000 : 0);
  const monthNumber = parseMonthNumber(groups.month ?? '');
  if (monthNumber === 0 || year < 1900 || year >= 2200) return undefined;
  return createPeriod(toMonth(year, monthNumber), groups.firstDay, groups.lastDay);
}
