import { formatNumber, formatTime } from '@hearthline/contracts/format';
import { describeStaffing, formatFillRate } from '@hearthline/contracts/scheduling/labels';
import type { DaySummary } from '@hearthline/contracts/scheduling/schemas';
import type { ReactNode } from 'react';
import { AppText } from '../../design-system/AppText';
import { Column, Row, useIsNarrow } from '../../design-system/layout';
import type { ForegroundColor } from '../../design-system/palette';
import { STATUS_HUES } from '../../design-system/status-hues';
import { spacing } from '../../design-system/tokens';

interface FigureProps {
  value: string;
  label: string;
  detail: string | undefined;
  color?: ForegroundColor;
}

function Figure({ value, label, detail, color }: FigureProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <Row
      accessible
      aria-label={[`${label}: ${value}`, detail].filter(Boolean).join(', ')}
      gap="sm"
      style={{ flexGrow: 1 }}
    >
      <AppText variant={isNarrow ? 'title' : 'headline'} color={color} tabular>
        {value}
      </AppText>
      <Column>
        <AppText variant="label">{label}</AppText>
        {detail && !isNarrow ? (
          <AppText variant="caption" color="secondary">
            {detail}
          </AppText>
        ) : null}
      </Column>
    </Row>
  );
}

/** `day` is undefined while it loads. */
export function DayFigures({ day }: { day: DaySummary | undefined }): ReactNode {
  const openCount = day?.statusCounts.open;
  return (
    <Row wrap gap="sm" style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.md }}>
      <Figure
        value={formatFillRate(day?.fillRate ?? null)}
        label="Fill rate"
        detail={day && describeStaffing(day.staffedShiftCount, day.shiftCount)}
      />
      <Figure
        value={openCount === undefined ? '—' : formatNumber(openCount)}
        color={openCount ? STATUS_HUES.open : 'text'}
        label={openCount === 1 ? 'Open shift' : 'Open shifts'}
        detail={day?.nextOpenShiftStart ? `Next ${formatTime(day.nextOpenShiftStart)}` : undefined}
      />
    </Row>
  );
}
