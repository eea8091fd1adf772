import { RESOURCE_CHANGED_EVENT, type ResourceChange } from '@hearthline/contracts/realtime';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { io, type Socket } from 'socket.io-client';
import { invalidateResources, refreshQueries } from '../services/query-client';
import { useEnvironment } from './environment';
import { useSession } from './session';
import { useRequiredContext } from './use-required-context';

const REFUSED_RETRY_DELAY_MS = 2000;

const SocketContext = createContext<Socket | null>(null);

export function useSocket(): Socket {
  return useRequiredContext(SocketContext, 'SocketContext');
}

/** Keeps one socket open for the session, and refetches what the server reports as changed. */
export function SocketProvider({
  token,
  children,
}: PropsWithChildren<{ token: string | null }>): ReactNode {
  const { apiUrl } = useEnvironment();
  const { expireSession } = useSession();
  const queryClient = useQueryClient();
  const socket = useMemo(
    () =>
      io(apiUrl, {
        transports: ['websocket'],
        auth: { token },
        autoConnect: false,
        forceNew: true,
      }),
    [apiUrl, token],
  );

  useEffect(() => {
    if (!token) return undefined;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    // Changes made while the socket was closed were not reported.
    const handleConnect = (): void => void refreshQueries(queryClient);
    const handleChange = ({ resource }: ResourceChange): void =>
      void invalidateResources(queryClient, [resource]);
    const handleDisconnect = (reason: Socket.DisconnectReason): void => {
      if (reason === 'io server disconnect') expireSession();
    };
    // Socket.IO retries by itself after a transport error, but not after the server's refusal.
    const handleConnectError = (error: Error): void => {
      if (error.message === 'unauthenticated') expireSession();
      else if (!socket.active)
        retryTimer = setTimeout(() => socket.connect(), REFUSED_RETRY_DELAY_MS);
    };

    socket.on('connect', handleConnect).on(RESOURCE_CHANGED_EVENT, handleChange);
    socket.on('disconnect', handleDisconnect).on('connect_error', handleConnectError);
    socket.connect();
    return () => {
      clearTimeout(retryTimer);
      socket.off('connect', handleConnect).off(RESOURCE_CHANGED_EVENT, handleChange);
      socket.off('disconnect', handleDisconnect).off('connect_error', handleConnectError);
      socket.disconnect();
    };
  }, [socket, token, queryClient, expireSession]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}
