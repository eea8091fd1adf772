import {
  CATEGORY_KIND_LABELS,
  formatCategory,
  formatMonth,
  formatMonthRange,
} from '@hearthline/contracts/finance/labels';
import { listMonths } from '@hearthline/contracts/finance/months';
import {
  categoryKindSchema,
  categoryNameSchema,
  signedCentsSchema,
  type Pnl,
} from '@hearthline/contracts/finance/pnl-schemas';
import { financeRoutes } from '@hearthline/contracts/finance/routes';
import { formatCents } from '@hearthline/contracts/format';
import { parseCents } from '@hearthline/contracts/money';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet } from '../../components/form/FormSheet';
import { MONEY_INPUT_PROPS } from '../../components/form/money-input';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { SegmentedTabs } from '../../components/shared/SegmentedTabs';
import { useApiMutation } from '../../hooks/api';
import { SIGNED_DECIMAL_KEYBOARD } from './signed-decimal-keyboard';

const KIND_OPTIONS = categoryKindSchema.options.map((value) => ({
  value,
  label: CATEGORY_KIND_LABELS[value],
}));

const budgetTextSchema = z
  .string()
  .transform((text) => (text.trim() === '' ? 0 : parseCents(text)))
  .pipe(z.number('Enter an amount like 1,250.00'))
  .pipe(signedCentsSchema);

const formSchema = z.object({
  category: categoryNameSchema,
  kind: categoryKindSchema,
  months: z.array(z.object({ month: z.string(), budgetCents: budgetTextSchema })),
});

const newLineFormSchema = formSchema.refine(
  ({ months }) => months.some((line) => line.budgetCents !== 0),
  {
    error: 'Enter an amount',
    path: ['months', 0, 'budgetCents'],
  },
);

interface BudgetLineSheetProps {
  pnl: Pnl;
  /** Undefined adds a line. */
  category?: string;
  onDismiss(): void;
}

export function BudgetLineSheet({ pnl, category, onDismiss }: BudgetLineSheetProps): ReactNode {
  const lines = pnl.lines.filter((line) => line.category === category);
  const monthLines = listMonths(pnl).map((month) => ({
    month,
    line: lines.find((line) => line.month === month),
  }));
  const { control, formState, handleSubmit, showServerError } = useAppForm(
    category ? formSchema : newLineFormSchema,
    {
      category: category ?? '',
      kind: lines[0]?.kind ?? 'expense',
      months: monthLines.map(({ month, line }) => ({
        month,
        budgetCents: line?.budgetCents ? formatCents(line.budgetCents).replace('$', '') : '',
      })),
    },
  );
  const setBudget = useApiMutation(financeRoutes.setBudget, {
    successMessage: 'Budget saved',
    onSuccess: onDismiss,
    onError: showServerError,
  });

  return (
    <FormSheet
      title={category ? formatCategory(category) : 'Add budget line'}
      subtitle={`Budget for ${formatMonthRange(pnl)}`}
      isDirty={formState.isDirty}
      isPending={setBudget.isPending}
      onSubmit={handleSubmit((body) => setBudget.submit({ body }))}
      onDismiss={onDismiss}
    >
      {!category && (
        <TextField
          control={control}
          name="category"
          label="Category"
          hint="Use the account’s name from your P&L."
          autoCapitalize="words"
          returnKeyType="done"
        />
      )}
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <SegmentedTabs options={KIND_OPTIONS} value={field.value} onChange={field.onChange} />
        )}
      />
      {monthLines.map(({ month, line }, index) => (
        <TextField
          key={month}
          control={control}
          name={`months.${index}.budgetCents`}
          label={formatMonth(month)}
          hint={
            line && pnl.importedMonths.includes(month)
              ? `Actual ${formatCents(line.actualCents)}`
              : undefined
          }
          {...MONEY_INPUT_PROPS}
          keyboardType={SIGNED_DECIMAL_KEYBOARD}
        />
      ))}
    </FormSheet>
  );
}
