import { authRoutes } from '@hearthline/contracts/auth/routes';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  SIGN_IN_CODE_RESEND_SECONDS,
} from '@hearthline/contracts/auth/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { ActionButton } from '../../components/shared/ActionButton';
import { ContentCard } from '../../components/shared/ContentCard';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { useSessionManager } from '../../context/session';
import { AppText } from '../../design-system/AppText';
import { Column } from '../../design-system/layout';
import { useApiMutation } from '../../hooks/api';
import { playResultHaptic } from '../../services/haptics';
import { AuthLayout } from './AuthLayout';
import { CodeInput } from './CodeInput';
import { SignInError } from './SignInError';

function ResendButton({ challengeId }: { challengeId: string }): ReactNode {
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const resend = useApiMutation(authRoutes.resendCode, {
    successMessage: 'New code sent',
    onSuccess: () => setSentAt(Date.now()),
  });

  const secondsLeft = SIGN_IN_CODE_RESEND_SECONDS - Math.floor(Math.max(0, now - sentAt) / 1000);
  return (
    <ActionButton
      variant="text"
      label={secondsLeft > 0 ? `New code in ${secondsLeft}s` : 'Send a new code'}
      disabled={secondsLeft > 0}
      isPending={resend.isPending}
      onPress={() => resend.submit({ body: { challengeId } })}
    />
  );
}

export function SignInCodeScreen(): ReactNode {
  const { challengeId, email, step } = useLocalSearchParams<{
    challengeId: string;
    email: string;
    step: 'enroll' | 'verify';
  }>();
  const isEnrollment = step === 'enroll';
  const sessionManager = useSessionManager();
  const [code, setCode] = useState('');
  const answer = useApiMutation(
    isEnrollment ? authRoutes.enrollSecondFactor : authRoutes.verifySecondFactor,
    {
      onSuccess: (session) => sessionManager.startSession(session),
      onError() {
        playResultHaptic('error');
        setCode('');
      },
    },
  );

  function changeCode(newCode: string): void {
    setCode(newCode);
    if (newCode.length === SIGN_IN_CODE_LENGTH)
      answer.submit({ body: { challengeId, code: newCode } });
  }

  return (
    <AuthLayout
      emblem={<TintedIcon name="email-lock-outline" size="xl" />}
      title={isEnrollment ? 'Set up two-step sign-in' : 'Enter your code'}
      subtitle={
        <>
          {isEnrollment
            ? 'Every sign-in takes an emailed code. We sent your first one to\n'
            : 'We sent a six-digit code to\n'}
          <AppText variant="bodyStrong">{email}</AppText>
        </>
      }
    >
      <ContentCard gap="lg">
        <SignInError error={answer.error} />
        <CodeInput code={code} onChange={changeCode} />
        <AppText variant="label" color="secondary" align="center">
          The code is valid for {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
        </AppText>
        <Column gap="xs">
          <ActionButton
            label="Verify"
            disabled={code.length < SIGN_IN_CODE_LENGTH}
            isPending={answer.isPending}
            onPress={() => changeCode(code)}
          />
          <ResendButton challengeId={challengeId} />
        </Column>
      </ContentCard>
    </AuthLayout>
  );
}
