import { directoryRoutes } from '@hearthline/contracts/directory/routes';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { RoundButton } from '../../components/shared/RoundButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { usePermission } from '../../context/account';
import { useApiQuery } from '../../hooks/api';
import { UpcomingShiftsCard } from '../scheduling/UpcomingShiftsCard';
import { ClientFormSheet } from './ClientFormSheet';
import { PersonCard, PersonSkeleton } from './PersonCard';
import { PersonFields } from './PersonFields';
import { getPersonTag } from './PersonRow';

export function ClientScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const canEdit = usePermission('directory.edit');
  const [isEditing, setIsEditing] = useState(false);
  const query = useApiQuery(directoryRoutes.getClient, { params: { id } });
  const isReadOnly = query.data?.syncedAt !== null;

  return (
    <ScreenLayout
      title="Client"
      permission="directory.read"
      headerActions={
        canEdit &&
        !isReadOnly && (
          <RoundButton
            icon="pencil-outline"
            label="Edit client"
            requiresConnection
            onPress={() => setIsEditing(true)}
          />
        )
      }
    >
      <ScreenScroll onRefresh={query.refetch}>
        <QueryBoundary query={query} skeleton={<PersonSkeleton />}>
          {(client) => (
            <>
              <PersonCard person={client} />
              <UpcomingShiftsCard clientId={id} />
              <PersonFields
                person={client}
                fields={[
                  { label: 'Name', value: client.name, isReadOnly },
                  { label: 'Status', value: getPersonTag(client).label, isReadOnly },
                ]}
              />
              {isEditing && (
                <ClientFormSheet client={client} onDismiss={() => setIsEditing(false)} />
              )}
            </>
          )}
        </QueryBoundary>
      </ScreenScroll>
    </ScreenLayout>
  );
}
