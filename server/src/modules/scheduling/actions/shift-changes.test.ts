import { beforeEach, describe, expect, test } from 'vitest';
import { listRows } from '../../../../../test/factories/agencies';
import { createClient } from '../../../../../test/factories/directory';
import { createShift, createShiftException } from '../../../../../test/factories/scheduling';
import {
  createTestAgency,
  setCurrentTime,
  setUpTestServer,
} from '../../../../../test/server/harness';

setUpTestServer();

const TODAY = '2027-03-08';
let agency, adminClient, ownerClient;

beforeEach(async () => {
  setCurrentTime(`${TODAY}T15:00:00-05:00`);
  ({ agency, adminClient, ownerClient } = await createTestAgency({ timezone: 'America/New_York' }));
});

async function addShift(client, overrides) {
  const { id: clientId } = await createClient(agency);
  return client.post('/shifts', {
    clientId,
    date: TODAY,
    startTime: '09:00',
    endTime: '13:00',
    ...overrides,
  });
}

async function listItems(path) {
  return (await ownerClient.get(path)).body.items;
}

describe('adding', () => {
  test('a weekly shift keeps its local time across a clock change', async () => {
    await addShift(adminClient, { weekCount: 2 });

    expect(await listItems('/open-shifts')).toMatchObject([
      { start: '2027-03-08T09:00:00-05:00' },
      { start: '2027-03-15T09:00:00-04:00' },
    ]);
  });

  test.each([
    ['2027-03-13', 7000],
    ['2027-11-06', 9000],
  ])('22:00 to 06:00 from %s at 10 dollars an hour bills %i cents', async (date, expected) => {
    const { body } = await addShift(ownerClient, {
      date,
      startTime: '22:00',
      endTime: '06:00',
      hourlyRateCents: 1000,
    });

    expect(body.billRateCents).toBe(expected);
  });

  test('an amount from an admin without finance access is ignored', async () => {
    await addShift(adminClient, { billRateCents: 5000 });

    expect(await listItems('/shifts')).toMatchObject([{ billRateCents: null }]);
  });

  test('a double booking in a later week adds no shift', async () => {
    const { employeeId } = await createShift(agency, { date: '2027-03-22' });

    const { body } = await addShift(adminClient, { employeeId, weekCount: 4 });

    expect(body.message).toBe('Tanya Brooks already has a shift on Mar 22, 8:00 AM');
    expect(await listRows(agency, 'shifts')).toHaveLength(1);
  });

  test.each([
    ['startTime', { startTime: '25:00' }],
    ['startTime', { date: '2027-03-14', startTime: '02:30', endTime: '03:00' }],
    ['weekCount', { weekCount: 53 }],
    ['hourlyRateCents', { hourlyRateCents: 1_000_000_000 }],
  ])('an invalid %s is refused (%j)', async (field, overrides) => {
    expect(await addShift(ownerClient, overrides)).toMatchObject({ status: 400, body: { field } });
  });

  test('a discharged client is refused', async () => {
    const { id: clientId } = await createClient(agency, { status: 'discharged' });

    expect((await addShift(adminClient, { clientId })).body.code).toBe('client_discharged');
  });
});

describe('lists across days', () => {
  test('open shifts cover 28 days', async () => {
    await addShift(adminClient, { weekCount: 5 });

    expect(await listItems('/open-shifts')).toHaveLength(4);
  });

  test("upcoming shifts are an employee's shifts that have not ended", async () => {
    const { employeeId } = await createShift(agency, { endHour: 12 });
    const { id } = await createShift(agency, { employeeId, startHour: 14, endHour: 16 });
    await createShift(agency, { endHour: 16 });

    expect(await listItems(`/upcoming-shifts?employeeId=${employeeId}`)).toMatchObject([{ id }]);
  });
});

describe('cancelling', () => {
  test.each([
    [false, 2],
    [true, 1],
  ])(
    'the second of three weeks with includesLaterWeeks %s leaves %i',
    async (includesLaterWeeks, expected) => {
      await addShift(adminClient, { weekCount: 3 });
      const [, secondShift] = await listItems('/open-shifts');

      await adminClient.post(`/shifts/${secondShift.id}/cancel`, { includesLaterWeeks });

      expect(await listItems('/open-shifts')).toHaveLength(expected);
    },
  );

  test('a shift with a clock-in is refused', async () => {
    const { id } = await createShift(agency, { status: 'in_progress' });

    expect((await adminClient.post(`/shifts/${id}/cancel`, {})).body.code).toBe('shift_started');
  });

  test('a restored shift is open', async () => {
    const { id } = await createShift(agency, { status: 'cancelled' });

    expect((await adminClient.post(`/shifts/${id}/restore`)).body.status).toBe('open');
  });
});

