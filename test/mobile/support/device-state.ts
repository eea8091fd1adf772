import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const getSystemTime = Date.now;

/** Sends the change to the listeners of React Native's AppState mock that are still subscribed. */
export function setAppState(appState) {
  AppState.currentState = appState;
  const { calls, results } = AppState.addEventListener.mock;
  const subscribedCalls = calls.filter(
    (_call, index) => results[index].value.remove.mock.calls.length === 0,
  );
  act(() => subscribedCalls.forEach(([, listener]) => listener(appState)));
}

/** Fails the app's requests. */
export function disconnectNetwork() {
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
}

export function restoreNetwork() {
  globalThis.fetch = globalThis.nodeNetworkGlobals.fetch;
}

/** Moves the phone's clock only; the server keeps the real time. */
export function setClockOffset(minuteCount) {
  Date.now = () => getSystemTime() + minuteCount * 60_000;
}

afterEach(() => {
  restoreNetwork();
  Date.now = getSystemTime;
  setAppState('active');
});
