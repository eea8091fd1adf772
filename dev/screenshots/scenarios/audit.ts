import { addStates, QUERY_STATES, RECORD_STATES, type Scenario } from '../scenario';
import { fillField, pressButton, searchWithoutMatches } from '../steps';

const FILTERED_PATH = '/audit-log?entity=user&from=2026-01-01';

export const scenarios: Scenario[] = [
  ...addStates({ name: 'audit-log', path: '/audit-log' }, RECORD_STATES),
  { name: 'audit-log-filtered', path: FILTERED_PATH },
  { name: 'audit-log-empty', path: '/audit-log?action=suspend' },
  ...addStates({ name: 'audit-activity', path: '/activity?entity=user' }, RECORD_STATES),
  { name: 'audit-activity-empty', path: '/activity?action=suspend' },
  ...addStates(
    { name: 'audit-filter', path: FILTERED_PATH, steps: [pressButton('Filter entries')] },
    [],
    {
      invalid: [pressButton(/^To: /), fillField('Picker value', '2025-01-01'), pressButton('Done')],
    },
  ),
  ...addStates(
    {
      name: 'audit-filter-person',
      path: '/audit-log',
      steps: [pressButton('Filter entries'), pressButton(/^Person/)],
    },
    QUERY_STATES,
    { 'no-matches': [searchWithoutMatches()] },
  ),
  {
    name: 'audit-event',
    path: '/audit-log?action=role_change',
    steps: [pressButton(/changed the role/)],
  },
];
