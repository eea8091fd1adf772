import {
  addStates,
  FORM_STATES,
  LIST_STATES,
  QUERY_STATES,
  RECORD_STATES,
  SHEET_STATES,
  type Scenario,
} from '../scenario';
import {
  fillField,
  followButton,
  overrideResponse,
  pressButton,
  pressControl,
  scrollToButton,
  searchWithoutMatches,
  waitForText,
} from '../steps';

const OBLIGATION_PATH = followButton('/obligations', /^Annual emergency drill/);
const DONE_OBLIGATION_PATH = followButton('/obligations?status=done', /^Review access logs/);
const AGENCY_REQUIREMENT_PATH = followButton('/requirements', /^Report quality figures/);

export const scenarios: Scenario[] = [
  ...addStates({ name: 'compliance', path: '/compliance' }, LIST_STATES, {
    readiness: [scrollToButton(/^Credential readiness/)],
  }),
  ...addStates(
    { name: 'compliance-binder', path: '/compliance', steps: [pressButton('Survey binder')] },
    SHEET_STATES,
    {
      invalid: [
        pressButton(/^To: /),
        fillField('Picker value', '2020-01-01'),
        pressButton('Done'),
        pressButton('Share PDF'),
      ],
    },
  ),
  ...addStates({ name: 'obligations', path: '/obligations' }, LIST_STATES),
  { name: 'obligations-done', path: '/obligations?status=done' },
  ...addStates({ name: 'obligation-detail', path: OBLIGATION_PATH }, RECORD_STATES),
  { name: 'obligation-detail-done', path: DONE_OBLIGATION_PATH },
  ...addStates(
    {
      name: 'obligation-evidence',
      path: DONE_OBLIGATION_PATH,
      steps: [pressButton('Edit evidence')],
    },
    SHEET_STATES,
  ),
  ...addStates(
    { name: 'obligation-complete', path: OBLIGATION_PATH, steps: [pressButton('Mark done')] },
    SHEET_STATES,
    {
      invalid: [
        pressButton(/^Completed on: /),
        fillField('Picker value', '2099-01-01'),
        pressButton('Done'),
        pressButton('Save as done'),
      ],
    },
  ),
  ...addStates(
    { name: 'obligation-void', path: OBLIGATION_PATH, steps: [pressButton('Void as a mistake')] },
    SHEET_STATES,
    { invalid: [pressButton('Void obligation')] },
  ),
  ...addStates(
    { name: 'obligation-edit', path: followButton(OBLIGATION_PATH, 'Edit obligation') },
    RECORD_STATES,
    { invalid: [fillField('Reminder days', '14, -3'), pressButton('Save')] },
  ),
  ...addStates({ name: 'obligation-new', path: '/obligations/new' }, FORM_STATES, {
    invalid: [pressButton('Save')],
  }),
  ...addStates(
    { name: 'obligation-link', path: '/obligations/new', steps: [pressButton(/^Regulation/)] },
    QUERY_STATES,
    { 'no-matches': [searchWithoutMatches()] },
  ),
  ...addStates({ name: 'requirements', path: '/requirements' }, LIST_STATES, {
    'no-matches': [searchWithoutMatches()],
  }),
  ...addStates(
    { name: 'requirement-detail', path: followButton(OBLIGATION_PATH, /^26 TAC/) },
    LIST_STATES,
  ),
  ...addStates({ name: 'requirement-new', path: '/requirements/new' }, FORM_STATES, {
    invalid: [pressButton('Save')],
  }),
  ...addStates(
    { name: 'requirement-edit', path: followButton(AGENCY_REQUIREMENT_PATH, 'Edit requirement') },
    RECORD_STATES,
    { invalid: [fillField('Title', ''), pressButton('Save')] },
  ),
  ...addStates(
    { name: 'requirement-adoption', path: '/requirements/adopt', login: 'newOwner' },
    RECORD_STATES,
    {
      invalid: [pressControl('switch'), pressButton('Add obligations')],
      empty: [overrideResponse(/requirements$/, { items: [] }), waitForText('All set')],
    },
  ),
  ...addStates({ name: 'license-types', path: '/license-types' }, RECORD_STATES),
  {
    name: 'license-types-invalid',
    path: '/license-types',
    login: 'newOwner',
    steps: [pressButton('Save')],
  },
];
