import { startSession } from '@hearthline/server/modules/auth/sessions';
import type { Page } from 'playwright-core';
import { waitForText } from '../browser/actions';
import type { PreviewBrowser } from '../browser/preview-browser';
import { TEST_LOGINS } from '../demo/logins';
import { runAsUser } from '../demo/users';
import type { LocalServer } from '../local-server';
import type { Scenario } from './scenario';

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const VARIANTS = [
  { ...LARGE_PHONE, colorScheme: 'light' },
  { ...LARGE_PHONE, colorScheme: 'dark' },
  { ...SMALL_PHONE, colorScheme: 'dark' },
  { ...SMALL_PHONE, colorScheme: 'light' },
] as const;

const SETTLE_DELAY_MS = 300;

async function openScenario(
  page: Page,
  server: LocalServer,
  { path, network, prepare }: Scenario,
): Promise<void> {
  const isDataRequest = (url: URL): boolean =>
    url.origin === server.url && !url.pathname.startsWith('/auth/me');
  if (network === 'loading') await page.route(isDataRequest, () => undefined);
  if (network === 'error') {
    await page.route(isDataRequest, (route) =>
      route.fulfill({
        status: 500,
        json: { code: 'internal_error', message: 'Something went wrong on our side. Try again.' },
      }),
    );
  }

  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
  await prepare?.(page, server);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  if (network !== 'loading')
    await page
      .getByRole('progressbar', { name: 'Loading', exact: true })
      .first()
      .waitFor({ state: 'hidden' });
  if (network === 'offline') {
    await page.context().setOffline(true);
    await waitForText(page, /^Offline/);
  }
}

/** PNGs of one scenario: light and dark, on a large and a small phone. */
export async function captureScenario(
  previewBrowser: PreviewBrowser,
  server: LocalServer,
  scenario: Scenario,
): Promise<Buffer[]> {
  const { login = 'owner' } = scenario;
  const session =
    login &&
    (await runAsUser(server.dependencies, TEST_LOGINS[login], (context) =>
      startSession(context, context),
    ));
  const page = await previewBrowser.createPage(session ?? undefined);
  page.on('pageerror', (error) => console.error(`${scenario.name}: ${error.stack}`));
  const devtools = await page.context().newCDPSession(page);

  try {
    const images: Buffer[] = [];
    for (const { viewport, insets, colorScheme } of VARIANTS) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      if (images.length === 0) await openScenario(page, server, scenario);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      images.push(await page.screenshot());
    }
    return images;
  } finally {
    await page.close();
  }
}
