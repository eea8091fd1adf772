import { formatDateTime } from '@hearthline/contracts/format';
import { userRoutes } from '@hearthline/contracts/users/routes';
import type { User } from '@hearthline/contracts/users/schemas';
import type { ReactNode } from 'react';
import { goBack } from '../../components/navigation/actions';
import { ActionButton } from '../../components/shared/ActionButton';
import { ButtonRow } from '../../components/shared/ButtonRow';
import { ContentCard } from '../../components/shared/ContentCard';
import { useAgencyNow } from '../../context/account';
import { useFeedback } from '../../context/feedback';
import { AppText } from '../../design-system/AppText';
import { useApiMutation } from '../../hooks/api';
import { getValidLinkExpiry } from './user-labels';

export function InvitationCard({ user }: { user: User }): ReactNode {
  const { confirmAction } = useFeedback();
  const expiresAt = getValidLinkExpiry(user, useAgencyNow());
  const input = { params: { id: user.id } };
  const resend = useApiMutation(userRoutes.resendInvitation, {
    successMessage: `Invitation sent to ${user.email}`,
  });
  const revoke = useApiMutation(userRoutes.revokeInvitation, {
    successMessage: 'Invitation revoked',
    onSuccess: goBack,
  });

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Revoke this invitation?',
      message: `The link sent to ${user.email} will stop working. You can invite them again later.`,
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) revoke.submit(input);
  }

  return (
    <ContentCard title={expiresAt ? 'Invitation pending' : 'Invitation expired'}>
      <AppText color="secondary">
        {expiresAt
          ? `They haven’t chosen a password yet. Their link works until ${formatDateTime(expiresAt)}.`
          : 'Their link no longer works. Resend it to give them a new one.'}
      </AppText>
      <ButtonRow>
        <ActionButton
          label="Revoke"
          variant="danger"
          requiresConnection
          isPending={revoke.isPending}
          onPress={confirmRevocation}
        />
        <ActionButton
          label="Resend"
          requiresConnection
          isPending={resend.isPending}
          onPress={() => resend.submit(input)}
        />
      </ButtonRow>
    </ContentCard>
  );
}
