import { createPageSchema, emptyResponseSchema, idParamsSchema, pageQuerySchema } from '../fields';
import { defineRoute } from '../routes';
import { notificationSchema, pushTokenSchema } from './schemas';

export const notificationRoutes = {
  listNotifications: defineRoute({
    method: 'GET',
    path: '/notifications',
    summary: "List the caller's alerts and reminders, newest first",
    permission: 'account.use',
    resources: ['notifications', 'account'],
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  }),
  markNotificationRead: defineRoute({
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark a notification as read',
    permission: 'account.use',
    resources: ['notifications'],
    params: idParamsSchema,
    response: notificationSchema,
  }),
  markAllNotificationsRead: defineRoute({
    method: 'POST',
    path: '/notifications/read',
    summary: "Mark all of the caller's notifications as read",
    permission: 'account.use',
    resources: ['notifications'],
    response: emptyResponseSchema,
  }),
  registerPushToken: defineRoute({
    method: 'POST',
    path: '/push-tokens',
    summary: "Register this phone's APNs or FCM token, until it signs out",
    permission: 'account.use',
    resources: [],
    body: pushTokenSchema,
    response: emptyResponseSchema,
  }),
};
