import { beforeAll, expect, test } from 'vitest';
import {
  createAgency,
  createSessionToken,
  createUser,
  listRows,
} from '../../../../test/factories/agencies';
import { createObligation } from '../../../../test/factories/compliance';
import { runScheduledJob } from '../../../../test/factories/jobs';
import { createTestClient, setCurrentTime, setUpTestServer } from '../../../../test/server/harness';

// The expected values come from the tables below and UTC arithmetic, without the product's rules.

setUpTestServer();

const DAY_MS = 86_400_000;
const DATES = Array.from({ length: 365 }, (_value, index) => addDays('2027-01-01', index));
const OUTAGE_DATES = ['2027-07-26', '2027-07-27', '2027-07-28'];
const JOB_NAMES = ['mark_overdue_obligations', 'send_obligation_reminders'];

// `delays` cycles through each occurrence's days from due date to completion. The first series has
// two reminders in the outage, and the second and third have one on the days that clocks change.
const SERIES = [
  {
    category: 'quality',
    recurrence: 'monthly',
    monthStep: 1,
    firstMonth: 0,
    day: 31,
    reminderDays: [14, 5, 3],
    delays: [0, 2, -1, -20],
  },
  {
    category: 'training',
    recurrence: 'monthly',
    monthStep: 1,
    firstMonth: 0,
    day: 17,
    reminderDays: [14, 3],
    delays: [-1, 0, 0, 6, 0],
  },
  {
    category: 'records',
    recurrence: 'quarterly',
    monthStep: 3,
    firstMonth: 1,
    day: 7,
    reminderDays: [30, 0],
    delays: [1, 0],
  },
  {
    category: 'licensure',
    recurrence: 'annual',
    monthStep: 12,
    firstMonth: 4,
    day: 1,
    reminderDays: [60],
    delays: [120],
  },
];

function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

function toChicagoInstant(date, time) {
  const wallClock = `${date}T${time}`;
  const isDaylightTime = wallClock >= '2027-03-14T02:00' && wallClock < '2027-11-07T02:00';
  return `${wallClock}:00${isDaylightTime ? '-05:00' : '-06:00'}`;
}

function listOccurrences(series) {
  return Array.from({ length: 12 / series.monthStep }, (_value, index) => {
    const month = series.firstMonth + index * series.monthStep;
    const timestamp = Math.min(Date.UTC(2027, month, series.day), Date.UTC(2027, month + 1, 0));
    const dueDate = new Date(timestamp).toISOString().slice(0, 10);
    return {
      ...series,
      dueDate,
      doneDate: addDays(dueDate, series.delays[index % series.delays.length]),
    };
  });
}

const OCCURRENCES = SERIES.flatMap(listOccurrences);

function listExpectedReminders({ category, dueDate, doneDate, reminderDays }) {
  const sendDates = [...reminderDays, -1]
    .map((dayCount) => addDays(dueDate, -dayCount))
    .map((date) => (OUTAGE_DATES.includes(date) ? '2027-07-29' : date))
    .filter((date) => date <= doneDate);
  return [...new Set(sendDates)].map(
    (date) => `${category} ${dueDate} ${toChicagoInstant(date, '08:00')}`,
  );
}

function computeScore(occurrences) {
  const onTimeCount = occurrences.filter(({ dueDate, doneDate }) => doneDate <= dueDate).length;
  return occurrences.length === 0 ? 100 : Math.round((100 * onTimeCount) / occurrences.length);
}

function computeExpectedScores(date) {
  const counted = OCCURRENCES.filter(
    ({ dueDate, doneDate }) =>
      dueDate > addDays(date, -90) && (dueDate < date || (dueDate === date && doneDate <= date)),
  );
  return {
    date,
    score: computeScore(counted),
    overdueCount: OCCURRENCES.filter(({ dueDate, doneDate }) => dueDate < date && doneDate > date)
      .length,
    categoryScores: Object.fromEntries(
      counted.map(({ category }) => [
        category,
        computeScore(counted.filter((other) => other.category === category)),
      ]),
    ),
  };
}

/** Runs each job twice at once, as two servers could. */
async function runJobsAt(agency, instant) {
  setCurrentTime(instant);
  await Promise.all([...JOB_NAMES, ...JOB_NAMES].map((name) => runScheduledJob(agency, name)));
}

async function simulateDay(agency, user, date) {
  await runJobsAt(agency, toChicagoInstant(date, '07:45'));
  await runJobsAt(agency, toChicagoInstant(date, '08:00'));

  // The date in UTC is already the next one.
  setCurrentTime(toChicagoInstant(date, '23:30'));
  const client = createTestClient(await createSessionToken(agency, user));
  for (const { category } of OCCURRENCES.filter(({ doneDate }) => doneDate === date)) {
    const { body } = await client.get('/obligations?status=pending');
    await client.post(
      `/obligations/${body.items.find((item) => item.category === category).id}/complete`,
    );
  }

  const { score, overdueCount, categories } = (await client.get('/compliance')).body;
  return {
    date,
    score,
    overdueCount,
    categoryScores: Object.fromEntries(categories.map((row) => [row.category, row.score])),
  };
}

const uptimeDates = DATES.filter((date) => !OUTAGE_DATES.includes(date));
const dailyScores = [];
let agency;

beforeAll(async () => {
  setCurrentTime(toChicagoInstant(DATES[0], '06:00'));
  agency = await createAgency({ timezone: 'America/Chicago' });
  const user = await createUser(agency);
  for (const series of SERIES) await createObligation(agency, user, listOccurrences(series)[0]);
  for (const date of uptimeDates) dailyScores.push(await simulateDay(agency, user, date));
});

test('every reminder is sent once, at 8 AM agency time', async () => {
  const obligations = await listRows(agency, 'obligations');

  const reminders = (await listRows(agency, 'notifications')).map(({ path, createdAt }) => {
    const { category, dueDate } = obligations.find(({ id }) => path.endsWith(id));
    return `${category} ${dueDate} ${createdAt}`;
  });

  expect(reminders.toSorted()).toEqual(OCCURRENCES.flatMap(listExpectedReminders).toSorted());
});

test("each day's scores match the independent calculation", () => {
  expect(dailyScores).toEqual(uptimeDates.map(computeExpectedScores));
});

test('every missed occurrence is marked overdue once', async () => {
  const events = (await listRows(agency, 'auditEvents')).filter(
    ({ details }) => details?.newStatus === 'overdue',
  );

  const missedOccurrences = OCCURRENCES.filter(({ dueDate, doneDate }) => doneDate > dueDate);
  expect(events.map(({ details }) => details.dueDate).toSorted()).toEqual(
    missedOccurrences.map(({ dueDate }) => dueDate).toSorted(),
  );
});
