import { formatRelativeDate, formatTime } from '@hearthline/contracts/format';
import {
  syncHistoryRoutes,
  type ImportRun,
  type ImportRunFilter,
} from '@hearthline/contracts/sync/history';
import { router } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { FilterChips, type FilterOption } from '../../components/shared/FilterChips';
import { RecordList } from '../../components/shared/RecordList';
import { RecordRow } from '../../components/shared/RecordRow';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { useAgencyToday } from '../../context/account';
import { useApiList } from '../../hooks/api';
import {
  describeRunChanges,
  getRunTag,
  getRunTitle,
  IMPORT_SOURCE_APPEARANCES,
} from './import-run-labels';

const FILTER_OPTIONS: FilterOption<ImportRunFilter | 'all'>[] = [
  { value: 'all', label: 'All' },
  { value: 'problems', label: 'Problems' },
  { value: 'files', label: 'Files' },
  { value: 'syncs', label: 'Syncs' },
];

const ImportRunRow = memo(function ImportRunRow({ run }: { run: ImportRun }): ReactNode {
  return (
    <RecordRow
      leading={<TintedIcon name={IMPORT_SOURCE_APPEARANCES[run.source].icon} />}
      title={getRunTitle(run)}
      subtitle={`${formatTime(run.finishedAt)} · ${run.failureMessage ? 'Nothing changed' : describeRunChanges(run)}`}
      tag={getRunTag(run)}
      onPress={() => router.push(`/import-runs/${run.kind}/${run.id}`)}
    />
  );
});

export function ImportHistoryList(): ReactNode {
  const today = useAgencyToday();
  const [filter, setFilter] = useState<ImportRunFilter | 'all'>('all');
  const query = useApiList(syncHistoryRoutes.listImportRuns, {
    query: { filter: filter === 'all' ? undefined : filter },
  });
  return (
    <RecordList
      query={query}
      header={
        <FilterChips
          options={FILTER_OPTIONS}
          value={filter}
          onChange={(value) => setFilter(value)}
        />
      }
      getSection={(run) => ({ title: formatRelativeDate(run.finishedAt, today) })}
      renderRow={(run) => <ImportRunRow run={run} />}
      emptyState={{
        icon: 'history',
        title: filter === 'problems' ? 'No problems' : 'Nothing here yet',
        hint: 'Imports and syncs of the last 90 days are listed here, with their row errors.',
        action: {
          label: 'Import a file',
          variant: 'tonal',
          onPress: () => router.setParams({ view: 'sources' }),
        },
      }}
    />
  );
}
