import { countMinutesBetween } from '@hearthline/contracts/calendar';
import { formatDuration, formatTime } from '@hearthline/contracts/format';
import type { ShiftDetail } from '@hearthline/contracts/scheduling/schemas';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/shared/ContentCard';
import { AppText } from '../../design-system/AppText';
import { Column, Row, useHasLargeText } from '../../design-system/layout';
import type { ForegroundColor } from '../../design-system/palette';
import { STATUS_HUES } from '../../design-system/status-hues';
import { sizes, spacing } from '../../design-system/tokens';

const COLUMN_TITLES = ['Scheduled', 'Actual'];

const ROW_STYLE = {
  minHeight: sizes.control,
  paddingHorizontal: spacing.lg,
  paddingVertical: spacing.sm,
};

interface TimesRowProps {
  label: string;
  scheduled: string;
  actual: string | null;
  actualColor?: ForegroundColor;
}

function TimesRow({ label, scheduled, actual, actualColor }: TimesRowProps): ReactNode {
  const color = actual ? actualColor : 'secondary';
  if (useHasLargeText()) {
    return (
      <Column accessible style={ROW_STYLE}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="label" color="secondary">
          Scheduled {scheduled}
        </AppText>
        <AppText variant="label" color={color}>
          Actual {actual ?? 'not recorded'}
        </AppText>
      </Column>
    );
  }
  return (
    <Row
      accessible
      aria-label={`${label}: scheduled ${scheduled}, actual ${actual ?? 'not recorded'}`}
      gap="xs"
      style={ROW_STYLE}
    >
      <AppText grow>{label}</AppText>
      <AppText grow align="right" color="secondary" tabular>
        {scheduled}
      </AppText>
      <AppText grow align="right" variant="bodyStrong" color={color} tabular>
        {actual ?? '—'}
      </AppText>
    </Row>
  );
}

export function ShiftTimesCard({ shift }: { shift: ShiftDetail }): ReactNode {
  const { start, end, clockInAt, clockOutAt } = shift;
  const hasLargeText = useHasLargeText();
  const isLate = shift.openExceptions.some(({ type }) => type === 'late_clock_in');
  return (
    <RowGroup>
      <Row gap="xs" style={ROW_STYLE}>
        <AppText grow variant="heading" role="heading">
          Times
        </AppText>
        {!hasLargeText &&
          COLUMN_TITLES.map((title) => (
            <AppText key={title} grow align="right" variant="label" color="secondary">
              {title}
            </AppText>
          ))}
      </Row>
      <TimesRow
        label="Clock-in"
        scheduled={formatTime(start)}
        actual={clockInAt && formatTime(clockInAt)}
        actualColor={isLate ? STATUS_HUES.late_clock_in : undefined}
      />
      <TimesRow
        label="Clock-out"
        scheduled={formatTime(end)}
        actual={clockOutAt && formatTime(clockOutAt)}
      />
      <TimesRow
        label="Duration"
        scheduled={formatDuration(countMinutesBetween(start, end))}
        actual={
          clockInAt && clockOutAt && formatDuration(countMinutesBetween(clockInAt, clockOutAt))
        }
      />
    </RowGroup>
  );
}
