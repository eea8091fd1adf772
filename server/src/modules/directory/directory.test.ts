import { subDays } from 'date-fns';
import { beforeEach, describe, expect, test } from 'vitest';
import { listRows } from '../../../../test/factories/agencies';
import { createClient, createEmployee } from '../../../../test/factories/directory';
import { createTestAgency, setUpTestServer } from '../../../../test/server/harness';

setUpTestServer();

let agency, adminClient;

beforeEach(async () => {
  ({ agency, adminClient } = await createTestAgency());
});

async function listNames(path) {
  return (await adminClient.get(path)).body.items.map(({ name }) => name);
}

async function syncEmployee(overrides = {}) {
  const record = { externalId: 'E-1', name: 'Chidi Eze', discipline: 'HHA', ...overrides };
  await adminClient.put('/sync/employees', { records: [record] });
  return (await adminClient.get('/employees')).body.items[0];
}

describe('lists', () => {
  test.each([
    ['employees', createEmployee],
    ['clients', createClient],
  ])('a search of %s ignores case, accents and word order', async (kind, createPerson) => {
    await createPerson(agency, { name: 'Araceli Muñoz' });
    await createPerson(agency, { name: 'Maeve O’Neill' });

    expect(await listNames(`/${kind}?search=MUNOZ%20ara`)).toEqual(['Araceli Muñoz']);
  });

  test('pages continue in name order', async () => {
    for (const name of ['Zofia Nowak', 'Émile Roy', 'anna Lee'])
      await createClient(agency, { name });

    const { body } = await adminClient.get('/clients?limit=1');

    expect(await listNames(`/clients?cursor=${body.nextCursor}`)).toEqual([
      'Émile Roy',
      'Zofia Nowak',
    ]);
  });

  test('filters by status', async () => {
    await createClient(agency, { name: 'Opal Greer', status: 'discharged' });
    await createClient(agency, { name: 'Otis Freeman' });

    expect(await listNames('/clients?status=discharged')).toEqual(['Opal Greer']);
  });

  test('rejects a cursor of another list', async () => {
    await createEmployee(agency);
    await createEmployee(agency);
    const { body } = await adminClient.get('/employees?limit=1');

    expect((await adminClient.get(`/clients?cursor=${body.nextCursor}`)).status).toBe(400);
  });

  test.each([
    [6, false],
    [8, true],
  ])('a sync %i days ago has isStale %s', async (dayCount, isStale) => {
    await createEmployee(agency, { syncedAt: subDays(new Date(), dayCount) });

    expect((await adminClient.get('/directory')).body.employees.isStale).toBe(isStale);
  });
});

describe('edits', () => {
  test.each([
    ['name', 'Chidi Obi'],
    ['discipline', 'RN'],
    ['phone', null],
    ['active', false],
  ])("rejects a change to a synced employee's %s", async (field, value) => {
    const { id } = await syncEmployee({ phone: '512-555-0100' });

    const response = await adminClient.patch(`/employees/${id}`, { [field]: value });

    expect(response).toMatchObject({ status: 409, body: { code: 'read_only_field', field } });
  });

  test('rejects a change to a synced client', async () => {
    const { id } = await createClient(agency, { syncedAt: new Date() });

    const response = await adminClient.patch(`/clients/${id}`, { status: 'discharged' });

    expect(response).toMatchObject({ status: 409, body: { field: 'status' } });
  });

  test('a phone number that the source lacks can be entered, and outlasts a sync', async () => {
    const { id } = await syncEmployee();

    await adminClient.patch(`/employees/${id}`, { phone: '512-555-0100' });

    expect((await syncEmployee({ phone: null })).phone).toBe('512-555-0100');
  });

  test('an employee who was added in the app stays editable', async () => {
    const { body } = await adminClient.post('/employees', { name: 'Linh Tran', discipline: 'LPN' });

    const response = await adminClient.patch(`/employees/${body.id}`, { discipline: 'RN' });

    expect(response.body).toMatchObject({ name: 'Linh Tran', discipline: 'RN' });
  });

  test.each([
    ['name', ' '],
    ['phone', 'call me'],
    ['email', 'linh@'],
  ])('rejects the %s %j', async (field, value) => {
    const response = await adminClient.post('/employees', {
      name: 'Linh Tran',
      discipline: 'LPN',
      [field]: value,
    });

    expect(response).toMatchObject({ status: 400, body: { field } });
  });
});

test('employees are filtered by email address in any letter case', async () => {
  await createEmployee(agency);
  const { id } = await createEmployee(agency, { email: 'Ann@example.com' });

  const response = await adminClient.get('/employees?email=ann@EXAMPLE.com');

  expect(response.body.items).toMatchObject([{ id }]);
});

test('opening a client is audited', async () => {
  const { id } = await createClient(agency);

  await adminClient.get(`/clients/${id}`);

  expect(await listRows(agency, 'auditEvents')).toMatchObject([
    { action: 'view', entity: 'client', entityId: id },
  ]);
});
