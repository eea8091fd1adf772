import { sql, type SqlBool } from 'kysely';
import { iterateBatches } from '../../../infrastructure/batches';
import { groupBy } from '../../../infrastructure/collections';
import type { AgencyContext } from '../../../infrastructure/context';

interface NoteFields {
  externalId: string | null;
  clientId: string;
  employeeId: string;
  text: string;
  /** Milliseconds since the epoch. */
  writtenAt: number;
}

export interface ResolvedNote extends NoteFields {
  /** False when the source gave only a date. */
  hasTime: boolean;
}

export interface StoredNote extends NoteFields {
  id: string;
  version: number;
}

export function getVisitKey({ clientId, employeeId, writtenAt }: NoteFields): string {
  return `${clientId} ${employeeId} ${writtenAt}`;
}

/** The stored notes that share an external id or a time with one of `notes`. */
async function loadCandidates(
  { database, cipher }: AgencyContext,
  notes: ResolvedNote[],
): Promise<StoredNote[]> {
  const externalIds = notes.flatMap(({ externalId }) => externalId ?? []);
  const times = [...new Set(notes.map(({ writtenAt }) => writtenAt))].map((time) => new Date(time));
  const query = database
    .selectFrom('notes')
    .select(['id', 'version', 'externalId', 'clientId', 'employeeId', 'text', 'writtenAt']);
  const rows = await query
    .where(sql<SqlBool>`external_id = any(${externalIds}::text[])`)
    .union(query.where(sql<SqlBool>`written_at = any(${times}::timestamptz[])`))
    .execute();

  const candidates: StoredNote[] = [];
  for await (const batch of iterateBatches(rows)) {
    candidates.push(
      ...batch.map((row) => ({
        ...row,
        text: cipher.decryptText(row.text),
        writtenAt: Date.parse(row.writtenAt),
      })),
    );
  }
  return candidates;
}

/**
 * Pairs incoming notes with stored ones, each at most once: by external id; then by visit and text;
 * then by visit alone, as a changed note. A date without a time is too little for that last step.
 */
export async function matchNotes(
  context: AgencyContext,
  notes: ResolvedNote[],
): Promise<Map<ResolvedNote, StoredNote>> {
  const candidates = await loadCandidates(context, notes);
  const byExternalId = new Map(candidates.map((stored) => [stored.externalId, stored]));
  const byVisit = groupBy(candidates, getVisitKey);
  const listSameVisit = (note: ResolvedNote): StoredNote[] =>
    (byVisit.get(getVisitKey(note)) ?? []).filter(
      (stored) => !stored.externalId || !note.externalId,
    );
  const steps: ((note: ResolvedNote) => (StoredNote | undefined)[])[] = [
    (note) => (note.externalId ? [byExternalId.get(note.externalId)] : []),
    (note) => listSameVisit(note).filter(({ text }) => text === note.text),
    (note) => (note.hasTime && !note.externalId ? listSameVisit(note) : []),
  ];

  const matches = new Map<ResolvedNote, StoredNote>();
  const matchedIds = new Set<string>();
  for (const listCandidates of steps) {
    for (const note of notes.filter((candidate) => !matches.has(candidate))) {
      const stored = listCandidates(note).find(
        (candidate) => candidate && !matchedIds.has(candidate.id),
      );
      if (!stored) continue;
      matches.set(note, stored);
      matchedIds.add(stored.id);
    }
  }
  return matches;
}
