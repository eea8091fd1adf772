import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Cipher } from '../device/cipher';

const ROW_PREFIX = 'user/';

/** One user's encrypted JSON values. Keys are not encrypted: ids only. */
export interface UserStore {
  getItem<Value>(key: string): Promise<Value | undefined>;
  setItem(key: string, value: unknown): Promise<void>;
  deleteItem(key: string): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
  /** For contents that are too large for a row, and are stored as files. */
  encryptBytes(plaintext: Uint8Array): Promise<Uint8Array<ArrayBuffer>>;
  decryptBytes(ciphertext: Uint8Array): Promise<Uint8Array<ArrayBuffer>>;
  /** Waits for the pending writes and ignores later ones. */
  close(): Promise<void>;
}

async function listRowKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(ROW_PREFIX + prefix));
}

export async function deleteUserStoreRows(): Promise<void> {
  const rowKeys = await listRowKeys('');
  if (rowKeys.length > 0) await AsyncStorage.multiRemove(rowKeys);
}

export function createUserStore(cipher: Cipher, storeKey: string): UserStore {
  let lastOperation: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  /** Encryption is asynchronous, so without a queue an older value could overwrite a newer one. */
  function runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function readRow<Value>(key: string): Promise<Value | undefined> {
    const row = await AsyncStorage.getItem(ROW_PREFIX + key);
    // A row that fails authentication is corrupt, and counts as absent.
    const json = row && (await cipher.decryptText(storeKey, row).catch(() => null));
    return json ? (JSON.parse(json) as Value) : undefined;
  }

  async function writeRow(key: string, json: string): Promise<void> {
    if (isClosed) return;
    await AsyncStorage.setItem(ROW_PREFIX + key, await cipher.encryptText(storeKey, json));
  }

  return {
    getItem: (key) => runInOrder(() => readRow(key)),
    setItem(key, value) {
      const json = JSON.stringify(value);
      return runInOrder(() => writeRow(key, json));
    },
    deleteItem: (key) => runInOrder(() => AsyncStorage.removeItem(ROW_PREFIX + key)),
    async listKeys(prefix) {
      const rowKeys = await runInOrder(() => listRowKeys(prefix));
      return rowKeys.map((rowKey) => rowKey.slice(ROW_PREFIX.length));
    },
    encryptBytes: async (plaintext) =>
      new Uint8Array(await cipher.encryptBytes(storeKey, plaintext)),
    decryptBytes: async (ciphertext) =>
      new Uint8Array(await cipher.decryptBytes(storeKey, ciphertext)),
    async close() {
      isClosed = true;
      await Promise.allSettled([lastOperation]);
    },
  };
}
