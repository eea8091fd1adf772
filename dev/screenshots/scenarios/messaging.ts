import { UNSUPPORTED_FILE_MESSAGE } from '@hearthline/contracts/files/file-types';
import {
  addStates,
  QUERY_STATES,
  RECORD_STATES,
  SHEET_STATES,
  type Scenario,
  type Step,
} from '../scenario';
import {
  chooseFile,
  disconnectNetwork,
  fillField,
  followButton,
  overrideResponse,
  pressButton,
  pressControl,
  searchWithoutMatches,
  waitForText,
} from '../steps';

const DIRECT_PATH = followButton('/messages', /^Priya Raman, /);
const STAT_PATH = followButton('/messages', /^Clinical On-Call, /);
const DETAILS_PATH = followButton(followButton('/messages', /^Office Team, /), 'Group details');

function attachPdf(byteCount: number): Step[] {
  return [
    pressButton('Attach a photo or file'),
    chooseFile('Care plan.pdf', Buffer.alloc(byteCount, '%PDF-')),
  ];
}

const refuseUploads: Step = async (page, server) => {
  await page.route(`${server.url}/files`, (route) =>
    route.fulfill({
      status: 415,
      json: { code: 'unsupported_file_type', message: UNSUPPORTED_FILE_MESSAGE },
    }),
  );
};

export const scenarios: Scenario[] = [
  ...addStates({ name: 'messages', path: '/messages' }, [...QUERY_STATES, 'empty'], {
    'no-matches': [pressButton('Search conversations'), searchWithoutMatches()],
  }),
  ...addStates(
    { name: 'conversation-new', path: '/conversations/new' },
    [...QUERY_STATES, 'empty'],
    {
      group: [
        pressControl('tab', 'Group'),
        fillField('Group name', 'Weekend On-Call'),
        pressButton(/^Grace Kim/),
      ],
      invalid: [pressControl('tab', 'Group'), pressButton('Create group')],
    },
  ),
  ...addStates({ name: 'conversation', path: DIRECT_PATH }, RECORD_STATES, {
    empty: [overrideResponse(/\/messages$/, { items: [] }), waitForText('No messages yet')],
    compose: [
      ...attachPdf(240_000),
      pressControl('switch', 'STAT'),
      fillField('Message', 'The surveyor is asking for this one.'),
    ],
    'too-large': attachPdf(25 * 1024 * 1024),
    refused: [refuseUploads, ...attachPdf(240_000), pressButton('Send'), waitForText('Retry')],
    queued: [
      waitForText(/scored low/),
      disconnectNetwork(),
      fillField('Message', 'I’ll start the incident report.'),
      pressButton('Send'),
      waitForText(/^Queued/),
    ],
  }),
  { name: 'conversation-stat', path: STAT_PATH },
  ...addStates(
    { name: 'conversation-pinned', path: STAT_PATH, steps: [pressButton(/^Pinned /)] },
    SHEET_STATES,
  ),
  { name: 'conversation-group', path: '/messages', steps: [pressButton(/^Scheduling, /)] },
  {
    name: 'conversation-staff',
    path: '/messages',
    login: 'staff',
    steps: [pressButton(/^Priya Raman, /)],
  },
  ...addStates(
    {
      name: 'conversation-receipts',
      path: '/messages',
      login: 'admin',
      steps: [pressButton(/^Dana Whitfield, /), pressButton(/Not read by/)],
    },
    SHEET_STATES,
  ),
  {
    name: 'conversation-receipts-group',
    path: STAT_PATH,
    login: 'don',
    steps: [pressButton(/Not read by/)],
  },
  ...addStates({ name: 'group-details', path: DETAILS_PATH }, QUERY_STATES),
  ...addStates(
    { name: 'group-rename', path: DETAILS_PATH, steps: [pressButton('Rename')] },
    SHEET_STATES,
    { invalid: [fillField('Group name', ''), pressButton('Save')] },
  ),
  ...addStates(
    { name: 'group-add-members', path: followButton(DETAILS_PATH, 'Add people') },
    QUERY_STATES,
    { 'no-matches': [searchWithoutMatches()] },
  ),
];
