import { z } from 'zod';
import { countDaysBetween } from '../calendar';
import { credentialSummarySchema } from '../credentials/schemas';
import { dateSchema } from '../fields';
import { obligationSchema } from './obligation-schemas';
import { CATEGORIES } from './vocabulary';

const MAX_BINDER_YEARS = 5;

const scoreSchema = z.object({ score: z.number(), dueCount: z.number(), onTimeCount: z.number() });

const scorecardSchema = scoreSchema.extend({
  lateCount: z.number(),
  movedCount: z.number().describe('Missed, then moved to a date that has not passed'),
  categories: z.array(scoreSchema.extend({ category: z.enum(CATEGORIES) })),
});
export type Scorecard = z.infer<typeof scorecardSchema>;

const credentialReadinessSchema = credentialSummarySchema
  .pick({ employeeCount: true, readyEmployeeCount: true })
  .extend({
    expiredCount: z.number(),
    missingCount: z.number(),
    expiringCount: z.number(),
  });
export type CredentialReadiness = z.infer<typeof credentialReadinessSchema>;

export const dashboardSchema = scorecardSchema.extend({
  overdueCount: z.number().describe('Of any age'),
  overdueObligations: z.array(obligationSchema),
  upcomingObligations: z.array(obligationSchema),
  credentialReadiness: credentialReadinessSchema,
});
export type ComplianceDashboard = z.infer<typeof dashboardSchema>;

export const binderBodySchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'Choose an end date on or after the start date',
  })
  .refine(({ from, to }) => countDaysBetween(from, to) <= MAX_BINDER_YEARS * 366, {
    path: ['from'],
    error: `Choose a period of ${MAX_BINDER_YEARS} years or less`,
  });
