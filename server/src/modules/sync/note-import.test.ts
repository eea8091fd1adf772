import { expect, test, vi } from 'vitest';
import { createAgencyScope, runInAgency } from '../../../../test/factories/agencies';
import { createNote, setScorerOutcome } from '../../../../test/factories/clinical';
import { createClient, createEmployee } from '../../../../test/factories/directory';
import { uploadImport } from '../../../../test/factories/imports';
import { runDueJobs } from '../../../../test/factories/jobs';
import { createTestAgency, setUpTestServer } from '../../../../test/server/harness';
import { fakeNoteScorer } from '../../../../test/support/fake-note-scorer';
import { acquireAgencyLock } from '../../infrastructure/database/locks';
import { NOTE_IMPORT_LOCK, scoreBacklogJob } from '../clinical/scoring/jobs';

setUpTestServer({ overrides: { noteScorer: fakeNoteScorer } });

const WRITTEN_AT = new Date().toISOString();
const HEADER = 'Patient,Written By,Visit Date,Time,Narrative';
const BACKLOG = Array.from({ length: 60 }, (_value, index) => ({ externalId: `N-${index}` }));

async function createAgencyWithPeople() {
  const testAgency = await createTestAgency();
  await createClient(testAgency.agency, { externalId: 'C-1' });
  await createEmployee(testAgency.agency, { externalId: 'E-1' });
  return testAgency;
}

async function syncNotes(client, overridesList) {
  const records = overridesList.map((overrides) => ({
    externalId: 'N-1',
    clientExternalId: 'C-1',
    employeeExternalId: 'E-1',
    text: 'Pt seen.',
    writtenAt: WRITTEN_AT,
    ...overrides,
  }));
  return (await client.put('/sync/notes', { records })).body;
}

async function getFirstNote(client) {
  const { items } = (await client.get('/notes')).body;
  return (await client.get(`/notes/${items[0].id}`)).body;
}

function importRows(client, rows) {
  return uploadImport(client, 'notes', [
    HEADER,
    ...rows.map((row) => `"Jennings, Harold",Tanya Brooks,${row}`),
  ]);
}

test('changes nothing when a sync is repeated', async () => {
  const { donClient } = await createAgencyWithPeople();
  await syncNotes(donClient, [{}]);

  expect(await syncNotes(donClient, [{}])).toEqual({
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 1,
    errors: [],
  });
});

test('reports each bad record and saves the others', async () => {
  const { donClient } = await createAgencyWithPeople();

  const result = await syncNotes(donClient, [
    { text: '' },
    { text: 'a'.repeat(50_001) },
    { clientExternalId: 'C-9' },
    {},
    {},
  ]);

  expect(result).toMatchObject({
    createdCount: 1,
    errors: [0, 1, 2, 4].map((index) => ({ index })),
  });
});

test('keeps the previous text of a changed note and scores it again', async () => {
  const { donClient } = await createAgencyWithPeople();
  await syncNotes(donClient, [{}]);
  await runDueJobs();
  setScorerOutcome('Pt seen. Addendum.', 85);

  await syncNotes(donClient, [{ text: 'Pt seen. Addendum.' }]);
  await runDueJobs();

  expect(await getFirstNote(donClient)).toMatchObject({
    score: 85,
    revisions: [{ text: 'Pt seen.' }],
  });
});

test('does not raise an acknowledged alert again for a changed note', async () => {
  const { donClient } = await createAgencyWithPeople();
  await syncNotes(donClient, [{ text: 'She fell.' }]);
  const { alerts } = await getFirstNote(donClient);
  await donClient.post(`/clinical-alerts/${alerts[0].id}/acknowledge`, { actionTaken: 'Called' });

  await syncNotes(donClient, [{ text: 'She fell. Has chest pain.' }]);

  expect((await donClient.get('/clinical-alerts')).body.items).toMatchObject([
    { kind: 'chest_pain' },
  ]);
});

test('scores a backlog of several batches', async () => {
  const { donClient } = await createAgencyWithPeople();
  await syncNotes(donClient, BACKLOG);

  await runDueJobs();

  expect((await donClient.get('/note-counts')).body).toMatchObject({
    pendingCount: 0,
    needsReviewCount: 60,
  });
});

test('the backlog pauses during another import', async () => {
  const { agency, donClient } = await createAgencyWithPeople();
  await syncNotes(donClient, BACKLOG);

  await runInAgency(agency, async (context) => {
    await acquireAgencyLock(context, NOTE_IMPORT_LOCK);
    await scoreBacklogJob.run(createAgencyScope(agency), null);
  });

  expect((await donClient.get('/note-counts')).body.pendingCount).toBe(BACKLOG.length);
});

test('scores a new note while the backlog waits for the scorer', async () => {
  const { agency, donClient } = await createAgencyWithPeople();
  let resolveScore;
  const blockedScore = new Promise((resolve) => (resolveScore = resolve));
  const scoreBacklogNote = vi.fn(() => blockedScore);
  setScorerOutcome('Backlog note', scoreBacklogNote);
  await syncNotes(
    donClient,
    BACKLOG.map((record) => ({ ...record, text: 'Backlog note' })),
  );
  const backlogRun = scoreBacklogJob.run(createAgencyScope(agency), null);
  await vi.waitFor(() => expect(scoreBacklogNote).toHaveBeenCalled(), 10_000);

  const note = await createNote(agency);
  await runDueJobs();

  expect((await donClient.get(`/notes/${note.id}`)).body.status).toBe('scored');
  resolveScore(80);
  await backlogRun;
});

test('imports a file with names, a separate time and a multi-line note', async () => {
  const { donClient } = await createAgencyWithPeople();

  await importRows(donClient, ['1/5/2026,2:15 PM,"S: no pain\r\nO: BP 120/70"']);

  expect(await getFirstNote(donClient)).toMatchObject({
    writtenAt: '2026-01-05T14:15:00-06:00',
    text: 'S: no pain\nO: BP 120/70',
  });
});

test('matches a changed note without an id by client, employee and time', async () => {
  const { donClient } = await createAgencyWithPeople();
  await importRows(donClient, ['1/5/2026,2:15 PM,First text']);

  const { body } = await importRows(donClient, ['1/5/2026,2:15 PM,Corrected text']);

  expect(body).toMatchObject({ createdCount: 0, updatedCount: 1 });
});

test('treats other text on a date without a time as another note', async () => {
  const { donClient } = await createAgencyWithPeople();
  await importRows(donClient, ['1/5/2026,,Morning visit']);

  const { body } = await importRows(donClient, ['1/5/2026,,Evening visit']);

  expect(body).toMatchObject({ createdCount: 1, updatedCount: 0 });
});

test('matches a change by the id that a sync gave to a note from a file', async () => {
  const { donClient } = await createAgencyWithPeople();
  const writtenAt = '2026-01-05T20:15:00Z';
  await importRows(donClient, [`${writtenAt},,First text`]);
  await syncNotes(donClient, [{ writtenAt, text: 'First text' }]);

  const result = await syncNotes(donClient, [{ writtenAt, text: 'Corrected text' }]);

  expect(result).toMatchObject({ createdCount: 0, updatedCount: 1 });
});

test('leaves a repeated note unchanged when its text ends in a lone surrogate', async () => {
  const { donClient } = await createAgencyWithPeople();
  const records = [{ text: 'Smiling today \ud83d' }];
  await syncNotes(donClient, records);

  expect(await syncNotes(donClient, records)).toMatchObject({ unchangedCount: 1 });
});
