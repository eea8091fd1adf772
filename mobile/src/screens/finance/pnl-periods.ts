import { formatMonthRange } from '@hearthline/contracts/finance/labels';
import {
  getQuarterRange,
  getYearToDateRange,
  type MonthRange,
} from '@hearthline/contracts/finance/months';
import { formatDate } from '@hearthline/contracts/format';

export const PNL_PERIOD_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'year', label: 'Year to date' },
] as const;
export type PnlPeriodType = (typeof PNL_PERIOD_OPTIONS)[number]['value'];

interface PnlPeriod {
  /** How many months the previous and next buttons move. */
  stepMonthCount: number;
  getRange(month: string): MonthRange;
  formatRange(range: MonthRange): string;
}

export const PNL_PERIODS: Record<PnlPeriodType, PnlPeriod> = {
  month: {
    stepMonthCount: 1,
    getRange: (month) => ({ from: month, to: month }),
    formatRange: ({ to }) => formatDate(`${to}-01`, 'monthYear'),
  },
  quarter: {
    stepMonthCount: 3,
    getRange: getQuarterRange,
    formatRange: ({ to }) => `Q${Number(to.slice(5)) / 3} ${to.slice(0, 4)}`,
  },
  year: { stepMonthCount: 1, getRange: getYearToDateRange, formatRange: formatMonthRange },
};
