import { notificationRoutes } from '@hearthline/contracts/notifications/routes';
import { runAgencyTransaction } from '../../infrastructure/database/transactions';
import {
  handleRoute,
  handleRouteWithoutTransaction,
} from '../../infrastructure/http/route-handlers';
import type { ServerModule } from '../../infrastructure/server-module';
import {
  deleteExpiredNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from './notification-list';
import { deleteExpiredReminders } from './reminders';

export const notificationsModule: ServerModule = {
  routeHandlers: [
    handleRoute(notificationRoutes.listNotifications, (context, { query }) =>
      listNotifications(context, query),
    ),
    handleRoute(notificationRoutes.markNotificationRead, (context, { params }) =>
      markNotificationRead(context, params.id),
    ),
    handleRoute(notificationRoutes.markAllNotificationsRead, async (context) => {
      await markAllNotificationsRead(context);
      return {};
    }),
    handleRouteWithoutTransaction(notificationRoutes.registerPushToken, (scope, { body }) =>
      runAgencyTransaction(scope, async (context) => {
        await scope.dependencies.pushSender.register(context, body);
        return {};
      }),
    ),
  ],
  scheduledJobs: [
    {
      name: 'delete_expired_notifications',
      schedule: '43 7 * * *',
      run: (scope) =>
        runAgencyTransaction(scope, async (context) => {
          await deleteExpiredNotifications(context);
          await deleteExpiredReminders(context);
        }),
    },
  ],
};
