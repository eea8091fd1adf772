import { obligationRoutes } from '@hearthline/contracts/compliance/obligation-routes';
import { isPendingObligation } from '@hearthline/contracts/compliance/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '../../../components/shared/ActionButton';
import { DetailSkeleton } from '../../../components/shared/DetailSkeleton';
import { QueryBoundary } from '../../../components/shared/QueryBoundary';
import { RoundButton } from '../../../components/shared/RoundButton';
import { ScreenLayout } from '../../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../../components/shared/ScreenScroll';
import { usePermission } from '../../../context/account';
import { useApiQuery } from '../../../hooks/api';
import { CompletionSheet } from './CompletionSheet';
import { ObligationDetails } from './ObligationDetails';
import { VoidSheet } from './VoidSheet';

export function ObligationDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const canVoid = usePermission('agency.manage');
  const query = useApiQuery(obligationRoutes.getObligation, { params: { id } });
  const [openSheet, setOpenSheet] = useState<'completion' | 'void'>();
  const isPending = query.data && isPendingObligation(query.data);
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <ScreenLayout
      title="Obligation"
      permission="compliance.manage"
      headerActions={
        isPending && (
          <RoundButton
            icon="pencil-outline"
            label="Edit obligation"
            requiresConnection
            onPress={() => router.push(`/obligations/${id}/edit`)}
          />
        )
      }
      actionBar={
        isPending && (
          <ActionButton
            label="Mark done"
            icon="check"
            requiresConnection
            onPress={() => setOpenSheet('completion')}
          />
        )
      }
    >
      <ScreenScroll onRefresh={query.refetch}>
        <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
          {(obligation) => (
            <>
              <ObligationDetails obligation={obligation} />
              {canVoid && obligation.status !== 'void' && (
                <ActionButton
                  label="Void as a mistake"
                  variant="text"
                  requiresConnection
                  onPress={() => setOpenSheet('void')}
                />
              )}
              {openSheet === 'completion' && (
                <CompletionSheet obligation={obligation} onDismiss={closeSheet} />
              )}
              {openSheet === 'void' && <VoidSheet obligation={obligation} onDismiss={closeSheet} />}
            </>
          )}
        </QueryBoundary>
      </ScreenScroll>
    </ScreenLayout>
  );
}
