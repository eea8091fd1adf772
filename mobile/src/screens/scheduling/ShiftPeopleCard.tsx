import { formatEmployeeName } from '@hearthline/contracts/format';
import type { ShiftDetail } from '@hearthline/contracts/scheduling/schemas';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/shared/ContentCard';
import { InitialsAvatar } from '../../components/shared/InitialsAvatar';
import { RecordRow } from '../../components/shared/RecordRow';
import { RoundButton } from '../../components/shared/RoundButton';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { STATUS_HUES } from '../../design-system/status-hues';
import { usePhoneCall } from '../../hooks/phone-call';

export function ShiftPeopleCard({ shift }: { shift: ShiftDetail }): ReactNode {
  const { clientName, employeeName, employeeDiscipline, employeePhone } = shift;
  const placeCall = usePhoneCall();
  return (
    <RowGroup>
      <RecordRow
        leading={<InitialsAvatar name={clientName} />}
        title={clientName}
        subtitle="Client"
      />
      {employeeName ? (
        <RecordRow
          leading={<InitialsAvatar name={employeeName} />}
          title={formatEmployeeName(employeeName, employeeDiscipline)}
          subtitle={employeePhone ? `Employee · ${employeePhone}` : 'Employee'}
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
      ) : (
        <RecordRow
          leading={<TintedIcon name="account-question-outline" hue={STATUS_HUES[shift.status]} />}
          title="Unassigned"
          subtitle="No employee on this shift"
        />
      )}
    </RowGroup>
  );
}
