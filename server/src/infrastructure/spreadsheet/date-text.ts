const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const WEEKDAY_PREFIX_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? +/i;

const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/, // 2027-01-04
  /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})$/, // 20270104
  /^(?<month>\d{1,2})[-/](?<day>\d{1,2})[-/](?<year>\d{2}|\d{4})$/, // 1/4/27
  /^(?<month>[a-z]{3,})\.?[ -](?<day>\d{1,2})(?:st|nd|rd|th)?,?[ -](?<year>\d{4})$/i, // Jan 4, 2027
  /^(?<day>\d{1,2})[ -](?<month>[a-z]{3,})\.?,?[ -](?<year>\d{2}|\d{4})$/i, // 4-Jan-27
];

const TIME_PATTERNS = [
  /^(?<hour>\d{1,2})(?:[:.]?(?<minute>\d{2})(?::(?<second>\d{2}))?)? ?(?<meridiem>[ap])\.?m?\.?$/i, // 9am
  /^(?<hour>\d{1,2}):(?<minute>\d{2})(?::(?<second>\d{2})(?:\.\d+)?)?$/, // 13:00
  /^(?<hour>\d{2})(?<minute>\d{2})$/, // 1300
];

const NAMED_TIMES = new Map([
  ['noon', 720],
  ['midnight', 0],
]);

const TRAILING_TIME_PATTERN =
  /(?:T|,? (?:at )?)(\d{1,2}(?::[\d:.]+(?: ?[ap]\.?m?\.?)?| ?[ap]\.?m?\.?))$/i;
const TRAILING_OFFSET_PATTERN = /(?<=:\d{2}(?:\.\d+)?) ?(?:Z|UTC|GMT|([+-])([01]\d):?([0-5]\d)?)$/i;

/** Excel's number for a date and time: days since its epoch, from 1954 to 2119, or 0 for a time alone. */
const SERIAL_PATTERN = /^([2-7]\d{4}|0(?=[.,]))(?:[.,](\d+))?$/;

export interface DateTimeParts {
  date?: string;
  /** Seconds are a fraction of it. */
  minuteOfDay?: number;
  offsetMinutes?: number;
}

/** 1 to 12 for a month's number, name or abbreviation; otherwise 0. */
export function parseMonthNumber(text: string): number {
  if (/^\d+$/.test(text)) return Number(text) <= 12 ? Number(text) : 0;
  return (
    MONTH_NAMES.findIndex((name) => text.length >= 3 && name.startsWith(text.toLowerCase())) + 1
  );
}

function matchGroups(
  patterns: RegExp[],
  text: string,
): Partial<Record<string, string>> | undefined {
  return patterns.find((pattern) => pattern.test(text))?.exec(text)?.groups;
}

/** Numeric dates are in US order. Returns `YYYY-MM-DD`. */
function parseDate(text: string): string | undefined {
  const groups = matchGroups(DATE_PATTERNS, text.replace(WEEKDAY_PREFIX_PATTERN, ''));
  if (!groups) return undefined;

  let year = Number(groups.year);
  if (groups.year?.length === 2) year += year < 70 ? 2000 : 1900;
  const month = parseMonthNumber(groups.month ?? '');
  const date = new Date(Date.UTC(year, month - 1, Number(groups.day)));
  const isValid = year >= 1900 && year < 2200 && date.getUTCMonth() === month - 1;
  return isValid ? date.toISOString().slice(0, 10) : undefined;
}

function parseMinuteOfDay(text: string): number | undefined {
  const groups = matchGroups(TIME_PATTERNS, text);
  if (!groups) return NAMED_TIMES.get(text.toLowerCase());

  let hour = Number(groups.hour);
  const minute = Number(groups.minute ?? 0);
  const second = Number(groups.second ?? 0);
  if (groups.meridiem) {
    if (hour < 1 || hour > 12) return undefined;
    hour = (hour % 12) + (groups.meridiem.toLowerCase() === 'p' ? 12 : 0);
  }
  const minuteOfDay = hour * 60 + minute + second / 60;
  return minute < 60 && second < 60 && minuteOfDay <= 1440 ? minuteOfDay : undefined;
}

/** Under 4 decimals, a fraction may be rounded by minutes: 0.33 is 7:55, but was typed as 8:00. */
function convertDayFraction(digits: string): number | undefined {
  const minuteOfDay = Number(`0.${digits}`) * 1440;
  return digits.length >= 4 || minuteOfDay % 30 === 0 ? Math.round(minuteOfDay) : undefined;
}

function parseExcelSerial(text: string): DateTimeParts | undefined {
  const [, dayDigits, fractionDigits] = SERIAL_PATTERN.exec(text) ?? [];
  if (dayDigits === undefined) return undefined;

  const minuteOfDay = fractionDigits ? convertDayFraction(fractionDigits) : undefined;
  if (dayDigits === '0') return minuteOfDay === undefined ? undefined : { minuteOfDay };
  const date = new Date(Date.UTC(1899, 11, 30 + Number(dayDigits)));
  return { date: date.toISOString().slice(0, 10), minuteOfDay };
}

/** Reads a date, a time, or a date with a time and an optional UTC offset. */
export function parseDateTime(rawText: string): DateTimeParts | undefined {
  const text = rawText.replace(/\s+/g, ' ');
  const dateAlone = parseDate(text);
  if (dateAlone) return { date: dateAlone };
  const timeAlone = parseMinuteOfDay(text);
  if (timeAlone !== undefined) return { minuteOfDay: timeAlone };

  const serialParts = parseExcelSerial(text);
  if (serialParts) return serialParts;

  const offsetMatch = TRAILING_OFFSET_PATTERN.exec(text);
  const timeMatch = TRAILING_TIME_PATTERN.exec(text.slice(0, offsetMatch?.index));
  const date = timeMatch && parseDate(text.slice(0, timeMatch.index));
  const minuteOfDay = parseMinuteOfDay(timeMatch?.[1] ?? '');
  if (!date || minuteOfDay === undefined) return undefined;
  if (!offsetMatch) return { date, minuteOfDay };

  const [, sign, hours = 0, minutes = 0] = offsetMatch;
  return {
    date,
    minuteOfDay,
    offsetMinutes: (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)),
  };
}

/** The order that a numeric date proves, `either` when both fit, or undefined for other text. */
export function getDateOrder(text: string): 'month_first' | 'day_first' | 'either' | undefined {
  const match = /(?<![\d/-])(\d{1,2})[-/](\d{1,2})[-/]\d{2}/.exec(text);
  const first = Number(match?.[1]);
  const second = Number(match?.[2]);
  if (first <= 12 && second <= 12) return 'either';
  if (first <= 12 && second <= 31) return 'month_first';
  return first <= 31 && second <= 12 ? 'day_first' : undefined;
}
