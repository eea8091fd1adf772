import { z } from 'zod';
import type { Permission } from '../permissions';

export const NOTIFICATION_KINDS = [
  'missed_visit',
  'clinical_alert',
  'credential_expiry',
  'own_credential_expiry',
  'credential_submitted',
  'credential_reviewed',
  'obligation_reminder',
  'password_reset_request',
  'sync_failed',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** Checked on every read, so a demoted user no longer sees the previous role's notifications. */
export const NOTIFICATION_PERMISSIONS: Record<NotificationKind, Permission> = {
  missed_visit: 'shifts.manage',
  clinical_alert: 'clinical.manage',
  credential_expiry: 'credentials.manage',
  own_credential_expiry: 'credentials.own',
  credential_submitted: 'credentials.manage',
  credential_reviewed: 'credentials.own',
  obligation_reminder: 'compliance.manage',
  password_reset_request: 'users.manage',
  sync_failed: 'directory.edit',
};

export const notificationSchema = z.object({
  id: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  title: z.string(),
  body: z.string(),
  path: z.string().describe('The app screen that the notification opens'),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});
export type UserNotification = z.infer<typeof notificationSchema>;

export const pushTokenSchema = z.object({
  token: z.string().regex(/^[!-~]{1,1024}$/, 'Use 1 to 1,024 printable ASCII characters'),
  platform: z.enum(['ios', 'android']),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

export type PushPriority = 'normal' | 'high';

/** The phone creates these channels, and the server names one in each Android push. */
export const ANDROID_CHANNEL_IDS: Record<PushPriority, string> = {
  normal: 'general',
  high: 'stat',
};
