import { addHours } from 'date-fns';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createSessionToken, listRows, updateRow } from '../../../../test/factories/agencies';
import {
  buildSendRequest,
  createDirectConversation,
  listNumberedBodies,
} from '../../../../test/factories/messaging';
import { listPushes } from '../../../../test/factories/notifications';
import { connectSocket, setCurrentTime, setUpTestServer } from '../../../../test/server/harness';
import {
  createTestConversation,
  listPayloads,
  startAdditionalServer,
} from '../../../../test/server/messaging-harness';

setUpTestServer();

async function listSendAuditEvents(agency) {
  return (await listRows(agency, 'auditEvents')).filter(({ action }) => action === 'send');
}

test('a recipient receives the acknowledged message', async () => {
  const { staffClient, sendAsAdmin } = await createTestConversation();
  const recipient = await connectSocket(staffClient);

  const { message } = await sendAsAdmin({ body: 'Can you take the 10:30?' });

  expect(message).toMatchObject({
    sequenceNumber: 1,
    senderName: 'Marcus Bell',
    body: 'Can you take the 10:30?',
  });
  await expect.poll(() => listPayloads(recipient, 'message:new')).toEqual([message]);
});

test('messages emitted without waiting for acknowledgements keep their order', async () => {
  const { sendAsAdmin } = await createTestConversation();

  const acknowledgements = await Promise.all(
    listNumberedBodies(20).map((body) => sendAsAdmin({ body })),
  );

  expect(acknowledgements.map(({ message }) => `Message ${message.sequenceNumber}`)).toEqual(
    listNumberedBodies(20),
  );
});

test('an ordinary message sends a normal-priority push, grouped by conversation, without its text', async () => {
  const { agency, conversation, staffClient, sendAsAdmin } = await createTestConversation();

  await sendAsAdmin();

  expect(await listPushes(agency, staffClient.user)).toMatchObject([
    { title: 'Marcus Bell', body: 'New message', priority: 'normal', threadId: conversation.id },
  ]);
});

test('the history has the message as it was acknowledged', async () => {
  const { conversation, staffClient, sendAsAdmin } = await createTestConversation();
  const { message } = await sendAsAdmin();

  const { body } = await staffClient.get(`/conversations/${conversation.id}/messages`);

  expect(body.items).toEqual([message]);
});

test('a send is audited', async () => {
  const { agency, conversation, adminClient, sendAsAdmin } = await createTestConversation();

  const { message } = await sendAsAdmin();

  expect(await listSendAuditEvents(agency)).toMatchObject([
    {
      userId: adminClient.user.id,
      entityId: message.id,
      details: { conversationId: conversation.id, stat: false },
    },
  ]);
});

test('the sender gets no push', async () => {
  const { agency, adminClient, sendAsAdmin } = await createTestConversation();

  await sendAsAdmin();

  expect(await listPushes(agency, adminClient.user)).toEqual([]);
});

test('a deactivated member gets no push', async () => {
  const { agency, staffClient, sendAsAdmin } = await createTestConversation('group');
  await updateRow('users', staffClient.user.id, { active: false });

  await sendAsAdmin();

  expect(await listPushes(agency, staffClient.user)).toEqual([]);
});

describe('a repeated clientMessageId', () => {
  test('sent from two sockets at once gives one row, one push and one id', async () => {
    const { agency, conversation, adminClient, staffClient } = await createTestConversation();
    const connections = [await connectSocket(adminClient), await connectSocket(adminClient)];
    const request = buildSendRequest(conversation);

    const [first, second] = await Promise.all(
      connections.map(({ socket }) => socket.emitWithAck('message:send', request)),
    );

    expect(second.message.id).toBe(first.message.id);
    expect(await listRows(agency, 'messages')).toHaveLength(1);
    expect(await listPushes(agency, staffClient.user)).toHaveLength(1);
  });

  test('sent to a restarted server an hour later gives one row, one push and one id', async () => {
    const { agency, conversation, adminClient, staffClient, sendAsAdmin } =
      await createTestConversation();
    const request = buildSendRequest(conversation);
    const first = await sendAsAdmin(request);
    const restartedServer = await startAdditionalServer();
    onTestFinished(restartedServer.close);
    setCurrentTime(addHours(new Date(), 1));
    const token = await createSessionToken(agency, adminClient.user);
    const { socket } = await connectSocket({ token }, restartedServer.url);

    const second = await socket.emitWithAck('message:send', request);

    expect(second.message.id).toBe(first.message.id);
    expect(await listRows(agency, 'messages')).toHaveLength(1);
    expect(await listPushes(agency, staffClient.user)).toHaveLength(1);
  });

  test('is audited once', async () => {
    const { agency, sendAsAdmin } = await createTestConversation();
    await sendAsAdmin({ clientMessageId: 'repeated' });
    await sendAsAdmin({ clientMessageId: 'repeated' });

    expect(await listSendAuditEvents(agency)).toHaveLength(1);
  });

  test('sent to two conversations at once gives one message', async () => {
    const { agency, adminClient, donClient, sendAsAdmin } = await createTestConversation();
    const otherConversation = await createDirectConversation(
      agency,
      adminClient.user,
      donClient.user,
    );
    const { socket } = await connectSocket(adminClient);
    const request = buildSendRequest(otherConversation);

    const [first, second] = await Promise.all([
      sendAsAdmin({ clientMessageId: request.clientMessageId, stat: true }),
      socket.emitWithAck('message:send', { ...request, stat: true }),
    ]);

    expect(second.message.id).toBe(first.message.id);
  });

  test('leaves no gap in the sequence numbers', async () => {
    const { sendAsAdmin } = await createTestConversation();
    await sendAsAdmin({ clientMessageId: 'repeated' });
    await sendAsAdmin({ clientMessageId: 'repeated' });

    expect((await sendAsAdmin()).message.sequenceNumber).toBe(2);
  });

  test('from another sender is a new message', async () => {
    const { conversation, staffClient, sendAsAdmin } = await createTestConversation();
    const request = buildSendRequest(conversation);
    await sendAsAdmin(request);
    const { socket } = await connectSocket(staffClient);

    expect((await socket.emitWithAck('message:send', request)).message.sequenceNumber).toBe(2);
  });
});

describe('a refused send', () => {
  test.each([
    ['an empty body', { body: ' \n ' }, 'Type a message or attach a file'],
    ['10,001 characters', { body: 'a'.repeat(10_001) }, 'Use 10,000 characters or fewer'],
    [
      'an external attachment',
      { attachmentUrl: 'https://files.example/a.pdf' },
      'Use a url from POST /files',
    ],
  ])('names the cause of %s', async (_name, overrides, expectedMessage) => {
    const { sendAsAdmin } = await createTestConversation();

    expect(await sendAsAdmin(overrides)).toMatchObject({
      error: { code: 'invalid_request', message: expectedMessage },
    });
  });

  test('without a payload or a callback leaves the socket usable', async () => {
    const { adminConnection, sendAsAdmin } = await createTestConversation();

    adminConnection.socket.emit('message:send').emit('message:read', null);

    expect(await sendAsAdmin()).toHaveProperty('message.sequenceNumber', 1);
  });

  test('tells an owner who is not a member that the conversation does not exist', async () => {
    const { conversation, ownerClient } = await createTestConversation();
    const { socket } = await connectSocket(ownerClient);

    const { error } = await socket.emitWithAck('message:send', buildSendRequest(conversation));

    expect(error.code).toBe('not_found');
  });
});
