import { schedulingRoutes } from '@hearthline/contracts/scheduling/routes';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/shared/ActionButton';
import { RowGroup } from '../../components/shared/ContentCard';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { SkeletonCard, SkeletonRows } from '../../components/shared/Skeleton';
import { useApiMutation, useApiQuery } from '../../hooks/api';
import { ExceptionRow } from './ExceptionRow';
import { ShiftBillingCard } from './ShiftBillingCard';
import { ShiftPeopleCard } from './ShiftPeopleCard';
import { ShiftSummaryCard } from './ShiftSummaryCard';
import { ShiftTimesCard } from './ShiftTimesCard';

export function ShiftDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(schedulingRoutes.getShift, { params: { id } });
  const processShift = useApiMutation(schedulingRoutes.processShift, {
    successMessage: 'Shift processed',
  });

  return (
    <ScreenLayout
      title="Shift Detail"
      permission="shifts.manage"
      actionBar={
        query.data?.status === 'completed' && (
          <ActionButton
            label="Mark processed"
            requiresConnection
            isPending={processShift.isPending}
            onPress={() => processShift.submit({ params: { id } })}
          />
        )
      }
    >
      <ScreenScroll onRefresh={query.refetch}>
        <QueryBoundary
          query={query}
          skeleton={
            <>
              <SkeletonCard />
              <SkeletonRows rowCount={2} />
              <SkeletonRows rowCount={3} />
            </>
          }
        >
          {(shift) => (
            <>
              <ShiftSummaryCard shift={shift} />
              {shift.exceptions.length > 0 && (
                <RowGroup>
                  {shift.exceptions.map((exception) => (
                    <ExceptionRow key={exception.id} exception={exception} />
                  ))}
                </RowGroup>
              )}
              <ShiftPeopleCard shift={shift} />
              <ShiftTimesCard shift={shift} />
              <ShiftBillingCard shift={shift} />
            </>
          )}
        </QueryBoundary>
      </ScreenScroll>
    </ScreenLayout>
  );
}
