import { randomUUID } from 'node:crypto';
import type { RowError } from '@hearthline/contracts/sync/schemas';
import { sql } from 'kysely';
import type { AgencyContext } from '../../../infrastructure/context';
import { upsertRows } from '../../../infrastructure/database/bulk-upsert';
import { acquireAgencyLock } from '../../../infrastructure/database/locks';
import {
  countOutcomes,
  type ImportPlan,
  type RowOutcome,
} from '../../../infrastructure/imports/plans';
import {
  convertRows,
  InvalidRowError,
  quoteValue,
  type SourceRow,
} from '../../../infrastructure/imports/rows';
import {
  loadClientIndex,
  loadEmployeeIndex,
  type PersonReference,
} from '../../directory/person-index';
import { enqueueScoring, NOTE_IMPORT_LOCK } from '../scoring/jobs';
import { FUTURE_NOTE_MESSAGE, isInFuture } from './create-note';
import { getVisitKey, matchNotes, type ResolvedNote, type StoredNote } from './match-notes';
import { screenNotes } from './screening';

export interface IncomingNote extends Pick<ResolvedNote, 'text' | 'writtenAt' | 'hasTime'> {
  externalId?: string | null;
  client: PersonReference;
  employee: PersonReference;
}

interface NoteChange {
  id: string;
  outcome: RowOutcome;
  note: ResolvedNote;
  stored: StoredNote | undefined;
}

const UNSCORED_STATE = {
  status: 'pending',
  score: null,
  originalScore: null,
  scorerName: null,
  scoreDetails: null,
  failedAttemptCount: 0,
  claimedByBacklog: false,
  overrideReason: null,
  reviewedAt: null,
  reviewedBy: null,
} as const;

async function resolveNotes(
  context: AgencyContext,
  rows: SourceRow<IncomingNote>[],
  errors: RowError[],
): Promise<ResolvedNote[]> {
  const clients = await loadClientIndex(
    context,
    rows.map(({ values }) => values.client),
  );
  const employees = await loadEmployeeIndex(
    context,
    rows.map(({ values }) => values.employee),
  );
  const seenKeys = new Set<string>();

  const resolvedRows = await convertRows(
    rows,
    errors,
    ({ externalId = null, client, employee, text, ...time }) => {
      if (isInFuture(context, new Date(time.writtenAt)))
        throw new InvalidRowError(FUTURE_NOTE_MESSAGE);
      const note = {
        ...time,
        externalId,
        clientId: clients.resolveReference(client).id,
        employeeId: employees.resolveReference(employee).id,
        // Line endings and Unicode forms depend on what saved the file, and are no change to a note.
        text: text.replace(/\r\n?/g, '\n').normalize(),
      };
      const key = externalId ?? `${getVisitKey(note)} ${note.text}`;
      if (seenKeys.has(key)) {
        const subject = externalId ? `Note ID ${quoteValue(externalId)}` : 'This note';
        throw new InvalidRowError(`${subject} is listed more than once. The first entry is used.`);
      }
      seenKeys.add(key);
      return note;
    },
  );
  return resolvedRows.map(({ values }) => values);
}

function planChange(note: ResolvedNote, stored: StoredNote | undefined): NoteChange {
  if (!stored) return { id: randomUUID(), outcome: 'created', note, stored };
  const isUnchanged = stored.text === note.text && getVisitKey(stored) === getVisitKey(note);
  return { id: stored.id, outcome: isUnchanged ? 'unchanged' : 'updated', note, stored };
}

/** A note that was stored without an id takes the source's, so that its next change matches it. */
async function saveNewExternalIds(
  { database }: AgencyContext,
  changes: NoteChange[],
): Promise<void> {
  const identified = changes.filter(
    ({ note, stored }) => note.externalId && stored?.externalId === null,
  );
  if (identified.length === 0) return;

  await sql`
    update notes set external_id = identified.external_id
    from unnest(
      ${identified.map(({ id }) => id)}::uuid[],
      ${identified.map(({ note }) => note.externalId)}::text[]
    ) as identified (id, external_id)
    where notes.id = identified.id
  `.execute(database);
}

async function applyChanges(context: AgencyContext, changes: NoteChange[]): Promise<void> {
  const { cipher, now } = context;
  await upsertRows(context, 'notes', changes, ({ id, note, stored }) => ({
    ...UNSCORED_STATE,
    id,
    externalId: note.externalId ?? stored?.externalId ?? null,
    clientId: note.clientId,
    employeeId: note.employeeId,
    text: cipher.encryptText(note.text),
    version: (stored?.version ?? 0) + 1,
    writtenAt: new Date(note.writtenAt),
    nextAttemptAt: now,
  }));
  const replacedNotes = changes.flatMap(({ note, stored }) =>
    stored && stored.text !== note.text ? stored : [],
  );
  await upsertRows(context, 'noteRevisions', replacedNotes, ({ id, text }) => ({
    id: randomUUID(),
    noteId: id,
    text: cipher.encryptText(text),
    replacedAt: now,
  }));

  const noteIds = changes.map(({ id }) => id);
  await enqueueScoring(context, noteIds);
  await screenNotes(context, noteIds);
}

export async function planNoteImport(
  context: AgencyContext,
  rows: SourceRow<IncomingNote>[],
): Promise<ImportPlan> {
  await acquireAgencyLock(context, NOTE_IMPORT_LOCK);
  const errors: RowError[] = [];
  const notes = await resolveNotes(context, rows, errors);
  const matches = await matchNotes(context, notes);
  const changes = notes.map((note) => planChange(note, matches.get(note)));
  return {
    counts: countOutcomes(changes),
    errors,
    async apply(): Promise<void> {
      await saveNewExternalIds(context, changes);
      await applyChanges(
        context,
        changes.filter(({ outcome }) => outcome !== 'unchanged'),
      );
    },
  };
}
