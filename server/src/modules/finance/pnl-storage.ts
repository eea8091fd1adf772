import { randomUUID } from 'node:crypto';
import type { CategoryKind } from '@hearthline/contracts/finance/pnl-schemas';
import { normalizeText } from '@hearthline/contracts/search';
import { sql } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import { upsertRows } from '../../infrastructure/database/bulk-upsert';
import { matchAnyId } from '../../infrastructure/database/expressions';
import { acquireAgencyLock } from '../../infrastructure/database/locks';
import { publishChange } from '../../infrastructure/realtime/changes';

export interface Category {
  id: string;
  name: string;
  kind: CategoryKind;
  sectionKind: CategoryKind | null;
}

export interface StoredLine {
  id: string;
  month: string;
  categoryId: string;
  actualCents: number | null;
  budgetCents: number;
}

/** An undefined amount keeps its stored value. */
export interface LineChange {
  month: string;
  categoryId: string;
  actualCents?: number | null;
  budgetCents?: number;
}

/** Names are encrypted, so this lock, not an index, keeps categories unique. */
export function lockPnl(context: AgencyContext): Promise<void> {
  return acquireAgencyLock(context, 'pnl');
}

/** Category names match in any case, spacing and punctuation. */
export function getCategoryKey(name: string): string {
  return normalizeText(name) || name;
}

export function getLineKey({ month, categoryId }: LineChange): string {
  return `${month} ${categoryId}`;
}

export async function listCategories({ database, cipher }: AgencyContext): Promise<Category[]> {
  const rows = await database
    .selectFrom('pnlCategories')
    .select(['id', 'name', 'kind', 'sectionKind'])
    .execute();
  return rows.map((row) => ({ ...row, name: cipher.decryptText(row.name) }));
}

export function listStoredLines(context: AgencyContext, months: string[]): Promise<StoredLine[]> {
  return context.database
    .selectFrom('pnlLines')
    .select(['id', 'month', 'categoryId', 'actualCents', 'budgetCents'])
    .where(sql<boolean>`month = any(${[...new Set(months)]}::text[])`)
    .execute();
}

export function saveCategories(context: AgencyContext, categories: Category[]): Promise<void> {
  return upsertRows(context, 'pnlCategories', categories, (category) => ({
    ...category,
    name: context.cipher.encryptText(category.name),
  }));
}

function isEmptyLine(line: StoredLine): boolean {
  return line.actualCents === null && line.budgetCents === 0;
}

/** Deletes a line that is left with neither amount. The caller holds `lockPnl`. */
export async function saveLineChanges(
  context: AgencyContext,
  changes: LineChange[],
): Promise<void> {
  const storedLines = await listStoredLines(
    context,
    changes.map((change) => change.month),
  );
  const storedByKey = new Map(storedLines.map((line) => [getLineKey(line), line]));
  const changeByKey = new Map(changes.map((change) => [getLineKey(change), change]));
  const lines = [...changeByKey].map(([key, change]): StoredLine => {
    const stored = storedByKey.get(key) ?? { id: randomUUID(), actualCents: null, budgetCents: 0 };
    const {
      month,
      categoryId,
      actualCents = stored.actualCents,
      budgetCents = stored.budgetCents,
    } = change;
    return { id: stored.id, month, categoryId, actualCents, budgetCents };
  });

  const emptyLineIds = lines.filter(isEmptyLine).map((line) => line.id);
  await context.database.deleteFrom('pnlLines').where(matchAnyId('id', emptyLineIds)).execute();
  await upsertRows(
    context,
    'pnlLines',
    lines.filter((line) => !isEmptyLine(line)),
    (line) => line,
  );
  publishChange(context, 'pnl');
}
