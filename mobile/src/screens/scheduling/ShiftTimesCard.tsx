import { countMinutesBetween } from '@hearthline/contracts/calendar';
import { formatDuration, formatTime } from '@hearthline/contracts/format';
import type { ShiftDetail } from '@hearthline/contracts/scheduling/schemas';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/shared/ContentCard';
import { AppText } from '../../design-system/AppText';
import { Row } from '../../design-system/layout';
import type { ForegroundColor } from '../../design-system/palette';
import { STATUS_HUES } from '../../design-system/status-hues';
import { sizes, spacing } from '../../design-system/tokens';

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
      <AppText
        grow
        align="right"
        variant="bodyStrong"
        color={actual ? actualColor : 'secondary'}
        tabular
      >
        {actual ?? '—'}
      </AppText>
    </Row>
  );
}

export function ShiftTimesCard({ shift }: { shift: ShiftDetail }): ReactNode {
  const { start, end, clockInAt, clockOutAt } = shift;
  const isLate = shift.openExceptions.some(({ type }) => type === 'late_clock_in');
  return (
    <RowGroup>
      <Row gap="xs" style={ROW_STYLE}>
        <AppText grow variant="heading" role="heading">
          Times
        </AppText>
        <AppText grow align="right" variant="label" color="secondary">
          Scheduled
        </AppText>
        <AppText grow align="right" variant="label" color="secondary">
          Actual
        </AppText>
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
