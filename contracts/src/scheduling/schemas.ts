import { z } from 'zod';
import {
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  searchSchema,
} from '../fields';

export const SHIFT_STATUSES = [
  'open',
  'filled',
  'in_progress',
  'completed',
  'processed',
  'cancelled',
] as const;
export type ShiftStatus = (typeof SHIFT_STATUSES)[number];

const EXCEPTION_TYPES = ['late_clock_in', 'missed_visit', 'overtime', 'gps_mismatch'] as const;
export type ExceptionType = (typeof EXCEPTION_TYPES)[number];

const exceptionSummarySchema = z.object({
  type: z.enum(EXCEPTION_TYPES),
  magnitude: z
    .number()
    .nullable()
    .describe('Minutes late, minutes past the weekly limit, or feet from the home'),
});
export type ExceptionSummary = z.infer<typeof exceptionSummarySchema>;

export const shiftExceptionSchema = exceptionSummarySchema.extend({
  id: z.string(),
  shiftId: z.string(),
  status: z.enum(['open', 'resolved']),
  note: z.string().nullable(),
  resolvedBy: z.string().nullable().describe('Null when its condition stopped holding'),
  resolvedByName: z.string().nullable(),
  resolvedAt: z.string().nullable(),
});
export type ShiftException = z.infer<typeof shiftExceptionSchema>;

export const shiftSchema = z.object({
  id: z.string(),
  externalId: z.string().nullable(),
  clientId: z.string(),
  clientName: z.string(),
  employeeId: z.string().nullable(),
  employeeName: z.string().nullable(),
  employeeDiscipline: z.string().nullable(),
  start: z.string(),
  end: z.string(),
  status: z.enum(SHIFT_STATUSES),
  billRateCents: z.number().nullable().optional().describe('Absent without finance access'),
  openExceptions: z.array(exceptionSummarySchema),
});
export type Shift = z.infer<typeof shiftSchema>;

export const shiftDetailSchema = shiftSchema.extend({
  employeePhone: z.string().nullable(),
  employeeUserId: z.string().nullable().describe("The employee's active account, for messages"),
  seriesId: z.string().nullable().describe('Set on a shift that repeats weekly'),
  payerName: z.string().nullable(),
  clockInAt: z.string().nullable(),
  clockOutAt: z.string().nullable(),
  processedAt: z.string().nullable(),
  exceptions: z.array(shiftExceptionSchema),
});
export type ShiftDetail = z.infer<typeof shiftDetailSchema>;

export const shiftFilterSchema = z
  .enum([...SHIFT_STATUSES, 'staffed', 'exceptions'])
  .describe('A status; `staffed` for those in the fill rate; `exceptions` for an open exception');
export type ShiftFilter = z.infer<typeof shiftFilterSchema>;

export const shiftListQuerySchema = pageQuerySchema.extend({
  date: dateSchema.optional(),
  status: shiftFilterSchema.optional(),
  search: searchSchema.optional(),
});
export type ShiftListQuery = z.output<typeof shiftListQuerySchema>;

export const upcomingShiftQuerySchema = pageQuerySchema.extend({
  employeeId: idSchema.optional(),
  clientId: idSchema.optional(),
});
export type UpcomingShiftQuery = z.output<typeof upcomingShiftQuerySchema>;

export const daySummarySchema = z.object({
  date: z.string(),
  statusCounts: z.record(z.enum(SHIFT_STATUSES), z.number()),
  shiftCount: z.number().describe('Leaves out cancelled shifts'),
  staffedShiftCount: z.number(),
  fillRate: z.number().nullable(),
  exceptionShiftCount: z.number().describe('Shifts with an open exception'),
  nextOpenShiftStart: z.string().nullable(),
});
export type DaySummary = z.infer<typeof daySummarySchema>;

export const resolveExceptionBodySchema = z.object({
  note: createRequiredTextSchema(2000, 'Add a note about what happened'),
});
