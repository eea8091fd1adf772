import type { Page } from 'playwright-core';
import { chooseFile, getSampleFilePath, pressButton, waitForText } from '../../browser/actions';
import { withStates, type Scenario } from '../scenario';

const ALL_STATES: Parameters<typeof withStates>[1] = [
  'loading',
  'error',
  'offline',
  'empty',
  'not-permitted',
];

function selectTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

function chooseCsv(page: Page, lines: string[]): Promise<void> {
  const buffer = Buffer.from(lines.join('\n'));
  return chooseFile(page, 'Choose file', { name: 'export.csv', mimeType: 'text/csv', buffer });
}

/** `fraction` is the position along the slider, 0 to 1. */
async function moveSlider(page: Page, fraction: number): Promise<void> {
  const slider = page.getByRole('slider');
  const { width = 0, height = 0 } = (await slider.boundingBox()) ?? {};
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
}

export const scenarios: Scenario[] = [
  ...withStates({ name: 'revenue', path: '/revenue' }, ALL_STATES),
  {
    name: 'revenue-monthly',
    path: '/revenue',
    async prepare(page) {
      await selectTab(page, 'Monthly');
      await pressButton(page, /^\w+ \d{4}: /);
    },
  },
  {
    name: 'revenue-clients',
    path: '/revenue',
    async prepare(page) {
      await selectTab(page, 'Client');
      await page.getByRole('button', { name: /^Show \d+ more/ }).scrollIntoViewIfNeeded();
    },
  },
  ...withStates({ name: 'projection', path: '/projection' }, ALL_STATES),
  { name: 'projection-gain', path: '/projection', prepare: (page) => moveSlider(page, 0.92) },
  { name: 'projection-loss', path: '/projection', prepare: (page) => moveSlider(page, 0.4) },
  ...withStates({ name: 'pnl', path: '/pnl' }, ALL_STATES),
  { name: 'pnl-year', path: '/pnl', prepare: (page) => selectTab(page, 'Year to date') },
  { name: 'pnl-no-actuals', path: '/pnl', prepare: (page) => pressButton(page, 'Next period') },
  { name: 'pnl-budget-line', path: '/pnl', prepare: (page) => pressButton(page, /^Marketing/) },
  { name: 'pnl-budget-menu', path: '/pnl', prepare: (page) => pressButton(page, 'Budget') },
  {
    name: 'pnl-budget-copy',
    path: '/pnl',
    async prepare(page) {
      await pressButton(page, 'Budget');
      await pressButton(page, /^Copy from actuals/);
    },
  },
  { name: 'pnl-import-start', path: '/imports/pnl' },
  {
    name: 'pnl-import-preview',
    path: '/imports/pnl',
    async prepare(page) {
      await chooseFile(page, 'Choose file', getSampleFilePath('pnl-quickbooks-layout.csv'));
      await waitForText(page, 'Nothing saved yet');
    },
  },
  {
    name: 'pnl-import-row-error',
    path: '/imports/pnl',
    login: 'newOwner',
    prepare: (page) =>
      chooseCsv(page, [
        'month,category,amount',
        '2026-10,Private pay,48200',
        '2026-10,Rent,abc',
        '2026-10,Wages,26150.40',
      ]),
  },
  {
    name: 'pnl-import-refused',
    path: '/imports/pnl',
    prepare: (page) => chooseCsv(page, ['Balance Sheet', ',Oct 2026', 'Checking,1200']),
  },
];
