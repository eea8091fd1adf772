import Constants from 'expo-constants';
import type { UserStore } from './user-store';

// Android's AsyncStorage cannot read a row over 2 MB and stops writing at 6 MB. Base64 adds a third
// to these sizes, and the outbox and drafts need the remainder.
const MAX_ROW_BYTES = 1_000_000;
const MAX_TOTAL_BYTES = 2_500_000;
const MAX_ROW_COUNT = 200;

const KEY_PREFIX = 'query/';
const INDEX_KEY = `${KEY_PREFIX}index`;
// Another version's screens may expect other response fields.
const APP_VERSION = Constants.expoConfig?.version;

export interface StoredQuery {
  data: unknown;
  dataUpdatedAt: number;
}

interface QueryRow {
  queryHash: string;
  appVersion: string | undefined;
  query: StoredQuery;
}

/** A query's hash can hold search text, so rows are numbered and the index is encrypted. */
interface IndexEntry {
  queryHash: string;
  rowNumber: number;
  byteCount: number;
}

/** Responses on disk, one row per query. The least recently saved ones are evicted. */
export interface QueryStore {
  readQuery(queryHash: string): Promise<StoredQuery | undefined>;
  saveQuery(queryHash: string, query: StoredQuery): Promise<void>;
  deleteQuery(queryHash: string): Promise<void>;
  deleteAllQueries(): Promise<void>;
}

function getRowKey({ rowNumber }: IndexEntry): string {
  return KEY_PREFIX + rowNumber;
}

/** `entries` are ordered newest first. */
function takeEntriesWithinLimits(entries: IndexEntry[]): IndexEntry[] {
  let totalBytes = 0;
  return entries.slice(0, MAX_ROW_COUNT).filter((entry) => {
    totalBytes += entry.byteCount;
    return totalBytes <= MAX_TOTAL_BYTES;
  });
}

export async function openQueryStore(userStore: UserStore): Promise<QueryStore> {
  let index = (await userStore.getItem<IndexEntry[]>(INDEX_KEY)) ?? [];

  const findEntry = (queryHash: string): IndexEntry | undefined =>
    index.find((entry) => entry.queryHash === queryHash);
  const listOtherEntries = (queryHash: string): IndexEntry[] =>
    index.filter((entry) => entry.queryHash !== queryHash);

  async function replaceIndex(entries: IndexEntry[]): Promise<void> {
    const keptKeys = new Set(entries.map(getRowKey));
    const evictedKeys = index.map(getRowKey).filter((key) => !keptKeys.has(key));
    index = entries;
    await Promise.all([
      ...evictedKeys.map(userStore.deleteItem),
      userStore.setItem(INDEX_KEY, entries),
    ]);
  }

  const deleteQuery = (queryHash: string): Promise<void> =>
    replaceIndex(listOtherEntries(queryHash));

  return {
    deleteQuery,
    deleteAllQueries: () => replaceIndex([]),
    async readQuery(queryHash) {
      const entry = findEntry(queryHash);
      const row = entry && (await userStore.getItem<QueryRow>(getRowKey(entry)));
      return row?.queryHash === queryHash && row.appVersion === APP_VERSION ? row.query : undefined;
    },
    async saveQuery(queryHash, query) {
      const row: QueryRow = { queryHash, appVersion: APP_VERSION, query };
      const byteCount = new TextEncoder().encode(JSON.stringify(row)).length;
      if (byteCount > MAX_ROW_BYTES) return deleteQuery(queryHash);

      const nextRowNumber = Math.max(0, ...index.map((entry) => entry.rowNumber)) + 1;
      const entry = {
        queryHash,
        byteCount,
        rowNumber: findEntry(queryHash)?.rowNumber ?? nextRowNumber,
      };
      await Promise.all([
        replaceIndex(takeEntriesWithinLimits([entry, ...listOtherEntries(queryHash)])),
        userStore.setItem(getRowKey(entry), row),
      ]);
    },
  };
}
