import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { idSchema } from '@hearthline/contracts/fields';
import type { Dependencies } from '../dependencies';
import type { Cipher } from '../encryption/cipher';
import { readDecryptedChunks, readEncryptedValues, writeEncryptedFile } from './encrypted-files';

/** Skips entries that are not named by an id, such as temporary files and `lost+found`. */
async function listStoragePaths(directory: string): Promise<string[]> {
  const names = await readdir(directory);
  return names
    .filter((name) => idSchema.safeParse(name).success)
    .map((name) => join(directory, name));
}

/** All frames of a file have the same key, and an encrypted value starts with its key id. */
async function usesCurrentKey(cipher: Cipher, path: string): Promise<boolean> {
  const keyId = Buffer.from(cipher.currentKeyId, 'hex');
  for await (const value of readEncryptedValues(path)) {
    return keyId.equals(value.subarray(0, keyId.length));
  }
  return true;
}

/**
 * Re-encrypts every agency's files with the current key, and returns how many it rewrote. It can
 * run while the server does, and an interrupted run can be repeated.
 */
export async function reencryptStoredFiles({
  cipher,
  fileStorageDirectory,
}: Pick<Dependencies, 'cipher' | 'fileStorageDirectory'>): Promise<number> {
  let fileCount = 0;
  for (const agencyDirectory of await listStoragePaths(fileStorageDirectory)) {
    for (const path of await listStoragePaths(agencyDirectory)) {
      try {
        if (await usesCurrentKey(cipher, path)) continue;
        await writeEncryptedFile(cipher, path, readDecryptedChunks(cipher, path));
        fileCount += 1;
      } catch (error) {
        const isDeletedSinceListing = (error as NodeJS.ErrnoException).code === 'ENOENT';
        if (!isDeletedSinceListing) throw error;
      }
    }
  }
  return fileCount;
}
