import type { DaySummary, ShiftStatus } from './schemas';

export const STAFFED_STATUSES: readonly ShiftStatus[] = [
  'filled',
  'in_progress',
  'completed',
  'processed',
];

type FillFigures = Pick<DaySummary, 'shiftCount' | 'staffedShiftCount' | 'fillRate'>;

export function computeFillFigures(statusCounts: Record<ShiftStatus, number>): FillFigures {
  const staffedShiftCount = STAFFED_STATUSES.reduce((sum, status) => sum + statusCounts[status], 0);
  const shiftCount = staffedShiftCount + statusCounts.open;
  const fillRate = shiftCount === 0 ? null : Math.round((staffedShiftCount * 100) / shiftCount);
  return { shiftCount, staffedShiftCount, fillRate };
}
