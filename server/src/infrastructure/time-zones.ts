import { TZDate, tzOffset } from '@date-fns/tz';
import { toOffsetInstant } from '@hearthline/contracts/calendar';

const DAY_MS = 86_400_000;
const MAX_CACHED_DATE_COUNT = 10_000;
const nearbyOffsetsCache = new Map<string, number[]>();

/** The offsets in force around a date: two near a clock change, otherwise one. Intl is slow, hence the cache. */
function listNearbyOffsets(date: string, timezone: string): number[] {
  const cacheKey = `${timezone} ${date}`;
  let offsets = nearbyOffsetsCache.get(cacheKey);
  if (!offsets) {
    const instants = [-DAY_MS, 2 * DAY_MS].map((shift) => new Date(Date.parse(date) + shift));
    offsets = [...new Set(instants.map((instant) => tzOffset(timezone, instant)))];
    if (nearbyOffsetsCache.size >= MAX_CACHED_DATE_COUNT) nearbyOffsetsCache.clear();
    nearbyOffsetsCache.set(cacheKey, offsets);
  }
  return offsets;
}

/** The wall-clock reading of `instant` in `timezone`, in the UTC fields of the result. */
function toWallClock(instant: Date, timezone: string): Date {
  const [usualOffset = 0, otherOffset] = listNearbyOffsets(
    instant.toISOString().slice(0, 10),
    timezone,
  );
  const offset = otherOffset === undefined ? usualOffset : tzOffset(timezone, instant);
  return new Date(instant.getTime() + offset * 60_000);
}

export function getZonedDate(instant: Date, timezone: string): string {
  return toWallClock(instant, timezone).toISOString().slice(0, 10);
}

export function getZonedMinuteOfDay(instant: Date, timezone: string): number {
  const wallClock = toWallClock(instant, timezone);
  return wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes();
}

/** A timestamp as the API writes it: ISO 8601 with the offset of `timezone`. */
export function formatZonedInstant(timestamp: number, timezone: string): string {
  return toOffsetInstant(timestamp, tzOffset(timezone, new Date(timestamp)));
}

/** The instant of a wall-clock time in `timezone`. A `minuteOfDay` from 1440 is on a later date. */
export function getZonedInstant(date: string, minuteOfDay: number, timezone: string): Date {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return new Date(new TZDate(year, month - 1, day, 0, minuteOfDay, timezone).getTime());
}

/** When the clock in `timezone` shows this time: never if a clock change skips it, twice if one repeats it. */
export function listZonedTimestamps(date: string, minuteOfDay: number, timezone: string): number[] {
  const offsets = listNearbyOffsets(date, timezone);
  return offsets.flatMap((offset) => {
    const timestamp = Date.parse(date) + Math.round((minuteOfDay - offset) * 60_000);
    return offsets.length === 1 || tzOffset(timezone, new Date(timestamp)) === offset
      ? timestamp
      : [];
  });
}
