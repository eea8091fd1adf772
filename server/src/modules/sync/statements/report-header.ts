import { formatMonth } from '@hearthline/contracts/finance/labels';
import type { StatementKind } from '@hearthline/contracts/finance/pnl-schemas';
import type { RowError } from '@hearthline/contracts/sync/schemas';
import { ValidationError } from '../../../infrastructure/errors';
import { quoteValue } from '../../../infrastructure/imports/rows';
import { parseDateTime, parseMonthNumber } from '../../../infrastructure/spreadsheet/date-text';
import type { Cell, Sheet } from '../../../infrastructure/spreadsheet/read-sheets';
import { parseAmountCell } from '../../../infrastructure/spreadsheet/row-reader';
import { PRIMARY_FIELDS, type AmountField } from '../../finance/import/statement';
import { NOT_A_MONTH, parseMonthPeriod, type MonthPeriod } from './month-text';
import { listTitles } from './other-reports';

const HEADER_SEARCH_ROW_COUNT = 30;

const FIELD_WORD_PATTERN = /[-(]? ?\b(actuals?|(overall )?budget(ed)?)\b\)?/i;
const TOTAL_HEADER_PATTERN = /^(total|amount|actuals?)$/i;
const TITLE_PREFIX_PATTERN =
  /^(for the (month|period)( ended| ending| of)?|month end(ed|ing)|from|(date range|period):) /i;
/** "For the period ended 31 August 2026" does not say when the period began. */
const OPEN_PERIOD_PATTERN = /period end/i;
/** Comparisons and sums of the month columns, and columns of text. */
const IGNORED_HEADER_PATTERN =
  /%|\((pp|py)\)|\b(totals?|ytd|year|annual|average|avg|variance|change|difference|over|remaining|forecast|q[1-4]|fy ?\d*|notes?|comments?)\b|^\d{4}$|^[a-z]{3,9}[ '\d]* ?[-–] ?[a-z]{3}/i;

export interface AmountColumn extends MonthPeriod {
  index: number;
  field: AmountField;
}

export interface ReportHeader {
  cells: Cell[];
  /** The columns before this index hold account names. */
  labelColumnCount: number;
  columns: AmountColumn[];
  bodyRows: Sheet;
  /** One for each column of amounts whose header is not a month. */
  errors: RowError[];
}

function parseHeaderPeriod(header: string): MonthPeriod | undefined {
  return parseMonthPeriod(header.replace(FIELD_WORD_PATTERN, ''));
}

function isAmount(cell: Cell | undefined): boolean {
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
    .map((title) => title.replace(TITLE_PREFIX_PATTERN, ''))
    .find(parseMonthPeriod);
  const totalIndex = headers.findLastIndex((header) => TOTAL_HEADER_PATTERN.test(header));
  return periodText && totalIndex > 0 ? headers.with(totalIndex, periodText) : headers;
}

function countMonthHeaders(headers: string[]): number {
  return headers.slice(1).filter(parseHeaderPeriod).length;
}

/** The row with the most months, with every month in it written in full. */
function findHeaderRow(sheet: Sheet): { rowIndex: number; headers: string[] } | undefined {
  const titles = listTitles(sheet);
  const labelStartIndex = Math.min(
    ...sheet
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .map(({ values }) => values.findIndex((cell) => cell !== '')),
  );
  const rows = sheet
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({ values }) =>
      values.map((cell, index) => (index > labelStartIndex ? String(cell) : '')),
    );

  for (const completeHeaders of [addTitleYear, addTitleMonth]) {
    const [best] = rows
      .map((headers, rowIndex) => ({ rowIndex, headers: completeHeaders(headers, titles) }))
      .filter(({ headers }) => countMonthHeaders(headers) > 0)
      .sort((a, b) => countMonthHeaders(b.headers) - countMonthHeaders(a.headers));
    if (best) return best;
  }
  return undefined;
}

