import { authRoutes } from '@hearthline/contracts/auth/routes';
import { ApiError, ConnectionError } from '@hearthline/mobile/src/services/api-client';
import { loadLocalUser } from '@hearthline/mobile/src/services/session/local-user';
import { SessionManager } from '@hearthline/mobile/src/services/session/session-manager';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeAdapters } from '../fakes/fake-adapters';
import { disconnectNetwork, restoreNetwork, setClockOffset } from '../support/device-state';
import { factories } from '../support/factories';

async function startApp(adapters) {
  return new SessionManager(adapters, process.env.TEST_API_URL, await loadLocalUser(adapters));
}

async function signIn(adapters = createFakeAdapters()) {
  const agency = await factories.createAgency();
  const user = await factories.createUser(agency);
  const manager = await startApp(adapters);
  await manager.startSession(await factories.createSession(user));
  return { adapters, agency, user, manager };
}

async function signInWithQuickSignIn() {
  const phone = await signIn();
  const { secret } = await factories.createDeviceClient(phone.agency, phone.user);
  await phone.manager.saveQuickSignIn({ secret, expiresAt: '2100-01-01T00:00:00Z' });
  return phone;
}

/** Returns the data that a screen would show after a fetch that ends as `queryFn` does. */
async function fetchQuery(manager, key, queryFn = () => Promise.reject(new ConnectionError())) {
  const { queryClient, queryGate } = manager.getState().session;
  queryGate.open();
  await queryClient.prefetchQuery({
    queryKey: [key],
    queryFn,
    staleTime: 0,
    meta: { resources: [], isPersisted: true },
  });
  return queryClient.getQueryData([key]);
}

async function listUserRows() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return rows.filter(([key]) => key.startsWith('user/'));
}

async function storeUserData({ adapters, manager }) {
  await fetchQuery(manager, 'shifts', async () => 'Eleanor Vance');
  await manager.getState().session.userStore.setItem('draft/note', 'Unsaved text');
  await adapters.fileStore.writeFile('attachment', new Uint8Array(1));
}

describe('restart', () => {
  test.each([
    [14, true],
    [15, false],
    [-60, false],
  ])('%i minutes later by the clock, the session is open: %s', async (minuteCount, isOpen) => {
    const { adapters } = await signIn();

    setClockOffset(minuteCount);

    expect((await startApp(adapters)).getState().session !== null).toBe(isOpen);
  });

  test('a token that the keychain kept through a reinstall is discarded', async () => {
    const { adapters } = await signInWithQuickSignIn();
    await AsyncStorage.clear();

    expect((await startApp(adapters)).getState().session).toBeNull();
    expect(await adapters.secureStorage.getItem('profile')).toBeNull();
    expect(await adapters.biometricStorage.getSecret()).toBeNull();
  });

  test('a cache whose key is gone is discarded', async () => {
    const phone = await signIn();
    await storeUserData(phone);
    phone.adapters.secureStorage.items.clear();

    expect((await startApp(phone.adapters)).getState().session).toBeNull();
    expect(await listUserRows()).toEqual([]);
  });
});

describe('stored data', () => {
  test("a timeout keeps it for the same user's next session", async () => {
    const phone = await signIn();
    await storeUserData(phone);
    setClockOffset(15);
    const manager = await startApp(phone.adapters);

    await manager.startSession(await factories.createSession(phone.user));

    expect(await manager.getState().session.userStore.getItem('draft/note')).toBe('Unsaved text');
    expect(await fetchQuery(manager, 'shifts')).toBe('Eleanor Vance');
    expect(phone.adapters.fileStore.files.size).toBe(1);
  });

  test.each([
    ['sign-out', ({ manager }) => manager.signOut()],
    ["another user's sign-in", ({ adapters }) => signIn(adapters)],
  ])('%s deletes it', async (_name, endUser) => {
    const phone = await signInWithQuickSignIn();
    await storeUserData(phone);
    const { fileStore, fileSharing, biometricStorage } = phone.adapters;
    fileSharing.deleteSharedFiles.mockClear();

    await endUser(phone);

    expect(await listUserRows()).toEqual([]);
    expect(fileStore.files.size).toBe(0);
    expect(fileSharing.deleteSharedFiles).toHaveBeenCalled();
    expect(await biometricStorage.getSecret()).toBeNull();
  });

  test('a write that arrives after sign-out is dropped', async () => {
    const { manager } = await signIn();
    const { userStore } = manager.getState().session;
    await manager.signOut();

    await userStore.setItem('draft/note', 'Unsaved text');

    expect(await listUserRows()).toEqual([]);
  });
});

