import type { ApiKey } from '@hearthline/contracts/auth/api-keys';
import { useState, type ReactNode } from 'react';
import { RowGroup } from '../../components/shared/ContentCard';
import { RecordRow } from '../../components/shared/RecordRow';
import { RowButton } from '../../components/shared/RowButton';
import { SectionHeading } from '../../components/shared/SectionHeading';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { AppText } from '../../design-system/AppText';
import { Column } from '../../design-system/layout';
import { ApiKeyRow } from './ApiKeyRow';
import { NewApiKeySheet } from './NewApiKeySheet';

export function ApiKeySection({ apiKeys }: { apiKeys: ApiKey[] }): ReactNode {
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <Column>
        <SectionHeading
          title="API keys"
          accessory={
            <RowButton label="New key" requiresConnection onPress={() => setIsCreating(true)} />
          }
        />
        <AppText variant="label" color="secondary">
          A key lets another system send people, shifts and notes to Hearthline. It can’t open your
          records.
        </AppText>
      </Column>
      <RowGroup>
        {apiKeys.map((apiKey) => (
          <ApiKeyRow key={apiKey.id} apiKey={apiKey} />
        ))}
        {apiKeys.length === 0 && (
          <RecordRow
            leading={<TintedIcon name="key-outline" hue="slate" />}
            title="No keys yet"
            subtitle="Create one for each system that syncs."
          />
        )}
      </RowGroup>
      {isCreating && <NewApiKeySheet onDismiss={() => setIsCreating(false)} />}
    </>
  );
}
