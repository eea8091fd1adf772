import NetInfo from '@react-native-community/netinfo';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const PROBE_INTERVAL_MS = 5000;

// NetInfo's own reachability check polls a Google host. Only this app's server matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

let isServerReachable = true;
const listeners = new Set<() => void>();

export function setServerReachable(isReachable: boolean): void {
  if (isReachable === isServerReachable) return;
  isServerReachable = isReachable;
  for (const listener of listeners) listener();
}

function subscribeToConnectivity(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** True from a lost signal or a request without an answer, until the server answers again. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => !isServerReachable);
}

interface ConnectivityHandlers {
  /** Sends any request; the API client reports its outcome to `setServerReachable`. */
  probeServer(): void;
  onReconnect(): void;
}

/** Returns the function that stops monitoring. */
export function monitorConnectivity({
  probeServer,
  onReconnect,
}: ConnectivityHandlers): () => void {
  function probeIfOffline(): void {
    if (!isServerReachable && AppState.currentState !== 'background') probeServer();
  }

  const timer = setInterval(probeIfOffline, PROBE_INTERVAL_MS);
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) setServerReachable(false);
    else probeIfOffline();
  });
  const unsubscribeFromConnectivity = subscribeToConnectivity(() => {
    if (isServerReachable) onReconnect();
  });
  return () => {
    clearInterval(timer);
    unsubscribeFromNetwork();
    unsubscribeFromConnectivity();
    // Nothing probes the server any more, so an offline state would never end.
    setServerReachable(true);
  };
}
