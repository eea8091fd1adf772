import { PASSING_SCORE } from '@hearthline/contracts/clinical/rules';
import type { AgencyContext } from '../../../infrastructure/context';
import { upsertRows } from '../../../infrastructure/database/bulk-upsert';
import { matchAnyId } from '../../../infrastructure/database/expressions';
import { recordAuditEvents } from '../../audit/service';
import { replaceFindings } from './record-findings';
import { loadFindings, type NoteFinding } from './stored-findings';

interface ScoredNote {
  id: string;
  clientId: string;
  writtenAt: string;
  score: number;
  /** The note's main finding, or the reason for its override. */
  reason: string | undefined;
}

function createLowScoreFinding({
  id,
  clientId,
  writtenAt,
  score,
  reason,
}: ScoredNote): NoteFinding {
  const title = `Note scored ${score} of 100`;
  const detail = reason ?? `Below the passing score of ${PASSING_SCORE}`;
  return {
    noteId: id,
    clientId,
    writtenAt,
    finding: { kind: 'low_note_score', severity: 'medium', title, detail, spans: [] },
  };
}

/** Makes each open alert show its latest low note, or closes it when none is left. */
async function refreshAlerts(context: AgencyContext, alertIds: string[]): Promise<void> {
  const alerts = await context.database
    .selectFrom('clinicalAlerts')
    .select([
      'id',
      'clientId',
      'severity',
      'finding',
      'noteId',
      'noteWrittenAt',
      'createdAt',
      'closedAt',
    ])
    .where(matchAnyId('id', alertIds))
    .where('closedAt', 'is', null)
    .execute();
  const findings = await loadFindings(context, 'alertId', alertIds);
  const latestByAlertId = new Map(findings.map((finding) => [finding.alertId, finding]));
  await upsertRows(context, 'clinicalAlerts', alerts, (alert) => {
    const latest = latestByAlertId.get(alert.id);
    if (!latest) return { ...alert, closedAt: context.now };
    return {
      ...alert,
      finding: context.cipher.encryptJson(latest.finding),
      noteId: latest.noteId,
      noteWrittenAt: latest.writtenAt,
    };
  });

  const closedAlerts = alerts.filter(({ id }) => !latestByAlertId.has(id));
  await recordAuditEvents(
    context,
    closedAlerts.map(({ id, clientId }) => ({
      action: 'resolve',
      entity: 'clinical_alert',
      entityId: id,
      details: { clientId },
    })),
  );
}

/** Call whenever a note's score changes, by a scorer or by an override. */
export async function updateLowScoreAlerts(
  context: AgencyContext,
  notes: ScoredNote[],
): Promise<void> {
  const findings = notes.filter(({ score }) => score < PASSING_SCORE).map(createLowScoreFinding);
  const { previousAlertIds } = await replaceFindings(
    context,
    notes.map(({ id }) => id),
    ['low_note_score'],
    findings,
  );
  if (previousAlertIds.length > 0) await refreshAlerts(context, previousAlertIds);
}
