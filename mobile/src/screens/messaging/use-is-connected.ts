import { useCallback, useSyncExternalStore } from 'react';
import { useSocket } from '../../context/socket';

export function useIsConnected(): boolean {
  const socket = useSocket();
  const subscribe = useCallback(
    (listener: () => void) => {
      socket.on('connect', listener).on('disconnect', listener);
      return () => socket.off('connect', listener).off('disconnect', listener);
    },
    [socket],
  );
  return useSyncExternalStore(subscribe, () => socket.connected);
}
