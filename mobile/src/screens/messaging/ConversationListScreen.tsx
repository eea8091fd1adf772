import { formatNumber } from '@hearthline/contracts/format';
import { messagingRoutes } from '@hearthline/contracts/messaging/routes';
import {
  CONVERSATION_FILTERS,
  type Conversation,
  type ConversationCounts,
  type ConversationFilter,
} from '@hearthline/contracts/messaging/schemas';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FilterChips } from '../../components/shared/FilterChips';
import { RecordList } from '../../components/shared/RecordList';
import { RoundButton } from '../../components/shared/RoundButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { SearchField } from '../../components/shared/SearchField';
import { SearchToggle } from '../../components/shared/SearchToggle';
import type { SectionHeadingProps } from '../../components/shared/SectionHeading';
import type { StateMessageProps } from '../../components/shared/StateMessage';
import { useAgencyToday } from '../../context/account';
import { useApiList, useApiQuery } from '../../hooks/api';
import { ConversationRow } from './ConversationRow';
import { RefusedMessagesBanner } from './RefusedMessagesBanner';

const FILTER_LABELS: Record<ConversationFilter, string> = {
  all: 'All',
  unread: 'Unread',
  group: 'Groups',
  direct: 'Direct',
};

function openNewConversation(): void {
  router.navigate('/conversations/new');
}

function describeCounts({ unreadMessageCount, unreadStatCount }: ConversationCounts): string {
  const parts = [
    unreadMessageCount > 0 && `${formatNumber(unreadMessageCount)} unread`,
    unreadStatCount > 0 && `${formatNumber(unreadStatCount)} STAT`,
  ];
  return parts.filter(Boolean).join(', ') || 'Nothing unread';
}

function getSection({ unreadStatCount }: Conversation): SectionHeadingProps {
  return unreadStatCount > 0 ? { title: 'Pinned', accessory: 'Until read' } : { title: 'Recent' };
}

function getEmptyState(filter: ConversationFilter, search: string | undefined): StateMessageProps {
  if (filter === 'unread' && !search) {
    return {
      icon: 'check-all',
      hue: 'green',
      title: 'You’re all caught up',
      hint: 'New messages will show up here.',
    };
  }
  const action = {
    label: 'Start a conversation',
    requiresConnection: true,
    onPress: openNewConversation,
  };
  if (search) {
    return {
      icon: 'magnify',
      title: 'No matches',
      hint: `No conversation here is named “${search}”.`,
      action,
    };
  }
  return {
    icon: 'message-text-outline',
    title: filter === 'group' ? 'No groups yet' : 'No conversations yet',
    hint: 'Message a coworker or a whole team. Only the people in a conversation can read it.',
    action,
  };
}

export function ConversationListScreen(): ReactNode {
  const today = useAgencyToday();
  const [filter, setFilter] = useState<ConversationFilter>('all');
  const [search, setSearch] = useState<string>();
  const isSearching = search !== undefined;
  const countsQuery = useApiQuery(messagingRoutes.getConversationCounts, {});
  const listQuery = useApiList(
    messagingRoutes.listConversations,
    { query: { filter, search: search || undefined } },
    { keepsPreviousData: Boolean(search) },
  );
  const counts = countsQuery.data;

  return (
    <ScreenLayout
      permission="messages.use"
      title="Messages"
      subtitle={counts && describeCounts(counts)}
      headerActions={
        <>
          <SearchToggle label="Search conversations" search={search} onChange={setSearch} />
          <RoundButton
            icon="plus"
            label="New conversation"
            variant="primary"
            requiresConnection
            onPress={openNewConversation}
          />
        </>
      }
    >
      <RecordList
        query={listQuery}
        onRefresh={countsQuery.refetch}
        renderRow={(conversation) => <ConversationRow conversation={conversation} today={today} />}
        getSection={getSection}
        emptyState={getEmptyState(filter, search)}
        scrollKey={filter}
        hasFixedHeader
        header={
          <>
            <RefusedMessagesBanner />
            {isSearching && (
              <SearchField
                autoFocus
                placeholder="Person or group"
                initialText={search}
                onSearch={setSearch}
              />
            )}
            <FilterChips<ConversationFilter>
              options={CONVERSATION_FILTERS.map((value) => ({
                value,
                label: FILTER_LABELS[value],
                count: counts?.filterCounts[value],
              }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
      />
    </ScreenLayout>
  );
}
