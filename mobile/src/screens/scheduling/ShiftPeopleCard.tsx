import { describeAssignee } from '@hearthline/contracts/scheduling/labels';
import type { ShiftDetail } from '@hearthline/contracts/scheduling/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/shared/ContentCard';
import { InitialsAvatar } from '../../components/shared/InitialsAvatar';
import { RecordRow } from '../../components/shared/RecordRow';
import { RoundButton } from '../../components/shared/RoundButton';
import { useIsNarrow } from '../../design-system/layout';
import { usePhoneCall } from '../../hooks/phone-call';

export function ShiftPeopleCard({ shift }: { shift: ShiftDetail }): ReactNode {
  const { clientName, employeeName, employeePhone } = shift;
  const isNarrow = useIsNarrow();
  const placeCall = usePhoneCall();
  return (
    <RowGroup>
      <RecordRow
        leading={<InitialsAvatar name={clientName} />}
        title={clientName}
        subtitle="Client"
        onPress={() => router.push(`/clients/${shift.clientId}`)}
      />
      {employeeName ? (
        <RecordRow
          leading={<InitialsAvatar name={employeeName} />}
          title={describeAssignee(shift)}
          onPress={() => router.push(`/employees/${shift.employeeId}`)}
          subtitle={employeePhone && !isNarrow ? `Employee · ${employeePhone}` : 'Employee'}
          action={
            employeePhone ? (
              <RoundButton
                variant="tonal"
                icon="phone-outline"
                label={`Call ${employeeName}`}
                onPress={() => placeCall(employeePhone)}
              />
            ) : null
          }
        />
      ) : null}
    </RowGroup>
  );
}
