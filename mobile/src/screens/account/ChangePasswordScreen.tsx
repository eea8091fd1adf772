import { accountRoutes } from '@hearthline/contracts/auth/account-routes';
import { passwordChangeSchema } from '@hearthline/contracts/auth/account-schemas';
import type { ReactNode } from 'react';
import { FormLayout } from '../../components/form/FormLayout';
import { NEW_PASSWORD_INPUT_PROPS } from '../../components/form/new-password-input';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { goBack } from '../../components/navigation/actions';
import { ContentCard } from '../../components/shared/ContentCard';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { useSessionManager } from '../../context/session';
import { useApiMutation } from '../../hooks/api';

export function ChangePasswordScreen(): ReactNode {
  const sessionManager = useSessionManager();
  const form = useAppForm(passwordChangeSchema, { currentPassword: '', password: '' });
  const changePassword = useApiMutation(accountRoutes.changePassword, {
    successMessage: 'Password changed',
    onSuccess() {
      goBack();
      return sessionManager.saveQuickSignIn(null);
    },
    onError: form.showServerError,
  });
  const submitForm = form.handleSubmit((body) => changePassword.submit({ body }));

  return (
    <FormLayout
      title="Change Password"
      isDirty={form.formState.isDirty}
      isPending={changePassword.isPending}
      onSubmit={submitForm}
    >
      <ContentCard gap="lg">
        <TextField
          control={form.control}
          name="currentPassword"
          label="Current password"
          isPassword
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <TextField
          control={form.control}
          name="password"
          {...NEW_PASSWORD_INPUT_PROPS}
          onSubmitEditing={() => submitForm()}
        />
      </ContentCard>
      <NoticeBanner
        hue="indigo"
        icon="information-outline"
        message="Your other phones will be signed out, and quick sign-in will be turned off."
      />
    </FormLayout>
  );
}
