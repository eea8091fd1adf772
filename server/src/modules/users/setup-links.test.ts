import { describe, expect, test, vi } from 'vitest';
import { createUser, findLatestMail, listRows } from '../../../../test/factories/agencies';
import { listPushes } from '../../../../test/factories/notifications';
import { buildNewUser, createInvitedUser } from '../../../../test/factories/users';
import {
  createTestAgency,
  createTestClient,
  setUpTestServer,
} from '../../../../test/server/harness';
import { getTestServer } from '../../../../test/support/test-server';
import { RequestError } from '../../infrastructure/errors';

setUpTestServer();

const NEW_PASSWORD = 'copper lantern meadow';

const getSetupToken = (user) => findLatestMail(user.email).setupToken;
const setPassword = (token) =>
  createTestClient().post('/auth/setup', { token, password: NEW_PASSWORD });
const logIn = ({ email }, password = NEW_PASSWORD) =>
  createTestClient().post('/auth/login', { email, password });
const requestReset = ({ email }) => createTestClient().post('/auth/forgot-password', { email });

function rejectNextMail() {
  vi.spyOn(getTestServer().dependencies.mailer, 'sendMail').mockRejectedValueOnce(
    new RequestError(503, 'mail_unavailable', 'SMTP is unavailable'),
  );
}

describe('an invitation', () => {
  test('lets the user choose a password and sign in', async () => {
    const { ownerClient } = await createTestAgency();
    const { body: user } = await ownerClient.post('/users', buildNewUser());

    await setPassword(getSetupToken(user));

    expect(await logIn(user)).toMatchObject({ status: 200, body: { mfaEnrolled: false } });
  });

  test('is rejected for an email in use, in any letter case', async () => {
    const { ownerClient, staffClient } = await createTestAgency();

    const response = await ownerClient.post(
      '/users',
      buildNewUser({ email: staffClient.user.email.toUpperCase() }),
    );

    expect(response).toMatchObject({ status: 409, body: { field: 'email' } });
  });

  test('can be retried after a mail failure', async () => {
    const { ownerClient } = await createTestAgency();
    const newUser = buildNewUser();
    rejectNextMail();

    const responses = [
      await ownerClient.post('/users', newUser),
      await ownerClient.post('/users', newUser),
    ];

    expect(responses).toMatchObject([{ status: 503 }, { status: 200 }]);
  });

  test('is replaced by a resent one', async () => {
    const { agency, ownerClient } = await createTestAgency();
    const user = await createInvitedUser(agency);
    const firstToken = getSetupToken(user);

    await ownerClient.post(`/users/${user.id}/invitation`);

    expect((await setPassword(firstToken)).status).toBe(400);
    expect((await setPassword(getSetupToken(user))).status).toBe(200);
  });

  test('is invalid once revoked', async () => {
    const { agency, ownerClient } = await createTestAgency();
    const user = await createInvitedUser(agency);

    await ownerClient.delete(`/users/${user.id}/invitation`);

    expect((await setPassword(getSetupToken(user))).status).toBe(400);
  });

  test('leaves the list once revoked', async () => {
    const { agency, ownerClient } = await createTestAgency();
    const user = await createInvitedUser(agency, { displayName: 'Nina Patel' });

    await ownerClient.delete(`/users/${user.id}/invitation`);

    expect((await ownerClient.get('/users?search=nina')).body.items).toEqual([]);
  });

  test('cannot be reactivated once revoked', async () => {
    const { agency, ownerClient } = await createTestAgency();
    const user = await createInvitedUser(agency);
    await ownerClient.delete(`/users/${user.id}/invitation`);

    const response = await ownerClient.patch(`/users/${user.id}`, { active: true });

    expect(response.body.code).toBe('invitation_revoked');
  });

  test('releases its email to another agency once revoked', async () => {
    const { agency, ownerClient } = await createTestAgency();
    const { id, email } = await createInvitedUser(agency);
    await ownerClient.delete(`/users/${id}/invitation`);

    const user = await createInvitedUser((await createTestAgency()).agency, { email });
    await setPassword(getSetupToken(user));

    expect((await logIn(user)).status).toBe(200);
  });

  test.each(['POST', 'DELETE'])('rejects %s once it is accepted', async (method) => {
    const { ownerClient } = await createTestAgency();

    const response = await ownerClient.sendRequest(
      method,
      `/users/${ownerClient.user.id}/invitation`,
    );

    expect(response.body.code).toBe('not_invited');
  });
});

