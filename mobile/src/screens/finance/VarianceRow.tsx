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
import { Column, Row } from '../../design-system/layout';
import { spacing } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';
import { getEffectHue } from './effect-hue';

interface VarianceRowProps {
  variance: CategoryVariance;
  onPress(): void;
}

export function VarianceRow({ variance, onPress }: VarianceRowProps): ReactNode {
  const { kind, varianceCents } = variance;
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
      <Row gap="md" align="flex-start">
        <AppText variant="bodyStrong" grow numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="bodyStrong" color={hue} tabular>
          {changeText}
        </AppText>
      </Row>
      <Row gap="md" align="flex-start">
        <Column grow>
          <AppText variant="label" color="secondary" tabular>
            {actualText}
          </AppText>
          <AppText variant="label" color="secondary" tabular>
            {budgetText}
          </AppText>
        </Column>
        <Column align="flex-end">
          <AppText variant="label" color={hue} tabular>
            {percentText}
          </AppText>
          <AppText variant="label" color={hue}>
            {resultText}
          </AppText>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
