import type { Page } from 'playwright-core';
import { chooseFile, pressButton, waitForText } from '../../browser/actions';
import { withStates, type Scenario } from '../scenario';

function createButtonSteps(...buttonNames: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const name of buttonNames) await pressButton(page, name);
  };
}

const PENDING_PATH = '/credentials?status=pending';

export const scenarios: Scenario[] = [
  ...withStates({ name: 'credentials', path: '/credentials' }, [
    'loading',
    'error',
    'offline',
    'empty',
  ]),
  { name: 'credentials-own', path: '/credentials', login: 'staff' },
  {
    name: 'credential-expired',
    path: '/credentials',
    prepare: createButtonSteps(/^Owen Pruitt.*Expired/),
  },
  {
    name: 'credential-renew',
    path: '/credentials',
    prepare: createButtonSteps(/^Owen Pruitt.*Expired/, 'Renew'),
  },
  { name: 'credential-review', path: PENDING_PATH, prepare: createButtonSteps(/^Grace Kim/) },
  {
    name: 'credential-reject',
    path: PENDING_PATH,
    prepare: createButtonSteps(/^Grace Kim/, 'Reject'),
  },
  {
    name: 'credential-photo',
    path: PENDING_PATH,
    prepare: createButtonSteps(/^Grace Kim/, 'Open CPR card.png'),
  },
  {
    name: 'credential-employee-picker',
    path: '/credentials/new',
    prepare: createButtonSteps(/^Employee: /),
  },
  {
    name: 'credential-camera-denied',
    path: '/credentials/new',
    prepare: createButtonSteps('Add photo or PDF', 'Take photo'),
  },
  {
    name: 'credential-new',
    path: '/credentials/new',
    async prepare(page) {
      await pressButton(page, 'Add photo or PDF');
      await chooseFile(page, 'Choose file', {
        name: 'TB test result.pdf',
        mimeType: 'application/pdf',
        buffer: Buffer.alloc(180_000, '%PDF-1.7'),
      });
      await waitForText(page, 'Replace');
    },
  },
  ...withStates({ name: 'credential-requirements', path: '/credential-requirements' }, [
    'loading',
    'empty',
    'not-permitted',
  ]),
  {
    name: 'credential-requirements-edit',
    path: '/credential-requirements',
    prepare: createButtonSteps('Edit CNA requirements'),
  },
];
