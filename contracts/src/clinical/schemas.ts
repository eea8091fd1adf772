import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  searchSchema,
  wallClockSchema,
} from '../fields';
import { externalIdSchema } from '../sync/records';
import { ALERT_KINDS, ALERT_SEVERITIES, MAX_NOTE_LENGTH } from './rules';

export const clinicalAlertSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  clientName: z.string(),
  severity: z.enum(ALERT_SEVERITIES),
  kind: z.enum(ALERT_KINDS),
  title: z.string(),
  detail: z.string().describe('For a risk, the evidence as quoted from the note'),
  medicationRxcui: z.string().nullable(),
  noteId: idSchema.describe('The note that `detail` comes from'),
  noteWrittenAt: z.string(),
  noteCount: z.number(),
  createdAt: z.string(),
  closedAt: z.string().nullable(),
  acknowledgedBy: idSchema.nullable().describe('Null on a closed alert that a new score closed'),
  acknowledgedByName: z.string().nullable(),
  actionTaken: z.string().nullable(),
  falseAlarm: z.boolean(),
});
export type ClinicalAlert = z.infer<typeof clinicalAlertSchema>;

export const alertListQuerySchema = pageQuerySchema.extend({
  status: z.enum(['open', 'closed']).default('open'),
});
export type AlertListQuery = z.output<typeof alertListQuerySchema>;

export const alertSummarySchema = z.object({
  text: z.string(),
  firstClientName: z.string().nullable().describe('The client whom `text` says to start with'),
  clientCount: z.number(),
  alertCounts: z.record(z.enum(ALERT_SEVERITIES), z.number()),
});
export type AlertSummary = z.infer<typeof alertSummarySchema>;

export const acknowledgeAlertBodySchema = z
  .object({
    actionTaken: createTextSchema(2000).default(''),
    falseAlarm: z.boolean().default(false),
  })
  .refine(({ actionTaken, falseAlarm }) => falseAlarm || actionTaken !== '', {
    path: ['actionTaken'],
    message: 'Say what was done, or mark it a false alarm',
  });
export type AcknowledgeAlertBody = z.output<typeof acknowledgeAlertBodySchema>;

export const noteSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  clientName: z.string(),
  employeeId: idSchema,
  employeeName: z.string(),
  employeeDiscipline: z.string(),
  writtenAt: z.string(),
  status: z.enum(['pending', 'scored', 'failed', 'reviewed']),
  score: z.number().nullable().describe('The override, if there is one'),
  retryCount: z.number().describe('Scoring retries that have failed'),
  nextAttemptAt: z.string().nullable(),
});
export type Note = z.infer<typeof noteSchema>;

export const rubricElementSchema = z.object({
  key: z.string().min(1).max(100),
  points: z.number().min(0),
  maxPoints: z.number().min(0).max(100),
});
export type RubricElement = z.infer<typeof rubricElementSchema>;

export const noteDetailSchema = noteSchema.extend({
  text: z.string(),
  findings: z.array(z.string()),
  rubricElements: z.array(rubricElementSchema),
  scorerName: z.string().nullable(),
  originalScore: z.number().nullable().describe('The scorer’s score'),
  overrideReason: z.string().nullable(),
  reviewedAt: z.string().nullable(),
  reviewedByName: z.string().nullable(),
  authorUserId: idSchema.nullable(),
  alerts: z.array(clinicalAlertSchema),
  riskSpans: z
    .array(z.object({ start: z.number(), end: z.number() }))
    .describe('UTF-16 offsets of the risk evidence in `text`'),
  revisions: z.array(z.object({ id: idSchema, text: z.string(), replacedAt: z.string() })),
});
export type NoteDetail = z.infer<typeof noteDetailSchema>;
export type TextSpan = NoteDetail['riskSpans'][number];

export const noteFilterSchema = z.enum([
  'unreviewed',
  'needs_review',
  'failed',
  'pending',
  'reviewed',
]);
export type NoteFilter = z.infer<typeof noteFilterSchema>;

export const noteListQuerySchema = pageQuerySchema.extend({
  status: noteFilterSchema.optional(),
  search: searchSchema.optional(),
  alertId: idSchema.optional().describe('Only the notes that raised or joined this alert'),
});
export type NoteListQuery = z.output<typeof noteListQuerySchema>;

export const noteCountsSchema = z.object({
  needsReviewCount: z.number(),
  failedCount: z.number(),
  pendingCount: z.number(),
});
export type NoteCounts = z.infer<typeof noteCountsSchema>;

export const createNoteBodySchema = z.object({
  clientId: z.uuid('Choose a client'),
  employeeId: z.uuid('Choose who wrote the note'),
  text: createRequiredTextSchema(MAX_NOTE_LENGTH, 'Enter the note'),
  writtenAt: z
    .union([instantSchema, wallClockSchema], 'Use an ISO 8601 time with an offset')
    .describe('An instant, or a date and time in the agency’s time zone'),
});
export type CreateNoteBody = z.output<typeof createNoteBodySchema>;

const SCORE_MESSAGE = 'Enter a whole number from 0 to 100';

export const overrideScoreBodySchema = z.object({
  score: z.int(SCORE_MESSAGE).min(0, SCORE_MESSAGE).max(100, SCORE_MESSAGE),
  reason: createRequiredTextSchema(2000, 'Enter the reason'),
});
export type OverrideScoreBody = z.output<typeof overrideScoreBodySchema>;

export const noteRecordSchema = z.object({
  externalId: externalIdSchema,
  clientExternalId: externalIdSchema,
  employeeExternalId: externalIdSchema,
  text: createRequiredTextSchema(MAX_NOTE_LENGTH, 'Must not be empty'),
  writtenAt: instantSchema,
});
export type NoteRecord = z.infer<typeof noteRecordSchema>;
