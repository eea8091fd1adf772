import { ROLE_LABELS } from '@hearthline/contracts/permissions';
import { userRoutes } from '@hearthline/contracts/users/routes';
import type { User } from '@hearthline/contracts/users/schemas';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/shared/ActionButton';
import { useFeedback } from '../../context/feedback';
import { useApiMutation } from '../../hooks/api';

export function ActivationButton({ user }: { user: User }): ReactNode {
  const { confirmAction } = useFeedback();
  const update = useApiMutation(userRoutes.updateUser, {
    successMessage: ({ active }) => (active ? 'Account reactivated' : 'Account deactivated'),
  });
  const verb = user.active ? 'Deactivate' : 'Reactivate';

  async function confirmChange(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `${verb} ${user.displayName}?`,
      message: user.active
        ? 'They’ll be signed out on every phone right away. Their messages and history stay, and you can reactivate them later.'
        : `They’ll be able to sign in again, with the role ${ROLE_LABELS[user.role]}.`,
      confirmLabel: verb,
      isDestructive: user.active,
    });
    if (isConfirmed) update.submit({ params: { id: user.id }, body: { active: !user.active } });
  }

  return (
    <ActionButton
      label={`${verb} account`}
      variant={user.active ? 'danger' : 'primary'}
      requiresConnection
      isPending={update.isPending}
      onPress={confirmChange}
    />
  );
}
