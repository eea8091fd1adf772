import { pressButton } from '../../browser/actions';
import { withStates, type Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  ...withStates({ name: 'audit-log', path: '/audit-log' }, [
    'loading',
    'error',
    'offline',
    'not-permitted',
  ]),
  { name: 'audit-log-filtered', path: '/audit-log?entity=user&from=2026-01-01' },
  { name: 'audit-log-empty', path: '/audit-log?action=suspend' },
  {
    name: 'audit-filter',
    path: '/audit-log?entity=user&from=2026-01-01',
    prepare: (page) => pressButton(page, 'Filter entries'),
  },
  {
    name: 'audit-filter-person',
    path: '/audit-log',
    async prepare(page) {
      await pressButton(page, 'Filter entries');
      await pressButton(page, /^Person/);
    },
  },
  {
    name: 'audit-event',
    path: '/audit-log?action=role_change',
    prepare: (page) => pressButton(page, /changed the role/),
  },
];
