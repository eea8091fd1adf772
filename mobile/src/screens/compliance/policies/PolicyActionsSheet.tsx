import { policyRoutes } from '@hearthline/contracts/compliance/policy-routes';
import type { Policy } from '@hearthline/contracts/compliance/policy-schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionRow } from '../../../components/shared/ActionRow';
import { BottomSheet } from '../../../components/shared/BottomSheet';
import { RowGroup } from '../../../components/shared/ContentCard';
import { usePermission } from '../../../context/account';
import { useFeedback } from '../../../context/feedback';
import { useApiMutation } from '../../../hooks/api';
import { useFileExport } from '../../../hooks/file-export';

interface PolicyActionsSheetProps {
  policy: Policy;
  onSend(): void;
  onDismiss(): void;
}

export function PolicyActionsSheet({
  policy,
  onSend,
  onDismiss,
}: PolicyActionsSheetProps): ReactNode {
  const { confirmAction } = useFeedback();
  const canArchive = usePermission('policies.publish') && policy.status !== 'archived';
  const isPublished = policy.status === 'published';
  const input = { params: { id: policy.id } };
  const pdf = useFileExport(
    policyRoutes.exportPolicy,
    { fileName: `${policy.title}.pdf`, mimeType: 'application/pdf' },
    onDismiss,
  );
  const archive = useApiMutation(policyRoutes.archivePolicy, {
    successMessage: 'Policy archived',
    onSuccess: onDismiss,
  });

  function openHistory(): void {
    onDismiss();
    router.push(`/policies/${policy.id}/versions`);
  }

  async function confirmArchiving(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Archive this policy?',
      message:
        'An archived policy isn’t in force. Its versions are kept, and you can publish it again.',
      confirmLabel: 'Archive',
      isDestructive: true,
    });
    if (isConfirmed) archive.submit(input);
  }

  return (
    <BottomSheet title={policy.title} onDismiss={onDismiss}>
      <RowGroup>
        <ActionRow label="Version history" icon="history" onPress={openHistory} />
        {isPublished && (
          <ActionRow
            label="Send to a conversation"
            icon="send-outline"
            requiresConnection
            onPress={onSend}
          />
        )}
        {isPublished && (
          <ActionRow
            label="Share or print PDF"
            icon="export-variant"
            requiresConnection
            isPending={pdf.isPending}
            onPress={() => pdf.submit(input)}
          />
        )}
        {canArchive && (
          <ActionRow
            label="Archive policy"
            icon="archive-outline"
            isDestructive
            requiresConnection
            isPending={archive.isPending}
            onPress={confirmArchiving}
          />
        )}
      </RowGroup>
    </BottomSheet>
  );
}
