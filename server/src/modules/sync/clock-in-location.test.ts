import { expect, test } from 'vitest';
import { createEmployee } from '../../../../test/factories/directory';
import { createTestAgency, setUpTestServer } from '../../../../test/server/harness';

setUpTestServer();

async function createLocationFixture() {
  const { agency, ownerClient } = await createTestAgency();
  await createEmployee(agency, { externalId: 'E1' });
  const start = '2027-01-04T14:00:00Z';
  const client = { externalId: 'C1', name: 'Marjorie Hollis', longitude: -97.75 };
  const shift = {
    externalId: 'S1',
    clientExternalId: 'C1',
    employeeExternalId: 'E1',
    start,
    end: '2027-01-04T18:00:00Z',
    clockInAt: start,
    clockInLongitude: -97.75,
  };
  return {
    syncHome: (latitude) =>
      ownerClient.put('/sync/clients', { records: [{ ...client, latitude }] }),
    syncClockIn: (clockInLatitude) =>
      ownerClient.put('/sync/shifts', { records: [{ ...shift, clockInLatitude }] }),
    listOpenExceptions: async () =>
      (await ownerClient.get('/shifts?date=2027-01-04')).body.items[0].openExceptions,
  };
}

test("a synced clock-in far from the client's home raises a GPS mismatch", async () => {
  const { syncHome, syncClockIn, listOpenExceptions } = await createLocationFixture();
  await syncHome(30.25);

  await syncClockIn(30.26);

  expect(await listOpenExceptions()).toEqual([{ type: 'gps_mismatch', magnitude: 3648 }]);
});

test('a shift that is synced again after its client has moved raises no GPS mismatch', async () => {
  const { syncHome, syncClockIn, listOpenExceptions } = await createLocationFixture();
  await syncHome(30.25);
  await syncClockIn(30.25);
  await syncHome(30.4);

  await syncClockIn(30.25);

  expect(await listOpenExceptions()).toEqual([]);
});
