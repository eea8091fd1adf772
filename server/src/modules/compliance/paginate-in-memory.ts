import type { Page, PageQuery } from '@hearthline/contracts/fields';
import { z } from 'zod';
import { buildPage, decodeCursor } from '../../infrastructure/database/pagination';

// Keeps a cursor within its length limit, whatever the text's encoding.
const MAX_SORT_TEXT_LENGTH = 100;

const sortKeySchema = z.tuple([z.string(), z.string()]);
type SortKey = z.infer<typeof sortKeySchema>;

const collator = new Intl.Collator('en-US', { numeric: true });

function compareSortKeys([firstText, firstId]: SortKey, [secondText, secondId]: SortKey): number {
  return collator.compare(firstText, secondText) || firstId.localeCompare(secondId);
}

/** A keyset page of records whose sort text is encrypted, so that SQL cannot order them. */
export function paginateInMemory<Item extends { id: string }>(
  items: Item[],
  { cursor, limit }: PageQuery,
  getSortText: (item: Item) => string,
): Page<Item> {
  const getSortKey = (item: Item): SortKey => [
    getSortText(item).slice(0, MAX_SORT_TEXT_LENGTH),
    item.id,
  ];
  const previousKey = decodeCursor(cursor, sortKeySchema);
  const remainingItems = items
    .filter((item) => !previousKey || compareSortKeys(getSortKey(item), previousKey) > 0)
    .toSorted((first, second) => compareSortKeys(getSortKey(first), getSortKey(second)));
  return buildPage(remainingItems, limit, getSortKey);
}
