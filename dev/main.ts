import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { ROLE_LABELS } from '@hearthline/contracts/permissions';
import { SettingsError } from '@hearthline/server/settings';
import { createNamedDatabase, dropDatabase, hasDatabase, renameDatabase } from './databases';
import { DEMO_PASSWORD, TEST_LOGINS } from './demo/logins';
import { syncDemoSchedule } from './demo/scheduling-system';
import { seedDemoData } from './demo/seed';
import { connectDemoFhirSource } from './demo/staffing-fhir-source';
import { spawnExpo } from './expo';
import { startInboxPage } from './inbox/inbox-page';
import type { ReceivedMail } from './inbox/smtp-inbox';
import { startLocalServer } from './local-server';

const DATABASE_NAME = 'hearthline_dev';
const PORTS = { api: Number(process.env.PORT ?? 3000), metro: 8081, preview: 8082, inbox: 8025 };
const DEMO_SYNC_INTERVAL_MS = 60_000;

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

function printMail({ to, subject, signInCode, setupToken }: ReceivedMail): void {
  console.log(`Mail to ${to}: ${subject} ${signInCode ?? setupToken ?? ''}`);
}

function printSummary(apiUrl: string): void {
  const logins = Object.values(TEST_LOGINS).map(
    ({ email, role, agency }) => `  ${email.padEnd(28)}${ROLE_LABELS[role]}, ${agency.name}`,
  );
  console.log(`
Hearthline is running.
  Browser preview  http://localhost:${PORTS.preview}
  Phone            scan the QR code below with Expo Go
  API              ${apiUrl}
  Inbox            http://localhost:${PORTS.inbox} (sign-in codes are also printed here)

Test logins, all with the password ${DEMO_PASSWORD}
${logins.join('\n')}
`);
}

/** Seeds under another name first, so an interrupted run leaves no half-filled database. */
async function createDemoDatabase(): Promise<void> {
  console.log(`Creating ${DATABASE_NAME} with the demo agency…`);
  const databaseName = `${DATABASE_NAME}_seeding`;
  await dropDatabase(databaseName);
  await createNamedDatabase(databaseName);
  const server = await startLocalServer({ databaseName, runsJobs: false });
  await seedDemoData(server.dependencies).finally(() => server.close());
  await renameDatabase(databaseName, DATABASE_NAME);
}

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  if (values.reset) await dropDatabase(DATABASE_NAME);
  if (!(await hasDatabase(DATABASE_NAME))) await createDemoDatabase();

  const server = await startLocalServer({
    databaseName: DATABASE_NAME,
    host: '0.0.0.0',
    port: PORTS.api,
    runsJobs: true,
    onMail: printMail,
  });
  await connectDemoFhirSource(server.dependencies);
  await startInboxPage(server.inbox, PORTS.inbox);
  await syncDemoSchedule(server.dependencies);
  setInterval(
    () => syncDemoSchedule(server.dependencies).catch(console.error),
    DEMO_SYNC_INTERVAL_MS,
  );

  const apiUrl = `http://${getLanAddress()}:${PORTS.api}`;
  printSummary(apiUrl);
  const bundlers = [
    spawnExpo(
      'preview',
      ['start', '--localhost', '--port', String(PORTS.preview)],
      ['ignore', 'ignore', 'inherit'],
      { EXPO_PUBLIC_API_URL: server.url, EXPO_UNSTABLE_HEADLESS: '1' },
    ),
    spawnExpo('mobile', ['start', '--port', String(PORTS.metro)], 'inherit', {
      EXPO_PUBLIC_API_URL: apiUrl,
      ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
    }),
  ];

  await new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
    for (const bundler of bundlers) bundler.on('exit', resolve);
  });
  for (const bundler of bundlers) bundler.kill();
  await server.close();
}

try {
  await startDevelopment();
  process.exit(0);
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
