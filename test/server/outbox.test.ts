import { setTimeout as waitForTimeout } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createProductionEnvironment, startServerProcess } from '../../dev/production-process';
import { startPushGatewayMock } from '../../dev/push-gateway-mock';
import { createSessionToken, updateRow } from '../factories/agencies';
import { PNG_BYTES } from '../factories/files';
import {
  createDirectConversation,
  createNumberedMessages,
  listNumberedBodies,
  listStoredMessages,
} from '../factories/messaging';
import { listPushes } from '../factories/notifications';
import { getTestServer } from '../support/test-server';
import { createTestAgency, setUpTestServer } from './harness';
import { startReceivingPhone, startSendingPhone } from './outbox-phone';

setUpTestServer();

const PHOTO = {
  name: 'wound.png',
  mimeType: 'image/png',
  size: PNG_BYTES.length,
  bytes: PNG_BYTES,
};

/** The staff member's phone, offline, in a conversation with the admin. */
async function createOutboxFixture(phoneOptions?) {
  const { agency, staffClient, adminClient } = await createTestAgency();
  const conversation = await createDirectConversation(agency, staffClient.user, adminClient.user);
  return {
    agency,
    staffClient,
    adminClient,
    conversation,
    phone: startSendingPhone(staffClient, phoneOptions),
    enqueueMessage: ({ outbox }, body, overrides = {}) =>
      outbox.enqueueMessage({ conversationId: conversation.id, body, stat: false, ...overrides }),
    listStoredBodies: async () =>
      (await listStoredMessages(agency, conversation)).map(({ body }) => body),
  };
}

function waitForEmptyOutbox({ storage }) {
  return expect.poll(storage.loadEntries, { timeout: 30_000 }).toEqual([]);
}

function recordSentIds({ socket }) {
  const sentIds = [];
  socket.onAnyOutgoing((_eventName, { clientMessageId }) => sentIds.push(clientMessageId));
  return sentIds;
}

test('ten messages queued before a restart precede an eleventh typed after it', async () => {
  const { staffClient, phone, enqueueMessage, listStoredBodies } = await createOutboxFixture();
  await Promise.all(listNumberedBodies(10).map((body) => enqueueMessage(phone, body)));
  phone.stop();

  const restartedPhone = startSendingPhone(staffClient, { storage: phone.storage });
  restartedPhone.socket.connect();
  await enqueueMessage(restartedPhone, 'Message 11');

  await expect.poll(listStoredBodies).toEqual(listNumberedBodies(11));
});

test('a refused message is marked as such and holds up no other', async () => {
  const { phone, enqueueMessage, listStoredBodies } = await createOutboxFixture();
  await enqueueMessage(phone, 'Refused', { stat: true });
  await enqueueMessage(phone, 'Accepted');

  phone.socket.connect();

  await expect
    .poll(phone.outbox.getEntries)
    .toMatchObject([{ body: 'Refused', refusalMessage: 'not permitted' }]);
  expect(await listStoredBodies()).toEqual(['Accepted']);
});

test('a connection that drops before the acknowledgement gives one row and one push', async () => {
  const { agency, adminClient, phone, enqueueMessage, listStoredBodies } =
    await createOutboxFixture();
  const sentIds = recordSentIds(phone);
  await new Promise((resolve) => phone.socket.connect().once('connect', resolve));
  phone.socket.io.engine.transport.off('packet');
  await enqueueMessage(phone, 'Hello');
  await expect.poll(listStoredBodies).toEqual(['Hello']);

  phone.socket.io.engine.close();

  await waitForEmptyOutbox(phone);
  expect(sentIds).toEqual([sentIds[0], sentIds[0]]);
  expect(await listStoredBodies()).toEqual(['Hello']);
  expect(await listPushes(agency, adminClient.user)).toHaveLength(1);
});

test('an unanswered send times out and is retried with the same id', async () => {
  const { phone, enqueueMessage, listStoredBodies } = await createOutboxFixture();
  const sentIds = recordSentIds(phone);
  await new Promise((resolve) => phone.socket.connect().once('connect', resolve));
  vi.spyOn(phone.socket.io.engine, 'write').mockImplementationOnce(() => undefined);

  await enqueueMessage(phone, 'Hello');

  await waitForEmptyOutbox(phone);
  expect(sentIds).toEqual([sentIds[0], sentIds[0]]);
  expect(await listStoredBodies()).toEqual(['Hello']);
});

