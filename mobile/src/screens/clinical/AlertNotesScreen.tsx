import { clinicalRoutes } from '@hearthline/contracts/clinical/routes';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordList } from '../../components/shared/RecordList';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { useAgencyToday } from '../../context/account';
import { useApiList } from '../../hooks/api';
import { NoteRow } from './NoteRow';

export function AlertNotesScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const today = useAgencyToday();
  const query = useApiList(clinicalRoutes.listNotes, { query: { alertId: id } });
  return (
    <ScreenLayout
      permission="clinical.manage"
      title="Alert Notes"
      subtitle="Every note behind this alert"
    >
      <RecordList
        query={query}
        renderRow={(note) => <NoteRow note={note} today={today} />}
        emptyState={{
          icon: 'file-check-outline',
          title: 'No notes',
          hint: 'The notes that raised this alert have since been corrected.',
        }}
      />
    </ScreenLayout>
  );
}
