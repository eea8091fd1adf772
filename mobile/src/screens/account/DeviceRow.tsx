import { accountRoutes } from '@hearthline/contracts/auth/account-routes';
import type { Device } from '@hearthline/contracts/auth/account-schemas';
import { formatDateTime } from '@hearthline/contracts/format';
import type { ReactNode } from 'react';
import { RecordRow } from '../../components/shared/RecordRow';
import { RowButton } from '../../components/shared/RowButton';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { useAdapters } from '../../context/environment';
import { useFeedback } from '../../context/feedback';
import { STATUS_HUES } from '../../design-system/status-hues';
import { useApiMutation } from '../../hooks/api';

export function DeviceRow({ device }: { device: Device }): ReactNode {
  const name = device.name ?? 'Unknown device';
  const { deviceName } = useAdapters();
  const { confirmAction } = useFeedback();
  const revoke = useApiMutation(accountRoutes.revokeDevice, {
    successMessage: `${name} signed out`,
  });

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Sign out ${name}?`,
      message: `It loses access at once and stops getting notifications.${
        device.hasQuickSignIn ? ' Its quick sign-in is turned off.' : ''
      }`,
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) revoke.submit({ params: { id: device.id } });
  }

  if (device.isCurrent) {
    return (
      <RecordRow
        leading={<TintedIcon name="cellphone-check" hue={STATUS_HUES.valid} />}
        title={deviceName}
        subtitle="This phone"
      />
    );
  }
  return (
    <RecordRow
      leading={<TintedIcon name="cellphone" hue={STATUS_HUES.inactive} />}
      title={name}
      subtitle={`Used ${formatDateTime(device.lastSeenAt)}`}
      action={
        <RowButton
          label="Sign out"
          accessibilityLabel={`Sign out ${name}`}
          hue="red"
          requiresConnection
          isPending={revoke.isPending}
          onPress={confirmRevocation}
        />
      }
    />
  );
}
