import { pressButton } from '../../browser/actions';
import { withStates, type Scenario } from '../scenario';

const EXCEPTION_ROW_NAME = /^(Late clock-in|Clocked in|Missed visit)/;

export const scenarios: Scenario[] = [
  ...withStates({ name: 'shifts', path: '/shifts' }, [
    'loading',
    'error',
    'empty',
    'not-permitted',
  ]),
  {
    name: 'shifts-search',
    path: '/shifts?status=staffed',
    prepare: (page) => pressButton(page, 'Search shifts'),
  },
  { name: 'shift-detail', path: '/', prepare: (page) => pressButton(page, EXCEPTION_ROW_NAME) },
  { name: 'shift-detail-open', path: '/', prepare: (page) => pressButton(page, /^Open shift at/) },
  {
    name: 'shift-resolve',
    path: '/',
    async prepare(page) {
      await pressButton(page, EXCEPTION_ROW_NAME);
      await pressButton(page, /^Resolve/);
    },
  },
];
