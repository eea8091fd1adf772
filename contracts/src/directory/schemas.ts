import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  pageQuerySchema,
  searchSchema,
} from '../fields';

const MIN_PHONE_DIGIT_COUNT = 7;

const clientStatusSchema = z.enum(['active', 'discharged']);

const personSchema = z.object({
  id: z.string(),
  externalId: z.string().nullable(),
  name: z.string(),
  syncedAt: z.string().nullable().describe('Null for a person who was added in the app'),
});

export const employeeSchema = personSchema.extend({
  discipline: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  active: z.boolean(),
});
export type Employee = z.infer<typeof employeeSchema>;

export const employeeDetailSchema = employeeSchema.extend({
  userId: z.string().nullable().describe('The active user who is linked to this employee'),
  readOnlyFields: z.array(z.enum(['name', 'discipline', 'phone', 'email', 'active'])),
});
export type EmployeeDetail = z.infer<typeof employeeDetailSchema>;

export const clientSchema = personSchema.extend({ status: clientStatusSchema });
export type Client = z.infer<typeof clientSchema>;

const personListQuerySchema = pageQuerySchema.extend({
  search: searchSchema.optional(),
  id: idSchema.optional(),
});

export const employeeListQuerySchema = personListQuerySchema.extend({
  status: z.enum(['active', 'inactive']).optional(),
  email: emailSchema.optional(),
});
export type EmployeeListQuery = z.output<typeof employeeListQuerySchema>;

export const clientListQuerySchema = personListQuerySchema.extend({
  status: clientStatusSchema.optional(),
});
export type ClientListQuery = z.output<typeof clientListQuerySchema>;

const nameSchema = createRequiredTextSchema(200, 'Enter a name');
export const disciplineSchema = createRequiredTextSchema(100, 'Choose a discipline');

export const employeeBodySchema = z.object({
  name: nameSchema,
  discipline: disciplineSchema,
  phone: createTextSchema(50)
    .refine(
      (phone) => phone === '' || phone.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT,
      'Enter a phone number, like (512) 555-0142',
    )
    .nullish(),
  email: createTextSchema(254)
    .refine(
      (email) => email === '' || emailSchema.safeParse(email).success,
      'Enter a valid email address',
    )
    .nullish(),
  active: z.boolean().optional(),
});
export type EmployeeBody = z.output<typeof employeeBodySchema>;

export const clientBodySchema = z.object({
  name: nameSchema,
  status: clientStatusSchema.optional(),
});
export type ClientBody = z.output<typeof clientBodySchema>;

const rosterSummarySchema = z.object({
  activeCount: z.number(),
  inactiveCount: z.number().describe('Inactive employees, or discharged clients'),
  lastSyncedAt: z.string().nullable(),
  isStale: z.boolean(),
});
export type RosterSummary = z.infer<typeof rosterSummarySchema>;

export const directorySummarySchema = z.object({
  employees: rosterSummarySchema,
  clients: rosterSummarySchema,
  disciplines: z.array(z.string()).describe("The active employees' disciplines"),
});
export type DirectorySummary = z.infer<typeof directorySummarySchema>;
