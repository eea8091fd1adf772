import { MAX_PAGE_SIZE } from '@hearthline/contracts/fields';
import { formatCount } from '@hearthline/contracts/format';
import { shiftActionRoutes } from '@hearthline/contracts/scheduling/action-routes';
import { queueViewSchema, type QueueView } from '@hearthline/contracts/scheduling/action-schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { ActionButton } from '../../../components/shared/ActionButton';
import { ButtonRow } from '../../../components/shared/ButtonRow';
import { FilterChips } from '../../../components/shared/FilterChips';
import { RecordList } from '../../../components/shared/RecordList';
import { ScreenLayout } from '../../../components/shared/ScreenLayout';
import { toggleId } from '../../../components/shared/toggle-id';
import { STATUS_HUES } from '../../../design-system/status-hues';
import { useApiList, useApiQuery } from '../../../hooks/api';
import { CompleteShiftsButton } from '../actions/CompleteShiftsButton';
import { ShiftRow } from '../ShiftRow';
import { useDaySection } from '../use-day-section';
import { ProcessAllButton } from './ProcessAllButton';
import { SelectableShiftRow } from './SelectableShiftRow';

const VIEWS: Record<
  QueueView,
  { label: string; subtitle: string; emptyTitle: string; emptyHint: string }
> = {
  exceptions: {
    label: 'Exceptions',
    subtitle: 'Resolve these before processing',
    emptyTitle: 'No open exceptions',
    emptyHint: 'Late clock-ins, missed visits, overtime and GPS mismatches will show up here.',
  },
  unclocked: {
    label: 'No clock-out',
    subtitle: 'Ended without a clock-out',
    emptyTitle: 'No missing clock times',
    emptyHint: 'Past shifts without a clock-out will show up here.',
  },
  ready: {
    label: 'Ready',
    subtitle: 'Completed and ready to process',
    emptyTitle: 'Nothing to process',
    emptyHint: 'Completed shifts without open exceptions will show up here.',
  },
};

export function ShiftQueueScreen(): ReactNode {
  const view = queueViewSchema.safeParse(useLocalSearchParams().view).data ?? 'exceptions';
  const getSection = useDaySection();
  const countsQuery = useApiQuery(shiftActionRoutes.getQueueCounts, {});
  const listQuery = useApiList(shiftActionRoutes.listQueuedShifts, {
    query: { view, limit: MAX_PAGE_SIZE },
  });
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const toggleShift = useCallback((id: string) => setCheckedIds((ids) => toggleId(ids, id)), []);
  const listedIds = listQuery.data?.map(({ id }) => id) ?? [];
  // A checked shift may have left the list since, and one request takes at most a page of ids.
  const selectedIds = listedIds.filter((id) => checkedIds.includes(id)).slice(0, MAX_PAGE_SIZE);

  function renderActions(): ReactNode {
    if (listedIds.length === 0 || view === 'exceptions') return null;
    if (view === 'ready')
      return countsQuery.data && <ProcessAllButton readyCount={countsQuery.data.ready} />;

    const hasSelection = selectedIds.length > 0;
    return (
      <ButtonRow>
        <ActionButton
          label={hasSelection ? 'Clear' : 'Select all'}
          variant="tonal"
          onPress={() => setCheckedIds(hasSelection ? [] : listedIds.slice(0, MAX_PAGE_SIZE))}
        />
        <CompleteShiftsButton
          label={
            hasSelection
              ? `Complete ${formatCount(selectedIds.length, 'shift')}`
              : 'Complete shifts'
          }
          shiftIds={selectedIds}
        />
      </ButtonRow>
    );
  }

  return (
    <ScreenLayout
      title="Shift Queue"
      subtitle={VIEWS[view].subtitle}
      permission="shifts.manage"
      actionBar={renderActions()}
    >
      <RecordList
        query={listQuery}
        onRefresh={countsQuery.refetch}
        getSection={getSection}
        scrollKey={view}
        hasFixedHeader
        header={
          <FilterChips
            options={queueViewSchema.options.map((value) => ({
              value,
              label: VIEWS[value].label,
              count: countsQuery.data?.[value],
            }))}
            value={view}
            onChange={(value) => router.setParams({ view: value })}
          />
        }
        renderRow={(shift) =>
          view === 'unclocked' ? (
            <SelectableShiftRow
              shift={shift}
              isSelected={selectedIds.includes(shift.id)}
              onToggle={toggleShift}
            />
          ) : (
            <ShiftRow shift={shift} />
          )
        }
        emptyState={{
          icon: 'check',
          hue: STATUS_HUES.done,
          title: VIEWS[view].emptyTitle,
          hint: VIEWS[view].emptyHint,
        }}
      />
    </ScreenLayout>
  );
}
