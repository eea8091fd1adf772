import { MAX_AMOUNT_CENTS, parseCents } from '@hearthline/contracts/money';
import type { ShiftAmount } from '@hearthline/contracts/scheduling/action-schemas';
import type { ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { MONEY_INPUT_PROPS } from '../../../components/form/money-input';
import { TextField } from '../../../components/form/TextField';
import type { FieldBinding } from '../../../components/form/use-app-form';
import { SegmentedTabs } from '../../../components/shared/SegmentedTabs';

const RATE_TYPE_OPTIONS = [
  { value: 'hourly', label: 'Per hour' },
  { value: 'flat', label: 'Whole shift' },
] as const;

/** Typed dollars become cents. Empty text is null, never $0. */
export const amountFormSchema = z.object({
  rateType: z.enum(['hourly', 'flat']),
  amount: z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : (parseCents(text) ?? NaN)))
    .pipe(
      z
        .number('Enter an amount like 34.50')
        .min(0, 'The amount can’t be negative')
        .max(MAX_AMOUNT_CENTS, 'Use $10 million or less')
        .nullable(),
    ),
});

export function toShiftAmount({
  rateType,
  amount,
}: z.output<typeof amountFormSchema>): ShiftAmount {
  return rateType === 'hourly' ? { hourlyRateCents: amount } : { billRateCents: amount };
}

interface AmountFieldsProps<Values extends FieldValues, Output> extends FieldBinding<
  Values,
  Output
> {
  rateTypeName: FieldPath<Values>;
  hint?: string;
}

export function AmountFields<Values extends FieldValues, Output>({
  control,
  name,
  rateTypeName,
  hint,
}: AmountFieldsProps<Values, Output>): ReactNode {
  const { field: rateType } = useController({ control, name: rateTypeName });
  return (
    <>
      <SegmentedTabs<string>
        options={RATE_TYPE_OPTIONS}
        value={rateType.value}
        onChange={rateType.onChange}
      />
      <TextField
        control={control}
        name={name}
        label={rateType.value === 'hourly' ? 'Hourly rate' : 'Amount'}
        hint={hint}
        {...MONEY_INPUT_PROPS}
        keyboardType="decimal-pad"
      />
    </>
  );
}
