import { beforeEach, expect, test } from 'vitest';
import { updateRow } from '../../../../../test/factories/agencies';
import { createNote } from '../../../../../test/factories/clinical';
import { createClient } from '../../../../../test/factories/directory';
import { createShift, createShiftException } from '../../../../../test/factories/scheduling';
import {
  createTestAgency,
  setCurrentTime,
  setUpTestServer,
} from '../../../../../test/server/harness';

setUpTestServer();
beforeEach(() => setCurrentTime('2027-03-19T12:00:00-05:00'));

async function getMetric(client, key) {
  return (await client.get('/care-metrics')).body.items.find((metric) => metric.key === key);
}

async function createClockedShift(agency, lateMinutes) {
  const shift = await createShift(agency);
  await updateRow('shifts', shift.id, {
    clockInAt: new Date(Date.parse(shift.startAt) + lateMinutes * 60_000),
  });
}

test('averages scores by the agency’s week, with a gap for a week without data', async () => {
  const { agency, donClient } = await createTestAgency();
  for (const [writtenAt, score] of [
    ['2027-03-07T23:30:00-06:00', 50],
    ['2027-03-15T00:10:00-05:00', 80],
    ['2027-03-16T09:00:00-05:00', 91],
  ]) {
    await updateRow('notes', (await createNote(agency, { writtenAt })).id, { score });
  }

  const { trend } = await getMetric(donClient, 'average_note_score');

  expect(trend.map(({ value }) => value)).toEqual([null, null, null, null, null, 50, null, 85.5]);
});

test('counts one client’s falls within 72 hours once', async () => {
  const { agency, donClient } = await createTestAgency();
  const [{ id: clientId }] = await Promise.all([1, 2, 3, 4].map(() => createClient(agency)));
  for (const ageHours of [100, 28, 1])
    await createNote(agency, { clientId, ageHours, text: 'She fell.' });

  expect((await getMetric(donClient, 'falls')).value).toBe(50);
});

test('counts a fall in a note that is too old for an alert', async () => {
  const { agency, donClient } = await createTestAgency();
  await createNote(agency, { text: 'She fell.', writtenAt: '2027-02-10T09:00:00-06:00' });

  expect(await getMetric(donClient, 'falls')).toMatchObject({
    weekStart: '2027-02-08',
    value: 100,
  });
});

test('leaves a false alarm out of the counts', async () => {
  const { agency, donClient } = await createTestAgency();
  const { alerts } = await createNote(agency, { text: 'Went to the ER.' });

  await donClient.post(`/clinical-alerts/${alerts[0].id}/acknowledge`, { falseAlarm: true });

  expect((await getMetric(donClient, 'hospitalizations')).value).toBe(0);
});

test('measures the hours from a high alert to its acknowledgement', async () => {
  const { agency, donClient } = await createTestAgency();
  const { alerts } = await createNote(agency, { text: 'She fell.' });
  setCurrentTime('2027-03-19T12:18:00-05:00');

  await donClient.post(`/clinical-alerts/${alerts[0].id}/acknowledge`, { actionTaken: 'Called' });

  expect((await getMetric(donClient, 'hours_to_acknowledge')).value).toBe(0.3);
});

test('counts a clock-in within the agency’s late limit as on time', async () => {
  const { agency, donClient } = await createTestAgency();
  for (const lateMinutes of [-5, 10, 11]) await createClockedShift(agency, lateMinutes);

  expect((await getMetric(donClient, 'on_time_starts')).value).toBe(66.7);
});

test('leaves an assumed clock-in out of on-time starts', async () => {
  const { agency, donClient } = await createTestAgency();
  const { id, startAt } = await createShift(agency);
  await updateRow('shifts', id, { clockInAt: startAt, assumedClockInAt: startAt });

  expect((await getMetric(donClient, 'on_time_starts')).value).toBeNull();
});

test('does not count a missed visit that closed by itself', async () => {
  const { agency, donClient } = await createTestAgency();
  await createShiftException(agency, await createShift(agency), { type: 'missed_visit' });
  await createShiftException(agency, await createShift(agency), {
    type: 'missed_visit',
    resolvedAt: new Date(),
  });

  expect((await getMetric(donClient, 'missed_visits')).value).toBe(1);
});

test('stores the DON’s target', async () => {
  const { donClient } = await createTestAgency();

  await donClient.put('/care-metrics/falls/target', { target: 1.5 });

  expect((await getMetric(donClient, 'falls')).target).toBe(1.5);
});
