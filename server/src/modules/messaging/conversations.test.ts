import { describe, expect, test } from 'vitest';
import { createUser, updateRow } from '../../../../test/factories/agencies';
import {
  createDirectConversation,
  createGroupConversation,
  createMessage,
  createNumberedMessages,
  markMessageRead,
} from '../../../../test/factories/messaging';
import { listPushes } from '../../../../test/factories/notifications';
import { connectSocket, createTestAgency, setUpTestServer } from '../../../../test/server/harness';
import { createTestConversation, listPayloads } from '../../../../test/server/messaging-harness';

setUpTestServer();

/** `path` must have a query string. */
async function listAllPages(client, path, field) {
  const values = [];
  let cursor = '';
  do {
    const { body } = await client.get(`${path}&cursor=${cursor}`);
    values.push(...body.items.map((item) => item[field]));
    cursor = body.nextCursor;
  } while (cursor);
  return values;
}

describe('creating a conversation', () => {
  test('gives two people one direct conversation, also when both ask at once', async () => {
    const { adminClient, staffClient } = await createTestAgency();

    const [first, second] = await Promise.all([
      adminClient.post('/conversations', { type: 'direct', memberIds: [staffClient.user.id] }),
      staffClient.post('/conversations', {
        type: 'direct',
        memberIds: [adminClient.user.id.toUpperCase()],
      }),
    ]);

    expect(second.body).toMatchObject({ id: first.body.id, title: 'Marcus Bell' });
  });

  test('emits conversation:new to its members', async () => {
    const { agency, adminClient, staffClient } = await createTestAgency();
    const recipient = await connectSocket(staffClient);

    const { id } = await createDirectConversation(agency, adminClient.user, staffClient.user);

    await expect
      .poll(() => listPayloads(recipient, 'conversation:new'))
      .toMatchObject([{ id, title: 'Marcus Bell' }]);
  });

  test('emits conversation:new to the last of 250 members', async () => {
    const { agency, staffClient } = await createTestAgency();
    const users = await Promise.all(Array.from({ length: 249 }, () => createUser(agency)));
    const recipient = await connectSocket(staffClient);

    await createGroupConversation(agency, [...users, staffClient.user]);

    await expect.poll(() => listPayloads(recipient, 'conversation:new')).toHaveLength(1);
  });

  test('rejects a direct conversation with oneself', async () => {
    const { adminClient } = await createTestAgency();

    const response = await adminClient.post('/conversations', {
      type: 'direct',
      memberIds: [adminClient.user.id],
    });

    expect(response).toMatchObject({ status: 400, body: { message: 'Choose one other person' } });
  });

  test('rejects a group without a name', async () => {
    const { adminClient, staffClient } = await createTestAgency();

    const response = await adminClient.post('/conversations', {
      type: 'group',
      name: ' ',
      memberIds: [staffClient.user.id],
    });

    expect(response).toMatchObject({ status: 400, body: { field: 'name' } });
  });

  test('rejects a deactivated user', async () => {
    const { adminClient, staffClient } = await createTestAgency();
    await updateRow('users', staffClient.user.id, { active: false });

    const response = await adminClient.post('/conversations', {
      type: 'direct',
      memberIds: [staffClient.user.id],
    });

    expect(response).toMatchObject({ status: 400, body: { field: 'memberIds' } });
  });
});

test('contacts are the other active users, by name', async () => {
  const { adminClient, staffClient } = await createTestAgency();
  await updateRow('users', adminClient.user.id, { active: false });

  expect(await listAllPages(staffClient, '/contacts?limit=1', 'displayName')).toEqual([
    'Dana Whitfield',
    'Priya Raman',
  ]);
});

describe('the conversation list', () => {
  test.each([
    ['limit=1', ['Marcus Bell', 'Peña Team', 'Priya Raman']],
    ['filter=unread', ['Marcus Bell', 'Peña Team']],
    ['filter=group', ['Peña Team']],
    ['filter=direct', ['Marcus Bell', 'Priya Raman']],
    ['search=pena', ['Peña Team']],
    ['search=raman', ['Priya Raman']],
  ])('with %s has unread STAT first, then the most recent', async (query, expectedTitles) => {
    const { agency, staffClient, donClient, sendAsAdmin } = await createTestConversation();
    await sendAsAdmin({ stat: true });
    await createDirectConversation(agency, donClient.user, staffClient.user);
    const group = await createGroupConversation(
      agency,
      [donClient.user, staffClient.user],
      'Peña Team',
    );
    await createMessage(agency, group, donClient.user);

    expect(await listAllPages(staffClient, `/conversations?${query}`, 'title')).toEqual(
      expectedTitles,
    );
  });

  test("counts as unread only other members' messages after the read position", async () => {
    const { agency, conversation, staffClient, sendAsAdmin } = await createTestConversation();
    const { message } = await sendAsAdmin();
    await createMessage(agency, conversation, staffClient.user);
    await sendAsAdmin();
    await markMessageRead(agency, message, staffClient.user);
    await createMessage(agency, conversation, staffClient.user, { body: 'On my way' });

    expect((await staffClient.get('/conversations')).body.items).toMatchObject([
      { unreadCount: 1, lastMessage: { body: 'On my way' } },
    ]);
  });
});

