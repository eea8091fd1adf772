import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createAgency, listRows, runInAgency } from '../../../../test/factories/agencies';
import { createClient } from '../../../../test/factories/directory';
import { createShift } from '../../../../test/factories/scheduling';
import { createTestAgency, setUpTestServer } from '../../../../test/server/harness';
import { getTestServer } from '../../../../test/support/test-server';

setUpTestServer();

async function queryCatalog(text) {
  return (await getTestServer().dependencies.pool.query(text)).rows;
}

test("a query without a filter returns none of another agency's rows", async () => {
  await createClient(await createAgency());

  expect(await listRows(await createAgency(), 'clients')).toEqual([]);
});

test("a row cannot refer to another agency's row", async () => {
  const client = await createClient(await createAgency());

  await expect(createShift(await createAgency(), { clientId: client.id })).rejects.toThrow(
    'foreign key',
  );
});

test('every table with an agency_id has row-level security', async () => {
  const unprotectedTables = await queryCatalog(
    `select relname from pg_class join pg_attribute on attrelid = pg_class.oid
     where relkind = 'r' and attname = 'agency_id' and not relrowsecurity`,
  );

  expect(unprotectedTables).toEqual([]);
});

test('every foreign key to an agency table includes agency_id', async () => {
  const plainForeignKeys = await queryCatalog(
    `select conname from pg_constraint join pg_attribute on attrelid = confrelid
     where contype = 'f' and attname = 'agency_id' and attnum <> all (confkey)`,
  );

  expect(plainForeignKeys).toEqual([]);
});

test.each([
  [
    'updated',
    ({ database }) => database.updateTable('auditEvents').set({ action: 'view' }).execute(),
  ],
  ['deleted', ({ database }) => database.deleteFrom('auditEvents').execute()],
])('audit events cannot be %s', async (_operation, runStatement) => {
  await expect(runInAgency(await createAgency(), runStatement)).rejects.toThrow(
    'permission denied',
  );
});

test('a failed queued statement fails its transaction with its own error', async () => {
  const agency = await createAgency();

  const result = runInAgency(agency, async ({ database, queueStatement }) => {
    await database.insertInto('employees').values({ name: 'Ann', discipline: 'RN' }).execute();
    queueStatement(sql`select 1 / 0`.compile(database));
  });

  await expect(result).rejects.toThrow('division by zero');
  expect(await listRows(agency, 'employees')).toEqual([]);
});

test('a context cannot be used after its transaction', async () => {
  const { database } = await runInAgency(await createAgency(), (context) => context);

  await expect(sql`select 1`.execute(database)).rejects.toThrow('after its transaction had ended');
});

test('an agency connection sees no rows outside a transaction', async () => {
  await createClient(await createAgency());

  const { rows } = await getTestServer().dependencies.agencyPool.query('select id from clients');

  expect(rows).toEqual([]);
});

test('a refused call is audited', async () => {
  const { agency, staffClient } = await createTestAgency();

  await staffClient.get('/shifts');

  expect(await listRows(agency, 'auditEvents')).toMatchObject([
    { action: 'access_denied', entityId: 'GET /shifts', userId: staffClient.user.id },
  ]);
});
