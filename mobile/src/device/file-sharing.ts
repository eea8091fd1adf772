import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  bytes: Uint8Array<ArrayBuffer>;
  fileName: string;
  mimeType: string;
}

export interface FileSharing {
  /** Opens the share sheet, which can also preview, save or print the file. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the unencrypted copy that the last share needed. */
  deleteSharedFiles(): void;
}

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function deleteSharedFiles(): void {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

export const fileSharing: FileSharing = {
  deleteSharedFiles,
  async shareFile({ bytes, fileName, mimeType }) {
    // On Android the receiving app reads the file after shareAsync resolves, so it must outlive the call.
    deleteSharedFiles();
    const file = new File(getShareDirectory(), fileName.replace(/[^\p{L}\p{N} &.()-]/gu, '_'));
    file.create({ intermediates: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
