import type { ReactNode } from 'react';
import { goBack } from '../../components/navigation/actions';
import { ActionButton } from '../../components/shared/ActionButton';
import { StateScreen } from '../../components/shared/StateScreen';
import { useSessionManager } from '../../context/session';

/** Shown when an invitation or reset link opens during a session. */
export function SignedInNotice({ displayName }: { displayName: string }): ReactNode {
  const sessionManager = useSessionManager();
  return (
    <StateScreen
      icon="account-switch-outline"
      title="Sign out to use this link"
      hint={`You’re signed in as ${displayName}. Signing out deletes unsent messages and drafts from this phone.`}
      action={{ label: 'Sign out and continue', onPress: () => void sessionManager.signOut() }}
    >
      <ActionButton label="Stay signed in" variant="tonal" onPress={goBack} />
    </StateScreen>
  );
}
