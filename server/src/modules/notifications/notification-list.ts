import { idSchema, instantSchema, type Page, type PageQuery } from '@hearthline/contracts/fields';
import {
  NOTIFICATION_KINDS,
  NOTIFICATION_PERMISSIONS,
  type NotificationKind,
  type UserNotification,
} from '@hearthline/contracts/notifications/schemas';
import { subDays } from 'date-fns';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import { z } from 'zod';
import { isPermitted, type AgencyContext, type UserContext } from '../../infrastructure/context';
import { buildPage, decodeCursor } from '../../infrastructure/database/pagination';
import type { Notifications } from '../../infrastructure/database/schema.generated';
import { NotFoundError } from '../../infrastructure/errors';
import { publishChange } from '../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../audit/service';

const RETENTION_DAYS = 90;

const sortKeySchema = z.tuple([instantSchema, idSchema]);

/** The caller's notifications, of the kinds that the caller's current role allows. */
export function matchVisibleNotifications(context: UserContext): RawBuilder<boolean> {
  const kinds = NOTIFICATION_KINDS.filter((kind) =>
    isPermitted(context, NOTIFICATION_PERMISSIONS[kind]),
  );
  return sql<boolean>`user_id = ${context.user.id} and kind = any(${kinds}::text[])`;
}

function toNotification(
  { cipher }: AgencyContext,
  { id, kind, title, body, path, createdAt, readAt }: Selectable<Notifications>,
): UserNotification {
  return {
    id,
    kind: kind as NotificationKind,
    title: cipher.decryptText(title),
    body: cipher.decryptText(body),
    path,
    createdAt,
    readAt,
  };
}

export async function listNotifications(
  context: UserContext,
  { cursor, limit }: PageQuery,
): Promise<Page<UserNotification>> {
  const [createdAt, id] = decodeCursor(cursor, sortKeySchema) ?? [];
  const rows = await context.database
    .selectFrom('notifications')
    .selectAll()
    .where(matchVisibleNotifications(context))
    .$if(id !== undefined, (query) =>
      query.where(sql<boolean>`(created_at, id) < (${createdAt}, ${id})`),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const notifications = rows.map((row) => toNotification(context, row));
  return buildPage(notifications, limit, (last) => [last.createdAt, last.id]);
}

function recordRead(context: UserContext, entityId?: string): void {
  recordAuditEvent(context, { action: 'mark_read', entity: 'notification', entityId });
  publishChange(context, 'notifications', [context.user.id]);
}

export async function markNotificationRead(
  context: UserContext,
  notificationId: string,
): Promise<UserNotification> {
  const row = await context.database
    .updateTable('notifications')
    .set({ readAt: sql`coalesce(read_at, ${context.now})` })
    .where('id', '=', notificationId)
    .where(matchVisibleNotifications(context))
    .returningAll()
    .executeTakeFirst();
  if (!row) throw new NotFoundError('Notification');
  recordRead(context, notificationId);
  return toNotification(context, row);
}

export async function markAllNotificationsRead(context: UserContext): Promise<void> {
  await context.database
    .updateTable('notifications')
    .set({ readAt: context.now })
    .where('readAt', 'is', null)
    .where(matchVisibleNotifications(context))
    .execute();
  recordRead(context);
}

export async function deleteExpiredNotifications({ database, now }: AgencyContext): Promise<void> {
  await database
    .deleteFrom('notifications')
    .where('createdAt', '<', subDays(now, RETENTION_DAYS).toISOString())
    .execute();
}
