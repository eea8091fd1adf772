import { countDaysBetween } from '@hearthline/contracts/calendar';
import type { ShiftRecord } from '@hearthline/contracts/sync/records';
import { getZonedDate, getZonedInstant } from '@hearthline/server/infrastructure/time-zones';
import { addMinutes } from 'date-fns';
import { DEMO_AGENCY } from './logins';
import { getSeededFraction, getSeededInteger } from './random';
import { WEEKLY_VISITS, type WeeklyVisit } from './weekly-visits';

/** More shifts are still open the further ahead they are. */
function getOpenProbability(daysAhead: number): number {
  return daysAhead < 0 ? 0.04 : 0.08 + daysAhead * 0.003;
}

function createClockFields(
  visit: WeeklyVisit,
  seed: string,
  start: Date,
  end: Date,
  now: Date,
): Partial<ShiftRecord> {
  const isLate = getSeededFraction(`${seed} late`) < 0.05;
  const clockInAt = addMinutes(
    start,
    isLate ? getSeededInteger(seed, 12, 35) : getSeededInteger(seed, -6, 7),
  );
  const clockOutAt = addMinutes(end, getSeededInteger(`${seed} out`, -3, 8));
  if (clockInAt > now || getSeededFraction(`${seed} missed`) < 0.008) return {};

  const isAway = getSeededFraction(`${seed} away`) < 0.015;
  return {
    clockInAt: clockInAt.toISOString(),
    clockOutAt: clockOutAt > now ? null : clockOutAt.toISOString(),
    clockInLatitude: visit.client.latitude + (isAway ? 0.006 : 0.0002),
    clockInLongitude: visit.client.longitude,
  };
}

/** The demo agency's shifts on `date`, as its scheduling system reports them at `now`. */
export function createShiftRecords(date: string, now: Date): ShiftRecord[] {
  const { timezone } = DEMO_AGENCY;
  const daysAhead = countDaysBetween(getZonedDate(now, timezone), date);

  return WEEKLY_VISITS.filter((visit) => visit.weekday === new Date(date).getUTCDay()).map(
    (visit, index) => {
      const externalId = `${date}-${visit.id}`;
      const start = getZonedInstant(date, visit.startHour * 60, timezone);
      const end = getZonedInstant(date, visit.endHour * 60, timezone);
      const cancelled = getSeededFraction(`${externalId} cancelled`) < 0.03;
      const employee =
        getSeededFraction(`${externalId} open`) < getOpenProbability(daysAhead)
          ? undefined
          : visit.employee;
      // A few of yesterday's clock-outs arrive a day late, so that the shift queue lists them.
      const isClockOutLate = daysAhead === -1 && index % 20 === 3;
      return {
        externalId,
        clientExternalId: visit.client.externalId,
        employeeExternalId: employee?.externalId ?? null,
        start: start.toISOString(),
        end: end.toISOString(),
        hourlyRateCents: visit.hourlyRateCents,
        payerName: visit.payerName,
        cancelled,
        ...(employee && !cancelled && createClockFields(visit, externalId, start, end, now)),
        ...(isClockOutLate && { clockOutAt: null }),
      };
    },
  );
}
