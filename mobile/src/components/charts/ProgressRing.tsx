import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../design-system/AppText';
import { Column } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';

export const RING_SIZE = 132;
const STROKE_WIDTH = 10;

interface ProgressRingProps {
  /** 0 to 1. */
  fraction: number;
  value: string;
  label: string;
  accessibilityLabel?: string;
  size?: number;
}

export function ProgressRing({
  fraction,
  value,
  label,
  accessibilityLabel = `${label}: ${value}`,
  size = RING_SIZE,
}: ProgressRingProps): ReactNode {
  const palette = usePalette();
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - STROKE_WIDTH / 2,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <Column
      accessible
      role="img"
      aria-label={accessibilityLabel}
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={palette.hues.indigo.tint} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={palette.primary}
            strokeLinecap="round"
            strokeDasharray={[fraction * circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <AppText variant="headline" tabular allowFontScaling={false}>
        {value}
      </AppText>
      <AppText variant="label" color="secondary" allowFontScaling={false}>
        {label}
      </AppText>
    </Column>
  );
}
