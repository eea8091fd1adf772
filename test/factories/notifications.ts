import { notifyUsers } from '@hearthline/server/modules/notifications/notify-users';
import { sendDeliveries } from '@hearthline/server/modules/notifications/push-deliveries';
import { getTestServer } from '../support/test-server';
import { createAgencyScope, runInAgency } from './agencies';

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
  const deliveries = await runInAgency(agency, ({ database, now }) =>
    database
      .updateTable('pushDeliveries')
      .set({ nextAttemptAt: now })
      .where('attemptCount', '=', 0)
      .returning('id')
      .execute(),
  );
  for (const { id } of deliveries) await sendDeliveries(createAgencyScope(agency), [id]);
  return getTestServer().pushRecorder.pushes.filter(({ userId }) => userId === user.id);
}
