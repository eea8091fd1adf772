import { policyRoutes } from '@hearthline/contracts/compliance/policy-routes';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionButton } from '../../../components/shared/ActionButton';
import { ScreenLayout } from '../../../components/shared/ScreenLayout';
import { ScreenLoader } from '../../../components/shared/ScreenLoader';
import { useApiMutation, useApiQuery } from '../../../hooks/api';
import { PolicyReader } from './PolicyReader';
import { PolicySkeleton } from './PolicySkeleton';
import { getVersionTag } from './version-labels';

export function PolicyVersionScreen(): ReactNode {
  const { id, version } = useLocalSearchParams<{ id: string; version: string }>();
  const policy = useApiQuery(policyRoutes.getPolicy, { params: { id } }).data;
  const query = useApiQuery(policyRoutes.getPolicyVersion, { params: { id, version } });
  const restore = useApiMutation(policyRoutes.restorePolicyVersion, {
    successMessage: ({ currentVersion }) => `Restored as version ${currentVersion}`,
    onSuccess: () => router.dismissTo(`/policies/${id}`),
  });
  const title = `Version ${version}`;

  return (
    <ScreenLoader
      title={title}
      permission="policies.draft"
      query={query}
      skeleton={<PolicySkeleton />}
    >
      {(document) => (
        <ScreenLayout
          title={title}
          subtitle={document.title}
          actionBar={
            policy &&
            policy.currentVersion !== document.version && (
              <ActionButton
                label="Restore as a new draft"
                icon="restore"
                requiresConnection
                isPending={restore.isPending}
                onPress={() => restore.submit({ params: { id, version } })}
              />
            )
          }
        >
          <PolicyReader
            document={document}
            tag={getVersionTag(document.version, policy)}
            onRefresh={query.refetch}
          />
        </ScreenLayout>
      )}
    </ScreenLoader>
  );
}
