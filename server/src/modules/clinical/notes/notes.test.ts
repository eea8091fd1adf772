import { addSeconds } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { listRows } from '../../../../../test/factories/agencies';
import {
  createNote,
  createScoredNote,
  setScorerOutcome,
} from '../../../../../test/factories/clinical';
import { createClient, createEmployee } from '../../../../../test/factories/directory';
import { runDueJobs, runScheduledJob } from '../../../../../test/factories/jobs';
import {
  createTestAgency,
  setCurrentTime,
  setUpTestServer,
} from '../../../../../test/server/harness';
import { fakeNoteScorer } from '../../../../../test/support/fake-note-scorer';
import { getTestServer } from '../../../../../test/support/test-server';

setUpTestServer({ overrides: { noteScorer: fakeNoteScorer } });

async function postNote({ agency, donClient }, overrides) {
  return donClient.post('/notes', {
    clientId: (await createClient(agency)).id,
    employeeId: (await createEmployee(agency)).id,
    text: 'Pt seen.',
    writtenAt: new Date().toISOString(),
    ...overrides,
  });
}

function createNoteWithOutcome(
  agency,
  outcome,
  { text = `Visit with outcome ${outcome}`, ...overrides } = {},
) {
  setScorerOutcome(text, outcome);
  return createScoredNote(agency, { text, ...overrides });
}

async function runJobsAfter(seconds) {
  setCurrentTime(addSeconds(new Date(), seconds));
  await runDueJobs();
}

describe('saving', () => {
  test.each([
    ['  \n', 'Enter the note'],
    ['a'.repeat(50_001), 'Use 50,000 characters or fewer'],
  ])('refuses bad text, case %#', async (text, message) => {
    const response = await postNote(await createTestAgency(), { text });

    expect(response).toMatchObject({
      status: 400,
      body: { field: 'text', message: expect.stringContaining(message) },
    });
  });

  test('refuses a date in the future', async () => {
    const response = await postNote(await createTestAgency(), {
      writtenAt: '2190-01-01T09:00:00Z',
    });

    expect(response.body.message).toBe('A note’s date can’t be in the future');
  });

  test('reads a date and time in the agency’s time zone', async () => {
    const response = await postNote(await createTestAgency(), {
      writtenAt: { date: '2026-07-01', time: '09:30' },
    });

    expect(response.body.writtenAt).toBe('2026-07-01T09:30:00-05:00');
  });

  test('stores no note text, finding or alert kind in plain text', async () => {
    const { agency } = await createTestAgency();
    await createScoredNote(agency, { text: 'Says he is suicidal. Stable.' });

    const tables = await Promise.all(
      ['notes', 'noteFindings', 'clinicalAlerts', 'auditEvents'].map((table) =>
        listRows(agency, table),
      ),
    );
    const storedValues = tables
      .flat()
      .flatMap(Object.values)
      .map((value) => (Buffer.isBuffer(value) ? value.toString() : JSON.stringify(value)));

    expect(storedValues.join()).not.toMatch(/suicidal|vital signs/i);
  });

  test('audits opening a note', async () => {
    const { agency, donClient } = await createTestAgency();
    const note = await createNote(agency);

    await donClient.get(`/notes/${note.id}`);

    expect(await listRows(agency, 'auditEvents')).toContainEqual(
      expect.objectContaining({ action: 'view', entityId: note.id }),
    );
  });
});

describe('scoring', () => {
  test('sends the scorer no client name', async () => {
    const { agency } = await createTestAgency();

    await createScoredNote(agency, { text: 'Mr. Jennings (Hal) was seen.' });

    expect(fakeNoteScorer.requests.at(-1).text).toBe('Mr. [client] ([client]) was seen.');
  });

  test.each([
    [69, [{ kind: 'low_note_score', severity: 'medium' }]],
    [70, []],
  ])('raises the alerts for a score of %i', async (score, alerts) => {
    const { agency } = await createTestAgency();

    expect(await createNoteWithOutcome(agency, score)).toMatchObject({
      status: 'scored',
      score,
      alerts,
    });
  });

  test('keeps the text and raises risk alerts during an outage', async () => {
    const { agency } = await createTestAgency();

    const note = await createNoteWithOutcome(agency, 'unreachable', { text: 'She fell today.' });

    expect(note).toMatchObject({
      status: 'failed',
      score: null,
      text: 'She fell today.',
      alerts: [{ kind: 'fall' }],
    });
  });

  test('retries 3 times with growing delays, then stops', async () => {
    const { agency, donClient } = await createTestAgency();
    setCurrentTime(new Date());
    const note = await createNoteWithOutcome(agency, 'unreachable');

    const retryCounts = [];
    for (const seconds of [9, 1, 59, 1, 299, 1, 600]) {
      await runJobsAfter(seconds);
      retryCounts.push((await donClient.get(`/notes/${note.id}`)).body.retryCount);
    }

    expect(retryCounts).toEqual([0, 1, 1, 2, 2, 3, 3]);
  });

  test.each(['/notes/:id/retry', '/notes/retry'])(
    'scores a failed note again on POST %s',
    async (path) => {
      const { agency, donClient } = await createTestAgency();
      const note = await createNoteWithOutcome(agency, 'unreachable');
      setScorerOutcome(note.text, 88);

      await donClient.post(path.replace(':id', note.id));
      await runDueJobs();

      expect((await donClient.get(`/notes/${note.id}`)).body.score).toBe(88);
    },
  );

  test('scores a note whose job was lost', async () => {
    const { agency, donClient } = await createTestAgency();
    const note = await createNote(agency);
    await getTestServer().dependencies.pool.query(
      'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
    );

    await runScheduledJob(agency, 'resume_note_scoring');
    await runDueJobs();

    expect((await donClient.get(`/notes/${note.id}`)).body.status).toBe('scored');
  });

  test('keeps an override that is saved while the scorer runs', async () => {
    const { agency, donClient } = await createTestAgency();
    const note = await createNote(agency, { text: 'Overridden during scoring' });
    setScorerOutcome(note.text, async () => {
      await donClient.post(`/notes/${note.id}/override`, { score: 90, reason: 'Complete' });
      return 20;
    });

    await runDueJobs();

    expect((await donClient.get(`/notes/${note.id}`)).body).toMatchObject({
      status: 'reviewed',
      score: 90,
    });
  });
});

