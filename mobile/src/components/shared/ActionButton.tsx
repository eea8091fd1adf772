import type { ReactNode } from 'react';
import { Button } from 'react-native-paper';
import type { IconName } from '../../design-system/Icon';
import { usePalette } from '../../design-system/palette';
import { COMPACT_MAX_FONT_SCALE, radii, sizes, spacing } from '../../design-system/tokens';
import { useIsOffline } from '../../services/connectivity';

export interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'tonal' | 'text' | 'danger';
  icon?: IconName;
  isPending?: boolean;
  disabled?: boolean;
  /** Set on every edit: it is disabled while offline. */
  requiresConnection?: boolean;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isPending,
  disabled,
  requiresConnection,
}: ActionButtonProps): ReactNode {
  const { hues, primary, onPrimary } = usePalette();
  const isOffline = useIsOffline();
  const colors = {
    primary: { tint: primary, text: onPrimary },
    tonal: hues.indigo,
    danger: hues.red,
    text: { tint: undefined, text: primary },
  }[variant];

  return (
    <Button
      mode={variant === 'text' ? 'text' : 'contained'}
      accessibilityLabel={label}
      buttonColor={colors.tint}
      textColor={colors.text}
      icon={icon}
      loading={isPending}
      disabled={disabled || (requiresConnection && isOffline)}
      onPress={() => !isPending && onPress()}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={{ borderRadius: radii.card }}
      contentStyle={{ minHeight: sizes.control }}
      labelStyle={!icon && !isPending && { marginHorizontal: spacing.lg }}
    >
      {label}
    </Button>
  );
}
