import { directoryRoutes } from '@hearthline/contracts/directory/routes';
import type { EmployeeDetail } from '@hearthline/contracts/directory/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/shared/ActionButton';
import { ButtonRow } from '../../components/shared/ButtonRow';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { RoundButton } from '../../components/shared/RoundButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { useAccount, usePermission } from '../../context/account';
import { AppText } from '../../design-system/AppText';
import { Column } from '../../design-system/layout';
import { useApiQuery } from '../../hooks/api';
import { usePhoneCall } from '../../hooks/phone-call';
import { EmployeeCredentialsCard } from '../credentials/EmployeeCredentialsCard';
import { AvailabilityCard } from '../scheduling/AvailabilityCard';
import { UpcomingShiftsCard } from '../scheduling/UpcomingShiftsCard';
import { PersonCard, PersonSkeleton } from './PersonCard';
import { PersonFields } from './PersonFields';
import { getPersonTag } from './PersonRow';

const FIELD_LABELS = [
  ['name', 'Name'],
  ['discipline', 'Discipline'],
  ['phone', 'Phone'],
  ['email', 'Email'],
  ['active', 'Status'],
] as const;

function ContactActions({ employee: { phone, userId } }: { employee: EmployeeDetail }): ReactNode {
  const placeCall = usePhoneCall();
  const hints = [
    !phone && 'No phone number on file.',
    !userId && 'No Hearthline account to message.',
  ];
  return (
    <Column gap="sm">
      <ButtonRow>
        <ActionButton
          label="Call"
          icon="phone-outline"
          variant="tonal"
          disabled={!phone}
          onPress={() => phone && placeCall(phone)}
        />
        <ActionButton
          label="Message"
          icon="message-text-outline"
          variant="tonal"
          disabled={!userId}
          onPress={() => router.push(`/conversations/new?userId=${userId}`)}
        />
      </ButtonRow>
      {hints.some(Boolean) && (
        <AppText variant="caption" color="secondary" align="center">
          {hints.filter(Boolean).join(' ')}
        </AppText>
      )}
    </Column>
  );
}

export function EmployeeScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOwnPage = useAccount().user.employeeId === id;
  const canEdit = usePermission('directory.edit');
  const canManageCredentials = usePermission('credentials.manage');
  const query = useApiQuery(directoryRoutes.getEmployee, { params: { id } });
  const hasEditableField = query.data && query.data.readOnlyFields.length < FIELD_LABELS.length;

  return (
    <ScreenLayout
      title="Employee"
      permission="directory.read"
      headerActions={
        canEdit &&
        hasEditableField && (
          <RoundButton
            icon="pencil-outline"
            label="Edit employee"
            requiresConnection
            onPress={() => router.push(`/employees/${id}/edit`)}
          />
        )
      }
    >
      <ScreenScroll onRefresh={query.refetch}>
        <QueryBoundary query={query} skeleton={<PersonSkeleton />}>
          {(employee) => (
            <>
              <PersonCard person={employee}>
                {!isOwnPage && <ContactActions employee={employee} />}
              </PersonCard>
              {(canManageCredentials || isOwnPage) && <EmployeeCredentialsCard employeeId={id} />}
              <UpcomingShiftsCard employeeId={id} />
              <AvailabilityCard employeeId={id} />
              <PersonFields
                person={employee}
                fields={FIELD_LABELS.map(([field, label]) => ({
                  label,
                  value: field === 'active' ? getPersonTag(employee).label : employee[field],
                  isReadOnly: employee.readOnlyFields.includes(field),
                }))}
              />
            </>
          )}
        </QueryBoundary>
      </ScreenScroll>
    </ScreenLayout>
  );
}
