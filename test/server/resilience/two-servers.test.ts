import { setTimeout as delay } from 'node:timers/promises';
import { startJobRunner } from '@hearthline/server/infrastructure/jobs/runner';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { listRows } from '../../factories/agencies';
import { createNote } from '../../factories/clinical';
import { PNG_BYTES, uploadTestFile } from '../../factories/files';
import {
  buildSendRequest,
  createDirectConversation,
  createNumberedMessages,
} from '../../factories/messaging';
import { TEST_PASSWORD } from '../../support/test-password';
import { getTestServer } from '../../support/test-server';
import { connectSocket, createTestAgency, setCurrentTime } from '../harness';
import { listPayloads } from '../messaging-harness';
import { registerPhone, setUpDeployment, waitUntilPassing } from './production-harness';

const deployment = setUpDeployment();

describe('two built servers on one database', () => {
  let firstServer;
  let secondServer;

  beforeAll(async () => {
    [firstServer, secondServer] = await Promise.all([
      deployment.startProcess(),
      deployment.startProcess(),
    ]);
    return () => Promise.all([firstServer.stop(), secondServer.stop()]);
  });

  test('messages sent to both servers at once reach both sockets in one order', async () => {
    const { agency, adminClient, staffClient } = await createTestAgency();
    const conversation = await createDirectConversation(agency, adminClient.user, staffClient.user);
    const connections = [
      await connectSocket(adminClient, firstServer.url),
      await connectSocket(staffClient, secondServer.url),
    ];
    const sequenceNumbers = Array.from({ length: 20 }, (_value, index) => index + 1);

    for (const number of sequenceNumbers) {
      connections[number % 2].socket.emit('message:send', buildSendRequest(conversation));
    }

    for (const connection of connections) {
      await waitUntilPassing(() => {
        const messages = listPayloads(connection, 'message:new');
        expect(messages.map((message) => message.sequenceNumber)).toEqual(sequenceNumbers);
      });
    }
  });

  test('a change on one server is announced by the other', async () => {
    const { ownerClient, adminClient } = await createTestAgency();
    const connection = await connectSocket(adminClient, secondServer.url);

    await firstServer.createClient(ownerClient).post('/clients', { name: 'Opal Greer' });

    await waitUntilPassing(() =>
      expect(listPayloads(connection, 'resource:changed')).toContainEqual({
        resource: 'directory',
      }),
    );
  });

  test('a deactivation on one server closes the socket on the other', async () => {
    const { ownerClient, staffClient } = await createTestAgency();
    const { socket } = await connectSocket(staffClient, secondServer.url);

    await firstServer
      .createClient(ownerClient)
      .patch(`/users/${staffClient.user.id}`, { active: false });

    await waitUntilPassing(() => expect(socket.connected).toBe(false));
  });

  test('a sign-out on one server ends the session on the other', async () => {
    const { ownerClient } = await createTestAgency();
    await secondServer.createClient(ownerClient).get('/home');

    await firstServer.createClient(ownerClient).post('/auth/logout');

    expect(await secondServer.createClient(ownerClient).get('/home')).toMatchObject({
      status: 401,
    });
  });

  test('failed sign-ins on both servers count toward one limit', async () => {
    const { email } = (await createTestAgency()).staffClient.user;
    const clients = [firstServer.createClient(), secondServer.createClient()];
    await Promise.all(
      Array.from({ length: 10 }, (_value, index) =>
        clients[index % 2].post('/auth/login', { email, password: 'not the password' }),
      ),
    );

    const response = await clients[0].post('/auth/login', { email, password: TEST_PASSWORD });

    expect(response).toMatchObject({ status: 429, body: { code: 'too_many_attempts' } });
  });

  test('a file uploaded to one server downloads from the other', async () => {
    const { ownerClient } = await createTestAgency();
    const { body: file } = await uploadTestFile(firstServer.createClient(ownerClient));

    const response = await secondServer.createClient(ownerClient).get(file.url);

    expect(response.body).toEqual(PNG_BYTES);
  });

  test('each push is sent once', async () => {
    const { agency, adminClient, staffClient } = await createTestAgency();
    const conversation = await createDirectConversation(agency, adminClient.user, staffClient.user);
    const listPushes = await registerPhone(deployment, firstServer.createClient(staffClient));

    await createNumberedMessages(agency, conversation, adminClient.user, 20);

    await waitUntilPassing(async () =>
      expect(await listRows(agency, 'pushDeliveries')).toEqual([]),
    );
    expect(listPushes()).toHaveLength(20);
  });

  test('each note is scored once', async () => {
    const { agency } = await createTestAgency();

    await Promise.all(Array.from({ length: 12 }, () => createNote(agency)));

    await waitUntilPassing(async () => {
      const notes = await listRows(agency, 'notes');
      expect(notes.filter(({ status }) => status === 'scored')).toHaveLength(12);
    });
    expect(deployment.modelServer.noteTexts).toHaveLength(12);
  });
});

// In process, because only a faked clock reaches a tick without a wait of up to a minute.
test('two job runners run a scheduled job once per tick', async () => {
  const { agency } = await createTestAgency();
  const job = { name: 'count_ticks', schedule: '* * * * *', run: vi.fn() };
  const countRuns = () =>
    job.run.mock.calls.filter(([scope]) => scope.agency.id === agency.id).length;
  const startRunner = () => startJobRunner(getTestServer().dependencies, [], [job]);
  setCurrentTime('2100-01-01T11:59:59.900Z');
  const runners = await Promise.all([startRunner(), startRunner()]);

  vi.setSystemTime('2100-01-01T12:00:00.100Z');
  await waitUntilPassing(() => expect(countRuns()).toBeGreaterThan(0));
  // Time for a duplicate, which would follow the other runner's 100 ms timer.
  await delay(300);
  await Promise.all(runners.map((runner) => runner.stop()));

  expect(countRuns()).toBe(1);
});
