import type { CareMetric } from '@hearthline/contracts/clinical/metrics';
import { formatDate } from '@hearthline/contracts/format';
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX } from 'd3-shape';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { AppText } from '../../design-system/AppText';
import { Column, Row } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { COMPACT_MAX_FONT_SCALE, typography } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';

export const CHART_HEIGHT = 92;
const VERTICAL_INSET = 8;
const AXIS_WIDTH = 28;
const TICK_COUNT = 2;

type Week = CareMetric['trend'][number];

interface TrendChartProps {
  metric: CareMetric;
  selectedWeekStart: string;
  onSelect(weekStart: string): void;
}

/** A line with a gap for each week without data, and the target as a dashed line. */
export function TrendChart({
  metric: { trend, target, unit },
  selectedWeekStart,
  onSelect,
}: TrendChartProps): ReactNode {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const values = [target, ...trend.flatMap(({ value }) => value ?? [])];
  const minValue = Math.min(...values);
  const getY = scaleLinear()
    .domain([minValue, Math.max(...values, minValue + 1)])
    .nice(TICK_COUNT)
    .range([CHART_HEIGHT - VERTICAL_INSET, VERTICAL_INSET]);
  const getX = (index: number): number => ((index + 0.5) * width) / trend.length;
  const buildArea = area<Week>()
    .defined(({ value }) => value !== null)
    .curve(curveMonotoneX)
    .x((_week, index) => getX(index))
    .y0(CHART_HEIGHT - VERTICAL_INSET)
    .y1(({ value }) => getY(value ?? 0));
  const ticks = getY.ticks(TICK_COUNT);

  return (
    <Column gap="xxs" style={styles.chart}>
      {ticks.map((tick) => (
        <AppText
          key={tick}
          aria-hidden
          variant="caption"
          color="secondary"
          tabular
          allowFontScaling={false}
          style={[styles.tick, { top: getY(tick) - typography.caption.lineHeight / 2 }]}
        >
          {tick}
        </AppText>
      ))}
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={CHART_HEIGHT}>
          <Path d={buildArea(trend) ?? ''} fill={palette.primary} fillOpacity={0.1} />
          {ticks.map((tick) => (
            <Line key={tick} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={palette.hairline} />
          ))}
          <Line
            x2={width}
            y1={getY(target)}
            y2={getY(target)}
            stroke={palette.outline}
            strokeWidth={1.5}
            strokeDasharray={[4, 4]}
          />
          <Path
            d={buildArea.lineY1()(trend) ?? ''}
            fill="none"
            stroke={palette.primary}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
          {trend.map(
            ({ weekStart, value }, index) =>
              value !== null && (
                <Circle
                  key={weekStart}
                  cx={getX(index)}
                  cy={getY(value)}
                  r={weekStart === selectedWeekStart ? 5 : 3}
                  fill={weekStart === selectedWeekStart ? palette.primary : palette.card}
                  stroke={palette.primary}
                  strokeWidth={2}
                />
              ),
          )}
        </Svg>
        <Row align="stretch" style={StyleSheet.absoluteFill}>
          {trend.map(({ weekStart, value }) => (
            <Touchable
              key={weekStart}
              label={`Week of ${formatDate(weekStart, 'monthDay')}: ${value === null ? 'no data' : `${value} ${unit}`}`}
              onPress={() => onSelect(weekStart)}
              style={styles.week}
            />
          ))}
        </Row>
      </View>
      <Row justify="space-between" aria-hidden>
        {[trend[0], trend[trend.length - 1]].map(
          (week) =>
            week && (
              <AppText
                key={week.weekStart}
                variant="caption"
                color="secondary"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {formatDate(week.weekStart, 'monthDay')}
              </AppText>
            ),
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { paddingLeft: AXIS_WIDTH },
  tick: { position: 'absolute', left: 0 },
  week: { flex: 1 },
});
