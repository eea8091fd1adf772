import { publishChange } from '@hearthline/server/infrastructure/realtime/changes';
import { getZonedInstant } from '@hearthline/server/infrastructure/time-zones';
import { addMinutes } from 'date-fns';
import { getAgencyToday, insertRow, runInAgency, updateRow } from './agencies';
import { createClient, createEmployee } from './directory';

/** Stores the facts that give `status`. Runs no exception detection. */
export async function createShift(
  agency,
  {
    status = 'filled',
    date = getAgencyToday(agency),
    startHour = 8,
    endHour = 12,
    minutesLate = 0,
    clientName = undefined,
    ...overrides
  } = {},
) {
  const startAt = getZonedInstant(date, startHour * 60, agency.timezone);
  const endAt = getZonedInstant(date, endHour * 60, agency.timezone);
  const clientId = overrides.clientId ?? (await createClient(agency, { name: clientName })).id;
  const employeeId =
    status === 'open' ? null : (overrides.employeeId ?? (await createEmployee(agency)).id);
  const hasClockOut = ['completed', 'processed'].includes(status);

  return insertRow(agency, 'shifts', ({ now }) => ({
    clientId,
    employeeId,
    startDate: date,
    startAt,
    endAt,
    clockInAt: hasClockOut || status === 'in_progress' ? addMinutes(startAt, minutesLate) : null,
    clockOutAt: hasClockOut ? endAt : null,
    processedAt: status === 'processed' ? now : null,
    cancelled: status === 'cancelled',
    billRateCents: 13_600,
    ...overrides,
  }));
}

/** Inserts `copyCount` more shifts with the people and times of `shift`. */
export async function copyShift(agency, shift, copyCount) {
  const { clientId, employeeId, startDate, startAt, endAt, billRateCents } = shift;
  const values = { clientId, employeeId, startDate, startAt, endAt, billRateCents };
  await insertRow(agency, 'shifts', () => Array(copyCount).fill(values));
}

/** Also sends the change event to the agency's phones. */
export async function updateAndPublishShift(agency, shift, values) {
  await updateRow('shifts', shift.id, values);
  await runInAgency(agency, (context) => publishChange(context, 'shifts'));
}

export function createShiftException(agency, shift, overrides = {}) {
  return insertRow(agency, 'shiftExceptions', ({ now }) => ({
    shiftId: shift.id,
    type: 'late_clock_in',
    magnitude: 22,
    createdAt: now,
    ...overrides,
  }));
}

export function createAvailabilityBlock(
  agency,
  employee,
  { weekday = 1, startHour = 8, endHour = 17 } = {},
) {
  return insertRow(agency, 'availabilityBlocks', () => ({
    employeeId: employee.id,
    weekday,
    startMin: startHour * 60,
    endMin: endHour * 60,
  }));
}
