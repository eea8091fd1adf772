import { addCalendarDays } from '../calendar';

// A month is `YYYY-MM` text.

export interface MonthRange {
  from: string;
  to: string;
}

function toMonthIndex(month: string): number {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;
}

/** `monthNumber` is 1 to 12. */
export function toMonth(year: number, monthNumber: number): string {
  return `${year}-${String(monthNumber).padStart(2, '0')}`;
}

export function getDateMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const monthIndex = toMonthIndex(month) + monthCount;
  return toMonth(Math.floor(monthIndex / 12), (monthIndex % 12) + 1);
}

export function getLastDate(month: string): string {
  return addCalendarDays(`${addMonths(month, 1)}-01`, -1);
}

export function listMonths({ from, to }: MonthRange): string[] {
  const length = toMonthIndex(to) - toMonthIndex(from) + 1;
  return Array.from({ length }, (_value, index) => addMonths(from, index));
}

export function getQuarterRange(month: string): MonthRange {
  const from = addMonths(month, -(toMonthIndex(month) % 3));
  return { from, to: addMonths(from, 2) };
}

export function getYearToDateRange(month: string): MonthRange {
  return { from: `${month.slice(0, 4)}-01`, to: month };
}
