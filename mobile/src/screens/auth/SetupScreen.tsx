import { authRoutes } from '@hearthline/contracts/auth/routes';
import { setupBodySchema } from '@hearthline/contracts/auth/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NEW_PASSWORD_INPUT_PROPS } from '../../components/form/new-password-input';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { ActionButton } from '../../components/shared/ActionButton';
import { ContentCard } from '../../components/shared/ContentCard';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { useSession } from '../../context/session';
import { useApiMutation } from '../../hooks/api';
import { AuthLayout, returnToSignIn } from './AuthLayout';
import { SignedInNotice } from './SignedInNotice';
import { SignInError } from './SignInError';
import { useLogIn } from './use-log-in';

function SetupForm({ token }: { token: string }): ReactNode {
  const form = useAppForm(setupBodySchema, { token, password: '' });
  const logIn = useLogIn(router.replace);
  const setPassword = useApiMutation(authRoutes.setPassword, {
    successMessage: 'Password saved',
    onSuccess: ({ email }, { body }) => logIn.submit({ email, password: body.password }),
    onError: form.showServerError,
  });
  const submitForm = form.handleSubmit((body) => setPassword.submit({ body }));

  // The password is saved and the setup code is used, so only signing in is left.
  if (logIn.error) {
    return (
      <ContentCard gap="lg">
        <SignInError error={logIn.error} />
        <ActionButton label="Go to sign-in" onPress={returnToSignIn} />
      </ContentCard>
    );
  }
  return (
    <ContentCard gap="lg">
      <TextField
        control={form.control}
        name="token"
        label="Setup code"
        hint="From your Hearthline email."
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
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
      <ActionButton
        label="Save password"
        isPending={setPassword.isPending || logIn.isPending}
        onPress={submitForm}
      />
    </ContentCard>
  );
}

export function SetupScreen(): ReactNode {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const { session, profile } = useSession();
  if (session && profile) return <SignedInNotice displayName={profile.account.user.displayName} />;
  return (
    <AuthLayout
      emblem={<TintedIcon name="account-key-outline" size="xl" />}
      title="Choose your password"
      subtitle="You’ll use it with your work email to sign in."
    >
      <SetupForm key={token} token={token} />
    </AuthLayout>
  );
}
