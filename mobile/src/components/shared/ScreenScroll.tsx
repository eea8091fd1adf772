import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../design-system/tokens';
import { useRefreshControl } from './use-refresh-control';

/** A screen's scrolling body: the gutter, the gap between cards, and pull to refresh. */
export function ScreenScroll({
  onRefresh,
  children,
}: PropsWithChildren<{ onRefresh?(): Promise<unknown> }>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={sizes.actionBar + spacing.huge}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={{
        flexGrow: 1,
        gap: spacing.md,
        paddingHorizontal: spacing.gutter,
        paddingBottom: insets.bottom + spacing.lg,
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
