import { sumBy } from '@hearthline/contracts/collections';
import { formatMonth } from '@hearthline/contracts/finance/labels';
import type { StatementSummary } from '@hearthline/contracts/finance/pnl-schemas';
import { getNetEffectCents } from '@hearthline/contracts/finance/rules';
import { formatCents } from '@hearthline/contracts/format';
import type { RowError } from '@hearthline/contracts/sync/schemas';
import { groupBy } from '../../../infrastructure/collections';
import type { CategoryAmount } from './category-amounts';
import type { AmountField, Statement } from './statement';

interface NetIncomeCheck {
  status: StatementSummary['netIncomeCheck'];
  /** Describes the first month that differs. */
  mismatch?: RowError;
}

/** Compares each month's accounts with the report's own net income. A rejected row makes that impossible. */
export function checkNetIncome(
  { reportedNetIncome, rejectedAccounts }: Statement,
  amounts: CategoryAmount[],
  field: AmountField,
): NetIncomeCheck {
  if (!reportedNetIncome || rejectedAccounts.length > 0) return { status: 'unavailable' };

  const amountsByMonth = groupBy(
    amounts.filter((amount) => amount.field === field),
    (amount) => amount.month,
  );
  for (const [month, reportedCents] of reportedNetIncome.centsByMonth) {
    const computedCents = sumBy(amountsByMonth.get(month) ?? [], ({ category, cents }) =>
      getNetEffectCents(category.kind, cents),
    );
    if (computedCents === reportedCents) continue;
    const message = `The report’s net income for ${formatMonth(month)} is ${formatCents(reportedCents)}, but its accounts add up to ${formatCents(computedCents)}`;
    return { status: 'differs', mismatch: { rowNumber: reportedNetIncome.rowNumber, message } };
  }
  return { status: 'matches' };
}
