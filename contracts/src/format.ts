import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { countDaysBetween, getInstantDate, getMinuteOfDay } from './calendar';

// Instants are formatted in their own offset, which is the agency's, never in the runtime's zone.

const DATE_PATTERNS = {
  weekday: 'EEE',
  monthDay: 'MMM d',
  monthDayYear: 'MMM d, yyyy',
  monthYear: 'MMMM yyyy',
  shortWeekdayMonthDay: 'EEE, MMM d',
  weekdayMonthDay: 'EEEE, MMMM d',
};

/** Accepts a calendar date or an instant. */
export function formatDate(
  date: string,
  style: keyof typeof DATE_PATTERNS = 'monthDayYear',
): string {
  return format(parseISO(getInstantDate(date)), DATE_PATTERNS[style]);
}

/** "Today", "Yesterday", "Tomorrow", "Mon, Jan 4", or "Dec 4, 2026" in another year. */
export function formatRelativeDate(date: string, today: string): string {
  const dayOffset = countDaysBetween(today, getInstantDate(date));
  if (dayOffset === 0) return 'Today';
  if (dayOffset === -1) return 'Yesterday';
  if (dayOffset === 1) return 'Tomorrow';
  const isCurrentYear = date.startsWith(today.slice(0, 4));
  return formatDate(date, isCurrentYear ? 'shortWeekdayMonthDay' : 'monthDayYear');
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60) % 24;
  const minute = String(minuteOfDay % 60).padStart(2, '0');
  return `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatTime(instant: string): string {
  return formatMinuteOfDay(getMinuteOfDay(instant));
}

export function formatDateTime(instant: string): string {
  return `${formatDate(instant, 'monthDay')}, ${formatTime(instant)}`;
}

/** "8:00 – 9:30 AM" or "10:00 PM – 6:00 AM". */
export function formatTimeRange(startInstant: string, endInstant: string): string {
  const start = formatTime(startInstant);
  const end = formatTime(endInstant);
  const isSameHalfDay =
    start.slice(-2) === end.slice(-2) &&
    getInstantDate(startInstant) === getInstantDate(endInstant);
  return `${isSameHalfDay ? start.slice(0, -3) : start} – ${end}`;
}

/** "45 min", "4 hr", "1.5 hr" or "1 hr 12 min". */
export function formatDuration(minuteCount: number): string {
  if (minuteCount < 60) return `${minuteCount} min`;
  if (minuteCount % 30 === 0) return `${minuteCount / 60} hr`;
  return `${Math.floor(minuteCount / 60)} hr ${minuteCount % 60} min`;
}

const numberFormat = new Intl.NumberFormat('en-US');
const currencyFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatCents(cents: number): string {
  return currencyFormat.format(cents / 100);
}

/** "1 shift" or "1,200 shifts". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "Grace Kim, RN". */
export function formatEmployeeName(name: string, discipline: string | null): string {
  return discipline ? `${name}, ${discipline}` : name;
}

export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  return kilobytes < 1024 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}
