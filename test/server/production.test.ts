import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { startSmtpInbox } from '../../dev/inbox/smtp-inbox';
import {
  createProductionEnvironment,
  runOperatorCommand,
  startServerProcess,
} from '../../dev/production-process';
import { startPushGatewayMock } from '../../dev/push-gateway-mock';
import { createApiClient } from '../support/api-client';
import { TEST_PASSWORD } from '../support/test-password';
import { connectSocket } from './harness';

const inbox = await startSmtpInbox();
const pushGateway = await startPushGatewayMock();
let databaseName;
let environment;

beforeAll(async () => {
  databaseName = await createTemporaryDatabase();
  environment = createProductionEnvironment(databaseName, {
    smtpUrl: inbox.url,
    pushGatewayUrl: pushGateway.url,
  });
});
afterAll(() => Promise.all([inbox.close(), pushGateway.close(), dropDatabase(databaseName)]));

function createAgency(email, { timezone = 'America/Chicago', settings = {} } = {}) {
  const options = [
    '--name',
    'Pecan Grove',
    '--state',
    'TX',
    '--timezone',
    timezone,
    '--owner-email',
    email,
    '--owner-name',
    'Alex Moreno',
  ];
  return runOperatorCommand({ ...environment, ...settings }, ['create-agency', ...options]);
}

async function startServerWithOwner(email) {
  const server = await startServerProcess(environment);
  onTestFinished(() => server.stop());
  await createAgency(email);
  const client = createApiClient(server.url);
  await client.post('/auth/setup', {
    token: inbox.findLatestMail(email).setupToken,
    password: TEST_PASSWORD,
  });
  const { body: challenge } = await client.post('/auth/login', { email, password: TEST_PASSWORD });
  const { body: session } = await client.post('/auth/mfa/enroll', {
    ...challenge,
    code: inbox.findLatestMail(email).signInCode,
  });
  return { server, session };
}

test('the built server and create-agency take a new owner to Home', async () => {
  const { server, session } = await startServerWithOwner('first@agency.example');

  expect(await createApiClient(server.url, session.token).get('/home')).toMatchObject({
    body: { shiftCount: 0, fillRate: null },
  });
});

test('SIGTERM ends the process cleanly while a socket is open', async () => {
  const { server, session } = await startServerWithOwner('second@agency.example');
  await connectSocket(session, server.url);

  expect(await server.stop('SIGTERM')).toBe(0);
});

test('keys that cannot read the database are refused by name', async () => {
  await createAgency('third@agency.example');
  const settings = { ENCRYPTION_KEYS: randomBytes(32).toString('base64') };

  await expect(createAgency('fourth@agency.example', { settings })).rejects.toThrow(
    'ENCRYPTION_KEYS lacks the key',
  );
});

test('create-agency names an invalid option', async () => {
  await expect(createAgency('fifth@agency.example', { timezone: 'Central' })).rejects.toThrow(
    '--timezone: must be an IANA name',
  );
});
