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
  pressFirstButton,
  searchWithoutMatches,
  waitForText,
} from '../steps';

const NOTE_PATH = followButton('/notes', /^Walter Okafor/);
const ALERT_PATH = followButton('/clinical-alerts', /· \d+ notes$/);

export const scenarios: Scenario[] = [
  ...addStates({ name: 'notes', path: '/notes' }, LIST_STATES, {
    'no-matches': [searchWithoutMatches()],
  }),
  ...addStates({ name: 'note-detail', path: NOTE_PATH }, RECORD_STATES, {
    failed: [
      overrideResponse(/^\/notes\/[\da-f-]{36}$/, {
        status: 'failed',
        score: null,
        findings: [],
        alerts: [],
        nextAttemptAt: new Date().toISOString(),
      }),
      waitForText('Scoring failed'),
    ],
  }),
  { name: 'note-detail-risks', path: followButton('/clinical-alerts', /^Fall/) },
  ...addStates(
    { name: 'note-override', path: NOTE_PATH, steps: [pressButton('Override')] },
    SHEET_STATES,
    { invalid: [pressButton('Save score')] },
  ),
  ...addStates({ name: 'note-new', path: '/notes/new', login: 'don' }, FORM_STATES, {
    invalid: [pressButton('Save note')],
  }),
  ...addStates({ name: 'clinical-alerts', path: '/clinical-alerts' }, LIST_STATES, {
    closed: [pressControl('tab', 'Acknowledged')],
  }),
  ...addStates(
    {
      name: 'clinical-alert-acknowledge',
      path: '/clinical-alerts',
      steps: [pressFirstButton(/^Acknowledge /)],
    },
    SHEET_STATES,
    { invalid: [pressButton('Acknowledge')] },
  ),
  ...addStates({ name: 'clinical-alert-notes', path: ALERT_PATH }, LIST_STATES),
  ...addStates({ name: 'care-metrics', path: '/care-metrics' }, LIST_STATES),
  ...addStates(
    { name: 'care-metric-target', path: '/care-metrics', steps: [pressFirstButton(/^Target /)] },
    SHEET_STATES,
    { invalid: [(page) => page.getByRole('textbox').clear(), pressButton('Save')] },
  ),
  ...addStates({ name: 'vital-limits', path: '/vital-limits' }, LIST_STATES),
  ...addStates(
    {
      name: 'vital-limits-client-picker',
      path: '/vital-limits',
      steps: [pressButton(/^Add a client/)],
    },
    [...QUERY_STATES, 'empty'],
  ),
  ...addStates({ name: 'vital-limits-edit', path: '/vital-limits/edit' }, RECORD_STATES, {
    invalid: [fillField('Alert at or below', ''), pressButton('Save')],
  }),
];
