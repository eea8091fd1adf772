import { clinicalRoutes } from '@hearthline/contracts/clinical/routes';
import {
  noteFilterSchema,
  type NoteCounts,
  type NoteFilter,
} from '@hearthline/contracts/clinical/schemas';
import { formatCount } from '@hearthline/contracts/format';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FilterChips, type FilterOption } from '../../components/shared/FilterChips';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { RecordList } from '../../components/shared/RecordList';
import { RoundButton } from '../../components/shared/RoundButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { SearchField } from '../../components/shared/SearchField';
import type { StateMessageProps } from '../../components/shared/StateMessage';
import { useAgencyToday } from '../../context/account';
import { STATUS_HUES } from '../../design-system/status-hues';
import { useApiList, useApiMutation, useApiQuery } from '../../hooks/api';
import { NoteRow } from './NoteRow';

function listFilterOptions(counts: NoteCounts | undefined): FilterOption<NoteFilter>[] {
  return [
    { value: 'unreviewed', label: 'Unreviewed' },
    { value: 'needs_review', label: 'Needs review', count: counts?.needsReviewCount },
    { value: 'failed', label: 'Failed', count: counts?.failedCount },
    { value: 'pending', label: 'Pending', count: counts?.pendingCount },
    { value: 'reviewed', label: 'Reviewed' },
  ];
}

function getEmptyState(filter: NoteFilter, search: string): StateMessageProps {
  if (search)
    return {
      icon: 'magnify',
      title: 'No matches',
      hint: `No note in this list has a client or an author matching “${search}”.`,
    };
  if (filter !== 'unreviewed') {
    return {
      icon: 'file-check-outline',
      title: 'Nothing in this filter',
      hint: 'Choose another filter to see more notes.',
      action: {
        label: 'Show unreviewed notes',
        variant: 'tonal',
        onPress: () => router.setParams({ status: 'unreviewed' }),
      },
    };
  }
  return {
    icon: 'file-document-outline',
    title: 'No notes to review',
    hint: 'Import visit notes or add one. Each is scored and checked for risks.',
    action: {
      label: 'Import notes',
      icon: 'tray-arrow-up',
      onPress: () => router.push('/imports/notes'),
    },
  };
}

function FailedNotesBanner({ failedCount }: { failedCount: number }): ReactNode {
  const retry = useApiMutation(clinicalRoutes.retryAllScoring, { successMessage: 'Scoring again' });
  return (
    <NoticeBanner
      hue={STATUS_HUES.failed}
      icon="sync-alert"
      message={`${formatCount(failedCount, 'note')} couldn’t be scored.`}
      action={{
        label: 'Retry all',
        requiresConnection: true,
        isPending: retry.isPending,
        onPress: () => retry.submit({}),
      }}
    />
  );
}

export function NoteListScreen(): ReactNode {
  const today = useAgencyToday();
  const status = noteFilterSchema.safeParse(useLocalSearchParams().status).data ?? 'unreviewed';
  const [search, setSearch] = useState('');
  const countsQuery = useApiQuery(clinicalRoutes.getNoteCounts, {});
  const listQuery = useApiList(
    clinicalRoutes.listNotes,
    { query: { status, search: search || undefined } },
    { keepsPreviousData: Boolean(search) },
  );
  const failedCount = countsQuery.data?.failedCount ?? 0;

  return (
    <ScreenLayout
      permission="clinical.manage"
      title="Note Review"
      subtitle="Lowest score first"
      headerActions={
        <RoundButton
          icon="plus"
          label="New note"
          variant="primary"
          onPress={() => router.push('/notes/new')}
        />
      }
    >
      <RecordList
        query={listQuery}
        onRefresh={countsQuery.refetch}
        renderRow={(note) => <NoteRow note={note} today={today} />}
        emptyState={getEmptyState(status, search)}
        scrollKey={status}
        hasFixedHeader
        header={
          <>
            <SearchField placeholder="Client or author" initialText={search} onSearch={setSearch} />
            <FilterChips
              options={listFilterOptions(countsQuery.data)}
              value={status}
              onChange={(value) => router.setParams({ status: value })}
            />
            {status === 'failed' && failedCount > 0 && (
              <FailedNotesBanner failedCount={failedCount} />
            )}
          </>
        }
      />
    </ScreenLayout>
  );
}
