import {
  addStates,
  FORM_STATES,
  LIST_STATES,
  RECORD_STATES,
  SHEET_STATES,
  type LinkedPath,
  type Scenario,
} from '../scenario';
import {
  fillField,
  followButton,
  overrideResponse,
  pressButton,
  scrollToButton,
  searchWithoutMatches,
} from '../steps';

const CLIENTS_PATH = '/directory?tab=client';
const EMPLOYEE_PATH: LinkedPath = {
  from: '/directory',
  steps: [
    (page) => page.getByPlaceholder('Search employees').fill('grace'),
    pressButton(/^Grace Kim/),
  ],
};
const LONG_NAME_PATH: LinkedPath = {
  from: CLIENTS_PATH,
  steps: [
    (page) => page.getByPlaceholder('Search clients').fill('margaret'),
    pressButton(/^Margaret/),
  ],
};

export const scenarios: Scenario[] = [
  ...addStates({ name: 'directory', path: '/directory' }, LIST_STATES, {
    'no-matches': [searchWithoutMatches()],
  }),
  ...addStates({ name: 'directory-clients', path: CLIENTS_PATH }, ['empty']),
  ...addStates({ name: 'directory-client', path: LONG_NAME_PATH }, RECORD_STATES, {
    edit: [
      overrideResponse(/^\/clients\/[\da-f-]{36}$/, { syncedAt: null }),
      pressButton('Edit client'),
    ],
  }),
  ...addStates(
    { name: 'directory-client-new', path: CLIENTS_PATH, steps: [pressButton('Add client')] },
    SHEET_STATES,
    { invalid: [pressButton('Save')] },
  ),
  ...addStates({ name: 'directory-employee', path: EMPLOYEE_PATH }, RECORD_STATES, {
    availability: [scrollToButton(/^Edit availability/)],
  }),
  { name: 'directory-employee-don', path: EMPLOYEE_PATH, login: 'don' },
  ...addStates(
    { name: 'directory-employee-edit', path: followButton(EMPLOYEE_PATH, 'Edit employee') },
    RECORD_STATES,
    { invalid: [fillField('Email (optional)', 'grace'), pressButton('Save')] },
  ),
  ...addStates({ name: 'directory-employee-new', path: '/employees/new' }, FORM_STATES, {
    invalid: [pressButton('Save')],
  }),
];
