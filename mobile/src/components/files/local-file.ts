import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from '@hearthline/contracts/fields';
import {
  detectMimeType,
  UNSUPPORTED_FILE_MESSAGE,
  type FileMimeType,
} from '@hearthline/contracts/files/file-types';
import type { PickedFile } from '../../device/file-picker';

/** A picked attachment that has passed the size and type checks. It exists in memory only. */
export interface LocalFile {
  name: string;
  mimeType: FileMimeType;
  size: number;
  bytes: Uint8Array;
}

/** Its message is shown to the user. */
export class InvalidFileError extends Error {}

/** Deletes the picker's unencrypted copy, whether or not the file is accepted. */
export async function readPickedFile(pickedFile: PickedFile): Promise<LocalFile> {
  try {
    if (pickedFile.size > MAX_FILE_BYTES) throw new InvalidFileError(FILE_TOO_LARGE_MESSAGE);
    const bytes = new Uint8Array(await pickedFile.blob.arrayBuffer());
    const mimeType = detectMimeType(bytes);
    if (!mimeType) throw new InvalidFileError(UNSUPPORTED_FILE_MESSAGE);
    return { name: pickedFile.name, mimeType, size: bytes.length, bytes };
  } finally {
    pickedFile.discard();
  }
}
