import type { VitalThresholds } from '@hearthline/contracts/clinical/vitals';

export const COMPARISON_LABELS = {
  '≤': 'at or below',
  '≥': 'at or above',
  '<': 'below',
  '>': 'above',
};

interface LimitGroup {
  name: string;
  unit: string;
  limits: { key: keyof VitalThresholds; comparison: keyof typeof COMPARISON_LABELS }[];
}

export const LIMIT_GROUPS: LimitGroup[] = [
  {
    name: 'Systolic',
    unit: 'mmHg',
    limits: [
      { key: 'systolicLow', comparison: '≤' },
      { key: 'systolicHigh', comparison: '≥' },
    ],
  },
  { name: 'Diastolic', unit: 'mmHg', limits: [{ key: 'diastolicHigh', comparison: '≥' }] },
  {
    name: 'Pulse',
    unit: 'per minute',
    limits: [
      { key: 'pulseLow', comparison: '≤' },
      { key: 'pulseHigh', comparison: '≥' },
    ],
  },
  {
    name: 'Respirations',
    unit: 'per minute',
    limits: [
      { key: 'respirationsLow', comparison: '≤' },
      { key: 'respirationsHigh', comparison: '≥' },
    ],
  },
  { name: 'SpO2', unit: '%', limits: [{ key: 'oxygenLow', comparison: '≤' }] },
  {
    name: 'Temperature',
    unit: '°F',
    limits: [
      { key: 'temperatureLow', comparison: '≤' },
      { key: 'temperatureHigh', comparison: '≥' },
    ],
  },
  {
    name: 'Glucose',
    unit: 'mg/dL',
    limits: [
      { key: 'glucoseLow', comparison: '<' },
      { key: 'glucoseHigh', comparison: '>' },
    ],
  },
];

/** "≤ 90 or ≥ 180". Empty when `values` has none of the group's limits. */
export function describeLimits({ limits }: LimitGroup, values: Partial<VitalThresholds>): string {
  return limits
    .flatMap(({ key, comparison }) =>
      values[key] === undefined ? [] : `${comparison} ${values[key]}`,
    )
    .join(' or ');
}
