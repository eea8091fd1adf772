import { formatWholeDollars } from '@hearthline/contracts/finance/labels';
import { projectBillingCents } from '@hearthline/contracts/finance/rules';
import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { ContentCard } from '../../components/shared/ContentCard';
import { RowButton } from '../../components/shared/RowButton';
import { AppText } from '../../design-system/AppText';
import { Column, Row, SplitRow } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { COMPACT_MAX_FONT_SCALE, sizes } from '../../design-system/tokens';
import { playSelectionHaptic } from '../../services/haptics';

const USUAL_MIN_FILL_RATE = 50;

/** "92%" or "91.7%". */
export function formatExactFillRate(fillRate: number): string {
  return `${Number(fillRate.toFixed(1))}%`;
}

interface FillRateCardProps {
  scheduledCents: number;
  currentFillRate: number;
  fillRate: number;
  /** Undefined returns to `currentFillRate`. */
  onChange(fillRate: number | undefined): void;
}

export function FillRateCard({
  scheduledCents,
  currentFillRate,
  fillRate,
  onChange,
}: FillRateCardProps): ReactNode {
  const palette = usePalette();
  const minFillRate = currentFillRate > USUAL_MIN_FILL_RATE ? USUAL_MIN_FILL_RATE : 0;
  const pointCents = projectBillingCents(scheduledCents, 1, currentFillRate);
  const currentText = formatExactFillRate(currentFillRate);

  return (
    <ContentCard gap="none">
      <SplitRow>
        <Column>
          <AppText variant="heading" role="heading">
            Fill rate
          </AppText>
          <AppText variant="label" color="secondary">
            Each point is worth {formatWholeDollars(pointCents)}
          </AppText>
        </Column>
        <AppText variant="headline" color="primary" tabular>
          {formatExactFillRate(fillRate)}
        </AppText>
      </SplitRow>
      <Slider
        accessibilityLabel="Projected fill rate"
        accessibilityValue={{ text: formatExactFillRate(fillRate) }}
        minimumValue={minFillRate}
        maximumValue={100}
        step={1}
        tapToSeek
        value={fillRate}
        onValueChange={(value) => {
          playSelectionHaptic();
          onChange(Math.round(value));
        }}
        minimumTrackTintColor={palette.primary}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.primary}
        style={{ height: sizes.touchTarget }}
      />
      <Row justify="space-between" gap="sm" style={{ minHeight: sizes.touchTarget }}>
        <AppText variant="caption" color="secondary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {minFillRate}%
        </AppText>
        {fillRate === currentFillRate ? (
          <AppText variant="caption" color="secondary" align="center">
            Slide to see the impact
          </AppText>
        ) : (
          <RowButton label={`Reset to ${currentText}`} onPress={() => onChange(undefined)} />
        )}
        <AppText variant="caption" color="secondary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          100%
        </AppText>
      </Row>
    </ContentCard>
  );
}
