import { policyRoutes } from '@hearthline/contracts/compliance/policy-routes';
import type { Policy, PolicyDetail } from '@hearthline/contracts/compliance/policy-schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '../../../components/shared/ActionButton';
import { ButtonRow } from '../../../components/shared/ButtonRow';
import { NoticeBanner } from '../../../components/shared/NoticeBanner';
import { RoundButton } from '../../../components/shared/RoundButton';
import { ScreenLayout } from '../../../components/shared/ScreenLayout';
import { ScreenLoader } from '../../../components/shared/ScreenLoader';
import { usePermission } from '../../../context/account';
import { useFeedback } from '../../../context/feedback';
import { STATUS_HUES } from '../../../design-system/status-hues';
import { useApiMutation, useApiQuery } from '../../../hooks/api';
import { PolicyActionsSheet } from './PolicyActionsSheet';
import { PolicyReader } from './PolicyReader';
import { PolicySkeleton } from './PolicySkeleton';
import { SendPolicySheet } from './SendPolicySheet';
import { getVersionTag } from './version-labels';

function PublishButton({ policy }: { policy: Policy }): ReactNode {
  const { confirmAction } = useFeedback();
  const publish = useApiMutation(policyRoutes.publishPolicy, {
    successMessage: 'Policy published',
  });

  async function confirmPublishing(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Publish version ${policy.currentVersion}?`,
      message: policy.publishedVersion
        ? `It replaces version ${policy.publishedVersion} as the policy in force.`
        : 'It goes into force and into the survey binder.',
      confirmLabel: 'Publish now',
    });
    if (isConfirmed)
      publish.submit({ params: { id: policy.id }, body: { version: policy.currentVersion } });
  }

  return (
    <ActionButton
      label="Publish"
      icon="check-decagram-outline"
      requiresConnection
      isPending={publish.isPending}
      onPress={() => void confirmPublishing()}
    />
  );
}

function PolicyView({
  policy,
  onRefresh,
}: {
  policy: PolicyDetail;
  onRefresh(): Promise<unknown>;
}): ReactNode {
  const { id, currentVersion, publishedVersion } = policy;
  const isUnpublished = publishedVersion !== currentVersion;
  const canPublish = usePermission('policies.publish') && isUnpublished;
  const [openSheet, setOpenSheet] = useState<'actions' | 'send'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <ScreenLayout
      title="Policy"
      subtitle={`Version ${currentVersion}`}
      headerActions={
        <RoundButton
          icon="dots-horizontal"
          label="More actions"
          onPress={() => setOpenSheet('actions')}
        />
      }
      actionBar={
        <ButtonRow>
          <ActionButton
            label="Edit"
            icon="pencil-outline"
            variant="tonal"
            requiresConnection
            onPress={() => router.push(`/policies/${id}/edit`)}
          />
          {canPublish && <PublishButton policy={policy} />}
          {!canPublish && publishedVersion !== null && (
            <ActionButton
              label="Send"
              icon="send-outline"
              requiresConnection
              onPress={() => setOpenSheet('send')}
            />
          )}
        </ButtonRow>
      }
    >
      <PolicyReader
        document={policy}
        tag={getVersionTag(currentVersion, policy)}
        onRefresh={onRefresh}
        notice={
          isUnpublished &&
          publishedVersion !== null && (
            <NoticeBanner
              hue={STATUS_HUES.pending}
              icon="information-outline"
              message={`Version ${publishedVersion} stays in force until this draft is published.`}
              action={{
                label: 'Read',
                accessibilityLabel: 'Read the version in force',
                onPress: () => router.push(`/policies/${id}/versions/${publishedVersion}`),
              }}
            />
          )
        }
      />
      {openSheet === 'actions' && (
        <PolicyActionsSheet
          policy={policy}
          onSend={() => setOpenSheet('send')}
          onDismiss={closeSheet}
        />
      )}
      {openSheet === 'send' && <SendPolicySheet policy={policy} onDismiss={closeSheet} />}
    </ScreenLayout>
  );
}

export function PolicyScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(policyRoutes.getPolicy, { params: { id } });
  return (
    <ScreenLoader
      title="Policy"
      permission="policies.draft"
      query={query}
      skeleton={<PolicySkeleton />}
    >
      {(policy) => <PolicyView policy={policy} onRefresh={query.refetch} />}
    </ScreenLoader>
  );
}