/** Excel turns QuickBooks' "Oct 26" into October 26 of the year in which the file was opened. */
function rejectConvertedYears(headers: string[]): void {
  const midMonthHeaders = headers.filter((header) => {
    const day = Number(parseDateTime(header)?.date?.slice(8));
    return day > 1 && day < 28;
  });
  if (midMonthHeaders[0] && midMonthHeaders.length > 1) {
    throw new ValidationError(
      `The column ${quoteValue(midMonthHeaders[0])} is a day, not a month. Write months like Oct 2026.`,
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

/** A second header row, such as "Actual, Budget, % of Budget" under each month. */
function isQualifierRow(cells: Cell[], labelColumnCount: number): boolean {
  const amountCells = cells.slice(labelColumnCount);
  return (
    !amountCells.some(isAmount) &&
    amountCells.some((cell) => /^(actuals?|budget|current|amount|total)$/i.test(String(cell)))
  );
}

function getNamedField(text: string): AmountField | undefined {
  if (/\bbudget/i.test(text)) return 'budgetCents';
  return /\bactual/i.test(text) ? 'actualCents' : undefined;
}

/** Undefined when the sheet has no months across the top. */
export function findReportHeader(sheet: Sheet, kind: StatementKind): ReportHeader | undefined {
  const { rowIndex = -1, headers = [] } = findHeaderRow(sheet) ?? {};
  const headerRow = sheet[rowIndex];
  if (!headerRow) return undefined;

  const firstMonthIndex = headers.findIndex(parseHeaderPeriod);
  const qualifierRow = [sheet[rowIndex + 1], sheet[rowIndex - 1]].find(
    (row) => row && isQualifierRow(row.values, firstMonthIndex),
  );
  const bodyRows = sheet.slice(rowIndex + 1).filter((row) => row !== qualifierRow);
  // In a list without a header row, the month column holds months all the way down.
  if (bodyRows.every(({ values }) => parseMonthPeriod(values[firstMonthIndex] ?? '')))
    return undefined;
  rejectConvertedYears(headers);

  const isAmountColumn = (index: number): boolean =>
    !/^$|\b(code|number|no|account|acct)\b|#/i.test(headers[index] ?? '') &&
    bodyRows.some(({ values }) => isAmount(values[index]));
  const labelColumnCount = headers.findIndex(
    (_header, index) => index === firstMonthIndex || isAmountColumn(index),
  );

  const columns: AmountColumn[] = [];
  const errors: RowError[] = [];
  const columnCount = Math.max(headers.length, qualifierRow?.values.length ?? 0);
  // A month applies to the columns after it that are unnamed or named only "Budget" or "Actual".
  let period: MonthPeriod | undefined;
  for (let index = labelColumnCount; index < columnCount; index += 1) {
    const header = headers[index] ?? '';
    const qualifier = String(qualifierRow?.values[index] ?? '').replace(/^total$/i, '');
    const hasOwnPeriod = header.replace(FIELD_WORD_PATTERN, '') !== '';
    if (hasOwnPeriod) period = parseHeaderPeriod(header);
    if (!period) {
      if (hasOwnPeriod && !IGNORED_HEADER_PATTERN.test(header) && isAmountColumn(index))
        errors.push({
          rowNumber: headerRow.rowNumber,
          message: `The column ${quoteValue(header)} ${NOT_A_MONTH}`,
        });
      continue;
    }
    const field =
      getNamedField(`${header} ${qualifier}`) ?? (hasOwnPeriod ? PRIMARY_FIELDS[kind] : undefined);
    const isImported = kind === 'pnl' || field === 'budgetCents';
    if (field && isImported && !IGNORED_HEADER_PATTERN.test(qualifier))
      columns.push({ ...period, index, field });
  }
  rejectRepeatedMonths(columns);

  const cells = Array.from(
    { length: columnCount },
    (_value, index) => headerRow.values[index] ?? '',
  );
  return { cells, labelColumnCount, columns, bodyRows, errors };
}
