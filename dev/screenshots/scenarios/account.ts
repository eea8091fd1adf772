import { addStates, QUERY_STATES, type Scenario } from '../scenario';
import { fillField, pressButton, waitForText } from '../steps';

export const scenarios: Scenario[] = [
  ...addStates({ name: 'account', path: '/account' }, QUERY_STATES, {
    'sign-out-phone': [pressButton('Sign out Pixel 9')],
  }),
  ...addStates({ name: 'account-password', path: '/change-password' }, ['offline'], {
    invalid: [
      fillField('Current password', 'not my password'),
      fillField('New password', 'copper meadow violin'),
      pressButton('Save'),
      waitForText('That isn’t your current password'),
    ],
    discard: [fillField('Current password', 'not my password'), pressButton('Cancel')],
  }),
];
