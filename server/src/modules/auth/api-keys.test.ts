import { expect, test } from 'vitest';
import { listRows, updateRow } from '../../../../test/factories/agencies';
import { createAgencyApiKey } from '../../../../test/factories/auth';
import {
  connectSocket,
  createTestAgency,
  createTestClient,
  setUpTestServer,
} from '../../../../test/server/harness';
import { ROUTE_TABLE } from '../../../../test/server/route-table';

setUpTestServer();

async function createAgencyWithKey() {
  const { agency, ownerClient } = await createTestAgency();
  const { body: apiKey } = await ownerClient.post('/api-keys', { name: 'Scheduler' });
  return { agency, ownerClient, apiKey, keyClient: createTestClient(apiKey.key) };
}

function syncEmployee(client) {
  return client.put('/sync/employees', {
    records: [{ externalId: 'E1', name: 'Tanya Brooks', discipline: 'CNA' }],
  });
}

test('a key syncs into its own agency', async () => {
  const { agency, keyClient } = await createAgencyWithKey();

  await syncEmployee(keyClient);

  expect(await listRows(agency, 'employees')).toMatchObject([{ name: 'Tanya Brooks' }]);
});

test('the audit log names the key as the actor', async () => {
  const { ownerClient, keyClient } = await createAgencyWithKey();

  await syncEmployee(keyClient);

  expect((await ownerClient.get('/audit-events?action=import')).body.items).toMatchObject([
    { actorType: 'api_key', actorName: 'Scheduler' },
  ]);
});

test('the list shows the last use and only the end of the key', async () => {
  const {
    ownerClient,
    keyClient,
    apiKey: { key, ...apiKey },
  } = await createAgencyWithKey();
  await syncEmployee(keyClient);

  expect((await ownerClient.get('/api-keys')).body.items).toEqual([
    { ...apiKey, keySuffix: key.slice(-4), lastUsedAt: expect.any(String) },
  ]);
});

test('every protected route outside /sync rejects a key', async () => {
  const { keyClient } = await createAgencyWithKey();
  const routes = ROUTE_TABLE.filter(
    ({ name, route }) => route.permission !== 'public' && !name.startsWith('PUT /sync/'),
  );

  for (const { name, route } of routes) {
    expect((await keyClient.sendRequest(route.method, route.path)).status, name).toBe(403);
  }
});

test('a socket rejects a key', async () => {
  const { keyClient } = await createAgencyWithKey();

  await expect(connectSocket(keyClient)).rejects.toThrow('unauthenticated');
});

test('a revoked key is rejected', async () => {
  const { ownerClient, apiKey, keyClient } = await createAgencyWithKey();

  await ownerClient.delete(`/api-keys/${apiKey.id}`);

  expect((await syncEmployee(keyClient)).status).toBe(401);
});

test("a suspended agency's key is rejected", async () => {
  const { agency, keyClient } = await createAgencyWithKey();

  await updateRow('agencies', agency.id, { suspended: true });

  expect((await syncEmployee(keyClient)).status).toBe(401);
});

test('an agency has at most 20 keys', async () => {
  const { agency, ownerClient } = await createTestAgency();
  for (let index = 0; index < 20; index++) await createAgencyApiKey(agency);

  expect((await ownerClient.post('/api-keys', { name: 'Payroll' })).body.code).toBe(
    'too_many_api_keys',
  );
});
