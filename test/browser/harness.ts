import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { launchPreviewBrowser } from '../../dev/browser/preview-browser';
import { createSession } from '../factories/auth';
import { setUpTestServer } from '../server/harness';
import { getTestServer } from '../support/test-server';

let previewBrowser;

/** Call once at the top of a test file. */
export function setUpBrowser() {
  setUpTestServer({ runsJobs: true });
  beforeAll(async () => {
    previewBrowser = await launchPreviewBrowser(getTestServer().url);
  });
  afterAll(() => previewBrowser.close());
}

/** Opens the app as a phone of its own, signed in when `user` is given. */
export async function openApp(path, user?) {
  const page = await previewBrowser.createPage(user && (await createSession(user)));
  onTestFinished(() => page.close());
  await page.goto(path);
  return page;
}
