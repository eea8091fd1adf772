import { addCalendarDays } from '@hearthline/contracts/calendar';
import { describe, expect, test } from 'vitest';
import { getAgencyToday, listRows, updateRow } from '../../../../../test/factories/agencies';
import { createObligation } from '../../../../../test/factories/compliance';
import { PNG_BYTES, uploadTestFile } from '../../../../../test/factories/files';
import { runScheduledJob } from '../../../../../test/factories/jobs';
import { listPushes } from '../../../../../test/factories/notifications';
import {
  createTestAgency,
  setCurrentTime,
  setUpTestServer,
} from '../../../../../test/server/harness';

setUpTestServer();

/** A test agency with one obligation, which its admin owns. */
async function setUpObligation(overrides = {}) {
  const testAgency = await createTestAgency();
  const obligation = await createObligation(
    testAgency.agency,
    testAgency.adminClient.user,
    overrides,
  );
  return { ...testAgency, obligation, path: `/obligations/${obligation.id}` };
}

async function getDashboard(client) {
  return (await client.get('/compliance')).body;
}

describe('input', () => {
  test.each([
    ['title', '  ', 'Enter a title'],
    ['dueDate', '2027-02-30', 'Choose a valid date'],
    ['reminderDays', [-1], 'Use whole numbers from 0 to 365'],
    ['reminderDays', [1.5], 'Use whole numbers from 0 to 365'],
    ['reminderDays', [1e12], 'Use whole numbers from 0 to 365'],
  ])('rejects %s = %j', async (field, value, message) => {
    const { adminClient, obligation } = await setUpObligation();

    const response = await adminClient.post('/obligations', { ...obligation, [field]: value });

    expect(response).toMatchObject({
      status: 400,
      body: { field, message: expect.stringContaining(message) },
    });
  });

  test.each([{ active: false }, { role: 'don' }])('rejects an owner with %j', async (values) => {
    const { ownerClient, obligation } = await setUpObligation();
    await updateRow('users', obligation.ownerId, values);

    const response = await ownerClient.post('/obligations', obligation);

    expect(response.body).toMatchObject({
      field: 'ownerId',
      message: 'Choose an active owner or administrator',
    });
  });

  test('defaults to reminders at 14 and 3 days, in the General category', async () => {
    const { adminClient } = await createTestAgency();

    const { body } = await adminClient.post('/obligations', {
      title: 'Drill',
      dueDate: '2030-01-01',
      recurrence: 'none',
      ownerId: adminClient.user.id,
    });

    expect(body).toMatchObject({ reminderDays: [14, 3], category: 'general' });
  });
});

describe('list', () => {
  test('shows past due as overdue before the nightly job has run', async () => {
    const { adminClient, obligation } = await setUpObligation({ dueInDays: -1 });

    const { body } = await adminClient.get('/obligations?status=overdue');

    expect(body.items).toMatchObject([{ id: obligation.id, status: 'overdue' }]);
  });

  test('continues by due date from a cursor', async () => {
    const { agency, adminClient, obligation } = await setUpObligation({ dueInDays: 9 });
    await createObligation(agency, adminClient.user, { dueInDays: 2 });
    const firstPage = await adminClient.get('/obligations?limit=1');

    const { body } = await adminClient.get(
      `/obligations?limit=1&cursor=${firstPage.body.nextCursor}`,
    );

    expect(body).toMatchObject({ items: [{ id: obligation.id }], nextCursor: null });
  });
});

