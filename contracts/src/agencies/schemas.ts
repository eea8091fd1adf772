import { z } from 'zod';
import { formatNumber } from '../format';

export const agencySchema = z.object({
  id: z.string(),
  name: z.string(),
  state: z.string(),
  timezone: z.string(),
});
export type Agency = z.infer<typeof agencySchema>;

function createThresholdSchema(min: number, max: number): z.ZodNumber {
  const message = `Enter a whole number from ${min} to ${formatNumber(max)}`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

export const exceptionThresholdsSchema = z.object({
  lateClockInMinutes: createThresholdSchema(0, 240),
  missedVisitMinutes: createThresholdSchema(5, 1440),
  overtimeWeeklyHours: createThresholdSchema(1, 168),
  gpsMismatchFeet: createThresholdSchema(50, 26_400),
});
export type ExceptionThresholds = z.infer<typeof exceptionThresholdsSchema>;
