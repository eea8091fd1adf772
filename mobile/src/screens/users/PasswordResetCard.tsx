import { formatDateTime } from '@hearthline/contracts/format';
import { userRoutes } from '@hearthline/contracts/users/routes';
import type { User } from '@hearthline/contracts/users/schemas';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/shared/ActionButton';
import { ButtonRow } from '../../components/shared/ButtonRow';
import { ContentCard } from '../../components/shared/ContentCard';
import { useAgencyNow } from '../../context/account';
import { useFeedback } from '../../context/feedback';
import { AppText } from '../../design-system/AppText';
import { useApiMutation } from '../../hooks/api';
import { getValidLinkExpiry } from './user-labels';

function describeResetState(requestedAt: string | null, expiresAt: string | undefined): string {
  if (requestedAt)
    return `Requested ${formatDateTime(requestedAt)}. Check by phone or in person that it was really them.`;
  if (expiresAt) return `A reset link was emailed. It works until ${formatDateTime(expiresAt)}.`;
  return 'If they can’t sign in, email them a link to choose a new password.';
}

export function PasswordResetCard({ user }: { user: User }): ReactNode {
  const { confirmAction } = useFeedback();
  const requestedAt = user.passwordResetRequestedAt;
  const expiresAt = getValidLinkExpiry(user, useAgencyNow());
  const input = { params: { id: user.id } };
  const sendReset = useApiMutation(userRoutes.sendPasswordReset, {
    successMessage: `Reset link sent to ${user.email}`,
  });
  const cancelReset = useApiMutation(userRoutes.cancelPasswordReset, {
    successMessage: 'Password reset cancelled',
  });

  async function confirmReset(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Send a reset link?',
      message: `Whoever can read ${user.email} will be able to sign in as ${user.displayName}.`,
      confirmLabel: 'Send link',
    });
    if (isConfirmed) sendReset.submit(input);
  }

  return (
    <ContentCard title={requestedAt ? 'Password reset request' : 'Password'}>
      <AppText color="secondary">{describeResetState(requestedAt, expiresAt)}</AppText>
      <ButtonRow>
        {Boolean(requestedAt ?? expiresAt) && (
          <ActionButton
            label={requestedAt ? 'Decline' : 'Cancel link'}
            variant="tonal"
            requiresConnection
            isPending={cancelReset.isPending}
            onPress={() => cancelReset.submit(input)}
          />
        )}
        <ActionButton
          label={requestedAt ? 'Approve' : 'Send reset link'}
          variant={requestedAt ? 'primary' : 'tonal'}
          requiresConnection
          isPending={sendReset.isPending}
          onPress={confirmReset}
        />
      </ButtonRow>
    </ContentCard>
  );
}
