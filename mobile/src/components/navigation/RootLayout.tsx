import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useAdapters } from '../../context/environment';
import { FeedbackProvider } from '../../context/feedback';
import { SessionProvider, useSession } from '../../context/session';
import { AppThemeProvider } from '../../design-system/AppThemeProvider';
import { usePendingLink } from '../../hooks/pending-link';
import { createQueryClient } from '../../services/query-client';

function RootStack(): ReactNode {
  const isSignedIn = useSession().session !== null;
  const { protectAppSwitcher } = useAdapters();
  useEffect(hideSplashScreen, []);
  useEffect(() => void protectAppSwitcher(), [protectAppSwitcher]);
  usePendingLink();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
        <Stack.Screen name="sign-in-code" />
        <Stack.Screen name="forgot-password" />
      </Stack.Protected>
      <Stack.Screen name="setup" />
    </Stack>
  );
}

export function RootLayout(): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppThemeProvider>
          <QueryClientProvider client={queryClient}>
            <FeedbackProvider>
              <SessionProvider>
                <RootStack />
              </SessionProvider>
            </FeedbackProvider>
          </QueryClientProvider>
        </AppThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
