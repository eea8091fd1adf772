import type { ReactNode } from 'react';
import { openDrawerScreen } from '../../components/navigation/actions';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { StateMessage } from '../../components/shared/StateMessage';
import { useUnsentEntries } from '../../context/messaging';
import { UnsentRow } from './UnsentRow';

/** For a user who is not a member. It lists what they had queued, so that they can delete it. */
export function UnavailableConversation({ conversationId }: { conversationId: string }): ReactNode {
  const unsentEntries = useUnsentEntries(conversationId);
  return (
    <ScreenLayout title="Conversation">
      <ScreenScroll>
        <StateMessage
          icon="message-off-outline"
          hue="slate"
          title="You’re not in this conversation"
          hint="Only its members can read it. Any of them can add you to a group."
          action={{
            label: 'Go to Messages',
            variant: 'tonal',
            onPress: () => openDrawerScreen('/messages'),
          }}
        />
        {unsentEntries.map((entry) => (
          <UnsentRow key={entry.clientMessageId} entry={entry} />
        ))}
      </ScreenScroll>
    </ScreenLayout>
  );
}
