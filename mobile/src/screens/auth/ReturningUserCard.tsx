import { BACKGROUND_TIMEOUT_MINUTES } from '@hearthline/contracts/auth/account-schemas';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/shared/ActionButton';
import { ContentCard } from '../../components/shared/ContentCard';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { ProfileHeader } from '../../components/shared/ProfileHeader';
import { useSession, useSessionManager } from '../../context/session';
import { AppText } from '../../design-system/AppText';
import { useQuickSignInExpiry } from '../../hooks/quick-sign-in';
import { playResultHaptic } from '../../services/haptics';
import { SignInError } from './SignInError';

const END_REASON_MESSAGES = {
  timeout: `Your session ended after ${BACKGROUND_TIMEOUT_MINUTES} minutes away.`,
  expired: 'Your session has ended.',
};

/** Says why the session ended, and offers quick sign-in where it is on. */
export function ReturningUserCard(): ReactNode {
  const sessionManager = useSessionManager();
  const { profile, endReason } = useSession();
  const hasQuickSignIn = useQuickSignInExpiry() !== undefined;
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => sessionManager.startQuickSession(),
    onError: () => playResultHaptic('error'),
  });
  const message = endReason && END_REASON_MESSAGES[endReason];

  if (!profile || !hasQuickSignIn) {
    if (error) return <SignInError error={error} />;
    return message && <NoticeBanner hue="indigo" icon="lock-clock" message={message} />;
  }

  const { user, agency } = profile.account;
  return (
    <ContentCard gap="lg">
      <ProfileHeader name={user.displayName}>
        <AppText variant="heading">{user.displayName}</AppText>
        <AppText variant="label" color="secondary">
          {message ?? agency.name}
        </AppText>
      </ProfileHeader>
      <SignInError error={error} />
      <ActionButton
        label="Quick sign-in"
        icon="fingerprint"
        isPending={isPending}
        onPress={() => mutate()}
      />
    </ContentCard>
  );
}
