import { getInstantDate } from '@hearthline/contracts/calendar';
import { formatDate, formatTimeRange } from '@hearthline/contracts/format';
import { SHIFT_STATUS_LABELS } from '@hearthline/contracts/scheduling/labels';
import { STAFFED_STATUSES } from '@hearthline/contracts/scheduling/rules';
import type { Shift } from '@hearthline/contracts/scheduling/schemas';
import type { ReactNode } from 'react';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { ContentCard } from '../../components/shared/ContentCard';
import { StatusTag } from '../../components/shared/StatusTag';
import { AppText } from '../../design-system/AppText';
import { Column, Row, SplitRow, useIsNarrow } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';

function describeDates({ start, end }: Shift): string {
  if (getInstantDate(start) === getInstantDate(end)) return formatDate(start, 'weekdayMonthDay');
  return `${formatDate(start, 'shortWeekdayMonthDay')} – ${formatDate(end, 'shortWeekdayMonthDay')}`;
}

export function ShiftSummaryCard({ shift }: { shift: Shift }): ReactNode {
  const isNarrow = useIsNarrow();
  const currentIndex = STAFFED_STATUSES.indexOf(shift.status);
  return (
    <ContentCard>
      <Column gap="xxs">
        <SplitRow gap="sm">
          <AppText variant="label" color="secondary">
            {describeDates(shift)}
          </AppText>
          <StatusTag label={SHIFT_STATUS_LABELS[shift.status]} hue={STATUS_HUES[shift.status]} />
        </SplitRow>
        <AppText variant={isNarrow ? 'title' : 'headline'}>
          {formatTimeRange(shift.start, shift.end)}
        </AppText>
      </Column>
      {currentIndex >= 0 && (
        <Row aria-hidden gap="xs" align="flex-start">
          {STAFFED_STATUSES.map((status, index) => (
            <Column key={status} grow gap="sm">
              <ProgressBar fraction={index <= currentIndex ? 1 : 0} />
              {!isNarrow && (
                <AppText variant="caption" color={index === currentIndex ? 'text' : 'secondary'}>
                  {SHIFT_STATUS_LABELS[status]}
                </AppText>
              )}
            </Column>
          ))}
        </Row>
      )}
    </ContentCard>
  );
}
