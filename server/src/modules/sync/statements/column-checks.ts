import { formatMonth, formatMonthList } from '@hearthline/contracts/finance/labels';
import { addMonths } from '@hearthline/contracts/finance/months';
import { ValidationError } from '../../../infrastructure/errors';
import { quoteValue } from '../../../infrastructure/imports/rows';
import { parseDateTime } from '../../../infrastructure/spreadsheet/date-text';
import { parseMonthPeriod, removePeriodPrefix } from './month-text';
import type { AmountColumn } from './report-header';

// A header can read as a month although its column holds something else.

const LONG_PERIOD_PATTERN = /\b(years?|quarters?|months) end(ed|ing)\b/i;
const DATE_RANGE_PATTERN =
  /^(\d|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\b).{0,20}([-–]| to | through ).{1,20}\d{4}$/i;
const SCALED_AMOUNTS_PATTERN = /\bin (thousands|millions)\b|[$'’]000s?\b/i;

/** Excel turns QuickBooks' "Oct 26" into October 26 of the year in which the file was opened. */
function rejectConvertedYears(headers: string[]): void {
  const [firstHeader, secondHeader] = headers.filter((header) => {
    const day = Number(parseDateTime(header)?.date?.slice(8));
    return day > 1 && day < 28;
  });
  if (firstHeader && secondHeader) {
    throw new ValidationError(
      `The column ${quoteValue(firstHeader)} is a day, not a month. Write months like Oct 2026.`,
    );
  }
}

function rejectRepeatedMonths(columns: AmountColumn[]): void {
  const repeated = columns.find((column) =>
    columns.some(
      (other) => other !== column && other.month === column.month && other.field === column.field,
    ),
  );
  if (repeated) {
    throw new ValidationError(
      `This report has more than one column for ${formatMonth(repeated.month)}. Export it with one column per month.`,
    );
  }
}

function isLongPeriodTitle(title: string): boolean {
  const periodText = removePeriodPrefix(title);
  return (
    LONG_PERIOD_PATTERN.test(title) ||
    (DATE_RANGE_PATTERN.test(periodText) && !parseMonthPeriod(periodText))
  );
}

/** Xero heads the column of a quarter or a year with its last month. */
function rejectLongPeriods(columns: AmountColumn[], titles: string[]): void {
  const months = [...new Set(columns.map((column) => column.month))];
  const hasConsecutiveMonths = months.some((month) => months.includes(addMonths(month, 1)));
  if (
    months.length === 0 ||
    hasConsecutiveMonths ||
    titles.some((title) => /\bmonth(ly)?\b/i.test(title))
  )
    return;
  if (months.length > 2 || titles.some(isLongPeriodTitle)) {
    throw new ValidationError(
      `The amounts under ${formatMonthList(months)} seem to cover more than a month. Export the report with one column per month.`,
    );
  }
}

/** Refuses a report whose columns do not each hold one month's dollars. */
export function checkReportColumns(
  columns: AmountColumn[],
  headers: string[],
  titles: string[],
): void {
  rejectConvertedYears(headers);
  rejectRepeatedMonths(columns);
  rejectLongPeriods(columns, titles);
  const scaleTitle = titles.find((title) => SCALED_AMOUNTS_PATTERN.test(title));
  if (scaleTitle)
    throw new ValidationError(
      `This report says ${quoteValue(scaleTitle)}. Export it with amounts in dollars.`,
    );
}
