import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  MAX_PAGE_SIZE,
  pageQuerySchema,
  searchSchema,
  timeSchema,
  wallClockSchema,
} from '../fields';
import { shiftRecordSchema } from '../sync/records';

const MAX_REASON_LENGTH = 500;
const MAX_WEEK_COUNT = 52;

const optionalReasonSchema = createTextSchema(MAX_REASON_LENGTH).optional();

export const reasonBodySchema = z.object({
  reason: createRequiredTextSchema(MAX_REASON_LENGTH, 'Add a reason for the audit log'),
});

const shiftAmountSchema = shiftRecordSchema.pick({ billRateCents: true, hourlyRateCents: true });
export type ShiftAmount = z.infer<typeof shiftAmountSchema>;

export const setAmountBodySchema = shiftAmountSchema
  .extend(reasonBodySchema.shape)
  .refine((body) => typeof (body.billRateCents ?? body.hourlyRateCents) === 'number', {
    path: ['billRateCents'],
    error: 'Give billRateCents or hourlyRateCents',
  });
export type SetAmountBody = z.output<typeof setAmountBodySchema>;

export const createShiftBodySchema = shiftAmountSchema.extend({
  clientId: z.uuid('Choose a client'),
  employeeId: idSchema.nullish(),
  date: dateSchema,
  startTime: timeSchema,
  endTime: timeSchema.describe('On the next day unless it is after startTime'),
  weekCount: z.int().min(1).max(MAX_WEEK_COUNT).default(1),
  payerName: shiftRecordSchema.shape.payerName,
  reason: optionalReasonSchema.describe('Required when a credential is expired or missing'),
});
export type CreateShiftBody = z.output<typeof createShiftBodySchema>;

export const assignBodySchema = z.object({
  employeeId: idSchema,
  reason: createShiftBodySchema.shape.reason,
});
export type AssignBody = z.output<typeof assignBodySchema>;

export const cancelBodySchema = z.object({
  reason: optionalReasonSchema,
  includesLaterWeeks: z.boolean().default(false).describe('For a shift that repeats weekly'),
});
export type CancelBody = z.output<typeof cancelBodySchema>;

export const clockTimesBodySchema = reasonBodySchema.extend({
  clockIn: wallClockSchema.nullable(),
  clockOut: wallClockSchema.nullable(),
});
export type ClockTimesBody = z.output<typeof clockTimesBodySchema>;

export const shiftIdsBodySchema = z.object({
  shiftIds: z.array(idSchema).min(1).max(MAX_PAGE_SIZE),
});

/** Best first. `unknown` is an employee without availability blocks. */
export const AVAILABILITY_MATCHES = ['available', 'unknown', 'partial', 'unavailable'] as const;
export type AvailabilityMatch = (typeof AVAILABILITY_MATCHES)[number];

export const candidateSchema = z.object({
  id: z.string().describe("The employee's id"),
  name: z.string(),
  discipline: z.string(),
  availability: z.enum(AVAILABILITY_MATCHES),
  credentialProblems: z.array(z.string()),
  minutesBeforeOvertime: z
    .number()
    .describe('Left in the week after this shift; negative when it causes overtime'),
  pastVisitCount: z.number().describe('Completed with this client in the last year'),
});
export type Candidate = z.infer<typeof candidateSchema>;

export const candidateQuerySchema = pageQuerySchema.extend({ search: searchSchema.optional() });
export type CandidateQuery = z.output<typeof candidateQuerySchema>;

export const queueViewSchema = z.enum(['exceptions', 'unclocked', 'ready']);
export type QueueView = z.infer<typeof queueViewSchema>;
