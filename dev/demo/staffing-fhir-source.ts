import { runAgencyTransaction } from '@hearthline/server/infrastructure/database/transactions';
import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';
import { createJobScope } from '@hearthline/server/infrastructure/jobs/runner';
import { pullFhirDirectoryJob } from '@hearthline/server/modules/sync/fhir/pull';
import { setFhirSource } from '@hearthline/server/modules/sync/fhir/source';
import { startFhirServerMock } from '../fhir-server-mock';
import { DEMO_AGENCY } from './logins';
import { DEMO_CLIENTS, DEMO_EMPLOYEES } from './people';

const DEMO_RESOURCES = [
  ...DEMO_CLIENTS.map(({ externalId, name }) => ({
    resourceType: 'Patient',
    id: externalId,
    name: [{ text: name }],
  })),
  ...DEMO_EMPLOYEES.map(({ externalId, name, discipline, phone, email }) => ({
    resourceType: 'Practitioner',
    id: externalId,
    name: [{ text: name }],
    qualification: [{ code: { text: discipline } }],
    telecom: [
      { system: 'phone', value: phone },
      ...(email ? [{ system: 'email', value: email }] : []),
    ],
  })),
];

/** Serves the demo directory over FHIR until this process ends, and pulls it once. */
export async function connectDemoFhirSource(dependencies: Dependencies): Promise<void> {
  const { baseUrl, accessToken } = await startFhirServerMock(DEMO_RESOURCES);
  await runAgencyTransaction(
    { dependencies, agency: DEMO_AGENCY, actor: { type: 'operator' } },
    (context) =>
      setFhirSource(context, { baseUrl, authorization: { type: 'bearer', token: accessToken } }),
  );
  await pullFhirDirectoryJob.run(
    createJobScope(dependencies, DEMO_AGENCY, pullFhirDirectoryJob.name),
    null,
  );
}
