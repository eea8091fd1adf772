import { useEffect, useState, type ReactNode } from 'react';
import { ActionButton } from '../../components/shared/ActionButton';
import { BottomSheet } from '../../components/shared/BottomSheet';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { useUserStore } from '../../context/session';
import { AppText } from '../../design-system/AppText';
import { Column, Row } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';
import { usePushPermission } from '../../hooks/push';

const IS_ANSWERED_KEY = 'isPushExplanationAnswered';

const REASONS = [
  {
    icon: 'alarm-light-outline',
    hue: STATUS_HUES.stat,
    title: 'STAT messages and alerts',
    detail: 'Even when the app is closed.',
  },
  {
    icon: 'calendar-clock-outline',
    hue: STATUS_HUES.expiring,
    title: 'Reminders at 8 AM',
    detail: 'For what’s expiring or coming due.',
  },
  {
    icon: 'shield-lock-outline',
    hue: STATUS_HUES.valid,
    title: 'Private on your lock screen',
    detail: 'No client names or message text.',
  },
] as const;

/** Explains the system's permission prompt, once per user on a phone. */
export function PushPermissionSheet(): ReactNode {
  const userStore = useUserStore();
  const { permission, requestPermission } = usePushPermission();
  const [isAnswered, setIsAnswered] = useState(true);
  useEffect(() => {
    void userStore.getItem(IS_ANSWERED_KEY).then((value) => setIsAnswered(Boolean(value)));
  }, [userStore]);
  if (isAnswered || permission !== 'undetermined') return null;

  function closeSheet(): void {
    setIsAnswered(true);
    void userStore.setItem(IS_ANSWERED_KEY, true);
  }

  function acceptNotifications(): void {
    closeSheet();
    requestPermission();
  }

  return (
    <BottomSheet
      title="Stay reachable"
      onDismiss={closeSheet}
      actions={
        <>
          <ActionButton label="Turn on notifications" onPress={acceptNotifications} />
          <ActionButton label="Not now" variant="text" onPress={closeSheet} />
        </>
      }
    >
      {REASONS.map(({ icon, hue, title, detail }) => (
        <Row key={title} gap="md">
          <TintedIcon name={icon} hue={hue} size="lg" />
          <Column grow gap="xxs">
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="label" color="secondary">
              {detail}
            </AppText>
          </Column>
        </Row>
      ))}
    </BottomSheet>
  );
}
