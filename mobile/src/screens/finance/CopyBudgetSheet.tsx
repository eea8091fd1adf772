import {
  formatMonth,
  formatMonthList,
  formatMonthRange,
} from '@hearthline/contracts/finance/labels';
import { addMonths, listMonths } from '@hearthline/contracts/finance/months';
import { changePercentSchema, type Pnl } from '@hearthline/contracts/finance/pnl-schemas';
import { financeRoutes } from '@hearthline/contracts/finance/routes';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormSheet } from '../../components/form/FormSheet';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { useFeedback } from '../../context/feedback';
import { useApiMutation } from '../../hooks/api';
import { SIGNED_DECIMAL_KEYBOARD } from './signed-decimal-keyboard';

const PREVIOUS_YEAR = 'previous_year';

const formSchema = z.object({
  sourceMonth: z.string(),
  changePercent: z
    .string()
    .transform((text) => Number(text.replace('%', '')))
    .pipe(changePercentSchema),
});

function listSourceOptions(pnl: Pnl): { value: string; label: string }[] {
  const monthOptions = pnl.importedMonths
    .map((month) => ({ value: month, label: formatMonth(month) }))
    .reverse();
  const hasPreviousYear = listMonths(pnl).some((month) =>
    pnl.importedMonths.includes(addMonths(month, -12)),
  );
  return hasPreviousYear
    ? [{ value: PREVIOUS_YEAR, label: 'A year earlier' }, ...monthOptions]
    : monthOptions;
}

export function CopyBudgetSheet({ pnl, onDismiss }: { pnl: Pnl; onDismiss(): void }): ReactNode {
  const { confirmAction } = useFeedback();
  const sourceOptions = listSourceOptions(pnl);
  const { control, formState, handleSubmit, showServerError } = useAppForm(formSchema, {
    sourceMonth: sourceOptions[0]?.value,
    changePercent: '',
  });
  const copyBudget = useApiMutation(financeRoutes.copyBudget, {
    successMessage: ({ months }) => `Budget set for ${formatMonthList(months)}`,
    onSuccess: onDismiss,
    onError: showServerError,
  });

  async function submitCopy({
    sourceMonth,
    changePercent,
  }: z.output<typeof formSchema>): Promise<void> {
    const isConfirmed =
      pnl.lines.every((line) => line.budgetCents === 0) ||
      (await confirmAction({
        title: 'Replace the budget?',
        message: `Each copied category loses its current budget for ${formatMonthRange(pnl)}.`,
        confirmLabel: 'Replace',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    copyBudget.submit({
      body: {
        from: pnl.from,
        to: pnl.to,
        sourceMonth: sourceMonth === PREVIOUS_YEAR ? undefined : sourceMonth,
        changePercent,
      },
    });
  }

  return (
    <FormSheet
      title="Copy from actuals"
      subtitle={`Sets the budget for ${formatMonthRange(pnl)}`}
      submitLabel="Set budget"
      isDirty={formState.isDirty}
      isPending={copyBudget.isPending}
      onSubmit={handleSubmit(submitCopy)}
      onDismiss={onDismiss}
    >
      <SelectField
        control={control}
        name="sourceMonth"
        label="Actuals from"
        options={sourceOptions}
      />
      <TextField
        control={control}
        name="changePercent"
        label="Change (%)"
        hint="5 adds 5% to every category; -5 takes 5% off."
        placeholder="0"
        keyboardType={SIGNED_DECIMAL_KEYBOARD}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
