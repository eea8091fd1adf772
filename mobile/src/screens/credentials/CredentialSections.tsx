import type { CredentialDetail } from '@hearthline/contracts/credentials/schemas';
import {
  formatDate,
  formatEmployeeName,
  formatNumber,
  formatRelativeDate,
  formatTimeRange,
} from '@hearthline/contracts/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AttachmentView } from '../../components/files/AttachmentView';
import { ContentCard, RowGroup } from '../../components/shared/ContentCard';
import { DetailRow } from '../../components/shared/DetailRow';
import { InitialsAvatar } from '../../components/shared/InitialsAvatar';
import { RecordRow } from '../../components/shared/RecordRow';
import { Section } from '../../components/shared/Section';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { useAgencyToday, usePermission } from '../../context/account';
import { STATUS_HUES } from '../../design-system/status-hues';
import { CredentialRow } from './CredentialRow';

/** Everything on a credential's page below its summary. */
export function CredentialSections({ credential }: { credential: CredentialDetail }): ReactNode {
  const today = useAgencyToday();
  const canManage = usePermission('credentials.manage');
  const {
    employeeName,
    number,
    issuedOn,
    document,
    affectedShifts,
    affectedShiftCount = 0,
    history,
  } = credential;
  return (
    <>
      <RowGroup>
        {canManage && (
          <RecordRow
            leading={<InitialsAvatar name={employeeName} hue="indigo" />}
            title={formatEmployeeName(employeeName, credential.employeeDiscipline)}
            onPress={() => router.push(`/employees/${credential.employeeId}`)}
          />
        )}
        {number ? <DetailRow label="Number" value={number} /> : null}
        {issuedOn ? <DetailRow label="Issue date" value={formatDate(issuedOn)} /> : null}
        <DetailRow label="Expiry date" value={formatDate(credential.expiresOn)} />
        {!document && <DetailRow label="Document" value="None attached" valueColor="secondary" />}
      </RowGroup>
      {document && (
        <ContentCard title="Document">
          <AttachmentView file={document} />
        </ContentCard>
      )}
      {affectedShifts.length > 0 && (
        <Section
          title="Affected shifts"
          accessory={
            affectedShiftCount > affectedShifts.length
              ? `Next ${affectedShifts.length} of ${formatNumber(affectedShiftCount)}`
              : 'After the expiry date'
          }
        >
          <RowGroup>
            {affectedShifts.map(({ id, clientName, start, end }) => (
              <RecordRow
                key={id}
                leading={
                  <TintedIcon name="calendar-alert-outline" hue={STATUS_HUES[credential.status]} />
                }
                title={clientName}
                subtitle={`${formatRelativeDate(start, today)} · ${formatTimeRange(start, end)}`}
                onPress={() => router.push(`/shifts/${id}`)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {history.length > 0 && (
        <Section title="Renewal history">
          <RowGroup>
            {history.map((other) => (
              <CredentialRow key={other.id} credential={other} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
