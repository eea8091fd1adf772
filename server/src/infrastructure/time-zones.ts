import { TZDate, tzOffset } from '@date-fns/tz';

/** The wall-clock reading of `instant` in `timezone`, in the UTC fields of the result. */
function toWallClock(instant: Date, timezone: string): Date {
  return new Date(instant.getTime() + tzOffset(timezone, instant) * 60_000);
}

export function getZonedDate(instant: Date, timezone: string): string {
  return toWallClock(instant, timezone).toISOString().slice(0, 10);
}

export function getZonedMinuteOfDay(instant: Date, timezone: string): number {
  const wallClock = toWallClock(instant, timezone);
  return wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes();
}

/** The instant of a wall-clock time in `timezone`. A `minuteOfDay` from 1440 is on a later date. */
export function getZonedInstant(date: string, minuteOfDay: number, timezone: string): Date {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return new Date(new TZDate(year, month - 1, day, 0, minuteOfDay, timezone).getTime());
}
