import { formatNumber } from '@hearthline/contracts/format';
import {
  formatShortTime,
  formatShortWeekday,
  WEEKDAYS_FROM_MONDAY,
} from '@hearthline/contracts/scheduling/labels';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../../design-system/AppText';
import { Column, Row } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { radii, spacing } from '../../../design-system/tokens';
import { playSelectionHaptic } from '../../../services/haptics';

const COLUMN_COUNT = 7;
const ROW_COUNT = 24;
const ROW_HEIGHT = 16;
const LABEL_WIDTH = 44;
const CELL_GAP = spacing.xxs;
const DRAG_DELAY_MS = 200;
const LEVEL_OPACITIES = [0.14, 0.3, 0.5, 0.74, 1];
const EMPTY_OPACITY = 0.05;
const LABELED_HOURS = Array.from({ length: ROW_COUNT / 2 }, (_value, index) => index * 2);

export const CELL_COUNT = COLUMN_COUNT * ROW_COUNT;

/** Cells are indexed by the hours since Monday began. */
export function getCellTime(index: number): { weekday: number; hour: number } {
  return { weekday: (Math.floor(index / ROW_COUNT) + 1) % COLUMN_COUNT, hour: index % ROW_COUNT };
}

/** One decimal below 10. */
export function formatHours(hours: number): string {
  return formatNumber(hours < 10 ? Math.round(hours * 10) / 10 : Math.round(hours));
}

/** The hours per opacity level, rounded up to a whole number or, below 1, a tenth. Never 0. */
function getLevelSize(maxValue: number): number {
  const evenShare = maxValue / LEVEL_OPACITIES.length;
  return evenShare >= 1 ? Math.ceil(evenShare) : (Math.floor(evenShare * 10) + 1) / 10;
}

function clampIndex(index: number, count: number): number {
  return Math.max(0, Math.min(count - 1, Math.floor(index)));
}

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" color="secondary" allowFontScaling={false} numberOfLines={1}>
      {text}
    </AppText>
  );
}

interface HeatGridProps {
  /** Hours, by cell index. */
  values: number[];
  color: string;
  selectedIndex: number;
  /** The selected cell, for screen readers. */
  selectionText: string;
  onSelect(index: number): void;
}

/** A tap, or a drag after a short hold, selects a cell. Screen readers step through the hours. */
export function HeatGrid({
  values,
  color,
  selectedIndex,
  selectionText,
  onSelect,
}: HeatGridProps): ReactNode {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const columnWidth = width / COLUMN_COUNT;
  const levelSize = getLevelSize(Math.max(...values));
  const getOpacity = (value: number): number =>
    LEVEL_OPACITIES[Math.ceil(value / levelSize) - 1] ?? EMPTY_OPACITY;
  const getLeft = (index: number): number => Math.floor(index / ROW_COUNT) * columnWidth;
  const getTop = (index: number): number => (index % ROW_COUNT) * ROW_HEIGHT;

  function selectPoint({ x, y }: { x: number; y: number }): void {
    const index =
      clampIndex(x / columnWidth, COLUMN_COUNT) * ROW_COUNT + clampIndex(y / ROW_HEIGHT, ROW_COUNT);
    if (index !== selectedIndex) playSelectionHaptic();
    onSelect(index);
  }

  function stepSelection({ nativeEvent }: AccessibilityActionEvent): void {
    onSelect(
      clampIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1), CELL_COUNT),
    );
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .activateAfterLongPress(DRAG_DELAY_MS)
      .runOnJS(true)
      .onStart(selectPoint)
      .onUpdate(selectPoint),
    Gesture.Tap().maxDistance(spacing.md).runOnJS(true).onStart(selectPoint),
  );

  return (
    <Column gap="xs">
      <Row aria-hidden style={{ paddingLeft: LABEL_WIDTH }}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <Column key={weekday} grow align="center">
            <AxisLabel text={formatShortWeekday(weekday)} />
          </Column>
        ))}
      </Row>
      <Row align="flex-start">
        <Column aria-hidden align="flex-end" style={styles.hourLabels}>
          {LABELED_HOURS.map((hour) => (
            <View key={hour} style={{ height: 2 * ROW_HEIGHT }}>
              <AxisLabel text={formatShortTime(hour * 60)} />
            </View>
          ))}
        </Column>
        <GestureDetector gesture={gesture}>
          <Column
            grow
            accessible
            collapsable={false}
            // iOS maps role="slider" to no trait, so VoiceOver could not adjust it.
            accessibilityRole="adjustable"
            aria-label="Hours by weekday and hour"
            aria-valuetext={selectionText}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={stepSelection}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            <Svg width="100%" height={ROW_COUNT * ROW_HEIGHT}>
              {values.map((value, index) => (
                <Rect
                  key={index}
                  x={getLeft(index) + CELL_GAP / 2}
                  y={getTop(index) + CELL_GAP / 2}
                  width={Math.max(0, columnWidth - CELL_GAP)}
                  height={ROW_HEIGHT - CELL_GAP}
                  rx={spacing.xs}
                  fill={color}
                  fillOpacity={getOpacity(value)}
                />
              ))}
            </Svg>
            <View
              style={[
                styles.selection,
                {
                  left: getLeft(selectedIndex) - CELL_GAP,
                  top: getTop(selectedIndex) - CELL_GAP,
                  width: columnWidth + 2 * CELL_GAP,
                  backgroundColor: palette.card,
                  borderColor: palette.text,
                },
              ]}
            >
              <AppText variant="caption" align="center" allowFontScaling={false} tabular>
                {formatHours(values[selectedIndex] ?? 0)}
              </AppText>
            </View>
          </Column>
        </GestureDetector>
      </Row>
      <Row aria-hidden gap="xxs" align="flex-end" style={{ paddingTop: spacing.xs }}>
        <Column align="flex-end" style={styles.hourLabels}>
          <AxisLabel text="Up to" />
        </Column>
        {LEVEL_OPACITIES.map((opacity, level) => (
          <Column key={opacity} grow gap="xxs" align="center">
            <View style={[styles.swatch, { backgroundColor: color, opacity }]} />
            <AxisLabel text={formatHours(levelSize * (level + 1))} />
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  hourLabels: { width: LABEL_WIDTH, paddingRight: spacing.xs },
  selection: {
    position: 'absolute',
    height: ROW_HEIGHT + 2 * CELL_GAP,
    borderWidth: CELL_GAP,
    borderRadius: spacing.xs + CELL_GAP,
  },
  swatch: { alignSelf: 'stretch', height: spacing.sm, borderRadius: radii.round },
});
