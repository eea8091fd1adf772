import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { createClient, createEmployee } from '../../factories/directory';
import { PNG_BYTES, uploadTestFile } from '../../factories/files';
import { uploadImport } from '../../factories/imports';
import { buildSendRequest, createDirectConversation } from '../../factories/messaging';
import { connectSocket, createTestAgency } from '../harness';
import {
  buildClientFile,
  holdDatabaseLock,
  setUpDeployment,
  waitForBlockedQueries,
  waitUntilPassing,
} from './production-harness';

const MEGABYTE = 1024 * 1024;
const WORKSHEET_PATH = 'xl/worksheets/sheet1.xml';

const deployment = setUpDeployment();
let server;
let client;
let testAgency;

beforeAll(async () => {
  [server, testAgency] = await Promise.all([deployment.startProcess(), createTestAgency()]);
  client = server.createClient(testAgency.ownerClient);
});

function expectRefusal(response, status, messagePart) {
  expect(response).toMatchObject({
    status,
    body: { message: expect.stringContaining(messagePart) },
  });
}

describe('JSON bodies', () => {
  const syncRecords = (records) => client.put('/sync/clients', { records });
  const buildNestedArray = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));

  test('refuses a body over 1 MB', async () => {
    expectRefusal(await client.post('/clients', { name: 'a'.repeat(MEGABYTE) }), 413, 'max 1 MB');
  });

  test('refuses a sync body over 20 MB', async () => {
    expectRefusal(await syncRecords(['a'.repeat(20 * MEGABYTE)]), 413, 'max 20 MB');
  });

  test('refuses 5,001 sync records', async () => {
    expectRefusal(await syncRecords(Array(5001).fill({})), 400, 'at most 5,000 records');
  });

  test('refuses 33 levels of nesting', async () => {
    expectRefusal(await syncRecords(buildNestedArray(32)), 400, 'more than 32 levels');
  });

  test('counts no brackets inside a string as nesting', async () => {
    expect(await syncRecords([`"${'['.repeat(40)}`])).toMatchObject({ status: 200 });
  });

  test('refuses over 500,000 values', async () => {
    expectRefusal(await syncRecords([Array(500_000).fill(0)]), 400, 'more than 500,000 values');
  });
});

describe('text', () => {
  test('refuses a note of 50,001 characters', async () => {
    const response = await client.post('/notes', {
      clientId: (await createClient(testAgency.agency)).id,
      employeeId: (await createEmployee(testAgency.agency)).id,
      writtenAt: new Date().toISOString(),
      text: 'a'.repeat(50_001),
    });

    expectRefusal(response, 400, '50,000 characters');
  });

  test('refuses a policy over 1 MB', async () => {
    const html = 'a'.repeat(MEGABYTE + 1);

    expectRefusal(await client.post('/policies', { title: 'Long', html }), 400, '1 MB');
  });

  test('refuses a policy with 201 levels of nesting', async () => {
    const html = '<div>'.repeat(201);

    expectRefusal(await client.post('/policies', { title: 'Deep', html }), 400, 'too many layers');
  });

  test('refuses a message of 10,001 characters', async () => {
    const { agency, ownerClient, staffClient } = testAgency;
    const conversation = await createDirectConversation(agency, ownerClient.user, staffClient.user);
    const { socket } = await connectSocket(client, server.url);
    const request = buildSendRequest(conversation, { body: 'a'.repeat(10_001) });

    const { error } = await socket.emitWithAck('message:send', request);

    expect(error.message).toContain('10,000');
  });

  test('closes a socket that sends a packet over 256 KB', async () => {
    const { socket } = await connectSocket(client, server.url);

    socket.emit('message:send', 'a'.repeat(256 * 1024));

    await waitUntilPassing(() => expect(socket.connected).toBe(false));
  });
});

