import {
  formatChange,
  formatDateRange,
  formatWholeDollars,
} from '@hearthline/contracts/finance/labels';
import type { ProjectionWeek } from '@hearthline/contracts/finance/revenue-schemas';
import { projectBillingCents } from '@hearthline/contracts/finance/rules';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LabeledBar } from '../../components/charts/LabeledBar';
import { ContentCard } from '../../components/shared/ContentCard';
import { AppText } from '../../design-system/AppText';
import { Row, SplitRow } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { spacing } from '../../design-system/tokens';
import { getEffectHue } from './effect-hue';
import { formatExactFillRate } from './FillRateCard';
import { LegendItem } from './LegendItem';
import { MUTED_BAR_OPACITY } from './RevenueChart';

const TRACK_STYLE = { height: spacing.md, borderRadius: spacing.xs, overflow: 'hidden' } as const;

interface ProjectionWeeksCardProps {
  weeks: ProjectionWeek[];
  currentFillRate: number;
  fillRate: number;
}

export function ProjectionWeeksCard({
  weeks,
  currentFillRate,
  fillRate,
}: ProjectionWeeksCardProps): ReactNode {
  const palette = usePalette();
  const hue = getEffectHue(fillRate - currentFillRate);
  const baseStyle = { backgroundColor: palette.primary, opacity: MUTED_BAR_OPACITY };
  const impactStyle = { backgroundColor: palette.hues[hue].text };
  const fillRateText = formatExactFillRate(fillRate);
  // The scale is the largest week at 100%, so the bars keep their size while the slider moves.
  const largestCents = Math.max(1, ...weeks.map((week) => week.scheduledCents));
  const scaleCents = projectBillingCents(largestCents, 100, currentFillRate);
  const toWidth = (cents: number): `${number}%` => `${(cents * 100) / scaleCents}%`;

  function renderWeek(week: ProjectionWeek): ReactNode {
    if (!week.hasSchedule) {
      return (
        <SplitRow key={week.from} accessible>
          <AppText>{formatDateRange(week)}</AppText>
          <AppText variant="label" color="secondary">
            No schedule yet
          </AppText>
        </SplitRow>
      );
    }
    const projectedCents = projectBillingCents(week.scheduledCents, fillRate, currentFillRate);
    const impactCents = projectedCents - week.scheduledCents;
    return (
      <LabeledBar
        key={week.from}
        label={formatDateRange(week)}
        detail={impactCents === 0 ? undefined : formatChange(impactCents, formatWholeDollars)}
        detailColor={hue}
        value={formatWholeDollars(projectedCents)}
      >
        <Row align="stretch" style={[TRACK_STYLE, { backgroundColor: palette.recessed }]}>
          <View
            style={[baseStyle, { width: toWidth(Math.min(projectedCents, week.scheduledCents)) }]}
          />
          <View style={[impactStyle, { width: toWidth(Math.abs(impactCents)) }]} />
        </Row>
      </LabeledBar>
    );
  }

  return (
    <ContentCard title="By week" accessory={`At ${fillRateText}`} gap="lg">
      {weeks.map(renderWeek)}
      {fillRate !== currentFillRate && (
        <Row gap="lg" justify="center" wrap>
          <LegendItem label="Scheduled" swatchStyle={baseStyle} />
          <LegendItem
            label={`${fillRate > currentFillRate ? 'Added' : 'Lost'} at ${fillRateText}`}
            swatchStyle={impactStyle}
          />
        </Row>
      )}
    </ContentCard>
  );
}
