import {
  availabilityRoutes,
  MINUTES_PER_DAY,
  type AvailabilityBlock,
} from '@hearthline/contracts/scheduling/availability';
import {
  formatMinuteRange,
  formatShortWeekday,
  WEEKDAY_NAMES,
  WEEKDAYS_FROM_MONDAY,
} from '@hearthline/contracts/scheduling/labels';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContentCard } from '../../components/shared/ContentCard';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { RowButton } from '../../components/shared/RowButton';
import { Section } from '../../components/shared/Section';
import { SkeletonRows } from '../../components/shared/Skeleton';
import { usePermission } from '../../context/account';
import { AppText } from '../../design-system/AppText';
import { Row, useHasLargeText } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { radii, spacing } from '../../design-system/tokens';
import { useApiQuery } from '../../hooks/api';

function DayTimeline({
  weekday,
  blocks,
}: {
  weekday: number;
  blocks: AvailabilityBlock[];
}): ReactNode {
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const hours = blocks.map(formatMinuteRange).join('\n') || 'Unavailable';
  return (
    <Row accessible aria-label={`${WEEKDAY_NAMES[weekday]}: ${hours}`} gap="sm">
      <AppText variant="label" style={styles.weekday}>
        {formatShortWeekday(weekday)}
      </AppText>
      {!hasLargeText && (
        <View style={[styles.track, { backgroundColor: palette.recessed }]}>
          {blocks.map(({ startMin, endMin }) => (
            <View
              key={startMin}
              style={[
                styles.block,
                {
                  backgroundColor: palette.primary,
                  left: `${(startMin / MINUTES_PER_DAY) * 100}%`,
                  width: `${((endMin - startMin) / MINUTES_PER_DAY) * 100}%`,
                },
              ]}
            />
          ))}
        </View>
      )}
      <AppText
        variant="label"
        align="right"
        color={blocks.length > 0 ? 'text' : 'secondary'}
        tabular
        style={styles.hours}
      >
        {hours}
      </AppText>
    </Row>
  );
}

/** An employee's week. Shows nothing to a role without availability. */
export function AvailabilityCard({ employeeId }: { employeeId: string }): ReactNode {
  const isPermitted = usePermission('shifts.manage');
  const query = useApiQuery(
    availabilityRoutes.getAvailability,
    { params: { id: employeeId } },
    { enabled: isPermitted },
  );
  if (!isPermitted) return null;

  return (
    <Section
      title="Availability"
      accessory={
        <RowButton
          label="Edit"
          accessibilityLabel="Edit availability"
          requiresConnection
          onPress={() => router.push(`/availability/${employeeId}`)}
        />
      }
    >
      <QueryBoundary isCompact query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {({ blocks }) => (
          <ContentCard>
            {blocks.length === 0 ? (
              <AppText color="secondary">
                No hours set. Add them so this employee is suggested for the right shifts.
              </AppText>
            ) : (
              WEEKDAYS_FROM_MONDAY.map((weekday) => (
                <DayTimeline
                  key={weekday}
                  weekday={weekday}
                  blocks={blocks.filter((block) => block.weekday === weekday)}
                />
              ))
            )}
          </ContentCard>
        )}
      </QueryBoundary>
    </Section>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1 },
  track: { flex: 3, height: spacing.sm, borderRadius: radii.round },
  block: { position: 'absolute', top: 0, bottom: 0, borderRadius: radii.round },
  hours: { flex: 3 },
});
