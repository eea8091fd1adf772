import type { LocalFile } from '../../components/files/local-file';
import type { OutboxEntry, OutboxStorage } from './outbox-storage';

interface OutgoingMessage {
  conversationId: string;
  body: string;
  stat: boolean;
  file?: LocalFile;
}

/** The durable queue of unsent messages. `startOutboxSender` empties it. */
export interface Outbox {
  /** In send order. The array and an entry keep their identity until they change. */
  getEntries(): OutboxEntry[];
  hasEntry(clientMessageId: string): boolean;
  subscribe(listener: () => void): () => void;
  /** Resolves once the message would survive a restart, and rejects if it could not be stored. */
  enqueueMessage(message: OutgoingMessage): Promise<void>;
  updateEntry(clientMessageId: string, changes: Partial<OutboxEntry>): void;
  deleteEntry(entry: OutboxEntry): Promise<void>;
}

/** Needs to be unique only among one sender's messages. */
function generateClientMessageId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}

export function createOutbox(storage: OutboxStorage): Outbox {
  const listeners = new Set<() => void>();
  let entries: OutboxEntry[] = [];
  let isLoaded = false;
  let lastOperation: Promise<unknown> = Promise.resolve();

  function setEntries(newEntries: OutboxEntry[]): void {
    entries = newEntries;
    for (const listener of listeners) listener();
  }

  /** Storage operations run in call order. A failed one rejects only for a caller that awaits it. */
  function runSerially(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  async function loadEntriesOnce(): Promise<void> {
    if (isLoaded) return;
    setEntries(await storage.loadEntries());
    isLoaded = true;
  }

  async function appendEntry({ file, ...message }: OutgoingMessage): Promise<void> {
    // A new message must follow those that were queued before the restart.
    await loadEntriesOnce();
    const entry: OutboxEntry = {
      ...message,
      clientMessageId: generateClientMessageId(),
      queueIndex: (entries.at(-1)?.queueIndex ?? 0) + 1,
      attachment: file && { name: file.name, mimeType: file.mimeType, size: file.size },
    };
    if (file) await storage.saveAttachment(entry, file.bytes);
    await storage.saveEntry(entry);
    setEntries([...entries, entry]);
  }

  void runSerially(loadEntriesOnce);

  return {
    getEntries: () => entries,
    hasEntry: (clientMessageId) =>
      entries.some((entry) => entry.clientMessageId === clientMessageId),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    enqueueMessage: (message) => runSerially(() => appendEntry(message)),
    updateEntry(clientMessageId, changes) {
      const oldEntry = entries.find((entry) => entry.clientMessageId === clientMessageId);
      if (!oldEntry) return;
      const newEntry = { ...oldEntry, ...changes };
      const isProgressReport = changes.uploadProgress !== undefined;
      // If this write fails, a restart only repeats an upload or a refused send.
      if (!isProgressReport) void runSerially(() => storage.saveEntry(newEntry));
      setEntries(entries.map((entry) => (entry === oldEntry ? newEntry : entry)));
    },
    deleteEntry: (entry) =>
      runSerially(async () => {
        await storage.deleteEntry(entry);
        setEntries(
          entries.filter(({ clientMessageId }) => clientMessageId !== entry.clientMessageId),
        );
      }),
  };
}
