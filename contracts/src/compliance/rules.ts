import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';
import { toCalendarDate } from '../calendar';
import { formatCount } from '../format';
import type { Obligation } from './obligation-schemas';
import type { Recurrence } from './vocabulary';

export const SCORE_WINDOW_DAYS = 90;

const MONTH_COUNTS = { monthly: 1, quarterly: 3, semiannual: 6, annual: 12, biennial: 24 };

/** `seriesDay` is the series' day of the month. A month without that day uses its last. */
export function getNextDueDate(
  dueDate: string,
  recurrence: Exclude<Recurrence, 'none'>,
  seriesDay: number,
): string {
  const month = addMonths(parseISO(dueDate), MONTH_COUNTS[recurrence]);
  return toCalendarDate(setDate(month, Math.min(seriesDay, getDaysInMonth(month))));
}

export function computeComplianceScore(onTimeCount: number, dueCount: number): number {
  return dueCount === 0 ? 100 : Math.round((onTimeCount * 100) / dueCount);
}

export function isDoneLate({ completedOn, missedDueDate, dueDate }: Obligation): boolean {
  return completedOn !== null && completedOn > (missedDueDate ?? dueDate);
}

export function describeObligationStatus(obligation: Obligation): string {
  const doneLabel = isDoneLate(obligation) ? 'Done late' : 'Done';
  return { open: 'Open', overdue: 'Overdue', done: doneLabel, void: 'Voided' }[obligation.status];
}

export function describeDaysLeft(daysLeft: number): string {
  if (daysLeft < 0) return `${formatCount(-daysLeft, 'day')} overdue`;
  return daysLeft === 0 ? 'Due today' : `Due in ${formatCount(daysLeft, 'day')}`;
}

export function isPendingObligation({ status }: Obligation): boolean {
  return status === 'open' || status === 'overdue';
}
