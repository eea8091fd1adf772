import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';
import { openPath } from '../components/navigation/open-path';
import { useSession, useSessionManager } from '../context/session';

// Captures the path of an app link, unless its screen is one of those before sign-in.
const SIGNED_IN_LINK_PATTERN = /^hearthline:\/+(?!setup|sign-in|forgot-password)(\w.*)$/;

/** The router drops a link to a protected screen, so this opens it after sign-in. */
export function usePendingLink(): void {
  const sessionManager = useSessionManager();
  const isSignedIn = useSession().session !== null;
  const pendingPath = useRef<string>(undefined);

  useEffect(() => {
    function handleLink(url: string | null): void {
      // The link that resumes the app can arrive before the app state changes.
      if (sessionManager.enforceTimeout()) return;
      pendingPath.current = url?.match(SIGNED_IN_LINK_PATTERN)?.[1];
    }
    void Linking.getInitialURL().then(handleLink);
    const subscription = Linking.addEventListener('url', ({ url }) => handleLink(url));
    return () => subscription.remove();
  }, [sessionManager]);

  useEffect(() => {
    if (!isSignedIn || !pendingPath.current) return;
    openPath(`/${pendingPath.current}`);
    pendingPath.current = undefined;
  }, [isSignedIn]);
}
