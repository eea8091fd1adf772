import type { Resource } from '@hearthline/contracts/realtime';
import {
  focusManager,
  QueryClient,
  type Query,
  type QueryCacheNotifyEvent,
  type QueryPersister,
} from '@tanstack/react-query';
import { AppState } from 'react-native';
import { ApiError } from './api-client';
import type { QueryGate } from './query-gate';
import type { QueryStore } from './query-store';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      resources: readonly Resource[];
      /** Keeps the data, which must be JSON, in the encrypted cache for offline reading. */
      isPersisted?: boolean;
    };
  }
}

// Change events keep data current; this only bounds what a lost event or the clock can outdate.
const STALE_TIME_MS = 60_000;

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state !== 'background'),
  );
  return () => subscription.remove();
});

export function createQueryClient(persister?: QueryPersister): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, retry: false, networkMode: 'always', persister },
      // A mutation's variables can hold a password or a file, so they are not kept.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

async function restoreQuery(queryStore: QueryStore, query: Query): Promise<void> {
  if (!query.meta?.isPersisted || query.state.data !== undefined) return;
  const storedQuery = await queryStore.readQuery(query.queryHash);
  if (storedQuery && storedQuery.dataUpdatedAt > query.state.dataUpdatedAt) {
    query.setState({ ...storedQuery, status: 'success' });
  }
}

async function persistQueryChange(
  queryStore: QueryStore,
  event: QueryCacheNotifyEvent,
): Promise<void> {
  if (event.type !== 'updated' || !event.query.meta?.isPersisted) return;
  const { queryHash, state } = event.query;
  const isRefused = state.error instanceof ApiError && [403, 404].includes(state.error.status);
  if (event.action.type === 'success') {
    await queryStore.saveQuery(queryHash, { data: state.data, dataUpdatedAt: state.dataUpdatedAt });
  } else if (event.action.type === 'error' && isRefused) {
    await queryStore.deleteQuery(queryHash);
  }
}

/** A full disk must not fail a query whose request succeeds. */
function reportStoreError(error: unknown): void {
  console.warn('The query store failed', error);
}

/** A query's first fetch shows its stored response, which stays if the request then fails. */
export function createPersistedQueryClient(
  queryStore: QueryStore,
  queryGate: QueryGate,
): QueryClient {
  const queryClient = createQueryClient(async (fetchData, context, query) => {
    await restoreQuery(queryStore, query).catch(reportStoreError);
    await queryGate.waitUntilOpen();
    return fetchData(context);
  });
  queryClient
    .getQueryCache()
    .subscribe((event) => void persistQueryChange(queryStore, event).catch(reportStoreError));
  return queryClient;
}
