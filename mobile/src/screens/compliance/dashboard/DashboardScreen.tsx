import { dashboardRoutes } from '@hearthline/contracts/compliance/dashboard-routes';
import type { ComplianceDashboard } from '@hearthline/contracts/compliance/dashboard-schemas';
import type { Obligation } from '@hearthline/contracts/compliance/obligation-schemas';
import { SCORE_WINDOW_DAYS } from '@hearthline/contracts/compliance/rules';
import { useState, type ReactNode } from 'react';
import { openDrawerScreen } from '../../../components/navigation/actions';
import { RowGroup } from '../../../components/shared/ContentCard';
import { QueryBoundary } from '../../../components/shared/QueryBoundary';
import { RowButton } from '../../../components/shared/RowButton';
import { ScreenLayout } from '../../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../../components/shared/ScreenScroll';
import { SectionHeading } from '../../../components/shared/SectionHeading';
import { SkeletonCard, SkeletonRows } from '../../../components/shared/Skeleton';
import { StateMessage } from '../../../components/shared/StateMessage';
import { AppText } from '../../../design-system/AppText';
import { Column } from '../../../design-system/layout';
import { sizes } from '../../../design-system/tokens';
import { Touchable } from '../../../design-system/Touchable';
import { useApiQuery } from '../../../hooks/api';
import { ObligationRow } from '../obligations/ObligationRow';
import { useStateName } from '../use-state-name';
import { BinderSheet } from './BinderSheet';
import { CategoryScoresCard } from './CategoryScoresCard';
import { CredentialReadinessCard } from './CredentialReadinessCard';
import { ScoreCard } from './ScoreCard';

const CATEGORY_SKELETON_HEIGHT = 200;

function ObligationSection({
  title,
  obligations,
}: {
  title: string;
  obligations: Obligation[];
}): ReactNode {
  if (obligations.length === 0) return null;
  return (
    <Column>
      <SectionHeading
        title={title}
        accessory={
          <Touchable
            label="All obligations"
            style={{ minHeight: sizes.touchTarget, justifyContent: 'center' }}
            onPress={() => openDrawerScreen('/obligations?status=pending')}
          >
            <AppText variant="label" color="primary">
              All obligations
            </AppText>
          </Touchable>
        }
      />
      <RowGroup>
        {obligations.map((obligation) => (
          <ObligationRow key={obligation.id} obligation={obligation} />
        ))}
      </RowGroup>
    </Column>
  );
}

function DashboardContent({ dashboard }: { dashboard: ComplianceDashboard }): ReactNode {
  const { dueCount, overdueObligations, upcomingObligations, credentialReadiness } = dashboard;
  const hasObligations = dueCount + overdueObligations.length + upcomingObligations.length > 0;
  return (
    <>
      <ScoreCard dashboard={dashboard} />
      {dueCount > 0 && <CategoryScoresCard categories={dashboard.categories} />}
      <ObligationSection title="Overdue" obligations={overdueObligations} />
      <ObligationSection title="Due next" obligations={upcomingObligations} />
      {credentialReadiness.employeeCount > 0 && (
        <CredentialReadinessCard readiness={credentialReadiness} />
      )}
      {!hasObligations && (
        <StateMessage
          icon="shield-check-outline"
          title="Track your first deadline"
          hint="Your score is the share of obligations that you finish on time."
          action={{ label: 'See requirements', onPress: () => openDrawerScreen('/requirements') }}
        />
      )}
    </>
  );
}

export function DashboardScreen(): ReactNode {
  const stateName = useStateName();
  const query = useApiQuery(dashboardRoutes.getDashboard, {});
  const [isBinderOpen, setIsBinderOpen] = useState(false);
  return (
    <ScreenLayout
      title="Compliance"
      subtitle={`${stateName} · Last ${SCORE_WINDOW_DAYS} days`}
      permission="compliance.manage"
      headerActions={
        <RowButton
          label="Binder"
          accessibilityLabel="Survey binder"
          requiresConnection
          onPress={() => setIsBinderOpen(true)}
        />
      }
    >
      <ScreenScroll onRefresh={query.refetch}>
        <QueryBoundary
          query={query}
          skeleton={
            <>
              <SkeletonCard />
              <SkeletonCard bodyHeight={CATEGORY_SKELETON_HEIGHT} />
              <SkeletonRows rowCount={2} />
            </>
          }
        >
          {(dashboard) => <DashboardContent dashboard={dashboard} />}
        </QueryBoundary>
      </ScreenScroll>
      {isBinderOpen && <BinderSheet onDismiss={() => setIsBinderOpen(false)} />}
    </ScreenLayout>
  );
}
