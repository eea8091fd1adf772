import { credentialRoutes } from '@hearthline/contracts/credentials/routes';
import { MAX_PAGE_SIZE } from '@hearthline/contracts/fields';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/shared/ContentCard';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { RecordRow } from '../../components/shared/RecordRow';
import { RowButton } from '../../components/shared/RowButton';
import { Section } from '../../components/shared/Section';
import { SkeletonRows } from '../../components/shared/Skeleton';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { useApiList } from '../../hooks/api';
import { CREDENTIAL_ICON } from './credential-labels';
import { CredentialRow } from './CredentialRow';

/** The credentials section of an employee's page. */
export function EmployeeCredentialsCard({ employeeId }: { employeeId: string }): ReactNode {
  const query = useApiList(credentialRoutes.listCredentials, {
    query: { employeeId, limit: MAX_PAGE_SIZE },
  });
  return (
    <Section
      title="Credentials"
      accessory={
        <RowButton
          label="Add"
          accessibilityLabel="Add credential"
          requiresConnection
          onPress={() => router.push(`/credentials/new?employeeId=${employeeId}`)}
        />
      }
    >
      <QueryBoundary isCompact query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {(credentials) => (
          <RowGroup>
            {credentials.length === 0 && (
              <RecordRow
                leading={<TintedIcon name={CREDENTIAL_ICON} hue="slate" />}
                title="No credentials on file"
                subtitle="Add one to get alerts before it expires."
              />
            )}
            {credentials.map((credential) => (
              <CredentialRow key={credential.id} credential={credential} />
            ))}
          </RowGroup>
        )}
      </QueryBoundary>
    </Section>
  );
}
