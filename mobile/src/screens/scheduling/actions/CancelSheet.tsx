import { shiftActionRoutes } from '@hearthline/contracts/scheduling/action-routes';
import { cancelBodySchema } from '@hearthline/contracts/scheduling/action-schemas';
import type { ReactNode } from 'react';
import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { useAppForm } from '../../../components/form/use-app-form';
import type { ShiftSheetProps } from './shift-sheet';
import { ShiftFormSheet } from './ShiftFormSheet';

export function CancelSheet({ shift, onDismiss }: ShiftSheetProps): ReactNode {
  const form = useAppForm(cancelBodySchema, { reason: '', includesLaterWeeks: false });
  return (
    <ShiftFormSheet
      shift={shift}
      title="Cancel this shift?"
      submitLabel="Yes, cancel shift"
      successMessage="Shift cancelled"
      isDestructive
      route={shiftActionRoutes.cancelShift}
      form={form}
      buildInput={(body) => ({ params: { id: shift.id }, body })}
      onDismiss={onDismiss}
    >
      <TextField
        control={form.control}
        name="reason"
        label="Reason (optional)"
        placeholder="Such as a hospital stay"
        returnKeyType="done"
      />
      {shift.seriesId !== null && (
        <SwitchField
          control={form.control}
          name="includesLaterWeeks"
          label="Also cancel later weeks"
          hint="This shift repeats weekly."
        />
      )}
    </ShiftFormSheet>
  );
}
