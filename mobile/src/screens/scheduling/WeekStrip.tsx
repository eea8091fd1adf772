import { addCalendarDays, listWeekDates } from '@hearthline/contracts/calendar';
import { formatDate } from '@hearthline/contracts/format';
import type { DaySummary } from '@hearthline/contracts/scheduling/schemas';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
  type FlingGesture,
} from 'react-native-gesture-handler';
import { AppText } from '../../design-system/AppText';
import { getForegroundColor, usePalette } from '../../design-system/palette';
import { STATUS_HUES } from '../../design-system/status-hues';
import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';
import { playSelectionHaptic } from '../../services/haptics';

interface WeekStripProps {
  selectedDate: string;
  today: string;
  days: DaySummary[] | undefined;
  onSelect(date: string): void;
}

/** The selected date's week. A dot marks a day with open shifts or exceptions; a swipe changes the week. */
export function WeekStrip({ selectedDate, today, days, onSelect }: WeekStripProps): ReactNode {
  const palette = usePalette();
  function selectDate(date: string): void {
    playSelectionHaptic();
    onSelect(date);
  }
  const createSwipe = (direction: number, dayCount: number): FlingGesture =>
    Gesture.Fling()
      .direction(direction)
      .runOnJS(true)
      .onEnd(() => selectDate(addCalendarDays(selectedDate, dayCount)));

  return (
    <GestureDetector
      gesture={Gesture.Race(createSwipe(Directions.LEFT, 7), createSwipe(Directions.RIGHT, -7))}
    >
      <View role="tablist" collapsable={false} style={styles.strip}>
        {listWeekDates(selectedDate).map((date) => {
          const day = days?.find((candidate) => candidate.date === date);
          const needsAction =
            day !== undefined && day.statusCounts.open + day.exceptionShiftCount > 0;
          const isSelected = date === selectedDate;
          const dotColor = getForegroundColor(palette, isSelected ? 'onPrimary' : STATUS_HUES.open);
          return (
            <Touchable
              key={date}
              role="tab"
              aria-selected={isSelected}
              label={formatDate(date, 'weekdayMonthDay') + (needsAction ? ', needs attention' : '')}
              onPress={() => selectDate(date)}
              style={[
                styles.day,
                date === today && { backgroundColor: palette.hues.indigo.tint },
                isSelected && { backgroundColor: palette.primary },
              ]}
            >
              <AppText
                variant="caption"
                color={isSelected ? 'onPrimary' : 'secondary'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {formatDate(date, 'weekday')}
              </AppText>
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {Number(date.slice(8))}
              </AppText>
              <View style={[styles.dot, needsAction && { backgroundColor: dotColor }]} />
            </Touchable>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', padding: spacing.sm },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.input,
  },
  dot: { width: spacing.xs, height: spacing.xs, borderRadius: radii.round },
});
