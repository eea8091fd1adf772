import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { groupBy } from '../../../infrastructure/collections';
import type { AgencyContext, AgencyScope } from '../../../infrastructure/context';
import { tryAgencyLock } from '../../../infrastructure/database/locks';
import { runAgencyTransaction } from '../../../infrastructure/database/transactions';
import {
  enqueueJob,
  matchDueRows,
  type Job,
  type ScheduledJob,
} from '../../../infrastructure/jobs/jobs';
import { SCORING_TIMEOUT_MS } from '../../../infrastructure/note-scorer';
import { saveAttempts, type Attempt } from './attempts';
import { claimDueNotes, hasDueNotes, isBacklogClaimed, type ClaimedNote } from './claims';
import { buildScoringRequest } from './scoring-request';

// A note that is saved alone or in a small sync has a job of its own on the scoring runner. A larger
// import is a backlog, scored batch by batch on the background runner, so it delays no such note.
// The notes' next_attempt_at is the real queue: a lost job costs a minute, and an extra one does nothing.

export const NOTE_IMPORT_LOCK = 'note_import';

const MAX_NOTES_WITH_OWN_JOBS = 20;
const BACKLOG_BATCH_SIZE = 48;
const CONCURRENT_ATTEMPT_COUNT = 4;
const SINGLE_LEASE_MS = 2 * SCORING_TIMEOUT_MS;
const BACKLOG_LEASE_MS = (BACKLOG_BATCH_SIZE / CONCURRENT_ATTEMPT_COUNT + 1) * SCORING_TIMEOUT_MS;

async function attemptScoring({ dependencies }: AgencyScope, note: ClaimedNote): Promise<Attempt> {
  const attempt = { noteId: note.id, version: note.version };
  try {
    return {
      ...attempt,
      result: await dependencies.noteScorer.scoreNote(buildScoringRequest(note)),
    };
  } catch (error) {
    dependencies.logger.warn({ err: error, noteId: note.id }, 'note scoring failed');
    return { ...attempt, result: undefined };
  }
}

async function scoreClaimedNotes(scope: AgencyScope, notes: ClaimedNote[]): Promise<void> {
  const attempts: Attempt[] = [];
  for (let index = 0; index < notes.length; index += CONCURRENT_ATTEMPT_COUNT) {
    const runningAttempts: Promise<Attempt>[] = [];
    for (const note of notes.slice(index, index + CONCURRENT_ATTEMPT_COUNT)) {
      runningAttempts.push(attemptScoring(scope, note));
      // Redaction and the rubric are CPU-bound, so other requests get a turn after every note.
      await yieldToEventLoop();
    }
    attempts.push(...(await Promise.all(runningAttempts)));
  }
  await runAgencyTransaction(scope, async (context) => {
    const retries = await saveAttempts(context, scope.dependencies.noteScorer.name, attempts);
    for (const [time, group] of groupBy(retries, ({ runAt }) => runAt.getTime())) {
      await enqueueScoring(
        context,
        group.map(({ noteId }) => noteId),
        new Date(time),
      );
    }
  });
}

async function enqueueDueNotes(context: AgencyContext): Promise<void> {
  if (await hasDueNotes(context)) await enqueueJob(context, scoreBacklogJob, null);
}

/** The backlog pauses during a note import, whose risk screening is more urgent than scores. */
async function claimBacklogBatch(context: AgencyContext): Promise<ClaimedNote[]> {
  if (!(await tryAgencyLock(context, NOTE_IMPORT_LOCK)) || (await isBacklogClaimed(context)))
    return [];
  return claimDueNotes(context, {
    noteId: undefined,
    maxCount: BACKLOG_BATCH_SIZE,
    leaseMs: BACKLOG_LEASE_MS,
  });
}

export const scoreNoteJob: Job<{ noteId: string }> = {
  name: 'score_note',
  runner: 'scoring',
  maxAttempts: 3,
  async run(scope, { noteId }) {
    const notes = await runAgencyTransaction(scope, (context) =>
      claimDueNotes(context, { noteId, maxCount: 1, leaseMs: SINGLE_LEASE_MS }),
    );
    if (notes.length > 0) await scoreClaimedNotes(scope, notes);
  },
};

export const scoreBacklogJob: Job<null> = {
  name: 'score_note_backlog',
  runner: 'background',
  maxAttempts: 3,
  async run(scope) {
    const notes = await runAgencyTransaction(scope, claimBacklogBatch);
    if (notes.length === 0) return;
    await scoreClaimedNotes(scope, notes);
    await runAgencyTransaction(scope, enqueueDueNotes);
  },
};

export const resumeScoringJob: ScheduledJob = {
  name: 'resume_note_scoring',
  schedule: '* * * * *',
  matchDueAgencies: (now) => matchDueRows('notes', 'nextAttemptAt', now),
  run: (scope) => runAgencyTransaction(scope, enqueueDueNotes),
};

/** The notes' `nextAttemptAt` must be `runAt`. */
export async function enqueueScoring(
  context: AgencyContext,
  noteIds: string[],
  runAt = context.now,
): Promise<void> {
  if (noteIds.length > MAX_NOTES_WITH_OWN_JOBS)
    return enqueueJob(context, scoreBacklogJob, null, { runAt });
  for (const noteId of noteIds) await enqueueJob(context, scoreNoteJob, { noteId }, { runAt });
}
