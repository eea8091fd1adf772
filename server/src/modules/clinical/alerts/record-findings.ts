import { randomUUID } from 'node:crypto';
import type { AlertKind } from '@hearthline/contracts/clinical/rules';
import { subHours } from 'date-fns';
import { groupBy } from '../../../infrastructure/collections';
import type { AgencyContext } from '../../../infrastructure/context';
import { upsertRows } from '../../../infrastructure/database/bulk-upsert';
import { matchAnyId } from '../../../infrastructure/database/expressions';
import { acquireAgencyLock } from '../../../infrastructure/database/locks';
import { publishChange } from '../../../infrastructure/realtime/changes';
import { recordAuditEvents } from '../../audit/service';
import type { Finding } from '../risks/finding';
import {
  loadFindings,
  saveFindings,
  type NoteFinding,
  type StoredFinding,
} from './stored-findings';

const MAX_ALERT_AGE_HOURS = 14 * 24;

interface OpenAlert extends NoteFinding {
  id: string;
  createdAt: string | Date;
}

interface FindingChanges {
  /** Findings that have just opened or joined an alert. */
  raisedFindings: NoteFinding[];
  /** The alerts that the replaced findings belonged to. */
  previousAlertIds: string[];
}

/** Take it after any lock on a note. */
export function lockAgencyAlerts(context: AgencyContext): Promise<void> {
  return acquireAgencyLock(context, 'clinical_alerts');
}

/** Findings with the same key share one open alert. */
function getAlertKey({ clientId, finding }: NoteFinding): string {
  return `${clientId} ${finding.kind} ${finding.medication?.name ?? ''}`;
}

async function loadOpenAlerts(
  { database, cipher }: AgencyContext,
  clientIds: string[],
): Promise<Map<string, OpenAlert>> {
  const rows = await database
    .selectFrom('clinicalAlerts')
    .select(['id', 'clientId', 'noteId', 'noteWrittenAt as writtenAt', 'finding', 'createdAt'])
    .where('closedAt', 'is', null)
    .where(matchAnyId('clientId', [...new Set(clientIds)]))
    .execute();
  const alerts = rows.map((row) => ({ ...row, finding: cipher.decryptJson<Finding>(row.finding) }));
  return new Map(alerts.map((alert) => [getAlertKey(alert), alert]));
}

/** Opens or joins an alert for each finding, and returns the alerts' ids by key. An alert shows its latest note. */
async function raiseAlerts(
  context: AgencyContext,
  findings: NoteFinding[],
): Promise<Map<string, string>> {
  const openAlerts = await loadOpenAlerts(
    context,
    findings.map(({ clientId }) => clientId),
  );
  const raisedAlerts = new Map<string, OpenAlert>();
  for (const finding of findings) {
    const key = getAlertKey(finding);
    const alert = raisedAlerts.get(key) ??
      openAlerts.get(key) ?? { ...finding, id: randomUUID(), createdAt: context.now };
    const isLatest = Date.parse(finding.writtenAt) >= Date.parse(alert.writtenAt);
    raisedAlerts.set(key, isLatest ? { ...alert, ...finding } : alert);
  }

  await upsertRows(context, 'clinicalAlerts', [...raisedAlerts.values()], (alert) => ({
    id: alert.id,
    clientId: alert.clientId,
    severity: alert.finding.severity,
    finding: context.cipher.encryptJson(alert.finding),
    noteId: alert.noteId,
    noteWrittenAt: alert.writtenAt,
    createdAt: alert.createdAt,
  }));
  await recordAuditEvents(
    context,
    [...raisedAlerts].map(([key, { id, clientId }]) => ({
      action: openAlerts.has(key) ? 'update' : 'create',
      entity: 'clinical_alert',
      entityId: id,
      details: { clientId },
    })),
  );
  return new Map([...raisedAlerts].map(([key, { id }]) => [key, id]));
}

/**
 * Replaces the notes' findings of `kinds`. A finding that a note already had keeps its alert, even
 * an acknowledged one, so a changed note raises nothing twice.
 */
export async function replaceFindings(
  context: AgencyContext,
  noteIds: string[],
  kinds: readonly AlertKind[],
  findings: NoteFinding[],
): Promise<FindingChanges> {
  const previousFindings = (await loadFindings(context, 'noteId', noteIds)).filter(({ finding }) =>
    kinds.includes(finding.kind),
  );
  if (findings.length + previousFindings.length === 0)
    return { raisedFindings: [], previousAlertIds: [] };

  const previousByNoteId = groupBy(previousFindings, ({ noteId }) => noteId);
  const findPrevious = (finding: NoteFinding): StoredFinding | undefined =>
    previousByNoteId
      .get(finding.noteId)
      ?.find((previous) => getAlertKey(previous) === getAlertKey(finding));
  const oldestAlertTime = subHours(context.now, MAX_ALERT_AGE_HOURS);
  const raisedFindings = new Set(
    findings.filter(
      (finding) =>
        !findPrevious(finding)?.alertId && new Date(finding.writtenAt) >= oldestAlertTime,
    ),
  );

  // Findings without an alert, which is most of an imported history, are saved before the lock is
  // taken, so that a note saved meanwhile does not wait for them.
  const hasAlert = (finding: NoteFinding): boolean =>
    raisedFindings.has(finding) || Boolean(findPrevious(finding)?.alertId);
  await saveFindings(
    context,
    findings.filter((finding) => !hasAlert(finding)),
    () => null,
  );

  await lockAgencyAlerts(context);
  const alertIdsByKey = await raiseAlerts(context, [...raisedFindings]);
  await context.database
    .deleteFrom('noteFindings')
    .where(
      matchAnyId(
        'id',
        previousFindings.map(({ id }) => id),
      ),
    )
    .execute();
  await saveFindings(
    context,
    findings.filter(hasAlert),
    (finding) => findPrevious(finding)?.alertId ?? alertIdsByKey.get(getAlertKey(finding)) ?? null,
  );
  publishChange(context, 'clinicalAlerts');
  return {
    raisedFindings: [...raisedFindings],
    previousAlertIds: [...new Set(previousFindings.flatMap(({ alertId }) => alertId ?? []))],
  };
}
