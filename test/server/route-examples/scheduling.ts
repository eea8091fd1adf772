import { createClient, createEmployee } from '../../factories/directory';
import { createShift, createShiftException } from '../../factories/scheduling';

const PAST_DATE = '2025-01-06';
const reason = 'Agreed with the family';

function defineShiftExample(status, body = undefined) {
  return async ({ agency }) => ({
    params: { id: (await createShift(agency, { status, date: PAST_DATE })).id },
    body,
  });
}

async function createEmployeeInput({ agency }) {
  return { params: { id: (await createEmployee(agency)).id } };
}

async function createListInput({ agency }) {
  await createShiftException(agency, await createShift(agency));
  await createShift(agency, { status: 'open', endHour: 30 });
  return {};
}

export const examples = {
  'GET /home': createListInput,
  'GET /shifts': createListInput,
  'GET /shifts/:id': defineShiftExample('completed'),
  'POST /shifts/:id/process': defineShiftExample('completed'),
  'GET /open-shifts': createListInput,
  'GET /upcoming-shifts': createListInput,
  'GET /shift-queue': createListInput,
  'GET /availability': createListInput,
  'GET /employees/:id/availability': createEmployeeInput,
  'PUT /employees/:id/availability': async (testAgency) => ({
    ...(await createEmployeeInput(testAgency)),
    body: { blocks: [{ weekday: 1, startMin: 480, endMin: 960 }] },
  }),
  'GET /shifts/:id/candidates': defineShiftExample('open'),
  'POST /shifts': async ({ agency }) => ({
    body: {
      clientId: (await createClient(agency)).id,
      date: PAST_DATE,
      startTime: '09:00',
      endTime: '13:00',
    },
  }),
  'POST /shifts/:id/assign': async ({ agency }) => ({
    params: { id: (await createShift(agency, { status: 'open' })).id },
    body: { employeeId: (await createEmployee(agency)).id },
  }),
  'POST /shifts/:id/unassign': defineShiftExample('filled'),
  'POST /shifts/:id/cancel': defineShiftExample('filled', { reason }),
  'POST /shifts/:id/restore': defineShiftExample('cancelled'),
  'POST /shifts/:id/clock-times': defineShiftExample('filled', {
    clockIn: { date: PAST_DATE, time: '08:00' },
    clockOut: null,
    reason,
  }),
  'POST /shifts/:id/amount': defineShiftExample('filled', { billRateCents: 14_000, reason }),
  'POST /shifts/:id/reopen': defineShiftExample('processed', { reason }),
  'POST /shifts/complete': async ({ agency }) => ({
    body: { shiftIds: [(await createShift(agency, { date: PAST_DATE })).id] },
  }),
  'POST /shifts/process': async ({ agency }) => {
    await createShift(agency, { status: 'completed' });
    return {};
  },
  'POST /exceptions/:id/resolve': async ({ agency }) => {
    const exception = await createShiftException(agency, await createShift(agency));
    return { params: { id: exception.id }, body: { note: 'Traffic on I-35' } };
  },
};
