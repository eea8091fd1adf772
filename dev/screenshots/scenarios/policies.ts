import { OUTDATED_VERSION_CODE } from '@hearthline/contracts/compliance/policy-schemas';
import {
  addStates,
  FORM_STATES,
  LIST_STATES,
  QUERY_STATES,
  RECORD_STATES,
  SHEET_STATES,
  type LinkedPath,
  type Scenario,
  type Step,
} from '../scenario';
import { fillField, followButton, pressButton, searchWithoutMatches, waitForText } from '../steps';

const PUBLISHED_PATH = followButton('/policies', /^Infection Control/);
const REVISED_PATH = followButton('/policies', /^Emergency Preparedness/);
const HISTORY_PATH: LinkedPath = {
  from: REVISED_PATH,
  steps: [pressButton('More actions'), pressButton('Version history')],
};

/** Refuses a save, as the server does when someone else has saved first. */
const stubVersionConflict: Step = (page, server) =>
  page.route(`${server.url}/policies/**`, (route) =>
    route.request().method() === 'GET'
      ? route.continue()
      : route.fulfill({
          status: 409,
          json: { code: OUTDATED_VERSION_CODE, message: 'Someone saved a newer version' },
        }),
  );

export const scenarios: Scenario[] = [
  ...addStates({ name: 'policies', path: '/policies' }, LIST_STATES),
  ...addStates({ name: 'policy-reader', path: PUBLISHED_PATH }, RECORD_STATES),
  { name: 'policy-newer-draft', path: REVISED_PATH },
  ...addStates(
    { name: 'policy-actions', path: PUBLISHED_PATH, steps: [pressButton('More actions')] },
    SHEET_STATES,
  ),
  ...addStates(
    { name: 'policy-send', path: PUBLISHED_PATH, steps: [pressButton('Send')] },
    QUERY_STATES,
    { 'no-matches': [searchWithoutMatches()] },
  ),
  ...addStates({ name: 'policy-history', path: HISTORY_PATH }, RECORD_STATES),
  ...addStates(
    { name: 'policy-version', path: followButton(REVISED_PATH, 'Read the version in force') },
    RECORD_STATES,
  ),
  ...addStates({ name: 'policy-edit', path: followButton(PUBLISHED_PATH, 'Edit') }, RECORD_STATES, {
    invalid: [fillField('Title', ''), pressButton('Save')],
    conflict: [stubVersionConflict, pressButton('Save'), waitForText('Not saved')],
  }),
  ...addStates({ name: 'policy-new', path: '/policies/new' }, FORM_STATES, {
    invalid: [pressButton('Save')],
  }),
  ...addStates(
    { name: 'policy-link', path: '/policies/new', steps: [pressButton('Link')] },
    SHEET_STATES,
    { invalid: [pressButton('Add link')] },
  ),
];
