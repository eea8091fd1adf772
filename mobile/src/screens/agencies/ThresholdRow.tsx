import { formatThreshold, THRESHOLD_LABELS } from '@hearthline/contracts/agencies/labels';
import { agencyRoutes } from '@hearthline/contracts/agencies/routes';
import {
  exceptionThresholdsSchema,
  type ExceptionThresholds,
} from '@hearthline/contracts/agencies/schemas';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { RecordRow } from '../../components/shared/RecordRow';
import { TintedIcon } from '../../components/shared/TintedIcon';
import type { IconName } from '../../design-system/Icon';
import { useApiMutation } from '../../hooks/api';

type ThresholdName = keyof ExceptionThresholds;

const THRESHOLD_TEXTS: Record<
  ThresholdName,
  { icon: IconName; measure: string; fieldLabel: string }
> = {
  lateClockInMinutes: {
    icon: 'clock-alert-outline',
    measure: 'After the shift’s start',
    fieldLabel: 'Minutes after the shift’s start',
  },
  missedVisitMinutes: {
    icon: 'calendar-remove-outline',
    measure: 'Without a clock-in',
    fieldLabel: 'Minutes without a clock-in',
  },
  overtimeWeeklyHours: {
    icon: 'timer-sand',
    measure: 'Per employee, per week',
    fieldLabel: 'Hours per week',
  },
  gpsMismatchFeet: {
    icon: 'map-marker-alert-outline',
    measure: 'From the client’s home',
    fieldLabel: 'Feet from the client’s home',
  },
};

/** Accepts thousands separators. Any other text gives NaN, which the threshold's schema rejects. */
function parseWholeNumber(text: string): number {
  const digits = text.trim().replace(/,(?=\d{3}\b)/g, '');
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

interface ThresholdProps {
  name: ThresholdName;
  value: number;
}

function ThresholdSheet({
  name,
  value,
  onDismiss,
}: ThresholdProps & { onDismiss(): void }): ReactNode {
  const form = useAppForm(
    z.object({
      threshold: z.string().transform(parseWholeNumber).pipe(exceptionThresholdsSchema.shape[name]),
    }),
    { threshold: String(value) },
  );
  const update = useApiMutation(agencyRoutes.updateExceptionThresholds, {
    successMessage: 'Threshold saved',
    onSuccess: onDismiss,
  });
  return (
    <FormSheet
      title={THRESHOLD_LABELS[name].label}
      subtitle="A shift past this limit gets an exception"
      isDirty={form.formState.isDirty}
      isPending={update.isPending}
      onSubmit={form.handleSubmit(({ threshold }) =>
        update.submit({ body: { [name]: threshold } }),
      )}
      onDismiss={onDismiss}
    >
      <TextField
        control={form.control}
        name="threshold"
        label={THRESHOLD_TEXTS[name].fieldLabel}
        hint="Saving rechecks every shift that isn’t processed yet."
        keyboardType="number-pad"
        autoFocus
      />
    </FormSheet>
  );
}

export function ThresholdRow({ name, value }: ThresholdProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const { icon, measure } = THRESHOLD_TEXTS[name];

  return (
    <>
      <RecordRow
        leading={<TintedIcon name={icon} />}
        title={THRESHOLD_LABELS[name].label}
        subtitle={measure}
        value={formatThreshold(name, value)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ThresholdSheet name={name} value={value} onDismiss={() => setIsEditing(false)} />
      )}
    </>
  );
}
