import type { Page } from 'playwright-core';
import { pressButton, waitForText } from '../../browser/actions';
import { withStates, type Scenario } from '../scenario';

async function openEmployee(page: Page): Promise<void> {
  await page.getByPlaceholder('Search employees').fill('grace');
  await pressButton(page, /^Grace Kim/);
  await waitForText(page, 'Details');
}

export const scenarios: Scenario[] = [
  ...withStates({ name: 'directory', path: '/directory' }, [
    'loading',
    'error',
    'offline',
    'empty',
    'not-permitted',
  ]),
  { name: 'directory-clients', path: '/directory?tab=client' },
  {
    name: 'directory-client',
    path: '/directory?tab=client',
    prepare: (page) => pressButton(page, /^Agnes Moreau/),
  },
  {
    name: 'directory-client-new',
    path: '/directory?tab=client',
    prepare: (page) => pressButton(page, 'Add client'),
  },
  { name: 'directory-employee', path: '/directory', prepare: openEmployee },
  { name: 'directory-employee-don', path: '/directory', login: 'don', prepare: openEmployee },
  {
    name: 'directory-employee-edit',
    path: '/directory',
    async prepare(page) {
      await openEmployee(page);
      await pressButton(page, 'Edit employee');
    },
  },
  {
    name: 'directory-employee-new',
    path: '/employees/new',
    prepare: (page) => pressButton(page, 'Save'),
  },
];
