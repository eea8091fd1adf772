import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createAgency, runInAgency } from '../../../../test/factories/agencies';
import { createTestAgency, setUpTestServer } from '../../../../test/server/harness';

setUpTestServer();

async function createAgencyWithSyncedClients() {
  const { agency, ownerClient } = await createTestAgency();
  const records = Array.from({ length: 300 }, (_value, index) => ({
    externalId: `C${index}`,
    name: `Client ${index}`,
  }));
  await ownerClient.put('/sync/clients', { records });
  return agency;
}

function getEstimatedClientCount(agency) {
  return runInAgency(agency, async ({ database }) => {
    const { rows } = await sql`explain select * from clients`.execute(database);
    return Number(/rows=(\d+)/.exec(Object.values(rows[0])[0])[1]);
  });
}

test('the planner knows of a large first import at once', async () => {
  const agency = await createAgencyWithSyncedClients();

  expect(await getEstimatedClientCount(agency)).toBeGreaterThanOrEqual(300);
});

test('a plan does not depend on the agency that it is made for', async () => {
  const largeAgency = await createAgencyWithSyncedClients();
  const emptyAgency = await createAgency();

  expect(await getEstimatedClientCount(emptyAgency)).toBe(
    await getEstimatedClientCount(largeAgency),
  );
});
