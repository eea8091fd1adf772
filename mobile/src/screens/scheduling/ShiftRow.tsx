import { countMinutesBetween } from '@hearthline/contracts/calendar';
import { formatDuration, formatTime } from '@hearthline/contracts/format';
import {
  describeAssignee,
  describeException,
  SHIFT_STATUS_LABELS,
} from '@hearthline/contracts/scheduling/labels';
import type { Shift } from '@hearthline/contracts/scheduling/schemas';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { RecordRow } from '../../components/shared/RecordRow';
import { AppText } from '../../design-system/AppText';
import { Column, useHasLargeText } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';

const TIME_COLUMN_WIDTH = 62;

interface ShiftRowProps {
  shift: Shift;
  action?: ReactNode;
}

function describeShift(shift: Shift): string {
  const [exception, ...otherExceptions] = shift.openExceptions;
  if (exception)
    return (
      describeException(exception) +
      (otherExceptions.length > 0 ? ` +${otherExceptions.length}` : '')
    );
  return describeAssignee(shift);
}

export const ShiftRow = memo(function ShiftRow({ shift, action }: ShiftRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const [exception] = shift.openExceptions;
  const exceptionHue = exception && STATUS_HUES[exception.type];
  const startTime = formatTime(shift.start);
  const duration = formatDuration(countMinutesBetween(shift.start, shift.end));
  return (
    <RecordRow
      leading={
        !hasLargeText && (
          <Column gap="xs" style={{ minWidth: TIME_COLUMN_WIDTH }}>
            <AppText variant="label" tabular>
              {startTime}
            </AppText>
            <AppText variant="caption" color="secondary">
              {duration}
            </AppText>
          </Column>
        )
      }
      title={shift.clientName}
      subtitle={describeShift(shift)}
      subtitleColor={exceptionHue}
      accessibilityDetail={`${startTime}, ${duration}`}
      tag={{ label: SHIFT_STATUS_LABELS[shift.status], hue: STATUS_HUES[shift.status] }}
      edgeHue={shift.status === 'open' ? STATUS_HUES.open : exceptionHue}
      action={action}
      onPress={() => router.push(`/shifts/${shift.id}`)}
    >
      {hasLargeText && <AppText variant="label">{`${startTime} · ${duration}`}</AppText>}
    </RecordRow>
  );
});
