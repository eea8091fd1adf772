import {
  createContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import type { ApiClient } from '../services/api-client';
import { watchAppLifecycle } from '../services/session/lifecycle';
import { loadLocalUser } from '../services/session/local-user';
import {
  SessionManager,
  type OpenSession,
  type SessionState,
} from '../services/session/session-manager';
import type { UserStore } from '../services/user-store';
import { useEnvironment } from './environment';
import { useRequiredContext } from './use-required-context';

const SessionManagerContext = createContext<SessionManager | null>(null);

export const UserStoreContext = createContext<UserStore | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

interface SessionSnapshot extends SessionState, Pick<OpenSession, 'expireSession'> {
  /** A session that was opened offline has no `token` until the server answers. */
  session: (OpenSession & { token: string | undefined }) | null;
  /** Without a session, it can call public routes only. */
  apiClient: ApiClient;
}

export function useSession(): SessionSnapshot {
  const { subscribe, getState, publicApiClient } = useSessionManager();
  const { session, profile, endReason } = useSyncExternalStore(subscribe, getState);
  return useMemo(
    () => ({
      profile,
      endReason,
      session: session && { ...session, token: profile?.token ?? undefined },
      apiClient: session?.apiClient ?? publicApiClient,
      expireSession: session?.expireSession ?? (() => undefined),
    }),
    [session, profile, endReason, publicApiClient],
  );
}

/** The signed-in user's encrypted store. A timeout keeps it, and sign-out deletes it. */
export function useUserStore(): UserStore {
  return useRequiredContext(UserStoreContext, 'UserStoreContext');
}

/** Renders nothing until the stored session has been read. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { adapters, apiUrl } = useEnvironment();
  const [sessionManager, setSessionManager] = useState<SessionManager>();

  useEffect(() => {
    void loadLocalUser(adapters)
      .catch(() => null)
      .then((localUser) => setSessionManager(new SessionManager(adapters, apiUrl, localUser)));
  }, [adapters, apiUrl]);
  useEffect(() => sessionManager && watchAppLifecycle(sessionManager), [sessionManager]);

  return (
    sessionManager && (
      <SessionManagerContext value={sessionManager}>{children}</SessionManagerContext>
    )
  );
}
