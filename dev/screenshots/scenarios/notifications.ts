import type { Page } from 'playwright-core';
import { waitForText } from '../../browser/actions';
import { withStates, type Scenario } from '../scenario';

async function reloadWithPermission(
  page: Page,
  permission: string,
  expectedText: string,
): Promise<void> {
  await page.evaluate(`localStorage.setItem('pushPermission', '${permission}')`);
  await page.reload();
  await waitForText(page, expectedText);
}

export const scenarios: Scenario[] = [
  ...withStates({ name: 'notifications', path: '/notifications' }, [
    'loading',
    'error',
    'offline',
    'empty',
  ]),
  {
    name: 'notifications-denied',
    path: '/notifications',
    prepare: (page) => reloadWithPermission(page, 'denied', 'Notifications are off'),
  },
  {
    name: 'notifications-permission',
    path: '/',
    prepare: (page) => reloadWithPermission(page, 'undetermined', 'Stay reachable'),
  },
];
