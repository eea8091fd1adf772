import { shiftActionRoutes } from '@hearthline/contracts/scheduling/action-routes';
import { reasonBodySchema } from '@hearthline/contracts/scheduling/action-schemas';
import type { ReactNode } from 'react';
import { TextField } from '../../../components/form/TextField';
import { useAppForm } from '../../../components/form/use-app-form';
import type { ShiftSheetProps } from './shift-sheet';
import { ShiftFormSheet } from './ShiftFormSheet';

export function ReopenSheet({ shift, onDismiss }: ShiftSheetProps): ReactNode {
  const form = useAppForm(reasonBodySchema, { reason: '' });
  return (
    <ShiftFormSheet
      shift={shift}
      title="Reopen this shift?"
      submitLabel="Reopen"
      successMessage="Shift reopened"
      route={shiftActionRoutes.reopenShift}
      form={form}
      buildInput={(body) => ({ params: { id: shift.id }, body })}
      onDismiss={onDismiss}
    >
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="The shift leaves revenue until it’s processed again."
        multiline
        autoFocus
      />
    </ShiftFormSheet>
  );
}