describe('review', () => {
  test('pages through failed notes, then scores from the lowest, then pending notes', async () => {
    const { agency, donClient } = await createTestAgency();
    for (const outcome of [90, 40, 'unreachable', 40]) await createNoteWithOutcome(agency, outcome);
    await createNote(agency);

    const { body: firstPage } = await donClient.get('/notes?limit=2');
    const { body: secondPage } = await donClient.get(`/notes?cursor=${firstPage.nextCursor}`);

    const order = [...firstPage.items, ...secondPage.items].map(
      ({ score, status }) => score ?? status,
    );
    expect(order).toEqual(['failed', 40, 40, 90, 'pending']);
  });

  test('takes a reviewed note out of Home’s count', async () => {
    const { agency, donClient } = await createTestAgency();
    const note = await createNoteWithOutcome(agency, 40);
    await createNoteWithOutcome(agency, 50);

    await donClient.post(`/notes/${note.id}/review`);

    expect((await donClient.get('/home')).body.unreviewedNoteCount).toBe(1);
  });

  test('refuses to mark an unscored note as reviewed', async () => {
    const { agency, donClient } = await createTestAgency();
    const note = await createNote(agency);

    expect((await donClient.post(`/notes/${note.id}/review`)).body.code).toBe('note_not_scored');
  });

  test('keeps the original score beside an override', async () => {
    const { agency, donClient } = await createTestAgency();
    const note = await createNoteWithOutcome(agency, 55);

    const { body } = await donClient.post(`/notes/${note.id}/override`, {
      score: 70,
      reason: 'See flowsheet',
    });

    expect(body).toMatchObject({ score: 70, originalScore: 55, overrideReason: 'See flowsheet' });
  });

  test('closes the low-score alert on an override of 70', async () => {
    const { agency, donClient } = await createTestAgency();
    const note = await createNoteWithOutcome(agency, 55);

    await donClient.post(`/notes/${note.id}/override`, { score: 70, reason: 'See flowsheet' });

    expect((await donClient.get('/clinical-alerts')).body.items).toEqual([]);
  });

  test('keeps the low-score alert open for the client’s other low note', async () => {
    const { agency, donClient } = await createTestAgency();
    const { clientId } = await createNoteWithOutcome(agency, 30, { ageHours: 5 });
    const note = await createNoteWithOutcome(agency, 55, { clientId });

    await donClient.post(`/notes/${note.id}/override`, { score: 70, reason: 'See flowsheet' });

    expect((await donClient.get('/clinical-alerts')).body.items).toMatchObject([
      { title: 'Note scored 30 of 100' },
    ]);
  });
});

test('a retry that changes nothing is audited as opening the note', async () => {
  const { agency, donClient, ownerClient } = await createTestAgency();
  const note = await createNote(agency);

  await donClient.post(`/notes/${note.id}/retry`);

  const { body } = await ownerClient.get('/audit-events?action=view');
  expect(body.items).toMatchObject([{ entity: 'note', entityId: note.id }]);
});

test('raising and closing a low-score alert are audited', async () => {
  const { agency, donClient, ownerClient } = await createTestAgency();
  const note = await createNoteWithOutcome(agency, 55);

  await donClient.post(`/notes/${note.id}/override`, { score: 70, reason: 'See flowsheet' });

  const { body } = await ownerClient.get('/audit-events?entity=clinical_alert');
  expect(body.items).toMatchObject([{ action: 'resolve' }, { action: 'create' }]);
});
