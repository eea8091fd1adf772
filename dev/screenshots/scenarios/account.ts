import type { Page } from 'playwright-core';
import { fillField, pressButton, waitForText } from '../../browser/actions';
import { withStates, type Scenario } from '../scenario';

async function enableQuickSignIn(page: Page): Promise<void> {
  await page.getByRole('switch', { name: 'Quick sign-in' }).click();
  await waitForText(page, 'Quick sign-in is on');
}

async function restartAfterTimeout(page: Page): Promise<void> {
  const activity = JSON.stringify({ lastActiveAt: 0, lastOnlineAt: Date.now() });
  await page.addInitScript(`localStorage.setItem('activity', '${activity}')`);
  await page.reload();
  await waitForText(page, /^Your session ended/);
}

export const scenarios: Scenario[] = [
  ...withStates({ name: 'account', path: '/account' }, ['loading', 'error', 'offline']),
  {
    name: 'account-sign-out-phone',
    path: '/account',
    prepare: (page) => pressButton(page, 'Sign out Pixel 9'),
  },
  {
    name: 'account-password',
    path: '/change-password',
    async prepare(page) {
      await fillField(page, 'Current password', 'not my password');
      await fillField(page, 'New password', 'copper meadow violin');
      await pressButton(page, 'Save');
      await waitForText(page, 'That isn’t your current password');
    },
  },
  { name: 'sign-in-timeout', path: '/', prepare: restartAfterTimeout },
  {
    name: 'sign-in-quick',
    path: '/account',
    login: 'don',
    async prepare(page) {
      await enableQuickSignIn(page);
      await restartAfterTimeout(page);
    },
  },
];
