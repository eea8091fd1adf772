import { io } from 'socket.io-client';
import { afterAll, afterEach, beforeAll, inject, onTestFinished, vi } from 'vitest';
import { createAgency, createSessionToken, createUser } from '../factories/agencies';
import { createApiClient } from '../support/api-client';
import { getTestServer, startTestServer, stopTestServer } from '../support/test-server';

// global-setup.ts builds it. It starts seconds faster than the TypeScript source.
const BUILT_WORKER_URL = new URL('../../server/dist/worker.js', import.meta.url);

/** Call once at the top of a test file. `options` are those of `startLocalServer`. */
export function setUpTestServer(options = {}) {
  const overrides = { workerScriptUrl: BUILT_WORKER_URL, ...options.overrides };
  beforeAll(() => startTestServer(inject('templateDatabaseName'), { ...options, overrides }));
  afterAll(stopTestServer);
  afterEach(() => {
    vi.useRealTimers();
  });
}

/** Freezes `Date` for the test and the server. Sessions expire by this clock too. */
export function setCurrentTime(instant) {
  vi.useFakeTimers({ toFake: ['Date'] });
  vi.setSystemTime(new Date(instant));
}

export function createTestClient(token?) {
  return createApiClient(getTestServer().url, token);
}

/** A signed-in client for a new user, who is its `user` property. */
export async function createUserClient(agency, userOverrides = {}) {
  const user = await createUser(agency, userOverrides);
  return { ...createTestClient(await createSessionToken(agency, user)), user };
}

export async function createTestAgency(agencyOverrides = {}) {
  const agency = await createAgency(agencyOverrides);
  const [ownerClient, adminClient, donClient, staffClient] = await Promise.all([
    createUserClient(agency, { role: 'owner', displayName: 'Dana Whitfield' }),
    createUserClient(agency, { role: 'admin', displayName: 'Marcus Bell' }),
    createUserClient(agency, { role: 'don', displayName: 'Priya Raman' }),
    createUserClient(agency, { role: 'staff', displayName: 'Grace Kim' }),
  ]);
  return { agency, ownerClient, adminClient, donClient, staffClient };
}

/** A connected socket. `received` collects `{ name, payload }` for each event. */
export async function connectSocket({ token }, serverUrl = getTestServer().url) {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => {
    socket.close();
  });
  const received = [];
  socket.onAny((name, payload) => received.push({ name, payload }));
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );
  return { socket, received };
}
