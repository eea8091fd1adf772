import { formatDuration, formatNumber } from '../format';
import type { ExceptionSummary, ShiftStatus } from './schemas';

const FEET_PER_MILE = 5280;

export const SHIFT_STATUS_LABELS: Record<ShiftStatus, string> = {
  open: 'Open',
  filled: 'Filled',
  in_progress: 'In progress',
  completed: 'Completed',
  processed: 'Processed',
  cancelled: 'Cancelled',
};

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
