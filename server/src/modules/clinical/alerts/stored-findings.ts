import { randomUUID } from 'node:crypto';
import type { AgencyContext } from '../../../infrastructure/context';
import { upsertRows } from '../../../infrastructure/database/bulk-upsert';
import { matchAnyId } from '../../../infrastructure/database/expressions';
import type { Finding } from '../risks/finding';

export interface NoteFinding {
  noteId: string;
  clientId: string;
  writtenAt: string;
  finding: Finding;
}

export interface StoredFinding extends NoteFinding {
  id: string;
  alertId: string | null;
}

/** Oldest note first. */
export async function loadFindings(
  { database, cipher }: AgencyContext,
  column: 'noteId' | 'alertId',
  ids: string[],
): Promise<StoredFinding[]> {
  const rows = await database
    .selectFrom('noteFindings')
    .select(['id', 'noteId', 'clientId', 'writtenAt', 'finding', 'alertId'])
    .where(matchAnyId(column, ids))
    .orderBy('writtenAt')
    .execute();
  return rows.map((row) => ({ ...row, finding: cipher.decryptJson<Finding>(row.finding) }));
}

export function saveFindings(
  context: AgencyContext,
  findings: NoteFinding[],
  getAlertId: (finding: NoteFinding) => string | null,
): Promise<void> {
  return upsertRows(context, 'noteFindings', findings, (item) => ({
    id: randomUUID(),
    noteId: item.noteId,
    clientId: item.clientId,
    writtenAt: item.writtenAt,
    severity: item.finding.severity,
    finding: context.cipher.encryptJson(item.finding),
    alertId: getAlertId(item),
  }));
}
