import { addMinutes } from 'date-fns';
import { expect, test, vi } from 'vitest';
import { findLatestMail, listRows, updateRow } from '../../../../test/factories/agencies';
import { runDueJobs, runScheduledJob } from '../../../../test/factories/jobs';
import {
  buildSendRequest,
  leaveGroupConversation,
  markMessageRead,
} from '../../../../test/factories/messaging';
import { listPushes } from '../../../../test/factories/notifications';
import { connectSocket, setCurrentTime, setUpTestServer } from '../../../../test/server/harness';
import { createTestConversation } from '../../../../test/server/messaging-harness';
import { getTestServer } from '../../../../test/support/test-server';

setUpTestServer();

async function sendStat(conversationType?) {
  const testConversation = await createTestConversation(conversationType);
  const { message } = await testConversation.sendAsAdmin({ stat: true });
  return { ...testConversation, message };
}

async function advanceMinutes(agency, minuteCount) {
  for (let minute = 0; minute < minuteCount; minute++) {
    setCurrentTime(addMinutes(new Date(), 1));
    await runScheduledJob(agency, 'send_overdue_stat_reminders');
  }
}

test('STAT from staff is refused, stores nothing and is audited', async () => {
  const { agency, conversation, staffClient } = await createTestConversation();
  const { socket } = await connectSocket(staffClient);

  const acknowledgement = await socket.emitWithAck(
    'message:send',
    buildSendRequest(conversation, { stat: true }),
  );

  expect(acknowledgement).toEqual({ error: { code: 'not_permitted', message: 'not permitted' } });
  expect(await listRows(agency, 'messages')).toEqual([]);
  expect(await listRows(agency, 'auditEvents')).toContainEqual(
    expect.objectContaining({ action: 'access_denied', entityId: 'message:send' }),
  );
});

test('STAT from an admin who was demoted while connected is refused', async () => {
  const { adminClient, sendAsAdmin } = await createTestConversation();
  await updateRow('users', adminClient.user.id, { role: 'staff' });

  expect((await sendAsAdmin({ stat: true })).error.code).toBe('not_permitted');
});

test('a demoted admin’s retry of a delivered STAT is acknowledged', async () => {
  const { adminClient, message, sendAsAdmin } = await sendStat();
  await updateRow('users', adminClient.user.id, { role: 'staff' });

  expect(await sendAsAdmin({ stat: true, clientMessageId: message.clientMessageId })).toEqual({
    message,
  });
});

test('STAT that no active user would receive is refused', async () => {
  const { staffClient, sendAsAdmin } = await createTestConversation();
  await updateRow('users', staffClient.user.id, { active: false });

  expect((await sendAsAdmin({ stat: true })).error.code).toBe('no_recipients');
});

test('its push has high priority, no group and no message text', async () => {
  const { agency, staffClient } = await sendStat();

  expect(await listPushes(agency, staffClient.user)).toMatchObject([
    {
      title: 'STAT from Marcus Bell',
      body: 'Open to read it now.',
      priority: 'high',
      threadId: null,
    },
  ]);
});

test('it is counted and listed on Home', async () => {
  const { conversation, staffClient } = await sendStat();

  expect((await staffClient.get('/home')).body).toMatchObject({
    unreadStatCount: 1,
    attentionItems: [{ kind: 'stat_message', path: `/conversations/${conversation.id}` }],
  });
});

test('reading the conversation leaves it pinned', async () => {
  const { conversation, staffClient, message } = await sendStat();
  const { socket } = await connectSocket(staffClient);

  await socket.emitWithAck('message:read', { conversationId: conversation.id, sequenceNumber: 1 });

  expect((await staffClient.get(`/conversations/${conversation.id}`)).body).toMatchObject({
    unreadCount: 0,
    pinnedMessages: [{ id: message.id, readBy: [] }],
  });
});

