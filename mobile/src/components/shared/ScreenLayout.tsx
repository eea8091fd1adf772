import type { Permission } from '@hearthline/contracts/permissions';
import { useNavigation } from 'expo-router';
import { DrawerActions } from 'expo-router/react-navigation';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePermission } from '../../context/account';
import { Column, Gutter, Row } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { sizes, spacing } from '../../design-system/tokens';
import { goBack } from '../navigation/actions';
import { OfflineBanner } from './OfflineBanner';
import { NotPermittedMessage } from './QueryBoundary';
import { RoundButton } from './RoundButton';
import { ScreenScroll } from './ScreenScroll';
import { ScreenTitle, type ScreenTitleProps } from './ScreenTitle';

export interface ScreenLayoutProps extends ScreenTitleProps {
  /** Without it, the screen shows only "Not permitted". */
  permission?: Permission;
  /** `RoundButton`s at the end of the header. */
  headerActions?: ReactNode;
  /** Docked at the bottom, and above the keyboard when that is open. */
  actionBar?: ReactNode;
}

function NavigationButton(): ReactNode {
  const navigation = useNavigation();
  if (navigation.getState()?.type !== 'drawer')
    return <RoundButton icon="chevron-left" label="Back" onPress={goBack} />;
  return (
    <RoundButton
      icon="menu"
      label="Open menu"
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}

function ActionBar({ children }: PropsWithChildren): ReactNode {
  const palette = usePalette();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.md }}>
      <Gutter
        gap="sm"
        style={{
          paddingTop: spacing.md,
          paddingBottom,
          backgroundColor: palette.card,
          borderTopColor: palette.hairline,
          borderTopWidth: sizes.hairline,
        }}
      >
        {children}
      </Gutter>
    </KeyboardStickyView>
  );
}

/** The frame of every signed-in screen. Its child is usually a `ScreenScroll` or a `RecordList`. */
export function ScreenLayout({
  title,
  subtitle,
  subtitleAction,
  permission = 'account.use',
  headerActions,
  actionBar,
  children,
}: PropsWithChildren<ScreenLayoutProps>): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isPermitted = usePermission(permission);
  return (
    <Column grow style={{ backgroundColor: palette.page, paddingTop: insets.top }}>
      <Row
        gap="md"
        style={{
          paddingHorizontal: spacing.gutter,
          paddingTop: spacing.sm,
          paddingBottom: spacing.md,
        }}
      >
        <NavigationButton />
        <ScreenTitle title={title} {...(isPermitted && { subtitle, subtitleAction })} />
        {isPermitted && headerActions ? <Row gap="sm">{headerActions}</Row> : null}
      </Row>
      <OfflineBanner />
      <Column grow>
        {isPermitted ? (
          children
        ) : (
          <ScreenScroll>
            <NotPermittedMessage />
          </ScreenScroll>
        )}
      </Column>
      {isPermitted && actionBar ? <ActionBar>{actionBar}</ActionBar> : null}
    </Column>
  );
}
