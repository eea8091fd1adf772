import { clinicalRoutes } from '@hearthline/contracts/clinical/routes';
import { overrideScoreBodySchema, type NoteDetail } from '@hearthline/contracts/clinical/schemas';
import type { ReactNode } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { useApiMutation } from '../../hooks/api';
import { createNumberTextSchema } from './number-text';

const formSchema = overrideScoreBodySchema.extend({
  score: createNumberTextSchema(overrideScoreBodySchema.shape.score),
});

interface OverrideScoreSheetProps {
  note: NoteDetail;
  onDismiss(): void;
}

export function OverrideScoreSheet({ note, onDismiss }: OverrideScoreSheetProps): ReactNode {
  const form = useAppForm(formSchema, { score: '', reason: '' });
  const override = useApiMutation(clinicalRoutes.overrideScore, {
    successMessage: 'Score overridden',
    onSuccess: onDismiss,
    onError: form.showServerError,
  });
  return (
    <FormSheet
      title="Override score"
      subtitle={
        note.originalScore === null
          ? 'This note has no automatic score'
          : `The original score of ${note.originalScore} stays on record`
      }
      submitLabel="Save score"
      isDirty={form.formState.isDirty}
      isPending={override.isPending}
      onSubmit={form.handleSubmit((body) => override.submit({ params: { id: note.id }, body }))}
      onDismiss={onDismiss}
    >
      <TextField
        control={form.control}
        name="score"
        label="New score"
        placeholder="0 to 100"
        keyboardType="number-pad"
        autoFocus
      />
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Why does this note deserve another score?"
        multiline
      />
    </FormSheet>
  );
}
