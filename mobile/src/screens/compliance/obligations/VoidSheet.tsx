import { obligationRoutes } from '@hearthline/contracts/compliance/obligation-routes';
import { voidBodySchema } from '@hearthline/contracts/compliance/obligation-schemas';
import type { ReactNode } from 'react';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { useAppForm } from '../../../components/form/use-app-form';
import { AppText } from '../../../design-system/AppText';
import { useApiMutation } from '../../../hooks/api';
import type { ObligationSheetProps } from './CompletionSheet';

export function VoidSheet({ obligation, onDismiss }: ObligationSheetProps): ReactNode {
  const form = useAppForm(voidBodySchema, { reason: '' });
  const voidObligation = useApiMutation(obligationRoutes.voidObligation, {
    successMessage: 'Obligation voided',
    onSuccess: onDismiss,
    onError: form.showServerError,
  });
  const endsSeries = obligation.recurrence !== 'none' && !obligation.nextId;
  return (
    <FormSheet
      title="Void obligation"
      subtitle={obligation.title}
      submitLabel="Void obligation"
      isDestructive
      isDirty={form.formState.isDirty}
      isPending={voidObligation.isPending}
      onSubmit={form.handleSubmit((body) =>
        voidObligation.submit({ params: { id: obligation.id }, body }),
      )}
      onDismiss={onDismiss}
    >
      <AppText color="secondary">
        {`It leaves the score and the survey binder${endsSeries ? ', and stops repeating' : ''}. This can’t be undone.`}
      </AppText>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="Kept in the audit log"
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
