import { Directory, File, Paths } from 'expo-file-system';

/** Files that outlast a restart. It stores bytes as given, so callers encrypt them first. */
export interface FileStore {
  writeFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Rejects when the file does not exist. */
  readFile(fileName: string): Promise<Uint8Array<ArrayBuffer>>;
  deleteFile(fileName: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

/** The system may empty the cache directory at any time, but not the document directory. */
function getStoreDirectory(): Directory {
  return new Directory(Paths.document, 'file-store');
}

export const fileStore: FileStore = {
  async writeFile(fileName, bytes) {
    const file = new File(getStoreDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  readFile: (fileName) => new File(getStoreDirectory(), fileName).bytes(),
  async deleteFile(fileName) {
    const file = new File(getStoreDirectory(), fileName);
    if (file.exists) file.delete();
  },
  async deleteAllFiles() {
    const directory = getStoreDirectory();
    if (directory.exists) directory.delete();
  },
};
