import { credentialRoutes } from '@hearthline/contracts/credentials/routes';
import type { CredentialDetail } from '@hearthline/contracts/credentials/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { goBack } from '../../components/navigation/actions';
import { ActionButton } from '../../components/shared/ActionButton';
import { DetailSkeleton } from '../../components/shared/DetailSkeleton';
import { getVisibleData, QueryBoundary } from '../../components/shared/QueryBoundary';
import { RoundButton } from '../../components/shared/RoundButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { usePermission } from '../../context/account';
import { useFeedback } from '../../context/feedback';
import { useApiMutation, useApiQuery } from '../../hooks/api';
import { CredentialSections } from './CredentialSections';
import { CredentialSummaryCard } from './CredentialSummaryCard';
import { ReviewActions } from './ReviewActions';

function renderActions(credential: CredentialDetail, canManage: boolean): ReactNode {
  const { id, approval, superseded, status, history } = credential;
  if (approval === 'pending') return canManage && <ReviewActions credential={credential} />;
  if (superseded) return null;

  const renewal = history.find((other) => other.approval === 'pending');
  if (renewal) {
    return (
      <ActionButton
        label={canManage ? 'Review renewal' : 'View renewal'}
        onPress={() => router.push(`/credentials/${renewal.id}`)}
      />
    );
  }
  return (
    <ActionButton
      label={approval === 'rejected' ? 'Submit again' : 'Renew'}
      variant={approval === 'approved' && status === 'valid' ? 'tonal' : 'primary'}
      requiresConnection
      onPress={() => router.push(`/credentials/${id}/renew`)}
    />
  );
}

export function CredentialScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { confirmAction } = useFeedback();
  const canManage = usePermission('credentials.manage');
  const deletion = useApiMutation(credentialRoutes.deleteCredential, {
    successMessage: 'Credential deleted',
    onSuccess: goBack,
  });
  // A refetch during the deletion would show "Not found" before the screen closes.
  const query = useApiQuery(
    credentialRoutes.getCredential,
    { params: { id } },
    { enabled: !deletion.isPending },
  );
  const visibleCredential = getVisibleData(query);

  async function confirmDeletion({ type, employeeName }: CredentialDetail): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this credential?',
      message: `${type} for ${employeeName} will be deleted, with any document. This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.submit({ params: { id } });
  }

  return (
    <ScreenLayout
      title="Credential"
      headerActions={
        canManage &&
        visibleCredential && (
          <RoundButton
            icon="pencil-outline"
            label="Edit credential"
            requiresConnection
            onPress={() => router.push(`/credentials/${id}/edit`)}
          />
        )
      }
      actionBar={visibleCredential && renderActions(visibleCredential, canManage)}
    >
      <ScreenScroll onRefresh={query.refetch}>
        <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
          {(credential) => (
            <>
              <CredentialSummaryCard credential={credential} />
              <CredentialSections credential={credential} />
              {(canManage || credential.approval !== 'approved') && (
                <ActionButton
                  label="Delete credential"
                  variant="text"
                  icon="trash-can-outline"
                  requiresConnection
                  isPending={deletion.isPending}
                  onPress={() => void confirmDeletion(credential)}
                />
              )}
            </>
          )}
        </QueryBoundary>
      </ScreenScroll>
    </ScreenLayout>
  );
}
