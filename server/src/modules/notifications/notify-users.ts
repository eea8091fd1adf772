import { formatCount } from '@hearthline/contracts/format';
import type { NotificationKind } from '@hearthline/contracts/notifications/schemas';
import { iterateBatches } from '../../infrastructure/batches';
import { groupBy } from '../../infrastructure/collections';
import type { AgencyContext } from '../../infrastructure/context';
import type { PushContent } from '../../infrastructure/push-sender';
import { publishChange } from '../../infrastructure/realtime/changes';
import { enqueuePushes, type AddressedPush } from './push-deliveries';

export interface NewNotification {
  userId: string;
  kind: NotificationKind;
  /** `title` and `body` are stored encrypted and shown in the app only; they may name a client. */
  title: string;
  body: string;
  /** The app screen to open. Not encrypted: ids only. */
  path: string;
}

/** A push's text depends on the kind alone, so it cannot name a client. */
const PUSH_TEMPLATES: Record<NotificationKind, Omit<PushContent, 'path'>> = {
  missed_visit: {
    title: 'Missed visit',
    body: 'No one has clocked in for a visit today.',
    priority: 'high',
  },
  clinical_alert: {
    title: 'Clinical alert',
    body: 'A high-severity alert needs your review.',
    priority: 'high',
  },
  credential_expiry: {
    title: 'Credential reminder',
    body: 'A credential is due for renewal.',
    priority: 'normal',
  },
  own_credential_expiry: {
    title: 'Credential reminder',
    body: 'One of your credentials is due for renewal.',
    priority: 'normal',
  },
  credential_submitted: {
    title: 'Credential to review',
    body: 'A credential is waiting for approval.',
    priority: 'normal',
  },
  credential_reviewed: {
    title: 'Credential reviewed',
    body: 'A credential you submitted was reviewed.',
    priority: 'normal',
  },
  obligation_reminder: {
    title: 'Compliance reminder',
    body: 'An obligation needs your attention.',
    priority: 'normal',
  },
  password_reset_request: {
    title: 'Password reset request',
    body: 'Someone on your team can’t sign in.',
    priority: 'normal',
  },
  sync_failed: {
    title: 'Directory sync failed',
    body: 'The latest sync didn’t finish. Nothing was changed.',
    priority: 'normal',
  },
};

/** `notifications` belong to one user. The first one's kind gives the title and the priority. */
function buildUserPush(notifications: NewNotification[]): AddressedPush[] {
  const [first] = notifications;
  if (!first) return [];
  const push = { ...PUSH_TEMPLATES[first.kind], userId: first.userId, path: first.path };
  if (notifications.length === 1) return [push];

  const hasOnePath = notifications.every(({ path }) => path === first.path);
  const body = `${formatCount(notifications.length, 'item')} need your attention.`;
  return [{ ...push, body, path: hasOnePath ? first.path : '/notifications' }];
}

/** Stores the notifications, and sends each of their users one push after commit. */
export async function notifyUsers(
  context: AgencyContext,
  notifications: NewNotification[],
  pushOptions: { isReminder?: boolean } = {},
): Promise<void> {
  if (notifications.length === 0) return;
  const { database, cipher, now } = context;
  for await (const batch of iterateBatches(notifications)) {
    const rows = batch.map(({ userId, kind, title, body, path }) => ({
      userId,
      kind,
      title: cipher.encryptText(title),
      body: cipher.encryptText(body),
      path,
      createdAt: now,
    }));
    await database.insertInto('notifications').values(rows).execute();
  }

  const notificationsByUserId = groupBy(notifications, ({ userId }) => userId);
  // Concurrent reminder jobs upsert the same users' rows; one order prevents a deadlock.
  const userIds = [...notificationsByUserId.keys()].sort();
  const pushes = userIds.flatMap((userId) =>
    buildUserPush(notificationsByUserId.get(userId) ?? []),
  );
  enqueuePushes(context, pushes, pushOptions);
  publishChange(context, 'notifications', userIds);
}
