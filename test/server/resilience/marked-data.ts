import { SERVER_MODULES } from '@hearthline/server/modules/registry';
import { addMinutes, subHours } from 'date-fns';
import { expect } from 'vitest';
import { PNG_BYTES, uploadTestFile } from '../../factories/files';
import { uploadImport } from '../../factories/imports';
import { runDueJobs, runScheduledJob } from '../../factories/jobs';
import { createMessage } from '../../factories/messaging';
import { createFhirSource } from '../../factories/sync';
import { createFileForm } from '../../support/api-client';
import { createTestAgency, setCurrentTime } from '../harness';
import { ROUTE_TABLE, sendRouteRequest } from '../route-table';

const MARKER = 'Zyxwarden';
const CLIENT_NAME = `Quorvina ${MARKER}`;
const CLIENT_EXTERNAL_ID = `${MARKER}-00418`;
const CLIENT_LATITUDE = 30.987654;

/** Includes the client names that the factories use. */
export const MARKERS = [
  MARKER,
  'Quorvina',
  '30[.]987654',
  'Harold Jennings',
  'Mrs[.] Vance',
  'Eleanor Vance',
  'Opal Greer',
];

/** The request fields that hold free text or a credential number. */
const MARKED_FIELD_NAMES = [
  'actionTaken',
  'evidenceNote',
  'html',
  'note',
  'number',
  'reason',
  'text',
  'title',
];

async function expectSuccess(request) {
  const { status, body } = await request;
  expect(status, body.message).toBe(200);
  return body;
}

function markInput(route, { params, query, body, formData }) {
  const markField = (name, value) =>
    MARKED_FIELD_NAMES.includes(name) ? `${value} ${MARKER}` : value;
  return {
    params,
    query: route.query?.shape.search ? { ...query, search: MARKER } : query,
    body: body && JSON.parse(JSON.stringify(body, markField)),
    formData: formData && createFileForm(formData.get('file'), MARKER),
  };
}

/** Sends every route's example, with the marker in its free text, search and file name. */
export async function sendMarkedRouteExamples() {
  for (const { route, createInput } of ROUTE_TABLE) {
    const testAgency = await createTestAgency();
    const input = markInput(route, await createInput(testAgency));
    await expectSuccess(sendRouteRequest(testAgency.ownerClient, route, input));
  }
}

/** The shift is a missed visit, and the note raises an alert. */
async function syncMarkedRecords(client) {
  const people = { clientExternalId: CLIENT_EXTERNAL_ID, employeeExternalId: 'E1' };
  const now = new Date();
  const recordsByKind = {
    employees: {
      externalId: 'E1',
      name: 'Linh Tran',
      discipline: 'RN',
      email: `${MARKER}@agency.example`,
    },
    clients: {
      externalId: CLIENT_EXTERNAL_ID,
      name: CLIENT_NAME,
      latitude: CLIENT_LATITUDE,
      longitude: -97,
    },
    shifts: {
      externalId: 'S1',
      ...people,
      start: subHours(now, 3),
      end: subHours(now, 1),
      payerName: `${MARKER} trust`,
    },
    notes: {
      externalId: 'N1',
      ...people,
      writtenAt: now,
      text: `${CLIENT_NAME} fell today at Old${MARKER}Lodge.`,
    },
  };
  for (const [kind, record] of Object.entries(recordsByKind)) {
    const result = await expectSuccess(client.put(`/sync/${kind}`, { records: [record] }));
    expect(result).toMatchObject({ createdCount: 1 });
  }
}

/** The row errors quote their cells, so they hold the marker too. */
async function importMarkedFiles(client) {
  const linesByKind = {
    clients: [`Name,Status,${MARKER} notes`, `Ada ${MARKER},active,${MARKER}`, `Bo Lee,${MARKER},`],
    shifts: [
      'Client,Start,End',
      `${CLIENT_NAME},2026-01-05 09:00,2026-01-05 13:00`,
      `Unknown ${MARKER},2026-01-05 09:00,2026-01-05 13:00`,
    ],
    notes: ['Client,Nurse,Date,Note', `${CLIENT_NAME},Linh Tran,1/5/2026,${MARKER} seen.`],
    revenue: ['date,amount,source', `2026-10-05,1200,${MARKER} family`],
    pnl: ['month,category,amount', `2026-10,Refund to ${MARKER},3200`],
  };
  for (const [kind, lines] of Object.entries(linesByKind)) {
    await expectSuccess(uploadImport(client, kind, lines));
  }
}

async function sendMarkedMessage({ agency, ownerClient, donClient }) {
  const contents = Buffer.concat([PNG_BYTES, Buffer.from(MARKER)]);
  const file = await expectSuccess(uploadTestFile(ownerClient, contents, `${MARKER}.png`));
  const group = await expectSuccess(
    ownerClient.post('/conversations', {
      type: 'group',
      name: `${MARKER} team`,
      memberIds: [donClient.user.id],
    }),
  );
  await createMessage(agency, group, ownerClient.user, {
    body: `${CLIENT_NAME} fell.`,
    stat: true,
    attachmentUrl: file.url,
  });
}

export async function storeMarkedRecords(testAgency) {
  const { agency, ownerClient, adminClient, donClient } = testAgency;
  for (const client of [ownerClient, adminClient, donClient]) {
    await expectSuccess(client.post('/push-tokens', { token: client.user.id, platform: 'ios' }));
  }
  await syncMarkedRecords(ownerClient);
  await importMarkedFiles(ownerClient);
  await sendMarkedMessage(testAgency);
  await createFhirSource(agency, [
    { resourceType: 'Patient', id: 'P1', name: [{ given: ['Cy'], family: MARKER }] },
  ]);
  // Refused requests: an unknown route and an invalid id.
  await ownerClient.get(`/${MARKER}`);
  await ownerClient.get(`/clients/${MARKER}`);
}

/** Advances the clock by 10 minutes, so that STAT repeats and emails are due. */
export async function runAllJobs(agency) {
  setCurrentTime(addMinutes(new Date(), 10));
  for (const { name } of SERVER_MODULES.flatMap((module) => module.scheduledJobs ?? [])) {
    await runScheduledJob(agency, name);
  }
  await runDueJobs();
}
