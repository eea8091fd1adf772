import { apiKeyRoutes, type ApiKey } from '@hearthline/contracts/auth/api-keys';
import { formatDateTime } from '@hearthline/contracts/format';
import type { ReactNode } from 'react';
import { RecordRow } from '../../components/shared/RecordRow';
import { RowButton } from '../../components/shared/RowButton';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { useFeedback } from '../../context/feedback';
import { AppText } from '../../design-system/AppText';
import { useIsNarrow } from '../../design-system/layout';
import { useApiMutation } from '../../hooks/api';

export function ApiKeyRow({ apiKey }: { apiKey: ApiKey }): ReactNode {
  const { confirmAction } = useFeedback();
  const isNarrow = useIsNarrow();
  const revoke = useApiMutation(apiKeyRoutes.revokeApiKey, { successMessage: 'API key revoked' });

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Revoke “${apiKey.name}”?`,
      message: 'The system that uses this key will stop syncing right away. This can’t be undone.',
      confirmLabel: 'Revoke key',
      isDestructive: true,
    });
    if (isConfirmed) revoke.submit({ params: { id: apiKey.id } });
  }

  return (
    <RecordRow
      leading={!isNarrow && <TintedIcon name="key-outline" />}
      title={apiKey.name}
      subtitle={`Ends in ${apiKey.keySuffix}`}
      action={
        <RowButton
          label="Revoke"
          accessibilityLabel={`Revoke ${apiKey.name}`}
          hue="red"
          requiresConnection
          isPending={revoke.isPending}
          onPress={confirmRevocation}
        />
      }
    >
      <AppText variant="label" color="secondary">
        {apiKey.lastUsedAt ? `Used ${formatDateTime(apiKey.lastUsedAt)}` : 'Never used'}
      </AppText>
    </RecordRow>
  );
}
