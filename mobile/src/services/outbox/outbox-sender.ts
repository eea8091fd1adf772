import type { Message } from '@hearthline/contracts/messaging/schemas';
import type { Socket } from 'socket.io-client';
import type { UploadFile } from '../../components/files/use-file-upload';
import { emitMessage, RefusalError } from '../messaging/socket-requests';
import type { Outbox } from './outbox';
import type { OutboxEntry, OutboxStorage } from './outbox-storage';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const TEMPORARY_ERROR_CODES = [
  'internal_error',
  'database_unavailable',
  'too_many_requests',
  'busy',
  'unauthenticated',
];

interface OutboxSenderOptions {
  outbox: Outbox;
  storage: OutboxStorage;
  socket: Socket;
  /** Rejects with `RefusalError` when the server refuses the file. */
  uploadFile: UploadFile;
  onSent(message: Message): void;
}

interface Attempt {
  clientMessageId: string;
  abortController: AbortController;
}

function isPermanentRefusal(error: unknown): error is RefusalError {
  return error instanceof RefusalError && !TEMPORARY_ERROR_CODES.includes(error.code);
}

/**
 * Sends the outbox's entries while the socket is connected, until the returned function is called.
 * Each conversation has one message in flight, which keeps its order without delaying the others.
 */
export function startOutboxSender({
  outbox,
  storage,
  socket,
  uploadFile,
  onSent,
}: OutboxSenderOptions): () => void {
  const attemptByConversationId = new Map<string, Attempt>();
  const retryTimerByConversationId = new Map<string, ReturnType<typeof setTimeout>>();
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isStopped = false;

  async function uploadAttachment(
    entry: OutboxEntry,
    signal: AbortSignal,
  ): Promise<string | undefined> {
    const { clientMessageId, attachment } = entry;
    if (!attachment) return undefined;
    const bytes = await storage.loadAttachment(entry).catch(() => {
      throw new RefusalError({ code: 'file_missing', message: 'Couldn’t read the attached file' });
    });
    const onProgress = (uploadProgress: number | undefined): void =>
      outbox.updateEntry(clientMessageId, { uploadProgress });
    try {
      onProgress(0);
      const { url } = await uploadFile({ name: attachment.name, bytes }, { signal, onProgress });
      outbox.updateEntry(clientMessageId, { attachmentUrl: url });
      return url;
    } finally {
      onProgress(undefined);
    }
  }

  async function sendEntry(entry: OutboxEntry, signal: AbortSignal): Promise<void> {
    const { conversationId, clientMessageId, body, stat } = entry;
    const attachmentUrl = entry.attachmentUrl ?? (await uploadAttachment(entry, signal));
    // A disconnected socket would buffer the packet, and send it even if the user deleted it.
    if (signal.aborted || !socket.connected) return;
    onSent(
      await emitMessage(socket, { conversationId, clientMessageId, body, stat, attachmentUrl }),
    );
    await outbox.deleteEntry(entry);
  }

  function scheduleRetry(conversationId: string): void {
    const timer = setTimeout(() => {
      retryTimerByConversationId.delete(conversationId);
      sendNextEntries();
    }, retryDelayMs);
    retryTimerByConversationId.set(conversationId, timer);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  function handleFailure(entry: OutboxEntry, error: unknown): void {
    if (!isPermanentRefusal(error)) {
      scheduleRetry(entry.conversationId);
    } else if (error.code === 'file_unavailable' && entry.attachmentUrl) {
      // The server has deleted an earlier attempt's upload, so the next attempt uploads again.
      outbox.updateEntry(entry.clientMessageId, { attachmentUrl: undefined });
    } else {
      outbox.updateEntry(entry.clientMessageId, { refusalMessage: error.message });
    }
  }

  async function runAttempt(entry: OutboxEntry): Promise<void> {
    const { conversationId, clientMessageId } = entry;
    const abortController = new AbortController();
    attemptByConversationId.set(conversationId, { clientMessageId, abortController });
    try {
      await sendEntry(entry, abortController.signal);
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } catch (error) {
      if (!abortController.signal.aborted) handleFailure(entry, error);
    }
    attemptByConversationId.delete(conversationId);
    sendNextEntries();
  }

  function sendNextEntries(): void {
    if (isStopped || !socket.connected) return;
    for (const entry of outbox.getEntries()) {
      const isConversationBusy =
        attemptByConversationId.has(entry.conversationId) ||
        retryTimerByConversationId.has(entry.conversationId);
      if (!isConversationBusy && entry.refusalMessage === undefined) void runAttempt(entry);
    }
  }

  function handleOutboxChange(): void {
    for (const { clientMessageId, abortController } of attemptByConversationId.values()) {
      if (!outbox.hasEntry(clientMessageId)) abortController.abort();
    }
    sendNextEntries();
  }

  function clearRetryTimers(): void {
    for (const timer of retryTimerByConversationId.values()) clearTimeout(timer);
    retryTimerByConversationId.clear();
  }

  function handleConnect(): void {
    clearRetryTimers();
    sendNextEntries();
  }

  const unsubscribe = outbox.subscribe(handleOutboxChange);
  socket.on('connect', handleConnect);
  sendNextEntries();

  return () => {
    isStopped = true;
    unsubscribe();
    socket.off('connect', handleConnect);
    clearRetryTimers();
    for (const { abortController } of attemptByConversationId.values()) abortController.abort();
  };
}
