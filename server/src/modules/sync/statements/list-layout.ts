import {
  categoryNameSchema,
  signedCentsSchema,
  type StatementKind,
} from '@hearthline/contracts/finance/pnl-schemas';
import { formatCount } from '@hearthline/contracts/format';
import type { ColumnMapping } from '@hearthline/contracts/sync/schemas';
import { z } from 'zod';
import { groupBy } from '../../../infrastructure/collections';
import { ValidationError } from '../../../infrastructure/errors';
import { quoteValue } from '../../../infrastructure/imports/rows';
import { parseTable } from '../../../infrastructure/spreadsheet/parse-table';
import type { Cell, Sheet } from '../../../infrastructure/spreadsheet/read-sheets';
import type { RowReader } from '../../../infrastructure/spreadsheet/row-reader';
import {
  findTable,
  type ColumnDefinition,
  type Table,
} from '../../../infrastructure/spreadsheet/table';
import {
  PRIMARY_FIELDS,
  type RejectedAccount,
  type Statement,
  type StatementAccount,
  type StatementAmount,
} from '../../finance/import/statement';
import { NOT_A_MONTH, parseMonthPeriod } from './month-text';
import {
  getSectionKind,
  getTotalSubject,
  isCertainTotal,
  isDerivedLabel,
  isRunningTotal,
} from './row-labels';

// The list layout has one row per month and category: `month,category,amount`.

/** Bounds the search for the rows that a subtotal adds up. */
const MAX_SUBTOTAL_ROW_COUNT = 200;

const JANUARY_OR_FIRST_DAY_PATTERN = /^0?1[-/](0?[1-9]|1[0-2])[-/]\d{2}/;

type ColumnKey = 'month' | 'category' | 'amountCents' | 'budgetCents' | 'type';

const COLUMNS: ColumnDefinition<ColumnKey>[] = [
  {
    key: 'month',
    label: 'Month',
    headers: [
      'month',
      'period',
      'month year',
      'year month',
      'month yyyy mm',
      'month ending',
      'date',
    ],
  },
  {
    key: 'category',
    label: 'Category',
    headers: ['category', 'category name', 'account name', 'account', 'line item'],
  },
  {
    key: 'amountCents',
    label: 'Amount',
    headers: ['actual', 'actuals', 'actual amount', 'amount', 'amount usd', 'actual cents'],
  },
  {
    key: 'budgetCents',
    label: 'Budget',
    headers: ['budget', 'budget amount', 'budget usd', 'budgeted'],
  },
  {
    key: 'type',
    label: 'Type',
    headers: ['type', 'account type', 'category type', 'section', 'kind'],
  },
];

const rowSchema = z.object({
  category: categoryNameSchema,
  amountCents: signedCentsSchema,
  budgetCents: signedCentsSchema.nullish(),
});

export interface StatementRequest {
  bytes: Uint8Array;
  kind: StatementKind;
  timezone: string;
  /** Applies to the list layout only. */
  columnMapping?: ColumnMapping;
}

interface ListRow extends StatementAccount {
  month: string;
  amountCents: number;
  budgetCents?: number | null;
}

/** Returns only the label for a total or a derived row. */
function readListRow(row: RowReader<ColumnKey>, kind: StatementKind): ListRow | string {
  const name = row.requireValue('category', row.getText('category'));
  if (isCertainTotal(name) || isDerivedLabel(name)) return name;

  const month = parseMonthPeriod(row.requireValue('month', row.getText('month')))?.month;
  if (!month) throw row.createError('month', NOT_A_MONTH);
  const amountKey =
    kind === 'budget' && row.getHeader('budgetCents') ? 'budgetCents' : 'amountCents';
  const { amountCents, budgetCents } = row.validateValues(rowSchema, {
    category: name,
    amountCents: row.requireValue(amountKey, row.getAmountCents(amountKey)),
    budgetCents: kind === 'pnl' ? row.getAmountCents('budgetCents') : undefined,
  });
  return {
    name,
    sectionKind: getSectionKind(row.getText('type') ?? ''),
    month,
    amountCents,
    budgetCents,
  };
}

