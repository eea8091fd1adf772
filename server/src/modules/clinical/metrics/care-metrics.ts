import { addCalendarDays, getWeekStart } from '@hearthline/contracts/calendar';
import {
  METRIC_KEYS,
  METRIC_WEEK_COUNT,
  type CareMetric,
  type MetricKey,
} from '@hearthline/contracts/clinical/metrics';
import type { AgencyContext } from '../../../infrastructure/context';
import { publishChange } from '../../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../../audit/service';
import { computeWeeklyValues } from './weekly-values';

/** `target` applies until the DON sets another. */
const METRIC_DEFINITIONS: Record<
  MetricKey,
  Pick<CareMetric, 'label' | 'unit' | 'direction' | 'target'>
> = {
  average_note_score: {
    label: 'Average note score',
    unit: 'of 100',
    direction: 'higher_is_better',
    target: 80,
  },
  on_time_starts: { label: 'On-time starts', unit: '%', direction: 'higher_is_better', target: 90 },
  missed_visits: {
    label: 'Missed visits',
    unit: 'per week',
    direction: 'lower_is_better',
    target: 0,
  },
  falls: { label: 'Falls', unit: 'per 100 clients', direction: 'lower_is_better', target: 2 },
  hospitalizations: {
    label: 'Hospitalizations',
    unit: 'per 100 clients',
    direction: 'lower_is_better',
    target: 2,
  },
  hours_to_acknowledge: {
    label: 'Time to acknowledge',
    unit: 'hours',
    direction: 'lower_is_better',
    target: 4,
  },
};

export async function listCareMetrics(context: AgencyContext): Promise<CareMetric[]> {
  const currentWeekStart = getWeekStart(context.today);
  const fromDate = addCalendarDays(currentWeekStart, -7 * (METRIC_WEEK_COUNT - 1));
  const weekStarts = Array.from({ length: METRIC_WEEK_COUNT }, (_value, index) =>
    addCalendarDays(fromDate, 7 * index),
  );
  const weeklyValues = await computeWeeklyValues(context, fromDate);
  const targets = await context.database
    .selectFrom('careMetricTargets')
    .select(['key', 'target'])
    .execute();

  return METRIC_KEYS.map((key) => {
    const trend = weekStarts.map((weekStart) => {
      const value = weeklyValues[key].find((week) => week.weekStart === weekStart)?.value ?? null;
      return { weekStart, value: value === null ? null : Math.round(value * 10) / 10 };
    });
    const latestWeek = trend.findLast(({ value }) => value !== null) ?? {
      weekStart: currentWeekStart,
      value: null,
    };
    const definition = METRIC_DEFINITIONS[key];
    const target = targets.find((row) => row.key === key)?.target ?? definition.target;
    return { ...definition, ...latestWeek, key, target, trend };
  });
}

export async function setMetricTarget(
  context: AgencyContext,
  key: MetricKey,
  target: number,
): Promise<Pick<CareMetric, 'key' | 'target'>> {
  await context.database
    .insertInto('careMetricTargets')
    .values({ key, target })
    .onConflict((conflict) => conflict.columns(['agencyId', 'key']).doUpdateSet({ target }))
    .execute();
  recordAuditEvent(context, {
    action: 'update',
    entity: 'care_metric',
    details: { metric: key, target },
  });
  publishChange(context, 'clinicalSettings');
  return { key, target };
}
