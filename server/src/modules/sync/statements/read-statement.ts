import { formatNumber } from '@hearthline/contracts/format';
import { ValidationError } from '../../../infrastructure/errors';
import { quoteValue } from '../../../infrastructure/imports/rows';
import { readSheets, type Sheet } from '../../../infrastructure/spreadsheet/read-sheets';
import {
  HEADER_SEARCH_ROW_COUNT,
  normalizeHeader,
} from '../../../infrastructure/spreadsheet/table';
import type { Statement } from '../../finance/import/statement';
import {
  findListTable,
  listMissingHeaders,
  readListLayout,
  type StatementRequest,
} from './list-layout';
import { findBudgetTitle, findOtherReportName } from './other-reports';
import { findReportHeader } from './report-header';
import { readReportLayout } from './report-layout';
import { isNetIncomeLabel } from './row-labels';

const MAX_CATEGORY_COUNT = 2000;
const MAX_MONTH_COUNT = 240;

const EXPORT_HINT = 'Export the Profit and Loss report with one column per month.';

/** Undefined for a sheet in neither layout. */
async function readSheet(sheet: Sheet, request: StatementRequest): Promise<Statement | undefined> {
  const table = findListTable(sheet, request.columnMapping);
  if (listMissingHeaders(table, request.kind).length === 0)
    return readListLayout(sheet, table, request);
  // The rows of a list that lacks a column hold months, and must not be taken for a report's header.
  if (table.columnIndexByKey.has('month') && table.columnIndexByKey.size > 1) return undefined;
  const header = findReportHeader(sheet, request.kind);
  return header && readReportLayout(header, request.kind);
}

function hasHeader(sheet: Sheet, header: string): boolean {
  return sheet
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .some(({ values }) => values.map(normalizeHeader).includes(normalizeHeader(header)));
}

/** Why the sheet is refused whatever its layout, if it is. */
function findRefusal(
  sheet: Sheet,
  { kind, columnMapping = {} }: StatementRequest,
): string | undefined {
  const absentHeader = Object.values(columnMapping).find(
    (header) => header && !hasHeader(sheet, header),
  );
  if (absentHeader) return `The column ${quoteValue(absentHeader)} is not in the file`;

  const reportName = findOtherReportName(sheet);
  if (reportName) return `This is the report ${quoteValue(reportName)}, not a P&L. ${EXPORT_HINT}`;
  const budgetTitle = kind === 'pnl' ? findBudgetTitle(sheet) : undefined;
  return budgetTitle && `${quoteValue(budgetTitle)} is a budget, not a P&L. Import it as a budget.`;
}

function describeUnknownLayout(sheets: Sheet[], { kind, columnMapping }: StatementRequest): string {
  const hasNetIncome = sheets
    .flat()
    .some(({ values }) => isNetIncomeLabel(String(values.find((cell) => cell !== ''))));
  if (hasNetIncome)
    return `This P&L has no column for a single month, like Oct 2026. ${EXPORT_HINT}`;

  const missingHeaders = sheets
    .map((sheet) => listMissingHeaders(findListTable(sheet, columnMapping), kind))
    .find((headers) => headers.length === 1);
  const problem = missingHeaders
    ? `This file has no ${missingHeaders[0]} column`
    : `This file doesn’t look like a ${kind === 'pnl' ? 'P&L' : 'budget'}`;
  return `${problem}. It needs a header row with month, category and amount, or months across the top.`;
}

function checkLimits({ amounts }: Statement): void {
  if (new Set(amounts.map((amount) => amount.name)).size > MAX_CATEGORY_COUNT)
    throw new ValidationError(
      `This file has more than ${formatNumber(MAX_CATEGORY_COUNT)} categories`,
    );
  if (new Set(amounts.map((amount) => amount.month)).size > MAX_MONTH_COUNT)
    throw new ValidationError(
      `This file has more than ${MAX_MONTH_COUNT} months. Split it and import each part.`,
    );
}

/** Reads the one sheet of the file that holds a P&L or a budget. */
export async function readStatement(request: StatementRequest): Promise<Statement> {
  const allSheets = await readSheets(request.bytes);
  const refusals = allSheets.map((sheet) => findRefusal(sheet, request));
  const sheets = allSheets.filter((_sheet, index) => !refusals[index]);
  const results = await Promise.all(sheets.map((sheet) => readSheet(sheet, request)));
  const [statement, secondStatement] = results.filter((result) => result !== undefined);

  if (secondStatement)
    throw new ValidationError(
      'This workbook has several sheets with monthly amounts. Save the one to import as its own file.',
    );
  if (!statement) {
    const tableSheets = sheets.filter((sheet) =>
      sheet.some(({ values }) => values.some((cell) => typeof cell === 'number')),
    );
    const refusal = tableSheets.length === 0 ? refusals.find(Boolean) : undefined;
    throw new ValidationError(
      allSheets.length === 0
        ? 'This file is empty'
        : (refusal ?? describeUnknownLayout(sheets, request)),
    );
  }
  if (statement.amounts.length + statement.errors.length === 0)
    throw new ValidationError('This file has no category with an amount');
  if (
    request.kind === 'pnl' &&
    statement.amounts.length > 0 &&
    statement.amounts.every(({ field }) => field === 'budgetCents')
  )
    throw new ValidationError('This file has budgets but no actuals. Import it as a budget.');
  checkLimits(statement);
  return statement;
}
