import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
} from '../fields';
import { fileUrlSchema, storedFileSchema } from '../files/schemas';
import { CATEGORIES, OBLIGATION_STATUSES, RECURRENCES } from './vocabulary';

export const DEFAULT_REMINDER_DAYS = [14, 3];
const MAX_REMINDER_COUNT = 10;
const MAX_REMINDER_DAYS = 365;
const REMINDER_DAYS_MESSAGE = `Use whole numbers from 0 to ${MAX_REMINDER_DAYS}, such as 14, 3`;

const reminderDaysSchema = z
  .array(z.number(REMINDER_DAYS_MESSAGE))
  .max(MAX_REMINDER_COUNT, `Use ${MAX_REMINDER_COUNT} reminders or fewer`)
  .refine(
    (days) => days.every((day) => Number.isInteger(day) && day >= 0 && day <= MAX_REMINDER_DAYS),
    REMINDER_DAYS_MESSAGE,
  )
  .overwrite((days) => [...new Set(days)].sort((first, second) => second - first));

/** Reminder days as a form takes them: "14, 3". */
export const reminderDaysTextSchema = z
  .string()
  .regex(/^[\d\s,]*$/, REMINDER_DAYS_MESSAGE)
  .transform((text) => (text.match(/\d+/g) ?? []).map(Number))
  .pipe(reminderDaysSchema);

export const titleSchema = createRequiredTextSchema(200, 'Enter a title');
export const ownerIdSchema = z.uuid('Choose who is responsible').toLowerCase();

export const obligationBodySchema = z.object({
  title: titleSchema,
  dueDate: dateSchema,
  recurrence: z.enum(RECURRENCES),
  ownerId: ownerIdSchema,
  reminderDays: reminderDaysSchema.default(DEFAULT_REMINDER_DAYS),
  requirementId: idSchema.nullish(),
  category: z.enum(CATEGORIES).default('general').describe('Ignored with a requirementId'),
});
export type ObligationBody = z.output<typeof obligationBodySchema>;

export const evidenceBodySchema = z.object({
  evidenceNote: createTextSchema(2000).optional(),
  evidenceUrl: fileUrlSchema.nullish(),
});
export type EvidenceBody = z.output<typeof evidenceBodySchema>;

export const completionBodySchema = evidenceBodySchema.extend({
  completedOn: dateSchema.optional().describe('Defaults to today'),
});
export type CompletionBody = z.output<typeof completionBodySchema>;

export const voidBodySchema = z.object({
  reason: createRequiredTextSchema(500, 'Say why this obligation is a mistake'),
});

export const obligationFilterSchema = z
  .enum([...OBLIGATION_STATUSES, 'pending'])
  .describe('pending is open or overdue');
export type ObligationFilter = z.infer<typeof obligationFilterSchema>;

export const obligationListQuerySchema = pageQuerySchema.extend({
  status: obligationFilterSchema.optional(),
  requirementId: idSchema.optional(),
});
export type ObligationListQuery = z.output<typeof obligationListQuerySchema>;

export const obligationSchema = z.object({
  id: z.string(),
  title: z.string(),
  dueDate: z.string(),
  missedDueDate: z.string().nullable().describe('The due date that had passed when it was moved'),
  recurrence: z.enum(RECURRENCES),
  category: z.enum(CATEGORIES),
  status: z.enum(OBLIGATION_STATUSES),
  ownerId: z.string(),
  ownerName: z.string(),
  reminderDays: z.array(z.number()),
  requirementId: z.string().nullable(),
  requirementCode: z.string().nullable(),
  requirementTitle: z.string().nullable(),
  completedOn: z.string().nullable(),
  completedAt: z.string().nullable().describe('When the completion was recorded'),
  completedByName: z.string().nullable(),
  evidenceNote: z.string().nullable(),
  evidenceFile: storedFileSchema.nullable(),
  voidReason: z.string().nullable(),
  nextId: z.string().nullable(),
  nextDueDate: z.string().nullable(),
});
export type Obligation = z.infer<typeof obligationSchema>;

export const obligationCountsSchema = z.record(z.enum(OBLIGATION_STATUSES), z.number());
export type ObligationCounts = z.infer<typeof obligationCountsSchema>;
