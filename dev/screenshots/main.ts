import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { launchPreviewBrowser } from '../browser/preview-browser';
import { buildPreview } from '../browser/preview-build';
import { createTemporaryDatabase, dropDatabase } from '../databases';
import { seedDemoData } from '../demo/seed';
import { startLocalServer } from '../local-server';
import { captureScenario, DEFAULT_TEXT, LARGE_TEXT } from './capture';
import { joinImages } from './join-images';
import type { Scenario } from './scenario';

// Usage: npm run screenshots -- [name pattern] [--large-text] [--skip-build]

const SCENARIOS_URL = new URL('./scenarios/', import.meta.url);
const CONCURRENCY = Math.min(4, availableParallelism());

async function loadScenarios(namePattern: RegExp): Promise<Scenario[]> {
  const files: { scenarios: Scenario[] }[] = await Promise.all(
    readdirSync(SCENARIOS_URL).map((fileName) => import(new URL(fileName, SCENARIOS_URL).href)),
  );
  return files.flatMap((file) => file.scenarios).filter(({ name }) => namePattern.test(name));
}

const { values, positionals } = parseArgs({
  options: { 'large-text': { type: 'boolean' }, 'skip-build': { type: 'boolean' } },
  allowPositionals: true,
});
const pendingScenarios = (await loadScenarios(new RegExp(positionals[0] ?? ''))).values();
if (!values['skip-build']) await buildPreview();

const textSize = values['large-text'] ? LARGE_TEXT : DEFAULT_TEXT;
mkdirSync(textSize.outputDirectory, { recursive: true });
const databaseName = await createTemporaryDatabase();
const server = await startLocalServer({ databaseName, runsJobs: false });
const previewBrowser = await launchPreviewBrowser(server.url);

async function capturePendingScenarios(): Promise<void> {
  for (const scenario of pendingScenarios) {
    const path = `${textSize.outputDirectory}/${scenario.name}.png`;
    try {
      const { images, textFaults } = await captureScenario(
        { previewBrowser, server },
        scenario,
        textSize,
      );
      writeFileSync(path, joinImages(images));
      console.log([path, ...textFaults].join('\n  '));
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