describe('query cache', () => {
  test("10 MB of responses stay within Android's limits by evicting the oldest", async () => {
    const { adapters, manager } = await signIn();
    const { userStore } = manager.getState().session;
    await userStore.setItem('outbox/1', 'Unsent message');
    const response = 'é'.repeat(250_000);

    for (let index = 0; index < 20; index++) await fetchQuery(manager, index, async () => response);
    await fetchQuery(manager, 'oversized', async () => response.repeat(5));

    expect(await userStore.getItem('outbox/1')).toBe('Unsent message');
    const rowSizes = (await listUserRows()).map(([, value]) => value.length);
    expect(Math.max(...rowSizes)).toBeLessThan(2_000_000);
    expect(rowSizes.reduce((total, size) => total + size)).toBeLessThan(4_000_000);
    const restartedManager = await startApp(adapters);
    expect(await fetchQuery(restartedManager, 0)).toBeUndefined();
    expect(await fetchQuery(restartedManager, 19)).toHaveLength(response.length);
  });

  test("search text in a query's key is not stored in plain text", async () => {
    const { manager } = await signIn();

    await fetchQuery(manager, 'search=Eleanor Vance', async () => []);

    const keys = await manager.getState().session.userStore.listKeys('');
    expect(keys).toEqual(['query/index', 'query/1']);
  });

  test('a response that the server now refuses is deleted', async () => {
    const phone = await signIn();
    await storeUserData(phone);
    const refusal = new ApiError(403, { code: 'not_permitted', message: 'not permitted' });

    await fetchQuery(phone.manager, 'shifts', () => Promise.reject(refusal));

    expect(await phone.manager.getState().session.userStore.listKeys('query/')).toEqual([
      'query/index',
    ]);
  });

  test('a role change deletes the cached responses', async () => {
    const phone = await signIn();
    await storeUserData(phone);
    const { account } = phone.manager.getState().profile;

    await phone.manager.updateAccount({ ...account, user: { ...account.user, role: 'staff' } });

    expect(await fetchQuery(phone.manager, 'shifts')).toBeUndefined();
  });
});

describe('quick sign-in', () => {
  test('offline, it opens the cache and gets its session on reconnect', async () => {
    const phone = await signInWithQuickSignIn();
    await storeUserData(phone);
    setClockOffset(23 * 60);
    disconnectNetwork();
    const manager = await startApp(phone.adapters);

    await manager.startQuickSession();

    expect(await fetchQuery(manager, 'shifts')).toBe('Eleanor Vance');
    const getAccount = () =>
      manager.getState().session.apiClient.sendRequest(authRoutes.getAccount, {});
    await expect(getAccount()).rejects.toThrow(ConnectionError);
    restoreNetwork();
    expect((await getAccount()).user.id).toBe(phone.user.id);
  });

  test('offline, it does not open a cache that is a day old', async () => {
    const { adapters } = await signInWithQuickSignIn();
    setClockOffset(24 * 60);
    disconnectNetwork();

    await expect((await startApp(adapters)).startQuickSession()).rejects.toThrow(ConnectionError);
  });

  test('offline, it does not reopen a session that the server ended', async () => {
    const { manager } = await signInWithQuickSignIn();
    manager.getState().session.expireSession();
    disconnectNetwork();

    await expect(manager.startQuickSession()).rejects.toThrow(ConnectionError);
  });

  test('a refused secret is deleted from the phone', async () => {
    const { adapters, user } = await signInWithQuickSignIn();
    await factories.updateRow('users', user.id, { active: false });
    setClockOffset(15);

    await expect((await startApp(adapters)).startQuickSession()).rejects.toThrow('Sign-in failed');

    expect(await adapters.biometricStorage.getSecret()).toBeNull();
  });

  test('a cancelled biometric prompt starts no session', async () => {
    const { adapters } = await signInWithQuickSignIn();
    adapters.biometricStorage.getSecret = () => Promise.reject(new Error('User canceled'));
    setClockOffset(15);
    const manager = await startApp(adapters);

    await manager.startQuickSession();

    expect(manager.getState().session).toBeNull();
  });
});

test('a late refusal of the previous session leaves the new one open', async () => {
  const { manager, user } = await signIn();
  const previousSession = manager.getState().session;
  await manager.startSession(await factories.createSession(user));

  previousSession.expireSession();

  expect(manager.getState().session).not.toBeNull();
});
