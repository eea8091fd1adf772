import {
  addStates,
  FORM_STATES,
  LIST_STATES,
  RECORD_STATES,
  SHEET_STATES,
  type Scenario,
} from '../scenario';
import { fillField, followButton, pressButton, waitForText } from '../steps';

const USER_PATH = followButton('/users', /^Marcus Bell/);

export const scenarios: Scenario[] = [
  ...addStates({ name: 'users', path: '/users' }, LIST_STATES),
  ...addStates({ name: 'user-invite', path: '/users/new' }, FORM_STATES, {
    invalid: [pressButton('Send invitation')],
    'employee-match': [
      fillField('Work email', 'owen@bluebonnet.example'),
      waitForText(/^Owen Pruitt/),
    ],
  }),
  ...addStates({ name: 'user-detail', path: USER_PATH }, RECORD_STATES),
  { name: 'user-invited', path: followButton('/users', /^Nina/) },
  { name: 'user-reset-request', path: followButton('/users', /^Luis/) },
  ...addStates(
    { name: 'user-role', path: USER_PATH, steps: [pressButton('Change role')] },
    SHEET_STATES,
  ),
  ...addStates(
    { name: 'user-edit', path: USER_PATH, steps: [pressButton('Edit user')] },
    SHEET_STATES,
    { invalid: [fillField('Full name', ''), pressButton('Save')] },
  ),
];
