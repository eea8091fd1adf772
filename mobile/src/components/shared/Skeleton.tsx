import type { PropsWithChildren, ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Column, Row } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { circleSizes, radii, spacing } from '../../design-system/tokens';
import { ContentCard, RowGroup } from './ContentCard';

const PULSE_STYLE = {
  animationName: { to: { opacity: 0.55 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Wraps a screen's skeleton parts: pulses, and reads as one "Loading" element. */
export function SkeletonFrame({ children }: PropsWithChildren): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: spacing.md }, !isMotionReduced && PULSE_STYLE]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  isRound?: boolean;
}

export function SkeletonBlock({
  width,
  height = spacing.md,
  isRound,
}: SkeletonBlockProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: isRound ? radii.round : radii.chip,
        backgroundColor: palette.recessed,
      }}
    />
  );
}

export function SkeletonRows({ rowCount = 7 }: { rowCount?: number }): ReactNode {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_value, index) => (
        <Row
          key={index}
          gap="md"
          style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.md }}
        >
          <SkeletonBlock width={circleSizes.md} height={circleSizes.md} isRound />
          <Column grow gap="sm">
            <SkeletonBlock width="65%" />
            <SkeletonBlock width="40%" />
          </Column>
        </Row>
      ))}
    </RowGroup>
  );
}

/** A card with a caption, a headline figure and, given `bodyHeight`, a chart or text area. */
export function SkeletonCard({ bodyHeight }: { bodyHeight?: number }): ReactNode {
  return (
    <ContentCard>
      <SkeletonBlock width="35%" />
      <SkeletonBlock width="60%" height={spacing.xxxl} />
      <SkeletonBlock height={bodyHeight} />
    </ContentCard>
  );
}

export function SkeletonCards({ bodyHeight }: { bodyHeight?: number }): ReactNode {
  return Array.from({ length: 3 }, (_value, index) => (
    <SkeletonCard key={index} bodyHeight={bodyHeight} />
  ));
}
