import { messagingRoutes } from '@hearthline/contracts/messaging/routes';
import { groupNameSchema, type Conversation } from '@hearthline/contracts/messaging/schemas';
import type { ReactNode } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { useApiMutation } from '../../hooks/api';

interface RenameGroupSheetProps {
  group: Conversation;
  onDismiss(): void;
}

export function RenameGroupSheet({ group, onDismiss }: RenameGroupSheetProps): ReactNode {
  const form = useAppForm(groupNameSchema, { name: group.title });
  const rename = useApiMutation(messagingRoutes.renameGroup, {
    successMessage: 'Group renamed',
    onSuccess: onDismiss,
    onError: form.showServerError,
  });
  const submitForm = form.handleSubmit((body) => rename.submit({ params: { id: group.id }, body }));
  return (
    <FormSheet
      title="Rename group"
      isDirty={form.formState.isDirty}
      isPending={rename.isPending}
      onSubmit={submitForm}
      onDismiss={onDismiss}
    >
      <TextField
        control={form.control}
        name="name"
        label="Group name"
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </FormSheet>
  );
}
