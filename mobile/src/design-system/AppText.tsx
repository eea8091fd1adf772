import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { getForegroundColor, usePalette, type ForegroundColor } from './palette';
import { COMPACT_MAX_FONT_SCALE, typography } from './tokens';

const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ForegroundColor;
  align?: TextStyle['textAlign'];
  /** Digits of equal width, for numbers that line up or change. */
  tabular?: boolean;
  /** Takes the free width of a row. */
  grow?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  tabular,
  grow,
  style,
  ...props
}: AppTextProps): ReactNode {
  const palette = usePalette();
  const isLarge = variant === 'headline' || variant === 'title';
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: getForegroundColor(palette, color), textAlign: align, flexShrink: 1 },
        tabular && { fontVariant: ['tabular-nums'] },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
