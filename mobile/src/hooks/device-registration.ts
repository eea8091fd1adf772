import { accountRoutes } from '@hearthline/contracts/auth/account-routes';
import type { DeviceRegistration } from '@hearthline/contracts/auth/account-schemas';
import { notificationRoutes } from '@hearthline/contracts/notifications/routes';
import { useQuery } from '@tanstack/react-query';
import { useAdapters } from '../context/environment';
import { useSession } from '../context/session';
import { ApiError, isTransientError } from '../services/api-client';
import { usePushPermission } from './push';

const MAX_PUSH_TOKEN_RETRY_COUNT = 3;

function shouldRetry(failureCount: number, error: Error): boolean {
  if (isTransientError(error)) return true;
  if (error instanceof ApiError) return false;
  // getToken fails on every call on a phone that has no push service.
  return failureCount < MAX_PUSH_TOKEN_RETRY_COUNT;
}

export function useDeviceIdentity(): DeviceRegistration {
  return { deviceToken: useSession().profile?.deviceToken ?? '', name: useAdapters().deviceName };
}

/** Registers this phone and its push token once per session, retrying until the server answers. */
export function useDeviceRegistration(): void {
  const { apiClient } = useSession();
  const { pushNotifications } = useAdapters();
  const { permission } = usePushPermission();
  const deviceIdentity = useDeviceIdentity();
  useQuery({
    queryKey: ['device-registration', permission],
    async queryFn() {
      // The server stores a push token for the session's device, so the device goes first.
      await apiClient.sendRequest(accountRoutes.registerDevice, { body: deviceIdentity });
      if (permission !== 'granted') return {};
      const pushToken = await pushNotifications.getToken();
      return apiClient.sendRequest(notificationRoutes.registerPushToken, { body: pushToken });
    },
    enabled: permission !== undefined,
    // A failed registration stays stale, so it runs again when the app returns to the foreground.
    staleTime: (query) => (query.state.status === 'success' ? 'static' : 0),
    retry: shouldRetry,
  });
}
