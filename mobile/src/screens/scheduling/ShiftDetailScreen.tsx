import type { Candidate } from '@hearthline/contracts/scheduling/action-schemas';
import { schedulingRoutes } from '@hearthline/contracts/scheduling/routes';
import type { ShiftDetail } from '@hearthline/contracts/scheduling/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { RowGroup } from '../../components/shared/ContentCard';
import { getVisibleData, QueryBoundary } from '../../components/shared/QueryBoundary';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { SkeletonCard, SkeletonRows } from '../../components/shared/Skeleton';
import { useAgencyNow } from '../../context/account';
import { useApiQuery } from '../../hooks/api';
import { AssignSheet } from './actions/AssignSheet';
import { CandidatesCard } from './actions/CandidatesCard';
import { CompleteShiftsButton } from './actions/CompleteShiftsButton';
import { ProcessShiftButton } from './actions/ProcessShiftButton';
import { ShiftActionsCard } from './actions/ShiftActionsCard';
import { ExceptionRow } from './ExceptionRow';
import { ShiftBillingCard } from './ShiftBillingCard';
import { ShiftPeopleCard } from './ShiftPeopleCard';
import { ShiftSummaryCard } from './ShiftSummaryCard';
import { ShiftTimesCard } from './ShiftTimesCard';

function renderMainAction(shift: ShiftDetail, now: string): ReactNode {
  if (shift.status === 'completed') return <ProcessShiftButton shift={shift} />;
  const isUnfinished = shift.status === 'filled' || shift.status === 'in_progress';
  const hasEnded = Date.parse(shift.end) <= Date.parse(now);
  return (
    isUnfinished &&
    hasEnded && <CompleteShiftsButton label="Complete as scheduled" shiftIds={[shift.id]} />
  );
}

function ShiftCards({ shift }: { shift: ShiftDetail }): ReactNode {
  // Held here, because the sheet outlasts the candidates once the shift is filled.
  const [candidate, setCandidate] = useState<Candidate>();
  return (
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
      {shift.status === 'open' ? (
        <CandidatesCard shiftId={shift.id} onSelect={setCandidate} />
      ) : (
        <ShiftTimesCard shift={shift} />
      )}
      <ShiftBillingCard shift={shift} />
      <ShiftActionsCard shift={shift} />
      {candidate && (
        <AssignSheet
          shift={shift}
          candidate={candidate}
          onDismiss={() => setCandidate(undefined)}
        />
      )}
    </>
  );
}

export function ShiftDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useAgencyNow();
  const query = useApiQuery(schedulingRoutes.getShift, { params: { id } });
  const visibleShift = getVisibleData(query);

  return (
    <ScreenLayout
      title="Shift Detail"
      permission="shifts.manage"
      actionBar={visibleShift && renderMainAction(visibleShift, now)}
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
          {(shift) => <ShiftCards shift={shift} />}
        </QueryBoundary>
      </ScreenScroll>
    </ScreenLayout>
  );
}
