import { countMinutesBetween } from '@hearthline/contracts/calendar';
import { formatDuration } from '@hearthline/contracts/format';
import { shiftActionRoutes } from '@hearthline/contracts/scheduling/action-routes';
import { reasonBodySchema } from '@hearthline/contracts/scheduling/action-schemas';
import type { ReactNode } from 'react';
import { TextField } from '../../../components/form/TextField';
import { useAppForm } from '../../../components/form/use-app-form';
import { AmountFields, amountFormSchema, toShiftAmount } from './AmountFields';
import type { ShiftSheetProps } from './shift-sheet';
import { ShiftFormSheet } from './ShiftFormSheet';

const formSchema = amountFormSchema
  .extend(reasonBodySchema.shape)
  .refine(({ amount }) => amount !== null, { path: ['amount'], error: 'Enter an amount' });

export function AmountSheet({ shift, onDismiss }: ShiftSheetProps): ReactNode {
  const { id, billRateCents = null } = shift;
  const form = useAppForm(formSchema, {
    rateType: billRateCents === null ? 'hourly' : 'flat',
    amount: billRateCents === null ? '' : (billRateCents / 100).toFixed(2),
    reason: '',
  });
  return (
    <ShiftFormSheet
      shift={shift}
      title={billRateCents === null ? 'Set amount' : 'Adjust amount'}
      successMessage="Amount saved"
      route={shiftActionRoutes.setShiftAmount}
      form={form}
      buildInput={(values) => ({
        params: { id },
        body: { ...toShiftAmount(values), reason: values.reason },
      })}
      onDismiss={onDismiss}
    >
      <AmountFields
        control={form.control}
        name="amount"
        rateTypeName="rateType"
        hint={`Scheduled for ${formatDuration(countMinutesBetween(shift.start, shift.end))}`}
      />
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="Saved in the audit log."
        returnKeyType="done"
      />
    </ShiftFormSheet>
  );
}
