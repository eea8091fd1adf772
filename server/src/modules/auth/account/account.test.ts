import { once } from 'node:events';
import { addHours, addMinutes } from 'date-fns';
import { describe, expect, test } from 'vitest';
import {
  createAgency,
  createSessionToken,
  createUser,
  listRows,
  updateRow,
} from '../../../../../test/factories/agencies';
import { createDeviceClient } from '../../../../../test/factories/devices';
import {
  connectSocket,
  createTestClient,
  createUserClient,
  setCurrentTime,
  setUpTestServer,
} from '../../../../../test/server/harness';
import { TEST_PASSWORD } from '../../../../../test/support/test-password';

setUpTestServer();

const NEW_PASSWORD = 'copper meadow violin';

async function createPhoneUser() {
  const agency = await createAgency();
  const user = await createUser(agency, { role: 'staff' });
  return { agency, user, phone: await createDeviceClient(agency, user) };
}

function logInWithSecret({ secret }) {
  return createTestClient().post('/auth/quick-sign-in/login', { secret });
}

function changePassword(client, overrides = {}) {
  return client.post('/auth/password', {
    currentPassword: TEST_PASSWORD,
    password: NEW_PASSWORD,
    ...overrides,
  });
}

async function getDeviceAccess(agency, phone) {
  const pushTokens = await listRows(agency, 'pushTokens');
  return {
    hasSession: (await phone.get('/auth/me')).status === 200,
    hasQuickSignIn: (await logInWithSecret(phone)).status === 200,
    hasPushToken: pushTokens.some(({ token }) => token === phone.pushToken),
  };
}

const NO_ACCESS = { hasSession: false, hasQuickSignIn: false, hasPushToken: false };
const FULL_ACCESS = { hasSession: true, hasQuickSignIn: true, hasPushToken: true };

describe('password change', () => {
  test('only the new password signs in afterwards', async () => {
    const { user, phone } = await createPhoneUser();

    await changePassword(phone);

    const logIn = (password) =>
      createTestClient().post('/auth/login', { email: user.email, password });
    expect((await logIn(TEST_PASSWORD)).status).toBe(401);
    expect((await logIn(NEW_PASSWORD)).status).toBe(200);
  });

  test.each([
    ['currentPassword', 'not my password'],
    ['password', 'too short'],
    ['password', 'password1234'],
    ['password', TEST_PASSWORD],
  ])('rejects the %s "%s"', async (field, value) => {
    const { phone } = await createPhoneUser();

    const response = await changePassword(phone, { [field]: value });

    expect(response).toMatchObject({ status: 400, body: { field } });
  });

  test('concurrent wrong passwords get five attempts', async () => {
    const { phone } = await createPhoneUser();

    const responses = await Promise.all(
      Array.from({ length: 8 }, () => changePassword(phone, { currentPassword: 'wrong' })),
    );

    expect(responses.filter(({ status }) => status !== 429)).toHaveLength(5);
  });

  test('signs out the other phones', async () => {
    const { agency, user, phone } = await createPhoneUser();
    const otherPhone = await createDeviceClient(agency, user);

    await changePassword(phone);

    expect(await getDeviceAccess(agency, otherPhone)).toEqual(NO_ACCESS);
  });

  test('takes only quick sign-in from the current phone', async () => {
    const { agency, phone } = await createPhoneUser();

    await changePassword(phone);

    expect(await getDeviceAccess(agency, phone)).toEqual({ ...FULL_ACCESS, hasQuickSignIn: false });
  });
});

