import { RESOURCE_CHANGED_EVENT, type ResourceChange } from '@hearthline/contracts/realtime';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { io, type Socket } from 'socket.io-client';
import { getResourceFilters, refetchAfterEvent } from '../services/query-invalidation';
import { QUERY_GATE_TIMEOUT_MS, type QueryGate } from '../services/query-gate';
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
  queryGate,
  children,
}: PropsWithChildren<{ token: string | null; queryGate: QueryGate }>): ReactNode {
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
    // A session that was opened offline gets its token from its first request.
    const timer = setTimeout(queryGate.open, token ? QUERY_GATE_TIMEOUT_MS : 0);
    return () => clearTimeout(timer);
  }, [queryGate, token]);

  useEffect(() => {
    if (!token) return undefined;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    const handleConnect = (): void => {
      // Changes made while the socket was closed were not reported.
      if (queryGate.isOpen()) refetchAfterEvent(queryClient);
      else queryGate.open();
    };
    const handleChange = ({ resource }: ResourceChange): void =>
      refetchAfterEvent(queryClient, getResourceFilters([resource]));
    const handleDisconnect = (reason: Socket.DisconnectReason): void => {
      if (reason === 'io server disconnect') expireSession();
    };
    // Socket.IO retries by itself after a transport error, but not after the server's refusal.
    const handleConnectError = (error: Error): void => {
      queryGate.open();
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
  }, [socket, token, queryClient, queryGate, expireSession]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}
