import { z } from 'zod';

export const METRIC_WEEK_COUNT = 8;

export const METRIC_KEYS = [
  'average_note_score',
  'on_time_starts',
  'missed_visits',
  'falls',
  'hospitalizations',
  'hours_to_acknowledge',
] as const;
export type MetricKey = (typeof METRIC_KEYS)[number];

export const careMetricSchema = z.object({
  key: z.enum(METRIC_KEYS),
  label: z.string(),
  unit: z.string(),
  direction: z.enum(['higher_is_better', 'lower_is_better']),
  target: z.number(),
  value: z.number().nullable().describe('The value of the latest week that has data'),
  weekStart: z.string().describe('The week of `value`'),
  trend: z.array(z.object({ weekStart: z.string(), value: z.number().nullable() })),
});
export type CareMetric = z.infer<typeof careMetricSchema>;

const TARGET_MESSAGE = 'Enter a number from 0 to 100';

export const metricTargetBodySchema = z.object({
  target: z.number(TARGET_MESSAGE).min(0, TARGET_MESSAGE).max(100, TARGET_MESSAGE),
});

export function isOnTarget({ direction, target }: CareMetric, value: number): boolean {
  return direction === 'higher_is_better' ? value >= target : value <= target;
}
