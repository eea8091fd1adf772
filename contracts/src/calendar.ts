import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

// A calendar date is `YYYY-MM-DD` text and has no time zone.

/** Both dates are included. */
export interface DateRange {
  from: string;
  to: string;
}

/** The calendar date of a `Date` in the runtime's zone, such as a date picker returns. */
export function toCalendarDate(localDate: Date): string {
  return lightFormat(localDate, 'yyyy-MM-dd');
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

/** Weeks start on Monday. */
export function getWeekStart(date: string): string {
  return toCalendarDate(startOfWeek(parseISO(date), { weekStartsOn: 1 }));
}

export function listWeekDates(date: string): string[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: 7 }, (_value, index) => addCalendarDays(weekStart, index));
}

/** The API writes every instant with the agency's offset, so its date part is the agency's date. */
export function getInstantDate(instant: string): string {
  return instant.slice(0, 10);
}

/** Minutes since midnight in the instant's own offset. */
export function getMinuteOfDay(instant: string): number {
  return Number(instant.slice(11, 13)) * 60 + Number(instant.slice(14, 16));
}

export function countMinutesBetween(startInstant: string, endInstant: string): number {
  return Math.round((Date.parse(endInstant) - Date.parse(startInstant)) / 60_000);
}

/** Writes a timestamp as the API would: ISO 8601 with the given offset. */
export function toOffsetInstant(timestamp: number, utcOffsetMinutes: number): string {
  const wallClock = new Date(timestamp + utcOffsetMinutes * 60_000).toISOString().slice(0, 19);
  const offset = new Date(Math.abs(utcOffsetMinutes) * 60_000).toISOString().slice(11, 16);
  return `${wallClock}${utcOffsetMinutes < 0 ? '-' : '+'}${offset}`;
}
