import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../design-system/AppText';
import { Column, Gutter, Row } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '../../design-system/tokens';
import { ModalPortal } from './ModalPortal';
import { RoundButton } from './RoundButton';

const SLIDE_IN_STYLE = {
  animationName: { from: { transform: [{ translateY: 240 }] } },
  animationDuration: '200ms',
  animationTimingFunction: 'ease-out',
} as const;

export interface BottomSheetProps {
  title: string;
  subtitle?: string;
  onDismiss(): void;
  /** Buttons that stay in view below the scrolling content. */
  actions?: ReactNode;
  /** For a child that scrolls by itself, as a virtualized list does. It gets no gutter. */
  hasScrollingChild?: boolean;
}

/** Open while mounted. The backdrop, the close button and Android's Back button dismiss it. */
export function BottomSheet({
  title,
  subtitle,
  onDismiss,
  actions,
  hasScrollingChild,
  children,
}: PropsWithChildren<BottomSheetProps>): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const paddingBottom = Math.max(insets.bottom, keyboardHeight + spacing.lg);

  return (
    <ModalPortal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        style={styles.overlay}
        contentContainerStyle={styles.container}
      >
        <Animated.View
          style={[
            styles.sheet,
            { backgroundColor: palette.card, paddingBottom },
            !isMotionReduced && SLIDE_IN_STYLE,
          ]}
        >
          <Gutter>
            <Row gap="md">
              <Column grow>
                <AppText
                  variant="title"
                  role="heading"
                  numberOfLines={2}
                  maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                >
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText
                    variant="label"
                    color="secondary"
                    numberOfLines={3}
                    maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                  >
                    {subtitle}
                  </AppText>
                ) : null}
              </Column>
              <RoundButton icon="close" label="Close" onPress={onDismiss} />
            </Row>
          </Gutter>
          {hasScrollingChild ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              style={styles.scroll}
            >
              <Gutter gap="md">{children}</Gutter>
            </ScrollView>
          )}
          {actions ? <Gutter gap="sm">{actions}</Gutter> : null}
        </Animated.View>
      </Modal>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', marginBottom: 0 },
  // On iOS, Paper splits this style over two nested views, and only the outer one gets flexShrink.
  container: { flexShrink: 1, maxHeight: '100%', shadowOpacity: 0 },
  sheet: {
    flexShrink: 1,
    gap: spacing.lg,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  scroll: { flexGrow: 0 },
});
