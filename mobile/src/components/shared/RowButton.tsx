import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../design-system/AppText';
import { Row } from '../../design-system/layout';
import { usePalette, type Hue } from '../../design-system/palette';
import { COMPACT_MAX_FONT_SCALE, radii, sizes, spacing } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';
import { useIsOffline } from '../../services/connectivity';
import type { ActionButtonProps } from './ActionButton';

export interface RowButtonProps extends Omit<ActionButtonProps, 'variant' | 'icon'> {
  hue?: Hue;
  /** Set inside a banner of the same hue, whose tint would hide the pill. */
  isOnTint?: boolean;
  /** Tells the buttons of several rows apart, as in "Resolve missed visit". */
  accessibilityLabel?: string;
}

/** A small pill for a row or a heading, inside a full-size touch target. */
export function RowButton({
  label,
  accessibilityLabel = label,
  onPress,
  hue = 'indigo',
  isOnTint,
  isPending,
  disabled,
  requiresConnection,
}: RowButtonProps): ReactNode {
  const palette = usePalette();
  const colors = palette.hues[hue];
  const isOffline = useIsOffline();
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={disabled || isPending || (requiresConnection && isOffline)}
      style={{ minHeight: sizes.touchTarget, justifyContent: 'center' }}
    >
      <Row
        gap="sm"
        style={{
          minHeight: sizes.compactControl,
          paddingHorizontal: spacing.lg,
          borderRadius: radii.round,
          backgroundColor: isOnTint ? palette.card : colors.tint,
        }}
      >
        {isPending && <ActivityIndicator color={colors.text} />}
        <AppText variant="label" color={hue} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}
