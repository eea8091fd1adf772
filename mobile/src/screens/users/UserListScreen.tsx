import { userRoutes } from '@hearthline/contracts/users/routes';
import type { UserCounts } from '@hearthline/contracts/users/schemas';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '../../components/shared/ActionButton';
import { FilterChips, type FilterOption } from '../../components/shared/FilterChips';
import { RecordList } from '../../components/shared/RecordList';
import { RoundButton } from '../../components/shared/RoundButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { SearchField } from '../../components/shared/SearchField';
import type { StateMessageProps } from '../../components/shared/StateMessage';
import { useApiList, useApiQuery } from '../../hooks/api';
import { USER_STATUS_LABELS } from './user-labels';
import { UserRow } from './UserRow';

type Filter = keyof UserCounts | 'all';

function openInvitationForm(): void {
  router.push('/users/new');
}

function listFilterOptions(counts: UserCounts | undefined): FilterOption<Filter>[] {
  return [
    {
      value: 'all',
      label: 'All',
      count: counts && counts.active + counts.invited + counts.deactivated,
    },
    ...(['active', 'invited', 'deactivated'] as const).map((status) => ({
      value: status,
      label: USER_STATUS_LABELS[status],
      count: counts?.[status],
    })),
  ];
}

function getEmptyState(filter: Filter, search: string | undefined): StateMessageProps {
  if (search) {
    return {
      icon: 'magnify',
      title: 'No matches',
      hint: `No one in this list has a name or an email matching “${search}”.`,
    };
  }
  if (filter === 'deactivated') {
    return {
      icon: 'account-off-outline',
      title: 'No one is deactivated',
      hint: 'When someone leaves, open their account and deactivate it to end their access.',
    };
  }
  return {
    icon: 'email-outline',
    title: 'No pending invitations',
    hint: 'Invite your team by email. Each person chooses their own password.',
    action: {
      label: 'Invite someone',
      icon: 'plus',
      requiresConnection: true,
      onPress: openInvitationForm,
    },
  };
}

export function UserListScreen(): ReactNode {
  const [filter, setFilter] = useState<Filter>('all');
  const [search, setSearch] = useState('');
  const countsQuery = useApiQuery(userRoutes.countUsers, {});
  const listQuery = useApiList(
    userRoutes.listUsers,
    { query: { status: filter === 'all' ? undefined : filter, search: search || undefined } },
    { keepsPreviousData: Boolean(search) },
  );
  const isOnlyUser = countsQuery.data?.active === 1 && countsQuery.data.invited === 0;

  return (
    <ScreenLayout
      title="Users & Roles"
      permission="users.manage"
      headerActions={
        <RoundButton
          icon="plus"
          label="Invite user"
          variant="primary"
          requiresConnection
          onPress={openInvitationForm}
        />
      }
      actionBar={
        isOnlyUser && (
          <ActionButton
            label="Invite your team"
            icon="account-plus-outline"
            requiresConnection
            onPress={openInvitationForm}
          />
        )
      }
    >
      <RecordList
        query={listQuery}
        onRefresh={countsQuery.refetch}
        renderRow={(user) => <UserRow user={user} />}
        emptyState={getEmptyState(filter, search)}
        scrollKey={filter}
        hasFixedHeader
        header={
          <>
            <SearchField
              placeholder="Search by name or email"
              initialText={search}
              onSearch={setSearch}
            />
            <FilterChips<Filter>
              options={listFilterOptions(countsQuery.data)}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
      />
    </ScreenLayout>
  );
}
