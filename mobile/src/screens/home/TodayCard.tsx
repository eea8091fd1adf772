import { formatDate, formatNumber } from '@hearthline/contracts/format';
import type { Home } from '@hearthline/contracts/home/schemas';
import { describeStaffing, formatFillRate } from '@hearthline/contracts/scheduling/labels';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ProgressRing, RING_SIZE } from '../../components/charts/ProgressRing';
import { ContentCard } from '../../components/shared/ContentCard';
import { SkeletonBlock } from '../../components/shared/Skeleton';
import { SummaryTile } from '../../components/shared/SummaryTile';
import { AppText } from '../../design-system/AppText';
import { Icon } from '../../design-system/Icon';
import { Column, EqualColumns, Row, useIsNarrow } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';
import { spacing } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';

const NARROW_RING_SIZE = 116;

export function TodayCard({ home }: { home: Home }): ReactNode {
  const { date, fillRate = null, shiftCount = 0, staffedShiftCount = 0, openShiftCount = 0 } = home;
  const isNarrow = useIsNarrow();
  const staffing = describeStaffing(staffedShiftCount, shiftCount);
  const openShiftList = (status: string): void =>
    router.navigate({ pathname: '/shifts', params: { status, date } });

  return (
    <ContentCard title="Today" accessory={formatDate(date, 'weekdayMonthDay')}>
      <EqualColumns>
        <Touchable
          label={`Fill rate: ${formatFillRate(fillRate)}, ${staffing}`}
          onPress={() => openShiftList('staffed')}
          style={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm }}
        >
          <ProgressRing
            fraction={(fillRate ?? 0) / 100}
            value={formatFillRate(fillRate)}
            label="Fill rate"
            size={isNarrow ? NARROW_RING_SIZE : RING_SIZE}
          />
          <Row style={{ maxWidth: '100%' }}>
            <AppText variant="label" color="secondary" align="center">
              {staffing}
            </AppText>
            {!isNarrow && <Icon name="chevron-right" color="outline" />}
          </Row>
        </Touchable>
        <Column gap="sm" style={{ flexGrow: 1 }}>
          <SummaryTile
            value={formatNumber(shiftCount)}
            label="Shifts today"
            onPress={() => openShiftList('all')}
          />
          <SummaryTile
            value={formatNumber(openShiftCount)}
            label="Open shifts"
            color={openShiftCount > 0 ? STATUS_HUES.open : 'text'}
            onPress={() => openShiftList('open')}
          />
        </Column>
      </EqualColumns>
    </ContentCard>
  );
}

export function TodayCardSkeleton(): ReactNode {
  return (
    <ContentCard gap="xl">
      <SkeletonBlock width="25%" height={spacing.lg} />
      <Row gap="md">
        <Column grow align="center">
          <SkeletonBlock width={NARROW_RING_SIZE} height={NARROW_RING_SIZE} isRound />
        </Column>
        <Column grow gap="sm">
          <SkeletonBlock height={RING_SIZE / 2} />
          <SkeletonBlock height={RING_SIZE / 2} />
        </Column>
      </Row>
    </ContentCard>
  );
}
