import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getForegroundColor, usePalette, type ForegroundColor } from '../../design-system/palette';
import { radii } from '../../design-system/tokens';

const BAR_STYLE = { height: 6, borderRadius: radii.round };

interface ProgressBarProps {
  /** 0 to 1. */
  fraction: number;
  color?: ForegroundColor;
}

/** Decorative: show the value as text beside it. */
export function ProgressBar({ fraction, color = 'primary' }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  const percent = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View aria-hidden style={[BAR_STYLE, { backgroundColor: palette.recessed }]}>
      <View
        style={[
          BAR_STYLE,
          { width: `${percent}%`, backgroundColor: getForegroundColor(palette, color) },
        ]}
      />
    </View>
  );
}
