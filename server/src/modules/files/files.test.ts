import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { MAX_FILE_BYTES } from '@hearthline/contracts/fields';
import { getFileId } from '@hearthline/contracts/files/routes';
import { addHours } from 'date-fns';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { listRows } from '../../../../test/factories/agencies';
import { createLinkedEmployee } from '../../../../test/factories/credentials';
import { PNG_BYTES, uploadTestFile } from '../../../../test/factories/files';
import { runScheduledJob } from '../../../../test/factories/jobs';
import { createTestAgency, setCurrentTime, setUpTestServer } from '../../../../test/server/harness';
import { getTestServer } from '../../../../test/support/test-server';
import { Cipher } from '../../infrastructure/encryption/cipher';
import {
  readDecryptedChunks,
  writeEncryptedFile,
} from '../../infrastructure/storage/encrypted-files';
import { reencryptStoredFiles } from '../../infrastructure/storage/reencrypt-files';

setUpTestServer();

const PART_HEADER = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n';
const PART_FOOTER = '\r\n--b--\r\n';

let agency, ownerClient, adminClient, donClient, staffClient;

beforeEach(async () => {
  ({ agency, ownerClient, adminClient, donClient, staffClient } = await createTestAgency());
});

function createPdf(byteCount) {
  return Buffer.concat([Buffer.from('%PDF-1.7'), randomBytes(byteCount - 8)]);
}

function getAgencyDirectory() {
  return join(getTestServer().dependencies.fileStorageDirectory, agency.id);
}

function listStoredNames() {
  return readdir(getAgencyDirectory()).catch(() => []);
}

