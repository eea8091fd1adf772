import { hash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import type { AddressInfo } from 'node:net';
import { accountRoutes } from '@hearthline/contracts/auth/account-routes';
import type { Session } from '@hearthline/contracts/auth/schemas';
import { chromium, type Page } from 'playwright-core';
import sirv from 'sirv';
import which from 'which';
import { PREVIEW_OUTPUT_DIRECTORY } from './preview-build';

const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const ACTION_TIMEOUT_MS = 30_000;

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2',
);

export interface PreviewBrowser {
  /** A blank page with storage of its own, like another phone. `page.goto('/')` opens the app. */
  createPage(session?: Session): Promise<Page>;
  close(): Promise<void>;
}

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return path;
}

/** Inter stands in for the phone's system font, under a name in react-native-web's font stack. */
function createFontScript(): string {
  const source = `url(data:font/woff2;base64,${readFileSync(FONT_PATH, 'base64')})`;
  return `document.fonts.add(new FontFace('Roboto', '${source}', { weight: '100 900' }))`;
}

/** Registers the device, and returns what mobile/src/services/session/ stores at sign-in. */
async function prepareSessionStorage(
  apiUrl: string,
  { token, ...account }: Session,
): Promise<{ name: string; value: string }[]> {
  // Derived from the user, so that all of a user's pages are one device.
  const deviceToken = hash('sha256', account.user.id, 'base64');
  await fetch(apiUrl + accountRoutes.registerDevice.path, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ deviceToken, name: 'Browser preview' }),
  });

  const profile = {
    account,
    token,
    storeKey: randomBytes(32).toString('base64'),
    deviceToken,
    quickSignInExpiresAt: null,
  };
  const activity = { lastActiveAt: Date.now(), lastOnlineAt: Date.now() };
  return [
    { name: 'secure:profile', value: JSON.stringify(profile) },
    { name: 'activity', value: JSON.stringify(activity) },
  ];
}

/** Serves the built preview on loopback and opens it in Chromium. */
export async function launchPreviewBrowser(apiUrl: string): Promise<PreviewBrowser> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
  const staticServer = createServer(
    sirv(PREVIEW_OUTPUT_DIRECTORY, { single: true, dotfiles: true }),
  );
  await once(staticServer.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(staticServer.address() as AddressInfo).port}`;

  return {
    async createPage(session): Promise<Page> {
      const localStorage = [{ name: 'apiUrl', value: apiUrl }];
      if (session) localStorage.push(...(await prepareSessionStorage(apiUrl, session)));
      const page = await browser.newPage({
        baseURL: origin,
        viewport: { width: 390, height: 844 },
        reducedMotion: 'reduce',
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
      });
      page.setDefaultTimeout(ACTION_TIMEOUT_MS);
      await page.addInitScript(createFontScript());
      return page;
    },
    async close(): Promise<void> {
      await browser.close();
      staticServer.close();
    },
  };
}
