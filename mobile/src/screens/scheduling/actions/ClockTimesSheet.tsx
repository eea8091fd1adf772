import { getInstantDate, getMinuteOfDay } from '@hearthline/contracts/calendar';
import type { WallClock } from '@hearthline/contracts/fields';
import { formatTime } from '@hearthline/contracts/format';
import { shiftActionRoutes } from '@hearthline/contracts/scheduling/action-routes';
import {
  clockTimesBodySchema,
  type ClockTimesBody,
} from '@hearthline/contracts/scheduling/action-schemas';
import { toTimeOfDay } from '@hearthline/contracts/scheduling/time-of-day';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { DateTimeInput } from '../../../components/form/DateTimeField';
import { SwitchInput } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { useAppForm } from '../../../components/form/use-app-form';
import { Column, EqualColumns } from '../../../design-system/layout';
import type { ShiftSheetProps } from './shift-sheet';
import { ShiftFormSheet } from './ShiftFormSheet';

function toWallClock(instant: string): WallClock {
  return { date: getInstantDate(instant), time: toTimeOfDay(getMinuteOfDay(instant)) };
}

interface ClockFieldProps {
  control: Control<ClockTimesBody>;
  name: 'clockIn' | 'clockOut';
  label: string;
  scheduledAt: string;
}

function ClockField({ control, name, label, scheduledAt }: ClockFieldProps): ReactNode {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Column gap="xs">
      <SwitchInput
        label={label}
        hint={`Scheduled for ${formatTime(scheduledAt)}`}
        value={value !== null}
        onChange={(isOn) => onChange(isOn ? toWallClock(scheduledAt) : null)}
      />
      {value && (
        <EqualColumns gap="sm">
          <DateTimeInput
            mode="date"
            label={`${label} date`}
            value={value.date}
            onChange={(date) => onChange({ ...value, date })}
          />

          <DateTimeInput
            mode="time"
            label={`${label} time`}
            value={value.time}
            error={error?.message}
            onChange={(time) => onChange({ ...value, time })}
          />
        </EqualColumns>
      )}
    </Column>
  );
}

export function ClockTimesSheet({ shift, onDismiss }: ShiftSheetProps): ReactNode {
  const form = useAppForm(clockTimesBodySchema, {
    clockIn: toWallClock(shift.clockInAt ?? shift.start),
    clockOut: shift.clockOutAt ? toWallClock(shift.clockOutAt) : null,
    reason: '',
  });
  return (
    <ShiftFormSheet
      shift={shift}
      title="Correct clock times"
      successMessage="Clock times saved"
      route={shiftActionRoutes.correctClockTimes}
      form={form}
      buildInput={(body) => ({ params: { id: shift.id }, body })}
      onDismiss={onDismiss}
    >
      <ClockField
        control={form.control}
        name="clockIn"
        label="Clock-in"
        scheduledAt={shift.start}
      />
      <ClockField
        control={form.control}
        name="clockOut"
        label="Clock-out"
        scheduledAt={shift.end}
      />
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="Saved in the audit log with the old times."
        returnKeyType="done"
      />
    </ShiftFormSheet>
  );
}
