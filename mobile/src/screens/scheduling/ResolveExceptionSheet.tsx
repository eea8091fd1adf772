import { describeException } from '@hearthline/contracts/scheduling/labels';
import { schedulingRoutes } from '@hearthline/contracts/scheduling/routes';
import {
  resolveExceptionBodySchema,
  type ShiftException,
} from '@hearthline/contracts/scheduling/schemas';
import type { ReactNode } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { useApiMutation } from '../../hooks/api';

interface ResolveExceptionSheetProps {
  exception: ShiftException;
  onDismiss(): void;
}

export function ResolveExceptionSheet({
  exception,
  onDismiss,
}: ResolveExceptionSheetProps): ReactNode {
  const form = useAppForm(resolveExceptionBodySchema, { note: '' });
  const resolve = useApiMutation(schedulingRoutes.resolveException, {
    successMessage: 'Exception resolved',
    onSuccess: onDismiss,
    onError: form.showServerError,
  });
  return (
    <FormSheet
      title="Resolve exception"
      subtitle={describeException(exception)}
      submitLabel="Mark resolved"
      isDirty={form.formState.isDirty}
      isPending={resolve.isPending}
      onSubmit={form.handleSubmit((body) => resolve.submit({ params: { id: exception.id }, body }))}
      onDismiss={onDismiss}
    >
      <TextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="What happened, and what was done?"
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
