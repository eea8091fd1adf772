import { clinicalRoutes } from '@hearthline/contracts/clinical/routes';
import type { ThresholdSettings, VitalThresholds } from '@hearthline/contracts/clinical/vitals';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { PersonPickerSheet } from '../../components/people/PersonPickerSheet';
import { RowGroup } from '../../components/shared/ContentCard';
import { DetailRow } from '../../components/shared/DetailRow';
import { InitialsAvatar } from '../../components/shared/InitialsAvatar';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { RecordRow } from '../../components/shared/RecordRow';
import { RowButton } from '../../components/shared/RowButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { Section } from '../../components/shared/Section';
import { SectionHeading } from '../../components/shared/SectionHeading';
import { SkeletonCard, SkeletonRows } from '../../components/shared/Skeleton';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { useApiQuery } from '../../hooks/api';
import { describeLimits, LIMIT_GROUPS } from './vital-limit-groups';

function describeOverrides(overrides: Partial<VitalThresholds>): string {
  return LIMIT_GROUPS.filter((group) => describeLimits(group, overrides))
    .map((group) => `${group.name} ${describeLimits(group, overrides)}`)
    .join(' · ');
}

function LimitSettings({ settings }: { settings: ThresholdSettings }): ReactNode {
  const [isPickingClient, setIsPickingClient] = useState(false);

  function editClientLimits(clientId: string): void {
    setIsPickingClient(false);
    router.push(`/vital-limits/edit?clientId=${clientId}`);
  }

  return (
    <>
      <SectionHeading
        title="All clients"
        accessory={
          <RowButton
            label="Edit"
            accessibilityLabel="Edit limits for all clients"
            requiresConnection
            onPress={() => router.push('/vital-limits/edit')}
          />
        }
      />
      <RowGroup>
        {LIMIT_GROUPS.map((group) => (
          <DetailRow
            key={group.name}
            label={group.name}
            value={describeLimits(group, settings.agency)}
          />
        ))}
      </RowGroup>
      <Section title="Clients with their own limits">
        <RowGroup>
          {settings.clients.map(({ clientId, clientName, overrides }) => (
            <RecordRow
              key={clientId}
              leading={<InitialsAvatar name={clientName} />}
              title={clientName}
              subtitle={describeOverrides(overrides)}
              onPress={() => editClientLimits(clientId)}
            />
          ))}
          <RecordRow
            leading={<TintedIcon name="plus" />}
            title="Add a client"
            subtitle="For limits that a doctor has ordered"
            onPress={() => setIsPickingClient(true)}
          />
        </RowGroup>
      </Section>
      {isPickingClient && (
        <PersonPickerSheet
          personType="client"
          title="Client"
          onSelect={(client) => client && editClientLimits(client.id)}
          onDismiss={() => setIsPickingClient(false)}
        />
      )}
    </>
  );
}

export function VitalLimitsScreen(): ReactNode {
  const query = useApiQuery(clinicalRoutes.getThresholds, {});
  return (
    <ScreenLayout
      permission="clinical.manage"
      title="Vital Sign Limits"
      subtitle="Readings that raise a high alert"
    >
      <ScreenScroll onRefresh={query.refetch}>
        <QueryBoundary
          query={query}
          skeleton={
            <>
              <SkeletonCard />
              <SkeletonRows rowCount={2} />
            </>
          }
        >
          {(settings) => <LimitSettings settings={settings} />}
        </QueryBoundary>
      </ScreenScroll>
    </ScreenLayout>
  );
}
