import { clinicalRoutes } from '@hearthline/contracts/clinical/routes';
import { isClientRisk } from '@hearthline/contracts/clinical/rules';
import type { ClinicalAlert, NoteDetail } from '@hearthline/contracts/clinical/schemas';
import { formatDateTime, formatEmployeeName } from '@hearthline/contracts/format';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ContentCard, RowGroup } from '../../components/shared/ContentCard';
import { getVisibleData, QueryBoundary } from '../../components/shared/QueryBoundary';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { SkeletonCard, SkeletonRows } from '../../components/shared/Skeleton';
import { AppText } from '../../design-system/AppText';
import { useApiQuery } from '../../hooks/api';
import { AcknowledgeAlertSheet } from './AcknowledgeAlertSheet';
import { NoteAlertRow } from './AlertRow';
import { NoteActions } from './NoteActions';
import { NoteFindingsCard } from './NoteFindingsCard';
import { NotePeopleCard } from './NotePeopleCard';
import { NoteScoreCard } from './NoteScoreCard';
import { NoteStatusBanner } from './NoteStatusBanner';
import { NoteTextCard } from './NoteTextCard';

function NoteAlerts({ alerts }: { alerts: ClinicalAlert[] }): ReactNode {
  const [selectedAlert, setSelectedAlert] = useState<ClinicalAlert>();
  return (
    <>
      {alerts.length > 0 && (
        <RowGroup>
          {alerts.map((alert) => (
            <NoteAlertRow key={alert.id} alert={alert} onAcknowledge={setSelectedAlert} />
          ))}
        </RowGroup>
      )}
      {selectedAlert && (
        <AcknowledgeAlertSheet
          alert={selectedAlert}
          onDismiss={() => setSelectedAlert(undefined)}
        />
      )}
    </>
  );
}

function NoteContent({ note }: { note: NoteDetail }): ReactNode {
  return (
    <>
      <NoteStatusBanner note={note} />
      <NoteAlerts alerts={note.alerts.filter(({ kind }) => isClientRisk(kind))} />
      {note.score !== null && <NoteScoreCard note={note} score={note.score} />}
      <NoteTextCard note={note} />
      {note.findings.length > 0 && <NoteFindingsCard findings={note.findings} />}
      <NoteAlerts alerts={note.alerts.filter(({ kind }) => !isClientRisk(kind))} />
      <NotePeopleCard note={note} />
      {note.revisions.map(({ id, text, replacedAt }) => (
        <ContentCard
          key={id}
          title="Earlier text"
          accessory={`Until ${formatDateTime(replacedAt)}`}
          gap="sm"
        >
          <AppText color="secondary" selectable>
            {text}
          </AppText>
        </ContentCard>
      ))}
    </>
  );
}

export function NoteDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(clinicalRoutes.getNote, { params: { id } });
  const note = getVisibleData(query);
  return (
    <ScreenLayout
      permission="clinical.manage"
      title={note?.clientName ?? 'Note'}
      subtitle={note && formatEmployeeName(note.employeeName, note.employeeDiscipline)}
      actionBar={note && <NoteActions note={note} />}
    >
      <ScreenScroll onRefresh={query.refetch}>
        <QueryBoundary
          query={query}
          skeleton={
            <>
              <SkeletonCard />
              <SkeletonCard />
              <SkeletonRows rowCount={3} />
            </>
          }
        >
          {(loadedNote) => <NoteContent note={loadedNote} />}
        </QueryBoundary>
      </ScreenScroll>
    </ScreenLayout>
  );
}
