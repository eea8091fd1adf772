import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, inject, test, vi } from 'vitest';
import { LOCAL_ENCRYPTION_KEY, startLocalServer } from '../../../dev/local-server';
import { createAgency, listRows, runInAgency } from '../../../test/factories/agencies';
import { createAuditEvent } from '../../../test/factories/audit';
import { createClient } from '../../../test/factories/directory';
import { PNG_BYTES, uploadTestFile } from '../../../test/factories/files';
import { createTestAgency, createTestClient } from '../../../test/server/harness';
import { runCommand } from '../../../test/server/operator';
import { getTestServer, startTestServer, stopTestServer } from '../../../test/support/test-server';
import { Cipher } from '../infrastructure/encryption/cipher';
import { reencryptColumns } from '../infrastructure/encryption/column-rotation';

// A rotation changes the whole database, so each test has its own.
beforeEach(() => startTestServer(inject('templateDatabaseName')));
afterEach(stopTestServer);

const NEW_KEY = randomBytes(32);
const BOTH_KEYS = [NEW_KEY, LOCAL_ENCRYPTION_KEY];

async function restartServer(encryptionKeys) {
  const server = getTestServer();
  await server.close();
  const { databaseName } = server;
  Object.assign(
    server,
    await startLocalServer({ databaseName, runsJobs: false, overrides: { encryptionKeys } }),
  );
}

function rotateKeys(settings = {}) {
  const ENCRYPTION_KEYS = BOTH_KEYS.map((key) => key.toString('base64')).join();
  return runCommand(['rotate-keys'], { ENCRYPTION_KEYS, ...settings });
}

function createRotationDependencies() {
  return { ...getTestServer().dependencies, cipher: new Cipher(BOTH_KEYS) };
}

async function readClientNamesWithNewKey(agency) {
  const cipher = new Cipher([NEW_KEY]);
  return (await listRows(agency, 'clients')).map(({ name }) => cipher.decryptText(name));
}

test('records, audit reasons and files are readable with the old key removed', async () => {
  const { agency, ownerClient } = await createTestAgency();
  const { id } = await createClient(agency, { name: 'Ruth Vance' });
  await createAuditEvent(agency, { entity: 'client', entityId: id, reason: 'Moved house' });
  const { body: file } = await uploadTestFile(ownerClient);
  await restartServer(BOTH_KEYS);

  await rotateKeys();
  await restartServer([NEW_KEY]);

  const client = createTestClient(ownerClient.token);
  expect((await client.get('/audit-events?entity=client')).body.items).toMatchObject([
    { recordName: 'Ruth Vance', reason: 'Moved house' },
  ]);
  expect((await client.get(file.url)).body).toEqual(PNG_BYTES);
});

async function syncClient({ token }) {
  const records = [{ externalId: '00412', name: 'Ruth Vance' }];
  return (await createTestClient(token).put('/sync/clients', { records })).body;
}

test('a sync during a rotation matches a client who was synced with the old key', async () => {
  const { ownerClient } = await createTestAgency();
  await syncClient(ownerClient);

  await restartServer(BOTH_KEYS);

  expect(await syncClient(ownerClient)).toMatchObject({ createdCount: 0, unchangedCount: 1 });
});

test('a sync after a rotation matches a client who was synced with the old key', async () => {
  const { ownerClient } = await createTestAgency();
  await syncClient(ownerClient);
  await restartServer(BOTH_KEYS);

  await rotateKeys();
  await restartServer([NEW_KEY]);

  expect(await syncClient(ownerClient)).toMatchObject({ createdCount: 0, unchangedCount: 1 });
});

test('is refused while a server encrypts with the old key', async () => {
  await expect(rotateKeys()).rejects.toThrow('A running server has a different first key');
});

test("is refused without the servers' files", async () => {
  await uploadTestFile((await createTestAgency()).ownerClient);
  await restartServer(BOTH_KEYS);
  const emptyDirectory = join(getTestServer().dependencies.fileStorageDirectory, 'empty');

  await expect(rotateKeys({ FILE_STORAGE_DIRECTORY: emptyDirectory })).rejects.toThrow(
    "must be the servers' volume",
  );
});

test('an interrupted rotation resumes with the remaining values', async () => {
  const agency = await createAgency();
  const names = Array.from({ length: 6000 }, (_value, index) => `Client ${index}`);
  await runInAgency(agency, ({ database, cipher }) =>
    database
      .insertInto('clients')
      .values(names.map((name) => ({ name: cipher.encryptText(name) })))
      .execute(),
  );
  const failingDependencies = createRotationDependencies();
  const cipher = new Cipher(BOTH_KEYS);
  vi.spyOn(failingDependencies.cipher, 'encryptBytes').mockImplementation((plaintext) => {
    if (plaintext.toString() === names.at(-1)) throw new Error('interrupted');
    return cipher.encryptBytes(plaintext);
  });
  await expect(reencryptColumns(failingDependencies)).rejects.toThrow('interrupted');

  const remainingCount = await reencryptColumns(createRotationDependencies());

  expect(remainingCount).toBeLessThan(names.length);
  expect((await readClientNamesWithNewKey(agency)).sort()).toEqual(names.sort());
});

test('concurrent writes are neither overwritten nor left on the old key', async () => {
  const agency = await createAgency();
  const renamedClient = await createClient(agency, { name: 'Old name' });
  const lockedClient = await createClient(agency, { name: 'Locked' });
  await createClient(agency, { name: 'Unlocked' });
  const dependencies = createRotationDependencies();
  const newName = dependencies.cipher.encryptText('New name');
  const encryptBytes = vi.spyOn(dependencies.cipher, 'encryptBytes');

  let rotation;
  await runInAgency(agency, async ({ database }) => {
    const updateClient = ({ id }, values) =>
      database.updateTable('clients').set(values).where('id', '=', id).execute();
    await updateClient(renamedClient, { name: newName });
    await updateClient(lockedClient, { status: 'discharged' });
    rotation = reencryptColumns(dependencies);
    await expect.poll(() => encryptBytes.mock.calls.length).toBe(1);
  });
  await rotation;

  expect((await readClientNamesWithNewKey(agency)).sort()).toEqual([
    'Locked',
    'New name',
    'Unlocked',
  ]);
});
