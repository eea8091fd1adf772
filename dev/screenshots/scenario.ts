import type { Page } from 'playwright-core';
import type { LoginName } from '../demo/logins';
import type { LocalServer } from '../local-server';

/** Each file in scenarios/ exports `scenarios`. They share one database, so they must not save changes. */
export interface Scenario {
  name: string;
  path: string;
  /** Defaults to the owner; null is signed out. */
  login?: LoginName | null;
  /** Makes the API hang or fail, or cuts the connection after the screen has loaded. */
  network?: 'loading' | 'error' | 'offline';
  /** Steps after the screen has opened. */
  prepare?(page: Page, server: LocalServer): Promise<unknown>;
}

const STATE_OVERRIDES = {
  loading: { network: 'loading' },
  error: { network: 'error' },
  offline: { network: 'offline' },
  empty: { login: 'newOwner' },
  'not-permitted': { login: 'staff' },
} as const;

/** The scenario itself, and one more for each of `states`. */
export function withStates(
  scenario: Scenario,
  states: (keyof typeof STATE_OVERRIDES)[],
): Scenario[] {
  return [
    scenario,
    ...states.map((state) => ({
      ...scenario,
      ...STATE_OVERRIDES[state],
      name: `${scenario.name}-${state}`,
    })),
  ];
}
