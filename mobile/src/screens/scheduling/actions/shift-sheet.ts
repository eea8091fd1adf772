import { formatDate, formatTimeRange } from '@hearthline/contracts/format';
import type { Shift, ShiftDetail } from '@hearthline/contracts/scheduling/schemas';

export interface ShiftSheetProps {
  shift: ShiftDetail;
  onDismiss(): void;
}

/** Two lines: the client, then "Mon, Jan 4 · 8:00 – 9:30 AM". */
export function describeVisit({ clientName, start, end }: Shift): string {
  return `${clientName}\n${formatDate(start, 'shortWeekdayMonthDay')} · ${formatTimeRange(start, end)}`;
}
