import { sumBy } from '../collections';
import type { DaySummary, ShiftStatus } from './schemas';

export const STAFFED_STATUSES: readonly ShiftStatus[] = [
  'filled',
  'in_progress',
  'completed',
  'processed',
];

/** The statuses in which clock times can be corrected. */
export const CLOCKABLE_STATUSES: readonly ShiftStatus[] = ['filled', 'in_progress', 'completed'];

type FillFigures = Pick<DaySummary, 'shiftCount' | 'staffedShiftCount' | 'fillRate'>;

export function computeFillFigures(statusCounts: Record<ShiftStatus, number>): FillFigures {
  const staffedShiftCount = sumBy(STAFFED_STATUSES, (status) => statusCounts[status]);
  const shiftCount = staffedShiftCount + statusCounts.open;
  const fillRate = shiftCount === 0 ? null : Math.round((staffedShiftCount * 100) / shiftCount);
  return { shiftCount, staffedShiftCount, fillRate };
}

const HOUR_MS = 3_600_000;
export const MAX_SHIFT_DAYS = 7;

/** Allows for a source whose clock runs slightly ahead of the server's. */
const CLOCK_SKEW_TOLERANCE_MS = 60_000;

/** The amount for a whole shift, rounded once. */
export function computeBillRateCents(hourlyRateCents: number, durationMs: number): number {
  return Math.round((hourlyRateCents * durationMs) / HOUR_MS);
}

/** Times are milliseconds since the epoch. */
export interface ShiftTimes {
  startAt: number;
  endAt: number;
  clockInAt: number | null;
  clockOutAt: number | null;
}

/** The reason why a shift cannot have these times, if there is one. */
export function findShiftTimeError(
  { startAt, endAt, clockInAt, clockOutAt }: ShiftTimes,
  now: number,
): string | undefined {
  if (endAt <= startAt) return 'The end must be after the start';
  if (endAt - startAt > MAX_SHIFT_DAYS * 24 * HOUR_MS)
    return `A shift can’t be longer than ${MAX_SHIFT_DAYS} days`;
  if (clockInAt === null)
    return clockOutAt === null ? undefined : 'There is a clock-out but no clock-in';
  if (clockOutAt !== null && clockOutAt < clockInAt) return 'The clock-out is before the clock-in';
  if ((clockOutAt ?? clockInAt) > now + CLOCK_SKEW_TOLERANCE_MS)
    return 'A clock time is in the future';
  return undefined;
}
