import { createTextSchema } from '@hearthline/contracts/fields';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { useAppForm } from '../../../components/form/use-app-form';

const linkSchema = z.object({
  url: createTextSchema(2000)
    .regex(/^(https?:\/\/)?[^\s/@:]+\.[^\s/@]+(\/\S*)?$/i, 'Enter a web address, such as cms.gov')
    .transform((url) =>
      /^https?:/i.test(url)
        ? url.replace(/^\w+/, (scheme) => scheme.toLowerCase())
        : `https://${url}`,
    ),
  title: createTextSchema(200),
});

interface LinkSheetProps {
  onInsert(title: string, url: string): void;
  onDismiss(): void;
}

export function LinkSheet({ onInsert, onDismiss }: LinkSheetProps): ReactNode {
  const form = useAppForm(linkSchema, { url: '', title: '' });
  const submitLink = form.handleSubmit(({ title, url }) => onInsert(title, url));
  return (
    <FormSheet
      title="Add link"
      submitLabel="Add link"
      isDirty={form.formState.isDirty}
      isPending={false}
      onSubmit={submitLink}
      onDismiss={onDismiss}
    >
      <TextField
        control={form.control}
        name="url"
        label="Web address"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('title')}
      />
      <TextField
        control={form.control}
        name="title"
        label="Text to show"
        hint="Leave empty to link the words you selected."
        returnKeyType="done"
        onSubmitEditing={() => void submitLink()}
      />
    </FormSheet>
  );
}
