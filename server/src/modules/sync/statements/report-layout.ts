import { formatMonthList } from '@hearthline/contracts/finance/labels';
import { categoryNameSchema, type StatementKind } from '@hearthline/contracts/finance/pnl-schemas';
import { formatCount, formatNumber } from '@hearthline/contracts/format';
import { ValidationError } from '../../../infrastructure/errors';
import { quoteValue } from '../../../infrastructure/imports/rows';
import { PRIMARY_FIELDS, type Statement } from '../../finance/import/statement';
import { isAmount } from './header-row';
import type { AmountColumn, ReportHeader } from './report-header';
import { readOutline, type ReportAccount } from './report-outline';
import { readReportRows, type ReportRow } from './report-rows';

// The report layout has one row per account and months across the top, as QuickBooks and Xero export.

const MAX_REPORT_ROW_COUNT = 2000;

function findAccountError({ name, row }: ReportAccount): string | undefined {
  if (row.label === '') return 'This row has amounts but no account name';
  const nameIssue = categoryNameSchema.safeParse(name).error?.issues[0];
  return nameIssue ? `Account ${quoteValue(name)}: ${nameIssue.message}` : row.errorMessage;
}

/** A workbook that Excel has never opened has 0 for every formula, and so no usable net income. */
function readNetIncome(
  row: ReportRow | undefined,
  columns: AmountColumn[],
  kind: StatementKind,
): Statement['reportedNetIncome'] {
  if (!row?.amounts.some(Boolean) || row.errorMessage) return undefined;
  const entries = columns.flatMap(({ month, field }, index) =>
    field === PRIMARY_FIELDS[kind] ? [[month, row.amounts[index] ?? 0] as const] : [],
  );
  return { rowNumber: row.rowNumber, centsByMonth: new Map(entries) };
}

function listNotices(
  columns: AmountColumn[],
  usedColumns: AmountColumn[],
  trailingAccounts: ReportAccount[],
): string[] {
  const usedMonths = usedColumns.map((column) => column.month);
  const emptyMonths = columns
    .map((column) => column.month)
    .filter((month) => !usedMonths.includes(month));
  const partialMonths = usedColumns
    .filter((column) => column.isPartial)
    .map((column) => column.month);

  const notices = [];
  if (partialMonths.length > 0)
    notices.push(`The report covers only part of ${formatMonthList(partialMonths)}.`);
  if (emptyMonths.length > 0)
    notices.push(
      `The report has no amounts for ${formatMonthList(emptyMonths)}, so nothing changes there.`,
    );
  if (trailingAccounts[0]) {
    notices.push(
      `${formatCount(trailingAccounts.length, 'row')} below net income, like ${quoteValue(trailingAccounts[0].name)}, won’t be imported.`,
    );
  }
  return notices;
}

export function readReportLayout(header: ReportHeader, kind: StatementKind): Statement {
  const { columns } = header;
  if (header.bodyRows.length > MAX_REPORT_ROW_COUNT) {
    throw new ValidationError(
      `This report has more than ${formatNumber(MAX_REPORT_ROW_COUNT)} rows. Export the summary, without transactions.`,
    );
  }
  const rows = readReportRows(header);
  if (rows.filter((row) => isAmount(row.label)).length > rows.length / 2)
    throw new ValidationError('This report needs its account names to the left of the months');
  const { accounts, netIncomeRow } = readOutline(rows);

  const errors = [...header.errors];
  const rejectedAccounts: Statement['rejectedAccounts'] = [];
  const validAccounts: ReportAccount[] = [];
  const trailingAccounts: ReportAccount[] = [];
  const isAboveNetIncome = ({ row }: ReportAccount): boolean =>
    row.rowNumber < (netIncomeRow?.rowNumber ?? Infinity);
  // Some sheets state net income first, above their accounts.
  const endsAtNetIncome = accounts.some(isAboveNetIncome);
  for (const account of accounts) {
    const { name, sectionKind, row } = account;
    const message = findAccountError(account);
    if (endsAtNetIncome && !isAboveNetIncome(account)) {
      trailingAccounts.push(account);
    } else if (message) {
      errors.push({ rowNumber: row.rowNumber, message });
      rejectedAccounts.push({ name, sectionKind });
    } else if (row.amounts.some(Boolean) || kind === 'budget') {
      validAccounts.push(account);
    }
  }

  // A report for a whole year has columns of zeros for the months to come.
  const usedColumns = columns.filter((_column, index) =>
    validAccounts.some(({ row }) => row.amounts[index]),
  );
  return {
    amounts: validAccounts.flatMap(({ name, sectionKind, row }) =>
      columns.flatMap((column, index) => {
        const cents = row.amounts[index];
        return cents !== undefined && usedColumns.includes(column)
          ? { name, sectionKind, month: column.month, field: column.field, cents }
          : [];
      }),
    ),
    validRowCount: validAccounts.length,
    errors,
    rejectedAccounts,
    notices: listNotices(columns, usedColumns, trailingAccounts),
    reportedNetIncome: readNetIncome(netIncomeRow, columns, kind),
  };
}
