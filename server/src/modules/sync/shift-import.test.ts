import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { updateRow } from '../../../../test/factories/agencies';
import { createEmployee } from '../../../../test/factories/directory';
import {
  importSampleDirectory,
  readSampleFile,
  uploadImport,
} from '../../../../test/factories/imports';
import { createTestAgency, setCurrentTime, setUpTestServer } from '../../../../test/server/harness';

setUpTestServer();

const HEADER = 'Date,Client,Caregiver,Start,End,Clock In,Clock Out';
const OPEN_ROW = '1/4/2027,Marjorie Hollis,,8am,noon';
const COMPLETED_ROW = '1/4/2027,Marjorie Hollis,Linh Tran,8am,noon,8:00,12:00';

async function createAgencyWithDirectory() {
  setCurrentTime('2027-01-08T18:00:00Z');
  const testAgency = await createTestAgency();
  const { ownerClient } = testAgency;
  await importSampleDirectory(ownerClient);
  return {
    ...testAgency,
    importShifts: async (contents, options?) =>
      (await uploadImport(ownerClient, 'shifts', contents, options)).body,
    listShifts: async (date = '2027-01-04') =>
      (await ownerClient.get(`/shifts?date=${date}`)).body.items,
  };
}

describe('sample files', () => {
  test('the visit export rejects only the row with an unknown client', async () => {
    const { importShifts } = await createAgencyWithDirectory();

    expect(await importShifts(readSampleFile('visit-export.csv'))).toMatchObject({
      createdCount: 7,
      errors: [{ rowNumber: 9, message: expect.stringContaining('99999') }],
    });
  });

  test('the visit export gives each shift its status, amount and exceptions', async () => {
    const { importShifts, listShifts } = await createAgencyWithDirectory();

    await importShifts(readSampleFile('visit-export.csv'));

    expect(await listShifts()).toMatchObject([
      { externalId: '9001', status: 'completed', openExceptions: [] },
      {
        externalId: '9002',
        billRateCents: 28_000,
        openExceptions: [{ type: 'late_clock_in', magnitude: 24 }],
      },
      { externalId: '9003', billRateCents: 14_250, openExceptions: [] },
      { externalId: '9004', status: 'open', openExceptions: [] },
      { externalId: '9005', status: 'filled', openExceptions: [{ type: 'missed_visit' }] },
      { externalId: '9007', status: 'cancelled', openExceptions: [] },
      { externalId: '9006', status: 'completed', openExceptions: [] },
    ]);
  });

  test('the typed schedule gives 4 shifts and rejects the start "TBD"', async () => {
    const { importShifts, listShifts } = await createAgencyWithDirectory();

    const { errors } = await importShifts(readSampleFile('schedule-typed-in-excel.csv'));

    expect(errors).toMatchObject([
      { rowNumber: 9, message: expect.stringContaining('Start “TBD”') },
    ]);
    expect(await listShifts('2027-01-06')).toMatchObject([
      { employeeName: 'Araceli Muñoz', billRateCents: 13_600 },
      { clientName: 'Ignacio Peña', status: 'open' },
      { clientName: 'Astrid Lindqvist', status: 'open' },
      { clientName: 'Walter Abernathy', end: '2027-01-07T06:00:00-06:00' },
    ]);
  });
});

describe('times', () => {
  test.each([
    ['3/13/2027', 7000],
    ['11/6/2027', 9000],
  ])('a night from %s at 10 dollars an hour bills %i cents', async (date, expected) => {
    const { importShifts, ownerClient } = await createAgencyWithDirectory();

    await importShifts([
      'Date,Client,Start,End,Hourly Rate',
      `${date},Marjorie Hollis,22:00,06:00,10`,
    ]);

    const { body } = await ownerClient.get(
      `/shifts?date=${new Date(`${date} UTC`).toISOString().slice(0, 10)}`,
    );
    expect(body.items[0].billRateCents).toBe(expected);
  });

  test('reads date and time cells of a workbook', async () => {
    const { importShifts, listShifts } = await createAgencyWithDirectory();
    const createTimeCell = (hour) => ({ value: hour / 24, format: 'h:mm AM/PM' });
    const row = [
      { value: new Date('2027-01-04'), format: 'm/d/yyyy' },
      412,
      createTimeCell(22),
      createTimeCell(6.5),
    ];

    await importShifts(
      await writeWorkbook([['Date', 'Client ID', 'Start', 'End'], row]).toBuffer(),
    );

    expect(await listShifts()).toMatchObject([
      { start: '2027-01-04T22:00:00-06:00', end: '2027-01-05T06:30:00-06:00' },
    ]);
  });

  test.each([
    ['2/30/2027,Marjorie Hollis,,8am,noon', 'is not a date'],
    ['1/4/2027,Marjorie Hollis,,9:00,5:00', 'Add AM or PM'],
    ['1/4/2027,Marjorie Hollis,,9am,9am', 'same as the start'],
    ['3/14/2027,Marjorie Hollis,,2:30 AM,6am', 'clocks go forward'],
    ['11/7/2027,Marjorie Hollis,,1:30 AM,6am', 'happens twice'],
    ['1/9/2027,Marjorie Hollis,Linh Tran,8am,noon,8am', 'in the future'],
    ['1/4/2027,Marjorie Hollis,Linh Tran,8am,noon,11am,9am', 'before the clock-in'],
    ['1/4/2027,Marjorie Hollis,,8am,noon,8am', 'no employee'],
    ['1/4/2027,Marjorie Hollis,Lin Tram,8am,noon', 'No employee is named'],
  ])('rejects the row %s', async (row, expectedMessage) => {
    const { importShifts } = await createAgencyWithDirectory();

    expect((await importShifts([HEADER, row])).errors).toEqual([
      { rowNumber: 2, message: expect.stringContaining(expectedMessage) },
    ]);
  });

  test('refuses a file whose dates have the day first', async () => {
    const { importShifts } = await createAgencyWithDirectory();

    const { message } = await importShifts([
      HEADER,
      '04/01/2027,Marjorie Hollis,,8am,noon',
      '14/01/2027,Marjorie Hollis,,8am,noon',
    ]);

    expect(message).toContain('has the day first');
  });
});

