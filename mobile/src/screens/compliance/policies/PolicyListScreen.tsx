import { policyRoutes } from '@hearthline/contracts/compliance/policy-routes';
import type { Policy, PolicyCounts } from '@hearthline/contracts/compliance/policy-schemas';
import {
  POLICY_STATUS_LABELS,
  POLICY_STATUSES,
  type PolicyStatus,
} from '@hearthline/contracts/compliance/vocabulary';
import { formatDate } from '@hearthline/contracts/format';
import { router } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { FilterChips, type FilterOption } from '../../../components/shared/FilterChips';
import { RecordList } from '../../../components/shared/RecordList';
import { RecordRow } from '../../../components/shared/RecordRow';
import { RoundButton } from '../../../components/shared/RoundButton';
import { ScreenLayout } from '../../../components/shared/ScreenLayout';
import { SearchField } from '../../../components/shared/SearchField';
import type { StateMessageProps } from '../../../components/shared/StateMessage';
import { TintedIcon } from '../../../components/shared/TintedIcon';
import { useAccount } from '../../../context/account';
import { STATUS_HUES } from '../../../design-system/status-hues';
import { useApiList, useApiQuery } from '../../../hooks/api';

type Filter = PolicyStatus | 'all';

const PolicyRow = memo(function PolicyRow({ policy }: { policy: Policy }): ReactNode {
  const { publishedVersion, currentVersion } = policy;
  const hue = STATUS_HUES[policy.status];
  const hasNewerDraft = publishedVersion !== null && publishedVersion < currentVersion;
  return (
    <RecordRow
      leading={<TintedIcon name="file-document-outline" hue={publishedVersion ? 'indigo' : hue} />}
      title={policy.title}
      subtitle={
        hasNewerDraft
          ? `Version ${publishedVersion} · Newer draft`
          : `Version ${currentVersion} · ${formatDate(policy.editedAt)}`
      }
      subtitleColor={hasNewerDraft ? STATUS_HUES.pending : undefined}
      tag={{ label: POLICY_STATUS_LABELS[policy.status], hue }}
      onPress={() => router.push(`/policies/${policy.id}`)}
    />
  );
});

function listFilterOptions(counts: PolicyCounts | undefined): FilterOption<Filter>[] {
  return [
    {
      value: 'all',
      label: 'All',
      count: counts && counts.published + counts.draft + counts.archived,
    },
    ...POLICY_STATUSES.map((status) => ({
      value: status,
      label: POLICY_STATUS_LABELS[status],
      count: counts?.[status],
    })),
  ];
}

function openNewPolicy(): void {
  router.push('/policies/new');
}

function getEmptyState(filter: Filter, search: string): StateMessageProps {
  if (search)
    return {
      icon: 'magnify',
      title: 'No matches',
      hint: `No policy in this list has “${search}” in its title.`,
    };
  return {
    icon: 'book-open-outline',
    title: filter === 'all' ? 'No policies yet' : `No ${filter} policies`,
    hint: 'Write or paste a policy, publish it, and send it to your staff as a PDF.',
    action: {
      label: 'Write a policy',
      icon: 'plus',
      requiresConnection: true,
      onPress: openNewPolicy,
    },
  };
}

export function PolicyListScreen(): ReactNode {
  const { agency } = useAccount();
  const [filter, setFilter] = useState<Filter>('all');
  const [search, setSearch] = useState('');
  const countsQuery = useApiQuery(policyRoutes.getPolicyCounts, {});
  const listQuery = useApiList(
    policyRoutes.listPolicies,
    { query: { status: filter === 'all' ? undefined : filter, search } },
    { keepsPreviousData: Boolean(search) },
  );
  return (
    <ScreenLayout
      title="Policies"
      subtitle={agency.name}
      permission="policies.draft"
      headerActions={
        <RoundButton
          icon="plus"
          label="Add policy"
          variant="primary"
          requiresConnection
          onPress={openNewPolicy}
        />
      }
    >
      <RecordList
        query={listQuery}
        onRefresh={countsQuery.refetch}
        renderRow={(policy) => <PolicyRow policy={policy} />}
        emptyState={getEmptyState(filter, search)}
        scrollKey={filter}
        hasFixedHeader
        header={
          <>
            <SearchField placeholder="Search policies" initialText={search} onSearch={setSearch} />
            <FilterChips<Filter>
              options={listFilterOptions(search ? undefined : countsQuery.data)}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
      />
    </ScreenLayout>
  );
}
