import { differenceInMinutes, subMinutes } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { listRows, runInAgency, updateRow } from '../../../../test/factories/agencies';
import { buildSendRequest, runAsMember } from '../../../../test/factories/messaging';
import { listPushes } from '../../../../test/factories/notifications';
import { connectSocket, setUpTestServer } from '../../../../test/server/harness';
import { createTestConversation, listPayloads } from '../../../../test/server/messaging-harness';
import { waitForBlockedQueries } from '../../../../test/server/resilience/production-harness';
import { addMembers, removeMember } from './conversations';

setUpTestServer();

function setIdleMinutes(agency, user, idleMinutes) {
  return runInAgency(agency, ({ database, now }) =>
    database
      .updateTable('sessions')
      .set({ lastSeenAt: subMinutes(now, idleMinutes) })
      .where('userId', '=', user.id)
      .execute(),
  );
}

describe.each([
  ['sign-out', ({ staffClient }) => staffClient.post('/auth/logout')],
  ['deactivation', ({ staffClient }) => updateRow('users', staffClient.user.id, { active: false })],
  ['an idle timeout', ({ agency, staffClient }) => setIdleMinutes(agency, staffClient.user, 21)],
])('an open socket after %s', (_name, endSession) => {
  test('receives nothing more and is closed', async () => {
    const testConversation = await createTestConversation();
    const recipient = await connectSocket(testConversation.staffClient);
    await endSession(testConversation);

    await testConversation.sendAsAdmin();

    await expect.poll(() => recipient.socket.connected).toBe(false);
    expect(listPayloads(recipient, 'message:new')).toEqual([]);
  });

  test('cannot send', async () => {
    const testConversation = await createTestConversation();
    const { socket } = await connectSocket(testConversation.staffClient);
    await endSession(testConversation);

    socket.emit('message:send', buildSendRequest(testConversation.conversation));

    await expect.poll(() => socket.connected).toBe(false);
    expect(await listRows(testConversation.agency, 'messages')).toEqual([]);
  });
});

test('a socket of a suspended agency cannot send', async () => {
  const { agency, conversation, adminConnection } = await createTestConversation();
  await updateRow('agencies', agency.id, { suspended: true });

  adminConnection.socket.emit('message:send', buildSendRequest(conversation));

  await expect.poll(() => adminConnection.socket.connected).toBe(false);
  expect(await listRows(agency, 'messages')).toEqual([]);
});

test('sending postpones the idle timeout', async () => {
  const { agency, adminClient, sendAsAdmin } = await createTestConversation();
  await setIdleMinutes(agency, adminClient.user, 15);

  const { message } = await sendAsAdmin();

  const session = (await listRows(agency, 'sessions')).find(
    ({ userId }) => userId === message.senderId,
  );
  expect(differenceInMinutes(message.sentAt, session.lastSeenAt)).toBe(0);
});

describe('a send that waits for a change of members', () => {
  /** Commits `changeMembers` while the admin's send waits for its lock. */
  async function sendDuringChange({ agency, donClient, sendAsAdmin }, changeMembers) {
    let acknowledgement;
    await runAsMember(agency, donClient.user, async (context) => {
      await changeMembers(context);
      acknowledgement = sendAsAdmin();
      await waitForBlockedQueries(1);
    });
    return acknowledgement;
  }

  test('is refused if the sender was removed', async () => {
    const group = await createTestConversation('group');

    const { error } = await sendDuringChange(group, (context) =>
      removeMember(context, group.conversation.id, group.adminClient.user.id),
    );

    expect(error.code).toBe('not_found');
  });

  test('gives a removed member no push', async () => {
    const group = await createTestConversation('group');

    await sendDuringChange(group, (context) =>
      removeMember(context, group.conversation.id, group.staffClient.user.id),
    );

    expect(await listPushes(group.agency, group.staffClient.user)).toEqual([]);
  });

  test('reaches an added member', async () => {
    const group = await createTestConversation('group');
    const owner = await connectSocket(group.ownerClient);

    const { message } = await sendDuringChange(group, (context) =>
      addMembers(context, group.conversation.id, [group.ownerClient.user.id]),
    );

    await expect.poll(() => listPayloads(owner, 'message:new')).toEqual([message]);
  });
});
