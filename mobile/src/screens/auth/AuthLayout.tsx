import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton } from '../../components/shared/RoundButton';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { AppText } from '../../design-system/AppText';
import { Column } from '../../design-system/layout';
import { spacing } from '../../design-system/tokens';

interface AuthLayoutProps {
  emblem: ReactNode;
  title: string;
  subtitle: ReactNode;
  /** True for Sign-in itself, which has no back button. */
  isFirstScreen?: boolean;
  footer?: ReactNode;
}

export function returnToSignIn(): void {
  router.dismissTo('/sign-in');
}

/** The frame of the screens before a session. */
export function AuthLayout({
  emblem,
  title,
  subtitle,
  isFirstScreen,
  footer,
  children,
}: PropsWithChildren<AuthLayoutProps>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Column grow style={{ paddingTop: insets.top + spacing.sm }}>
      <ScreenScroll>
        {isFirstScreen ? (
          <Column grow />
        ) : (
          <RoundButton icon="chevron-left" label="Back" onPress={returnToSignIn} />
        )}
        <Column gap="md" align="center" style={{ paddingBottom: spacing.lg }}>
          {emblem}
          <Column gap="xs" style={{ maxWidth: '100%' }}>
            <AppText variant={isFirstScreen ? 'headline' : 'title'} align="center" role="heading">
              {title}
            </AppText>
            <AppText color="secondary" align="center">
              {subtitle}
            </AppText>
          </Column>
        </Column>
        {children}
        <Column grow />
        {footer}
      </ScreenScroll>
    </Column>
  );
}
