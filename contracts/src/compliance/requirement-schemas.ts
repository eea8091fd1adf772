import { z } from 'zod';
import {
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  searchSchema,
} from '../fields';
import { ownerIdSchema, titleSchema } from './obligation-schemas';
import { CATEGORIES, LICENSE_TYPES, RECURRENCES } from './vocabulary';

export const MAX_ADOPTION_COUNT = 50;

/** In list order. */
export const REQUIREMENT_ORIGINS = ['agency', 'state', 'federal'] as const;

export const requirementSchema = z.object({
  id: z.string(),
  origin: z.enum(REQUIREMENT_ORIGINS),
  state: z.string().describe('US for a federal requirement'),
  code: z.string(),
  title: z.string(),
  category: z.enum(CATEGORIES),
  recurrence: z.enum(RECURRENCES),
  intervalDays: z.number().nullable().describe('An interval that is not a number of months'),
  scope: z.enum(['agency', 'client', 'employee', 'event']),
  appliesTo: z.string().nullable(),
  needsVerification: z.boolean().describe('Only the heading of the regulation was confirmed'),
  obligationCount: z.number(),
  nextDueDate: z.string().nullable(),
});
export type Requirement = z.infer<typeof requirementSchema>;

const requirementFilterSchema = z.enum(['all', 'tracked', 'untracked', 'adoptable']);
export type RequirementFilter = z.infer<typeof requirementFilterSchema>;

export const requirementListQuerySchema = pageQuerySchema.extend({
  filter: requirementFilterSchema.default('all'),
  search: searchSchema.optional(),
});
export type RequirementListQuery = z.output<typeof requirementListQuerySchema>;

export const requirementSummarySchema = z.object({
  counts: z.record(requirementFilterSchema, z.number()),
  hasStateEntries: z.boolean(),
  licenseTypes: z.array(z.enum(LICENSE_TYPES)),
});
export type RequirementSummary = z.infer<typeof requirementSummarySchema>;

export const requirementBodySchema = z.object({
  title: titleSchema,
  code: createRequiredTextSchema(100, 'Enter the rule number or the name of the source'),
  category: z.enum(CATEGORIES),
  recurrence: z.enum(RECURRENCES).default('none'),
});
export type RequirementBody = z.output<typeof requirementBodySchema>;

export const adoptionBodySchema = z.object({
  ownerId: ownerIdSchema,
  items: z
    .array(z.object({ requirementId: idSchema, dueDate: dateSchema }))
    .min(1, 'Turn on at least one requirement')
    .max(MAX_ADOPTION_COUNT),
});
export type AdoptionBody = z.output<typeof adoptionBodySchema>;

export const licenseTypesBodySchema = z.object({
  licenseTypes: z
    .array(z.enum(LICENSE_TYPES))
    .min(1, 'Choose at least one license type')
    .max(LICENSE_TYPES.length),
});
