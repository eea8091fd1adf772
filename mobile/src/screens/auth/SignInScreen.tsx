import { loginBodySchema } from '@hearthline/contracts/auth/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EMAIL_INPUT_PROPS } from '../../components/form/email-input';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { ActionButton } from '../../components/shared/ActionButton';
import { BrandMark } from '../../components/shared/BrandMark';
import { ContentCard } from '../../components/shared/ContentCard';
import { useSession } from '../../context/session';
import { AppText } from '../../design-system/AppText';
import { Icon } from '../../design-system/Icon';
import { Column, Row } from '../../design-system/layout';
import { useQuickSignInExpiry } from '../../hooks/quick-sign-in';
import { AuthLayout } from './AuthLayout';
import { ReturningUserCard } from './ReturningUserCard';
import { SignInError } from './SignInError';
import { useLogIn } from './use-log-in';

export function SignInScreen(): ReactNode {
  const email = useSession().profile?.account.user.email ?? '';
  const hasQuickSignIn = useQuickSignInExpiry() !== undefined;
  const form = useAppForm(loginBodySchema, { email, password: '' });
  const logIn = useLogIn(router.push);
  const submitForm = form.handleSubmit(logIn.submit);

  return (
    <AuthLayout
      isFirstScreen
      emblem={<BrandMark />}
      title="Hearthline"
      subtitle="Home care operations and compliance"
      footer={
        <Column>
          <ActionButton
            label="Set up account"
            variant="text"
            onPress={() => router.push('/setup')}
          />
          <AppText variant="label" color="secondary" align="center">
            {'For licensed franchise agencies.\nNeed access? Contact the provider.'}
          </AppText>
        </Column>
      }
    >
      <ReturningUserCard />
      <ContentCard gap="lg">
        <SignInError error={logIn.error} />
        <TextField
          control={form.control}
          name="email"
          {...EMAIL_INPUT_PROPS}
          autoComplete="username"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <TextField
          control={form.control}
          name="password"
          label="Password"
          isPassword
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
        <Column gap="xs">
          <ActionButton
            label="Sign in"
            variant={hasQuickSignIn ? 'tonal' : 'primary'}
            isPending={logIn.isPending}
            onPress={submitForm}
          />
          <ActionButton
            label="Forgot password?"
            variant="text"
            onPress={() =>
              router.push({
                pathname: '/forgot-password',
                params: { email: form.getValues('email') },
              })
            }
          />
        </Column>
      </ContentCard>
      <Row gap="sm" justify="center" padding="xs">
        <Icon name="shield-lock-outline" color="secondary" />
        <AppText variant="label" color="secondary">
          Next, we’ll email you a six-digit code.
        </AppText>
      </Row>
    </AuthLayout>
  );
}
