import type { Page } from 'playwright-core';
import { chooseFile, fillField, pressButton, waitForText } from '../../browser/actions';
import { withStates, type Scenario } from '../scenario';

const UNKNOWN_CONVERSATION_PATH = '/conversations/00000000-0000-4000-8000-000000000000';

function createThreadScenario(
  name: string,
  title: string,
  performSteps?: (page: Page) => Promise<unknown>,
): Scenario {
  return {
    name,
    path: '/messages',
    async prepare(page) {
      await pressButton(page, new RegExp(`^${title}, `));
      await page.getByRole('textbox', { name: 'Message' }).waitFor();
      await performSteps?.(page);
    },
  };
}

async function attachPdf(page: Page, byteCount: number): Promise<void> {
  await pressButton(page, 'Attach a photo or file');
  const buffer = Buffer.alloc(byteCount, '%PDF-');
  await chooseFile(page, 'Choose file', {
    name: 'Care plan.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
}

async function openFromGroupDetails(page: Page, buttonName: string): Promise<void> {
  await pressButton(page, 'Group details');
  await pressButton(page, buttonName);
}

export const scenarios: Scenario[] = [
  ...withStates({ name: 'messages', path: '/messages' }, ['loading', 'error', 'empty', 'offline']),
  {
    name: 'messages-search',
    path: '/messages',
    prepare: (page) => pressButton(page, 'Search conversations'),
  },
  ...withStates({ name: 'new-conversation', path: '/conversations/new' }, [
    'loading',
    'error',
    'empty',
  ]),
  {
    name: 'new-conversation-group',
    path: '/conversations/new',
    async prepare(page) {
      await page.getByRole('tab', { name: 'Group' }).click();
      await fillField(page, 'Group name', 'Weekend On-Call');
      await pressButton(page, /^Grace Kim/);
      await pressButton(page, /^Luis Ortega/);
    },
  },
  ...withStates({ name: 'conversation-unavailable', path: UNKNOWN_CONVERSATION_PATH }, [
    'loading',
    'error',
  ]),
  createThreadScenario('conversation-stat', 'Clinical On-Call'),
  createThreadScenario('conversation-group', 'Scheduling'),
  { ...createThreadScenario('conversation-staff', 'Priya Raman'), login: 'staff' },
  {
    ...createThreadScenario('conversation-receipts', 'Dana Whitfield', (page) =>
      pressButton(page, /Not read by/),
    ),
    login: 'admin',
  },
  createThreadScenario('conversation-compose', 'Priya Raman', async (page) => {
    await attachPdf(page, 240_000);
    await page.getByRole('switch', { name: 'STAT' }).click();
    await fillField(page, 'Message', 'The surveyor is asking for this one.');
  }),
  createThreadScenario('conversation-too-large', 'Priya Raman', (page) =>
    attachPdf(page, 25 * 1024 * 1024),
  ),
  createThreadScenario('conversation-queued', 'Priya Raman', async (page) => {
    await waitForText(page, /scored low/);
    await page.context().setOffline(true);
    await fillField(page, 'Message', 'I’ll start the incident report.');
    await pressButton(page, 'Send');
    await waitForText(page, /^Queued/);
  }),
  createThreadScenario('group-details', 'Clinical On-Call', (page) =>
    pressButton(page, 'Group details'),
  ),
  createThreadScenario('group-rename', 'Scheduling', (page) =>
    openFromGroupDetails(page, 'Rename'),
  ),
  createThreadScenario('group-add-members', 'Scheduling', (page) =>
    openFromGroupDetails(page, 'Add people'),
  ),
];
