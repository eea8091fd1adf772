import { authRoutes } from '@hearthline/contracts/auth/routes';
import type { Session } from '@hearthline/contracts/auth/schemas';
import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { createApiClient, type ApiClient } from '../services/api-client';
import { deleteStoredSession, loadStoredSession, saveSession } from '../services/session-storage';
import { useEnvironment } from './environment';
import { useRequiredContext } from './use-required-context';

interface SessionState {
  session: Session | null;
  apiClient: ApiClient;
  startSession(session: Session): Promise<void>;
  /** For a session that the server has ended. */
  expireSession(): void;
  signOut(): Promise<void>;
}

const SessionContext = createContext<SessionState | null>(null);

export function useSession(): SessionState {
  return useRequiredContext(SessionContext, 'SessionContext');
}

/** Renders nothing until the stored session has been read. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { adapters, apiUrl } = useEnvironment();
  const { secureStorage } = adapters;
  const queryClient = useQueryClient();
  const [session, setSession] = useState<Session | null>();

  useEffect(() => {
    loadStoredSession(secureStorage).then(setSession, () => setSession(null));
  }, [secureStorage]);

  const state = useMemo((): SessionState | null => {
    if (session === undefined) return null;

    async function clearSession(): Promise<void> {
      setSession(null);
      await deleteStoredSession(secureStorage);
      queryClient.clear();
    }
    const expireSession = (): void => void clearSession();
    const apiClient = createApiClient({
      apiUrl,
      token: session?.token,
      onSessionEnded: expireSession,
    });

    return {
      session,
      apiClient,
      expireSession,
      async startSession(newSession) {
        await saveSession(secureStorage, newSession);
        setSession(newSession);
      },
      async signOut() {
        await Promise.allSettled([apiClient.sendRequest(authRoutes.logOut, {}), clearSession()]);
      },
    };
  }, [session, apiUrl, secureStorage, queryClient]);

  return state && <SessionContext value={state}>{children}</SessionContext>;
}