describe('history', () => {
  test.each([
    ['limit=2', [5, 4, 3, 2, 1]],
    ['limit=2&afterSequenceNumber=1', [2, 3, 4, 5]],
    ['limit=2&beforeSequenceNumber=4', [3, 2, 1]],
  ])('pages with %s', async (query, expectedNumbers) => {
    const { agency, conversation, adminClient } = await createTestConversation();
    await createNumberedMessages(agency, conversation, adminClient.user, 5);
    const path = `/conversations/${conversation.id}/messages?${query}`;

    expect(await listAllPages(adminClient, path, 'sequenceNumber')).toEqual(expectedNumbers);
  });

  test('is hidden from an owner who is not a member', async () => {
    const { conversation, ownerClient, sendAsAdmin } = await createTestConversation();
    const { message } = await sendAsAdmin();
    const paths = [
      `/conversations/${conversation.id}`,
      `/conversations/${conversation.id}/messages`,
      `/messages/${message.id}/receipts`,
    ];

    const responses = await Promise.all(paths.map((path) => ownerClient.get(path)));

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  });
});

describe('message:read', () => {
  async function readUpTo(...sequenceNumbers) {
    const testConversation = await createTestConversation();
    const { conversation, staffClient, sendAsAdmin } = testConversation;
    await sendAsAdmin();
    const { socket } = await connectSocket(staffClient);
    for (const sequenceNumber of sequenceNumbers) {
      await socket.emitWithAck('message:read', { conversationId: conversation.id, sequenceNumber });
    }
    return testConversation;
  }

  test('is delivered to the sender', async () => {
    const { conversation, staffClient, adminConnection } = await readUpTo(1);

    await expect
      .poll(() => listPayloads(adminConnection, 'message:read'))
      .toEqual([
        { conversationId: conversation.id, userId: staffClient.user.id, sequenceNumber: 1 },
      ]);
  });

  test('never moves the read position back', async () => {
    const { conversation, adminClient, staffClient } = await readUpTo(1, 0);

    expect(
      (await adminClient.get(`/conversations/${conversation.id}/messages`)).body.items,
    ).toMatchObject([{ readBy: [staffClient.user.id] }]);
  });

  test('does not cover messages that are sent later', async () => {
    const { staffClient, sendAsAdmin } = await readUpTo(1000);

    await sendAsAdmin();

    expect((await staffClient.get('/home')).body.unreadMessageCount).toBe(1);
  });
});

describe('a group', () => {
  test('can be renamed by a member', async () => {
    const { conversation, staffClient } = await createTestConversation('group');

    const { body } = await staffClient.patch(`/conversations/${conversation.id}`, {
      name: 'Weekend',
    });

    expect(body).toMatchObject({ name: 'Weekend', title: 'Weekend' });
  });

  test('shows an added member its history as neither unread nor read', async () => {
    const { conversation, adminClient, ownerClient, sendAsAdmin } =
      await createTestConversation('group');
    const { message } = await sendAsAdmin();

    await adminClient.post(`/conversations/${conversation.id}/members`, {
      memberIds: [ownerClient.user.id],
    });

    expect((await ownerClient.get('/conversations')).body.items).toMatchObject([
      { unreadCount: 0, lastMessage: { id: message.id, readBy: [] } },
    ]);
  });

  test('gives a removed member no event, push or history', async () => {
    const { agency, conversation, adminClient, staffClient, sendAsAdmin } =
      await createTestConversation('group');
    const removedMember = await connectSocket(staffClient);
    await adminClient.delete(`/conversations/${conversation.id}/members/${staffClient.user.id}`);

    await sendAsAdmin();

    // Events arrive in order, so the message would have arrived before this conversation.
    const marker = await createDirectConversation(agency, adminClient.user, staffClient.user);
    await expect.poll(() => removedMember.received.at(-1)?.payload.id).toBe(marker.id);
    expect(listPayloads(removedMember, 'message:new')).toEqual([]);
    expect(await listPushes(agency, staffClient.user)).toEqual([]);
    expect((await staffClient.get(`/conversations/${conversation.id}/messages`)).status).toBe(404);
  });
});

test('a direct conversation takes no third member', async () => {
  const { conversation, adminClient, ownerClient } = await createTestConversation();

  const response = await adminClient.post(`/conversations/${conversation.id}/members`, {
    memberIds: [ownerClient.user.id],
  });

  expect(response).toMatchObject({ status: 409, body: { code: 'not_a_group' } });
});
