import { formatMonthRange } from '@hearthline/contracts/finance/labels';
import { addMonths } from '@hearthline/contracts/finance/months';
import { financeRoutes } from '@hearthline/contracts/finance/routes';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '../../components/shared/ActionButton';
import { ButtonRow } from '../../components/shared/ButtonRow';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { RoundButton } from '../../components/shared/RoundButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { SegmentedTabs } from '../../components/shared/SegmentedTabs';
import { AppText } from '../../design-system/AppText';
import { Row } from '../../design-system/layout';
import { useApiQuery } from '../../hooks/api';
import { useFileExport } from '../../hooks/file-export';
import { playSelectionHaptic } from '../../services/haptics';
import { BudgetMenu } from './BudgetMenu';
import { PNL_PERIOD_OPTIONS, PNL_PERIODS, type PnlPeriodType } from './pnl-periods';
import { VarianceReport, VarianceSkeleton } from './VarianceReport';

export function PnlScreen(): ReactNode {
  const [periodType, setPeriodType] = useState<PnlPeriodType>('month');
  const [chosenMonth, setChosenMonth] = useState<string>();
  const [isBudgetMenuOpen, setIsBudgetMenuOpen] = useState(false);
  const period = PNL_PERIODS[periodType];

  // Without a range, the server answers with the latest month that has actuals.
  const latestQuery = useApiQuery(financeRoutes.getPnl, { query: {} });
  const month = chosenMonth ?? latestQuery.data?.to;
  const range = month ? period.getRange(month) : undefined;
  const isLatestMonth = periodType === 'month' && month === latestQuery.data?.to;
  const query = useApiQuery(financeRoutes.getPnl, { query: range && !isLatestMonth ? range : {} });
  const pnl = query.data;
  const exportPnl = useFileExport(financeRoutes.exportPnl, {
    fileName: `Variance ${pnl ? formatMonthRange(pnl).replace('–', '-') : ''}.csv`,
    mimeType: 'text/csv',
  });

  function stepPeriod(direction: -1 | 1): void {
    playSelectionHaptic();
    setChosenMonth(month && addMonths(month, direction * period.stepMonthCount));
  }

  return (
    <ScreenLayout
      title="P&L and Budget"
      permission="pnl.manage"
      headerActions={
        <RoundButton
          icon="export-variant"
          label="Export CSV"
          requiresConnection
          disabled={!pnl?.lines.length || exportPnl.isPending}
          onPress={() => exportPnl.submit({ body: { ...range } })}
        />
      }
      actionBar={
        <ButtonRow>
          <ActionButton
            label="Budget"
            variant="tonal"
            requiresConnection
            disabled={!pnl}
            onPress={() => setIsBudgetMenuOpen(true)}
          />
          <ActionButton
            label="Import P&L"
            requiresConnection
            onPress={() => router.push('/imports/pnl')}
          />
        </ButtonRow>
      }
    >
      <ScreenScroll onRefresh={query.refetch}>
        <SegmentedTabs<PnlPeriodType>
          options={PNL_PERIOD_OPTIONS}
          value={periodType}
          onChange={setPeriodType}
        />
        <Row gap="md">
          <RoundButton
            icon="chevron-left"
            label="Previous period"
            disabled={!range}
            onPress={() => stepPeriod(-1)}
          />
          <AppText variant="heading" align="center" grow aria-live="polite">
            {range && period.formatRange(range)}
          </AppText>
          <RoundButton
            icon="chevron-right"
            label="Next period"
            disabled={!range}
            onPress={() => stepPeriod(1)}
          />
        </Row>
        <QueryBoundary query={query} skeleton={<VarianceSkeleton />}>
          {(data) => <VarianceReport key={`${data.from} ${data.to}`} pnl={data} />}
        </QueryBoundary>
      </ScreenScroll>
      {isBudgetMenuOpen && pnl && (
        <BudgetMenu pnl={pnl} onDismiss={() => setIsBudgetMenuOpen(false)} />
      )}
    </ScreenLayout>
  );
}
