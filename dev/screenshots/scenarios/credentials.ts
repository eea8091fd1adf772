import {
  addStates,
  LIST_STATES,
  QUERY_STATES,
  RECORD_STATES,
  SHEET_STATES,
  type Scenario,
} from '../scenario';
import {
  chooseFile,
  fillField,
  followButton,
  overrideResponse,
  pressButton,
  waitForText,
} from '../steps';

const EXPIRED_PATH = followButton('/credentials', /^Owen Pruitt.*Expired/);
const PENDING_PATH = followButton('/credentials?status=pending', /^Grace Kim/);

export const scenarios: Scenario[] = [
  ...addStates({ name: 'credentials', path: '/credentials' }, [...QUERY_STATES, 'empty']),
  ...addStates({ name: 'credentials-own', path: '/credentials', login: 'staff' }, QUERY_STATES, {
    empty: [overrideResponse(/^\/credentials$/, { items: [] }), waitForText('No credentials yet')],
  }),
  ...addStates({ name: 'credential-detail', path: EXPIRED_PATH }, RECORD_STATES),
  ...addStates(
    { name: 'credential-edit', path: followButton(EXPIRED_PATH, 'Edit credential') },
    RECORD_STATES,
    {
      invalid: [
        pressButton(/^Expiry date: /),
        fillField('Picker value', '2001-01-01'),
        pressButton('Done'),
        pressButton('Save'),
      ],
    },
  ),
  ...addStates(
    { name: 'credential-renew', path: followButton(EXPIRED_PATH, 'Renew') },
    RECORD_STATES,
    { invalid: [pressButton('Save')] },
  ),
  ...addStates({ name: 'credential-review', path: PENDING_PATH }, ['offline'], {
    photo: [pressButton('Open CPR card.png')],
  }),
  ...addStates(
    { name: 'credential-reject', path: PENDING_PATH, steps: [pressButton('Reject')] },
    SHEET_STATES,
    { invalid: [waitForText('Reject credential'), pressButton('Reject')] },
  ),
  ...addStates({ name: 'credential-new', path: '/credentials/new' }, ['offline'], {
    invalid: [pressButton('Save')],
  }),
  ...addStates(
    {
      name: 'credential-employee-picker',
      path: '/credentials/new',
      steps: [pressButton(/^Employee: /)],
    },
    [...QUERY_STATES, 'empty'],
  ),
  ...addStates(
    {
      name: 'credential-attach',
      path: '/credentials/new',
      steps: [pressButton('Add photo or PDF')],
    },
    [],
    {
      'camera-denied': [pressButton('Take photo')],
      uploaded: [
        chooseFile('TB test result.pdf', Buffer.alloc(180_000, '%PDF-1.7')),
        waitForText('Replace'),
      ],
    },
  ),
  ...addStates({ name: 'credential-requirements', path: '/credential-requirements' }, LIST_STATES),
  ...addStates(
    {
      name: 'credential-requirements-edit',
      path: '/credential-requirements',
      steps: [pressButton('Edit CNA requirements')],
    },
    QUERY_STATES,
  ),
];
