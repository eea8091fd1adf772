import { pullFhirDirectoryJob } from '@hearthline/server/modules/sync/fhir/pull';
import { setFhirSource } from '@hearthline/server/modules/sync/fhir/source';
import { recordImportRun } from '@hearthline/server/modules/sync/import-runs';
import { startFhirServerMock } from '../../dev/fhir-server-mock';
import { createAgencyScope, listRows, runInAgency } from './agencies';

/** Starts a loopback FHIR server with `resources` and makes it the agency's source. */
export async function createFhirSource(agency, resources = [], mockOptions = {}) {
  const fhirServer = await startFhirServerMock(resources, mockOptions);
  const authorization = { type: 'bearer', token: fhirServer.accessToken };
  await runInAgency(agency, (context) =>
    setFhirSource(context, { baseUrl: fhirServer.baseUrl, authorization }),
  );
  return fhirServer;
}

export function runFhirPull(agency) {
  return pullFhirDirectoryJob.run(createAgencyScope(agency), null);
}

export async function createImportRun(agency, overrides = {}) {
  const counts = { createdCount: 1, updatedCount: 0, unchangedCount: 0 };
  const run = { kind: 'shifts', source: 'file', counts, errors: [], ...overrides };
  await runInAgency(agency, (context) => recordImportRun(context, run));
  return (await listRows(agency, 'importRuns')).find(({ kind }) => kind === run.kind);
}
