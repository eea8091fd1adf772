import { mkdir, open, rename, rm, writeFile, type FileHandle } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { AgencyScope } from '../context';
import type { Cipher } from '../encryption/cipher';

// A stored file is a sequence of frames: a 32-bit length, then one encrypted value. Each frame is
// authenticated by itself, so neither writing nor reading holds the whole file in memory.
const FRAME_LENGTH_BYTES = 4;

const TEMPORARY_SUFFIX = '.tmp';

export function getStoragePath({ dependencies, agency }: AgencyScope, fileId: string): string {
  return join(dependencies.fileStorageDirectory, agency.id, fileId);
}

async function* encryptChunks(
  cipher: Cipher,
  chunks: AsyncIterable<Uint8Array>,
): AsyncGenerator<Buffer> {
  for await (const chunk of chunks) {
    const value = cipher.encryptBytes(chunk);
    const length = Buffer.alloc(FRAME_LENGTH_BYTES);
    length.writeUInt32BE(value.length);
    yield Buffer.concat([length, value]);
  }
}

/** Replaces `path` atomically. If `chunks` throws, nothing is written. */
export async function writeEncryptedFile(
  cipher: Cipher,
  path: string,
  chunks: AsyncIterable<Uint8Array>,
): Promise<void> {
  const temporaryPath = path + TEMPORARY_SUFFIX;
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  try {
    await writeFile(temporaryPath, encryptChunks(cipher, chunks), { mode: 0o600, flush: true });
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

async function readBytes(handle: FileHandle, byteCount: number): Promise<Buffer> {
  const { buffer, bytesRead } = await handle.read(Buffer.alloc(byteCount), 0, byteCount, null);
  return buffer.subarray(0, bytesRead);
}

export async function* readEncryptedValues(path: string): AsyncGenerator<Buffer> {
  const handle = await open(path);
  try {
    let length = await readBytes(handle, FRAME_LENGTH_BYTES);
    while (length.length > 0) {
      yield await readBytes(handle, length.readUInt32BE());
      length = await readBytes(handle, FRAME_LENGTH_BYTES);
    }
  } finally {
    await handle.close();
  }
}

export async function* readDecryptedChunks(cipher: Cipher, path: string): AsyncGenerator<Buffer> {
  for await (const value of readEncryptedValues(path)) yield cipher.decryptBytes(value);
}

/** Also deletes the partial file of an interrupted write. */
export async function deleteEncryptedFile(path: string): Promise<void> {
  await rm(path, { force: true });
  await rm(path + TEMPORARY_SUFFIX, { force: true });
}