describe('a password reset request', () => {
  test('emails nothing to the user', async () => {
    const { staffClient } = await createTestAgency();

    await requestReset(staffClient.user);

    expect(findLatestMail(staffClient.user.email)).toBeUndefined();
  });

  test("moves the user to the top of the owner's list", async () => {
    const { ownerClient, donClient } = await createTestAgency();

    await requestReset(donClient.user);

    expect((await ownerClient.get('/users')).body.items[0]).toMatchObject({
      id: donClient.user.id,
      passwordResetRequestedAt: expect.any(String),
    });
  });

  test('notifies the other owners only', async () => {
    const { agency, ownerClient, adminClient } = await createTestAgency();
    const secondOwner = await createUser(agency, { role: 'owner' });

    await requestReset(secondOwner);

    expect(await listPushes(agency, ownerClient.user)).toMatchObject([
      { path: `/users/${secondOwner.id}` },
    ]);
    expect(await listPushes(agency, secondOwner)).toEqual([]);
    expect(await listPushes(agency, adminClient.user)).toEqual([]);
  });

  test('has the same response for an unknown email', async () => {
    const { staffClient } = await createTestAgency();

    const { status, body } = await requestReset(staffClient.user);

    expect(await requestReset(buildNewUser())).toMatchObject({ status, body });
  });

  test('is recorded once when repeated', async () => {
    const { agency, staffClient } = await createTestAgency();

    await Promise.all([requestReset(staffClient.user), requestReset(staffClient.user)]);

    const events = await listRows(agency, 'auditEvents');
    expect(events.filter(({ action }) => action === 'password_reset_request')).toHaveLength(1);
  });

  test('is throttled after 5 for one email', async () => {
    const user = buildNewUser();

    const responses = await Promise.all(Array.from({ length: 7 }, () => requestReset(user)));

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(2);
  });

  test('stays pending when the reset mail fails', async () => {
    const {
      ownerClient,
      staffClient: { user },
    } = await createTestAgency();
    await requestReset(user);
    rejectNextMail();

    await ownerClient.post(`/users/${user.id}/password-reset`);

    expect((await ownerClient.get(`/users/${user.id}`)).body.passwordResetRequestedAt).toEqual(
      expect.any(String),
    );
  });
});

describe('a password reset', () => {
  async function sendStaffReset() {
    const { agency, ownerClient, staffClient } = await createTestAgency();
    const { user } = staffClient;
    await ownerClient.post(`/users/${user.id}/password-reset`);
    return { agency, ownerClient, staffClient, user, token: getSetupToken(user) };
  }

  test('allows a sign-in after failed attempts have locked the account', async () => {
    const { user, token } = await sendStaffReset();
    await Promise.all(Array.from({ length: 11 }, () => logIn(user, 'a wrong password')));

    await setPassword(token);

    expect((await logIn(user)).status).toBe(200);
  });

  test("ends the user's sessions when it is used", async () => {
    const { staffClient, token } = await sendStaffReset();

    await setPassword(token);

    expect((await staffClient.get('/home')).status).toBe(401);
  });

  test('is invalid once cancelled', async () => {
    const { ownerClient, user, token } = await sendStaffReset();

    await ownerClient.delete(`/users/${user.id}/password-reset`);

    expect((await setPassword(token)).status).toBe(400);
  });

  test('is invalid after a deactivation and a reactivation', async () => {
    const { ownerClient, user, token } = await sendStaffReset();

    await ownerClient.patch(`/users/${user.id}`, { active: false });
    await ownerClient.patch(`/users/${user.id}`, { active: true });

    expect((await setPassword(token)).status).toBe(400);
  });

  test('cannot be sent by an owner to that same owner', async () => {
    const { ownerClient } = await createTestAgency();

    const response = await ownerClient.post(
      `/users/${ownerClient.user.id.toUpperCase()}/password-reset`,
    );

    expect(response.body.code).toBe('own_password_reset');
  });
});
