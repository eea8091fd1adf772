import { userRoutes } from '@hearthline/contracts/users/routes';
import { userChangesSchema, type User } from '@hearthline/contracts/users/schemas';
import type { ReactNode } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { EmployeeField } from '../../components/people/PersonField';
import { useApiMutation } from '../../hooks/api';
import { EMPLOYEE_LINK_TEXT } from './user-labels';

export function EditUserSheet({ user, onDismiss }: { user: User; onDismiss(): void }): ReactNode {
  const form = useAppForm(userChangesSchema, {
    displayName: user.displayName,
    employeeId: user.employeeId,
  });
  const update = useApiMutation(userRoutes.updateUser, {
    successMessage: 'User saved',
    onSuccess: onDismiss,
    onError: form.showServerError,
  });
  return (
    <FormSheet
      title="Edit user"
      subtitle={user.email}
      isDirty={form.formState.isDirty}
      isPending={update.isPending}
      onSubmit={form.handleSubmit((body) => update.submit({ params: { id: user.id }, body }))}
      onDismiss={onDismiss}
    >
      <TextField
        control={form.control}
        name="displayName"
        label="Full name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <EmployeeField control={form.control} name="employeeId" {...EMPLOYEE_LINK_TEXT} />
    </FormSheet>
  );
}
