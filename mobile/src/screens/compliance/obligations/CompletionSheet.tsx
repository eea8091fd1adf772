import { obligationRoutes } from '@hearthline/contracts/compliance/obligation-routes';
import {
  completionBodySchema,
  type Obligation,
} from '@hearthline/contracts/compliance/obligation-schemas';
import { useState, type ReactNode } from 'react';
import { AttachmentField } from '../../../components/files/AttachmentField';
import { useAttachment } from '../../../components/files/use-attachment';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { useAppForm } from '../../../components/form/use-app-form';
import { useAgencyToday } from '../../../context/account';
import { useApiMutation } from '../../../hooks/api';

export interface ObligationSheetProps {
  obligation: Obligation;
  onDismiss(): void;
}

/** Marks an obligation done, or edits the evidence of one that is. */
export function CompletionSheet({ obligation, onDismiss }: ObligationSheetProps): ReactNode {
  const today = useAgencyToday();
  // Fixed on mount, so that a completion from another phone cannot turn this into an overwrite.
  const [isEditingEvidence] = useState(obligation.status === 'done');
  const form = useAppForm(completionBodySchema, {
    completedOn: today,
    evidenceNote: obligation.evidenceNote ?? '',
    evidenceUrl: obligation.evidenceFile?.url ?? null,
  });
  const evidence = useAttachment(
    { control: form.control, name: 'evidenceUrl' },
    obligation.evidenceFile,
  );
  const save = useApiMutation(
    isEditingEvidence ? obligationRoutes.updateEvidence : obligationRoutes.completeObligation,
    {
      successMessage: isEditingEvidence ? 'Evidence saved' : 'Marked done',
      onSuccess: onDismiss,
      onError: form.showServerError,
    },
  );

  return (
    <FormSheet
      title={isEditingEvidence ? 'Evidence' : 'Mark done'}
      subtitle={obligation.title}
      submitLabel={isEditingEvidence ? 'Save' : 'Save as done'}
      isDirty={form.formState.isDirty}
      isPending={save.isPending}
      onSubmit={form.handleSubmit((body) => save.submit({ params: { id: obligation.id }, body }))}
      onDismiss={onDismiss}
    >
      {!isEditingEvidence && (
        <DateTimeField control={form.control} name="completedOn" mode="date" label="Completed on" />
      )}
      <TextField
        control={form.control}
        name="evidenceNote"
        label="Note (optional)"
        placeholder="What was done, and who took part?"
        multiline
      />
      <AttachmentField label="Proof (optional)" attachment={evidence} />
    </FormSheet>
  );
}
