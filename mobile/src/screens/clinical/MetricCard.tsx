import { getWeekStart } from '@hearthline/contracts/calendar';
import { isOnTarget, type CareMetric } from '@hearthline/contracts/clinical/metrics';
import { formatDate } from '@hearthline/contracts/format';
import { useState, type ReactNode } from 'react';
import { ContentCard } from '../../components/shared/ContentCard';
import { RowButton } from '../../components/shared/RowButton';
import { StatusTag, type StatusTagProps } from '../../components/shared/StatusTag';
import { useAgencyToday } from '../../context/account';
import { AppText } from '../../design-system/AppText';
import { Column, Row, SplitRow } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';
import { playSelectionHaptic } from '../../services/haptics';
import { MetricTargetSheet } from './MetricTargetSheet';
import { TrendChart } from './TrendChart';

function getTargetTag(metric: CareMetric, value: number | null): StatusTagProps {
  if (value === null) return { label: 'No data', hue: STATUS_HUES.inactive };
  if (isOnTarget(metric, value)) return { label: 'On target', hue: STATUS_HUES.favorable };
  return {
    label: value > metric.target ? 'Above target' : 'Below target',
    hue: STATUS_HUES.unfavorable,
  };
}

export function MetricCard({ metric }: { metric: CareMetric }): ReactNode {
  const today = useAgencyToday();
  const [selectedWeekStart, setSelectedWeekStart] = useState<string>();
  const [isEditingTarget, setIsEditingTarget] = useState(false);
  const { weekStart, value } =
    metric.trend.find((week) => week.weekStart === selectedWeekStart) ?? metric;
  const targetLabel = `Target ${metric.direction === 'higher_is_better' ? '≥' : '≤'} ${metric.target}`;

  function selectWeek(newWeekStart: string): void {
    playSelectionHaptic();
    setSelectedWeekStart(newWeekStart);
  }

  return (
    <ContentCard
      title={metric.label}
      accessory={<StatusTag {...getTargetTag(metric, value)} />}
      gap="sm"
    >
      <SplitRow gap="sm">
        <Column>
          <Row gap="xs" align="baseline" wrap>
            <AppText variant="headline" color={value === null ? 'outline' : 'text'} tabular>
              {value ?? '—'}
            </AppText>
            <AppText variant="label" color="secondary">
              {metric.unit}
            </AppText>
          </Row>
          <AppText variant="caption" color="secondary">
            {weekStart === getWeekStart(today)
              ? 'This week so far'
              : `Week of ${formatDate(weekStart, 'monthDay')}`}
          </AppText>
        </Column>
        <RowButton
          label={targetLabel}
          accessibilityLabel={`${targetLabel}, change for ${metric.label}`}
          onPress={() => setIsEditingTarget(true)}
        />
      </SplitRow>
      {metric.value !== null && (
        <TrendChart metric={metric} selectedWeekStart={weekStart} onSelect={selectWeek} />
      )}
      {isEditingTarget && (
        <MetricTargetSheet metric={metric} onDismiss={() => setIsEditingTarget(false)} />
      )}
    </ContentCard>
  );
}
