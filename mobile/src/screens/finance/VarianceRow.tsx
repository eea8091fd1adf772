import {
  CATEGORY_KIND_LABELS,
  describeVariance,
  formatCategory,
  formatChange,
  formatPercentChange,
} from '@hearthline/contracts/finance/labels';
import type { CategoryVariance } from '@hearthline/contracts/finance/pnl-schemas';
import { getNetEffectCents } from '@hearthline/contracts/finance/rules';
import { formatCents } from '@hearthline/contracts/format';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../design-system/AppText';
import { Column, SplitRow, useHasLargeText } from '../../design-system/layout';
import { spacing } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';
import { getEffectHue } from './effect-hue';

interface VarianceRowProps {
  variance: CategoryVariance;
  onPress(): void;
}

export function VarianceRow({ variance, onPress }: VarianceRowProps): ReactNode {
  const { kind, varianceCents } = variance;
  const hasLargeText = useHasLargeText();
  const hue = getEffectHue(getNetEffectCents(kind, varianceCents));
  const name = formatCategory(variance.category);
  const actualText = `Actual ${formatCents(variance.actualCents)}`;
  const budgetText = `Budget ${formatCents(variance.budgetCents)}`;
  const changeText = formatChange(varianceCents);
  const percentText = formatPercentChange(variance.variancePercent);
  const resultText = describeVariance(kind, varianceCents);

  return (
    <Touchable
      label={[
        name,
        CATEGORY_KIND_LABELS[kind],
        actualText,
        budgetText,
        changeText,
        percentText,
        resultText,
      ].join(', ')}
      accessibilityHint="Edits the budget"
      onPress={onPress}
      style={styles.row}
    >
      <SplitRow align="flex-start">
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="bodyStrong" color={hue} tabular>
          {changeText}
        </AppText>
      </SplitRow>
      <SplitRow align="flex-start">
        <Column>
          <AppText variant="label" color="secondary" tabular>
            {actualText}
          </AppText>
          <AppText variant="label" color="secondary" tabular>
            {budgetText}
          </AppText>
        </Column>
        <Column align={hasLargeText ? 'flex-start' : 'flex-end'}>
          <AppText variant="label" color={hue} tabular>
            {percentText}
          </AppText>
          <AppText variant="label" color={hue}>
            {resultText}
          </AppText>
        </Column>
      </SplitRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
