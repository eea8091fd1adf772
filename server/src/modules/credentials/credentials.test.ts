import { addCalendarDays } from '@hearthline/contracts/calendar';
import { beforeEach, describe, expect, test } from 'vitest';
import { getAgencyToday, listRows, runInAgency } from '../../../../test/factories/agencies';
import {
  createCredential,
  createCredentialRequirement,
  createLinkedEmployee,
} from '../../../../test/factories/credentials';
import { createEmployee } from '../../../../test/factories/directory';
import { createShift } from '../../../../test/factories/scheduling';
import { createTestAgency, setCurrentTime, setUpTestServer } from '../../../../test/server/harness';
import { loadCredentialGaps } from './gaps';

setUpTestServer();

let agency, adminClient, staffClient, donClient, employee;

beforeEach(async () => {
  // 9 PM on March 10 in the agency's zone, when the UTC date is already March 11.
  setCurrentTime('2027-03-11T03:00:00Z');
  ({ agency, adminClient, staffClient, donClient } = await createTestAgency());
  employee = await createLinkedEmployee(agency, staffClient.user, { discipline: 'RN' });
});

function getDate(dayOffset) {
  return addCalendarDays(getAgencyToday(agency), dayOffset);
}

function postCredential(client, overrides = {}) {
  return client.post('/credentials', {
    employeeId: employee.id,
    type: 'CPR certification',
    expiresOn: getDate(365),
    ...overrides,
  });
}

async function listItems(client, queryString = '') {
  return (await client.get(`/credentials${queryString}`)).body.items;
}

describe('status', () => {
  test.each([
    ['2027-03-09', 'expired'],
    ['2027-03-10', 'expiring'],
    ['2027-04-09', 'expiring'],
    ['2027-04-10', 'valid'],
  ])('on 2027-03-10, an expiry of %s is listed as %s', async (expiresOn, status) => {
    await postCredential(adminClient, { expiresOn });

    expect(await listItems(adminClient, `?status=${status}`)).toMatchObject([{ status }]);
  });

  test('Home counts the credentials of active employees only', async () => {
    await createCredential(agency, employee, { expiresInDays: 30 });
    await createCredential(agency, employee, { type: 'TB test', expiresInDays: -1 });
    await createCredential(agency, await createEmployee(agency, { active: false }), {
      expiresInDays: 5,
    });

    const { body } = await adminClient.get('/home');

    expect(body).toMatchObject({ expiringCredentialCount: 1, expiredCredentialCount: 1 });
  });

  test('pages follow the order of urgency', async () => {
    await createCredential(agency, employee, { type: 'Valid' });
    await createCredential(agency, employee, { type: 'Pending', approval: 'pending' });
    await createCredential(agency, employee, { type: 'Later', expiresInDays: 20 });
    await createCredential(agency, employee, { type: 'Sooner', expiresInDays: 2 });
    await createCredential(agency, employee, { type: 'Expired', expiresInDays: -2 });
    await createCredentialRequirement(agency, 'RN', 'Missing');

    const types = [];
    let cursor = '';
    do {
      const { body } = await adminClient.get(`/credentials?limit=2&cursor=${cursor}`);
      types.push(...body.items.map(({ type }) => type));
      cursor = body.nextCursor;
    } while (cursor);

    expect(types).toEqual(['Expired', 'Sooner', 'Later', 'Missing', 'Pending', 'Valid']);
  });

  test('the summary counts an employee with two lapses once', async () => {
    await createCredential(agency, employee, { expiresInDays: -1 });
    await createCredentialRequirement(agency, 'RN', 'RN license');
    await createCredential(agency, await createEmployee(agency));

    const { body } = await adminClient.get('/credential-summary');

    expect(body).toMatchObject({
      employeeCount: 2,
      readyEmployeeCount: 1,
      counts: { expired: 1, missing: 1, valid: 1 },
    });
  });

  test('a lapse affects only the shifts after the expiry date', async () => {
    const { id } = await createCredential(agency, employee, { expiresInDays: 3 });
    await createShift(agency, { employeeId: employee.id, date: getDate(3) });
    await createShift(agency, { employeeId: employee.id, date: getDate(5), status: 'cancelled' });
    const shift = await createShift(agency, { employeeId: employee.id, date: getDate(4) });

    const { body } = await adminClient.get(`/credentials/${id}`);

    expect(body).toMatchObject({ affectedShiftCount: 1, affectedShifts: [{ id: shift.id }] });
  });
});

