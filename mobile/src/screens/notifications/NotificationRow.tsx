import { formatTime } from '@hearthline/contracts/format';
import { notificationRoutes } from '@hearthline/contracts/notifications/routes';
import type {
  NotificationKind,
  UserNotification,
} from '@hearthline/contracts/notifications/schemas';
import { memo, type ReactNode } from 'react';
import { openPath } from '../../components/navigation/open-path';
import { RecordRow } from '../../components/shared/RecordRow';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { AppText } from '../../design-system/AppText';
import type { IconName } from '../../design-system/Icon';
import type { Hue } from '../../design-system/palette';
import { STATUS_HUES } from '../../design-system/status-hues';
import { useApiMutation } from '../../hooks/api';
import { useIsOffline } from '../../services/connectivity';

// One kind of reminder covers both an upcoming and a missed date, so it takes neither one's hue.
const REMINDER_HUE: Hue = 'indigo';

const KIND_APPEARANCES: Record<NotificationKind, { icon: IconName; hue: Hue }> = {
  missed_visit: { icon: 'calendar-remove-outline', hue: STATUS_HUES.missed_visit },
  clinical_alert: { icon: 'alert-outline', hue: STATUS_HUES.high },
  credential_expiry: { icon: 'card-account-details-outline', hue: REMINDER_HUE },
  own_credential_expiry: { icon: 'card-account-details-outline', hue: REMINDER_HUE },
  credential_submitted: { icon: 'card-account-details-outline', hue: STATUS_HUES.pending },
  credential_reviewed: { icon: 'card-account-details-outline', hue: STATUS_HUES.low },
  obligation_reminder: { icon: 'clipboard-clock-outline', hue: REMINDER_HUE },
  password_reset_request: { icon: 'lock-reset', hue: STATUS_HUES.pending },
  sync_failed: { icon: 'sync-alert', hue: STATUS_HUES.failed },
};

export const NotificationRow = memo(function NotificationRow({
  notification: { id, kind, title, body, path, createdAt, readAt },
}: {
  notification: UserNotification;
}): ReactNode {
  const isOffline = useIsOffline();
  const markRead = useApiMutation(notificationRoutes.markNotificationRead);
  const { icon, hue } = KIND_APPEARANCES[kind];
  const status = `${readAt ? '' : 'New · '}${formatTime(createdAt)}`;

  function openNotification(): void {
    if (!readAt && !isOffline) markRead.submit({ params: { id } });
    openPath(path);
  }

  return (
    <RecordRow
      leading={<TintedIcon name={icon} hue={readAt ? STATUS_HUES.archived : hue} />}
      title={title}
      subtitle={body}
      edgeHue={readAt ? undefined : hue}
      accessibilityDetail={status}
      onPress={openNotification}
    >
      <AppText variant="caption" color={readAt ? 'secondary' : 'indigo'}>
        {status}
      </AppText>
    </RecordRow>
  );
});
