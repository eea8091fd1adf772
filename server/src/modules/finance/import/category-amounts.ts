import { sumBy } from '@hearthline/contracts/collections';
import type { CategoryTotal } from '@hearthline/contracts/finance/pnl-schemas';
import { groupBy } from '../../../infrastructure/collections';
import type { Category } from '../pnl-storage';
import type { CategoryRegistry } from './category-registry';
import type { AmountField, StatementAmount } from './statement';

/** An agency's costs can include a few credits, but not this share of its expense categories. */
const MIN_NEGATIVE_EXPENSE_SHARE = 0.75;

export interface CategoryAmount {
  category: Category;
  month: string;
  field: AmountField;
  cents: number;
}

export function categorizeAmounts(
  amounts: StatementAmount[],
  registry: CategoryRegistry,
): CategoryAmount[] {
  const amountsByAccount = groupBy(amounts, ({ name, sectionKind }) => `${sectionKind} ${name}`);
  return [...amountsByAccount.values()].flatMap((accountAmounts) => {
    const [account] = accountAmounts;
    if (!account) return [];
    const category = registry.resolveCategory(
      account,
      sumBy(accountAmounts, ({ cents }) => cents),
    );
    return accountAmounts.map(({ month, field, cents }) => ({ category, month, field, cents }));
  });
}

/** In the order of the file. */
export function listCategoryTotals(amounts: CategoryAmount[], field: AmountField): CategoryTotal[] {
  const fieldAmounts = amounts.filter((amount) => amount.field === field);
  return [...groupBy(fieldAmounts, (amount) => amount.category)].map(([{ name, kind }, group]) => ({
    category: name,
    kind,
    amountCents: sumBy(group, ({ cents }) => cents),
  }));
}

/** How the file writes costs. `unclear` is mostly negative, on too little evidence to act on. */
export function detectExpenseSign(
  amounts: CategoryAmount[],
  field: AmountField,
): 'positive' | 'negative' | 'unclear' {
  const totals = listCategoryTotals(amounts, field).filter((total) => total.amountCents !== 0);
  const expenses = totals.filter((total) => total.kind === 'expense');
  const negativeCount = expenses.filter((total) => total.amountCents < 0).length;
  if (negativeCount <= expenses.length / 2) return 'positive';

  const hasPositiveTotal = totals.some((total) => total.amountCents > 0);
  const isConsistent = negativeCount >= Math.max(2, expenses.length * MIN_NEGATIVE_EXPENSE_SHARE);
  return hasPositiveTotal && isConsistent ? 'negative' : 'unclear';
}

/** Actuals and budgets are judged apart, because one file can use both conventions. */
export function invertNegativeExpenses(amounts: CategoryAmount[]): CategoryAmount[] {
  const isNegative = {
    actualCents: detectExpenseSign(amounts, 'actualCents') !== 'positive',
    budgetCents: detectExpenseSign(amounts, 'budgetCents') !== 'positive',
  };
  return amounts.map((amount) =>
    amount.category.kind === 'expense' && isNegative[amount.field]
      ? { ...amount, cents: -amount.cents }
      : amount,
  );
}
