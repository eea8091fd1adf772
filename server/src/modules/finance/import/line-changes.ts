import { formatMonthList } from '@hearthline/contracts/finance/labels';
import { formatCount } from '@hearthline/contracts/format';
import type { RecordCounts } from '@hearthline/contracts/sync/schemas';
import { countOutcomes, type RowOutcome } from '../../../infrastructure/imports/plans';
import { getLineKey, type LineChange, type StoredLine } from '../pnl-storage';
import type { CategoryAmount } from './category-amounts';
import type { CategoryRegistry } from './category-registry';
import type { RejectedAccount } from './statement';

const UNKNOWN_MONTH = 'unknown';

/** Amounts with the same month and category add up. */
function sumByLine(amounts: CategoryAmount[]): Map<string, LineChange> {
  const changeByKey = new Map<string, LineChange>();
  for (const { category, month, field, cents } of amounts) {
    const emptyChange: LineChange = { month, categoryId: category.id };
    const change = changeByKey.get(getLineKey(emptyChange)) ?? emptyChange;
    change[field] = (change[field] ?? 0) + cents;
    changeByKey.set(getLineKey(change), change);
  }
  return changeByKey;
}

export function getRejectedLineKeys(
  rejectedAccounts: RejectedAccount[],
  registry: CategoryRegistry,
): Set<string> {
  return new Set(
    rejectedAccounts.flatMap((account) => {
      const categoryId = registry.findCategory(account)?.id;
      return categoryId ? getLineKey({ month: account.month ?? UNKNOWN_MONTH, categoryId }) : [];
    }),
  );
}

/**
 * The file's amounts, and the removal of every other actual in the months for which it has actuals.
 * A stored amount whose row was rejected stays as it is.
 */
export function buildLineChanges(
  amounts: CategoryAmount[],
  storedLines: StoredLine[],
  rejectedKeys: Set<string>,
): LineChange[] {
  const changeByKey = sumByLine(amounts);
  const replacedMonths = new Set(
    amounts.filter(({ field }) => field === 'actualCents').map(({ month }) => month),
  );

  for (const stored of storedLines) {
    const { month, categoryId } = stored;
    const key = getLineKey(stored);
    const change = changeByKey.get(key);
    if (rejectedKeys.has(key)) {
      // The valid rows of this line are only part of its sum.
      if (change && stored.actualCents !== null) change.actualCents = undefined;
      if (change && stored.budgetCents !== 0) change.budgetCents = undefined;
      continue;
    }
    const isAbsent =
      replacedMonths.has(month) && stored.actualCents !== null && change?.actualCents === undefined;
    if (isAbsent && !rejectedKeys.has(getLineKey({ month: UNKNOWN_MONTH, categoryId })))
      changeByKey.set(key, { ...change, month, categoryId, actualCents: null });
  }
  return [...changeByKey.values()];
}

/** Counts lines: one for each month and category. */
export function countLineChanges(changes: LineChange[], storedLines: StoredLine[]): RecordCounts {
  const storedByKey = new Map(storedLines.map((line) => [getLineKey(line), line]));
  function getOutcome(change: LineChange): RowOutcome {
    const stored = storedByKey.get(getLineKey(change));
    if (!stored) return 'created';
    const { actualCents = stored.actualCents, budgetCents = stored.budgetCents } = change;
    const isUnchanged = actualCents === stored.actualCents && budgetCents === stored.budgetCents;
    return isUnchanged ? 'unchanged' : 'updated';
  }
  return countOutcomes(changes.map((change) => ({ outcome: getOutcome(change) })));
}

/** What `changes` would overwrite, in the user's words. */
export function describeReplacements(changes: LineChange[], storedLines: StoredLine[]): string[] {
  const changeByKey = new Map(changes.map((change) => [getLineKey(change), change]));
  const actualMonths: string[] = [];
  const budgetMonths: string[] = [];
  for (const stored of storedLines) {
    const { actualCents, budgetCents = stored.budgetCents } =
      changeByKey.get(getLineKey(stored)) ?? {};
    if (stored.actualCents !== null && actualCents !== undefined) actualMonths.push(stored.month);
    if (stored.budgetCents !== 0 && budgetCents !== stored.budgetCents)
      budgetMonths.push(stored.month);
  }
  const removedCount = changes.filter((change) => change.actualCents === null).length;

  const notices = [];
  if (actualMonths.length > 0) {
    const removal =
      removedCount > 0
        ? `, and removes ${formatCount(removedCount, 'amount')} that it doesn’t list`
        : '';
    notices.push(`This file replaces the actuals for ${formatMonthList(actualMonths)}${removal}.`);
  }
  if (budgetMonths.length > 0)
    notices.push(
      `This file changes ${formatCount(budgetMonths.length, 'budget amount')} in ${formatMonthList(budgetMonths)}.`,
    );
  return notices;
}
