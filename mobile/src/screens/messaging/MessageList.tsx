import type { ConversationDetail, Message } from '@hearthline/contracts/messaging/schemas';
import { useMemo, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/shared/ActionButton';
import { RoundButton } from '../../components/shared/RoundButton';
import { useUnsentEntries } from '../../context/messaging';
import { Column } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { spacing } from '../../design-system/tokens';
import { EmptyThread } from './EmptyThread';
import { buildThreadItems } from './thread-items';
import { ThreadItemView } from './ThreadItemView';
import { UnsentRow } from './UnsentRow';
import { useReadTracking } from './use-read-tracking';
import type { OlderMessagesLoader } from './use-thread';
import { useThreadScroll } from './use-thread-scroll';

/** Enough to fill a screen; a message is up to three items. */
const INITIAL_ITEM_COUNT = 30;

function OlderMessagesStatus({ loader }: { loader: OlderMessagesLoader }): ReactNode {
  const palette = usePalette();
  return loader.isPending ? (
    <ActivityIndicator
      aria-label="Loading earlier messages"
      color={palette.primary}
      style={styles.spinner}
    />
  ) : (
    <ActionButton
      label="Load earlier messages"
      variant="text"
      requiresConnection
      onPress={() => loader.mutate()}
    />
  );
}

interface MessageListProps {
  conversation: ConversationDetail;
  thread: Message[];
  /** False while `thread` is only what the cache held. */
  isSynced: boolean;
  olderMessagesLoader: OlderMessagesLoader;
}

export function MessageList({
  conversation,
  thread,
  isSynced,
  olderMessagesLoader,
}: MessageListProps): ReactNode {
  const unsentEntries = useUnsentEntries(conversation.id);
  const firstUnreadId = useReadTracking(conversation, thread, isSynced);
  const items = useMemo(
    () => buildThreadItems(thread, unsentEntries, firstUnreadId),
    [thread, unsentEntries, firstUnreadId],
  );
  const { listProps, isScrolledUp, scrollToLatest } = useThreadScroll(items);
  const hasOlderMessages = (thread[0]?.sequenceNumber ?? 1) > 1;

  function loadOlderMessages(): void {
    const { isPending, isError, mutate } = olderMessagesLoader;
    if (hasOlderMessages && !isPending && !isError) mutate();
  }

  if (items.length === 0) return <EmptyThread conversation={conversation} />;
  return (
    <Column grow>
      {/* An inverted list stays at its latest message when the keyboard opens; FlashList 2.0 has none. */}
      <FlatList
        {...listProps}
        inverted
        data={items}
        renderItem={({ item }) =>
          item.type === 'unsent' ? (
            <UnsentRow entry={item.entry} />
          ) : (
            <ThreadItemView type={item.type} message={item.message} conversation={conversation} />
          )
        }
        initialNumToRender={INITIAL_ITEM_COUNT}
        onEndReached={loadOlderMessages}
        ListFooterComponent={
          hasOlderMessages ? <OlderMessagesStatus loader={olderMessagesLoader} /> : null
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledUp && (
        <View style={styles.latestButton}>
          <RoundButton icon="arrow-down" label="Go to latest message" onPress={scrollToLatest} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  spinner: { padding: spacing.lg },
  latestButton: { position: 'absolute', right: spacing.gutter, bottom: spacing.md },
});
