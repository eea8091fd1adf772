import type { Page } from 'playwright-core';
import type { LoginName } from '../demo/logins';
import type { LocalServer } from '../local-server';

export type Step = (page: Page, server: LocalServer) => Promise<unknown>;

/** A path that holds a record's id: the one that the owner reaches from `from` by `steps`. */
export interface LinkedPath {
  from: string | LinkedPath;
  steps: Step[];
}

/** Each file in scenarios/ exports `scenarios`. They share one database, so they must not save changes. */
export interface Scenario {
  name: string;
  path: string | LinkedPath;
  /** Defaults to the owner; null is signed out. */
  login?: LoginName | null;
  /**
   * `loading` and `error` make the API hang or fail for the last of `steps`, or without steps for
   * the screen. `offline` cuts the connection after them.
   */
  network?: 'loading' | 'error' | 'offline';
  /** Run after the screen has opened. */
  steps?: Step[];
}

const STATE_OVERRIDES = {
  loading: { network: 'loading' },
  error: { network: 'error' },
  offline: { network: 'offline' },
  empty: { login: 'newOwner' },
  'not-permitted': { login: 'staff' },
} as const;

type State = keyof typeof STATE_OVERRIDES;

/** For a screen or a sheet that loads data, and that every role that reaches it may read. */
export const QUERY_STATES: State[] = ['loading', 'error', 'offline'];
export const RECORD_STATES: State[] = [...QUERY_STATES, 'not-permitted'];
export const LIST_STATES: State[] = [...RECORD_STATES, 'empty'];
/** For a full-screen form that opens without data. */
export const FORM_STATES: State[] = ['offline', 'not-permitted'];
/** For a sheet that opens without data. */
export const SHEET_STATES: State[] = ['offline'];

/** The scenario itself, one more for each of `states`, and one for each state that a step leads to. */
export function addStates(
  scenario: Scenario,
  states: State[],
  stepsByState: Record<string, Step[]> = {},
): Scenario[] {
  const { name, steps = [] } = scenario;
  return [
    scenario,
    ...states.map((state) => ({
      ...scenario,
      ...STATE_OVERRIDES[state],
      name: `${name}-${state}`,
    })),
    ...Object.entries(stepsByState).map(([state, stateSteps]) => ({
      ...scenario,
      name: `${name}-${state}`,
      steps: [...steps, ...stateSteps],
    })),
  ];
}
