import { requirementRoutes } from '@hearthline/contracts/compliance/requirement-routes';
import type { RequirementFilter } from '@hearthline/contracts/compliance/requirement-schemas';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FilterChips } from '../../../components/shared/FilterChips';
import { RecordList } from '../../../components/shared/RecordList';
import { RoundButton } from '../../../components/shared/RoundButton';
import { ScreenLayout } from '../../../components/shared/ScreenLayout';
import { SearchField } from '../../../components/shared/SearchField';
import { useApiList, useApiQuery } from '../../../hooks/api';
import { useStateName } from '../use-state-name';
import { CatalogSetupRows } from './CatalogSetupRows';
import { RequirementRow } from './RequirementRow';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'tracked', label: 'Tracked' },
  { value: 'untracked', label: 'No obligation' },
] as const;

export function RequirementListScreen(): ReactNode {
  const stateName = useStateName();
  const [filter, setFilter] = useState<RequirementFilter>('all');
  const [search, setSearch] = useState('');
  const summaryQuery = useApiQuery(requirementRoutes.getRequirementSummary, {});
  const listQuery = useApiList(
    requirementRoutes.listRequirements,
    { query: { filter, search } },
    { keepsPreviousData: Boolean(search) },
  );
  const summary = summaryQuery.data;
  const sections = {
    agency: { title: 'Added by your agency' },
    state: { title: stateName, accessory: 'Starter list' },
    federal: { title: 'Federal', accessory: 'Starter list' },
  };

  return (
    <ScreenLayout
      title="State Requirements"
      subtitle={`${stateName} and federal`}
      permission="compliance.manage"
      headerActions={
        <RoundButton
          icon="plus"
          label="Add requirement"
          variant="primary"
          requiresConnection
          onPress={() => router.push('/requirements/new')}
        />
      }
    >
      <RecordList
        query={listQuery}
        onRefresh={summaryQuery.refetch}
        renderRow={(requirement) => <RequirementRow requirement={requirement} />}
        getSection={({ origin }) => sections[origin]}
        emptyState={{
          icon: 'magnify',
          title: 'No requirements here',
          hint: 'Try another filter or search, or add a requirement of your own.',
        }}
        header={
          <>
            <SearchField
              placeholder="Topic or citation"
              initialText={search}
              onSearch={setSearch}
            />
            {summary && !search && <CatalogSetupRows summary={summary} />}
            <FilterChips<RequirementFilter>
              options={FILTERS.map((option) => ({
                ...option,
                count: search ? undefined : summary?.counts[option.value],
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
