import { IMPORT_RUN_KINDS } from '@hearthline/contracts/sync/history';
import { readSampleFile } from '../../factories/imports';
import { createFhirSource, createImportRun } from '../../factories/sync';
import { createFileForm } from '../../support/api-client';

const SAMPLE_FILE_NAMES = {
  employees: 'caregivers-windows-1252.csv',
  clients: 'clients.csv',
  shifts: 'visit-export.csv',
  availability: 'availability.csv',
};

export const examples = {
  'GET /import-runs': async ({ agency }) => {
    await createImportRun(agency);
    return {};
  },
  'POST /fhir-source/sync': async ({ agency }) => {
    await createFhirSource(agency);
    return {};
  },
};
export const unauditedRoutes = {};

for (const [kind, fileName] of Object.entries(SAMPLE_FILE_NAMES)) {
  const createUploadInput = () => ({
    formData: createFileForm(readSampleFile(fileName), fileName),
  });
  examples[`POST /imports/${kind}`] = createUploadInput;
  examples[`POST /imports/${kind}/preview`] = createUploadInput;
  examples[`PUT /sync/${kind}`] = () => ({ body: { records: [] } });
  unauditedRoutes[`POST /imports/${kind}/preview`] = 'A preview stores nothing';
}

for (const kind of IMPORT_RUN_KINDS) {
  examples[`GET /import-runs/${kind}/:id`] = async ({ agency }) => ({
    params: { id: (await createImportRun(agency, { kind })).id },
  });
}
