import { addHours, addMinutes, addSeconds } from 'date-fns';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createAgency,
  createUser,
  findLatestMail,
  listRows,
  updateRow,
} from '../../../../test/factories/agencies';
import { createChallengeAnswer } from '../../../../test/factories/auth';
import {
  createTestAgency,
  createTestClient,
  setCurrentTime,
  setUpTestServer,
} from '../../../../test/server/harness';
import { TEST_PASSWORD } from '../../../../test/support/test-password';
import { getTestServer } from '../../../../test/support/test-server';

setUpTestServer();
beforeEach(async () => {
  await getTestServer().dependencies.database.deleteFrom('rateLimits').execute();
});

const SIGN_IN_FAILED = { status: 401, body: { message: 'Sign-in failed' } };
const NO_ACCESS = { status: 403, body: { message: 'No access; contact the provider' } };

const logIn = (email, password = TEST_PASSWORD) =>
  createTestClient().post('/auth/login', { email, password });
const verifyCode = (answer) => createTestClient().post('/auth/mfa/verify', answer);
const resendCode = ({ challengeId }) =>
  createTestClient().post('/auth/mfa/resend', { challengeId });
const createAgencyUser = async (overrides?) => createUser(await createAgency(), overrides);
const withWrongCode = (answer) => ({
  ...answer,
  code: answer.code === '000000' ? '000001' : '000000',
});
const repeatConcurrently = (count, callback) =>
  Promise.all(Array.from({ length: count }, callback));

describe('password step', () => {
  test('matches the email in any letter case', async () => {
    const user = await createAgencyUser();

    expect(await logIn(user.email.toUpperCase())).toMatchObject({
      status: 200,
      body: { mfaEnrolled: true },
    });
  });

  test('rejects a wrong password', async () => {
    const user = await createAgencyUser();

    expect(await logIn(user.email, 'wrong')).toMatchObject(SIGN_IN_FAILED);
  });

  test('rejects an unknown email', async () => {
    expect(await logIn('nobody@agency.example')).toMatchObject(SIGN_IN_FAILED);
  });

  test('rejects a deactivated user', async () => {
    const user = await createAgencyUser({ active: false });

    expect(await logIn(user.email)).toMatchObject(SIGN_IN_FAILED);
  });

  test('refers a user without an agency to the provider', async () => {
    const user = await createAgencyUser();
    await updateRow('users', user.id, { agencyId: null });

    expect(await logIn(user.email)).toMatchObject(NO_ACCESS);
  });

  test('refers a user of a suspended agency to the provider', async () => {
    const user = await createUser(await createAgency({ suspended: true }));

    expect(await logIn(user.email)).toMatchObject(NO_ACCESS);
  });

  test('audits a failed sign-in', async () => {
    const agency = await createAgency();
    const user = await createUser(agency);

    await logIn(user.email, 'wrong');

    expect(await listRows(agency, 'auditEvents')).toMatchObject([
      { action: 'sign_in_failed', userId: user.id },
    ]);
  });

  test('checks only 10 of 20 concurrent passwords for one account', async () => {
    const user = await createAgencyUser();

    const responses = await repeatConcurrently(20, () => logIn(user.email, 'wrong'));

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(10);
  });

  test('checks only 100 passwords from one address across accounts', async () => {
    const responses = await repeatConcurrently(103, (_value, index) =>
      logIn(`user${index}@agency.example`),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(3);
  });
});

describe('second factor', () => {
  test('the emailed code starts a session', async () => {
    const user = await createAgencyUser();

    const { body } = await verifyCode(await createChallengeAnswer(user));

    expect(await createTestClient(body.token).get('/auth/me')).toMatchObject({
      body: { user: { id: user.id } },
    });
  });

  test('verify rejects a user who has not enrolled', async () => {
    const answer = await createChallengeAnswer(await createAgencyUser({ mfaEnrolled: false }));

    expect(await verifyCode(answer)).toMatchObject({
      status: 403,
      body: { code: 'mfa_not_enrolled' },
    });
  });

  test('enrollment is remembered at the next sign-in', async () => {
    const user = await createAgencyUser({ mfaEnrolled: false });

    await createTestClient().post('/auth/mfa/enroll', await createChallengeAnswer(user));

    expect((await logIn(user.email)).body.mfaEnrolled).toBe(true);
  });

  test('a code works once', async () => {
    const answer = await createChallengeAnswer(await createAgencyUser());
    await verifyCode(answer);

    expect(await verifyCode(answer)).toMatchObject(SIGN_IN_FAILED);
  });

  test('a code expires after 10 minutes', async () => {
    const answer = await createChallengeAnswer(await createAgencyUser());

    setCurrentTime(addMinutes(new Date(), 10));

    expect(await verifyCode(answer)).toMatchObject(SIGN_IN_FAILED);
  });

  test('checks only 5 of 20 concurrent wrong codes', async () => {
    const answer = await createChallengeAnswer(await createAgencyUser());

    const responses = await repeatConcurrently(20, () => verifyCode(withWrongCode(answer)));

    expect(responses.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(5);
  });

  test('rejects the right code after 5 wrong ones', async () => {
    const answer = await createChallengeAnswer(await createAgencyUser());
    await repeatConcurrently(5, () => verifyCode(withWrongCode(answer)));

    expect(await verifyCode(answer)).toMatchObject(SIGN_IN_FAILED);
  });

  test('rejects a resend within 30 seconds', async () => {
    const answer = await createChallengeAnswer(await createAgencyUser());

    expect((await resendCode(answer)).status).toBe(429);
  });

  test('a resent code starts a session', async () => {
    const user = await createAgencyUser();
    const answer = await createChallengeAnswer(user);
    setCurrentTime(addSeconds(new Date(), 30));

    await resendCode(answer);

    expect(
      (await verifyCode({ ...answer, code: findLatestMail(user.email).signInCode })).status,
    ).toBe(200);
  });
});

describe('session', () => {
  test('ends at sign-out', async () => {
    const { ownerClient } = await createTestAgency();

    await ownerClient.post('/auth/logout');

    expect((await ownerClient.get('/home')).status).toBe(401);
  });

  test('ends after 20 idle minutes', async () => {
    const { ownerClient } = await createTestAgency();

    setCurrentTime(addMinutes(new Date(), 20));

    expect((await ownerClient.get('/home')).status).toBe(401);
  });

  test('a request restarts the idle timeout', async () => {
    const { ownerClient } = await createTestAgency();
    setCurrentTime(addMinutes(new Date(), 19));
    await ownerClient.get('/auth/me');

    setCurrentTime(addMinutes(new Date(), 19));

    expect((await ownerClient.get('/home')).status).toBe(200);
  });

  test('ends after 12 hours despite activity', async () => {
    const { ownerClient } = await createTestAgency();
    setCurrentTime(addHours(new Date(), 12));
    await getTestServer()
      .dependencies.database.updateTable('sessions')
      .set({ lastSeenAt: new Date() })
      .execute();

    expect((await ownerClient.get('/home')).status).toBe(401);
  });
});

test('enrolling a second factor is audited', async () => {
  const agency = await createAgency();
  const user = await createUser(agency, { mfaEnrolled: false });

  await createTestClient().post('/auth/mfa/enroll', await createChallengeAnswer(user));

  expect(await listRows(agency, 'auditEvents')).toContainEqual(
    expect.objectContaining({ action: 'mfa_enroll', entityId: user.id }),
  );
});
