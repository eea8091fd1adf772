import { sumBy } from '@hearthline/contracts/collections';
import { formatWholeDollars } from '@hearthline/contracts/finance/labels';
import type {
  PeriodType,
  RevenuePeriod,
  RevenueTrend,
} from '@hearthline/contracts/finance/revenue-schemas';
import { financeRoutes } from '@hearthline/contracts/finance/routes';
import { formatCount } from '@hearthline/contracts/format';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { openDrawerScreen } from '../../components/navigation/actions';
import { ActionButton } from '../../components/shared/ActionButton';
import { RowGroup } from '../../components/shared/ContentCard';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { RecordRow } from '../../components/shared/RecordRow';
import { RoundButton } from '../../components/shared/RoundButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { SegmentedTabs } from '../../components/shared/SegmentedTabs';
import { SkeletonCard, SkeletonRows } from '../../components/shared/Skeleton';
import { StateMessage } from '../../components/shared/StateMessage';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { usePermission } from '../../context/account';
import { STATUS_HUES } from '../../design-system/status-hues';
import { useApiQuery } from '../../hooks/api';
import { invalidateResources } from '../../services/query-invalidation';
import { RateMissingRow } from './RateMissingRow';
import { RevenueBreakdownCard } from './RevenueBreakdownCard';
import { RevenueTrendCard } from './RevenueTrendCard';

const CHART_SKELETON_HEIGHT = 240;

const PERIOD_TYPES = [
  { value: 'week', label: 'Weekly' },
  { value: 'month', label: 'Monthly' },
] as const;

function openRevenueImport(): void {
  router.push('/imports/revenue');
}

function openShiftQueue(): void {
  openDrawerScreen('/shift-queue');
}

function hasActivity(period: RevenuePeriod): boolean {
  return period.amountCents !== 0 || period.unbilledShiftCount + period.rateMissingCount > 0;
}

function RevenueReport({
  trend: { period: periodType, periods },
}: {
  trend: RevenueTrend;
}): ReactNode {
  const canImport = usePermission('pnl.manage');
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedPeriod =
    periods.find((period) => period.from === selectedDate) ?? periods.filter(hasActivity).at(-1);
  if (!selectedPeriod) {
    return (
      <StateMessage
        icon="chart-bar"
        title="No revenue yet"
        hint="Revenue appears here as shifts are processed, or from your billing system’s export."
        action={{ label: 'Process shifts', onPress: openShiftQueue }}
      >
        {canImport && (
          <ActionButton label="Import revenue" variant="tonal" onPress={openRevenueImport} />
        )}
      </StateMessage>
    );
  }

  const unbilledShiftCount = sumBy(periods, (period) => period.unbilledShiftCount);
  const unbilledCents = sumBy(periods, (period) => period.unbilledCents);
  return (
    <>
      <RevenueTrendCard
        periodType={periodType}
        periods={periods}
        selectedPeriod={selectedPeriod}
        onSelect={(period) => setSelectedDate(period.from)}
      />
      {unbilledShiftCount + selectedPeriod.rateMissingCount > 0 && (
        <RowGroup>
          {unbilledShiftCount > 0 && (
            <RecordRow
              leading={<TintedIcon name="receipt-clock-outline" hue={STATUS_HUES.completed} />}
              title={`${formatWholeDollars(unbilledCents)} not yet billed`}
              subtitle={`${formatCount(unbilledShiftCount, 'completed shift')} to process`}
              onPress={openShiftQueue}
            />
          )}
          {selectedPeriod.rateMissingCount > 0 && (
            <RateMissingRow shiftCount={selectedPeriod.rateMissingCount} />
          )}
        </RowGroup>
      )}
      <RevenueBreakdownCard period={selectedPeriod} periodType={periodType} />
    </>
  );
}

export function RevenueScreen(): ReactNode {
  const queryClient = useQueryClient();
  const canImport = usePermission('pnl.manage');
  const [periodType, setPeriodType] = useState<PeriodType>('week');
  const query = useApiQuery(financeRoutes.getRevenue, { query: { period: periodType } });

  return (
    <ScreenLayout
      title="Revenue"
      subtitle={query.data && `Last ${formatCount(query.data.periods.length, periodType)}`}
      permission="revenue.read"
      headerActions={
        canImport && (
          <RoundButton
            icon="file-upload-outline"
            label="Import revenue"
            requiresConnection
            onPress={openRevenueImport}
          />
        )
      }
    >
      <ScreenScroll onRefresh={() => invalidateResources(queryClient, ['revenue'])}>
        <SegmentedTabs<PeriodType>
          options={PERIOD_TYPES}
          value={periodType}
          onChange={setPeriodType}
        />
        <QueryBoundary
          query={query}
          skeleton={
            <>
              <SkeletonCard bodyHeight={CHART_SKELETON_HEIGHT} />
              <SkeletonRows rowCount={4} />
            </>
          }
        >
          {(trend) => <RevenueReport key={trend.period} trend={trend} />}
        </QueryBoundary>
      </ScreenScroll>
    </ScreenLayout>
  );
}
