import { authRoutes } from '@hearthline/contracts/auth/routes';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession, useSessionManager } from '../context/session';
import { useSocket } from '../context/socket';
import { monitorConnectivity } from '../services/connectivity';
import { refreshQueries } from '../services/query-invalidation';

const HEARTBEAT_INTERVAL_MS = 60_000;
const HEARTBEAT_QUERY_KEY = ['heartbeat'];

/** Keeps the session alive and the account current, and detects a lost or restored connection. */
export function useHeartbeat(): void {
  const { apiClient } = useSession();
  const sessionManager = useSessionManager();
  const queryClient = useQueryClient();
  const socket = useSocket();
  useQuery({
    queryKey: HEARTBEAT_QUERY_KEY,
    async queryFn() {
      await sessionManager.updateAccount(await apiClient.sendRequest(authRoutes.getAccount, {}));
      return null;
    },
    meta: { resources: authRoutes.getAccount.resources },
    refetchInterval: HEARTBEAT_INTERVAL_MS,
  });

  useEffect(() => {
    const probeServer = (): void => void refreshQueries(queryClient, HEARTBEAT_QUERY_KEY);
    const stopMonitoring = monitorConnectivity({
      probeServer,
      onReconnect: () => void refreshQueries(queryClient),
    });
    const handleDisconnect = (): void => {
      // `active` is false when either side closed the socket on purpose.
      if (socket.active) probeServer();
    };
    socket.on('disconnect', handleDisconnect);
    return () => {
      socket.off('disconnect', handleDisconnect);
      stopMonitoring();
    };
  }, [queryClient, socket]);
}
