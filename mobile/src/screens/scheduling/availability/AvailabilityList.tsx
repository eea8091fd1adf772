import { availabilityRoutes } from '@hearthline/contracts/scheduling/availability';
import { formatShortWeekday, WEEKDAYS_FROM_MONDAY } from '@hearthline/contracts/scheduling/labels';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FilterChips } from '../../../components/shared/FilterChips';
import { RecordList } from '../../../components/shared/RecordList';
import { SearchField } from '../../../components/shared/SearchField';
import type { StateMessageProps } from '../../../components/shared/StateMessage';
import { useApiList } from '../../../hooks/api';
import { AvailabilityRow } from './AvailabilityRow';

const ANY_WEEKDAY = 'any';
const WEEKDAY_OPTIONS = [
  { value: ANY_WEEKDAY, label: 'Everyone' },
  ...WEEKDAYS_FROM_MONDAY.map((weekday) => ({
    value: String(weekday),
    label: formatShortWeekday(weekday),
  })),
];

const NO_MATCHES_STATE: StateMessageProps = {
  icon: 'magnify',
  title: 'No matches',
  hint: 'Try another name or another day.',
};
const NO_EMPLOYEES_STATE: StateMessageProps = {
  icon: 'calendar-account-outline',
  title: 'No employees yet',
  hint: 'Import your roster, then set the hours that each person can work.',
  action: {
    label: 'Import employees',
    icon: 'tray-arrow-up',
    onPress: () => router.push('/imports/employees'),
  },
};

export function AvailabilityList(): ReactNode {
  const [search, setSearch] = useState('');
  const [weekdayFilter, setWeekdayFilter] = useState(ANY_WEEKDAY);
  const weekday = weekdayFilter === ANY_WEEKDAY ? undefined : Number(weekdayFilter);
  const query = useApiList(
    availabilityRoutes.listAvailability,
    { query: { search: search || undefined, weekday } },
    { keepsPreviousData: true },
  );
  return (
    <RecordList
      query={query}
      renderRow={(employee) => <AvailabilityRow employee={employee} />}
      emptyState={search || weekday !== undefined ? NO_MATCHES_STATE : NO_EMPLOYEES_STATE}
      header={
        <>
          <SearchField placeholder="Search employees" initialText={search} onSearch={setSearch} />
          <FilterChips
            options={WEEKDAY_OPTIONS}
            value={weekdayFilter}
            onChange={setWeekdayFilter}
          />
        </>
      }
    />
  );
}
