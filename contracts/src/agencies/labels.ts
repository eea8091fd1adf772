import { formatNumber } from '../format';
import type { ExceptionThresholds } from './schemas';

export const THRESHOLD_LABELS: Record<keyof ExceptionThresholds, { label: string; unit: string }> =
  {
    lateClockInMinutes: { label: 'Late clock-in', unit: 'min' },
    missedVisitMinutes: { label: 'Missed visit', unit: 'min' },
    overtimeWeeklyHours: { label: 'Overtime', unit: 'hr' },
    gpsMismatchFeet: { label: 'GPS mismatch', unit: 'ft' },
  };

export function formatThreshold(name: keyof ExceptionThresholds, value: number): string {
  return `${formatNumber(value)} ${THRESHOLD_LABELS[name].unit}`;
}
