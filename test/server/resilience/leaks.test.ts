import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createLogger } from '@hearthline/server/infrastructure/logger';
import { EVENT_CHANNEL } from '@hearthline/server/infrastructure/realtime/events';
import { rubricScorer } from '@hearthline/server/modules/clinical/scoring/rubric-scorer';
import { createGatewayPushSender } from '@hearthline/server/modules/notifications/push-gateway';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startPushGatewayMock } from '../../../dev/push-gateway-mock';
import { getTestServer } from '../../support/test-server';
import { createTestAgency, setUpTestServer } from '../harness';
import { MARKERS, runAllJobs, sendMarkedRouteExamples, storeMarkedRecords } from './marked-data';
import { BUILT_WORKER_URL, queryDatabase } from './production-harness';

const logLines = [];
const pushGateway = await startPushGatewayMock();

/** Fails on a note about a fall, with an error that quotes the note as a model server's can. */
function scoreNote(request) {
  if (request.text.includes('fell')) return Promise.reject(new Error(request.text));
  return rubricScorer.scoreNote(request);
}

setUpTestServer({
  overrides: {
    logger: createLogger('trace', { write: (line) => logLines.push(line) }),
    pushSender: createGatewayPushSender(pushGateway.url),
    workerScriptUrl: BUILT_WORKER_URL,
    noteScorer: { ...rubricScorer, scoreNote },
  },
});
afterAll(() => pushGateway.close());

/** Every row of every table, the job queue's included, with `bytea` values decoded. */
async function readAllTables() {
  const tables = await queryDatabase(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const rows = [];
  for (const { name } of tables) rows.push(await queryDatabase(`select r::text from ${name} r`));
  return JSON.stringify(rows).replace(/\\x([0-9a-f]+)/g, (_match, hex) =>
    Buffer.from(hex, 'hex').toString('latin1'),
  );
}

async function readAllFiles() {
  const { fileStorageDirectory } = getTestServer().dependencies;
  const entries = await readdir(fileStorageDirectory, { recursive: true, withFileTypes: true });
  const paths = entries
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  return [...paths, ...(await Promise.all(paths.map((path) => readFile(path, 'latin1'))))].join(
    '\n',
  );
}

describe('after marked patient data has passed through every route and job', () => {
  const outputs = {};

  beforeAll(async () => {
    const events = [];
    const listener = await getTestServer().dependencies.pool.connect();
    listener.on('notification', ({ payload }) => events.push(payload));
    await listener.query(`listen ${EVENT_CHANNEL}`);
    try {
      const testAgency = await createTestAgency();
      await storeMarkedRecords(testAgency);
      await sendMarkedRouteExamples();
      // A finished job deletes its row, so the tables are also read before the jobs run.
      outputs.database = await readAllTables();
      await runAllJobs(testAgency.agency);
    } finally {
      listener.release(true);
    }

    outputs.database += await readAllTables();
    outputs.files = await readAllFiles();
    outputs.events = events.join('\n');
    outputs.log = logLines.join('');
    outputs.pushes = JSON.stringify(pushGateway.notifications);
    outputs.mail = JSON.stringify(getTestServer().inbox.mails);
  }, 300_000);

  test.each([
    ['database', 'score_note'],
    ['files', 'hearthline_temp_'],
    ['events', 'resource_changed'],
    ['log', 'note scoring failed'],
    ['pushes', 'STAT'],
    ['mail', 'unread STAT message'],
  ])('no marker is in the %s', (name, controlText) => {
    const markerPattern = new RegExp(`(${MARKERS.join('|')}).{0,80}`, 'gi');

    expect(
      outputs[name].includes(controlText),
      `${controlText} shows that the output was read`,
    ).toBe(true);
    expect(outputs[name].match(markerPattern)).toBeNull();
  });
});
