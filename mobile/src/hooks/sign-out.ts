import { formatCount } from '@hearthline/contracts/format';
import { useFeedback } from '../context/feedback';
import { useUnsentMessageCount } from '../context/messaging';
import { useSessionManager } from '../context/session';

/** Asks first if signing out would delete unsent messages. */
export function useSignOut(): () => Promise<void> {
  const sessionManager = useSessionManager();
  const { confirmAction } = useFeedback();
  const unsentMessageCount = useUnsentMessageCount();
  return async () => {
    const isConfirmed =
      unsentMessageCount === 0 ||
      (await confirmAction({
        title: `${formatCount(unsentMessageCount, 'message')} not sent`,
        message: 'Signing out deletes unsent messages and drafts from this phone.',
        confirmLabel: 'Sign out',
        isDestructive: true,
      }));
    if (isConfirmed) await sessionManager.signOut();
  };
}
