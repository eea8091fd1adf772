import { z } from 'zod';
import { createRequiredTextSchema, createTextSchema, instantSchema } from '../fields';
import { MAX_AMOUNT_CENTS } from '../money';

// In every record, an absent field changes nothing and null clears the value.

export const externalIdSchema = createRequiredTextSchema(200, 'Must not be empty');
const nameSchema = createRequiredTextSchema(200, 'Must not be empty');
const latitudeSchema = z.number().min(-90).max(90).nullish();
const longitudeSchema = z.number().min(-180).max(180).nullish();
const amountCentsSchema = z
  .int()
  .min(0, 'Must not be negative')
  .max(MAX_AMOUNT_CENTS, 'Must not exceed $10 million')
  .nullish();

export const employeeRecordSchema = z.object({
  externalId: externalIdSchema,
  name: nameSchema,
  discipline: createRequiredTextSchema(100, 'Must not be empty'),
  phone: createTextSchema(50).nullish(),
  email: createTextSchema(254).nullish(),
  active: z.boolean().optional(),
});
export type EmployeeRecord = z.infer<typeof employeeRecordSchema>;

export const clientRecordSchema = z.object({
  externalId: externalIdSchema,
  name: nameSchema,
  status: z.enum(['active', 'discharged']).optional(),
  latitude: latitudeSchema,
  longitude: longitudeSchema,
});
export type ClientRecord = z.infer<typeof clientRecordSchema>;

export const shiftRecordSchema = z.object({
  externalId: externalIdSchema,
  clientExternalId: externalIdSchema,
  employeeExternalId: externalIdSchema.nullish(),
  start: instantSchema,
  end: instantSchema,
  billRateCents: amountCentsSchema.describe('The amount for the whole shift'),
  hourlyRateCents: amountCentsSchema.describe('Used when billRateCents has no value'),
  payerName: createTextSchema(200).nullish(),
  cancelled: z.boolean().optional(),
  clockInAt: instantSchema.nullish(),
  clockOutAt: instantSchema.nullish(),
  clockInLatitude: latitudeSchema,
  clockInLongitude: longitudeSchema,
});
export type ShiftRecord = z.infer<typeof shiftRecordSchema>;

/** Checked once the employee is known, so that a rejected record deletes no block. */
const uncheckedNumberSchema = z.number().catch(NaN).meta({ default: undefined });

export const availabilityRecordSchema = z.object({
  employeeExternalId: externalIdSchema,
  weekday: uncheckedNumberSchema.describe('0 (Sunday) to 6'),
  startMin: uncheckedNumberSchema.describe('Minutes after midnight, from 0'),
  endMin: uncheckedNumberSchema.describe('Minutes after midnight, up to 1440'),
});
