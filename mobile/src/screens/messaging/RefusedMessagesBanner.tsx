import { formatCount } from '@hearthline/contracts/format';
import { getConversationPath } from '@hearthline/contracts/messaging/rules';
import { router } from 'expo-router';
import { useSyncExternalStore, type ReactNode } from 'react';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { useOutbox } from '../../context/messaging';

/** Also reaches a message whose conversation has left the list, because the user was removed. */
export function RefusedMessagesBanner(): ReactNode {
  const outbox = useOutbox();
  const entries = useSyncExternalStore(outbox.subscribe, outbox.getEntries);
  const refusedEntries = entries.filter(({ refusalMessage }) => refusalMessage);
  const [firstEntry] = refusedEntries;
  if (!firstEntry) return null;
  return (
    <NoticeBanner
      message={`${formatCount(refusedEntries.length, 'message')} couldn’t be sent`}
      action={{
        label: 'Review',
        onPress: () => router.navigate(getConversationPath(firstEntry.conversationId)),
      }}
    />
  );
}
