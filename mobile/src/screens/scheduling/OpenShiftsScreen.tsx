import { schedulingRoutes } from '@hearthline/contracts/scheduling/routes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordList } from '../../components/shared/RecordList';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { STATUS_HUES } from '../../design-system/status-hues';
import { useApiList } from '../../hooks/api';
import { ShiftRow } from './ShiftRow';
import { useDaySection } from './use-day-section';

export function OpenShiftsScreen(): ReactNode {
  const getSection = useDaySection();
  const query = useApiList(schedulingRoutes.listOpenShifts, { query: {} });
  return (
    <ScreenLayout title="Open Shifts" subtitle="Next 4 weeks" permission="shifts.manage">
      <RecordList
        query={query}
        getSection={getSection}
        renderRow={(shift) => <ShiftRow shift={shift} />}
        emptyState={{
          icon: 'calendar-check-outline',
          hue: STATUS_HUES.done,
          title: 'No open shifts',
          hint: 'Nothing in the next 4 weeks is waiting for an employee.',
          action: {
            label: 'Add shift',
            icon: 'plus',
            variant: 'tonal',
            requiresConnection: true,
            onPress: () => router.push('/shifts/new'),
          },
        }}
      />
    </ScreenLayout>
  );
}