test('Mark read unpins it for that recipient only', async () => {
  const { agency, staffClient, donClient, message } = await sendStat('group');

  await markMessageRead(agency, message, staffClient.user);

  expect((await staffClient.get('/home')).body.unreadStatCount).toBe(0);
  expect((await donClient.get('/home')).body.unreadStatCount).toBe(1);
});

test('the sender sees who has read it and when', async () => {
  const { agency, adminClient, staffClient, message } = await sendStat('group');
  await markMessageRead(agency, message, staffClient.user);

  expect((await adminClient.get(`/messages/${message.id}/receipts`)).body).toMatchObject({
    isRepeating: true,
    recipients: [
      { displayName: 'Grace Kim', hasRead: true, readAt: expect.any(String) },
      { displayName: 'Priya Raman', hasRead: false, readAt: null },
    ],
  });
});

test.each([
  [1, 1],
  [2, 2],
])('after %i minutes the job queue has sent %i pushes', async (minuteCount, expectedCount) => {
  const { agency, staffClient } = await sendStat();
  setCurrentTime(addMinutes(new Date(), minuteCount));

  await runDueJobs();

  expect(await listPushes(agency, staffClient.user)).toHaveLength(expectedCount);
});

test.each([
  ['direct', 10],
  ['group', 2],
])('in a %s conversation its push repeats %i times', async (type, repeatCount) => {
  const { agency, staffClient } = await sendStat(type);

  await advanceMinutes(agency, 25);

  expect(await listPushes(agency, staffClient.user)).toHaveLength(1 + repeatCount);
});

test.each([
  ['marks it read', ({ agency, message }, user) => markMessageRead(agency, message, user)],
  [
    'leaves the group',
    ({ agency, conversation }, user) => leaveGroupConversation(agency, conversation, user),
  ],
])('a recipient who %s gets no repeat and no email', async (_name, performAction) => {
  const sentStat = await sendStat('group');
  const { agency, staffClient } = sentStat;
  await performAction(sentStat, staffClient.user);

  await advanceMinutes(agency, 6);

  expect(await listPushes(agency, staffClient.user)).toHaveLength(1);
  expect(findLatestMail(staffClient.user.email)).toBeUndefined();
});

test('the sender can stop the repeats', async () => {
  const { agency, adminClient, staffClient, message } = await sendStat();

  await adminClient.post(`/messages/${message.id}/stop-repeats`);

  await advanceMinutes(agency, 3);
  expect(await listPushes(agency, staffClient.user)).toHaveLength(1);
});

test('a recipient cannot stop the repeats', async () => {
  const { staffClient, message } = await sendStat();

  expect((await staffClient.post(`/messages/${message.id}/stop-repeats`)).status).toBe(403);
});

test('an email without its text or the group name follows after 5 minutes', async () => {
  const { agency, staffClient } = await sendStat('group');
  await advanceMinutes(agency, 4);
  expect(findLatestMail(staffClient.user.email)).toBeUndefined();

  await advanceMinutes(agency, 1);

  const { subject, text } = findLatestMail(staffClient.user.email);
  expect(subject).toBe('You have an unread STAT message');
  expect(text).not.toMatch(/Vance|On-Call/);
});

test('the email is sent once', async () => {
  const { agency, staffClient } = await sendStat();
  await advanceMinutes(agency, 5);
  const firstMail = findLatestMail(staffClient.user.email);

  await advanceMinutes(agency, 5);

  expect(findLatestMail(staffClient.user.email)).toBe(firstMail);
});

test('an email that fails is retried', async () => {
  const { agency, staffClient } = await sendStat();
  vi.spyOn(getTestServer().dependencies.mailer, 'sendMail').mockRejectedValueOnce(
    new Error('SMTP connection refused'),
  );
  await advanceMinutes(agency, 5);
  expect(findLatestMail(staffClient.user.email)).toBeUndefined();

  await advanceMinutes(agency, 2);

  expect(findLatestMail(staffClient.user.email)).toBeDefined();
});
