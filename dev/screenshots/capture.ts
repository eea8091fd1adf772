import type { Page } from 'playwright-core';
import { createPage, openScenario, waitForLayout, type CaptureContext } from './open-scenario';
import type { Scenario } from './scenario';
import { findTextFaults } from './text-faults';

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

// Chromium sends no change event to a media query list whose `matches` was read since the change,
// as every render does. So listeners go on a second list that nothing reads.
const MEDIA_LISTENER_SCRIPT = `{
  const createList = window.matchMedia.bind(window);
  window.matchMedia = (query) => {
    const eventList = createList(query);
    return Object.assign(createList(query), {
      addListener: (listener) => eventList.addListener(listener),
      removeListener: (listener) => eventList.removeListener(listener),
    });
  };
}`;

interface Variant {
  phone: typeof LARGE_PHONE;
  colorScheme: 'light' | 'dark';
  /** How many times to scroll down by one page for another image. */
  maxScrollCount?: number;
}

interface TextSize {
  fontScale?: number;
  outputDirectory: string;
  variants: Variant[];
}

export const DEFAULT_TEXT: TextSize = {
  outputDirectory: 'screenshots',
  variants: [
    { phone: LARGE_PHONE, colorScheme: 'light' },
    { phone: LARGE_PHONE, colorScheme: 'dark' },
    { phone: SMALL_PHONE, colorScheme: 'dark' },
    { phone: SMALL_PHONE, colorScheme: 'light' },
  ],
};

export const LARGE_TEXT: TextSize = {
  fontScale: 2,
  outputDirectory: 'screenshots/large-text',
  variants: [
    { phone: SMALL_PHONE, colorScheme: 'light' },
    { phone: LARGE_PHONE, colorScheme: 'light', maxScrollCount: 2 },
  ],
};

interface Capture {
  images: Buffer[];
  textFaults: string[];
}

/** Scrolls the view at the center of the screen. Resolves to false if that is at its end. */
function scrollOnePage(page: Page): Promise<boolean> {
  return page.evaluate(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    while (element && getComputedStyle(element).overflowY !== 'auto')
      element = element.parentElement;
    if (!element) return false;
    const previousOffset = element.scrollTop;
    element.scrollTop += element.clientHeight;
    return element.scrollTop > previousOffset;
  });
}

export async function captureScenario(
  context: CaptureContext,
  scenario: Scenario,
  { fontScale, variants }: TextSize,
): Promise<Capture> {
  const page = await createPage(context, scenario.login);
  page.on('pageerror', (error) => console.error(`${scenario.name}: ${error.stack}`));
  const devtools = await page.context().newCDPSession(page);
  await page.addInitScript(MEDIA_LISTENER_SCRIPT);
  if (fontScale) await page.addInitScript(`localStorage.setItem('fontScale', '${fontScale}')`);

  const images: Buffer[] = [];
  const textFaults: string[] = [];
  async function captureImage(): Promise<void> {
    await waitForLayout(page);
    images.push(await page.screenshot());
  }

  try {
    for (const { phone, colorScheme, maxScrollCount = 0 } of variants) {
      await page.setViewportSize(phone.viewport);
      await page.emulateMedia({ colorScheme });
      await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
      if (images.length === 0) await openScenario(context, page, scenario);
      await captureImage();
      for (let count = 0; count < maxScrollCount && (await scrollOnePage(page)); count++) {
        await captureImage();
      }
      const faults = await findTextFaults(page);
      textFaults.push(...faults.map((fault) => `${phone.viewport.width} px: ${fault}`));
    }
    return { images, textFaults: [...new Set(textFaults)] };
  } finally {
    await page.close();
  }
}
