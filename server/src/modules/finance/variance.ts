import { sumBy } from '@hearthline/contracts/collections';
import { getDateMonth, listMonths, type MonthRange } from '@hearthline/contracts/finance/months';
import type {
  CategoryVariance,
  Pnl,
  PnlLine,
  PnlQuery,
  Variance,
} from '@hearthline/contracts/finance/pnl-schemas';
import { computeVariance } from '@hearthline/contracts/finance/rules';
import { groupBy } from '../../infrastructure/collections';
import type { AgencyContext } from '../../infrastructure/context';
import { ValidationError } from '../../infrastructure/errors';
import { listCategories, listStoredLines, type StoredLine } from './pnl-storage';

async function listImportedMonths(context: AgencyContext): Promise<string[]> {
  const rows = await context.database
    .selectFrom('pnlLines')
    .select('month')
    .distinct()
    .where('actualCents', 'is not', null)
    .orderBy('month')
    .execute();
  return rows.map((row) => row.month);
}

function resolveRange(query: PnlQuery, latestMonth: string): MonthRange {
  const from = query.from ?? query.to ?? latestMonth;
  const to = query.to ?? (from > latestMonth ? from : latestMonth);
  if (from > to) throw new ValidationError(`from (${from}) must not be after to (${to})`, 'from');
  return { from, to };
}

function sumVariance(lines: Pick<StoredLine, 'actualCents' | 'budgetCents'>[]): Variance {
  return computeVariance(
    sumBy(lines, (line) => line.actualCents ?? 0),
    sumBy(lines, (line) => line.budgetCents),
  );
}

function compareByVariance(a: CategoryVariance, b: CategoryVariance): number {
  return (
    Math.abs(b.varianceCents) - Math.abs(a.varianceCents) || a.category.localeCompare(b.category)
  );
}

export async function getPnl(context: AgencyContext, query: PnlQuery): Promise<Pnl> {
  const importedMonths = await listImportedMonths(context);
  const range = resolveRange(query, importedMonths.at(-1) ?? getDateMonth(context.today));
  const months = listMonths(range);
  const linesByCategoryId = groupBy(
    await listStoredLines(context, months),
    (line) => line.categoryId,
  );

  const lines: PnlLine[] = [];
  const categories: CategoryVariance[] = [];
  for (const { id, name: category, kind } of await listCategories(context)) {
    const storedLines = linesByCategoryId.get(id) ?? [];
    lines.push(
      ...storedLines.map((line) => ({ month: line.month, category, kind, ...sumVariance([line]) })),
    );
    const countedLines = storedLines.filter((line) => importedMonths.includes(line.month));
    if (countedLines.length > 0) categories.push({ category, kind, ...sumVariance(countedLines) });
  }

  const income = sumVariance(categories.filter(({ kind }) => kind === 'income'));
  const expense = sumVariance(categories.filter(({ kind }) => kind === 'expense'));
  const netIncome = computeVariance(
    income.actualCents - expense.actualCents,
    income.budgetCents - expense.budgetCents,
  );
  return {
    ...range,
    lines: lines.sort((a, b) => a.month.localeCompare(b.month) || compareByVariance(a, b)),
    netIncomeCents: netIncome.actualCents,
    categories: categories.sort(compareByVariance),
    totals: { income, expense, netIncome },
    monthsWithoutActuals: months.filter((month) => !importedMonths.includes(month)),
    importedMonths,
  };
}
