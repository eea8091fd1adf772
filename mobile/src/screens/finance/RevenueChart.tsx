import { formatCompactDollars, formatWholeDollars } from '@hearthline/contracts/finance/labels';
import type { PeriodType, RevenuePeriod } from '@hearthline/contracts/finance/revenue-schemas';
import { formatDate } from '@hearthline/contracts/format';
import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect, type RectProps } from 'react-native-svg';
import { AppText } from '../../design-system/AppText';
import { Row } from '../../design-system/layout';
import { usePalette, type Palette } from '../../design-system/palette';
import { sizes, spacing, typography } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';
import { playSelectionHaptic } from '../../services/haptics';
import { formatPeriodTitle } from './revenue-labels';

const PLOT_HEIGHT = 176;
const AXIS_WIDTH = 44;
const LABEL_HEIGHT = typography.caption.lineHeight;
const VALUE_LABEL_WIDTH = 80;
const VALUE_LABEL_HEIGHT = LABEL_HEIGHT + 2 * spacing.xxs;
/** A bar's share of the width of its period. */
const BAR_FRACTION = 0.68;
const BAR_RADIUS = 5;
const MIN_BAR_HEIGHT = 2;
const TICK_COUNT = 3;
const MIN_AXIS_CENTS = 10_000;

export const MUTED_BAR_OPACITY = 0.28;

function getBarPaint(palette: Palette, period: RevenuePeriod, isSelected: boolean): RectProps {
  if (!period.isUnfinished)
    return { fill: palette.primary, fillOpacity: isSelected ? 1 : MUTED_BAR_OPACITY };
  return {
    fill: isSelected ? palette.hues.indigo.tint : palette.card,
    stroke: isSelected ? palette.primary : palette.outline,
    strokeWidth: isSelected ? 2 : 1,
  };
}

/** A week's first day, or a month's initial. The month or the year stands below where it changes. */
function formatAxisLabel(
  { from }: RevenuePeriod,
  periodType: PeriodType,
  isFirst: boolean,
): string {
  const [monthName = '', day = ''] = formatDate(from, 'monthDay').split(' ');
  if (periodType === 'week') return isFirst || Number(day) <= 7 ? `${day}\n${monthName}` : day;
  const initial = monthName.charAt(0);
  return isFirst || from.endsWith('-01-01') ? `${initial}\n’${from.slice(2, 4)}` : initial;
}

export interface RevenueChartProps {
  periodType: PeriodType;
  periods: RevenuePeriod[];
  selectedPeriod: RevenuePeriod;
  onSelect(period: RevenuePeriod): void;
}

export function RevenueChart({
  periodType,
  periods,
  selectedPeriod,
  onSelect,
}: RevenueChartProps): ReactNode {
  const palette = usePalette();
  const amounts = periods.map((period) => period.amountCents);
  const scaleY = scaleLinear()
    .domain([Math.min(0, ...amounts), Math.max(MIN_AXIS_CENTS, ...amounts)])
    .range([PLOT_HEIGHT - MIN_BAR_HEIGHT, VALUE_LABEL_HEIGHT + spacing.sm]);
  const ticks = scaleY.ticks(TICK_COUNT);
  const toPercent = (periodCount: number): string => `${(periodCount * 100) / periods.length}%`;
  const getBarTop = (period: RevenuePeriod): number => scaleY(Math.max(0, period.amountCents));

  return (
    <Row align="flex-start">
      <View aria-hidden style={{ width: AXIS_WIDTH }}>
        {ticks.map((tick) => (
          <AppText
            key={tick}
            variant="caption"
            color="secondary"
            maxFontSizeMultiplier={1}
            style={{ position: 'absolute', top: scaleY(tick) - LABEL_HEIGHT / 2 }}
          >
            {formatCompactDollars(tick)}
          </AppText>
        ))}
      </View>
      <Row grow align="stretch">
        <Svg aria-hidden width="100%" height={PLOT_HEIGHT} style={styles.plot}>
          {ticks.map((tick) => (
            <Line
              key={tick}
              x1="0"
              x2="100%"
              y1={scaleY(tick)}
              y2={scaleY(tick)}
              stroke={palette.hairline}
              strokeWidth={sizes.hairline}
            />
          ))}
          {periods.map((period, index) => (
            <Rect
              key={period.from}
              x={toPercent(index + (1 - BAR_FRACTION) / 2)}
              y={getBarTop(period)}
              width={toPercent(BAR_FRACTION)}
              height={Math.max(MIN_BAR_HEIGHT, Math.abs(scaleY(period.amountCents) - scaleY(0)))}
              rx={BAR_RADIUS}
              {...getBarPaint(palette, period, period === selectedPeriod)}
            />
          ))}
        </Svg>
        {periods.map((period, index) => (
          <Touchable
            key={period.from}
            label={`${formatPeriodTitle(period, periodType)}: ${formatWholeDollars(period.amountCents)}`}
            aria-selected={period === selectedPeriod}
            style={styles.target}
            onPress={() => {
              playSelectionHaptic();
              onSelect(period);
            }}
          >
            {period === selectedPeriod && (
              <View
                style={[
                  styles.valueLabel,
                  { top: getBarTop(period) - VALUE_LABEL_HEIGHT - spacing.xs },
                ]}
              >
                <View style={[styles.valuePill, { backgroundColor: palette.primary }]}>
                  <AppText
                    variant="caption"
                    color="onPrimary"
                    maxFontSizeMultiplier={1}
                    style={styles.selectedText}
                  >
                    {formatCompactDollars(period.amountCents)}
                  </AppText>
                </View>
              </View>
            )}
            <AppText
              variant="caption"
              align="center"
              color={period === selectedPeriod ? 'primary' : 'secondary'}
              maxFontSizeMultiplier={1}
              style={period === selectedPeriod && styles.selectedText}
            >
              {formatAxisLabel(period, periodType, index === 0)}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute' },
  target: { flex: 1, alignItems: 'center', paddingTop: PLOT_HEIGHT + spacing.xs },
  valueLabel: { position: 'absolute', width: VALUE_LABEL_WIDTH, alignItems: 'center' },
  valuePill: {
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: BAR_RADIUS,
  },
  selectedText: { fontWeight: typography.heading.fontWeight },
});
