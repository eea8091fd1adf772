import { z } from 'zod';
import { disciplineSchema } from '../directory/schemas';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  searchSchema,
} from '../fields';
import { fileUrlSchema, storedFileSchema } from '../files/schemas';

const MAX_REQUIRED_TYPE_COUNT = 30;

export const EXPIRY_BEFORE_ISSUE_MESSAGE = 'The expiry date can’t be before the issue date';

/** The groups of the credential list, most urgent first. */
export const CREDENTIAL_GROUPS = [
  'expired',
  'expiring',
  'missing',
  'pending',
  'rejected',
  'valid',
] as const;
export const credentialGroupSchema = z.enum(CREDENTIAL_GROUPS);
export type CredentialGroup = z.infer<typeof credentialGroupSchema>;

export const credentialSchema = z.object({
  id: z.string().describe('For a missing credential, a list key only'),
  employeeId: z.string(),
  employeeName: z.string(),
  employeeDiscipline: z.string(),
  type: z.string(),
  number: z.string().nullable(),
  issuedOn: z.string().nullable(),
  expiresOn: z.string().nullable().describe('Null for a missing credential'),
  documentUrl: z.string().nullable(),
  status: z.enum(['expired', 'expiring', 'valid', 'missing']),
  approval: z.enum(['pending', 'approved', 'rejected']).nullable(),
  superseded: z.boolean().describe('True when an approved credential of its type expires later'),
  affectedShiftCount: z
    .number()
    .optional()
    .describe('Upcoming shifts after the lapse. Absent for a role without shifts'),
});
export type Credential = z.infer<typeof credentialSchema>;

export const credentialDetailSchema = credentialSchema.extend({
  expiresOn: z.string(),
  document: storedFileSchema.nullable(),
  rejectionReason: z.string().nullable(),
  affectedShifts: z
    .array(z.object({ id: z.string(), clientName: z.string(), start: z.string(), end: z.string() }))
    .describe('The first of the affected shifts'),
  history: z.array(credentialSchema).describe("The employee's other credentials of this type"),
});
export type CredentialDetail = z.infer<typeof credentialDetailSchema>;

export const credentialListQuerySchema = pageQuerySchema.extend({
  employeeId: idSchema.optional(),
  status: credentialGroupSchema.optional(),
  search: searchSchema.optional().describe("Matches the employee's name or the type"),
});
export type CredentialListQuery = z.output<typeof credentialListQuerySchema>;

export const credentialSummarySchema = z.object({
  counts: z.record(credentialGroupSchema, z.number()),
  employeeCount: z.number().describe('Active employees who have or need a credential'),
  readyEmployeeCount: z.number().describe('Those with no expired or missing credential'),
  hasRequirements: z.boolean(),
});
export type CredentialSummary = z.infer<typeof credentialSummarySchema>;

const credentialTypeSchema = createRequiredTextSchema(100, 'Choose a type');

export const credentialFieldsSchema = z.object({
  type: credentialTypeSchema,
  number: createTextSchema(100).nullish(),
  issuedOn: dateSchema.nullish(),
  expiresOn: dateSchema,
  documentUrl: fileUrlSchema.nullish(),
});
export type CredentialFields = z.output<typeof credentialFieldsSchema>;

export const credentialBodySchema = credentialFieldsSchema
  .extend({ employeeId: idSchema })
  .refine(({ issuedOn, expiresOn }) => !issuedOn || issuedOn <= expiresOn, {
    path: ['expiresOn'],
    error: EXPIRY_BEFORE_ISSUE_MESSAGE,
  });
export type CredentialBody = z.output<typeof credentialBodySchema>;

export const rejectCredentialBodySchema = z.object({
  reason: createRequiredTextSchema(500, 'Say what needs to be fixed'),
});

export const disciplineRequirementsSchema = z.object({
  discipline: z.string(),
  employeeCount: z.number(),
  types: z.array(z.string()),
});
export type DisciplineRequirements = z.infer<typeof disciplineRequirementsSchema>;

export const requiredTypesBodySchema = z.object({
  discipline: disciplineSchema,
  types: z
    .array(credentialTypeSchema)
    .max(MAX_REQUIRED_TYPE_COUNT, `Choose ${MAX_REQUIRED_TYPE_COUNT} types or fewer`),
});
export type RequiredTypesBody = z.output<typeof requiredTypesBodySchema>;
