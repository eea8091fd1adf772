import { metricTargetBodySchema, type CareMetric } from '@hearthline/contracts/clinical/metrics';
import { clinicalRoutes } from '@hearthline/contracts/clinical/routes';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { useApiMutation } from '../../hooks/api';
import { createNumberTextSchema } from './number-text';

const formSchema = z.object({
  target: createNumberTextSchema(metricTargetBodySchema.shape.target),
});

interface MetricTargetSheetProps {
  metric: CareMetric;
  onDismiss(): void;
}

export function MetricTargetSheet({ metric, onDismiss }: MetricTargetSheetProps): ReactNode {
  const form = useAppForm(formSchema, { target: String(metric.target) });
  const setTarget = useApiMutation(clinicalRoutes.setMetricTarget, {
    successMessage: 'Target saved',
    onSuccess: onDismiss,
    onError: form.showServerError,
  });
  const submitForm = form.handleSubmit((body) =>
    setTarget.submit({ params: { key: metric.key }, body }),
  );
  return (
    <FormSheet
      title="Set target"
      subtitle={metric.label}
      isDirty={form.formState.isDirty}
      isPending={setTarget.isPending}
      onSubmit={submitForm}
      onDismiss={onDismiss}
    >
      <TextField
        control={form.control}
        name="target"
        label={`Target (${metric.unit})`}
        hint={`A week is on target at this value or ${metric.direction === 'higher_is_better' ? 'above' : 'below'}.`}
        keyboardType="decimal-pad"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
        autoFocus
      />
    </FormSheet>
  );
}
