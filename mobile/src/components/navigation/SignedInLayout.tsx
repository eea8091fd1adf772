import { authRoutes } from '@hearthline/contracts/auth/routes';
import type { Session } from '@hearthline/contracts/auth/schemas';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { AccountContext } from '../../context/account';
import { MessagingProvider } from '../../context/messaging';
import { useSession } from '../../context/session';
import { SocketProvider } from '../../context/socket';
import { useApiQuery } from '../../hooks/api';

const HEARTBEAT_INTERVAL_MS = 60_000;

function SessionScreens({ session }: { session: Session }): ReactNode {
  const { data: account = session } = useApiQuery(
    authRoutes.getAccount,
    {},
    { refetchInterval: HEARTBEAT_INTERVAL_MS },
  );
  return (
    <AccountContext value={account}>
      <SocketProvider token={session.token}>
        <MessagingProvider>
          {/* Sheets render at the nearest host, so this one gives them the contexts above. */}
          <Portal.Host>
            <Stack screenOptions={{ headerShown: false }} />
          </Portal.Host>
        </MessagingProvider>
      </SocketProvider>
    </AccountContext>
  );
}

export function SignedInLayout(): ReactNode {
  const { session } = useSession();
  return session && <SessionScreens key={session.user.id} session={session} />;
}
