import { accountRoutes } from '@hearthline/contracts/auth/account-routes';
import { formatDate } from '@hearthline/contracts/format';
import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';
import { RecordRow } from '../../components/shared/RecordRow';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { useAdapters } from '../../context/environment';
import { useFeedback } from '../../context/feedback';
import { useSessionManager } from '../../context/session';
import { useApiMutation } from '../../hooks/api';
import { useDeviceIdentity } from '../../hooks/device-registration';
import { useQuickSignInExpiry } from '../../hooks/quick-sign-in';
import { useIsOffline } from '../../services/connectivity';

export function QuickSignInRow(): ReactNode {
  const sessionManager = useSessionManager();
  const { showSuccess, showError } = useFeedback();
  const isAvailable = useAdapters().biometricStorage.isAvailable();
  const isOffline = useIsOffline();
  const deviceIdentity = useDeviceIdentity();
  const expiresAt = useQuickSignInExpiry();

  const disable = useApiMutation(accountRoutes.disableQuickSignIn, {
    successMessage: expiresAt && 'Quick sign-in is off',
    onSuccess: () => sessionManager.saveQuickSignIn(null),
  });
  const enable = useApiMutation(accountRoutes.enableQuickSignIn, {
    async onSuccess(grant) {
      try {
        await sessionManager.saveQuickSignIn(grant);
        showSuccess('Quick sign-in is on');
      } catch {
        showError('Your face or fingerprint wasn’t confirmed, so quick sign-in is still off.');
        disable.submit({});
      }
    },
  });

  const hint = isAvailable
    ? 'Use your face or fingerprint'
    : 'Needs a face or fingerprint set up on this phone';
  return (
    <RecordRow
      leading={<TintedIcon name="fingerprint" />}
      title="Quick sign-in"
      subtitle={expiresAt ? `On until ${formatDate(expiresAt, 'monthDay')}` : hint}
      action={
        <Switch
          accessibilityLabel="Quick sign-in"
          value={expiresAt !== undefined}
          disabled={
            isOffline || enable.isPending || disable.isPending || !(isAvailable || expiresAt)
          }
          onValueChange={(isOn) =>
            isOn ? enable.submit({ body: deviceIdentity }) : disable.submit({})
          }
        />
      }
    />
  );
}
