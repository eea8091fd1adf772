import { formatDuration, formatEmployeeName, formatMinuteOfDay, formatNumber } from '../format';
import type { ExceptionSummary, Shift, ShiftStatus } from './schemas';

const FEET_PER_MILE = 5280;

export const SHIFT_STATUS_LABELS: Record<ShiftStatus, string> = {
  open: 'Open',
  filled: 'Filled',
  in_progress: 'In progress',
  completed: 'Completed',
  processed: 'Processed',
  cancelled: 'Cancelled',
};

/** By weekday number. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function formatShortWeekday(weekday: number): string {
  return WEEKDAY_NAMES[weekday]?.slice(0, 3) ?? '';
}

/** "8 AM" or "8:30 AM". */
export function formatShortTime(minuteOfDay: number): string {
  return formatMinuteOfDay(minuteOfDay).replace(':00', '');
}

/** "8 AM – 4:30 PM" or "All day". */
export function formatMinuteRange({
  startMin,
  endMin,
}: {
  startMin: number;
  endMin: number;
}): string {
  if (endMin - startMin === 24 * 60) return 'All day';
  return `${formatShortTime(startMin)} – ${formatShortTime(endMin)}`;
}

export function describeAssignee({ employeeName, employeeDiscipline }: Shift): string {
  return employeeName ? formatEmployeeName(employeeName, employeeDiscipline) : 'Unassigned';
}

function formatDistance(feet: number): string {
  if (feet < FEET_PER_MILE) return `${formatNumber(feet)} ft`;
  return `${formatNumber(Math.round((feet / FEET_PER_MILE) * 10) / 10)} mi`;
}

export function describeException(exception: ExceptionSummary): string {
  const magnitude = exception.magnitude ?? 0;
  switch (exception.type) {
    case 'late_clock_in':
      return `Late clock-in, ${formatDuration(magnitude)}`;
    case 'missed_visit':
      return 'Missed visit';
    case 'overtime':
      return `Overtime, ${formatDuration(magnitude)}`;
    case 'gps_mismatch':
      return `Clocked in ${formatDistance(magnitude)} away`;
  }
}

export function formatFillRate(fillRate: number | null): string {
  return fillRate === null ? '—' : `${fillRate}%`;
}

export function describeStaffing(staffedShiftCount: number, shiftCount: number): string {
  return shiftCount === 0
    ? 'No shifts'
    : `${formatNumber(staffedShiftCount)} of ${formatNumber(shiftCount)} staffed`;
}
