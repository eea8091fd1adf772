import { addCalendarDays } from '@hearthline/contracts/calendar';
import type { DateTimeParts } from '../../../infrastructure/spreadsheet/date-text';
import type { RowReader } from '../../../infrastructure/spreadsheet/row-reader';
import type { ColumnDefinition } from '../../../infrastructure/spreadsheet/table';
import type { IncomingShift } from '../../scheduling/import/resolve-rows';

const HALF_DAY_MINUTES = 720;

/** "5:00" can be morning or afternoon; "05:00", "17:00" and "5:00 PM" cannot. */
const TWELVE_HOUR_PATTERN = /^([1-9]|1[0-2]):\d{2}$/;

export type TimeKey = 'date' | 'start' | 'endDate' | 'end' | 'clockInAt' | 'clockOutAt';

export const TIME_COLUMNS: ColumnDefinition<TimeKey>[] = [
  {
    key: 'date',
    label: 'Date',
    headers: [
      'shift date',
      'visit date',
      'schedule date',
      'scheduled date',
      'service date',
      'date of service',
      'start date',
    ],
  },
  {
    key: 'start',
    label: 'Start',
    headers: [
      'schedule start time',
      'scheduled start time',
      'scheduled start',
      'schedule start',
      'sched start',
      'shift start',
      'shift start time',
      'start time',
      'start date time',
      'start',
      'begin',
      'from',
    ],
  },
  { key: 'endDate', label: 'End date', headers: [] },
  {
    key: 'end',
    label: 'End',
    headers: [
      'schedule end time',
      'scheduled end time',
      'scheduled end',
      'schedule end',
      'sched end',
      'shift end',
      'shift end time',
      'end time',
      'end date time',
      'end',
      'finish',
      'to',
    ],
  },
  {
    key: 'clockInAt',
    label: 'Clock-in',
    headers: [
      'evv start time',
      'evv start',
      'clock in',
      'clock in time',
      'clocked in',
      'actual start',
      'actual start time',
      'visit start time',
      'check in',
      'check in time',
      'call in',
      'time in',
      'punch in',
    ],
  },
  {
    key: 'clockOutAt',
    label: 'Clock-out',
    headers: [
      'evv end time',
      'evv end',
      'clock out',
      'clock out time',
      'clocked out',
      'actual end',
      'actual end time',
      'visit end time',
      'check out',
      'check out time',
      'call out',
      'time out',
      'punch out',
    ],
  },
];

type TimeReader = Pick<
  RowReader<TimeKey>,
  'getText' | 'getDate' | 'getDateTimeParts' | 'requireValue' | 'resolveTimestamp' | 'createError'
>;

/** An end time without a date that is before the start is on the next day. */
export function isEndOnNextDay(
  row: Pick<RowReader<'end'>, 'getText' | 'createError'>,
  startMinute: number,
  endMinute: number,
): boolean {
  if (endMinute >= startMinute) return false;
  if (
    TWELVE_HOUR_PATTERN.test(row.getText('end') ?? '') &&
    endMinute + HALF_DAY_MINUTES > startMinute &&
    startMinute < 13 * 60
  ) {
    throw row.createError('end', 'could be the same afternoon or the next morning. Add AM or PM.');
  }
  return true;
}

function readEnd(
  row: TimeReader,
  { date: startDate = '', minuteOfDay: startMinute = 0 }: DateTimeParts,
): DateTimeParts {
  const end = row.requireValue('end', row.getDateTimeParts('end'));
  const statedDate = end.date ?? row.getDate('endDate');
  const endMinute = end.minuteOfDay ?? 0;
  if (statedDate) return { ...end, date: statedDate };
  if (endMinute === startMinute)
    throw row.createError(
      'end',
      'is the same as the start. For a 24-hour shift, add the end date.',
    );
  const isOvernight = isEndOnNextDay(row, startMinute, endMinute);
  return { ...end, date: isOvernight ? addCalendarDays(startDate, 1) : startDate };
}

/** A clock time without a date is on the day that puts it nearest to its scheduled time. */
function readClockTime(
  row: TimeReader,
  key: TimeKey,
  scheduled: DateTimeParts,
): number | null | undefined {
  const parts = row.getDateTimeParts(key);
  if (!parts) return parts;
  const dayOffset = Math.round(
    ((scheduled.minuteOfDay ?? 0) - (parts.minuteOfDay ?? 0)) / (2 * HALF_DAY_MINUTES),
  );
  return row.resolveTimestamp(key, {
    ...parts,
    date: parts.date ?? addCalendarDays(scheduled.date ?? '', dayOffset),
  });
}

export function readShiftTimes(
  row: TimeReader,
): Pick<IncomingShift, 'startAt' | 'endAt' | 'clockInAt' | 'clockOutAt'> {
  const startParts = row.requireValue('start', row.getDateTimeParts('start'));
  const start = {
    ...startParts,
    date: startParts.date ?? row.requireValue('date', row.getDate('date')),
  };
  const startAt = row.resolveTimestamp('start', start);
  const end = readEnd(row, start);
  return {
    startAt,
    endAt: row.resolveTimestamp('end', end),
    clockInAt: readClockTime(row, 'clockInAt', start),
    clockOutAt: readClockTime(row, 'clockOutAt', end),
  };
}
