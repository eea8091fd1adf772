import { obligationRoutes } from '@hearthline/contracts/compliance/obligation-routes';
import { requirementRoutes } from '@hearthline/contracts/compliance/requirement-routes';
import type { Requirement } from '@hearthline/contracts/compliance/requirement-schemas';
import {
  CATEGORY_LABELS,
  RECURRENCE_LABELS,
  VERIFY_LABEL,
} from '@hearthline/contracts/compliance/vocabulary';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionButton } from '../../../components/shared/ActionButton';
import { ContentCard, RowGroup } from '../../../components/shared/ContentCard';
import { DetailRow } from '../../../components/shared/DetailRow';
import { NoticeBanner } from '../../../components/shared/NoticeBanner';
import { RecordList } from '../../../components/shared/RecordList';
import { RoundButton } from '../../../components/shared/RoundButton';
import { ScreenLayout } from '../../../components/shared/ScreenLayout';
import { ScreenLoader } from '../../../components/shared/ScreenLoader';
import { TintedIcon } from '../../../components/shared/TintedIcon';
import { AppText } from '../../../design-system/AppText';
import { Row } from '../../../design-system/layout';
import { STATUS_HUES } from '../../../design-system/status-hues';
import { useApiList, useApiQuery } from '../../../hooks/api';
import { ObligationRow } from '../obligations/ObligationRow';

const SCOPE_LABELS: Record<Requirement['scope'], string> = {
  agency: 'The whole agency',
  client: 'Each client',
  employee: 'Each employee',
  event: 'Each time it happens',
};

function describeInterval({ intervalDays, recurrence }: Requirement): string {
  if (intervalDays) return `Every ${intervalDays} days`;
  return recurrence === 'none' ? 'None listed' : RECURRENCE_LABELS[recurrence];
}

function RequirementFacts({ requirement }: { requirement: Requirement }): ReactNode {
  return (
    <>
      <ContentCard>
        <Row gap="md">
          <TintedIcon name="scale-balance" />
          <AppText grow variant="bodyStrong" color="primary" selectable>
            {requirement.code}
          </AppText>
        </Row>
        <AppText variant="title" selectable>
          {requirement.title}
        </AppText>
        {requirement.appliesTo && (
          <AppText
            variant="label"
            color="secondary"
          >{`Applies to: ${requirement.appliesTo}`}</AppText>
        )}
      </ContentCard>
      {requirement.needsVerification && (
        <NoticeBanner
          hue={STATUS_HUES.pending}
          title={VERIFY_LABEL}
          message="Only this rule’s number and topic were confirmed. Read its current text before you rely on it."
        />
      )}
      <RowGroup>
        <DetailRow label="Category" value={CATEGORY_LABELS[requirement.category]} />
        <DetailRow label="Covers" value={SCOPE_LABELS[requirement.scope]} />
        <DetailRow label="Interval" value={describeInterval(requirement)} />
      </RowGroup>
    </>
  );
}

export function RequirementDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(requirementRoutes.getRequirement, { params: { id } });
  const obligationsQuery = useApiList(obligationRoutes.listObligations, {
    query: { requirementId: id },
  });
  return (
    <ScreenLoader title="Requirement" permission="compliance.manage" query={query}>
      {(requirement) => (
        <ScreenLayout
          title="Requirement"
          headerActions={
            requirement.origin === 'agency' && (
              <RoundButton
                icon="pencil-outline"
                label="Edit requirement"
                requiresConnection
                onPress={() => router.push(`/requirements/${id}/edit`)}
              />
            )
          }
          actionBar={
            <ActionButton
              label="Create obligation"
              icon="plus"
              requiresConnection
              onPress={() => router.push(`/obligations/new?requirementId=${id}`)}
            />
          }
        >
          <RecordList
            query={obligationsQuery}
            onRefresh={query.refetch}
            header={<RequirementFacts requirement={requirement} />}
            getSection={() => ({ title: 'Obligations' })}
            renderRow={(obligation) => <ObligationRow obligation={obligation} />}
            isCompact
            emptyState={{
              icon: 'clipboard-check-outline',
              title: 'No obligation yet',
              hint: 'Create one to get reminders and keep the proof.',
            }}
          />
        </ScreenLayout>
      )}
    </ScreenLoader>
  );
}
