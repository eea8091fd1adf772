import { directoryRoutes } from '@hearthline/contracts/directory/routes';
import { clientBodySchema, type Client } from '@hearthline/contracts/directory/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { useApiMutation } from '../../hooks/api';

const STATUS_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'discharged', label: 'Discharged' },
];

interface ClientFormSheetProps {
  /** Absent for a new client. */
  client?: Client;
  onDismiss(): void;
}

export function ClientFormSheet({ client, onDismiss }: ClientFormSheetProps): ReactNode {
  const form = useAppForm(clientBodySchema, {
    name: client?.name ?? '',
    status: client?.status ?? 'active',
  });
  const create = useApiMutation(directoryRoutes.createClient, {
    successMessage: 'Client added',
    onSuccess({ id }) {
      onDismiss();
      router.push(`/clients/${id}`);
    },
    onError: form.showServerError,
  });
  const update = useApiMutation(directoryRoutes.updateClient, {
    successMessage: 'Client saved',
    onSuccess: onDismiss,
    onError: form.showServerError,
  });
  const submitForm = form.handleSubmit((body) =>
    client ? update.submit({ params: { id: client.id }, body }) : create.submit({ body }),
  );

  return (
    <FormSheet
      title={client ? 'Edit client' : 'Add client'}
      subtitle={client ? undefined : 'For someone who isn’t in your agency’s system'}
      isDirty={form.formState.isDirty}
      isPending={create.isPending || update.isPending}
      onSubmit={submitForm}
      onDismiss={onDismiss}
    >
      <TextField
        control={form.control}
        name="name"
        label="Full name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!client}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      {client && (
        <SelectField control={form.control} name="status" label="Status" options={STATUS_OPTIONS} />
      )}
    </FormSheet>
  );
}
