import {
  CATEGORY_KIND_LABELS,
  describeVariance,
  formatMonthList,
} from '@hearthline/contracts/finance/labels';
import type { CategoryKind, PnlQuery, Variance } from '@hearthline/contracts/finance/pnl-schemas';
import { listComparedMonths } from '@hearthline/contracts/finance/rules';
import type { AgencyContext } from '../../infrastructure/context';
import { writeCsv } from '../../infrastructure/spreadsheet/write-csv';
import { recordAuditEvent } from '../audit/service';
import { getPnl } from './variance';

const HEADERS = [
  'Month',
  'Category',
  'Type',
  'Actual',
  'Budget',
  'Variance',
  'Variance %',
  'Result',
];

function toAmountCells(kind: CategoryKind, variance: Variance): (string | number)[] {
  const { actualCents, budgetCents, varianceCents, variancePercent } = variance;
  return [
    actualCents / 100,
    budgetCents / 100,
    varianceCents / 100,
    variancePercent === null ? 'n/a' : Number(variancePercent.toFixed(1)),
    describeVariance(kind, varianceCents),
  ];
}

export async function exportVariance(context: AgencyContext, query: PnlQuery): Promise<Buffer> {
  const pnl = await getPnl(context, query);
  const { from, to, lines, totals } = pnl;
  const countedMonths = listComparedMonths(pnl);
  const rows = lines.map((line) => [
    line.month,
    line.category,
    CATEGORY_KIND_LABELS[line.kind],
    ...(countedMonths.includes(line.month)
      ? toAmountCells(line.kind, line)
      : [null, line.budgetCents / 100, null, null, 'No actuals']),
  ]);
  if (countedMonths.length > 0) {
    const label = `Total for ${formatMonthList(countedMonths)}`;
    rows.push(
      [label, 'Income', null, ...toAmountCells('income', totals.income)],
      [label, 'Expenses', null, ...toAmountCells('expense', totals.expense)],
      [label, 'Net income', null, ...toAmountCells('income', totals.netIncome)],
    );
  }

  recordAuditEvent(context, {
    action: 'export',
    entity: 'pnl',
    details: { from, to, lineCount: lines.length },
  });
  return writeCsv(HEADERS, rows);
}
