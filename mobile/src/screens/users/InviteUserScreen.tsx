import { userRoutes } from '@hearthline/contracts/users/routes';
import { newUserSchema } from '@hearthline/contracts/users/schemas';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { EMAIL_INPUT_PROPS } from '../../components/form/email-input';
import { FormLayout } from '../../components/form/FormLayout';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { goBack } from '../../components/navigation/actions';
import { EmployeeField } from '../../components/people/PersonField';
import { ContentCard } from '../../components/shared/ContentCard';
import { useApiMutation } from '../../hooks/api';
import { EmployeeSuggestion } from './EmployeeSuggestion';
import { RoleFields } from './RoleFields';
import { EMPLOYEE_LINK_TEXT } from './user-labels';

export function InviteUserScreen(): ReactNode {
  const form = useAppForm(newUserSchema, {
    displayName: '',
    email: '',
    role: 'staff',
    financeAccess: false,
    employeeId: null,
  });
  const invite = useApiMutation(userRoutes.inviteUser, {
    successMessage: (user) => `Invitation sent to ${user.email}`,
    onSuccess: goBack,
    onError: form.showServerError,
  });

  return (
    <FormLayout
      title="Invite User"
      permission="users.manage"
      submitLabel="Send invitation"
      isDirty={form.formState.isDirty}
      isPending={invite.isPending}
      onSubmit={form.handleSubmit((body) => invite.submit({ body }))}
    >
      <FormProvider {...form}>
        <ContentCard title="Person">
          <TextField
            control={form.control}
            name="displayName"
            label="Full name"
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('email')}
          />
          <TextField
            control={form.control}
            name="email"
            {...EMAIL_INPUT_PROPS}
            hint="Their sign-in codes go here, so avoid a shared mailbox."
            autoComplete="off"
            returnKeyType="done"
          />
          <EmployeeSuggestion />
        </ContentCard>
        <ContentCard title="Access">
          <RoleFields />
          <EmployeeField control={form.control} name="employeeId" {...EMPLOYEE_LINK_TEXT} />
        </ContentCard>
      </FormProvider>
    </FormLayout>
  );
}
