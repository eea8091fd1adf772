import { useSyncExternalStore } from 'react';

let isServerReachable = true;
const listeners = new Set<() => void>();

export function setServerReachable(isReachable: boolean): void {
  isServerReachable = isReachable;
  for (const listener of listeners) listener();
}

function subscribeToConnectivity(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** True from a request that got no answer until the next one that does. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => !isServerReachable);
}
