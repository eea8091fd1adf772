import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { launchPreviewBrowser } from '../browser/preview-browser';
import { buildPreview } from '../browser/preview-build';
import { createTemporaryDatabase, dropDatabase } from '../databases';
import { seedDemoData } from '../demo/seed';
import { startLocalServer } from '../local-server';
import { captureScenario } from './capture';
import { joinImages } from './join-images';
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

mkdirSync('screenshots', { recursive: true });
const databaseName = await createTemporaryDatabase();
const server = await startLocalServer({ databaseName, runsJobs: false });
const previewBrowser = await launchPreviewBrowser(server.url);

async function capturePendingScenarios(): Promise<void> {
  for (const scenario of pendingScenarios) {
    const path = `screenshots/${scenario.name}.png`;
    try {
      writeFileSync(path, joinImages(await captureScenario(previewBrowser, server, scenario)));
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
