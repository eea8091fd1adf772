import { readRequestSchema, sendRequestSchema } from '@hearthline/contracts/messaging/schemas';
import { IMPORTERS } from '@hearthline/server/modules/sync/importers/registry';
import { beforeAll, expect, test } from 'vitest';
import {
  buildSendRequest,
  createDirectConversation,
  createMessage,
} from '../../factories/messaging';
import { createFileForm } from '../../support/api-client';
import { connectSocket, createTestAgency } from '../harness';
import { ROUTE_TABLE, sendRouteRequest } from '../route-table';
import {
  listMalformedCopies,
  listMalformedCursors,
  listMalformedFiles,
  MALFORMED_VALUES,
  sampleInputs,
} from './malformed-values';
import { setUpDeployment } from './production-harness';

const SYNC_RECORDS = {
  employees: { externalId: 'E1', name: 'Tanya Brooks', discipline: 'RN' },
  clients: { externalId: 'C1', name: 'Opal Greer', latitude: 30, longitude: -97 },
  shifts: {
    externalId: 'S1',
    clientExternalId: 'C1',
    employeeExternalId: 'E1',
    start: '2026-01-05T09:00:00Z',
    end: '2026-01-07T09:00:00Z',
    clockInAt: '2026-01-05T09:00:00Z',
    clockInLatitude: 30,
    clockInLongitude: -97,
  },
  availability: { employeeExternalId: 'E1', weekday: 1, startMin: 480, endMin: 960 },
  notes: {
    externalId: 'N1',
    clientExternalId: 'C1',
    employeeExternalId: 'E1',
    text: 'Pt seen.',
    writtenAt: '2026-01-05T09:00:00Z',
  },
};

const deployment = setUpDeployment();
let server;

beforeAll(async () => {
  server = await deployment.startProcess();
});

function expectNoServerError({ status }, input) {
  expect.soft(status, JSON.stringify(input)?.slice(0, 400)).toBeLessThan(500);
}

/** A URL holds only text, and cannot encode an unpaired surrogate. */
function toUrlValues(values) {
  const toText = (value) =>
    typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
  return Object.fromEntries(Object.entries(values).map(([key, value]) => [key, toText(value)]));
}

async function listMalformedForms(route, formData) {
  const file = formData.get('file');
  const fileTexts = file.name.endsWith('.csv') ? listMalformedFiles(await file.text()) : [];
  return [
    new FormData(),
    ...['', 'a\0b', ...fileTexts].map((text) => createFileForm(text, file.name)),
    ...['', 'a\0b', 'x'.repeat(3000)].map((fileName) => createFileForm(file, fileName)),
    ...listMalformedCopies(route.multipartFields, {}).map((fields) =>
      createFileForm(file, file.name, toUrlValues(fields)),
    ),
  ];
}

async function listMalformedInputs(route, example) {
  const listCopies = (part) => (route[part] ? listMalformedCopies(route[part], example[part]) : []);
  const bodies = route.method === 'GET' ? [] : [null, [], 'a\0b', ...listCopies('body')];
  const forms = example.formData ? await listMalformedForms(route, example.formData) : [];
  const changes = [
    { query: { ...example.query, unknown: '\0' } },
    ...listCopies('params').map((params) => ({ params: toUrlValues(params) })),
    ...listCopies('query').map((query) => ({ query: toUrlValues(query) })),
    ...bodies.map((body) => ({ body, formData: undefined })),
    ...forms.map((formData) => ({ formData })),
  ];
  return sampleInputs(changes).map((change) => ({ ...example, ...change }));
}

test.each(ROUTE_TABLE)(
  '$name answers malformed input without a 5xx',
  async ({ route, createInput }) => {
    let client;
    let inputs;
    async function createRecords() {
      const testAgency = await createTestAgency();
      client = server.createClient(testAgency.ownerClient);
      inputs = await listMalformedInputs(route, await createInput(testAgency));
    }
    await createRecords();

    for (const index of inputs.keys()) {
      let response = await sendRouteRequest(client, route, inputs[index]);
      // An earlier input succeeded and changed the records, so this one is repeated on new ones.
      if (response.status === 409) {
        await createRecords();
        response = await sendRouteRequest(client, route, inputs[index]);
      }
      expectNoServerError(response, inputs[index]);
    }
  },
);

test('a malformed cursor gets no 5xx from any list', async () => {
  const testAgency = await createTestAgency();
  const client = server.createClient(testAgency.ownerClient);
  const lists = ROUTE_TABLE.filter(({ route }) => route.query?.shape.cursor);
  // Each example runs twice, so that its list has a second page.
  for (const { createInput } of lists) await createInput(testAgency);

  for (const { route, createInput } of lists) {
    const { params, query } = await createInput(testAgency);
    const getPage = (cursor) =>
      sendRouteRequest(client, route, { params, query: { ...query, limit: 1, cursor } });
    const { nextCursor } = (await getPage()).body;
    for (const cursor of nextCursor ? sampleInputs(listMalformedCursors(nextCursor)) : []) {
      expectNoServerError(await getPage(cursor), [route.path, cursor]);
    }
  }
  expect.hasAssertions();
});

test.each(IMPORTERS.filter((importer) => importer.syncRecordSchema))(
  'a malformed $kind sync record gets no 5xx',
  async ({ kind, syncRecordSchema }) => {
    const client = server.createClient((await createTestAgency()).ownerClient);
    await client.put('/sync/employees', { records: [SYNC_RECORDS.employees] });
    await client.put('/sync/clients', { records: [SYNC_RECORDS.clients] });

    for (const record of listMalformedCopies(syncRecordSchema, SYNC_RECORDS[kind])) {
      expectNoServerError(await client.put(`/sync/${kind}`, { records: [record] }), record);
    }
  },
);

test.each([
  ['message:send', sendRequestSchema],
  ['message:read', readRequestSchema],
])('%s acknowledges malformed input without an internal error', async (eventName, schema) => {
  const { agency, adminClient, staffClient } = await createTestAgency();
  const conversation = await createDirectConversation(agency, adminClient.user, staffClient.user);
  const { sequenceNumber } = await createMessage(agency, conversation, staffClient.user);
  const { socket } = await connectSocket(adminClient, server.url);
  const example = buildSendRequest(conversation, { sequenceNumber });
  // A repeated clientMessageId would return the first message and store nothing.
  const payloads = listMalformedCopies(schema, example).map((payload, index) =>
    payload.clientMessageId === example.clientMessageId
      ? { ...payload, clientMessageId: String(index) }
      : payload,
  );

  for (const payload of [...MALFORMED_VALUES, Buffer.from('binary'), ...payloads]) {
    const { error } = await socket.emitWithAck(eventName, payload);
    expect.soft(error?.code, JSON.stringify(payload)).not.toBe('internal_error');
  }
});
