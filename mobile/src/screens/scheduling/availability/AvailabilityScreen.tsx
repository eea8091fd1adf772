import { formatDate } from '@hearthline/contracts/format';
import {
  availabilityRoutes,
  type ShiftPattern,
} from '@hearthline/contracts/scheduling/availability';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RoundButton } from '../../../components/shared/RoundButton';
import { ScreenLayout } from '../../../components/shared/ScreenLayout';
import { SegmentedTabs } from '../../../components/shared/SegmentedTabs';
import { Gutter } from '../../../design-system/layout';
import { spacing } from '../../../design-system/tokens';
import { useApiQuery } from '../../../hooks/api';
import { AvailabilityList } from './AvailabilityList';
import { PatternView } from './PatternView';

const VIEW_OPTIONS = [
  { value: 'employees', label: 'Employees' },
  { value: 'pattern', label: 'Pattern' },
] as const;

function describePeriod(pattern: ShiftPattern | undefined): string {
  if (!pattern) return 'Last 8 weeks';
  return `Last 8 weeks · ${formatDate(pattern.fromDate, 'monthDay')} – ${formatDate(pattern.toDate, 'monthDay')}`;
}

export function AvailabilityScreen(): ReactNode {
  const isPattern = useLocalSearchParams().view === 'pattern';
  const patternQuery = useApiQuery(availabilityRoutes.getShiftPattern, {}, { enabled: isPattern });
  return (
    <ScreenLayout
      title="Availability"
      subtitle={isPattern ? describePeriod(patternQuery.data) : 'Weekly hours'}
      permission="shifts.manage"
      headerActions={
        !isPattern && (
          <RoundButton
            icon="tray-arrow-up"
            label="Import availability"
            onPress={() => router.push('/imports/availability')}
          />
        )
      }
    >
      <Gutter style={{ paddingBottom: spacing.md }}>
        <SegmentedTabs
          options={VIEW_OPTIONS}
          value={isPattern ? 'pattern' : 'employees'}
          onChange={(view) => router.setParams({ view })}
        />
      </Gutter>
      {isPattern ? <PatternView query={patternQuery} /> : <AvailabilityList />}
    </ScreenLayout>
  );
}
