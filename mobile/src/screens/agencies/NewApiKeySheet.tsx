import {
  apiKeyRoutes,
  newApiKeySchema,
  type CreatedApiKey,
} from '@hearthline/contracts/auth/api-keys';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { ActionButton } from '../../components/shared/ActionButton';
import { BottomSheet } from '../../components/shared/BottomSheet';
import { ButtonRow } from '../../components/shared/ButtonRow';
import { ContentCard } from '../../components/shared/ContentCard';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { useFeedback } from '../../context/feedback';
import { AppText } from '../../design-system/AppText';
import { useApiMutation } from '../../hooks/api';

function CreatedKeySheet({
  apiKey,
  onDismiss,
}: {
  apiKey: CreatedApiKey;
  onDismiss(): void;
}): ReactNode {
  const { showSuccess, showError, confirmAction } = useFeedback();
  const [isCopied, setIsCopied] = useState(false);

  async function copyKey(): Promise<void> {
    const isSaved = await setStringAsync(apiKey.key).catch(() => false);
    setIsCopied(isSaved);
    if (isSaved) showSuccess('Key copied');
    else showError('Couldn’t copy the key. Press and hold it to select it.');
  }

  async function requestDismiss(): Promise<void> {
    const isConfirmed =
      isCopied ||
      (await confirmAction({
        title: 'Close without copying?',
        message: 'This key won’t be shown again.',
        confirmLabel: 'Close',
        cancelLabel: 'Go back',
      }));
    if (isConfirmed) onDismiss();
  }

  return (
    <BottomSheet
      title="Copy your key"
      subtitle={apiKey.name}
      onDismiss={requestDismiss}
      actions={
        <ButtonRow>
          <ActionButton label="Done" variant="tonal" onPress={requestDismiss} />
          <ActionButton label="Copy key" icon="content-copy" onPress={copyKey} />
        </ButtonRow>
      }
    >
      <ContentCard>
        <AppText variant="bodyStrong" selectable>
          {apiKey.key}
        </AppText>
      </ContentCard>
      <NoticeBanner
        hue="amber"
        icon="eye-off-outline"
        message="This is the only time it’s shown. Treat it like a password."
      />
    </BottomSheet>
  );
}

export function NewApiKeySheet({ onDismiss }: { onDismiss(): void }): ReactNode {
  const [createdKey, setCreatedKey] = useState<CreatedApiKey>();
  const form = useAppForm(newApiKeySchema, { name: '' });
  const create = useApiMutation(apiKeyRoutes.createApiKey, {
    onSuccess: (apiKey) => setCreatedKey(apiKey),
    onError: form.showServerError,
  });
  const submitForm = form.handleSubmit((body) => create.submit({ body }));

  if (createdKey) return <CreatedKeySheet apiKey={createdKey} onDismiss={onDismiss} />;
  return (
    <FormSheet
      title="New API key"
      submitLabel="Create key"
      isDirty={form.formState.isDirty}
      isPending={create.isPending}
      onSubmit={submitForm}
      onDismiss={onDismiss}
    >
      <TextField
        control={form.control}
        name="name"
        label="Key name"
        placeholder="Such as Scheduling system"
        hint="The audit log shows this name for everything the key syncs."
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
