import { credentialRoutes } from '@hearthline/contracts/credentials/routes';
import type { DisciplineRequirements } from '@hearthline/contracts/credentials/schemas';
import { formatCount } from '@hearthline/contracts/format';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ContentCard } from '../../components/shared/ContentCard';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { RowButton } from '../../components/shared/RowButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { SkeletonCards } from '../../components/shared/Skeleton';
import { StateMessage } from '../../components/shared/StateMessage';
import { StatusTag } from '../../components/shared/StatusTag';
import { AppText } from '../../design-system/AppText';
import { Column, Row } from '../../design-system/layout';
import { useApiQuery } from '../../hooks/api';
import { RequirementsSheet } from './RequirementsSheet';

interface DisciplineCardProps {
  requirements: DisciplineRequirements;
  onEdit(): void;
}

function DisciplineCard({
  requirements: { discipline, employeeCount, types },
  onEdit,
}: DisciplineCardProps): ReactNode {
  return (
    <ContentCard gap="sm">
      <Row gap="md">
        <Column grow>
          <AppText variant="heading" role="heading">
            {discipline}
          </AppText>
          <AppText variant="label" color="secondary">
            {formatCount(employeeCount, 'employee')}
          </AppText>
        </Column>
        <RowButton
          label="Edit"
          accessibilityLabel={`Edit ${discipline} requirements`}
          requiresConnection
          onPress={onEdit}
        />
      </Row>
      <Row gap="sm" wrap>
        {types.length === 0 && <AppText color="secondary">Nothing required yet</AppText>}
        {types.map((type) => (
          <StatusTag key={type} label={type} hue="slate" icon="check" />
        ))}
      </Row>
    </ContentCard>
  );
}

export function RequirementsScreen(): ReactNode {
  const query = useApiQuery(credentialRoutes.listRequirements, {});
  const [editedRequirements, setEditedRequirements] = useState<DisciplineRequirements>();
  return (
    <ScreenLayout
      title="Required Credentials"
      subtitle="By discipline"
      permission="credentials.manage"
    >
      <ScreenScroll onRefresh={query.refetch}>
        <QueryBoundary query={query} skeleton={<SkeletonCards />}>
          {({ items }) =>
            items.length === 0 ? (
              <StateMessage
                icon="account-group-outline"
                title="No employees yet"
                hint="Disciplines come from your employees. Import them first."
                action={{
                  label: 'Import employees',
                  icon: 'tray-arrow-up',
                  onPress: () => router.push('/imports/employees'),
                }}
              />
            ) : (
              <>
                <NoticeBanner
                  hue="indigo"
                  icon="information-outline"
                  message="A required credential that isn’t on file shows as Missing."
                />
                {items.map((requirements) => (
                  <DisciplineCard
                    key={requirements.discipline}
                    requirements={requirements}
                    onEdit={() => setEditedRequirements(requirements)}
                  />
                ))}
              </>
            )
          }
        </QueryBoundary>
      </ScreenScroll>
      {editedRequirements && (
        <RequirementsSheet
          requirements={editedRequirements}
          onDismiss={() => setEditedRequirements(undefined)}
        />
      )}
    </ScreenLayout>
  );
}
