import { homeRoutes } from '@hearthline/contracts/home/routes';
import type { Home } from '@hearthline/contracts/home/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from './api';

// "Today" and "still open" change with the clock, which sends no event.
const REFETCH_INTERVAL_MS = 60_000;

/** Shared by Home and the drawer's counts. */
export function useHome(): UseQueryResult<Home> {
  return useApiQuery(homeRoutes.getHome, {}, { refetchInterval: REFETCH_INTERVAL_MS });
}
