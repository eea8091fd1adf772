import type { Role } from '@hearthline/contracts/permissions';
import { userRoutes } from '@hearthline/contracts/users/routes';
import {
  userChangesSchema,
  type User,
  type UserChanges,
} from '@hearthline/contracts/users/schemas';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormSheet } from '../../components/form/FormSheet';
import { useAppForm } from '../../components/form/use-app-form';
import { goHome } from '../../components/navigation/actions';
import type { ConfirmRequest } from '../../components/shared/ConfirmDialog';
import { useAccount } from '../../context/account';
import { useFeedback } from '../../context/feedback';
import { useApiMutation } from '../../hooks/api';
import { RoleFields } from './RoleFields';

function getConfirmRequest(
  user: User,
  newRole: Role | undefined,
  isCurrentUser: boolean,
): ConfirmRequest | undefined {
  if (newRole === user.role) return undefined;
  if (isCurrentUser) {
    return {
      title: 'Give up your owner role?',
      message:
        'You’ll lose access to users, settings and the audit log. Only another owner can give it back.',
      confirmLabel: 'Give up role',
      isDestructive: true,
    };
  }
  if (newRole !== 'owner') return undefined;
  return {
    title: `Make ${user.displayName} an owner?`,
    message: 'Owners see all finances and can change anyone’s access, including yours.',
    confirmLabel: 'Make owner',
  };
}

export function ChangeRoleSheet({ user, onDismiss }: { user: User; onDismiss(): void }): ReactNode {
  const { confirmAction } = useFeedback();
  const isCurrentUser = useAccount().user.id === user.id;
  const form = useAppForm(userChangesSchema, {
    role: user.role,
    financeAccess: user.financeAccess,
  });
  const update = useApiMutation(userRoutes.updateUser, {
    successMessage: 'Role saved',
    onSuccess({ role }) {
      onDismiss();
      if (isCurrentUser && role !== 'owner') goHome();
    },
    onError: form.showServerError,
  });

  async function saveRole(body: UserChanges): Promise<void> {
    const request = getConfirmRequest(user, body.role, isCurrentUser);
    if (!request || (await confirmAction(request)))
      update.submit({ params: { id: user.id }, body });
  }

  return (
    <FormSheet
      title="Change role"
      subtitle={user.displayName}
      submitLabel="Save role"
      isDirty={form.formState.isDirty}
      isPending={update.isPending}
      onSubmit={form.handleSubmit(saveRole)}
      onDismiss={onDismiss}
    >
      <FormProvider {...form}>
        <RoleFields />
      </FormProvider>
    </FormSheet>
  );
}
