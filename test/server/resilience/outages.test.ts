import { rename, rm, writeFile } from 'node:fs/promises';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { queryServer } from '../../../dev/databases';
import { findLatestMail } from '../../factories/agencies';
import { createNote } from '../../factories/clinical';
import { PNG_BYTES, uploadTestFile } from '../../factories/files';
import {
  buildSendRequest,
  createDirectConversation,
  createMessage,
} from '../../factories/messaging';
import { TEST_PASSWORD } from '../../support/test-password';
import { getTestServer } from '../../support/test-server';
import { connectSocket, createTestAgency } from '../harness';
import { listPayloads } from '../messaging-harness';
import {
  holdDatabaseLock,
  queryDatabase,
  registerPhone,
  setUpDeployment,
  waitForBlockedQueries,
  waitUntilPassing,
} from './production-harness';

const deployment = setUpDeployment();
/** One process for the whole file: every recovery here happens without a restart. */
let server;

beforeAll(async () => {
  server = await deployment.startProcess();
});
afterEach(() => {
  for (const proxy of Object.values(deployment.proxies)) proxy.endOutage();
});

/** Makes the retries of `table`'s rows due now, and their jobs too. */
async function skipRetryDelay(table) {
  await queryDatabase(`update ${table} set next_attempt_at = $1 where next_attempt_at > $1`, [
    new Date(),
  ]);
  await queryDatabase(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => $1)',
    [new Date()],
  );
}

/** Returns a getter for what the server logs from now on. */
function recordServerLog() {
  let log = '';
  server.child.stdout.on('data', (chunk) => (log += chunk));
  return () => log;
}

function waitForNoteStatus(client, note, status) {
  return waitUntilPassing(async () =>
    expect(await client.get(`/notes/${note.id}`)).toMatchObject({ body: { status } }),
  );
}

describe('database outage', () => {
  const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'database_unavailable' } };

  /** Drops and refuses the connections to this file's own database while `callback` runs. */
  async function runDuringOutage(callback = async () => {}) {
    const { databaseName } = getTestServer();
    await queryServer(`alter database ${databaseName} allow_connections false`);
    try {
      await waitUntilPassing(async () => {
        const { rowCount } = await queryServer(
          `select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and backend_type = 'client backend'`,
          [databaseName],
        );
        expect(rowCount).toBe(0);
      });
      return await callback();
    } finally {
      await queryServer(`alter database ${databaseName} allow_connections true`);
    }
  }

  test.each(['/home', '/health'])('GET %s answers 503', async (path) => {
    const client = server.createClient((await createTestAgency()).ownerClient);

    expect(await runDuringOutage(() => client.get(path))).toMatchObject(UNAVAILABLE_RESPONSE);
  });

  test('a write that loses its connection answers 503 and stores nothing', async () => {
    const client = server.createClient((await createTestAgency()).ownerClient);
    const releaseLock = await holdDatabaseLock('lock table audit_events');
    const response = client.post('/clients', { name: 'Opal Greer' });
    await waitForBlockedQueries(1);

    await queryDatabase(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );

    expect(await response.finally(releaseLock)).toMatchObject(UNAVAILABLE_RESPONSE);
    expect(await client.get('/clients')).toMatchObject({ status: 200, body: { items: [] } });
  });

  test('sockets are closed, so that phones refetch what they missed', async () => {
    const { ownerClient } = await createTestAgency();
    const { socket } = await waitUntilPassing(() => connectSocket(ownerClient, server.url));

    await runDuringOutage();

    await waitUntilPassing(() => expect(socket.connected).toBe(false));
  });

  test('chat works afterwards', async () => {
    const { agency, adminClient, staffClient } = await createTestAgency();
    const conversation = await createDirectConversation(agency, adminClient.user, staffClient.user);
    await runDuringOutage();
    const recipient = await waitUntilPassing(() => connectSocket(staffClient, server.url));
    const sender = await connectSocket(adminClient, server.url);

    await sender.socket.emitWithAck('message:send', buildSendRequest(conversation));

    await waitUntilPassing(() => expect(listPayloads(recipient, 'message:new')).toHaveLength(1));
  });

  test('a job that ends during the outage does not stop later jobs', async () => {
    const { agency, ownerClient } = await createTestAgency();
    const resumeReplies = deployment.modelServer.pauseReplies();
    await createNote(agency, { text: 'Interrupted visit.' });
    await waitUntilPassing(() =>
      expect(deployment.modelServer.noteTexts).toContain('Interrupted visit.'),
    );
    const getLog = recordServerLog();

    await runDuringOutage(() => {
      resumeReplies();
      return waitUntilPassing(() => expect(getLog()).toContain('"job":"score_note"'));
    });

    await waitForNoteStatus(ownerClient, await createNote(agency), 'scored');
  });
});

