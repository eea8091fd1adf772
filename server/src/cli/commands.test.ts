import { expect, test } from 'vitest';
import { createAgency, findLatestMail } from '../../../test/factories/agencies';
import { createInvitedUser } from '../../../test/factories/users';
import {
  connectSocket,
  createTestAgency,
  createTestClient,
  setUpTestServer,
} from '../../../test/server/harness';
import { runCommand } from '../../../test/server/operator';
import { TEST_PASSWORD } from '../../../test/support/test-password';

setUpTestServer();

test("list-agencies prints an agency's status, user count and owner", async () => {
  const { agency, ownerClient } = await createTestAgency();

  const lines = (await runCommand(['list-agencies'])).split('\n');

  expect(lines.map((line) => line.split(/ {2,}/))).toContainEqual([
    agency.id,
    agency.name,
    'TX',
    'America/Chicago',
    'active',
    '4',
    ownerClient.user.email,
  ]);
});

test('suspend-agency ends access on requests and open sockets', async () => {
  const { agency, ownerClient } = await createTestAgency();
  const { socket } = await connectSocket(ownerClient);

  await runCommand(['suspend-agency', '--agency-id', agency.id]);

  expect((await ownerClient.get('/home')).status).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);
});

test('resume-agency restores access', async () => {
  const { agency, ownerClient } = await createTestAgency({ suspended: true });

  await runCommand(['resume-agency', '--agency-id', agency.id]);

  expect((await ownerClient.get('/home')).status).toBe(200);
});

test('reset-password emails the only owner a link that sets a password', async () => {
  const { email } = (await createTestAgency()).ownerClient.user;

  await runCommand(['reset-password', '--email', email.toUpperCase()]);

  const body = { token: findLatestMail(email).setupToken, password: TEST_PASSWORD };
  expect((await createTestClient().post('/auth/setup', body)).status).toBe(200);
});

test('reset-password sends a new invitation to an owner without a password', async () => {
  const { email } = await createInvitedUser(await createAgency(), { role: 'owner' });
  const firstMail = findLatestMail(email);

  await runCommand(['reset-password', '--email', email]);

  expect(findLatestMail(email).subject).toBe(firstMail.subject);
  expect(findLatestMail(email).setupToken).not.toBe(firstMail.setupToken);
});

test('reset-password names an unknown email', async () => {
  await expect(runCommand(['reset-password', '--email', 'unknown@agency.example'])).rejects.toThrow(
    'no agency has the user unknown@agency.example',
  );
});
