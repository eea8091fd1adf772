import type { StatementKind } from '@hearthline/contracts/finance/pnl-schemas';
import type { RowError } from '@hearthline/contracts/sync/schemas';
import { quoteValue } from '../../../infrastructure/imports/rows';
import type { Cell, Sheet } from '../../../infrastructure/spreadsheet/read-sheets';
import { PRIMARY_FIELDS, type AmountField } from '../../finance/import/statement';
import { checkReportColumns } from './column-checks';
import { FIELD_WORD_PATTERN, findHeaderRow, isAmount, parseHeaderPeriod } from './header-row';
import { NOT_A_MONTH, parseMonthPeriod, type MonthPeriod } from './month-text';
import { listTitles } from './other-reports';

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
  const { rowIndex = -1, headers = [], hasTitleMonth } = findHeaderRow(sheet) ?? {};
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
  checkReportColumns(columns, headers, listTitles(sheet));

  const cells = Array.from(
    { length: columnCount },
    (_value, index) => headerRow.values[index] ?? '',
  );
  // Beside a single month's total, the other columns are its classes or locations.
  return { cells, labelColumnCount, columns, bodyRows, errors: hasTitleMonth ? [] : errors };
}
