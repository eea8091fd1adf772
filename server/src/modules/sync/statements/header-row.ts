import { ValidationError } from '../../../infrastructure/errors';
import { parseDateTime, parseMonthNumber } from '../../../infrastructure/spreadsheet/date-text';
import type { Cell, Sheet } from '../../../infrastructure/spreadsheet/read-sheets';
import { parseAmountCell } from '../../../infrastructure/spreadsheet/row-reader';
import { HEADER_SEARCH_ROW_COUNT } from '../../../infrastructure/spreadsheet/table';
import { parseMonthPeriod, removePeriodPrefix, type MonthPeriod } from './month-text';
import { listTitles } from './other-reports';

export const FIELD_WORD_PATTERN = /[-(]? ?\b(actuals?|(overall )?budget(ed)?)\b\)?/i;
const TOTAL_HEADER_PATTERN = /^(total|amount|actuals?)$/i;
/** "For the period ended 31 August 2026" does not say when the period began. */
const OPEN_PERIOD_PATTERN = /period end/i;

interface HeaderRow {
  rowIndex: number;
  /** The row's cells, with every month written in full. */
  headers: string[];
  /** The report has a single month, which only its title names. */
  hasTitleMonth: boolean;
}

export function parseHeaderPeriod(header: string): MonthPeriod | undefined {
  return parseMonthPeriod(header.replace(FIELD_WORD_PATTERN, ''));
}

export function isAmount(cell: Cell | undefined): boolean {
  return parseAmountCell(cell ?? '') !== undefined;
}

/** Completes "Jan, Feb, Mar" with the title's year, if it has one year and the months stay in it. */
function addTitleYear(headers: string[], titles: string[]): string[] {
  const getMonthNumber = (header: string): number =>
    /^[a-z]+$/i.test(header) ? parseMonthNumber(header) : 0;
  const monthNumbers = headers.map(getMonthNumber).filter((monthNumber) => monthNumber > 0);
  if (monthNumbers.length < 2) return headers;

  const [year, otherYear] = new Set(titles.join(' ').match(/\b20\d{2}\b/g));
  const isAscending = monthNumbers.every(
    (monthNumber, index) => monthNumber >= (monthNumbers[index - 1] ?? 0),
  );
  if (!year || otherYear || !isAscending)
    throw new ValidationError('The months across the top have no year. Write them like Oct 2026.');
  return headers.map((header) => (getMonthNumber(header) > 0 ? `${header} ${year}` : header));
}

/** A report for one month has a "Total" column, and names the month in its title. */
function addTitleMonth(headers: string[], titles: string[]): string[] {
  const periodText = titles
    .filter((title) => !OPEN_PERIOD_PATTERN.test(title) && !parseDateTime(title))
    .map(removePeriodPrefix)
    .find(parseMonthPeriod);
  const totalIndex = headers.findLastIndex((header) => TOTAL_HEADER_PATTERN.test(header));
  return periodText && totalIndex > 0 ? headers.with(totalIndex, periodText) : headers;
}

/** The index of the row with the most months, or -1. A title can name a month too, so the row nearest the amounts wins. */
function findMonthRowIndex(rows: string[][]): number {
  const monthCounts = rows.map((headers) => headers.filter(parseHeaderPeriod).length);
  const largestCount = Math.max(1, ...monthCounts);
  const firstIndex = monthCounts.indexOf(largestCount);
  const amountRowIndex = rows.findIndex(
    (cells, index) => index > firstIndex && cells.some(isAmount),
  );
  return monthCounts.lastIndexOf(largestCount, Math.max(firstIndex, amountRowIndex - 1));
}

export function findHeaderRow(sheet: Sheet): HeaderRow | undefined {
  const titles = listTitles(sheet);
  const leadingRows = sheet.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => row.values);
  // The first column in use holds titles and account names, never a month's amounts.
  const labelIndex = Math.min(
    ...leadingRows.map((cells) => cells.findIndex((cell) => cell !== '')),
  );
  const rows = leadingRows.map((cells) =>
    cells.map((cell, index) => (index > labelIndex ? String(cell) : '')),
  );

  for (const completeHeaders of [addTitleYear, addTitleMonth]) {
    const completedRows = rows.map((headers) => completeHeaders(headers, titles));
    const rowIndex = findMonthRowIndex(completedRows);
    const headers = completedRows[rowIndex];
    if (headers) return { rowIndex, headers, hasTitleMonth: completeHeaders === addTitleMonth };
  }
  return undefined;
}
