import { METRIC_WEEK_COUNT } from '@hearthline/contracts/clinical/metrics';
import { clinicalRoutes } from '@hearthline/contracts/clinical/routes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { RoundButton } from '../../components/shared/RoundButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { SkeletonCards } from '../../components/shared/Skeleton';
import { useApiQuery } from '../../hooks/api';
import { MetricCard } from './MetricCard';
import { CHART_HEIGHT } from './TrendChart';

export function CareMetricsScreen(): ReactNode {
  const query = useApiQuery(clinicalRoutes.listCareMetrics, {});
  return (
    <ScreenLayout
      permission="clinical.manage"
      title="Care Metrics"
      subtitle={`Last ${METRIC_WEEK_COUNT} weeks`}
      headerActions={
        <RoundButton
          icon="tune-variant"
          label="Vital sign limits"
          onPress={() => router.push('/vital-limits')}
        />
      }
    >
      <ScreenScroll onRefresh={query.refetch}>
        <QueryBoundary query={query} skeleton={<SkeletonCards bodyHeight={CHART_HEIGHT} />}>
          {({ items }) => (
            <>
              {items.every(({ value }) => value === null) && (
                <NoticeBanner
                  hue="indigo"
                  icon="chart-line"
                  title="No data yet"
                  message="These fill in as you import visit notes and a schedule with clock times. You can set targets now."
                />
              )}
              {items.map((metric) => (
                <MetricCard key={metric.key} metric={metric} />
              ))}
            </>
          )}
        </QueryBoundary>
      </ScreenScroll>
    </ScreenLayout>
  );
}
