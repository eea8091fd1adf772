import { formatPercentChange, formatWholeDollars } from '@hearthline/contracts/finance/labels';
import type { ReactNode } from 'react';
import { ContentCard } from '../../components/shared/ContentCard';
import { StatusTag } from '../../components/shared/StatusTag';
import { AppText } from '../../design-system/AppText';
import { Column, Row } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { sizes } from '../../design-system/tokens';
import { getEffectHue } from './effect-hue';
import { LegendItem } from './LegendItem';
import { describeComparison, formatPeriodTitle } from './revenue-labels';
import { RevenueChart, type RevenueChartProps } from './RevenueChart';

export function RevenueTrendCard(props: RevenueChartProps): ReactNode {
  const palette = usePalette();
  const { periodType, selectedPeriod } = props;
  const changePercent = selectedPeriod.comparison?.changePercent;
  return (
    <ContentCard gap="sm">
      <Column accessible gap="xxs" aria-live="polite">
        <AppText variant="label" color="secondary">
          {formatPeriodTitle(selectedPeriod, periodType)}
        </AppText>
        <Row gap="md" wrap>
          <AppText variant="headline" tabular>
            {formatWholeDollars(selectedPeriod.amountCents)}
          </AppText>
          {changePercent ? (
            <StatusTag
              label={formatPercentChange(changePercent)}
              hue={getEffectHue(changePercent)}
              icon={changePercent > 0 ? 'arrow-up' : 'arrow-down'}
            />
          ) : null}
        </Row>
        <AppText variant="label" color="secondary">
          {describeComparison(selectedPeriod, periodType)}
        </AppText>
      </Column>
      <RevenueChart {...props} />
      <Row justify="center">
        <LegendItem
          label={`This ${periodType} so far`}
          swatchStyle={{ borderWidth: sizes.hairline, borderColor: palette.outline }}
        />
      </Row>
    </ContentCard>
  );
}
