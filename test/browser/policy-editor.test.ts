import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { fillField, pressButton, waitForText } from '../../dev/browser/actions';
import { createTestAgency } from '../server/harness';
import { readPdf } from '../support/read-pdf';
import { openApp, setUpBrowser } from './harness';

setUpBrowser();

// pell reports its selection and its text 50 ms after the last key.
const EDITOR_DEBOUNCE_MS = 250;
// The first PDF waits for a worker thread to start.
const PDF_TIMEOUT_MS = 90_000;
const LINK_URL = 'https://agency.example/gloves';

function findEditor(page) {
  return page.frameLocator('iframe[title="Policy text"]').locator('#content');
}

async function typeText(page, text) {
  await page.waitForTimeout(EDITOR_DEBOUNCE_MS);
  await page.keyboard.type(text, { delay: 20 });
  await page.waitForTimeout(EDITOR_DEBOUNCE_MS);
}

async function typePolicy(page) {
  await fillField(page, 'Title', 'Hand Hygiene');
  await findEditor(page).click();
  await pressButton(page, 'Heading');
  await typeText(page, 'Purpose\nStaff must ');
  await pressButton(page, 'Bold');
  await typeText(page, 'always');
  await pressButton(page, 'Bold');
  await typeText(page, ' wash.\n');
  await pressButton(page, 'Bulleted list');
  await typeText(page, 'Soap\nWater\n\n');
  await pressButton(page, 'Numbered list');
  await typeText(page, 'Scrub\nRinse\n\nSee ');
  await pressButton(page, 'Link');
  await fillField(page, 'Web address', 'agency.example/gloves');
  await fillField(page, 'Text to show', 'Guidance');
  await pressButton(page, 'Add link');
  await findEditor(page).getByRole('link').waitFor();
  await page.waitForTimeout(EDITOR_DEBOUNCE_MS);
}

async function downloadPdf(page) {
  await pressButton(page, 'More actions');
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: PDF_TIMEOUT_MS }),
    pressButton(page, 'Share or print PDF'),
  ]);
  return readPdf(await readFile(await download.path()));
}

test('headings, lists, bold and links survive the save, the reader, the PDF and a second edit', async () => {
  const { adminClient } = await createTestAgency();
  const page = await openApp('/policies', adminClient.user);
  await pressButton(page, 'Add policy');

  await typePolicy(page);
  await pressButton(page, 'Save');
  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish now');
  await waitForText(page, 'Policy published');

  expect(await page.getByRole('heading', { name: 'Purpose' }).count()).toBe(1);
  expect(
    await page
      .getByText('always', { exact: true })
      .evaluate((element) => getComputedStyle(element).fontWeight),
  ).toBe('700');
  expect(await page.locator('body').textContent()).toContain('•Soap•Water1.Scrub2.Rinse');
  expect(await page.getByRole('link', { name: 'Guidance' }).count()).toBe(1);

  const pdf = await downloadPdf(page);
  expect(pdf.runs).toContainEqual({ text: 'Purpose', fontSize: 15, isBold: true });
  expect(pdf.runs).toContainEqual({ text: 'always', fontSize: 10.5, isBold: true });
  expect(pdf.text).toContain('•Soap•Water1.Scrub2.Rinse');
  expect(pdf.linkUrls).toEqual([LINK_URL]);

  await pressButton(page, 'Edit');
  const formattedElements = findEditor(page).locator(
    `h1, b, ul > li, ol > li, a[href="${LINK_URL}"]`,
  );
  await expect
    .poll(() => formattedElements.allTextContents())
    .toEqual(['Purpose', 'always', 'Soap', 'Water', 'Scrub', 'Rinse', 'Guidance']);
});