describe('clock times', () => {
  function correctTimes({ id }, clockInTime, clockOutTime) {
    const [clockIn, clockOut] = [clockInTime, clockOutTime].map(
      (time) => time && { date: TODAY, time },
    );
    return adminClient.post(`/shifts/${id}/clock-times`, {
      clockIn,
      clockOut,
      reason: 'Paper timesheet',
    });
  }

  test('a correction closes the late exception', async () => {
    const shift = await createShift(agency, { status: 'completed', minutesLate: 22 });
    await createShiftException(agency, shift);

    expect((await correctTimes(shift, '08:00', '12:00')).body).toMatchObject({
      clockInAt: `${TODAY}T08:00:00-05:00`,
      openExceptions: [],
    });
  });

  test.each([
    ['09:00', '08:00', 'The clock-out is before the clock-in'],
    ['08:00', '16:00', 'A clock time is in the future'],
    [null, '12:00', 'There is a clock-out but no clock-in'],
  ])('%s to %s is refused', async (clockInTime, clockOutTime, message) => {
    const { body } = await correctTimes(await createShift(agency), clockInTime, clockOutTime);

    expect(body).toMatchObject({ field: 'clockOut', message });
  });

  test('a processed shift cannot be corrected', async () => {
    const shift = await createShift(agency, { status: 'processed' });

    expect((await correctTimes(shift, '08:00', '11:00')).status).toBe(409);
  });

  test('completing as scheduled fills in only the missing times', async () => {
    const shifts = [
      await createShift(agency, { startHour: 7 }),
      await createShift(agency, { status: 'in_progress', minutesLate: 5 }),
    ];

    await adminClient.post('/shifts/complete', { shiftIds: shifts.map(({ id }) => id) });

    const times = (await listRows(agency, 'shifts')).map(({ clockInAt, clockOutAt }) => [
      clockInAt,
      clockOutAt,
    ]);
    expect(times.toSorted()).toEqual([
      [`${TODAY}T07:00:00-05:00`, `${TODAY}T12:00:00-05:00`],
      [`${TODAY}T08:05:00-05:00`, `${TODAY}T12:00:00-05:00`],
    ]);
  });

  test('no shift is completed when one has not ended', async () => {
    const shifts = [await createShift(agency), await createShift(agency, { endHour: 16 })];

    const response = await adminClient.post('/shifts/complete', {
      shiftIds: shifts.map(({ id }) => id),
    });

    expect(response.status).toBe(409);
    expect(await listItems('/shifts?status=completed')).toEqual([]);
  });
});

describe('billing', () => {
  test('an adjustment is audited with both amounts', async () => {
    const { id } = await createShift(agency, { status: 'processed', billRateCents: 13_600 });

    await ownerClient.post(`/shifts/${id}/amount`, {
      hourlyRateCents: 5100,
      reason: 'Holiday rate',
    });

    expect(await listRows(agency, 'auditEvents')).toMatchObject([
      { details: { oldAmountCents: 13_600, newAmountCents: 20_400 } },
    ]);
  });

  test('a reopened shift is completed', async () => {
    const { id } = await createShift(agency, { status: 'processed' });

    expect(
      (await ownerClient.post(`/shifts/${id}/reopen`, { reason: 'Wrong times' })).body.status,
    ).toBe('completed');
  });
});

describe('the queue', () => {
  test.each([
    [{ status: 'in_progress', endHour: 13 }, 1],
    [{ status: 'in_progress', endHour: 13.5 }, 0],
    [{ status: 'filled', endHour: 15 }, 1],
    [{ status: 'filled', endHour: 16 }, 0],
  ])('at 15:00, %j gives %i unclocked', async (shift, expected) => {
    await createShift(agency, shift);

    expect(await listItems('/shift-queue?view=unclocked')).toHaveLength(expected);
  });

  test('Process all skips a shift with an open exception', async () => {
    await createShift(agency, { status: 'completed', date: '2027-02-01' });
    const blockedShift = await createShift(agency, { status: 'completed' });
    await createShiftException(agency, blockedShift);

    expect((await adminClient.post('/shifts/process')).body).toEqual({ shiftCount: 1 });
    expect(await listItems('/shift-queue')).toMatchObject([
      { id: blockedShift.id, status: 'completed' },
    ]);
  });

  test('Process all audits each shift', async () => {
    for (const startHour of [7, 8]) await createShift(agency, { status: 'completed', startHour });

    await adminClient.post('/shifts/process');

    expect(await listRows(agency, 'auditEvents')).toHaveLength(2);
  });

  test('Home counts each queued shift once', async () => {
    for (const status of ['completed', 'filled', 'processed'])
      await createShift(agency, { status });
    const shift = await createShift(agency, { status: 'in_progress' });
    for (const type of ['late_clock_in', 'overtime'])
      await createShiftException(agency, shift, { type });

    expect((await adminClient.get('/home')).body.queuedShiftCount).toBe(3);
  });
});

test('restoring a shift with a clock-in does not double-book its employee', async () => {
  const { id, employeeId } = await createShift(agency, { status: 'completed', cancelled: true });
  await createShift(agency, { employeeId });

  const response = await adminClient.post(`/shifts/${id}/restore`);

  expect(response).toMatchObject({ status: 409, body: { code: 'double_booking' } });
});

test('a shift that is completed as scheduled twice stays out of on-time starts', async () => {
  const { id } = await createShift(agency);
  await adminClient.post('/shifts/complete', { shiftIds: [id] });
  await adminClient.post(`/shifts/${id}/clock-times`, {
    clockIn: { date: TODAY, time: '08:00' },
    clockOut: null,
    reason: 'Still on site',
  });

  await adminClient.post('/shifts/complete', { shiftIds: [id] });

  const metrics = await listItems('/care-metrics');
  expect(metrics.find(({ key }) => key === 'on_time_starts').value).toBeNull();
});
