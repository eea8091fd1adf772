import {
  describeVariance,
  formatChange,
  formatMonthList,
  formatPercentChange,
} from '@hearthline/contracts/finance/labels';
import type { CategoryKind, Pnl, Variance } from '@hearthline/contracts/finance/pnl-schemas';
import { getNetEffectCents, listComparedMonths } from '@hearthline/contracts/finance/rules';
import { formatCents } from '@hearthline/contracts/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LabeledBar } from '../../components/charts/LabeledBar';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { ContentCard, Hairline } from '../../components/shared/ContentCard';
import { StatusTag } from '../../components/shared/StatusTag';
import { AppText } from '../../design-system/AppText';
import { Column, Row, SplitRow } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { radii, spacing } from '../../design-system/tokens';
import { getEffectHue } from './effect-hue';

/** Keeps the largest budget's mark inside the track. */
const SCALE_MARGIN = 1.05;

const BUDGET_MARK_STYLE = {
  position: 'absolute',
  top: -spacing.xs,
  bottom: -spacing.xs,
  width: spacing.xxs,
  borderRadius: radii.round,
} as const;

function BudgetComparison({
  kind,
  variance,
}: {
  kind: CategoryKind;
  variance: Variance;
}): ReactNode {
  const { budgetCents, varianceCents, variancePercent } = variance;
  return (
    <Row justify="space-between" wrap style={{ columnGap: spacing.md }}>
      <AppText variant="label" color="secondary" tabular>
        Budget {formatCents(budgetCents)}
      </AppText>
      <AppText variant="label" color={getEffectHue(getNetEffectCents(kind, varianceCents))} tabular>
        {formatChange(varianceCents)} ({formatPercentChange(variancePercent)})
      </AppText>
    </Row>
  );
}

export function NetIncomeCard({ pnl }: { pnl: Pnl }): ReactNode {
  const { totals } = pnl;
  const palette = usePalette();
  const { income, expense, netIncome } = totals;
  const scaleCents =
    Math.max(1, income.actualCents, income.budgetCents, expense.actualCents, expense.budgetCents) *
    SCALE_MARGIN;

  function renderTotal(kind: CategoryKind, label: string): ReactNode {
    const { actualCents, budgetCents } = totals[kind];
    return (
      <LabeledBar label={label} value={formatCents(actualCents)}>
        <View>
          <ProgressBar
            fraction={actualCents / scaleCents}
            color={kind === 'income' ? 'primary' : 'outline'}
          />
          {budgetCents > 0 && (
            <View
              style={[
                BUDGET_MARK_STYLE,
                { left: `${(budgetCents * 100) / scaleCents}%`, backgroundColor: palette.text },
              ]}
            />
          )}
        </View>
        <BudgetComparison kind={kind} variance={totals[kind]} />
      </LabeledBar>
    );
  }

  return (
    <ContentCard gap="lg">
      <Column accessible gap="xxs">
        <SplitRow>
          <AppText variant="label" color="secondary">
            Net income, {formatMonthList(listComparedMonths(pnl))}
          </AppText>
          <StatusTag
            label={describeVariance('income', netIncome.varianceCents)}
            hue={getEffectHue(netIncome.varianceCents)}
          />
        </SplitRow>
        <AppText variant="headline" tabular numberOfLines={1} adjustsFontSizeToFit>
          {formatCents(netIncome.actualCents)}
        </AppText>
        <BudgetComparison kind="income" variance={netIncome} />
      </Column>
      <Hairline />
      {renderTotal('income', 'Income')}
      {renderTotal('expense', 'Expenses')}
    </ContentCard>
  );
}