describe('SMTP outage', () => {
  const logIn = ({ email }) =>
    server.createClient().post('/auth/login', { email, password: TEST_PASSWORD });

  test('a sign-in answers 503', async () => {
    const { staffClient } = await createTestAgency();
    deployment.proxies.smtp.startOutage();

    expect(await logIn(staffClient.user)).toMatchObject({
      status: 503,
      body: { code: 'mail_unavailable' },
    });
  });

  test('a user who tried during the outage signs in at once afterwards', async () => {
    const { user } = (await createTestAgency()).staffClient;
    deployment.proxies.smtp.startOutage();
    await logIn(user);
    deployment.proxies.smtp.endOutage();

    const { challengeId } = (await logIn(user)).body;
    const code = findLatestMail(user.email).signInCode;

    expect(
      await server.createClient().post('/auth/mfa/verify', { challengeId, code }),
    ).toMatchObject({ status: 200 });
  });
});

test('a push that failed during a gateway outage is sent afterwards', async () => {
  const { agency, adminClient, staffClient } = await createTestAgency();
  const conversation = await createDirectConversation(agency, adminClient.user, staffClient.user);
  const listPushes = await registerPhone(deployment, server.createClient(staffClient));
  const getLog = recordServerLog();
  deployment.proxies.pushGateway.startOutage();
  await createMessage(agency, conversation, adminClient.user);
  await waitUntilPassing(() => expect(getLog()).toContain('push failed'));

  deployment.proxies.pushGateway.endOutage();
  await skipRetryDelay('push_deliveries');

  await waitUntilPassing(() => expect(listPushes()).toHaveLength(1));
});

test('a note that failed during a model outage is scored afterwards', async () => {
  const { agency, ownerClient } = await createTestAgency();
  deployment.proxies.modelServer.startOutage();
  const note = await createNote(agency);
  await waitForNoteStatus(ownerClient, note, 'failed');

  deployment.proxies.modelServer.endOutage();
  await skipRetryDelay('notes');

  await waitForNoteStatus(ownerClient, note, 'scored');
});

describe('file directory outage', () => {
  const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'storage_unavailable' } };

  /** Replaces the directory with a regular file, because permissions do not restrict root. */
  async function runDuringOutage(callback) {
    const directory = getTestServer().dependencies.fileStorageDirectory;
    await rename(directory, `${directory}-moved`);
    await writeFile(directory, '');
    try {
      return await callback();
    } finally {
      await rm(directory);
      await rename(`${directory}-moved`, directory);
    }
  }

  test('an upload answers 503', async () => {
    const client = server.createClient((await createTestAgency()).ownerClient);

    expect(await runDuringOutage(() => uploadTestFile(client))).toMatchObject(UNAVAILABLE_RESPONSE);
  });

  test('a download answers 503', async () => {
    const client = server.createClient((await createTestAgency()).ownerClient);
    const { body: file } = await uploadTestFile(client);

    expect(await runDuringOutage(() => client.get(file.url))).toMatchObject(UNAVAILABLE_RESPONSE);
  });

  test('a refused upload succeeds afterwards', async () => {
    const client = server.createClient((await createTestAgency()).ownerClient);
    await runDuringOutage(() => uploadTestFile(client));

    const { body: file } = await uploadTestFile(client);

    expect((await client.get(file.url)).body).toEqual(PNG_BYTES);
  });
});
