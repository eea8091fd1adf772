import { DEFAULT_VITAL_THRESHOLDS } from '@hearthline/contracts/clinical/vitals';
import { updateRow } from '../../factories/agencies';
import { createNote, createScoredNote } from '../../factories/clinical';
import { createClient, createEmployee } from '../../factories/directory';
import { createFileForm } from '../../support/api-client';

async function createListInput({ agency }) {
  await createNote(agency, { text: 'She fell today.' });
  return {};
}

async function createScoredNoteInput({ agency }) {
  return { params: { id: (await createScoredNote(agency)).id } };
}

async function createFileInput({ agency }) {
  await createClient(agency);
  await createEmployee(agency);
  const file = 'Client,Nurse,Date,Note\nHarold Jennings,Tanya Brooks,1/5/2026,Pt seen.';
  return { formData: createFileForm(file, 'notes.csv') };
}

export const examples = {
  'GET /notes': createListInput,
  'GET /clinical-alerts': createListInput,
  'GET /notes/:id': createScoredNoteInput,
  'POST /notes': async ({ agency }) => ({
    body: {
      clientId: (await createClient(agency)).id,
      employeeId: (await createEmployee(agency)).id,
      text: 'Pt seen.',
      writtenAt: new Date().toISOString(),
    },
  }),
  'POST /notes/:id/review': createScoredNoteInput,
  'POST /notes/:id/override': async (testAgency) => ({
    ...(await createScoredNoteInput(testAgency)),
    body: { score: 80, reason: 'Vitals are on the flowsheet' },
  }),
  'POST /notes/:id/retry': async ({ agency }) => {
    const { id } = await createNote(agency);
    await updateRow('notes', id, { status: 'failed' });
    return { params: { id } };
  },
  'POST /clinical-alerts/:id/acknowledge': async ({ agency }) => {
    const { alerts } = await createNote(agency, { text: 'She fell today.' });
    return { params: { id: alerts[0].id }, body: { actionTaken: 'Called the physician' } };
  },
  'PUT /care-metrics/:key/target': () => ({ params: { key: 'falls' }, body: { target: 3 } }),
  'PUT /vital-thresholds': () => ({ body: DEFAULT_VITAL_THRESHOLDS }),
  'PUT /clients/:id/vital-thresholds': async ({ agency }) => ({
    params: { id: (await createClient(agency)).id },
    body: { ...DEFAULT_VITAL_THRESHOLDS, oxygenLow: 87 },
  }),
  'PUT /sync/notes': () => ({ body: { records: [] } }),
  'POST /imports/notes': createFileInput,
  'POST /imports/notes/preview': createFileInput,
};

export const unauditedRoutes = { 'POST /imports/notes/preview': 'A preview writes nothing' };
