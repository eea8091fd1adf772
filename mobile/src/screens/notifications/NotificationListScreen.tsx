import { formatNumber, formatRelativeDate } from '@hearthline/contracts/format';
import { notificationRoutes } from '@hearthline/contracts/notifications/routes';
import type { ReactNode } from 'react';
import { goHome } from '../../components/navigation/actions';
import { RowGroup } from '../../components/shared/ContentCard';
import { RecordList } from '../../components/shared/RecordList';
import { RoundButton } from '../../components/shared/RoundButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { useAgencyToday } from '../../context/account';
import { useApiList, useApiMutation } from '../../hooks/api';
import { useHome } from '../../hooks/home';
import { usePushPermission } from '../../hooks/push';
import { NotificationRow } from './NotificationRow';
import { PushPermissionRow } from './PushPermissionRow';

export function NotificationListScreen(): ReactNode {
  const today = useAgencyToday();
  const { permission = 'granted' } = usePushPermission();
  const query = useApiList(notificationRoutes.listNotifications, { query: {} });
  const unreadCount = useHome().data?.unreadNotificationCount ?? 0;
  const markAllRead = useApiMutation(notificationRoutes.markAllNotificationsRead, {
    successMessage: 'All marked as read',
  });

  return (
    <ScreenLayout
      title="Notifications"
      subtitle={unreadCount > 0 ? `${formatNumber(unreadCount)} unread` : undefined}
      headerActions={
        unreadCount > 0 && (
          <RoundButton
            icon="check-all"
            label="Mark all as read"
            requiresConnection
            disabled={markAllRead.isPending}
            onPress={() => markAllRead.submit({})}
          />
        )
      }
    >
      <RecordList
        query={query}
        header={
          permission !== 'granted' && (
            <RowGroup>
              <PushPermissionRow />
            </RowGroup>
          )
        }
        getSection={({ createdAt }) => ({ title: formatRelativeDate(createdAt, today) })}
        renderRow={(notification) => <NotificationRow notification={notification} />}
        emptyState={{
          icon: 'bell-check-outline',
          title: 'You’re all caught up',
          hint: 'Your alerts and reminders will be kept here.',
          action: { label: 'Go to Home', variant: 'tonal', onPress: goHome },
        }}
      />
    </ScreenLayout>
  );
}
