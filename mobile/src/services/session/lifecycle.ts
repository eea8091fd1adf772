import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { SessionManager } from './session-manager';

// A crash sends no state change, so the foreground app records its activity at this interval.
const ACTIVITY_INTERVAL_MS = 30_000;

/** Applies the background timeout and retries pending sign-outs. Returns the function that stops it. */
export function watchAppLifecycle(sessionManager: SessionManager): () => void {
  let isInForeground = AppState.currentState !== 'background';

  function handleForegroundTick(): void {
    if (!isInForeground) return;
    sessionManager.recordActivity();
    void sessionManager.finishSignOuts();
  }

  const subscription = AppState.addEventListener('change', (appState) => {
    if (isInForeground) sessionManager.recordActivity();
    isInForeground = appState === 'active';
    handleForegroundTick();
  });
  const unsubscribeFromNetwork = NetInfo.addEventListener(handleForegroundTick);
  const timer = setInterval(handleForegroundTick, ACTIVITY_INTERVAL_MS);
  handleForegroundTick();
  return () => {
    subscription.remove();
    unsubscribeFromNetwork();
    clearInterval(timer);
  };
}
