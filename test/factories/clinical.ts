import { createNote as saveNote } from '@hearthline/server/modules/clinical/notes/create-note';
import { getNoteDetail } from '@hearthline/server/modules/clinical/notes/note-detail';
import { scoreNoteJob } from '@hearthline/server/modules/clinical/scoring/jobs';
import { subHours } from 'date-fns';
import { fakeNoteScorer } from '../support/fake-note-scorer';
import { createAgencyScope, runInAgency } from './agencies';
import { createClient, createEmployee } from './directory';

/** Applies to a server that was started with `fakeNoteScorer`. */
export function setScorerOutcome(text, outcome) {
  fakeNoteScorer.outcomes.set(text, outcome);
}

/** Saves a note as the API does, so it raises its alerts and is queued for scoring. */
export async function createNote(
  agency,
  { text = 'Pt seen. Stable.', ageHours = 0, ...overrides } = {},
) {
  const body = {
    text,
    clientId: overrides.clientId ?? (await createClient(agency)).id,
    employeeId: overrides.employeeId ?? (await createEmployee(agency, { discipline: 'RN' })).id,
    writtenAt: overrides.writtenAt ?? subHours(new Date(), ageHours).toISOString(),
  };
  return runInAgency(agency, (context) => saveNote(context, body));
}

/** A note after its first scoring attempt. */
export async function createScoredNote(agency, overrides = {}) {
  const { id } = await createNote(agency, overrides);
  await scoreNoteJob.run(createAgencyScope(agency), { noteId: id });
  return runInAgency(agency, (context) => getNoteDetail(context, id));
}
