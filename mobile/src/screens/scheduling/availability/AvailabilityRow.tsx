import {
  describeWeeklyHours,
  type EmployeeAvailability,
} from '@hearthline/contracts/scheduling/availability';
import {
  formatMinuteRange,
  formatShortWeekday,
  WEEKDAY_NAMES,
  WEEKDAYS_FROM_MONDAY,
} from '@hearthline/contracts/scheduling/labels';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InitialsAvatar } from '../../../components/shared/InitialsAvatar';
import { RecordRow } from '../../../components/shared/RecordRow';
import { AppText } from '../../../design-system/AppText';
import { Row, useIsNarrow } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { spacing } from '../../../design-system/tokens';

export const AvailabilityRow = memo(function AvailabilityRow({
  employee,
}: {
  employee: EmployeeAvailability;
}): ReactNode {
  const { id, name, discipline, blocks } = employee;
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  const weekdays = WEEKDAYS_FROM_MONDAY.filter((weekday) =>
    blocks.some((block) => block.weekday === weekday),
  );
  const ranges = [...new Set(blocks.map(formatMinuteRange))];
  const summary = ranges.length === 1 ? ranges[0] : describeWeeklyHours(blocks);

  const weekdayMarks = (
    <Row gap="xxs">
      {WEEKDAYS_FROM_MONDAY.map((weekday) => {
        const isAvailable = weekdays.includes(weekday);
        return (
          <View
            key={weekday}
            style={[styles.mark, isAvailable && { backgroundColor: palette.hues.indigo.tint }]}
          >
            <AppText
              variant="caption"
              align="center"
              color={isAvailable ? 'indigo' : 'secondary'}
              allowFontScaling={false}
            >
              {isAvailable ? formatShortWeekday(weekday)[0] : '–'}
            </AppText>
          </View>
        );
      })}
    </Row>
  );
  return (
    <RecordRow
      leading={<InitialsAvatar name={name} />}
      title={name}
      subtitle={[discipline, summary].filter(Boolean).join(' · ')}
      trailing={!isNarrow && weekdayMarks}
      accessibilityDetail={weekdays.map((weekday) => WEEKDAY_NAMES[weekday]).join(', ')}
      onPress={() => router.push(`/availability/${id}`)}
    >
      {isNarrow && weekdayMarks}
    </RecordRow>
  );
});

const styles = StyleSheet.create({
  mark: { width: spacing.lg, paddingVertical: spacing.xs, borderRadius: spacing.xs },
});
