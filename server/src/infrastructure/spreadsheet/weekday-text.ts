import { WEEKDAY_NAMES } from '@hearthline/contracts/scheduling/labels';

const NAMED_RANGES = new Map([
  ['weekdays', 'mon-fri'],
  ['weekend', 'sat-sun'],
  ['weekends', 'sat-sun'],
  ['daily', 'mon-sun'],
  ['every day', 'mon-sun'],
  ['all', 'mon-sun'],
]);

/** A number from 0 (Sunday) to 6, a name, or an abbreviation that fits one name only. */
function parseWeekday(text: string): number | undefined {
  if (/^[0-6]$/.test(text)) return Number(text);
  const prefix = text.replace(/\.$|(?<=day)s$/, '');
  const weekdays = WEEKDAY_NAMES.flatMap((name, weekday) =>
    name.toLowerCase().startsWith(prefix) ? weekday : [],
  );
  return weekdays.length === 1 ? weekdays[0] : undefined;
}

function parseWeekdayRange(text: string): number[] | undefined {
  const bounds = (NAMED_RANGES.get(text) ?? text)
    .split(/ ?[-–—] ?| (?:to|through|thru) /)
    .map(parseWeekday);
  const [first] = bounds;
  const last = bounds.at(-1);
  if (first === undefined || last === undefined || bounds.length > 2) return undefined;
  const dayCount = ((last - first + 7) % 7) + 1;
  return Array.from({ length: dayCount }, (_value, index) => (first + index) % 7);
}

/** Reads "Monday", "Mon-Fri", "Sat & Sun" or "weekdays" as numbers from 0 (Sunday) to 6. */
export function parseWeekdays(text: string): number[] | undefined {
  const ranges = text
    .toLowerCase()
    .split(/,? and | ?[,;/&] ?/)
    .map(parseWeekdayRange);
  return ranges.every((range) => range !== undefined) ? [...new Set(ranges.flat())] : undefined;
}
