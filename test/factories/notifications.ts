import { notifyUsers } from '@hearthline/server/modules/notifications/notify-users';
import { getTestServer } from '../support/test-server';
import { runInAgency } from './agencies';
import { sendDuePushes } from './jobs';

export function createNotification(agency, user, overrides = {}) {
  const notification = {
    userId: user.id,
    kind: 'missed_visit',
    title: 'Missed visit',
    body: 'Eleanor Vance, 9:00 AM',
    path: '/shifts',
    ...overrides,
  };
  return runInAgency(agency, (context) => notifyUsers(context, [notification]));
}

/** Sends the agency's waiting pushes at once, and returns all that `user` has been sent. */
export async function listPushes(agency, user) {
  await runInAgency(agency, ({ database, now }) =>
    database
      .updateTable('pushDeliveries')
      .set({ nextAttemptAt: now })
      .where('attemptCount', '=', 0)
      .where('nextAttemptAt', '>', now)
      .execute(),
  );
  await sendDuePushes();
  return getTestServer().pushRecorder.pushes.filter(({ userId }) => userId === user.id);
}
