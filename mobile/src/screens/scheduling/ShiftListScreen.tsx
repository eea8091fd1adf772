import { getWeekStart } from '@hearthline/contracts/calendar';
import { dateSchema, MAX_PAGE_SIZE } from '@hearthline/contracts/fields';
import { formatDate } from '@hearthline/contracts/format';
import { SHIFT_STATUS_LABELS } from '@hearthline/contracts/scheduling/labels';
import { schedulingRoutes } from '@hearthline/contracts/scheduling/routes';
import {
  shiftFilterSchema,
  type DaySummary,
  type Shift,
  type ShiftFilter,
  type ShiftStatus,
} from '@hearthline/contracts/scheduling/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/shared/ActionButton';
import { Hairline, useCardStyle } from '../../components/shared/ContentCard';
import { FilterChips, type FilterOption } from '../../components/shared/FilterChips';
import { RecordList } from '../../components/shared/RecordList';
import { RoundButton } from '../../components/shared/RoundButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { SearchField } from '../../components/shared/SearchField';
import { SearchToggle } from '../../components/shared/SearchToggle';
import type { StateMessageProps } from '../../components/shared/StateMessage';
import { useAgencyNow, useAgencyToday } from '../../context/account';
import { useAdapters } from '../../context/environment';
import { useApiList, useApiQuery } from '../../hooks/api';
import { DayFigures } from './DayFigures';
import { ShiftRow } from './ShiftRow';
import { WeekStrip } from './WeekStrip';

/** Today's list opens this many rows above the next shift to start. */
const EARLIER_ROW_COUNT = 4;

type Filter = ShiftFilter | 'all';

function listFilterOptions(day: DaySummary | undefined): FilterOption<Filter>[] {
  const toOption = (status: ShiftStatus): FilterOption<Filter> => ({
    value: status,
    label: SHIFT_STATUS_LABELS[status],
    count: day?.statusCounts[status],
  });
  return [
    { value: 'all', label: 'All', count: day && day.shiftCount + day.statusCounts.cancelled },
    toOption('open'),
    { value: 'exceptions', label: 'Exceptions', count: day?.exceptionShiftCount },
    ...(['filled', 'in_progress', 'completed', 'processed', 'cancelled'] as const).map(toOption),
    { value: 'staffed', label: 'All staffed', count: day?.staffedShiftCount },
  ];
}

function getEmptyState(filter: Filter, search: string): StateMessageProps {
  if (search)
    return {
      icon: 'magnify',
      title: 'No matches',
      hint: `No shift in this list has a client or an employee matching “${search}”.`,
    };
  if (filter !== 'all') {
    return {
      icon: 'calendar-check-outline',
      title: filter === 'open' ? 'No open shifts' : 'Nothing in this filter',
      hint: 'Choose another filter or another day.',
      action: {
        label: 'Show all shifts',
        variant: 'tonal',
        onPress: () => router.setParams({ status: 'all' }),
      },
    };
  }
  return {
    icon: 'calendar-blank-outline',
    title: 'No shifts on this day',
    hint: 'Import your schedule to see its visits here.',
    action: {
      label: 'Import schedule',
      icon: 'tray-arrow-up',
      onPress: () => router.push('/imports/shifts'),
    },
  };
}

function findCurrentIndex(shifts: Shift[], now: string): number {
  const startedCount = shifts.filter((shift) => Date.parse(shift.start) < Date.parse(now)).length;
  return Math.max(
    0,
    Math.min(startedCount - EARLIER_ROW_COUNT, shifts.length - 2 * EARLIER_ROW_COUNT),
  );
}

export function ShiftListScreen(): ReactNode {
  const { DateTimePicker } = useAdapters();
  const cardStyle = useCardStyle();
  const today = useAgencyToday();
  const now = useAgencyNow();
  const params = useLocalSearchParams();
  const date = dateSchema.safeParse(params.date).data ?? today;
  const status = shiftFilterSchema.safeParse(params.status).data;
  const [isPickingDate, setIsPickingDate] = useState(false);
  const [search, setSearch] = useState<string>();
  const isSearching = search !== undefined;

  const weekQuery = useApiQuery(schedulingRoutes.getShiftWeek, {
    query: { date: getWeekStart(date) },
  });
  const listQuery = useApiList(
    schedulingRoutes.listShifts,
    { query: { date, status, search: search || undefined, limit: MAX_PAGE_SIZE } },
    { keepsPreviousData: Boolean(search) },
  );
  const day = weekQuery.data?.days.find((candidate) => candidate.date === date);

  function selectDate(newDate: string): void {
    setIsPickingDate(false);
    router.setParams({ date: newDate });
  }

  return (
    <ScreenLayout
      permission="shifts.manage"
      title={date === today ? 'Shifts Today' : 'Shifts'}
      subtitle={formatDate(date, 'shortWeekdayMonthDay')}
      subtitleAction={{ label: 'Go to date', onPress: () => setIsPickingDate(true) }}
      headerActions={
        <>
          <SearchToggle label="Search shifts" search={search} onChange={setSearch} />
          <RoundButton
            icon="plus"
            label="Add shift"
            variant="primary"
            requiresConnection
            onPress={() => router.push(`/shifts/new?date=${date}`)}
          />
        </>
      }
    >
      <RecordList
        query={listQuery}
        onRefresh={weekQuery.refetch}
        renderRow={(shift) => <ShiftRow shift={shift} />}
        emptyState={getEmptyState(status ?? 'all', search ?? '')}
        scrollKey={`${date} ${status}`}
        initialIndex={
          date === today && !status && !search
            ? findCurrentIndex(listQuery.data ?? [], now)
            : undefined
        }
        hasFixedHeader
        header={
          <>
            {isSearching ? (
              <SearchField
                autoFocus
                placeholder="Client or employee"
                initialText={search}
                onSearch={setSearch}
              />
            ) : (
              <View style={cardStyle}>
                <WeekStrip
                  selectedDate={date}
                  today={today}
                  days={weekQuery.data?.days}
                  onSelect={selectDate}
                />
                <Hairline />
                <DayFigures day={day} />
              </View>
            )}
            <FilterChips
              options={listFilterOptions(day)}
              value={status ?? 'all'}
              onChange={(value) => router.setParams({ status: value })}
            />
            {status === 'open' && (
              <ActionButton
                label="See the next 4 weeks"
                variant="tonal"
                onPress={() => router.push('/open-shifts')}
              />
            )}
          </>
        }
      />
      {isPickingDate && (
        <DateTimePicker
          mode="date"
          title="Go to date"
          value={date}
          onSelect={selectDate}
          onDismiss={() => setIsPickingDate(false)}
        />
      )}
    </ScreenLayout>
  );
}
