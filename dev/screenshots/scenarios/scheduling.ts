import { format, subWeeks } from 'date-fns';
import {
  addStates,
  FORM_STATES,
  LIST_STATES,
  QUERY_STATES,
  RECORD_STATES,
  SHEET_STATES,
  type Scenario,
  type Step,
} from '../scenario';
import {
  fillField,
  followButton,
  pressButton,
  pressControl,
  pressFirstButton,
  scrollToButton,
  searchWithoutMatches,
  waitForText,
} from '../steps';

const READY_QUEUE_PATH = '/shift-queue?view=ready';
const EXCEPTION_SHIFT_PATH = followButton('/shift-queue', /Late clock-in|Clocked in|Missed visit/);
const OPEN_SHIFT_PATH = followButton('/open-shifts', /Unassigned/);
const COMPLETED_SHIFT_PATH = followButton(READY_QUEUE_PATH, /Completed$/);
const PROCESSED_SHIFT_PATH = followButton(
  `/shifts?date=${format(subWeeks(new Date(), 1), 'yyyy-MM-dd')}`,
  /Processed$/,
);

/** Answers an assignment with a filled shift, and saves nothing. */
const stubAssignment: Step = (page) =>
  page.route(/\/assign$/, async (route) => {
    const response = await route.fetch({
      url: route
        .request()
        .url()
        .replace(/\/assign$/, ''),
      method: 'GET',
    });
    const employee = { employeeName: 'Tanya Brooks', employeePhone: '(512) 555-0116' };
    await route.fulfill({ response, json: { ...(await response.json()), ...employee } });
  });

export const scenarios: Scenario[] = [
  ...addStates({ name: 'shifts', path: '/shifts' }, LIST_STATES, {
    'no-matches': [pressButton('Search shifts'), searchWithoutMatches()],
  }),
  { name: 'shifts-open', path: '/shifts?status=open' },
  ...addStates({ name: 'shift-detail', path: EXCEPTION_SHIFT_PATH }, RECORD_STATES),
  { name: 'shift-detail-open', path: OPEN_SHIFT_PATH },
  {
    name: 'shift-detail-processed',
    path: PROCESSED_SHIFT_PATH,
    steps: [scrollToButton(/^Reopen shift/)],
  },
  ...addStates(
    { name: 'shift-resolve', path: EXCEPTION_SHIFT_PATH, steps: [pressButton(/^Resolve/)] },
    SHEET_STATES,
    { invalid: [pressButton('Mark resolved')] },
  ),
  ...addStates(
    { name: 'shift-assign', path: OPEN_SHIFT_PATH, steps: [pressFirstButton(/^Assign /)] },
    SHEET_STATES,
    { filled: [stubAssignment, pressButton('Confirm'), waitForText('Shift filled')] },
  ),
  ...addStates(
    { name: 'shift-cancel', path: OPEN_SHIFT_PATH, steps: [pressButton('Cancel shift')] },
    SHEET_STATES,
  ),
  ...addStates(
    {
      name: 'shift-clock-times',
      path: COMPLETED_SHIFT_PATH,
      steps: [pressButton('Correct clock times')],
    },
    SHEET_STATES,
    { invalid: [pressButton('Save')] },
  ),
  ...addStates(
    { name: 'shift-amount', path: COMPLETED_SHIFT_PATH, steps: [pressButton('Adjust amount')] },
    SHEET_STATES,
    { invalid: [fillField('Amount', 'abc'), pressButton('Save')] },
  ),
  ...addStates(
    { name: 'shift-reopen', path: PROCESSED_SHIFT_PATH, steps: [pressButton('Reopen shift')] },
    SHEET_STATES,
    { invalid: [pressButton('Reopen')] },
  ),
  ...addStates({ name: 'shift-add', path: '/shifts/new' }, FORM_STATES, {
    invalid: [pressButton('Add shift')],
  }),
  ...addStates({ name: 'open-shifts', path: '/open-shifts' }, LIST_STATES),
  ...addStates({ name: 'shift-queue', path: '/shift-queue' }, LIST_STATES),
  ...addStates({ name: 'shift-queue-ready', path: READY_QUEUE_PATH }, ['offline'], {
    confirm: [pressButton('Process all')],
  }),
  ...addStates({ name: 'shift-queue-unclocked', path: '/shift-queue?view=unclocked' }, ['empty'], {
    selected: [pressControl('checkbox')],
  }),
  ...addStates({ name: 'availability', path: '/availability' }, LIST_STATES),
  ...addStates(
    { name: 'availability-edit', path: followButton('/availability', /^Alma Treviño/) },
    RECORD_STATES,
    {
      invalid: [
        pressFirstButton(/day end: /),
        fillField('Picker value', '01:00'),
        pressButton('Done'),
        pressButton('Save'),
      ],
    },
  ),
  ...addStates(
    { name: 'availability-pattern', path: '/availability?view=pattern' },
    [...QUERY_STATES, 'empty'],
    { unfilled: [pressControl('tab', 'Unfilled hours'), pressControl('slider')] },
  ),
];
