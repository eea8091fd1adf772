import type { NoteDetail } from '@hearthline/contracts/clinical/schemas';
import { formatEmployeeName } from '@hearthline/contracts/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/shared/ContentCard';
import { InitialsAvatar } from '../../components/shared/InitialsAvatar';
import { RecordRow } from '../../components/shared/RecordRow';
import { RowButton } from '../../components/shared/RowButton';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { useAccount } from '../../context/account';

export function NotePeopleCard({ note }: { note: NoteDetail }): ReactNode {
  const { user } = useAccount();
  const canMessage = note.authorUserId !== null && note.authorUserId !== user.id;
  return (
    <RowGroup>
      <RecordRow
        leading={<InitialsAvatar name={note.employeeName} />}
        title={formatEmployeeName(note.employeeName, note.employeeDiscipline)}
        subtitle={note.authorUserId ? 'Author' : 'Author · no Hearthline account'}
        onPress={() => router.push(`/employees/${note.employeeId}`)}
        action={
          canMessage && (
            <RowButton
              label="Message"
              accessibilityLabel={`Message ${note.employeeName}`}
              onPress={() => router.push(`/conversations/new?userId=${note.authorUserId}`)}
            />
          )
        }
      />
      <RecordRow
        leading={<InitialsAvatar name={note.clientName} />}
        title={note.clientName}
        subtitle="Client"
        onPress={() => router.push(`/clients/${note.clientId}`)}
      />
      <RecordRow
        leading={<TintedIcon name="heart-pulse" />}
        title="Vital sign limits"
        subtitle="For this client"
        onPress={() => router.push(`/vital-limits/edit?clientId=${note.clientId}`)}
      />
    </RowGroup>
  );
}
