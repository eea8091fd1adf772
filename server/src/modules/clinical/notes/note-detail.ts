import { ALERT_KINDS } from '@hearthline/contracts/clinical/rules';
import type { NoteDetail } from '@hearthline/contracts/clinical/schemas';
import { sql } from 'kysely';
import type { AgencyContext } from '../../../infrastructure/context';
import { NotFoundError } from '../../../infrastructure/errors';
import type { NoteScore } from '../../../infrastructure/note-scorer';
import { recordAuditEvent } from '../../audit/service';
import { loadAlerts } from '../alerts/alert-queries';
import { loadFindings } from '../alerts/stored-findings';
import { queryNotes } from './note-list';

async function listRevisions(
  { database, cipher }: AgencyContext,
  noteId: string,
): Promise<NoteDetail['revisions']> {
  const rows = await database
    .selectFrom('noteRevisions')
    .select(['id', 'text', 'replacedAt'])
    .where('noteId', '=', noteId)
    .orderBy('replacedAt', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, text: cipher.decryptText(row.text) }));
}

export async function getNoteDetail(context: AgencyContext, noteId: string): Promise<NoteDetail> {
  const { database, cipher } = context;
  const [note] = await queryNotes(context, [sql`notes.id = ${noteId}`], 1);
  if (!note) throw new NotFoundError('Note');

  const { text, overrideReason, scoreDetails, ...row } = await database
    .selectFrom('notes')
    .leftJoin('users as reviewer', 'reviewer.id', 'notes.reviewedBy')
    .leftJoin('users as author', (join) =>
      join.onRef('author.employeeId', '=', 'notes.employeeId').on('author.active', '=', true),
    )
    .select([
      'text',
      'originalScore',
      'scorerName',
      'scoreDetails',
      'overrideReason',
      'reviewedAt',
      'reviewer.displayName as reviewedByName',
      'author.id as authorUserId',
    ])
    .where('notes.id', '=', noteId)
    .executeTakeFirstOrThrow();
  const details = scoreDetails && cipher.decryptJson<Omit<NoteScore, 'score'>>(scoreDetails);
  const noteFindings = (await loadFindings(context, 'noteId', [noteId])).sort(
    (a, b) => ALERT_KINDS.indexOf(a.finding.kind) - ALERT_KINDS.indexOf(b.finding.kind),
  );
  return {
    ...note,
    ...row,
    text: cipher.decryptText(text),
    overrideReason: cipher.decryptText(overrideReason),
    findings: details?.findings ?? [],
    rubricElements: details?.rubricElements ?? [],
    alerts: await loadAlerts(
      context,
      noteFindings.flatMap(({ alertId }) => alertId ?? []),
    ),
    riskSpans: noteFindings.flatMap(({ finding }) => finding.spans),
    revisions: await listRevisions(context, noteId),
  };
}

export async function viewNote(context: AgencyContext, noteId: string): Promise<NoteDetail> {
  const note = await getNoteDetail(context, noteId);
  recordAuditEvent(context, {
    action: 'view',
    entity: 'note',
    entityId: noteId,
    details: { clientId: note.clientId },
  });
  return note;
}
