import { z } from 'zod';
import { idSchema } from '../fields';

function createLimitSchema(min: number, max: number): z.ZodNumber {
  const message = `Enter a number from ${min} to ${max}`;
  return z.number(message).min(min, message).max(max, message);
}

const limitsSchema = z.object({
  systolicLow: createLimitSchema(50, 300),
  systolicHigh: createLimitSchema(50, 300),
  diastolicHigh: createLimitSchema(50, 200),
  pulseLow: createLimitSchema(20, 250),
  pulseHigh: createLimitSchema(20, 250),
  respirationsLow: createLimitSchema(4, 70),
  respirationsHigh: createLimitSchema(4, 70),
  oxygenLow: createLimitSchema(50, 99),
  temperatureLow: createLimitSchema(88, 110),
  temperatureHigh: createLimitSchema(88, 110),
  glucoseLow: createLimitSchema(20, 900),
  glucoseHigh: createLimitSchema(20, 900),
});

const TWO_SIDED_VITALS = ['systolic', 'pulse', 'respirations', 'temperature', 'glucose'] as const;

/** A reading at a limit is abnormal, except for glucose, which must pass it. Temperatures are °F. */
export const vitalThresholdsSchema = limitsSchema.superRefine((limits, context) => {
  for (const vital of TWO_SIDED_VITALS) {
    if (limits[`${vital}Low`] >= limits[`${vital}High`]) {
      context.addIssue({
        code: 'custom',
        path: [`${vital}High`],
        message: 'Must be above the low limit',
      });
    }
  }
});
export type VitalThresholds = z.infer<typeof vitalThresholdsSchema>;

export const DEFAULT_VITAL_THRESHOLDS: VitalThresholds = {
  systolicLow: 90,
  systolicHigh: 180,
  diastolicHigh: 110,
  pulseLow: 50,
  pulseHigh: 120,
  respirationsLow: 8,
  respirationsHigh: 25,
  oxygenLow: 90,
  temperatureLow: 95,
  temperatureHigh: 100.4,
  glucoseLow: 70,
  glucoseHigh: 300,
};

export const thresholdSettingsSchema = z.object({
  agency: limitsSchema,
  clients: z.array(
    z.object({
      clientId: idSchema,
      clientName: z.string(),
      overrides: limitsSchema.partial().describe('The limits that differ from the agency’s'),
    }),
  ),
});
export type ThresholdSettings = z.infer<typeof thresholdSettingsSchema>;

/** The agency's limits, with those of the client in their place. */
export function getClientThresholds(
  settings: ThresholdSettings,
  clientId: string | undefined,
): VitalThresholds {
  const client = settings.clients.find((candidate) => candidate.clientId === clientId);
  return { ...settings.agency, ...client?.overrides };
}
