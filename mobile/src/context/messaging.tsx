import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useFileUpload } from '../components/files/use-file-upload';
import { ApiError } from '../services/api-client';
import { addToThread, subscribeToChatEvents } from '../services/messaging/message-cache';
import { RefusalError } from '../services/messaging/socket-requests';
import { createOutbox, type Outbox } from '../services/outbox/outbox';
import { startOutboxSender } from '../services/outbox/outbox-sender';
import { createOutboxStorage, type OutboxEntry } from '../services/outbox/outbox-storage';
import { useAccount } from './account';
import { useAdapters } from './environment';
import { useUserStore } from './session';
import { useSocket } from './socket';
import { useRequiredContext } from './use-required-context';

const OutboxContext = createContext<Outbox | null>(null);

export function useOutbox(): Outbox {
  return useRequiredContext(OutboxContext, 'OutboxContext');
}

export function useUnsentMessageCount(): number {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, () => outbox.getEntries().length);
}

export function useUnsentEntries(conversationId: string): OutboxEntry[] {
  const outbox = useOutbox();
  const entries = useSyncExternalStore(outbox.subscribe, outbox.getEntries);
  return useMemo(
    () => entries.filter((entry) => entry.conversationId === conversationId),
    [entries, conversationId],
  );
}

function convertUploadError(error: unknown): never {
  throw error instanceof ApiError ? new RefusalError(error) : error;
}

/** Sends the outbox and receives chat events on every signed-in screen. */
export function MessagingProvider({ children }: PropsWithChildren): ReactNode {
  const userId = useAccount().user.id;
  const { fileStore } = useAdapters();
  const userStore = useUserStore();
  const socket = useSocket();
  const queryClient = useQueryClient();
  const uploadFile = useFileUpload();
  const storage = useMemo(() => createOutboxStorage(userStore, fileStore), [userStore, fileStore]);
  const outbox = useMemo(() => createOutbox(storage), [storage]);

  useEffect(
    () => subscribeToChatEvents(socket, queryClient, userId),
    [socket, queryClient, userId],
  );
  useEffect(
    () =>
      startOutboxSender({
        outbox,
        storage,
        socket,
        uploadFile: (file, options) => uploadFile(file, options).catch(convertUploadError),
        onSent: (message) => addToThread(queryClient, message.conversationId, [message]),
      }),
    [outbox, storage, socket, uploadFile, queryClient],
  );

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}
