import { fillField, pressButton, submitSignIn, waitForText } from '../../browser/actions';
import { DEMO_PASSWORD, TEST_LOGINS } from '../../demo/logins';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'sign-in', path: '/', login: null },
  {
    name: 'sign-in-failed',
    path: '/',
    login: null,
    async prepare(page) {
      await submitSignIn(page, TEST_LOGINS.admin.email, 'wrong password');
      await waitForText(page, 'Sign-in failed');
    },
  },
  {
    name: 'sign-in-code',
    path: '/',
    login: null,
    async prepare(page) {
      await submitSignIn(page, TEST_LOGINS.owner.email, DEMO_PASSWORD);
      await fillField(page, 'Six-digit code', '4827');
    },
  },
  {
    name: 'sign-in-enrollment',
    path: '/',
    login: null,
    async prepare(page) {
      await submitSignIn(page, TEST_LOGINS.newOwner.email, DEMO_PASSWORD);
      await waitForText(page, 'Set up two-step sign-in');
    },
  },
  {
    name: 'setup',
    path: '/setup?token=q1XbT0f3',
    login: null,
    prepare: (page) => pressButton(page, 'Save password'),
  },
  { name: 'unknown-link', path: '/unknown' },
];