describe('completion', () => {
  test.each([
    ['monthly', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
    ['quarterly', '2026-11-30', ['2027-02-28', '2027-05-30']],
    ['semiannual', '2027-08-31', ['2028-02-29', '2028-08-31']],
    ['annual', '2027-03-14', ['2028-03-14']],
    ['biennial', '2028-02-29', ['2030-02-28', '2032-02-29']],
  ])('%s from %s continues with %j', async (recurrence, dueDate, expectedDates) => {
    const { adminClient, obligation } = await setUpObligation({ recurrence, dueDate });

    const dueDates = [];
    let { id } = obligation;
    while (dueDates.length < expectedDates.length) {
      const { body } = await adminClient.post(`/obligations/${id}/complete`);
      dueDates.push(body.nextDueDate);
      id = body.nextId;
    }

    expect(dueDates).toEqual(expectedDates);
  });

  test("an edit that leaves the due date keeps the series' day", async () => {
    const { adminClient, obligation, path } = await setUpObligation({
      recurrence: 'monthly',
      dueDate: '2027-01-31',
    });
    const nextPath = `/obligations/${(await adminClient.post(`${path}/complete`)).body.nextId}`;
    await adminClient.put(nextPath, {
      ...obligation,
      title: 'Evacuation drill',
      dueDate: '2027-02-28',
    });

    const { body } = await adminClient.post(`${nextPath}/complete`);

    expect(body).toMatchObject({ title: 'Evacuation drill', nextDueDate: '2027-03-31' });
  });

  test('two concurrent completions create one next occurrence', async () => {
    const { agency, adminClient, ownerClient, path } = await setUpObligation({
      recurrence: 'monthly',
    });

    const responses = await Promise.all(
      [adminClient, ownerClient].map((client) => client.post(`${path}/complete`)),
    );

    expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
    expect(await listRows(agency, 'obligations')).toHaveLength(2);
  });

  test('a second completion is rejected when its evidence would be lost', async () => {
    const { adminClient, ownerClient, path } = await setUpObligation();
    await adminClient.post(`${path}/complete`);

    const response = await ownerClient.post(`${path}/complete`, { evidenceNote: 'Held at 9 AM' });

    expect(response.body.code).toBe('already_done');
  });

  test('rejects a completion date in the future', async () => {
    const { adminClient, path } = await setUpObligation();

    const response = await adminClient.post(`${path}/complete`, { completedOn: '2199-01-01' });

    expect(response.body).toMatchObject({
      field: 'completedOn',
      message: 'Choose today or an earlier date',
    });
  });

  test('audits both the entered completion date and the actual one', async () => {
    const { agency, adminClient, path } = await setUpObligation();

    await adminClient.post(`${path}/complete`, { completedOn: '2020-01-01' });

    const event = (await listRows(agency, 'auditEvents')).find(
      ({ action }) => action === 'complete',
    );
    expect(event.details).toMatchObject({
      completedOn: '2020-01-01',
      recordedOn: getAgencyToday(agency),
    });
  });

  test('an owner can open the evidence that an admin attached', async () => {
    const { adminClient, ownerClient, path } = await setUpObligation();
    await adminClient.post(`${path}/complete`, {
      evidenceUrl: (await uploadTestFile(adminClient)).body.url,
    });

    const { body } = await ownerClient.get(path);

    expect((await ownerClient.get(body.evidenceFile.url)).body).toEqual(PNG_BYTES);
  });

  test('a done obligation cannot be moved', async () => {
    const { adminClient, obligation, path } = await setUpObligation({ dueInDays: -5 });
    await adminClient.post(`${path}/complete`);

    const response = await adminClient.put(path, { ...obligation, dueDate: '2199-01-01' });

    expect(response.body.code).toBe('obligation_closed');
  });
});

describe('score', () => {
  test.each([
    [0, { score: 100, dueCount: 0, overdueCount: 0 }],
    [-1, { score: 0, dueCount: 1, overdueCount: 1 }],
    [-89, { score: 0, dueCount: 1, overdueCount: 1 }],
    [-90, { score: 100, dueCount: 0, overdueCount: 1 }],
  ])('an open obligation due in %i days gives %j', async (dueInDays, expected) => {
    const { adminClient } = await setUpObligation({ dueInDays });

    expect(await getDashboard(adminClient)).toMatchObject(expected);
  });

  test('an overdue obligation that is moved and then done counts as late', async () => {
    const { adminClient, obligation, path } = await setUpObligation({ dueInDays: -5 });

    await adminClient.put(path, {
      ...obligation,
      dueDate: addCalendarDays(obligation.dueDate, 30),
    });
    await adminClient.post(`${path}/complete`);

    expect(await getDashboard(adminClient)).toMatchObject({
      score: 0,
      lateCount: 1,
      overdueCount: 0,
    });
  });

  test('a voided obligation leaves the score', async () => {
    const { ownerClient, path } = await setUpObligation({ dueInDays: -5 });

    await ownerClient.post(`${path}/void`, { reason: 'Entered twice' });

    expect(await getDashboard(ownerClient)).toMatchObject({
      score: 100,
      dueCount: 0,
      overdueCount: 0,
    });
  });

  test('Home shows the score and links to an overdue obligation', async () => {
    const { adminClient, path } = await setUpObligation({ dueInDays: -5 });

    const { body } = await adminClient.get('/home');

    expect(body).toMatchObject({
      complianceScore: 0,
      attentionItems: [{ path, detail: 'Marcus Bell · 5 days overdue' }],
    });
  });
});

describe('jobs', () => {
  test.each([
    ['2027-03-01T23:59:00-06:00', 'open'],
    ['2027-03-02T00:01:00-06:00', 'overdue'],
  ])('at %s the nightly job stores an obligation due March 1 as %s', async (instant, status) => {
    setCurrentTime(instant);
    const { agency } = await setUpObligation({ dueDate: '2027-03-01' });

    await runScheduledJob(agency, 'mark_overdue_obligations');

    expect(await listRows(agency, 'obligations')).toMatchObject([{ status }]);
  });

  test("a deactivated user's reminder is pushed to the agency's owner", async () => {
    setCurrentTime('2027-03-01T08:00:00-06:00');
    const { agency, ownerClient, obligation, path } = await setUpObligation({ dueInDays: 3 });
    await updateRow('users', obligation.ownerId, { active: false });

    await runScheduledJob(agency, 'send_obligation_reminders');

    expect(await listPushes(agency, ownerClient.user)).toMatchObject([{ path }]);
  });
});
