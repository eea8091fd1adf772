import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns';
import { describe, expect, test } from 'vitest';
import {
  createAgency,
  createAgencyScope,
  createUser,
  listRows,
  runInAgency,
  updateRow,
} from '../../../../test/factories/agencies';
import { runScheduledJob } from '../../../../test/factories/jobs';
import { createNotification, listPushes } from '../../../../test/factories/notifications';
import { createTestAgency, setCurrentTime, setUpTestServer } from '../../../../test/server/harness';
import { notifyUsers } from './notify-users';
import { createReminderJob } from './reminders';

setUpTestServer();

const CONTENT = {
  kind: 'credential_expiry',
  title: 'CPR expires',
  body: 'Grace Kim',
  path: '/credentials',
};

async function getUnreadCount(client) {
  return (await client.get('/home')).body.unreadNotificationCount;
}

describe('notifications', () => {
  test("a client's name is in the app, but not in the push or the stored row", async () => {
    const { agency, ownerClient } = await createTestAgency();

    await createNotification(agency, ownerClient.user, { body: 'Eleanor Vance' });

    expect((await ownerClient.get('/notifications')).body.items[0].body).toBe('Eleanor Vance');
    expect(await listPushes(agency, ownerClient.user)).toMatchObject([
      { title: 'Missed visit', body: 'No one has clocked in for a visit today.' },
    ]);
    expect((await listRows(agency, 'notifications'))[0].body.includes('Vance')).toBe(false);
  });

  test('several notifications for one user make one push', async () => {
    const { agency, ownerClient } = await createTestAgency();
    const userId = ownerClient.user.id;
    const notifications = ['/a', '/b'].map((path) => ({ ...CONTENT, userId, path }));

    await runInAgency(agency, (context) => notifyUsers(context, notifications));

    expect(await listPushes(agency, ownerClient.user)).toMatchObject([
      { body: '2 items need your attention.', path: '/notifications' },
    ]);
  });

  test('a deactivated user gets no push', async () => {
    const agency = await createAgency();
    const user = await createUser(agency, { active: false });

    await createNotification(agency, user);

    expect(await listPushes(agency, user)).toEqual([]);
  });

  test("an owner cannot list or open another user's notification", async () => {
    const { agency, ownerClient, adminClient } = await createTestAgency();
    await createNotification(agency, adminClient.user);
    const [{ id }] = await listRows(agency, 'notifications');

    expect((await ownerClient.get('/notifications')).body.items).toEqual([]);
    expect((await ownerClient.post(`/notifications/${id}/read`)).status).toBe(404);
  });

  test("a demoted user no longer sees the previous role's notifications", async () => {
    const { agency, donClient } = await createTestAgency();
    await createNotification(agency, donClient.user, { kind: 'clinical_alert' });

    await updateRow('users', donClient.user.id, { role: 'staff' });

    expect((await donClient.get('/notifications')).body.items).toEqual([]);
  });

  test("marking all as read clears only the caller's count on Home", async () => {
    const { agency, ownerClient, adminClient } = await createTestAgency();
    await createNotification(agency, ownerClient.user);
    await createNotification(agency, adminClient.user);

    await ownerClient.post('/notifications/read');

    expect([await getUnreadCount(ownerClient), await getUnreadCount(adminClient)]).toEqual([0, 1]);
  });

  test('pages hold each of several simultaneous notifications once', async () => {
    const { agency, ownerClient } = await createTestAgency();
    const notifications = Array(3).fill({ ...CONTENT, userId: ownerClient.user.id });
    await runInAgency(agency, (context) => notifyUsers(context, notifications));

    const { body: firstPage } = await ownerClient.get('/notifications?limit=2');
    const { body: lastPage } = await ownerClient.get(
      `/notifications?cursor=${firstPage.nextCursor}`,
    );

    const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    const expectedIds = (await listRows(agency, 'notifications')).map(({ id }) => id);
    expect(ids.toSorted()).toEqual(expectedIds.toSorted());
  });

  test('a notification is deleted after 90 days', async () => {
    const { agency, ownerClient } = await createTestAgency();
    await createNotification(agency, ownerClient.user, { path: '/old' });
    setCurrentTime(addDays(new Date(), 91));
    await createNotification(agency, ownerClient.user, { path: '/new' });

    await runScheduledJob(agency, 'delete_expired_notifications');

    expect(await listRows(agency, 'notifications')).toMatchObject([{ path: '/new' }]);
  });
});

describe('reminders', () => {
  async function createSubject() {
    const agency = await createAgency({ timezone: 'America/Chicago' });
    const user = await createUser(agency);
    const subject = {
      ...CONTENT,
      subjectId: randomUUID(),
      dueDate: '2027-02-20',
      reminderDays: [30, 7, 0],
      userIds: [user.id],
    };
    return { agency, user, subject };
  }

  /** Returns the number of notifications so far. */
  async function runReminderJob({ agency, subject }, agencyTime, jobName = 'first') {
    setCurrentTime(`${agencyTime}:00-06:00`);
    await createReminderJob(jobName, async () => [subject]).run(createAgencyScope(agency));
    return (await listRows(agency, 'notifications')).length;
  }

  test('a reminder waits for 8 AM agency time', async () => {
    const fixture = await createSubject();

    expect(await runReminderJob(fixture, '2027-02-13T07:59')).toBe(0);
    expect(await runReminderJob(fixture, '2027-02-13T08:00')).toBe(1);
  });

  test('each reminder is sent once, on its day', async () => {
    const fixture = await createSubject();
    const dates = ['01-20', '01-21', '01-22', '02-12', '02-13', '02-19', '02-20', '02-21'];

    const counts = [];
    for (const date of dates) counts.push(await runReminderJob(fixture, `2027-${date}T08:00`));

    expect(counts).toEqual([0, 1, 1, 1, 2, 2, 3, 3]);
  });

  test('after downtime, only the latest missed reminder is sent', async () => {
    const fixture = await createSubject();

    await runReminderJob(fixture, '2027-02-16T14:30');

    expect(await runReminderJob(fixture, '2027-02-17T08:00')).toBe(1);
  });

  test('a subject that was due long ago gets no reminder', async () => {
    expect(await runReminderJob(await createSubject(), '2027-03-01T08:00')).toBe(0);
  });

  test('a new due date restarts the reminders', async () => {
    const fixture = await createSubject();
    await runReminderJob(fixture, '2027-02-13T08:00');

    fixture.subject.dueDate = '2027-03-10';

    expect(await runReminderJob(fixture, '2027-02-14T08:00')).toBe(2);
  });

  test("two jobs' reminders reach a user as one push", async () => {
    const { agency, user, subject } = await createSubject();
    const otherSubject = { ...subject, subjectId: randomUUID(), kind: 'obligation_reminder' };

    await runReminderJob({ agency, subject }, '2027-02-13T08:00', 'first');
    await runReminderJob({ agency, subject: otherSubject }, '2027-02-13T08:00', 'second');

    expect(await listPushes(agency, user)).toMatchObject([{ path: '/notifications' }]);
  });
});
