import type {
  NoteCounts,
  NoteDetail,
  OverrideScoreBody,
} from '@hearthline/contracts/clinical/schemas';
import type { UserContext } from '../../../infrastructure/context';
import { ConflictError } from '../../../infrastructure/errors';
import { publishChange } from '../../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../../audit/service';
import { updateLowScoreAlerts } from '../alerts/low-scores';
import { enqueueScoring } from '../scoring/jobs';
import { getNoteDetail, viewNote } from './note-detail';
import { getNoteCounts } from './note-list';

async function lockNote(context: UserContext, noteId: string): Promise<NoteDetail> {
  await context.database
    .selectFrom('notes')
    .select('id')
    .where('id', '=', noteId)
    .forNoKeyUpdate()
    .execute();
  return getNoteDetail(context, noteId);
}

async function saveReview(
  context: UserContext,
  noteId: string,
  override?: OverrideScoreBody,
): Promise<void> {
  await context.database
    .updateTable('notes')
    .set({
      status: 'reviewed',
      reviewedAt: context.now,
      reviewedBy: context.user.id,
      nextAttemptAt: null,
      claimedByBacklog: false,
      ...(override && {
        score: override.score,
        overrideReason: context.cipher.encryptText(override.reason),
      }),
    })
    .where('id', '=', noteId)
    .execute();
  publishChange(context, 'notes');
}

export async function reviewNote(context: UserContext, noteId: string): Promise<NoteDetail> {
  const note = await lockNote(context, noteId);
  if (note.status === 'reviewed') return viewNote(context, noteId);
  if (note.status !== 'scored') {
    throw new ConflictError(
      'note_not_scored',
      'This note has no score yet. Wait for one, or enter your own.',
    );
  }

  await saveReview(context, noteId);
  recordAuditEvent(context, {
    action: 'review',
    entity: 'note',
    entityId: noteId,
    details: { clientId: note.clientId },
  });
  return getNoteDetail(context, noteId);
}

export async function overrideScore(
  context: UserContext,
  noteId: string,
  override: OverrideScoreBody,
): Promise<NoteDetail> {
  const note = await lockNote(context, noteId);
  await saveReview(context, noteId, override);
  await updateLowScoreAlerts(context, [{ ...note, ...override }]);
  recordAuditEvent(context, {
    action: 'override',
    entity: 'note',
    entityId: noteId,
    details: { clientId: note.clientId, oldScore: note.score, newScore: override.score },
    reason: override.reason,
  });
  return getNoteDetail(context, noteId);
}

/** Starts the attempts over, for one failed note or for all of them. */
async function restartScoring(context: UserContext, noteId?: string): Promise<void> {
  const query = context.database
    .updateTable('notes')
    .set({ status: 'pending', failedAttemptCount: 0, nextAttemptAt: context.now })
    .where('status', '=', 'failed')
    .returning('id');
  const notes = await (noteId ? query.where('id', '=', noteId) : query).execute();
  await enqueueScoring(
    context,
    notes.map(({ id }) => id),
  );
  recordAuditEvent(context, {
    action: 'retry',
    entity: 'note',
    entityId: noteId,
    details: { noteCount: notes.length },
  });
  publishChange(context, 'notes');
}

export async function retryScoring(context: UserContext, noteId: string): Promise<NoteDetail> {
  const note = await lockNote(context, noteId);
  if (note.status !== 'failed') return viewNote(context, noteId);
  await restartScoring(context, noteId);
  return getNoteDetail(context, noteId);
}

export async function retryAllScoring(context: UserContext): Promise<NoteCounts> {
  await restartScoring(context);
  return getNoteCounts(context);
}
