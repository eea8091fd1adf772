import type { HomeSection } from '@hearthline/contracts/home/schemas';
import type { UserContext } from '../../infrastructure/context';
import { matchVisibleNotifications } from './notification-list';

export function getNotificationsHomeSection(context: UserContext): Promise<HomeSection> {
  return context.database
    .selectFrom('notifications')
    .select(({ fn }) => fn.countAll<number>().as('unreadNotificationCount'))
    .where('readAt', 'is', null)
    .where(matchVisibleNotifications(context))
    .executeTakeFirstOrThrow();
}
