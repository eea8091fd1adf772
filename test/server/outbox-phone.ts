import {
  getThreadQueryOptions,
  subscribeToChatEvents,
} from '@hearthline/mobile/src/services/messaging/message-cache';
import { createOutbox } from '@hearthline/mobile/src/services/outbox/outbox';
import { startOutboxSender } from '@hearthline/mobile/src/services/outbox/outbox-sender';
import { createOutboxStorage } from '@hearthline/mobile/src/services/outbox/outbox-storage';
import { refetchAfterEvent } from '@hearthline/mobile/src/services/query-invalidation';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { uploadTestFile } from '../factories/files';
import { createFakeFileStore } from '../mobile/fakes/file-store';
import { createApiClient } from '../support/api-client';
import { getTestServer } from '../support/test-server';

// The app's messaging services without its screens.

/** One phone's storage. Start the outbox again with the same object to restart the app. */
function createPhoneStorage() {
  const rows = new Map();
  const userStore = {
    getItem: async (key) => JSON.parse(rows.get(key)),
    setItem: async (key, value) => void rows.set(key, JSON.stringify(value)),
    deleteItem: async (key) => void rows.delete(key),
    // AsyncStorage guarantees no key order.
    listKeys: async () => [...rows.keys()].reverse(),
    encryptBytes: async (bytes) => bytes,
    decryptBytes: async (bytes) => bytes,
  };
  return createOutboxStorage(userStore, createFakeFileStore());
}

function createReconnectingSocket({ token }, serverUrl) {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    auth: { token },
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: 10,
    reconnectionDelayMax: 100,
  });
  onTestFinished(() => void socket.close());
  return socket;
}

/** It starts offline; `socket.connect()` takes it online. */
export function startSendingPhone(
  client,
  { storage = createPhoneStorage(), serverUrl = getTestServer().url } = {},
) {
  const socket = createReconnectingSocket(client, serverUrl);
  const outbox = createOutbox(storage);
  const stopSender = startOutboxSender({
    outbox,
    storage,
    socket,
    uploadFile: async ({ name, bytes }) => (await uploadTestFile(client, bytes, name)).body,
    onSent: () => undefined,
  });
  function stop() {
    stopSender();
    socket.close();
  }
  onTestFinished(stop);
  return { socket, outbox, storage, stop };
}

/** A phone with the conversation open. */
export function startReceivingPhone(client, conversation, serverUrl = getTestServer().url) {
  const socket = createReconnectingSocket(client, serverUrl).connect();
  const apiClient = createApiClient(serverUrl, client.token);
  const queryClient = new QueryClient();
  const fetchMessages = async (query) =>
    (
      await apiClient.get(
        `/conversations/${conversation.id}/messages?${new URLSearchParams(query)}`,
      )
    ).body.items;
  const observer = new QueryObserver(
    queryClient,
    getThreadQueryOptions(queryClient, conversation.id, fetchMessages),
  );
  onTestFinished(observer.subscribe(() => undefined));
  onTestFinished(subscribeToChatEvents(socket, queryClient, client.user.id));
  // As SocketProvider does in the app.
  socket.on('connect', () => refetchAfterEvent(queryClient));
  return { socket, listBodies: () => observer.getCurrentResult().data?.map(({ body }) => body) };
}
