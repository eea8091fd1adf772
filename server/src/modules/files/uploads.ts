import { Readable } from 'node:stream';
import type { MultipartFile } from '@fastify/multipart';
import { MAX_FILE_BYTES } from '@hearthline/contracts/fields';
import {
  detectMimeType,
  SIGNATURE_BYTES,
  UNSUPPORTED_FILE_MESSAGE,
} from '@hearthline/contracts/files/file-types';
import { buildFileUrl } from '@hearthline/contracts/files/routes';
import type { StoredFile } from '@hearthline/contracts/files/schemas';
import type { FastifyRequest } from 'fastify';
import type { UserScope } from '../../infrastructure/context';
import { runAgencyTransaction } from '../../infrastructure/database/transactions';
import {
  FileTooLargeError,
  IncompleteUploadError,
  RequestError,
  ValidationError,
} from '../../infrastructure/errors';
import { reserveAttempt, type RateLimit } from '../../infrastructure/rate-limits';
import { getStoragePath, writeEncryptedFile } from '../../infrastructure/storage/encrypted-files';
import { recordAuditEvent } from '../audit/service';

const MAX_NAME_LENGTH = 200;
const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const UPLOAD_LIMIT: RateLimit = { name: 'upload', maxAttempts: 200, windowSeconds: 3600 };

/** Reads until it has `SIGNATURE_BYTES`, and leaves `chunks` open for the rest. */
async function readHead(chunks: AsyncIterator<Uint8Array>): Promise<Buffer> {
  let head = Buffer.alloc(0);
  while (head.length < SIGNATURE_BYTES) {
    const result = await chunks.next();
    if (result.done) break;
    head = Buffer.concat([head, result.value]);
  }
  return head;
}

async function storeChunks(
  scope: UserScope,
  fileName: string,
  chunks: AsyncIterableIterator<Uint8Array>,
): Promise<StoredFile> {
  const head = await readHead(chunks);
  const mimeType = detectMimeType(head);
  if (!mimeType) throw new RequestError(415, 'unsupported_file_type', UNSUPPORTED_FILE_MESSAGE);
  const name = fileName.replace(/\p{C}/gu, '').trim().slice(-MAX_NAME_LENGTH) || 'Attachment';

  // The row comes first, so that `deleteUnattachedFiles` finds the contents after a crash.
  const { id } = await runAgencyTransaction(scope, ({ database, cipher, user, now }) =>
    database
      .insertInto('files')
      .values({ name: cipher.encryptText(name), mimeType, uploadedBy: user.id, uploadedAt: now })
      .returning('id')
      .executeTakeFirstOrThrow(),
  );

  let size = head.length;
  async function* countChunks(): AsyncGenerator<Uint8Array> {
    yield head;
    for await (const chunk of chunks) {
      size += chunk.length;
      yield chunk;
    }
  }
  await writeEncryptedFile(scope.dependencies.cipher, getStoragePath(scope, id), countChunks());

  await runAgencyTransaction(scope, async (context) => {
    await context.database
      .updateTable('files')
      .set({ sizeBytes: size })
      .where('id', '=', id)
      .execute();
    recordAuditEvent(context, {
      action: 'create',
      entity: 'file',
      entityId: id,
      details: { mimeType, size },
    });
  });
  return { url: buildFileUrl(id), mimeType, name, size };
}

/** Stores a file that the server made, as an unattached upload of the scope's user. */
export function storeGeneratedFile(
  scope: UserScope,
  fileName: string,
  bytes: Uint8Array,
): Promise<StoredFile> {
  return storeChunks(scope, fileName, Readable.from([bytes]).iterator());
}

function throwIncompleteUpload(): never {
  throw new IncompleteUploadError();
}

async function* readPart({ file }: MultipartFile): AsyncGenerator<Uint8Array> {
  try {
    yield* file;
  } catch {
    if (!file.truncated) throwIncompleteUpload();
  }
  if (file.truncated) throw new FileTooLargeError();
}

/** Streams the request's file part through encryption to disk. */
export async function receiveUpload(
  scope: UserScope,
  request: FastifyRequest,
): Promise<StoredFile> {
  if (!request.isMultipart()) {
    throw new ValidationError('Send the file as multipart/form-data', 'file');
  }
  if (Number(request.headers['content-length']) > MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw new FileTooLargeError();
  }
  await reserveAttempt(scope.dependencies, UPLOAD_LIMIT, scope.user.id);

  try {
    const part = await request.file().catch(throwIncompleteUpload);
    if (!part) throw new ValidationError('The request has no file part', 'file');
    return await storeChunks(scope, part.filename ?? '', readPart(part));
  } finally {
    // Some clients read the response only after sending the whole body, so the rest is discarded.
    request.raw.unpipe().resume();
  }
}
