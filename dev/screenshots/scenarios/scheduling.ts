import { pressButton } from '../../browser/actions';
import { withStates, type Scenario } from '../scenario';

const EXCEPTION_ROW_NAME = /^(Late clock-in|Clocked in|Missed visit)/;
const READY_PATH = '/shift-queue?view=ready';
const PATTERN_PATH = '/availability?view=pattern';

/** Presses the first match of each name, in order. */
function pressButtons(...names: (string | RegExp)[]): Scenario['prepare'] {
  return async (page) => {
    for (const name of names) await page.getByRole('button', { name }).first().click();
  };
}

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
  { name: 'shift-assign', path: '/open-shifts', prepare: pressButtons(/Unassigned/, /^Assign /) },
  {
    name: 'shift-cancel',
    path: '/open-shifts',
    prepare: pressButtons(/Unassigned/, 'Cancel shift'),
  },
  {
    name: 'shift-clock-times',
    path: READY_PATH,
    prepare: pressButtons(/Completed$/, 'Correct clock times'),
  },
  { name: 'shift-amount', path: READY_PATH, prepare: pressButtons(/Completed$/, 'Adjust amount') },
  { name: 'shift-add', path: '/shifts/new' },
  { name: 'shifts-open', path: '/shifts?status=open' },
  ...withStates({ name: 'open-shifts', path: '/open-shifts' }, ['empty']),
  ...withStates({ name: 'shift-queue', path: '/shift-queue' }, ['loading', 'error', 'empty']),
  ...withStates({ name: 'shift-queue-ready', path: READY_PATH }, ['offline']),
  { name: 'shift-queue-unclocked', path: '/shift-queue?view=unclocked' },
  ...withStates({ name: 'availability', path: '/availability' }, [
    'loading',
    'error',
    'empty',
    'not-permitted',
  ]),
  { name: 'availability-editor', path: '/availability', prepare: pressButtons(/^Alma Treviño/) },
  ...withStates({ name: 'availability-pattern', path: PATTERN_PATH }, ['loading', 'empty']),
  {
    name: 'availability-pattern-unfilled',
    path: PATTERN_PATH,
    async prepare(page) {
      await page.getByRole('tab', { name: 'Unfilled hours' }).click();
      await page.getByRole('slider').click();
    },
  },
];
