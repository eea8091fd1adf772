import { getInstantDate } from '@hearthline/contracts/calendar';
import { clinicalRoutes } from '@hearthline/contracts/clinical/routes';
import { createNoteBodySchema } from '@hearthline/contracts/clinical/schemas';
import { wallClockSchema } from '@hearthline/contracts/fields';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import type { z } from 'zod';
import { DateTimeField } from '../../components/form/DateTimeField';
import { DISCARD_PROMPT } from '../../components/form/discard-prompt';
import { FormLayout } from '../../components/form/FormLayout';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { ClientField, EmployeeField } from '../../components/people/PersonField';
import { ContentCard } from '../../components/shared/ContentCard';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { useAccount, useAgencyNow } from '../../context/account';
import { useFeedback } from '../../context/feedback';
import { useApiMutation } from '../../hooks/api';
import { useDraft, type Draft } from '../../hooks/draft';

const TITLE = 'New Note';

const formSchema = createNoteBodySchema.extend({ writtenAt: wallClockSchema });
type FormValues = z.input<typeof formSchema>;

function NewNoteForm({ draft, saveDraft, clearDraft }: Draft<FormValues>): ReactNode {
  const { user } = useAccount();
  const { confirmAction } = useFeedback();
  const now = useAgencyNow();
  const emptyValues = {
    clientId: '',
    employeeId: user.employeeId ?? '',
    text: '',
    writtenAt: { date: getInstantDate(now), time: now.slice(11, 16) },
  };
  const form = useAppForm(formSchema, draft ?? emptyValues);
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => type === 'change' && saveDraft(values),
      }),
    [subscribe, saveDraft],
  );

  const createNote = useApiMutation(clinicalRoutes.createNote, {
    successMessage: 'Note saved',
    onSuccess(note) {
      clearDraft();
      router.replace(`/notes/${note.id}`);
    },
    onError: form.showServerError,
  });

  async function confirmDiscard(): Promise<void> {
    if (!(await confirmAction(DISCARD_PROMPT))) return;
    form.reset(emptyValues);
    clearDraft();
  }

  return (
    <FormLayout
      title={TITLE}
      subtitle="Kept as a draft until you save"
      permission="clinical.manage"
      submitLabel="Save note"
      // Leaving loses nothing: the draft is restored next time.
      isDirty={false}
      isPending={createNote.isPending}
      onSubmit={form.handleSubmit((body) => createNote.submit({ body }), form.showValidationError)}
    >
      {draft && (
        <NoticeBanner
          hue="indigo"
          icon="file-restore-outline"
          message="Your unsaved note was restored."
          action={{ label: 'Discard', onPress: confirmDiscard }}
        />
      )}
      <ContentCard title="Visit">
        <ClientField control={form.control} name="clientId" label="Client" />
        <EmployeeField control={form.control} name="employeeId" label="Written by" />
        <DateTimeField control={form.control} name="writtenAt.date" mode="date" label="Date" />
        <DateTimeField control={form.control} name="writtenAt.time" mode="time" label="Time" />
      </ContentCard>
      <ContentCard>
        <TextField
          control={form.control}
          name="text"
          label="Note"
          placeholder="Vitals, what you found, care given, response, teaching and next visit"
          hint="The client’s name is removed before the note is scored."
          multiline
        />
      </ContentCard>
    </FormLayout>
  );
}

export function NewNoteScreen(): ReactNode {
  const draft = useDraft<FormValues>('note');
  return draft.isLoaded ? <NewNoteForm {...draft} /> : <ScreenLayout title={TITLE} />;
}