/** Rows such as "Total Payroll" whose amount is the sum of the month's rows just above. */
function findSubtotalRows(rows: ListRow[]): Set<ListRow> {
  const subtotalRows = new Set<ListRow>();
  for (const monthRows of groupBy(rows, (row) => row.month).values()) {
    const precedingRows: number[][] = [];
    for (const row of monthRows) {
      const isSubtotal =
        getTotalSubject(row.name) !== undefined &&
        isRunningTotal([row.amountCents], precedingRows.slice(-MAX_SUBTOTAL_ROW_COUNT));
      if (isSubtotal) subtotalRows.add(row);
      else precedingRows.push([row.amountCents]);
    }
  }
  return subtotalRows;
}

function getCell(table: Table, cells: Cell[], key: ColumnKey): string {
  return String(cells[table.columnIndexByKey.get(key) ?? -1] ?? '');
}

/** 1/10/2026 and 1/11/2026 are two days of January, or October and November with the day first. */
function rejectAmbiguousMonths(table: Table): void {
  const texts = [
    ...new Set(table.rows.map(({ values }) => getCell(table, values, 'month'))),
  ].filter(parseMonthPeriod);
  const ambiguousText = texts.find((text) => !/^0?1[-/]0?1[-/]/.test(text));
  if (ambiguousText && texts.every((text) => JANUARY_OR_FIRST_DAY_PATTERN.test(text))) {
    throw new ValidationError(
      `The month ${quoteValue(ambiguousText)} could be read month first or day first. Write months like 2026-10.`,
    );
  }
}

function listRejectedAccounts(table: Table, cells: Cell[]): RejectedAccount[] {
  // An unquoted comma shifts the later cells, so any of them could be the category.
  if (cells.slice(table.headers.length).some((cell) => cell !== ''))
    return cells.map((cell) => ({ name: String(cell) }));
  return [
    {
      name: getCell(table, cells, 'category'),
      sectionKind: getSectionKind(getCell(table, cells, 'type')),
      month: parseMonthPeriod(getCell(table, cells, 'month'))?.month,
    },
  ];
}

export function findListTable(sheet: Sheet, columnMapping: ColumnMapping | undefined): Table {
  return findTable([sheet], COLUMNS, { columnMapping, savedMappings: {} });
}

/** The headers that the table lacks for the list layout. */
export function listMissingHeaders({ columnIndexByKey }: Table, kind: StatementKind): string[] {
  const hasAmount =
    columnIndexByKey.has('amountCents') ||
    (kind === 'budget' && columnIndexByKey.has('budgetCents'));
  const missingHeaders = ['month', 'category'].filter((key) => !columnIndexByKey.has(key));
  return hasAmount ? missingHeaders : [...missingHeaders, 'amount'];
}

export async function readListLayout(
  sheet: Sheet,
  table: Table,
  request: StatementRequest,
): Promise<Statement> {
  rejectAmbiguousMonths(table);
  const { rows, errors } = await parseTable(
    [sheet],
    {
      columns: COLUMNS,
      requiredKeys: [],
      dateKeys: ['month'],
      readRow: (row) => readListRow(row, request.kind),
    },
    { ...request, savedMappings: {}, canWriteAmounts: true },
  );
  const values = rows.map((row) => row.values);
  const listRows = values.filter((value) => typeof value !== 'string');
  const subtotalRows = findSubtotalRows(listRows);
  const accountRows = listRows.filter((row) => !subtotalRows.has(row));
  const totalLabels = [
    ...values.filter((value) => typeof value === 'string'),
    ...[...subtotalRows].map((row) => row.name),
  ];
  const rejectedRowNumbers = new Set(errors.map((error) => error.rowNumber));

  return {
    amounts: accountRows.flatMap(({ amountCents, budgetCents, ...line }): StatementAmount[] => {
      const amount = { ...line, field: PRIMARY_FIELDS[request.kind], cents: amountCents };
      return typeof budgetCents === 'number'
        ? [amount, { ...line, field: 'budgetCents', cents: budgetCents }]
        : [amount];
    }),
    validRowCount: accountRows.length,
    errors,
    rejectedAccounts: table.rows
      .filter((row) => rejectedRowNumbers.has(row.rowNumber))
      .flatMap((row) => listRejectedAccounts(table, row.values)),
    notices: totalLabels[0]
      ? [
          `Totals are worked out from the other rows, so ${formatCount(totalLabels.length, 'row')} like ${quoteValue(totalLabels[0])} won’t be imported.`,
        ]
      : [],
  };
}
