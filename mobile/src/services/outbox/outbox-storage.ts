import type { LocalFile } from '../../components/files/local-file';
import type { FileStore } from '../../device/file-store';
import type { UserStore } from '../user-store';

const KEY_PREFIX = 'outbox/';

/** A message that the server has not acknowledged. */
export interface OutboxEntry {
  clientMessageId: string;
  /** Entries are sent in ascending order of this. */
  queueIndex: number;
  conversationId: string;
  body: string;
  stat: boolean;
  attachment?: Omit<LocalFile, 'bytes'>;
  /** Set once the attachment has been uploaded. */
  attachmentUrl?: string;
  /** 0 to 1, during the upload. */
  uploadProgress?: number;
  /** Why the message was refused. Such an entry is sent again only when the user asks. */
  refusalMessage?: string;
}

export interface OutboxStorage {
  loadEntries(): Promise<OutboxEntry[]>;
  saveEntry(entry: OutboxEntry): Promise<void>;
  saveAttachment(entry: OutboxEntry, bytes: Uint8Array): Promise<void>;
  loadAttachment(entry: OutboxEntry): Promise<Uint8Array>;
  deleteEntry(entry: OutboxEntry): Promise<void>;
}

/** One row for each entry and one encrypted file for each attachment: Android limits a row's size. */
export function createOutboxStorage(userStore: UserStore, fileStore: FileStore): OutboxStorage {
  return {
    async loadEntries() {
      const keys = await userStore.listKeys(KEY_PREFIX);
      const entries = await Promise.all(keys.map((key) => userStore.getItem<OutboxEntry>(key)));
      return entries
        .filter((entry) => entry !== undefined)
        .sort((first, second) => first.queueIndex - second.queueIndex);
    },
    saveEntry: ({ uploadProgress, ...entry }) =>
      userStore.setItem(KEY_PREFIX + entry.clientMessageId, entry),
    saveAttachment: async ({ clientMessageId }, bytes) =>
      fileStore.writeFile(clientMessageId, await userStore.encryptBytes(bytes)),
    loadAttachment: async ({ clientMessageId }) =>
      userStore.decryptBytes(await fileStore.readFile(clientMessageId)),
    async deleteEntry({ clientMessageId, attachment }) {
      await userStore.deleteItem(KEY_PREFIX + clientMessageId);
      if (attachment) await fileStore.deleteFile(clientMessageId);
    },
  };
}
