import { agencyRoutes } from '@hearthline/contracts/agencies/routes';
import { exceptionThresholdsSchema } from '@hearthline/contracts/agencies/schemas';
import { STATE_NAMES } from '@hearthline/contracts/agencies/states';
import { apiKeyRoutes } from '@hearthline/contracts/auth/api-keys';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/shared/ContentCard';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { RecordRow } from '../../components/shared/RecordRow';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { Section } from '../../components/shared/Section';
import { SkeletonRows } from '../../components/shared/Skeleton';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { useAccount } from '../../context/account';
import { useApiQuery } from '../../hooks/api';
import { ApiKeySection } from './ApiKeySection';
import { ThresholdRow } from './ThresholdRow';

const THRESHOLD_NAMES = exceptionThresholdsSchema.keyof().options;

export function SettingsScreen(): ReactNode {
  const { agency } = useAccount();
  const thresholdsQuery = useApiQuery(agencyRoutes.getExceptionThresholds, {});
  const keysQuery = useApiQuery(apiKeyRoutes.listApiKeys, {});

  return (
    <ScreenLayout title="Agency Settings" subtitle={agency.name} permission="agency.manage">
      <ScreenScroll onRefresh={() => Promise.all([thresholdsQuery.refetch(), keysQuery.refetch()])}>
        <QueryBoundary
          query={thresholdsQuery}
          skeleton={
            <>
              <SkeletonRows rowCount={4} />
              <SkeletonRows rowCount={2} />
            </>
          }
        >
          {(thresholds) => (
            <>
              <Section title="Shift exceptions">
                <RowGroup>
                  {THRESHOLD_NAMES.map((name) => (
                    <ThresholdRow key={name} name={name} value={thresholds[name]} />
                  ))}
                </RowGroup>
              </Section>
              <Section title="Compliance" accessory={STATE_NAMES[agency.state]}>
                <RowGroup>
                  <RecordRow
                    leading={<TintedIcon name="bank-outline" />}
                    title="License types"
                    subtitle="Which state requirements apply"
                    onPress={() => router.push('/license-types')}
                  />
                  <RecordRow
                    leading={<TintedIcon name="card-account-details-outline" />}
                    title="Required credentials"
                    subtitle="What each discipline must hold"
                    onPress={() => router.push('/credential-requirements')}
                  />
                </RowGroup>
              </Section>
              <QueryBoundary isCompact query={keysQuery} skeleton={<SkeletonRows rowCount={2} />}>
                {({ items }) => <ApiKeySection apiKeys={items} />}
              </QueryBoundary>
            </>
          )}
        </QueryBoundary>
      </ScreenScroll>
    </ScreenLayout>
  );
}