/** Sends a multipart body without a Content-Length. */
function postChunks(chunks, signal?) {
  return fetch(`${getTestServer().url}/files`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${adminClient.token}`,
      'content-type': 'multipart/form-data; boundary=b',
    },
    body: Readable.from(chunks, { objectMode: false }),
    duplex: 'half',
    signal,
  });
}

async function createStaffCredential(documentUrl) {
  const employee = await createLinkedEmployee(agency, staffClient.user);
  return adminClient.post('/credentials', {
    employeeId: employee.id,
    type: 'TB test',
    expiresOn: '2090-01-01',
    documentUrl,
  });
}

describe('upload', () => {
  test.each([
    ['image/heic', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1')],
    ['image/jpeg', Buffer.from('ffd8ffe000104a46494600', 'hex')],
    ['image/png', PNG_BYTES],
    ['application/pdf', createPdf(100)],
  ])('stores %s bytes named photo.jpg with their own type', async (mimeType, bytes) => {
    expect((await uploadTestFile(adminClient, bytes, 'photo.jpg')).body.mimeType).toBe(mimeType);
  });

  test.each([
    ['text', 'Plain text'],
    ['an empty file', ''],
    ['5 MB of zeros', Buffer.alloc(5_000_000)],
  ])('refuses %s named photo.jpg', async (_description, contents) => {
    expect((await uploadTestFile(adminClient, contents, 'photo.jpg')).status).toBe(415);
  });

  test('a file of exactly 20 MB downloads unchanged', async () => {
    const bytes = createPdf(MAX_FILE_BYTES);
    const { body } = await uploadTestFile(adminClient, bytes);

    const response = await adminClient.get(body.url);

    expect(bytes.equals(response.body)).toBe(true);
  });

  test.each([1, 5_000_000])('refuses a file %i bytes over 20 MB', async (excessBytes) => {
    const response = await uploadTestFile(adminClient, createPdf(MAX_FILE_BYTES + excessBytes));

    expect(response).toMatchObject({
      status: 413,
      body: { message: 'File too large (max 20 MB)' },
    });
  });

  test('keeps nothing of an oversized upload that states no length', async () => {
    const response = await postChunks([
      PART_HEADER,
      createPdf(MAX_FILE_BYTES + 1_000_000),
      PART_FOOTER,
    ]);

    expect(response.status).toBe(413);
    expect(await listStoredNames()).toEqual([]);
  });

  test('refuses a body that ends inside the file', async () => {
    expect((await postChunks([PART_HEADER, createPdf(200_000)])).status).toBe(400);
  });

  test('keeps nothing of a cancelled upload', async () => {
    const abortController = new AbortController();
    async function* generateChunks() {
      yield PART_HEADER;
      yield createPdf(200_000);
      await vi.waitUntil(async () => (await listStoredNames()).length > 0, { timeout: 10_000 });
      abortController.abort();
    }

    await expect(postChunks(generateChunks(), abortController.signal)).rejects.toThrow('aborted');

    await expect.poll(listStoredNames, { timeout: 10_000 }).toEqual([]);
  });

  test('the contents and the name are stored encrypted', async () => {
    await uploadTestFile(adminClient, '%PDF-1.7 Eleanor Vance', 'Vance.pdf');

    const [row] = await listRows(agency, 'files');
    const contents = await readFile(join(getAgencyDirectory(), row.id));
    expect(Buffer.concat([row.name, contents]).includes('Vance')).toBe(false);
  });
});

describe('access', () => {
  test("not even an owner can read another user's unattached upload", async () => {
    const { body } = await uploadTestFile(staffClient);

    expect((await ownerClient.get(body.url)).status).toBe(403);
  });

  test("only managers and the holder can read a credential's document", async () => {
    const { body } = await uploadTestFile(adminClient);
    await createStaffCredential(body.url);

    const responses = await Promise.all(
      [ownerClient, staffClient, donClient].map((client) => client.get(body.url)),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 403]);
  });

  test("another user's upload cannot be attached", async () => {
    const { body } = await uploadTestFile(donClient);

    expect((await createStaffCredential(body.url)).body.code).toBe('file_unavailable');
  });

  test('an attached file cannot be attached to a second record', async () => {
    const { body } = await uploadTestFile(adminClient);
    await createStaffCredential(body.url);

    expect((await createStaffCredential(body.url)).body.code).toBe('file_unavailable');
  });

  test('opening a file is audited', async () => {
    const { body } = await uploadTestFile(adminClient);

    await adminClient.get(body.url);

    expect(await listRows(agency, 'auditEvents')).toContainEqual(
      expect.objectContaining({
        action: 'view',
        entityId: getFileId(body.url),
        userId: adminClient.user.id,
      }),
    );
  });
});

describe('cleanup', () => {
  async function runCleanupAfter(hourCount) {
    setCurrentTime(addHours(new Date(), hourCount));
    await runScheduledJob(agency, 'delete_unattached_files');
  }

  test.each([
    [23, 1],
    [25, 0],
  ])('after %i hours, %i unattached uploads remain', async (hourCount, expectedCount) => {
    await uploadTestFile(adminClient);

    await runCleanupAfter(hourCount);

    expect(await listStoredNames()).toHaveLength(expectedCount);
  });

  test('deletes a replaced document and keeps its replacement', async () => {
    const { body: credential } = await createStaffCredential(
      (await uploadTestFile(adminClient)).body.url,
    );
    const { body: replacement } = await uploadTestFile(adminClient);
    await adminClient.patch(`/credentials/${credential.id}`, { documentUrl: replacement.url });

    await runCleanupAfter(25);

    expect(await listStoredNames()).toEqual([getFileId(replacement.url)]);
  });
});

describe('key rotation', () => {
  const [oldKey, newKey] = [randomBytes(32), randomBytes(32)];

  async function createOldKeyStorage() {
    const fileStorageDirectory = await mkdtemp(join(tmpdir(), 'hearthline-files-'));
    onTestFinished(() => rm(fileStorageDirectory, { recursive: true }));
    const path = join(fileStorageDirectory, randomUUID(), randomUUID());
    await writeEncryptedFile(
      new Cipher([oldKey]),
      path,
      Readable.from([Buffer.from('first '), Buffer.from('second')]),
    );
    return { path, dependencies: { fileStorageDirectory, cipher: new Cipher([newKey, oldKey]) } };
  }

  test('the new key alone reads a re-encrypted file', async () => {
    const { path, dependencies } = await createOldKeyStorage();

    await reencryptStoredFiles(dependencies);

    expect(await text(readDecryptedChunks(new Cipher([newKey]), path))).toBe('first second');
  });

  test('a second run rewrites nothing', async () => {
    const { dependencies } = await createOldKeyStorage();
    await reencryptStoredFiles(dependencies);

    expect(await reencryptStoredFiles(dependencies)).toBe(0);
  });
});
