import type { ShiftPattern } from '@hearthline/contracts/scheduling/availability';
import { formatMinuteRange, WEEKDAY_NAMES } from '@hearthline/contracts/scheduling/labels';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { ContentCard, RowGroup } from '../../../components/shared/ContentCard';
import { FilterChips } from '../../../components/shared/FilterChips';
import { QueryBoundary } from '../../../components/shared/QueryBoundary';
import { RecordRow } from '../../../components/shared/RecordRow';
import { ScreenScroll } from '../../../components/shared/ScreenScroll';
import { SkeletonCard } from '../../../components/shared/Skeleton';
import { StateMessage } from '../../../components/shared/StateMessage';
import { TintedIcon } from '../../../components/shared/TintedIcon';
import { AppText } from '../../../design-system/AppText';
import { Row } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { STATUS_HUES } from '../../../design-system/status-hues';
import { spacing } from '../../../design-system/tokens';
import { CELL_COUNT, formatHours, getCellTime, HeatGrid } from './HeatGrid';

const SKELETON_GRID_HEIGHT = 420;

const MEASURES = {
  filledHours: {
    label: 'Filled',
    noun: 'filled hours',
    peakLabel: 'Busiest',
    hue: STATUS_HUES.filled,
  },
  unfilledHours: {
    label: 'Unfilled',
    noun: 'unfilled hours',
    peakLabel: 'Hire here',
    hue: STATUS_HUES.open,
  },
};
type Measure = keyof typeof MEASURES;

const MEASURE_OPTIONS = (['filledHours', 'unfilledHours'] as const).map((value) => ({
  value,
  label: `${MEASURES[value].label} hours`,
}));

/** The hours of an average week, by cell index. */
function listWeeklyAverages({ cells, weekCount }: ShiftPattern, measure: Measure): number[] {
  return Array.from({ length: CELL_COUNT }, (_value, index) => {
    const { weekday, hour } = getCellTime(index);
    const cell = cells.find(
      (candidate) => candidate.weekday === weekday && candidate.hour === hour,
    );
    return (cell?.[measure] ?? 0) / weekCount;
  });
}

function PatternCards({ pattern }: { pattern: ShiftPattern }): ReactNode {
  const palette = usePalette();
  const [measure, setMeasure] = useState<Measure>('filledHours');
  const [tappedIndex, setTappedIndex] = useState<number>();
  const values = useMemo(() => listWeeklyAverages(pattern, measure), [pattern, measure]);
  const { noun, peakLabel, hue } = MEASURES[measure];

  const peakValue = Math.max(...values);
  const selectedIndex = tappedIndex ?? values.indexOf(peakValue);
  const selectedValue = values[selectedIndex] ?? 0;
  const { weekday, hour } = getCellTime(selectedIndex);
  const timeText = `${WEEKDAY_NAMES[weekday]}s, ${formatMinuteRange({ startMin: hour * 60, endMin: (hour + 1) * 60 })}`;
  const valueText = `${formatHours(selectedValue)} ${noun} on average`;

  function selectMeasure(newMeasure: Measure): void {
    setMeasure(newMeasure);
    setTappedIndex(undefined);
  }

  return (
    <>
      <FilterChips options={MEASURE_OPTIONS} value={measure} onChange={selectMeasure} />
      <ContentCard gap="sm">
        <Row wrap align="baseline" style={{ columnGap: spacing.sm }}>
          <AppText variant="headline" tabular>
            {formatHours(values.reduce((sum, value) => sum + value, 0))}
          </AppText>
          <AppText variant="label" color="secondary">
            {noun} in an average week
          </AppText>
        </Row>
        <HeatGrid
          values={values}
          color={palette.hues[hue].text}
          selectedIndex={selectedIndex}
          selectionText={`${timeText}: ${valueText}`}
          onSelect={setTappedIndex}
        />
      </ContentCard>
      <RowGroup>
        <RecordRow
          leading={<TintedIcon name="clock-outline" hue={hue} />}
          title={timeText}
          subtitle={valueText}
          tag={peakValue > 0 && selectedValue === peakValue ? { label: peakLabel, hue } : undefined}
        />
      </RowGroup>
      {measure === 'unfilledHours' && (
        <RowGroup>
          <RecordRow
            leading={<TintedIcon name="calendar-alert-outline" hue={hue} />}
            title="Open shifts"
            subtitle="Next 4 weeks"
            onPress={() => router.push('/open-shifts')}
          />
        </RowGroup>
      )}
    </>
  );
}

export function PatternView({ query }: { query: UseQueryResult<ShiftPattern> }): ReactNode {
  return (
    <ScreenScroll onRefresh={query.refetch}>
      <QueryBoundary query={query} skeleton={<SkeletonCard bodyHeight={SKELETON_GRID_HEIGHT} />}>
        {(pattern) =>
          pattern.cells.length > 0 ? (
            <PatternCards pattern={pattern} />
          ) : (
            <StateMessage
              icon="view-grid-outline"
              title="No pattern yet"
              hint="After a full week of shifts, this shows when you’re busiest and when to hire."
              action={{
                label: 'Import past shifts',
                icon: 'tray-arrow-up',
                onPress: () => router.push('/imports/shifts'),
              }}
            />
          )
        }
      </QueryBoundary>
    </ScreenScroll>
  );
}
