import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { AccountContext } from '../../context/account';
import { FeedbackProvider } from '../../context/feedback';
import { MessagingProvider } from '../../context/messaging';
import { UserStoreContext, useSession } from '../../context/session';
import { SocketProvider } from '../../context/socket';
import { useDeviceRegistration } from '../../hooks/device-registration';
import { useHeartbeat } from '../../hooks/heartbeat';
import { useNotificationTaps } from '../../hooks/push';
import { PushPermissionSheet } from '../../screens/notifications/PushPermissionSheet';
import { AccessibilityLayer } from '../shared/ModalPortal';
import { PrivacyCover } from './PrivacyCover';

function SessionScreens(): ReactNode {
  useHeartbeat();
  useDeviceRegistration();
  useNotificationTaps();
  // Sheets render at the nearest host, so this one gives them the session's contexts.
  return (
    <Portal.Host>
      <AccessibilityLayer>
        <Stack screenOptions={{ headerShown: false }} />
      </AccessibilityLayer>
      <PushPermissionSheet />
    </Portal.Host>
  );
}

export function SignedInLayout(): ReactNode {
  const { session, profile } = useSession();
  if (!session || !profile) return null;
  return (
    <QueryClientProvider client={session.queryClient}>
      <AccountContext value={profile.account}>
        <UserStoreContext value={session.userStore}>
          {/* A dialog or snackbar can name a client, so it must close with the session. */}
          <FeedbackProvider>
            <SocketProvider token={profile.token} queryGate={session.queryGate}>
              <MessagingProvider>
                <SessionScreens />
              </MessagingProvider>
            </SocketProvider>
          </FeedbackProvider>
          <PrivacyCover />
        </UserStoreContext>
      </AccountContext>
    </QueryClientProvider>
  );
}
