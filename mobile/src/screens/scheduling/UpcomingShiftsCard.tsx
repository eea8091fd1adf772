import { formatRelativeDate, formatTimeRange } from '@hearthline/contracts/format';
import { describeAssignee, SHIFT_STATUS_LABELS } from '@hearthline/contracts/scheduling/labels';
import { schedulingRoutes } from '@hearthline/contracts/scheduling/routes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/shared/ContentCard';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { RecordRow } from '../../components/shared/RecordRow';
import { RowButton } from '../../components/shared/RowButton';
import { Section } from '../../components/shared/Section';
import { ShowMoreButton } from '../../components/shared/ShowMoreButton';
import { SkeletonRows } from '../../components/shared/Skeleton';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { useAgencyToday, usePermission } from '../../context/account';
import { STATUS_HUES } from '../../design-system/status-hues';
import { useApiList } from '../../hooks/api';

const PAGE_SIZE = 5;

interface UpcomingShiftsCardProps {
  employeeId?: string;
  clientId?: string;
}

/** The next shifts of one employee or one client. Shows nothing to a role without shifts. */
export function UpcomingShiftsCard({ employeeId, clientId }: UpcomingShiftsCardProps): ReactNode {
  const today = useAgencyToday();
  const isPermitted = usePermission('shifts.manage');
  const query = useApiList(
    schedulingRoutes.listUpcomingShifts,
    { query: { employeeId, clientId, limit: PAGE_SIZE } },
    { enabled: isPermitted },
  );
  if (!isPermitted) return null;

  return (
    <Section
      title="Upcoming shifts"
      accessory={
        clientId !== undefined && (
          <RowButton
            label="Add"
            accessibilityLabel="Add shift"
            requiresConnection
            onPress={() => router.push(`/shifts/new?clientId=${clientId}`)}
          />
        )
      }
    >
      <QueryBoundary isCompact query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {(shifts) => (
          <RowGroup>
            {shifts.length === 0 && (
              <RecordRow
                leading={<TintedIcon name="calendar-blank-outline" hue="slate" />}
                title="Nothing scheduled"
                subtitle="New shifts will show up here."
              />
            )}
            {shifts.map((shift) => (
              <RecordRow
                key={shift.id}
                title={clientId ? describeAssignee(shift) : shift.clientName}
                subtitle={`${formatRelativeDate(shift.start, today)} · ${formatTimeRange(shift.start, shift.end)}`}
                tag={{ label: SHIFT_STATUS_LABELS[shift.status], hue: STATUS_HUES[shift.status] }}
                edgeHue={shift.status === 'open' ? STATUS_HUES.open : undefined}
                onPress={() => router.push(`/shifts/${shift.id}`)}
              />
            ))}
            {query.hasNextPage && <ShowMoreButton query={query} />}
          </RowGroup>
        )}
      </QueryBoundary>
    </Section>
  );
}
