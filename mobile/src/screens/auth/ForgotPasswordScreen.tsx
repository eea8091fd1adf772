import { userRoutes } from '@hearthline/contracts/users/routes';
import { forgotPasswordBodySchema } from '@hearthline/contracts/users/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { EMAIL_INPUT_PROPS } from '../../components/form/email-input';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { ActionButton } from '../../components/shared/ActionButton';
import { ContentCard } from '../../components/shared/ContentCard';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { AppText } from '../../design-system/AppText';
import { STATUS_HUES } from '../../design-system/status-hues';
import { useApiMutation } from '../../hooks/api';
import { playResultHaptic } from '../../services/haptics';
import { AuthLayout, returnToSignIn } from './AuthLayout';
import { SignInError } from './SignInError';

export function ForgotPasswordScreen(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useAppForm(forgotPasswordBodySchema, { email });
  const [requestedEmail, setRequestedEmail] = useState<string>();
  const requestReset = useApiMutation(userRoutes.requestPasswordReset, {
    onSuccess(_response, { body }) {
      playResultHaptic('success');
      setRequestedEmail(body.email);
    },
    onError: () => playResultHaptic('error'),
  });
  const submitForm = form.handleSubmit((body) => requestReset.submit({ body }));
  const ownerHint = (
    <AppText variant="label" color="secondary" align="center">
      {'Are you your agency’s only owner?\nContact the provider for your reset.'}
    </AppText>
  );

  if (requestedEmail) {
    return (
      <AuthLayout
        emblem={<TintedIcon name="check" hue={STATUS_HUES.done} size="xl" />}
        title="Request sent"
        subtitle={`If ${requestedEmail} has an account, we’ve asked that agency’s owners. Once one approves, you’ll get an email with a link to choose a new password.`}
        footer={ownerHint}
      >
        <ActionButton label="Back to sign-in" onPress={returnToSignIn} />
        <ActionButton
          label="I have a setup code"
          variant="text"
          onPress={() => router.replace('/setup')}
        />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      emblem={<TintedIcon name="lock-reset" size="xl" />}
      title="Forgot your password?"
      subtitle="To protect client records, an owner of your agency approves every reset."
      footer={ownerHint}
    >
      <ContentCard gap="lg">
        <SignInError error={requestReset.error} />
        <TextField
          control={form.control}
          name="email"
          {...EMAIL_INPUT_PROPS}
          autoComplete="username"
          returnKeyType="send"
          onSubmitEditing={() => submitForm()}
        />
        <ActionButton
          label="Ask for a reset"
          isPending={requestReset.isPending}
          onPress={submitForm}
        />
      </ContentCard>
    </AuthLayout>
  );
}
