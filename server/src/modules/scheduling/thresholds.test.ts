import { expect, test } from 'vitest';
import { createShift, createShiftException } from '../../../../test/factories/scheduling';
import { createTestAgency, setUpTestServer } from '../../../../test/server/harness';

setUpTestServer();

const PATH = '/agency/exception-thresholds';

async function listExceptions(client, shift) {
  return (await client.get(`/shifts/${shift.id}`)).body.exceptions;
}

test('a lower threshold raises an exception on an old unprocessed shift', async () => {
  const { agency, ownerClient } = await createTestAgency();
  const shift = await createShift(agency, {
    status: 'completed',
    date: '2026-03-02',
    minutesLate: 8,
  });

  await ownerClient.patch(PATH, { lateClockInMinutes: 5 });

  expect(await listExceptions(ownerClient, shift)).toMatchObject([
    { type: 'late_clock_in', status: 'open' },
  ]);
});

test('a lower threshold leaves a processed shift unchanged', async () => {
  const { agency, ownerClient } = await createTestAgency();
  const shift = await createShift(agency, { status: 'processed', minutesLate: 8 });
  await createShift(agency, { status: 'completed' });

  await ownerClient.patch(PATH, { lateClockInMinutes: 5 });

  expect(await listExceptions(ownerClient, shift)).toEqual([]);
});

test('a higher threshold closes an open exception', async () => {
  const { agency, ownerClient } = await createTestAgency();
  const shift = await createShift(agency, { status: 'completed', minutesLate: 22 });
  await createShiftException(agency, shift);

  await ownerClient.patch(PATH, { lateClockInMinutes: 30 });

  expect(await listExceptions(ownerClient, shift)).toMatchObject([{ status: 'resolved' }]);
});

test('changing one threshold keeps the others', async () => {
  const { ownerClient } = await createTestAgency();

  await ownerClient.patch(PATH, { gpsMismatchFeet: 1000 });

  expect((await ownerClient.get(PATH)).body).toEqual({
    lateClockInMinutes: 10,
    missedVisitMinutes: 60,
    overtimeWeeklyHours: 40,
    gpsMismatchFeet: 1000,
  });
});

test.each([0, 37.5, 169, '40', null])('rejects %j overtime hours', async (overtimeWeeklyHours) => {
  const { ownerClient } = await createTestAgency();

  expect((await ownerClient.patch(PATH, { overtimeWeeklyHours })).body.message).toContain(
    'whole number from 1 to 168',
  );
});