describe('repeated imports', () => {
  test('a two-caregiver visit without ids stays two shifts', async () => {
    const { importShifts } = await createAgencyWithDirectory();
    const rows = [
      '1/4/2027,Marjorie Hollis,Linh Tran,8am,noon',
      '1/4/2027,Marjorie Hollis,Chidi Okafor,8am,noon',
    ];
    await importShifts([HEADER, ...rows]);

    expect(await importShifts([HEADER, ...rows.toReversed()])).toMatchObject({
      createdCount: 0,
      unchangedCount: 2,
    });
  });

  test('an assignment made in the app survives a change to another field', async () => {
    const { agency, importShifts, listShifts } = await createAgencyWithDirectory();
    await importShifts([HEADER, OPEN_ROW]);
    const { id: employeeId } = await createEmployee(agency);
    await updateRow('shifts', (await listShifts())[0].id, { employeeId });

    await importShifts([HEADER, OPEN_ROW.replace('noon', '1pm')]);

    expect(await listShifts()).toMatchObject([{ employeeId, end: '2027-01-04T13:00:00-06:00' }]);
  });

  test('an absent column changes nothing', async () => {
    const { importShifts } = await createAgencyWithDirectory();
    await importShifts([HEADER, COMPLETED_ROW]);

    expect(
      (await importShifts(['Date,Client,Start,End', '1/4/2027,Marjorie Hollis,8am,noon']))
        .unchangedCount,
    ).toBe(1);
  });

  test('a change to a processed shift is reported', async () => {
    const { importShifts } = await createAgencyWithDirectory();
    await importShifts([HEADER, COMPLETED_ROW], { processedBefore: '2027-01-05' });

    const { errors } = await importShifts([HEADER, COMPLETED_ROW.replace('noon', '1pm')]);

    expect(errors).toMatchObject([{ message: expect.stringContaining('already processed') }]);
  });

  test("removeAbsent cancels only unstarted shifts on the file's days", async () => {
    const { importShifts, listShifts } = await createAgencyWithDirectory();
    await importShifts([
      HEADER,
      COMPLETED_ROW,
      '1/4/2027,Ignacio Peña,,9am,5pm',
      '1/5/2027,Ignacio Peña,,9am,5pm',
    ]);

    await importShifts([HEADER, '1/4/2027,Astrid Lindqvist,,1pm,5pm'], { removeAbsent: 'true' });

    const shifts = [...(await listShifts()), ...(await listShifts('2027-01-05'))];
    expect(shifts.map(({ status }) => status)).toEqual(['completed', 'cancelled', 'open', 'open']);
  });
});

test('an import by an admin without finance access ignores amounts', async () => {
  const { adminClient, listShifts } = await createAgencyWithDirectory();

  await uploadImport(adminClient, 'shifts', readSampleFile('visit-export.csv'));

  expect((await listShifts())[0].billRateCents).toBeNull();
});

test.each(['9001.0', '９００１'])('reads the shift id %s as 9001', async (id) => {
  const { importShifts, listShifts } = await createAgencyWithDirectory();

  await importShifts([`Shift ID,${HEADER}`, `${id},${OPEN_ROW}`]);

  expect(await listShifts()).toMatchObject([{ externalId: '9001' }]);
});

test("a notice names the file's date range", async () => {
  const { importShifts } = await createAgencyWithDirectory();

  const { notices } = await importShifts([HEADER, OPEN_ROW, '2/4/2027,Marjorie Hollis,,8am,noon']);

  expect(notices).toEqual([expect.stringContaining('from Jan 4, 2027 to Feb 4, 2027')]);
});

test("a run's errors show no amount to an admin without finance access", async () => {
  const { adminClient, importShifts } = await createAgencyWithDirectory();
  await importShifts([`Hourly Rate,${HEADER}`, `$32.50/hr,${OPEN_ROW}`]);
  const { items } = (await adminClient.get('/import-runs?filter=problems')).body;
  const run = items.find(({ kind }) => kind === 'shifts');

  const { body } = await adminClient.get(`/import-runs/shifts/${run.id}`);

  expect(body.errors).toEqual([
    { rowNumber: 2, message: 'Hourly Rate is not a number like 1,234.56' },
  ]);
});

test('a shift that was cancelled in the app but worked can be restored as completed', async () => {
  const { adminClient, importShifts, listShifts } = await createAgencyWithDirectory();
  await importShifts([HEADER, OPEN_ROW]);
  const [{ id }] = await listShifts();
  await adminClient.post(`/shifts/${id}/cancel`);
  await importShifts([HEADER, COMPLETED_ROW]);

  const { body } = await adminClient.post(`/shifts/${id}/restore`);

  expect(body).toMatchObject({ status: 'completed', employeeName: 'Linh Tran' });
});
