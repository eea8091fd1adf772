import type { Updateable } from 'kysely';
import type { AgencyContext } from '../../../infrastructure/context';
import { upsertRows } from '../../../infrastructure/database/bulk-upsert';
import { matchAnyId } from '../../../infrastructure/database/expressions';
import type { DB } from '../../../infrastructure/database/schema.generated';
import type { NoteScore } from '../../../infrastructure/note-scorer';
import { publishChange } from '../../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../../audit/service';
import { updateLowScoreAlerts } from '../alerts/low-scores';

export interface Attempt {
  noteId: string;
  version: number;
  /** Undefined when the scorer failed. */
  result: NoteScore | undefined;
}

interface Retry {
  noteId: string;
  runAt: Date;
}

/** The wait before each of the `MAX_RETRY_COUNT` retries. */
const RETRY_DELAYS_MS = [10_000, 60_000, 300_000];

/** `failedAttemptCount` excludes the attempt that has just failed. Null when no retry is left. */
function getRetryTime({ now }: AgencyContext, failedAttemptCount: number): Date | null {
  const delayMs = RETRY_DELAYS_MS[failedAttemptCount];
  return delayMs === undefined ? null : new Date(now.getTime() + delayMs);
}

function getAttemptColumns(
  context: AgencyContext,
  scorerName: string,
  result: NoteScore | undefined,
  failedAttemptCount: number,
): Updateable<DB['notes']> {
  if (!result) {
    return {
      status: 'failed',
      score: null,
      originalScore: null,
      scorerName: null,
      scoreDetails: null,
      failedAttemptCount: failedAttemptCount + 1,
      nextAttemptAt: getRetryTime(context, failedAttemptCount),
    };
  }
  const { score, ...details } = result;
  return {
    status: 'scored',
    score,
    originalScore: score,
    scorerName,
    scoreDetails: context.cipher.encryptJson(details),
    failedAttemptCount,
    nextAttemptAt: null,
  };
}

/** An attempt is dropped if its note was changed or overridden meanwhile. Returns the retries to enqueue. */
export async function saveAttempts(
  context: AgencyContext,
  scorerName: string,
  attempts: Attempt[],
): Promise<Retry[]> {
  const rows = await context.database
    .selectFrom('notes')
    .select([
      'id',
      'clientId',
      'employeeId',
      'text',
      'version',
      'writtenAt',
      'failedAttemptCount',
      'nextAttemptAt',
    ])
    .where(
      matchAnyId(
        'id',
        attempts.map(({ noteId }) => noteId),
      ),
    )
    // Waiting for an import that is changing these notes could deadlock with it.
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  const outcomes = rows.flatMap((row) => {
    const attempt = attempts.find(
      ({ noteId, version }) => noteId === row.id && version === row.version,
    );
    return attempt && row.nextAttemptAt ? { row, result: attempt.result } : [];
  });

  await upsertRows(context, 'notes', outcomes, ({ row, result }) => ({
    ...row,
    claimedByBacklog: false,
    ...getAttemptColumns(context, scorerName, result, row.failedAttemptCount),
  }));
  const scoredNotes = outcomes.flatMap(({ row, result }) =>
    result ? { ...row, score: result.score, reason: result.findings[0] } : [],
  );
  await updateLowScoreAlerts(context, scoredNotes);
  recordAuditEvent(context, {
    action: 'score',
    entity: 'note',
    entityId: attempts.length === 1 ? attempts[0]?.noteId : undefined,
    details: { scoredCount: scoredNotes.length, failedCount: outcomes.length - scoredNotes.length },
  });
  publishChange(context, 'notes');

  return outcomes.flatMap(({ row, result }) => {
    const runAt = result ? null : getRetryTime(context, row.failedAttemptCount);
    return runAt ? { noteId: row.id, runAt } : [];
  });
}
