import { beforeEach, describe, expect, test, vi } from 'vitest';
import { uploadImport } from '../../../../test/factories/imports';
import { createShift } from '../../../../test/factories/scheduling';
import {
  connectSocket,
  createTestAgency,
  setCurrentTime,
  setUpTestServer,
} from '../../../../test/server/harness';

setUpTestServer();

// Wednesday, January 13, in the agency's zone, and already Thursday in UTC.
beforeEach(() => setCurrentTime('2027-01-13T22:00:00-06:00'));

function importRevenue(client, rows, kind = 'revenue') {
  return uploadImport(client, kind, ['date,amount,source', ...rows]);
}

async function listPeriods(client, period = 'week') {
  return (await client.get(`/revenue?period=${period}`)).body.periods;
}

async function getJanuaryBreakdown(client) {
  return (await client.get('/revenue/breakdown?from=2027-01-01&to=2027-01-31')).body;
}

describe('revenue', () => {
  test('counts processed shifts, and reports unbilled ones and missing rates apart', async () => {
    const { agency, ownerClient } = await createTestAgency();
    await createShift(agency, { status: 'processed', billRateCents: 100 });
    await createShift(agency, { status: 'processed', billRateCents: null });
    await createShift(agency, { status: 'completed', billRateCents: 20 });
    await createShift(agency, { status: 'filled', billRateCents: 3 });

    expect((await listPeriods(ownerClient)).at(-1)).toMatchObject({
      from: '2027-01-11',
      amountCents: 100,
      unbilledCents: 20,
      rateMissingCount: 1,
    });
  });

  test("imported entries take the place of their day's shifts", async () => {
    const { agency, ownerClient } = await createTestAgency();
    await createShift(agency, { status: 'processed', date: '2027-01-04', billRateCents: 100 });
    await createShift(agency, { status: 'processed', date: '2027-01-05', billRateCents: 20 });

    await importRevenue(ownerClient, ['2027-01-04,7,Medicaid']);

    expect(await getJanuaryBreakdown(ownerClient)).toMatchObject({
      amountCents: 720,
      sources: [
        { name: 'Medicaid', amountCents: 700 },
        { name: null, amountCents: 20 },
      ],
      clients: [
        { name: null, amountCents: 700 },
        { name: 'Harold Jennings', amountCents: 20 },
      ],
    });
  });

  test('the preview names the days that an import takes over', async () => {
    const { agency, ownerClient } = await createTestAgency();
    await createShift(agency, { status: 'processed', date: '2027-01-04', billRateCents: 100 });

    const { body } = await importRevenue(
      ownerClient,
      ['1/4/2027,7,', '1/6/2027,7,'],
      'revenue/preview',
    );

    expect(body.notices).toEqual([
      'This file takes the place of processed shifts worth $1.00 on Jan 4.',
    ]);
  });

  test('a repeated import counts its rows once', async () => {
    const { ownerClient } = await createTestAgency();
    const rows = ['2027-01-04,7,Medicaid', '2027-01-04,7,Medicaid', '2027-01-04,1,'];

    await importRevenue(ownerClient, rows);
    await importRevenue(ownerClient, rows);

    expect((await getJanuaryBreakdown(ownerClient)).amountCents).toBe(1500);
  });

  test('shifts count again once imported entries are deleted', async () => {
    const { agency, ownerClient } = await createTestAgency();
    await createShift(agency, { status: 'processed', date: '2027-01-04', billRateCents: 100 });
    await importRevenue(ownerClient, ['2027-01-04,7,']);

    await ownerClient.delete('/revenue/entries?from=2027-01-04&to=2027-01-10');

    expect((await getJanuaryBreakdown(ownerClient)).amountCents).toBe(100);
  });

  test('a finished month is compared with the whole month before', async () => {
    const { ownerClient } = await createTestAgency();
    await importRevenue(ownerClient, ['2026-11-30,100,', '2026-12-31,110,']);

    expect((await listPeriods(ownerClient, 'month')).at(-2).comparison).toEqual({
      dayCount: null,
      changeCents: 1000,
      changePercent: 10,
    });
  });

  test('an unfinished week is compared with the same days of the week before', async () => {
    const { ownerClient } = await createTestAgency();
    await importRevenue(ownerClient, [
      '2027-01-05,100,',
      '2027-01-06,900,',
      '2027-01-12,150,',
      '2027-01-13,1,',
    ]);

    expect((await listPeriods(ownerClient)).at(-1).comparison).toEqual({
      dayCount: 2,
      changeCents: 5000,
      changePercent: 50,
    });
  });

  test('an admin without finance access receives no finance event', async () => {
    const { ownerClient, adminClient } = await createTestAgency();
    const { received } = await connectSocket(adminClient);
    const listResources = () => received.map(({ payload }) => payload.resource);

    await importRevenue(ownerClient, ['2027-01-04,7,']);
    await uploadImport(ownerClient, 'pnl', 'month,category,amount\n2026-10,Rent,1');
    await uploadImport(ownerClient, 'clients', 'ID,Name\n1,Ruth Castillo');

    await vi.waitFor(() => expect(listResources()).toContain('directory'), { timeout: 10_000 });
    expect(listResources().filter((resource) => ['revenue', 'pnl'].includes(resource))).toEqual([]);
  });
});

describe('projection', () => {
  test('sums the staffed shifts of the 28 days from today, week by week', async () => {
    const { agency, ownerClient } = await createTestAgency();
    for (const date of ['2027-01-12', '2027-01-13', '2027-01-19', '2027-02-09', '2027-02-10'])
      await createShift(agency, { date, billRateCents: 100 });

    const { body } = await ownerClient.get('/projection');

    expect(body.weeks.map((week) => week.scheduledCents)).toEqual([200, 0, 0, 100]);
  });

  test('gives the unrounded fill rate and the value of the open shifts', async () => {
    const { agency, ownerClient } = await createTestAgency();
    for (const status of ['filled', 'filled', 'open', 'cancelled'])
      await createShift(agency, { status, billRateCents: 100 });

    expect((await ownerClient.get('/projection')).body).toMatchObject({
      scheduledCents: 200,
      fillRate: 200 / 3,
      openShiftCents: 100,
    });
  });

  test('has no fill rate without a staffed shift', async () => {
    const { agency, ownerClient } = await createTestAgency();
    await createShift(agency, { status: 'open' });

    expect((await ownerClient.get('/projection')).body.fillRate).toBeNull();
  });

  test('only the weeks after the last shift have no schedule', async () => {
    const { agency, ownerClient } = await createTestAgency();
    await createShift(agency, { date: '2027-01-20' });

    const { body } = await ownerClient.get('/projection');

    expect(body.weeks.map((week) => week.hasSchedule)).toEqual([true, true, false, false]);
  });
});
