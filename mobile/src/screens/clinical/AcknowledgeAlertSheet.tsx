import { clinicalRoutes } from '@hearthline/contracts/clinical/routes';
import {
  acknowledgeAlertBodySchema,
  type ClinicalAlert,
} from '@hearthline/contracts/clinical/schemas';
import type { ReactNode } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { useApiMutation } from '../../hooks/api';

interface AcknowledgeAlertSheetProps {
  alert: ClinicalAlert;
  onDismiss(): void;
}

export function AcknowledgeAlertSheet({ alert, onDismiss }: AcknowledgeAlertSheetProps): ReactNode {
  const form = useAppForm(acknowledgeAlertBodySchema, { actionTaken: '', falseAlarm: false });
  const acknowledge = useApiMutation(clinicalRoutes.acknowledgeAlert, {
    successMessage: 'Alert acknowledged',
    onSuccess: onDismiss,
    onError: form.showServerError,
  });
  return (
    <FormSheet
      title="Acknowledge alert"
      subtitle={`${alert.clientName} · ${alert.title}`}
      submitLabel="Acknowledge"
      isDirty={form.formState.isDirty}
      isPending={acknowledge.isPending}
      onSubmit={form.handleSubmit((body) => acknowledge.submit({ params: { id: alert.id }, body }))}
      onDismiss={onDismiss}
    >
      <TextField
        control={form.control}
        name="actionTaken"
        label="Action taken"
        placeholder="Who was called, and what was decided?"
        multiline
      />
      <SwitchField
        control={form.control}
        name="falseAlarm"
        label="False alarm"
        hint="Leaves this alert out of the care metrics"
      />
    </FormSheet>
  );
}
