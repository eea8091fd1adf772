import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import { expect, test } from 'vitest';
import { findLatestMail } from '../../../../test/factories/agencies';
import { createTestClient, setCurrentTime, setUpTestServer } from '../../../../test/server/harness';
import { TEST_PASSWORD } from '../../../../test/support/test-password';
import { getTestServer } from '../../../../test/support/test-server';
import { onboardAgency } from '../../cli/create-agency';

setUpTestServer();

async function inviteOwner() {
  const email = `${randomUUID()}@agency.example`;
  await onboardAgency(getTestServer().dependencies, {
    name: 'Pecan Grove Home Care',
    state: 'TX',
    timezone: 'America/Chicago',
    ownerEmail: email,
    ownerName: 'Dana Whitfield',
  });
  return { email, token: findLatestMail(email).setupToken };
}

const setPassword = (token, password = TEST_PASSWORD) =>
  createTestClient().post('/auth/setup', { token, password });

test('an invited owner sets a password and must then enroll a second factor', async () => {
  const { email, token } = await inviteOwner();

  await setPassword(token);

  const response = await createTestClient().post('/auth/login', { email, password: TEST_PASSWORD });
  expect(response).toMatchObject({ status: 200, body: { mfaEnrolled: false } });
});

test('an invitation works once, also when used concurrently', async () => {
  const { token } = await inviteOwner();

  const responses = await Promise.all([setPassword(token), setPassword(token)]);

  expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 400]);
});

test('an invitation expires after 7 days', async () => {
  const { token } = await inviteOwner();

  setCurrentTime(addHours(new Date(), 7 * 24));

  expect(await setPassword(token)).toMatchObject({ status: 400, body: { field: 'token' } });
});

test.each([
  'short',
  'Password1234!',
  'passwordpassword',
  '123456789012',
  'aaaaaaaaaaaa',
  'x1y2z'.repeat(26),
])('rejects the password %s', async (password) => {
  const { token } = await inviteOwner();

  expect(await setPassword(token, password)).toMatchObject({
    status: 400,
    body: { field: 'password' },
  });
});

test('a rejected password leaves the invitation usable', async () => {
  const { token } = await inviteOwner();
  await setPassword(token, 'Password1234!');

  expect((await setPassword(token)).status).toBe(200);
});
