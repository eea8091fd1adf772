import type { Page } from 'playwright-core';
import { pressButton } from '../../browser/actions';
import { withStates, type Scenario } from '../scenario';

/** A scenario for the DON that presses `buttonNames` in order. */
function createScenario(name: string, path: string, ...buttonNames: (string | RegExp)[]): Scenario {
  async function preparePage(page: Page): Promise<void> {
    for (const buttonName of buttonNames) await pressButton(page, buttonName);
  }
  return { name, path, login: 'don', prepare: preparePage };
}

/** The demo's scorer never fails, so the response is changed to that of a failed note. */
async function openFailedNote(page: Page): Promise<void> {
  await page.route(/\/notes\/[\da-f-]{36}$/, async (route) => {
    const response = await route.fetch();
    const failure = {
      status: 'failed',
      score: null,
      findings: [],
      alerts: [],
      nextAttemptAt: new Date().toISOString(),
    };
    await route.fulfill({ response, json: { ...(await response.json()), ...failure } });
  });
  await pressButton(page, /^Walter Okafor/);
}

export const scenarios: Scenario[] = [
  ...withStates(createScenario('notes', '/notes'), [
    'loading',
    'error',
    'offline',
    'empty',
    'not-permitted',
  ]),
  createScenario('note-detail', '/notes', /^Walter Okafor/),
  createScenario('note-detail-risks', '/notes', /^Eleanor Vance/),
  { name: 'note-detail-failed', path: '/notes', login: 'don', prepare: openFailedNote },
  createScenario('note-override', '/notes', /^Walter Okafor/, 'Override'),
  createScenario('note-new', '/notes/new'),
  createScenario('note-new-invalid', '/notes/new', 'Save note'),
  ...withStates(createScenario('clinical-alerts', '/clinical-alerts'), [
    'loading',
    'offline',
    'empty',
  ]),
  createScenario('clinical-alerts-acknowledge', '/clinical-alerts', /^Acknowledge Fall/),
  {
    name: 'clinical-alerts-closed',
    path: '/clinical-alerts',
    login: 'don',
    prepare: (page) => page.getByText('Acknowledged', { exact: true }).click(),
  },
  ...withStates(createScenario('care-metrics', '/care-metrics'), ['loading', 'empty']),
  createScenario('vital-limits', '/vital-limits'),
  createScenario('vital-limits-edit', '/vital-limits/edit'),
];
