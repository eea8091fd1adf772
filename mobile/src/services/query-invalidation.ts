import type { Resource } from '@hearthline/contracts/realtime';
import {
  focusManager,
  type QueryClient,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';

/** A request from the background would keep the session alive on the server. */
function getRefetchType(): 'active' | 'none' {
  return focusManager.isFocused() ? 'active' : 'none';
}

/** Matches the queries that read one of `resources`. */
export function getResourceFilters(resources: readonly Resource[]): QueryFilters {
  return {
    predicate: (query) => resources.some((resource) => query.meta?.resources.includes(resource)),
  };
}

/** Refetches the visible queries that read one of `resources`, and marks the others stale. */
export function invalidateResources(
  queryClient: QueryClient,
  resources: readonly Resource[],
): Promise<void> {
  return queryClient.invalidateQueries({
    ...getResourceFilters(resources),
    refetchType: getRefetchType(),
  });
}

/** Refetches the query with `queryKey`, or else every visible one. A request in flight continues. */
export function refreshQueries(queryClient: QueryClient, queryKey?: QueryKey): Promise<void> {
  return queryClient.invalidateQueries(
    { queryKey, refetchType: getRefetchType() },
    { cancelRefetch: false },
  );
}

/**
 * Refetches each matching query once its request in flight has settled, since the server may have
 * answered that request before the event. A burst of events shares one refetch.
 */
export function refetchAfterEvent(queryClient: QueryClient, filters?: QueryFilters): void {
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    void Promise.allSettled([query.promise]).then(() =>
      queryClient.invalidateQueries(
        { predicate: (candidate) => candidate === query, refetchType: getRefetchType() },
        { cancelRefetch: false },
      ),
    );
  }
}
