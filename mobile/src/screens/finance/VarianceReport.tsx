import {
  CATEGORY_KIND_LABELS,
  formatCategory,
  formatMonthList,
} from '@hearthline/contracts/finance/labels';
import type { CategoryTotal, Pnl } from '@hearthline/contracts/finance/pnl-schemas';
import { formatCents } from '@hearthline/contracts/format';
import { useState, type ReactNode } from 'react';
import { RowGroup } from '../../components/shared/ContentCard';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { RecordRow } from '../../components/shared/RecordRow';
import { SectionHeading } from '../../components/shared/SectionHeading';
import { SkeletonCard, SkeletonRows } from '../../components/shared/Skeleton';
import { StateMessage } from '../../components/shared/StateMessage';
import { useVisibleItems } from '../../components/shared/use-visible-items';
import { BudgetLineSheet } from './BudgetLineSheet';
import { NetIncomeCard } from './NetIncomeCard';
import { VarianceRow } from './VarianceRow';

const INITIAL_ROW_COUNT = 25;
const TOTALS_SKELETON_HEIGHT = 160;

/** The budgets that the variance leaves out: categories with a line only in months without actuals. */
function listUncomparedBudgets({ lines, categories }: Pnl): CategoryTotal[] {
  const comparedCategories = new Set(categories.map(({ category }) => category));
  const totalByCategory = new Map<string, CategoryTotal>();
  for (const { category, kind, budgetCents } of lines) {
    if (comparedCategories.has(category)) continue;
    const amountCents = (totalByCategory.get(category)?.amountCents ?? 0) + budgetCents;
    totalByCategory.set(category, { category, kind, amountCents });
  }
  return [...totalByCategory.values()].sort((a, b) => b.amountCents - a.amountCents);
}

export function VarianceSkeleton(): ReactNode {
  return (
    <>
      <SkeletonCard bodyHeight={TOTALS_SKELETON_HEIGHT} />
      <SkeletonRows rowCount={4} />
    </>
  );
}

export function VarianceReport({ pnl }: { pnl: Pnl }): ReactNode {
  const [editedCategory, setEditedCategory] = useState<string>();
  const variances = useVisibleItems(pnl.categories, INITIAL_ROW_COUNT);
  const budgets = useVisibleItems(listUncomparedBudgets(pnl), INITIAL_ROW_COUNT);
  const hasActuals = pnl.categories.length > 0;
  const missingText = `No actuals for ${formatMonthList(pnl.monthsWithoutActuals)}`;

  if (pnl.lines.length === 0) {
    return (
      <StateMessage
        icon="scale-balance"
        title={pnl.importedMonths.length === 0 ? 'No P&L yet' : missingText}
        hint="Import the Profit and Loss report from QuickBooks or Xero, just as it was exported."
      />
    );
  }

  return (
    <>
      {pnl.monthsWithoutActuals.length > 0 && (
        <NoticeBanner
          hue="indigo"
          icon="information-outline"
          message={`${missingText}. ${hasActuals ? 'The totals cover the other months only.' : 'Import the P&L to see variance.'}`}
        />
      )}
      {hasActuals && (
        <>
          <NetIncomeCard pnl={pnl} />
          <SectionHeading title="Variance" accessory="Largest first" />
          <RowGroup>
            {variances.visibleItems.map((variance) => (
              <VarianceRow
                key={variance.category}
                variance={variance}
                onPress={() => setEditedCategory(variance.category)}
              />
            ))}
            {variances.moreButton}
          </RowGroup>
        </>
      )}
      {budgets.visibleItems.length > 0 && (
        <>
          <SectionHeading title="Budget" accessory="Awaiting actuals" />
          <RowGroup>
            {budgets.visibleItems.map(({ category, kind, amountCents }) => (
              <RecordRow
                key={category}
                title={formatCategory(category)}
                subtitle={CATEGORY_KIND_LABELS[kind]}
                value={formatCents(amountCents)}
                onPress={() => setEditedCategory(category)}
              />
            ))}
            {budgets.moreButton}
          </RowGroup>
        </>
      )}
      {editedCategory ? (
        <BudgetLineSheet
          pnl={pnl}
          category={editedCategory}
          onDismiss={() => setEditedCategory(undefined)}
        />
      ) : null}
    </>
  );
}
