import { startSession } from '@hearthline/server/modules/auth/sessions';
import type { Page } from 'playwright-core';
import { waitForText } from '../browser/actions';
import type { PreviewBrowser } from '../browser/preview-browser';
import { TEST_LOGINS } from '../demo/logins';
import { runAsUser } from '../demo/users';
import type { LocalServer } from '../local-server';
import type { LinkedPath, Scenario } from './scenario';

export interface CaptureContext {
  previewBrowser: PreviewBrowser;
  server: LocalServer;
}

const SERVER_ERROR = {
  code: 'internal_error',
  message: 'Something went wrong on our side. Try again.',
};
const SETTLE_DELAY_MS = 250;

const resolvedPaths = new Map<LinkedPath, Promise<string>>();

export async function createPage(
  { previewBrowser, server }: CaptureContext,
  login: Scenario['login'] = 'owner',
): Promise<Page> {
  const session =
    login &&
    (await runAsUser(server.dependencies, TEST_LOGINS[login], (context) =>
      startSession(context, context),
    ));
  return previewBrowser.createPage(session ?? undefined);
}

async function followLinkedPath(
  context: CaptureContext,
  { from, steps }: LinkedPath,
): Promise<string> {
  const startPath = await resolvePath(context, from);
  const page = await createPage(context);
  try {
    await page.goto(startPath);
    const startPathname = new URL(startPath, page.url()).pathname;
    for (const step of steps) await step(page, context.server);
    await page.waitForURL((url) => url.pathname !== startPathname);
    return new URL(page.url()).pathname;
  } finally {
    await page.close();
  }
}

async function resolvePath(context: CaptureContext, path: Scenario['path']): Promise<string> {
  if (typeof path === 'string') return path;
  const resolvedPath = resolvedPaths.get(path) ?? followLinkedPath(context, path);
  resolvedPaths.set(path, resolvedPath);
  return resolvedPath;
}

export function waitForLayout(page: Page): Promise<void> {
  return page.waitForTimeout(SETTLE_DELAY_MS);
}

async function waitForData(page: Page): Promise<void> {
  await waitForLayout(page);
  await page
    .getByRole('progressbar', { name: 'Loading', exact: true })
    .first()
    .waitFor({ state: 'hidden' });
}

async function interceptRequests(
  page: Page,
  apiUrl: string,
  network: 'loading' | 'error',
): Promise<void> {
  await page.route(
    (url) => url.origin === apiUrl && !url.pathname.startsWith('/auth/me'),
    (route) => network === 'error' && route.fulfill({ status: 500, json: SERVER_ERROR }),
  );
}

/** Brings a blank page to the state that the scenario describes. */
export async function openScenario(
  context: CaptureContext,
  page: Page,
  { path, network, steps = [] }: Scenario,
): Promise<void> {
  async function openScreen(): Promise<void> {
    await page.goto(await resolvePath(context, path));
    await page.getByRole('heading').first().waitFor();
  }

  for (const [index, step] of [openScreen, ...steps].entries()) {
    if (index === steps.length && (network === 'loading' || network === 'error')) {
      await waitForData(page);
      await interceptRequests(page, context.server.url, network);
    }
    await step(page, context.server);
  }

  if (network !== 'loading') await waitForData(page);
  if (network === 'offline') {
    // A response that arrives after the disconnection would put the app back online.
    await page.waitForLoadState('networkidle');
    await page.context().setOffline(true);
    await waitForText(page, /^Offline/);
  }
  // A phone has no pointer, so no control may show its hover color.
  await page.mouse.move(0, 0);
}