describe('renewal', () => {
  test('supersedes the older credential, in any spelling of its type', async () => {
    await createCredential(agency, employee, { expiresInDays: -3 });

    await postCredential(adminClient, { type: 'cpr  Certification' });

    expect(await listItems(adminClient)).toMatchObject([
      { type: 'CPR certification', status: 'valid' },
    ]);
  });

  test('deleting it makes the older credential current again', async () => {
    const older = await createCredential(agency, employee, { expiresInDays: -3 });
    const { body: renewal } = await postCredential(adminClient);

    await adminClient.delete(`/credentials/${renewal.id}`);

    expect(await listItems(adminClient)).toMatchObject([{ id: older.id, status: 'expired' }]);
  });

  test('concurrent renewals leave one current credential', async () => {
    await Promise.all(
      [100, 300, 200].map((days) => postCredential(adminClient, { expiresOn: getDate(days) })),
    );

    expect(await listItems(adminClient)).toMatchObject([{ expiresOn: getDate(300) }]);
  });
});

describe('invalid input', () => {
  test.each([
    [
      'an expiry before the issue date',
      { issuedOn: '2026-05-01', expiresOn: '2026-04-30' },
      'expiresOn',
    ],
    ['an issue date in the future', { issuedOn: '2027-03-11' }, 'issuedOn'],
    ['a date that does not exist', { expiresOn: '2027-02-30' }, 'expiresOn'],
    ['a blank type', { type: ' ' }, 'type'],
    ['a document that is not an upload', { documentUrl: '/credentials' }, 'documentUrl'],
  ])('rejects %s', async (_description, overrides, field) => {
    expect(await postCredential(adminClient, overrides)).toMatchObject({
      status: 400,
      body: { field },
    });
  });

  test('rejects an edit that moves the expiry before the stored issue date', async () => {
    const { id } = await createCredential(agency, employee, { issuedOn: '2026-05-01' });

    const response = await adminClient.patch(`/credentials/${id}`, { expiresOn: '2026-04-30' });

    expect(response).toMatchObject({ status: 400, body: { field: 'expiresOn' } });
  });

  test('rejects a duplicate', async () => {
    await postCredential(adminClient);

    expect(await postCredential(adminClient)).toMatchObject({
      status: 409,
      body: { field: 'expiresOn' },
    });
  });
});

test('the number is stored encrypted', async () => {
  const { body } = await postCredential(adminClient, { number: 'RN-884213' });

  const [row] = await listRows(agency, 'credentials');
  expect(body.number).toBe('RN-884213');
  expect(row.number.includes('884213')).toBe(false);
});

describe('own credentials', () => {
  test('staff list only their own', async () => {
    const own = await createCredential(agency, employee);
    await createCredential(agency, await createEmployee(agency));

    expect(await listItems(staffClient)).toMatchObject([{ id: own.id }]);
  });

  test('Home counts only their own for staff', async () => {
    await createCredential(agency, employee, { expiresInDays: 10 });
    await createCredential(agency, await createEmployee(agency), { expiresInDays: 10 });

    expect((await staffClient.get('/home')).body.expiringCredentialCount).toBe(1);
  });

  test('a user without an employee has none', async () => {
    await createCredential(agency, employee);

    expect(await listItems(donClient)).toEqual([]);
  });

  test.each([
    ['list', () => donClient.get(`/credentials?employeeId=${employee.id}`)],
    ['read', ({ id }) => donClient.get(`/credentials/${id}`)],
    ['delete', ({ id }) => donClient.delete(`/credentials/${id}`)],
    ['submit', () => postCredential(donClient)],
  ])("the DON cannot %s another employee's", async (_action, sendRequest) => {
    const credential = await createCredential(agency, employee, { approval: 'pending' });

    expect((await sendRequest(credential)).status).toBe(403);
  });

  test('staff cannot delete an approved one', async () => {
    const { id } = await createCredential(agency, employee, { expiresInDays: -1 });

    expect((await staffClient.delete(`/credentials/${id}`)).status).toBe(403);
  });

  test('staff see no client of an affected shift', async () => {
    const { id } = await createCredential(agency, employee, { expiresInDays: -1 });
    await createShift(agency, { employeeId: employee.id, date: getDate(1) });

    expect((await staffClient.get(`/credentials/${id}`)).body.affectedShifts).toEqual([]);
  });
});

describe('requirements', () => {
  test('a required type is missing for the discipline in any letter case', async () => {
    await createEmployee(agency, { discipline: 'CNA' });

    await adminClient.put('/credential-requirements', { discipline: 'rn', types: ['RN license'] });

    expect(await listItems(adminClient)).toMatchObject([
      { employeeId: employee.id, type: 'RN license', status: 'missing' },
    ]);
  });

  test('gaps hold what is missing or expired on the given date', async () => {
    await createCredentialRequirement(agency, 'RN', 'RN license');
    await createCredential(agency, employee, { type: 'RN license', approval: 'pending' });
    await createCredential(agency, employee, { type: 'TB test', expiresInDays: 4 });
    await createCredential(agency, employee, { type: 'First aid', expiresInDays: 5 });

    const gaps = await runInAgency(agency, (context) =>
      loadCredentialGaps(context, [employee.id], getDate(5)),
    );

    expect(gaps.get(employee.id)).toMatchObject([
      { type: 'TB test', status: 'expired' },
      { type: 'RN license', status: 'missing' },
    ]);
  });
});
