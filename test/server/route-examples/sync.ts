import { readSampleFile } from '../../factories/imports';
import { createFileForm } from '../../support/api-client';

const SAMPLE_FILE_NAMES = {
  employees: 'caregivers-windows-1252.csv',
  clients: 'clients.csv',
  shifts: 'visit-export.csv',
};

export const examples = {};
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