test('a message sent as the session ends stays queued for the next session', async () => {
  const { agency, staffClient, phone, enqueueMessage, listStoredBodies } =
    await createOutboxFixture();
  await new Promise((resolve) => phone.socket.connect().once('connect', resolve));
  await updateRow('users', staffClient.user.id, { active: false });
  await enqueueMessage(phone, 'Hello');
  await expect.poll(() => phone.socket.connected).toBe(false);
  await updateRow('users', staffClient.user.id, { active: true });

  const token = await createSessionToken(agency, staffClient.user);
  startSendingPhone({ token }, { storage: phone.storage }).socket.connect();

  await expect.poll(listStoredBodies).toEqual(['Hello']);
});

test('a message that cannot be stored is rejected and not queued', async () => {
  const { phone, enqueueMessage } = await createOutboxFixture();
  vi.spyOn(phone.storage, 'saveEntry').mockRejectedValueOnce(new Error('disk full'));

  await expect(enqueueMessage(phone, 'Hello')).rejects.toThrow('disk full');

  expect(phone.outbox.getEntries()).toEqual([]);
});

test('an attachment whose upload has expired is uploaded again', async () => {
  const { agency, conversation, phone, enqueueMessage } = await createOutboxFixture();
  await enqueueMessage(phone, '', { file: PHOTO });
  const [{ clientMessageId }] = phone.outbox.getEntries();
  phone.outbox.updateEntry(clientMessageId, { attachmentUrl: `/files/${crypto.randomUUID()}` });

  phone.socket.connect();

  await expect
    .poll(() => listStoredMessages(agency, conversation))
    .toMatchObject([{ attachmentName: 'wound.png' }]);
});

test('a recipient who was offline for several pages gets every message once, in order', async () => {
  const { agency, conversation, staffClient, adminClient } = await createOutboxFixture();
  await createNumberedMessages(agency, conversation, staffClient.user, 1);
  const recipient = startReceivingPhone(adminClient, conversation);
  await expect.poll(recipient.listBodies).toEqual(['Message 1']);
  recipient.socket.disconnect();
  await createNumberedMessages(agency, conversation, staffClient.user, 300);

  recipient.socket.connect();

  await expect.poll(recipient.listBodies).toEqual(['Message 1', ...listNumberedBodies(300)]);
});

/** The production entry in a child process, on the test server's database. */
async function startKillableServer() {
  const { databaseName, inbox } = getTestServer();
  const pushGateway = await startPushGatewayMock();
  const environment = createProductionEnvironment(databaseName, {
    smtpUrl: inbox.url,
    pushGatewayUrl: pushGateway.url,
  });

  let serverProcess = await startServerProcess(environment);
  onTestFinished(async () => {
    await serverProcess.stop('SIGKILL');
    await pushGateway.close();
  });
  const { url } = serverProcess;
  return {
    url,
    async killAndRestart() {
      await serverProcess.stop('SIGKILL');
      serverProcess = await startServerProcess({ ...environment, PORT: new URL(url).port });
    },
  };
}

test(
  '1,000 messages arrive once and in order while connections drop and the server restarts',
  { timeout: 480_000 },
  async () => {
    const server = await startKillableServer();
    const fixture = await createOutboxFixture({ serverUrl: server.url });
    const recipient = startReceivingPhone(fixture.adminClient, fixture.conversation, server.url);
    let sender = fixture.phone;
    const faults = {
      dropSender: () => sender.socket.io.engine.close(),
      dropRecipient: () => recipient.socket.io.engine.close(),
      restartApp() {
        sender.stop();
        sender = startSendingPhone(fixture.staffClient, {
          storage: sender.storage,
          serverUrl: server.url,
        });
        sender.socket.connect();
      },
    };
    const bodies = listNumberedBodies(1000);
    const serverRestartIndexes = [30, 70];
    const steps = fc.sample(
      fc.record({ faultName: fc.constantFrom(...Object.keys(faults)), delayMs: fc.nat(10) }),
      { seed: 20270109, numRuns: 100 },
    );
    sender.socket.connect();

    // Each step queues ten messages, and causes its fault while some of them are still being sent.
    for (const [index, { faultName, delayMs }] of steps.entries()) {
      for (const body of bodies.slice(10 * index, 10 * (index + 1)))
        await fixture.enqueueMessage(sender, body);
      await vi.waitUntil(() => sender.outbox.getEntries().length <= 5, {
        interval: 2,
        timeout: 30_000,
      });
      await waitForTimeout(delayMs);
      if (serverRestartIndexes.includes(index)) await server.killAndRestart();
      else faults[faultName]();
    }

    await waitForEmptyOutbox(sender);
    expect(await fixture.listStoredBodies()).toEqual(bodies);
    await expect.poll(recipient.listBodies).toEqual(bodies);
  },
);
