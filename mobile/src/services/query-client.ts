import type { Resource } from '@hearthline/contracts/realtime';
import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { resources: readonly Resource[] };
  }
}

// Change events keep data current; this only bounds what a lost event or the clock can outdate.
const STALE_TIME_MS = 60_000;

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, retry: false, networkMode: 'always' },
      // A mutation's variables can hold a password or a file, so they are not kept.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Refetches the visible queries that read one of `resources`, and marks the others stale. */
export function invalidateResources(
  queryClient: QueryClient,
  resources: readonly Resource[],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: (query) => resources.some((resource) => query.meta?.resources.includes(resource)),
  });
}
