import { idSchema, type Page, type PageQuery } from '@hearthline/contracts/fields';
import { createSearchMatcher } from '@hearthline/contracts/search';
import { buildPage, decodeCursor } from './database/pagination';

const collator = new Intl.Collator('en-US', { sensitivity: 'base', numeric: true });

interface ListRules<Item> {
  getSortText: (item: Item) => string;
  /** Defaults to the sort text. */
  getSearchText?: (item: Item) => string;
  matchesFilter?: (item: Item) => boolean;
}

/**
 * Filters, searches, sorts and pages records whose text SQL cannot compare: it is encrypted, or must
 * match without accents. The cursor holds only an id, which keeps that text out of URLs, so `items`
 * must be unfiltered: the previous page's last item may no longer match.
 */
export function paginateInMemory<Item extends { id: string }>(
  items: Item[],
  { search, cursor, limit }: PageQuery & { search?: string },
  { getSortText, getSearchText = getSortText, matchesFilter = () => true }: ListRules<Item>,
): Page<Item> {
  const compareItems = (a: Item, b: Item): number =>
    collator.compare(getSortText(a), getSortText(b)) || a.id.localeCompare(b.id);
  const knownIdSchema = idSchema.refine((id) => items.some((item) => item.id === id));
  const lastId = decodeCursor(cursor, knownIdSchema);
  const lastItem = items.find((item) => item.id === lastId);
  const matchesSearch = createSearchMatcher(search ?? '');

  const remainingItems = items
    .filter(matchesFilter)
    .filter((item) => !lastItem || compareItems(item, lastItem) > 0)
    .filter((item) => !search || matchesSearch(getSearchText(item)));
  return buildPage(remainingItems.sort(compareItems), limit, (item) => item.id);
}
