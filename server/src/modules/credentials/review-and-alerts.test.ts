import { beforeEach, describe, expect, test } from 'vitest';
import { listRows, runInAgency } from '../../../../test/factories/agencies';
import { createCredential, createLinkedEmployee } from '../../../../test/factories/credentials';
import { runScheduledJob } from '../../../../test/factories/jobs';
import { listPushes } from '../../../../test/factories/notifications';
import { createTestAgency, setCurrentTime, setUpTestServer } from '../../../../test/server/harness';

setUpTestServer();

const START_TIME = Date.parse('2027-05-01T09:00:00-05:00');
const DAY_MS = 86_400_000;

let agency, ownerClient, adminClient, staffClient, employee;

beforeEach(async () => {
  setCurrentTime(START_TIME);
  ({ agency, ownerClient, adminClient, staffClient } = await createTestAgency());
  employee = await createLinkedEmployee(agency, staffClient.user);
});

async function postRenewal(client) {
  const body = { employeeId: employee.id, type: 'CPR certification', expiresOn: '2029-05-01' };
  return (await client.post('/credentials', body)).body;
}

async function listNotifications({ user }) {
  const rows = await listRows(agency, 'notifications');
  return runInAgency(agency, async ({ cipher }) =>
    rows
      .filter(({ userId }) => userId === user.id)
      .toSorted((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
      .map(({ title, body }) => ({
        title: cipher.decryptText(title),
        body: cipher.decryptText(body),
      })),
  );
}

async function runAlertsOnDay(dayOffset) {
  setCurrentTime(START_TIME + dayOffset * DAY_MS);
  await runScheduledJob(agency, 'send_credential_alerts');
}

describe('approval', () => {
  test('a submitted renewal does not count yet', async () => {
    await createCredential(agency, employee, { expiresInDays: -1 });

    await postRenewal(staffClient);

    expect((await adminClient.get('/home')).body.expiredCredentialCount).toBe(1);
  });

  test('an approved renewal counts', async () => {
    await createCredential(agency, employee, { expiresInDays: -1 });
    const { id } = await postRenewal(staffClient);

    await adminClient.post(`/credentials/${id}/approve`);

    expect((await adminClient.get('/home')).body.expiredCredentialCount).toBe(0);
  });

  test('a submission notifies the admins', async () => {
    await postRenewal(staffClient);

    expect(await listNotifications(adminClient)).toEqual([
      { title: 'CPR certification to review', body: 'Submitted by Grace Kim' },
    ]);
  });

  test('a rejection tells the holder why', async () => {
    const { id } = await postRenewal(staffClient);

    await adminClient.post(`/credentials/${id}/reject`, { reason: 'The photo is blurry' });

    expect(await listNotifications(staffClient)).toEqual([
      { title: 'CPR certification rejected', body: 'The photo is blurry' },
    ]);
  });

  test('submitting again replaces the rejected credential', async () => {
    const { id } = await postRenewal(staffClient);
    await adminClient.post(`/credentials/${id}/reject`, { reason: 'The photo is blurry' });

    await postRenewal(staffClient);

    expect((await staffClient.get('/credentials')).body.items).toMatchObject([
      { approval: 'pending' },
    ]);
  });

  test('of two opposite decisions at once, one is refused', async () => {
    const { id } = await postRenewal(staffClient);

    const responses = await Promise.all([
      adminClient.post(`/credentials/${id}/approve`),
      ownerClient.post(`/credentials/${id}/reject`, { reason: 'Wrong card' }),
    ]);

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409]);
  });
});

describe('expiry alerts', () => {
  test('go out once each at 30, 7 and 0 days', async () => {
    await createCredential(agency, employee, { type: 'TB test', expiresInDays: 31 });

    for (const dayOffset of [0, 1, 2, 23, 24, 25, 30, 31, 32]) await runAlertsOnDay(dayOffset);

    expect((await listNotifications(adminClient)).map(({ title }) => title)).toEqual([
      'TB test expires in 30 days',
      'TB test expires in 7 days',
      'TB test expires today',
    ]);
  });

  test('go to owners, admins and the holder', async () => {
    await createCredential(agency, employee, { expiresInDays: 7 });

    await runAlertsOnDay(0);

    const userIds = (await listRows(agency, 'notifications')).map(({ userId }) => userId);
    expect(userIds.toSorted()).toEqual(
      [ownerClient, adminClient, staffClient].map(({ user }) => user.id).toSorted(),
    );
  });

  test('after downtime, only the latest missed one is sent', async () => {
    await createCredential(agency, employee, { type: 'TB test', expiresInDays: 35 });

    await runAlertsOnDay(30);

    expect(await listNotifications(adminClient)).toMatchObject([
      { title: 'TB test expires in 5 days' },
    ]);
  });

  test('several on one day are one push', async () => {
    await createCredential(agency, employee, { type: 'TB test', expiresInDays: 7 });
    await createCredential(agency, employee, { type: 'First aid', expiresInDays: 30 });

    await runAlertsOnDay(0);

    expect(await listPushes(agency, adminClient.user)).toHaveLength(1);
  });

  test('stop once the credential is renewed', async () => {
    await createCredential(agency, employee, { expiresInDays: 7 });
    await postRenewal(adminClient);

    await runAlertsOnDay(0);

    expect(await listNotifications(adminClient)).toEqual([]);
  });

  test('about another employee are hidden from an admin who becomes staff', async () => {
    await createCredential(agency, employee, { expiresInDays: 7 });
    await runAlertsOnDay(0);

    await ownerClient.patch(`/users/${adminClient.user.id}`, { role: 'staff' });

    expect((await adminClient.get('/notifications')).body.items).toEqual([]);
  });

  test('are listed for a holder with the staff role', async () => {
    await createCredential(agency, employee, { expiresInDays: 7 });

    await runAlertsOnDay(0);

    expect((await staffClient.get('/notifications')).body.items).toHaveLength(1);
  });
});

test('staff can list their own credentials by an uppercase employee id', async () => {
  const response = await staffClient.get(`/credentials?employeeId=${employee.id.toUpperCase()}`);

  expect(response.status).toBe(200);
});
