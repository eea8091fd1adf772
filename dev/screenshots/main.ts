import { readdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { launchPreviewBrowser } from '../browser/preview-browser';
import { buildPreview } from '../browser/preview-build';
import { createTemporaryDatabase, dropDatabase } from '../databases';
import { seedDemoData } from '../demo/seed';
import { startLocalServer } from '../local-server';
import { captureScenario } from './capture';
import type { Scenario } from './scenario';

// Usage: npm run screenshots -- [name pattern] [--skip-build]

const SCENARIOS_URL = new URL('./scenarios/', import.meta.url);
const CONCURRENCY = 2;

async function loadScenarios(namePattern: RegExp): Promise<Scenario[]> {
  const files: { scenarios: Scenario[] }[] = await Promise.all(
    readdirSync(SCENARIOS_URL).map((fileName) => import(new URL(fileName, SCENARIOS_URL).href)),
  );
  return files.flatMap((file) => file.scenarios).filter(({ name }) => namePattern.test(name));
}

const { values, positionals } = parseArgs({
  options: { 'skip-build': { type: 'boolean' } },
  allowPositionals: true,
});
const pendingScenarios = (await loadScenarios(new RegExp(positionals[0] ?? ''))).values();
if (!values['skip-build']) await buildPreview();

const databaseName = await createTemporaryDatabase();
const server = await startLocalServer({ databaseName, runsJobs: false });
const previewBrowser = await launchPreviewBrowser(server.url);

async function saveSideBySide(images: Buffer[], path: string): Promise<void> {
  const page = await previewBrowser.browser.newPage();
  const imageTags = images.map(
    (image) =>
      `<img style="zoom:.5;border-radius:56px" src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await page.setContent(
    `<main style="display:flex;width:max-content;align-items:start;gap:12px;padding:12px;background:#C9CEDD">${imageTags.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path });
  await page.close();
}

async function capturePendingScenarios(): Promise<void> {
  for (const scenario of pendingScenarios) {
    const path = `screenshots/${scenario.name}.png`;
    try {
      await saveSideBySide(await captureScenario(previewBrowser, server, scenario), path);
      console.log(path);
    } catch (error) {
      console.error(`${scenario.name} failed:`, error);
      process.exitCode = 1;
    }
  }
}

try {
  await seedDemoData(server.dependencies);
  await Promise.all(Array.from({ length: CONCURRENCY }, capturePendingScenarios));
} finally {
  await previewBrowser.close();
  await server.close();
  await dropDatabase(databaseName);
}
