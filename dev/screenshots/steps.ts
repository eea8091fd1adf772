import * as actions from '../browser/actions';
import type { LinkedPath, Scenario, Step } from './scenario';

// Each function here returns a scenario's step, in place of running it.

export function pressButton(name: string | RegExp): Step {
  return (page) => actions.pressButton(page, name);
}

/** For a name that several rows of a list match. */
export function pressFirstButton(name: string | RegExp): Step {
  return (page) => page.getByRole('button', { name, exact: true }).first().click();
}

export function pressControl(role: 'tab' | 'switch' | 'slider' | 'checkbox', name?: string): Step {
  return (page) => page.getByRole(role, { name }).first().click();
}

export function scrollToButton(name: RegExp): Step {
  return (page) => page.getByRole('button', { name }).scrollIntoViewIfNeeded();
}

export function fillField(label: string, text: string): Step {
  return (page) => actions.fillField(page, label, text);
}

export function waitForText(text: string | RegExp): Step {
  return (page) => actions.waitForText(page, text);
}

export function searchWithoutMatches(): Step {
  return async (page) => {
    await page.locator('input[role="search"], input[role="searchbox"]').last().fill('zebra');
    await actions.waitForText(page, /^No (matches|requirements)/);
  };
}

export function chooseFile(name: string, content: string | Buffer): Step {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  return (page) => actions.chooseFile(page, 'Choose file', file);
}

export function chooseSampleFile(fileName: string): Step {
  return (page) => actions.chooseFile(page, 'Choose file', actions.getSampleFilePath(fileName));
}

export function disconnectNetwork(): Step {
  return (page) => page.context().setOffline(true);
}

/** Merges `fields` into the responses of an API path, for a state that the demo data lacks. */
export function overrideResponse(pathPattern: RegExp, fields: object): Step {
  return async (page, server) => {
    await page.route(
      (url) => url.origin === server.url && pathPattern.test(url.pathname),
      async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
      },
    );
    await page.reload();
  };
}

/** Starts the app again with an item set in its storage. */
export function restartWithItem(key: string, value: string): Step {
  return async (page) => {
    await page.addInitScript((item) => localStorage.setItem(item.key, item.value), { key, value });
    await page.reload();
  };
}

/** The path that the first button with this name opens. */
export function followButton(from: Scenario['path'], name: string | RegExp): LinkedPath {
  return { from, steps: [pressFirstButton(name)] };
}
