import type { ReactNode } from 'react';
import { RecordRow } from '../../components/shared/RecordRow';
import { RowButton } from '../../components/shared/RowButton';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { useAdapters } from '../../context/environment';
import { STATUS_HUES } from '../../design-system/status-hues';
import { usePushPermission } from '../../hooks/push';

export function PushPermissionRow(): ReactNode {
  const { pushNotifications } = useAdapters();
  const { permission = 'granted', requestPermission } = usePushPermission();
  if (permission === 'granted') {
    return (
      <RecordRow
        leading={<TintedIcon name="bell-outline" />}
        title="Notifications"
        subtitle="On for this phone"
        onPress={pushNotifications.openSettings}
      />
    );
  }
  return (
    <RecordRow
      leading={<TintedIcon name="bell-off-outline" hue={STATUS_HUES.pending} />}
      title="Notifications are off"
      subtitle="You could miss a STAT message"
      edgeHue={STATUS_HUES.pending}
      action={
        <RowButton
          label="Turn on"
          accessibilityLabel="Turn on notifications"
          onPress={requestPermission}
        />
      }
    />
  );
}
