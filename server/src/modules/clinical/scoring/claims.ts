import { groupBy } from '../../../infrastructure/collections';
import type { AgencyContext } from '../../../infrastructure/context';
import { matchAnyId } from '../../../infrastructure/database/expressions';
import { loadFindings } from '../alerts/stored-findings';
import type { NoteFacts } from './scoring-request';

export interface ClaimedNote extends NoteFacts {
  id: string;
  version: number;
}

interface ClaimOptions {
  /** Undefined claims from the backlog. */
  noteId: string | undefined;
  maxCount: number;
  /** The notes are due again after this long, in case the process dies. */
  leaseMs: number;
}

export async function isBacklogClaimed({ database, now }: AgencyContext): Promise<boolean> {
  const note = await database
    .selectFrom('notes')
    .select('id')
    .where((builder) => builder.ref('claimedByBacklog'))
    .where('nextAttemptAt', '>', now.toISOString())
    .limit(1)
    .executeTakeFirst();
  return note !== undefined;
}

export async function hasDueNotes({ database, now }: AgencyContext): Promise<boolean> {
  const note = await database
    .selectFrom('notes')
    .select('id')
    .where('nextAttemptAt', '<=', now.toISOString())
    .orderBy('nextAttemptAt')
    .limit(1)
    .executeTakeFirst();
  return note !== undefined;
}

/** Takes notes whose scoring is due, so that no other job attempts them meanwhile. */
export async function claimDueNotes(
  context: AgencyContext,
  { noteId, maxCount, leaseMs }: ClaimOptions,
): Promise<ClaimedNote[]> {
  const { database, cipher, now } = context;
  const dueQuery = database
    .selectFrom('notes')
    .select('id')
    .where('nextAttemptAt', '<=', now.toISOString())
    .limit(maxCount)
    .forNoKeyUpdate()
    .skipLocked();
  const dueNotes = await (
    noteId ? dueQuery.where('id', '=', noteId) : dueQuery.orderBy('nextAttemptAt')
  ).execute();
  if (dueNotes.length === 0) return [];

  const noteIds = dueNotes.map(({ id }) => id);
  const rows = await database
    .updateTable('notes')
    .set({ nextAttemptAt: new Date(now.getTime() + leaseMs), claimedByBacklog: !noteId })
    .where(matchAnyId('id', noteIds))
    .returning((builder) => [
      'id',
      'version',
      'text',
      builder
        .selectFrom('clients')
        .select('name')
        .whereRef('clients.id', '=', 'notes.clientId')
        .$asScalar()
        .$notNull()
        .as('clientName'),
      builder
        .selectFrom('employees')
        .select('discipline')
        .whereRef('employees.id', '=', 'notes.employeeId')
        .$asScalar()
        .$notNull()
        .as('discipline'),
    ])
    .execute();
  const findingsByNoteId = groupBy(
    await loadFindings(context, 'noteId', noteIds),
    (finding) => finding.noteId,
  );
  return rows.map((row) => ({
    ...row,
    text: cipher.decryptText(row.text),
    clientName: cipher.decryptText(row.clientName),
    findings: (findingsByNoteId.get(row.id) ?? []).map(({ finding }) => finding),
  }));
}
