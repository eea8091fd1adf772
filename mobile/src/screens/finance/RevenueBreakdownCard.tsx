import type {
  PeriodType,
  RevenueBreakdown,
  RevenuePeriod,
  RevenueShare,
} from '@hearthline/contracts/finance/revenue-schemas';
import { financeRoutes } from '@hearthline/contracts/finance/routes';
import { formatCents, formatDate } from '@hearthline/contracts/format';
import { useState, type ReactNode } from 'react';
import { LabeledBar } from '../../components/charts/LabeledBar';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { ActionButton } from '../../components/shared/ActionButton';
import { ContentCard } from '../../components/shared/ContentCard';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { SegmentedTabs } from '../../components/shared/SegmentedTabs';
import { SkeletonBlock } from '../../components/shared/Skeleton';
import { useVisibleItems } from '../../components/shared/use-visible-items';
import { usePermission } from '../../context/account';
import { useFeedback } from '../../context/feedback';
import { AppText } from '../../design-system/AppText';
import { sizes } from '../../design-system/tokens';
import { useApiMutation, useApiQuery } from '../../hooks/api';
import { formatPeriod } from './revenue-labels';

const INITIAL_SHARE_COUNT = 7;

const DIMENSIONS = [
  { value: 'sources', label: 'Source' },
  { value: 'clients', label: 'Client' },
  { value: 'days', label: 'Day' },
] as const;
type Dimension = (typeof DIMENSIONS)[number]['value'];

function listShares(breakdown: RevenueBreakdown, dimension: Dimension): RevenueShare[] {
  if (dimension !== 'days') return breakdown[dimension];
  return breakdown.days.map(({ date, amountCents, isImported }) => ({
    id: date,
    name: `${formatDate(date, 'shortWeekdayMonthDay')}${isImported ? ' · imported' : ''}`,
    amountCents,
  }));
}

function ShareBars({
  breakdown,
  dimension,
}: {
  breakdown: RevenueBreakdown;
  dimension: Dimension;
}): ReactNode {
  const shares = listShares(breakdown, dimension);
  const { visibleItems, moreButton } = useVisibleItems(shares, INITIAL_SHARE_COUNT);
  if (shares.length === 0) {
    return (
      <AppText color="secondary" align="center">
        No processed shifts or imported revenue in this period.
      </AppText>
    );
  }

  const totalCents = breakdown.amountCents;
  const largestCents = Math.max(1, ...shares.map((share) => share.amountCents));
  return (
    <>
      {visibleItems.map(({ id, name, amountCents }) => (
        <LabeledBar
          key={id ?? ''}
          label={name ?? (dimension === 'clients' ? 'Imported, no client' : 'No source')}
          detail={totalCents > 0 ? `${Math.round((amountCents * 100) / totalCents)}%` : undefined}
          value={formatCents(amountCents)}
        >
          <ProgressBar fraction={amountCents / largestCents} />
        </LabeledBar>
      ))}
      {moreButton}
    </>
  );
}

interface RevenueBreakdownCardProps {
  period: RevenuePeriod;
  periodType: PeriodType;
}

export function RevenueBreakdownCard({ period, periodType }: RevenueBreakdownCardProps): ReactNode {
  const [dimension, setDimension] = useState<Dimension>('sources');
  const { confirmAction } = useFeedback();
  const canRemoveEntries = usePermission('pnl.manage');
  const input = { query: { from: period.from, to: period.to } };
  const query = useApiQuery(financeRoutes.getRevenueBreakdown, input);
  const deleteEntries = useApiMutation(financeRoutes.deleteRevenueEntries, {
    successMessage: 'Imported revenue removed',
  });
  const periodText = formatPeriod(period, periodType);

  async function removeEntries(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Remove imported revenue?',
      message: `Revenue for ${periodText} will come from processed shifts again.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) deleteEntries.submit(input);
  }

  return (
    <ContentCard title="Breakdown" accessory={periodText} gap="lg">
      <SegmentedTabs<Dimension> options={DIMENSIONS} value={dimension} onChange={setDimension} />
      <QueryBoundary
        isCompact
        query={query}
        skeleton={Array.from({ length: 4 }, (_value, index) => (
          <SkeletonBlock key={index} height={sizes.compactControl} />
        ))}
      >
        {(breakdown) => (
          <ShareBars
            key={`${dimension} ${period.from}`}
            breakdown={breakdown}
            dimension={dimension}
          />
        )}
      </QueryBoundary>
      {canRemoveEntries &&
        dimension === 'days' &&
        query.data?.days.some((day) => day.isImported) && (
          <ActionButton
            label="Remove imported revenue"
            variant="danger"
            requiresConnection
            isPending={deleteEntries.isPending}
            onPress={removeEntries}
          />
        )}
    </ContentCard>
  );
}
