import { dateSchema, idSchema } from '@hearthline/contracts/fields';
import { formatCount, formatDuration } from '@hearthline/contracts/format';
import { shiftActionRoutes } from '@hearthline/contracts/scheduling/action-routes';
import { createShiftBodySchema } from '@hearthline/contracts/scheduling/action-schemas';
import { MINUTES_PER_DAY } from '@hearthline/contracts/scheduling/availability';
import { parseTimeOfDay } from '@hearthline/contracts/scheduling/time-of-day';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { FormLayout } from '../../../components/form/FormLayout';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { useAppForm } from '../../../components/form/use-app-form';
import { ClientField, EmployeeField } from '../../../components/people/PersonField';
import { ContentCard } from '../../../components/shared/ContentCard';
import { useAgencyToday, usePermission } from '../../../context/account';
import { EqualColumns } from '../../../design-system/layout';
import { useApiMutation } from '../../../hooks/api';
import { ApiError } from '../../../services/api-client';
import { AmountFields, amountFormSchema, toShiftAmount } from './AmountFields';

const REPEAT_OPTIONS = [1, 2, 4, 8, 12, 26, 52].map((weekCount) => ({
  value: String(weekCount),
  label: weekCount === 1 ? 'Does not repeat' : `Weekly for ${weekCount} weeks`,
}));

const formSchema = createShiftBodySchema
  .omit({ billRateCents: true, hourlyRateCents: true })
  .extend({ ...amountFormSchema.shape, weekCount: z.string().transform(Number) });

function describeDuration(startTime: string, endTime: string): string {
  const minuteCount = parseTimeOfDay(endTime) - parseTimeOfDay(startTime);
  return minuteCount > 0
    ? formatDuration(minuteCount)
    : `${formatDuration(minuteCount + MINUTES_PER_DAY)}, ends the next day`;
}

export function AddShiftScreen(): ReactNode {
  const params = useLocalSearchParams();
  const today = useAgencyToday();
  const canWriteAmounts = usePermission('revenue.read');
  const [needsReason, setNeedsReason] = useState(false);
  const form = useAppForm(formSchema, {
    clientId: idSchema.safeParse(params.clientId).data ?? '',
    employeeId: null,
    date: dateSchema.safeParse(params.date).data ?? today,
    startTime: '09:00',
    endTime: '13:00',
    weekCount: '1',
    rateType: 'hourly',
    amount: '',
    payerName: '',
    reason: '',
  });
  const { control } = form;
  const [startTime, endTime] = useWatch({ control, name: ['startTime', 'endTime'] });
  const create = useApiMutation(shiftActionRoutes.createShift, {
    successMessage: ({ shiftCount }) => `${formatCount(shiftCount, 'shift')} added`,
    onSuccess: ({ id }) => router.replace(`/shifts/${id}`),
    onError(error) {
      if (error instanceof ApiError && error.field === 'reason') setNeedsReason(true);
      form.showServerError(error);
    },
  });

  return (
    <FormLayout
      title="Add Shift"
      permission="shifts.manage"
      submitLabel="Add shift"
      isDirty={form.formState.isDirty}
      isPending={create.isPending}
      onSubmit={form.handleSubmit(
        ({ rateType, amount, ...fields }) =>
          create.submit({ body: { ...fields, ...toShiftAmount({ rateType, amount }) } }),
        form.showValidationError,
      )}
    >
      <ContentCard title="Who">
        <ClientField control={control} name="clientId" label="Client" />
        <EmployeeField
          control={control}
          name="employeeId"
          label="Employee"
          noneLabel="Leave open"
          hint="Leave it open to see the best matches next."
        />
        {needsReason && (
          <TextField control={control} name="reason" label="Reason" multiline autoFocus />
        )}
      </ContentCard>
      <ContentCard title="When">
        <DateTimeField control={control} name="date" label="Date" mode="date" />
        <EqualColumns gap="sm">
          <DateTimeField control={control} name="startTime" label="Start" mode="time" />

          <DateTimeField
            control={control}
            name="endTime"
            label="End"
            mode="time"
            hint={describeDuration(startTime, endTime)}
          />
        </EqualColumns>
        <SelectField control={control} name="weekCount" label="Repeat" options={REPEAT_OPTIONS} />
      </ContentCard>
      <ContentCard title="Billing" accessory="Optional">
        {canWriteAmounts && (
          <AmountFields control={control} name="amount" rateTypeName="rateType" />
        )}
        <TextField
          control={control}
          name="payerName"
          label="Payer"
          placeholder="Private pay, Medicaid…"
          autoCapitalize="words"
          returnKeyType="done"
        />
      </ContentCard>
    </FormLayout>
  );
}
