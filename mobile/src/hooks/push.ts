import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { openPath } from '../components/navigation/open-path';
import { useAdapters } from '../context/environment';
import { useSessionManager } from '../context/session';
import type { PushPermission } from '../device/push-notifications';

interface PushPermissionState {
  permission: PushPermission | undefined;
  /** Shows the system's prompt, or its settings once the prompt has been declined. */
  requestPermission(): void;
}

/** Read again whenever the app returns to the foreground, as it does from the system's settings. */
export function usePushPermission(): PushPermissionState {
  const { pushNotifications } = useAdapters();
  const { data: permission, refetch } = useQuery({
    queryKey: ['push-permission'],
    queryFn: pushNotifications.getPermission,
    refetchOnWindowFocus: 'always',
  });
  const { mutate } = useMutation({
    mutationFn: (): Promise<unknown> =>
      permission === 'denied'
        ? pushNotifications.openSettings()
        : pushNotifications.requestPermission(),
    onSettled: () => refetch(),
  });
  return { permission, requestPermission: () => mutate() };
}

/** Opens a tapped notification's screen. A tap without a session stays pending until sign-in. */
export function useNotificationTaps(): void {
  const { pushNotifications } = useAdapters();
  const sessionManager = useSessionManager();
  useEffect(() => {
    function openTappedPath(): void {
      // The tap that resumes the app can arrive before the app state changes.
      const path = sessionManager.enforceTimeout() && pushNotifications.takeTappedPath();
      if (path) openPath(path);
    }
    openTappedPath();
    return pushNotifications.addTapListener(openTappedPath);
  }, [pushNotifications, sessionManager]);
}
