import { formatCount } from '@hearthline/contracts/format';
import { getConversationPath } from '@hearthline/contracts/messaging/rules';
import type { ConversationDetail } from '@hearthline/contracts/messaging/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { RoundButton } from '../../components/shared/RoundButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { useAccount } from '../../context/account';
import { Column, Gutter } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';
import { spacing } from '../../design-system/tokens';
import { ApiError } from '../../services/api-client';
import { Composer } from './Composer';
import { describeMember } from './message-labels';
import { MessageList } from './MessageList';
import { PinnedStatBanner } from './PinnedStatBanner';
import { ThreadSkeleton } from './ThreadSkeleton';
import { UnavailableConversation } from './UnavailableConversation';
import { useConversation } from './use-conversation';
import { useIsConnected } from './use-is-connected';
import { useThread } from './use-thread';

function describeMembers({ type, members }: ConversationDetail, currentUserId: string): string {
  const otherMember = members.find(({ id }) => id !== currentUserId);
  return type === 'direct' && otherMember
    ? describeMember(otherMember)
    : formatCount(members.length, 'member');
}

function ConversationBanners({ conversation }: { conversation: ConversationDetail }): ReactNode {
  const { user } = useAccount();
  const { members, pinnedMessages } = conversation;
  const [pinnedMessage] = pinnedMessages;
  const hasRecipients = members.some(({ id, active }) => active && id !== user.id);
  return (
    <>
      {pinnedMessage && (
        <PinnedStatBanner
          key={pinnedMessage.id}
          message={pinnedMessage}
          pinnedCount={pinnedMessages.length}
        />
      )}
      {!hasRecipients && (
        <Gutter>
          <NoticeBanner
            hue={STATUS_HUES.inactive}
            icon="account-off-outline"
            message="No one else here has an active account."
          />
        </Gutter>
      )}
    </>
  );
}

export function ConversationScreen(): ReactNode {
  const { id, query, conversation } = useConversation();
  const { threadQuery, olderMessagesLoader } = useThread(id);
  const { user } = useAccount();
  const isConnected = useIsConnected();
  // The keyboard covers the home indicator, so the composer's inset for it may go behind too.
  const keyboardOffset = Math.min(0, spacing.md - useSafeAreaInsets().bottom);
  const subtitleParts = [
    conversation && describeMembers(conversation, user.id),
    !isConnected && 'Reconnecting…',
  ];

  if (query.error instanceof ApiError && query.error.status === 404) {
    return <UnavailableConversation conversationId={id} />;
  }
  return (
    <KeyboardAvoidingView
      key={id}
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={{ flex: 1 }}
    >
      <ScreenLayout
        permission="messages.use"
        title={conversation?.title ?? 'Conversation'}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        headerActions={
          conversation?.type === 'group' && (
            <RoundButton
              icon="account-multiple-outline"
              label="Group details"
              onPress={() => router.navigate(`${getConversationPath(id)}/details`)}
            />
          )
        }
      >
        <QueryBoundary query={query} skeleton={<ThreadSkeleton />}>
          {(loadedConversation) => (
            <>
              <ConversationBanners conversation={loadedConversation} />
              <Column grow>
                <QueryBoundary query={threadQuery} skeleton={<ThreadSkeleton />}>
                  {(thread) => (
                    <MessageList
                      conversation={loadedConversation}
                      thread={thread}
                      isSynced={threadQuery.isSuccess && !threadQuery.isFetching}
                      olderMessagesLoader={olderMessagesLoader}
                    />
                  )}
                </QueryBoundary>
              </Column>
              <Composer conversationId={loadedConversation.id} />
            </>
          )}
        </QueryBoundary>
      </ScreenLayout>
    </KeyboardAvoidingView>
  );
}
