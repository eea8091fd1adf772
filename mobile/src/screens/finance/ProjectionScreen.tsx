import {
  formatChange,
  formatDateRange,
  formatWholeDollars,
} from '@hearthline/contracts/finance/labels';
import type { Projection } from '@hearthline/contracts/finance/revenue-schemas';
import { financeRoutes } from '@hearthline/contracts/finance/routes';
import { projectBillingCents } from '@hearthline/contracts/finance/rules';
import { formatCount } from '@hearthline/contracts/format';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ContentCard, RowGroup } from '../../components/shared/ContentCard';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { RecordRow } from '../../components/shared/RecordRow';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { SkeletonCard, SkeletonRows } from '../../components/shared/Skeleton';
import { StateMessage } from '../../components/shared/StateMessage';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { AppText } from '../../design-system/AppText';
import { Column, Row } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';
import { sizes } from '../../design-system/tokens';
import { useApiQuery } from '../../hooks/api';
import { getEffectHue } from './effect-hue';
import { FigureTile } from './FigureTile';
import { FillRateCard, formatExactFillRate } from './FillRateCard';
import { ProjectionWeeksCard } from './ProjectionWeeksCard';
import { RateMissingRow } from './RateMissingRow';

function UncountedShifts({
  projection: { openShiftCount, openShiftCents, rateMissingCount },
}: {
  projection: Projection;
}): ReactNode {
  if (openShiftCount + rateMissingCount === 0) return null;
  return (
    <RowGroup>
      {openShiftCount > 0 && (
        <RecordRow
          leading={<TintedIcon name="account-question-outline" hue={STATUS_HUES.open} />}
          title={`${formatWholeDollars(openShiftCents)} in open shifts`}
          subtitle={`${formatCount(openShiftCount, 'shift')} to fill`}
          onPress={() => router.push('/open-shifts')}
        />
      )}
      {rateMissingCount > 0 && <RateMissingRow shiftCount={rateMissingCount} />}
    </RowGroup>
  );
}

function UnstaffedProjection({ projection }: { projection: Projection }): ReactNode {
  const hasOpenShifts = projection.openShiftCount > 0;
  return (
    <>
      <ContentCard gap="xxs">
        <AppText variant="label" color="secondary">
          Next 4 weeks
        </AppText>
        <AppText variant="headline">—</AppText>
      </ContentCard>
      <UncountedShifts projection={projection} />
      <StateMessage
        icon="calendar-blank-outline"
        title={hasOpenShifts ? 'No staffed shifts yet' : 'No schedule yet'}
        hint="The projection starts from the shifts that have a caregiver in the next 4 weeks."
        action={
          hasOpenShifts
            ? undefined
            : { label: 'Import schedule', onPress: () => router.push('/imports/shifts') }
        }
      />
    </>
  );
}

function ProjectionReport({ projection }: { projection: Projection }): ReactNode {
  const [chosenFillRate, setChosenFillRate] = useState<number>();
  const { scheduledCents, fillRate: currentFillRate } = projection;
  if (currentFillRate === null) return <UnstaffedProjection projection={projection} />;

  const fillRate = chosenFillRate ?? currentFillRate;
  const projectedCents = projectBillingCents(scheduledCents, fillRate, currentFillRate);
  const impactCents = projectedCents - scheduledCents;
  return (
    <>
      <ContentCard>
        <Column accessible gap="xxs">
          <AppText variant="label" color="secondary">
            Next 4 weeks, with {formatExactFillRate(fillRate)} of shifts filled
          </AppText>
          <AppText variant="headline" tabular numberOfLines={1} adjustsFontSizeToFit>
            {formatWholeDollars(projectedCents)}
          </AppText>
        </Column>
        <Row gap="sm" align="stretch" wrap>
          <FigureTile
            label={`Now, at ${formatExactFillRate(currentFillRate)}`}
            value={formatWholeDollars(scheduledCents)}
          />
          <FigureTile
            label="Impact"
            value={formatChange(impactCents, formatWholeDollars)}
            hue={impactCents === 0 ? undefined : getEffectHue(impactCents)}
          />
        </Row>
      </ContentCard>
      <FillRateCard
        scheduledCents={scheduledCents}
        currentFillRate={currentFillRate}
        fillRate={fillRate}
        onChange={setChosenFillRate}
      />
      <UncountedShifts projection={projection} />
      <ProjectionWeeksCard
        weeks={projection.weeks}
        currentFillRate={currentFillRate}
        fillRate={fillRate}
      />
    </>
  );
}

export function ProjectionScreen(): ReactNode {
  const query = useApiQuery(financeRoutes.getProjection, {});
  return (
    <ScreenLayout
      title="Billing Projection"
      subtitle={query.data && formatDateRange(query.data)}
      permission="revenue.read"
    >
      <ScreenScroll onRefresh={query.refetch}>
        <QueryBoundary
          query={query}
          skeleton={
            <>
              <SkeletonCard bodyHeight={sizes.row} />
              <SkeletonCard bodyHeight={sizes.control} />
              <SkeletonRows rowCount={4} />
            </>
          }
        >
          {(projection) => <ProjectionReport projection={projection} />}
        </QueryBoundary>
      </ScreenScroll>
    </ScreenLayout>
  );
}
