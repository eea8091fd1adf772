import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../design-system/Icon';
import { usePalette } from '../../design-system/palette';
import { radii, sizes, spacing } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';
import { useIsOffline } from '../../services/connectivity';

const ICON_COLORS = { plain: 'text', primary: 'onPrimary', tonal: 'indigo' } as const;

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof ICON_COLORS;
  hasDot?: boolean;
  disabled?: boolean;
  requiresConnection?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  hasDot,
  disabled,
  requiresConnection,
}: RoundButtonProps): ReactNode {
  const palette = usePalette();
  const isOffline = useIsOffline();
  const backgroundColor = {
    plain: palette.card,
    primary: palette.primary,
    tonal: palette.hues.indigo.tint,
  }[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled || (requiresConnection && isOffline)}
      style={[
        styles.button,
        { backgroundColor, borderColor: variant === 'plain' ? palette.hairline : backgroundColor },
      ]}
    >
      <Icon name={icon} size="lg" color={ICON_COLORS[variant]} />
      {hasDot && <View style={[styles.dot, { backgroundColor: palette.hues.red.text }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    borderWidth: sizes.hairline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.round,
  },
});