describe('files', () => {
  const uploadImage = (byteCount) => uploadTestFile(client, Buffer.concat([PNG_BYTES], byteCount));
  const importClients = (contents) => uploadImport(client, 'clients', contents);

  test('stores an attachment of 20 MB', async () => {
    expect(await uploadImage(20 * MEGABYTE)).toMatchObject({ status: 200 });
  });

  test('refuses an attachment over 20 MB', async () => {
    expectRefusal(await uploadImage(20 * MEGABYTE + 1), 413, 'max 20 MB');
  });

  test('refuses an import over 20 MB', async () => {
    expectRefusal(await importClients('a'.repeat(20 * MEGABYTE + 1)), 413, 'max 20 MB');
  });

  test('imports 100,000 rows', { timeout: 240_000 }, async () => {
    const ownClient = server.createClient((await createTestAgency()).ownerClient);

    const response = await uploadImport(ownClient, 'clients', buildClientFile(100_000));

    expect(response.body).toMatchObject({ createdCount: 100_000 });
  });

  test('refuses 100,001 rows', async () => {
    expectRefusal(await importClients(buildClientFile(100_001)), 400, 'more than 100,000 rows');
  });

  test('refuses the 101st shift with one client and start', async () => {
    await createClient(testAgency.agency, { name: 'Ada Quill' });
    const rows = Array.from(
      { length: 101 },
      (_value, id) => `${id},Ada Quill,2026-01-05 09:00,2026-01-05 13:00`,
    );

    const { body } = await uploadImport(client, 'shifts/preview', [
      'Shift ID,Client,Start,End',
      ...rows,
    ]);

    expect(body.errors).toEqual([
      { rowNumber: 102, message: 'More than 100 shifts have this client and start time' },
    ]);
  });

  test('refuses 501 columns', async () => {
    expectRefusal(
      await importClients(['Name' + ',x'.repeat(500), 'Opal Greer']),
      400,
      'more than 500 columns',
    );
  });

  test('refuses a text file of over 10 million cells', async () => {
    expectRefusal(
      await importClients(['ID,Name', ','.repeat(10_000_000)]),
      400,
      'more than 10,000,000 cells',
    );
  });
});

describe('workbooks', () => {
  const previewClients = (contents) => uploadImport(client, 'clients/preview', contents);

  /** A workbook of one client, with `extraXml` after its rows. The worksheet is the last entry. */
  async function buildWorkbook(extraXml) {
    const { [WORKSHEET_PATH]: worksheet, ...entries } = unzipSync(
      await writeWorkbook([['Name'], ['Opal Greer']]).toBuffer(),
    );
    const xml = strFromU8(worksheet).replace('</sheetData>', `${extraXml}</sheetData>`);
    return Buffer.from(zipSync({ ...entries, [WORKSHEET_PATH]: strToU8(xml) }, { level: 1 }));
  }

  test('refuses a workbook over 80 MB unpacked', async () => {
    const workbook = await buildWorkbook(' '.repeat(80 * MEGABYTE));

    expectRefusal(await previewClients(workbook), 400, 'over 80 MB when opened');
  });

  test('refuses a workbook that understates its unpacked size', async () => {
    const workbook = await buildWorkbook(' '.repeat(MEGABYTE));
    // The uncompressed size is at offset 24 of an entry's central directory header.
    workbook.writeUInt32LE(5000, workbook.lastIndexOf('PK\x01\x02') + 24);

    expectRefusal(await previewClients(workbook), 400, 'damaged');
  });

  test.each([
    ['a value in the last cell', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'],
    ['an impossible row number', '<row r="4000000000"/>'],
  ])('refuses a sheet with %s', async (_description, extraXml) => {
    expectRefusal(
      await previewClients(await buildWorkbook(extraXml)),
      400,
      'more than 10,000,000 cells',
    );
  });

  test('reads a sheet whose last cell has a style but no value', async () => {
    const workbook = await buildWorkbook('<row r="1048576"><c r="XFD1048576" s="0"/></row>');

    expect(await previewClients(workbook)).toMatchObject({ body: { createdCount: 1 } });
  });
});

describe('fairness between agencies', () => {
  test("one agency's blocked writes leave database connections for another", async () => {
    const { agency, ownerClient } = await createTestAgency();
    const { id } = await createClient(agency);
    const releaseLock = await holdDatabaseLock('select from clients where id = $1 for update', [
      id,
    ]);
    const blockedWrites = Array.from({ length: 20 }, () =>
      server.createClient(ownerClient).patch(`/clients/${id}`, { status: 'discharged' }),
    );
    await waitForBlockedQueries(6);

    const response = await client.get('/home').finally(releaseLock);

    await Promise.all(blockedWrites);
    expect(response.status).toBe(200);
  });

  test("one agency's blocked imports do not block another's", async () => {
    const { agency, ownerClient } = await createTestAgency();
    // Inserting a client checks its foreign key, which waits for this lock.
    const releaseLock = await holdDatabaseLock('select from agencies where id = $1 for update', [
      agency.id,
    ]);
    const blockedImports = Array.from({ length: 12 }, () =>
      uploadImport(server.createClient(ownerClient), 'clients', buildClientFile(10)),
    );
    await waitForBlockedQueries(1);

    const response = await uploadImport(client, 'clients', buildClientFile(10)).finally(
      releaseLock,
    );

    await Promise.all(blockedImports);
    expect(response.body).toMatchObject({ createdCount: 10 });
  });
});
