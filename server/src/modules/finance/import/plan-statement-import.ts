import { sumBy } from '@hearthline/contracts/collections';
import type {
  CategoryKind,
  StatementKind,
  StatementOptions,
  StatementSummary,
} from '@hearthline/contracts/finance/pnl-schemas';
import {
  MAX_REPORTED_ROW_ERROR_COUNT,
  type RecordCounts,
} from '@hearthline/contracts/sync/schemas';
import type { AgencyContext } from '../../../infrastructure/context';
import { ValidationError } from '../../../infrastructure/errors';
import { listStoredLines, lockPnl, saveCategories, saveLineChanges } from '../pnl-storage';
import {
  categorizeAmounts,
  detectExpenseSign,
  invertNegativeExpenses,
  listCategoryTotals,
} from './category-amounts';
import { loadCategoryRegistry } from './category-registry';
import {
  buildLineChanges,
  countLineChanges,
  describeReplacements,
  getRejectedLineKeys,
} from './line-changes';
import { checkNetIncome } from './net-income-check';
import { PRIMARY_FIELDS, type Statement } from './statement';

/** A preview reports `summary`; an import also calls `apply`. */
interface StatementPlan {
  summary: StatementSummary;
  counts: RecordCounts;
  apply(): Promise<void>;
}

export async function planStatementImport(
  context: AgencyContext,
  statementKind: StatementKind,
  statement: Statement,
  options: StatementOptions,
): Promise<StatementPlan> {
  await lockPnl(context);
  const field = PRIMARY_FIELDS[statementKind];
  const registry = await loadCategoryRegistry(context, options.categoryKinds ?? {});
  const fileAmounts = categorizeAmounts(statement.amounts, registry);

  const isConfirmedByReport = checkNetIncome(statement, fileAmounts, field).status === 'matches';
  const expenseSign = isConfirmedByReport ? 'positive' : detectExpenseSign(fileAmounts, field);
  const expensesAreNegative =
    expenseSign === 'positive' ? null : (options.expensesAreNegative ?? expenseSign === 'negative');
  const amounts = expensesAreNegative ? invertNegativeExpenses(fileAmounts) : fileAmounts;

  const months = [...new Set(amounts.map((amount) => amount.month))].sort();
  const storedLines = await listStoredLines(context, months);
  const changes = buildLineChanges(
    amounts,
    storedLines,
    getRejectedLineKeys(statement.rejectedAccounts, registry),
  );

  const { status: netIncomeCheck, mismatch } = checkNetIncome(statement, amounts, field);
  const errors = statement.errors.concat(mismatch ?? []).sort((a, b) => a.rowNumber - b.rowNumber);
  const categories = listCategoryTotals(amounts, field);
  const sumKind = (kind: CategoryKind): number =>
    sumBy(categories, (total) => (total.kind === kind ? total.amountCents : 0));

  return {
    summary: {
      validRowCount: statement.validRowCount,
      errorCount: errors.length,
      errors: errors.slice(0, MAX_REPORTED_ROW_ERROR_COUNT),
      notices: [...describeReplacements(changes, storedLines), ...statement.notices],
      months,
      categories,
      incomeCents: sumKind('income'),
      expenseCents: sumKind('expense'),
      netIncomeCents: sumKind('income') - sumKind('expense'),
      netIncomeCheck,
      expensesAreNegative,
    },
    counts: countLineChanges(changes, storedLines),
    async apply(): Promise<void> {
      if (mismatch && !options.acceptMismatch)
        throw new ValidationError(mismatch.message, 'acceptMismatch');
      await saveCategories(context, [...new Set(amounts.map((amount) => amount.category))]);
      await saveLineChanges(context, changes);
    },
  };
}
