import {
  CATEGORY_KIND_LABELS,
  formatCategory,
  formatMonthList,
} from '@hearthline/contracts/finance/labels';
import type {
  CategoryTotal,
  StatementOptions,
  StatementSummary,
} from '@hearthline/contracts/finance/pnl-schemas';
import { formatCents } from '@hearthline/contracts/format';
import type { ReactNode } from 'react';
import { SwitchInput } from '../../components/form/SwitchField';
import { ContentCard, RowGroup } from '../../components/shared/ContentCard';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { RecordRow } from '../../components/shared/RecordRow';
import { RowButton } from '../../components/shared/RowButton';
import { SectionHeading } from '../../components/shared/SectionHeading';
import { useVisibleItems } from '../../components/shared/use-visible-items';
import { AppText } from '../../design-system/AppText';
import { Column, Row } from '../../design-system/layout';
import { RowErrorsCard } from '../sync/RowErrorsCard';
import { FigureTile } from './FigureTile';

const INITIAL_CATEGORY_COUNT = 30;

function TotalsCard({ summary }: { summary: StatementSummary }): ReactNode {
  return (
    <ContentCard title="Preview" accessory="Nothing saved yet">
      <Column accessible gap="xxs">
        <AppText variant="label" color="secondary">
          Net income, {formatMonthList(summary.months)}
        </AppText>
        <AppText variant="headline" tabular numberOfLines={1} adjustsFontSizeToFit>
          {formatCents(summary.netIncomeCents)}
        </AppText>
      </Column>
      <Row gap="sm" align="stretch" wrap>
        <FigureTile label="Income" value={formatCents(summary.incomeCents)} />
        <FigureTile label="Expenses" value={formatCents(summary.expenseCents)} />
      </Row>
      {summary.netIncomeCheck === 'matches' && (
        <NoticeBanner
          hue="green"
          icon="check-circle-outline"
          message="Matches the report’s net income to the cent."
        />
      )}
      {summary.netIncomeCheck === 'differs' && (
        <NoticeBanner message="Doesn’t match the report’s net income. Check the categories below." />
      )}
    </ContentCard>
  );
}

interface StatementPreviewProps {
  summary: StatementSummary;
  options: StatementOptions;
  onChange(options: StatementOptions): void;
}

export function StatementPreview({ summary, options, onChange }: StatementPreviewProps): ReactNode {
  const { visibleItems, moreButton } = useVisibleItems(summary.categories, INITIAL_CATEGORY_COUNT);

  function renderCategory({
    category,
    kind: previewedKind,
    amountCents,
  }: CategoryTotal): ReactNode {
    const chosenKinds = new Map(Object.entries(options.categoryKinds ?? {}));
    const kind = chosenKinds.get(category) ?? previewedKind;
    const otherKind = kind === 'income' ? 'expense' : 'income';
    return (
      <RecordRow
        key={category}
        title={formatCategory(category)}
        subtitle={formatCents(amountCents)}
        action={
          <RowButton
            label={CATEGORY_KIND_LABELS[kind]}
            accessibilityLabel={`Change ${category} to ${otherKind}`}
            hue={kind === 'income' ? 'indigo' : 'slate'}
            requiresConnection
            onPress={() =>
              onChange({
                ...options,
                categoryKinds: { ...options.categoryKinds, [category]: otherKind },
              })
            }
          />
        }
      />
    );
  }

  return (
    <>
      {summary.months.length > 0 && <TotalsCard summary={summary} />}
      {summary.notices.map((notice) => (
        <NoticeBanner key={notice} hue="amber" icon="information-outline" message={notice} />
      ))}
      <RowErrorsCard errors={summary.errors} errorCount={summary.errorCount} />
      {summary.expensesAreNegative !== null && (
        <ContentCard>
          <SwitchInput
            label="Costs have a minus sign"
            hint="Reads an expense of -500 as a cost of $500, not as a credit."
            value={options.expensesAreNegative ?? summary.expensesAreNegative}
            onChange={(expensesAreNegative) => onChange({ ...options, expensesAreNegative })}
          />
        </ContentCard>
      )}
      {visibleItems.length > 0 && (
        <>
          <SectionHeading title="Categories" accessory="Tap a type to change it" />
          <RowGroup>
            {visibleItems.map(renderCategory)}
            {moreButton}
          </RowGroup>
        </>
      )}
    </>
  );
}
