import { policyRoutes } from '@hearthline/contracts/compliance/policy-routes';
import type { Policy, PolicyVersion } from '@hearthline/contracts/compliance/policy-schemas';
import { formatDate } from '@hearthline/contracts/format';
import { router, useLocalSearchParams } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { InitialsAvatar } from '../../../components/shared/InitialsAvatar';
import { RecordList } from '../../../components/shared/RecordList';
import { RecordRow } from '../../../components/shared/RecordRow';
import { ScreenLayout } from '../../../components/shared/ScreenLayout';
import { ScreenLoader } from '../../../components/shared/ScreenLoader';
import { SkeletonRows } from '../../../components/shared/Skeleton';
import { AppText } from '../../../design-system/AppText';
import { useApiList, useApiQuery } from '../../../hooks/api';
import { formatEditTime, getVersionTag } from './version-labels';

const VersionRow = memo(function VersionRow({
  policy,
  version,
}: {
  policy: Policy;
  version: PolicyVersion;
}): ReactNode {
  const { restoredFromVersion, publishedAt } = version;
  const isLive = [policy.currentVersion, policy.publishedVersion].includes(version.version);
  const details = [
    formatEditTime(version.editedAt),
    restoredFromVersion && `Restored from version ${restoredFromVersion}`,
    publishedAt && `Published ${formatDate(publishedAt)}`,
  ]
    .filter(Boolean)
    .join('\n');
  return (
    <RecordRow
      leading={<InitialsAvatar name={version.editedByName} />}
      title={`Version ${version.version}`}
      subtitle={version.editedByName}
      accessibilityDetail={details}
      tag={isLive ? getVersionTag(version.version, policy) : undefined}
      onPress={() => router.push(`/policies/${policy.id}/versions/${version.version}`)}
    >
      <AppText variant="caption" color="secondary">
        {details}
      </AppText>
    </RecordRow>
  );
});

export function PolicyHistoryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const policyQuery = useApiQuery(policyRoutes.getPolicy, { params: { id } });
  const versionsQuery = useApiList(policyRoutes.listPolicyVersions, { params: { id }, query: {} });
  return (
    <ScreenLoader
      title="Version History"
      permission="policies.draft"
      skeleton={<SkeletonRows />}
      query={policyQuery}
    >
      {(policy) => (
        <ScreenLayout title="Version History" subtitle={policy.title}>
          <RecordList
            query={versionsQuery}
            onRefresh={policyQuery.refetch}
            renderRow={(version) => <VersionRow policy={policy} version={version} />}
            emptyState={{
              icon: 'history',
              title: 'No versions',
              hint: 'Each save adds a version here.',
            }}
          />
        </ScreenLayout>
      )}
    </ScreenLoader>
  );
}
