import { fileURLToPath } from 'node:url';
import type { FileChooser, Locator, Page } from 'playwright-core';

export function getSampleFilePath(fileName: string): string {
  return fileURLToPath(new URL(`../sample-files/${fileName}`, import.meta.url));
}

/** The last match is the one in front: in a sheet or a dialog, if one is open. */
function findButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return findButton(page, name).click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(file);
}

export async function submitSignIn(page: Page, email: string, password: string): Promise<void> {
  await fillField(page, 'Work email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}
