import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { getForegroundColor, usePalette, type ForegroundColor } from './palette';
import { MAX_FONT_SCALE, typography } from './tokens';

type TextVariant = keyof typeof typography;

/** Larger type grows less, as the system's does, and still stays larger than the next variant. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  headline: 1.2,
  title: 1.5,
  heading: 1.8,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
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
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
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
