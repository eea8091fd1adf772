import { z } from 'zod';
import { countDaysBetween } from '../calendar';
import { dateSchema } from '../fields';

const MAX_RANGE_DAY_COUNT = 31;

export const periodTypeSchema = z.enum(['week', 'month']);
export type PeriodType = z.infer<typeof periodTypeSchema>;

export const dateRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to && countDaysBetween(from, to) < MAX_RANGE_DAY_COUNT, {
    error: `from through to must span 1 to ${MAX_RANGE_DAY_COUNT} days`,
    path: ['to'],
  });

const comparisonSchema = z.object({
  dayCount: z
    .number()
    .nullable()
    .describe('For an unfinished period, how many leading days of both periods are compared'),
  changeCents: z.number(),
  changePercent: z.number().nullable().describe('Null when the earlier amount is 0 or less'),
});
export type RevenueComparison = z.infer<typeof comparisonSchema>;

const revenuePeriodSchema = z.object({
  from: z.string(),
  to: z.string(),
  amountCents: z.number(),
  isUnfinished: z.boolean(),
  comparison: comparisonSchema.nullable().describe('Null until a finished day has revenue'),
  unbilledCents: z.number().describe('Shifts that are completed but not processed'),
  unbilledShiftCount: z.number(),
  rateMissingCount: z.number().describe('Completed or processed shifts without an amount'),
});
export type RevenuePeriod = z.infer<typeof revenuePeriodSchema>;

export const revenueTrendSchema = z.object({
  period: periodTypeSchema,
  periods: z.array(revenuePeriodSchema).describe('Oldest first; the last one contains today'),
});
export type RevenueTrend = z.infer<typeof revenueTrendSchema>;

const revenueShareSchema = z.object({
  id: z.string().nullable(),
  name: z.string().nullable().describe('Null for revenue without a source, or without a client'),
  amountCents: z.number(),
});
export type RevenueShare = z.infer<typeof revenueShareSchema>;

export const revenueBreakdownSchema = z.object({
  amountCents: z.number(),
  sources: z.array(revenueShareSchema),
  clients: z.array(revenueShareSchema),
  days: z.array(z.object({ date: z.string(), amountCents: z.number(), isImported: z.boolean() })),
});
export type RevenueBreakdown = z.infer<typeof revenueBreakdownSchema>;

const projectionWeekSchema = z.object({
  from: z.string(),
  to: z.string(),
  scheduledCents: z.number(),
  hasSchedule: z.boolean().describe('False for a week after the last shift'),
});
export type ProjectionWeek = z.infer<typeof projectionWeekSchema>;

export const projectionSchema = z.object({
  from: z.string(),
  to: z.string(),
  scheduledCents: z.number().describe('The amounts of the staffed shifts'),
  fillRate: z.number().nullable().describe('Unrounded percent; null without a staffed shift'),
  openShiftCount: z.number(),
  openShiftCents: z.number(),
  rateMissingCount: z.number(),
  weeks: z.array(projectionWeekSchema),
});
export type Projection = z.infer<typeof projectionSchema>;
