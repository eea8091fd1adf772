import type { Conversation } from '@hearthline/contracts/messaging/schemas';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { StateMessage } from '../../components/shared/StateMessage';

export function EmptyThread({ conversation }: { conversation: Conversation }): ReactNode {
  const readers =
    conversation.type === 'group' ? 'this group’s members' : `you and ${conversation.title}`;
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <StateMessage
        icon="message-lock-outline"
        title="No messages yet"
        hint={`Only ${readers} can read what you send here.`}
      />
    </ScrollView>
  );
}