describe('devices', () => {
  test('lists the current device first, and a session without a device too', async () => {
    const { agency, user, phone } = await createPhoneUser();
    await createSessionToken(agency, user);
    await createDeviceClient(agency, await createUser(agency));

    const { body } = await phone.get('/auth/devices');

    expect(body.items).toMatchObject([
      { name: 'iPhone 15', isCurrent: true, hasQuickSignIn: true },
      { name: null, isCurrent: false, hasQuickSignIn: false },
    ]);
  });

  test('a second sign-in on one phone is the same device', async () => {
    const { agency, user, phone } = await createPhoneUser();
    const client = createTestClient(await createSessionToken(agency, user));

    await client.post('/auth/devices', { deviceToken: phone.deviceToken, name: 'iPhone 15' });

    expect((await client.get('/auth/devices')).body.items).toMatchObject([{ id: phone.deviceId }]);
  });

  test('concurrent registrations of a new phone all succeed', async () => {
    const { agency, user, phone } = await createPhoneUser();
    const registration = {
      deviceToken: [...phone.deviceToken].reverse().join(''),
      name: 'Pixel 9',
    };
    async function registerInNewSession() {
      const client = createTestClient(await createSessionToken(agency, user));
      return (await client.post('/auth/devices', registration)).status;
    }

    const statuses = await Promise.all(Array.from({ length: 4 }, registerInNewSession));

    expect(statuses).toEqual([200, 200, 200, 200]);
  });

  test('revoking a phone ends its access and leaves the others', async () => {
    const { agency, user, phone } = await createPhoneUser();
    const lostPhone = await createDeviceClient(agency, user);

    await phone.delete(`/auth/devices/${lostPhone.deviceId}`);

    expect(await getDeviceAccess(agency, lostPhone)).toEqual(NO_ACCESS);
    expect(await getDeviceAccess(agency, phone)).toEqual(FULL_ACCESS);
  });

  test('revoking a phone closes its socket', async () => {
    const { agency, user, phone } = await createPhoneUser();
    const lostPhone = await createDeviceClient(agency, user);
    const disconnection = once((await connectSocket(lostPhone)).socket, 'disconnect');

    await phone.delete(`/auth/devices/${lostPhone.deviceId}`);

    expect((await disconnection)[0]).toBe('io server disconnect');
  });

  test("a user cannot revoke a colleague's phone", async () => {
    const { agency, phone } = await createPhoneUser();
    const ownerClient = await createUserClient(agency);

    expect((await ownerClient.delete(`/auth/devices/${phone.deviceId}`)).status).toBe(404);
  });

  test('sign-out ends the session, quick sign-in and pushes', async () => {
    const { agency, phone } = await createPhoneUser();

    await phone.post('/auth/logout');

    expect(await getDeviceAccess(agency, phone)).toEqual(NO_ACCESS);
  });

  test('an offline sign-out can finish after its session has expired', async () => {
    const { agency, phone } = await createPhoneUser();
    setCurrentTime(addHours(new Date(), 48));

    await createTestClient().post('/auth/devices/logout', { deviceToken: phone.deviceToken });

    expect(await getDeviceAccess(agency, phone)).toEqual(NO_ACCESS);
  });

  test('reactivation does not restore the access that deactivation ended', async () => {
    const { agency, user, phone } = await createPhoneUser();
    const ownerClient = await createUserClient(agency);

    await ownerClient.patch(`/users/${user.id}`, { active: false });
    await ownerClient.patch(`/users/${user.id}`, { active: true });

    expect(await getDeviceAccess(agency, phone)).toEqual(NO_ACCESS);
  });

  test('an idle timeout ends only the session', async () => {
    const { agency, phone } = await createPhoneUser();

    setCurrentTime(addMinutes(new Date(), 21));

    expect(await getDeviceAccess(agency, phone)).toEqual({ ...FULL_ACCESS, hasSession: false });
  });
});

describe('quick sign-in', () => {
  test.each([
    [30 * 24 - 1, 200],
    [30 * 24 + 1, 401],
  ])('after %i hours it answers %i', async (hourCount, expectedStatus) => {
    const { phone } = await createPhoneUser();

    setCurrentTime(addHours(new Date(), hourCount));

    expect((await logInWithSecret(phone)).status).toBe(expectedStatus);
  });

  test('its session cannot renew it', async () => {
    const { phone } = await createPhoneUser();
    const client = createTestClient((await logInWithSecret(phone)).body.token);

    const response = await client.post('/auth/quick-sign-in', {
      deviceToken: phone.deviceToken,
      name: 'iPhone 15',
    });

    expect(response.body.code).toBe('full_sign_in_required');
  });

  test('turning it off revokes the secret', async () => {
    const { phone } = await createPhoneUser();

    await phone.delete('/auth/quick-sign-in');

    expect((await logInWithSecret(phone)).body.message).toBe('Sign-in failed');
  });

  test('it is refused while the agency is suspended', async () => {
    const { agency, phone } = await createPhoneUser();

    await updateRow('agencies', agency.id, { suspended: true });

    expect((await logInWithSecret(phone)).status).toBe(401);
  });

  test('the device token does not work as its secret', async () => {
    const { phone } = await createPhoneUser();

    expect((await logInWithSecret({ secret: phone.deviceToken })).status).toBe(401);
  });
});
