import type { VitalThresholds } from '@hearthline/contracts/clinical/vitals';
import type { AnalyzedSentence } from '../text/context';
import type { MentionFinder } from '../text/mentions';
import { GLUCOSE_OUT_OF_RANGE, VITALS, type VitalName } from '../vocabulary/vitals';
import type { Detection } from './finding';
import { findVitalReadings, type VitalReading } from './vital-readings';

type Limits = Partial<Record<`${VitalName}${'Low' | 'High'}`, number>>;

function classifyReading(
  { vital, value }: VitalReading,
  limits: Limits,
): 'low' | 'high' | 'normal' {
  const lowLimit = limits[`${vital}Low`] ?? -Infinity;
  const highLimit = limits[`${vital}High`] ?? Infinity;
  if (vital === 'glucose' && (value === lowLimit || value === highLimit)) return 'normal';
  if (value <= lowLimit) return 'low';
  return value >= highLimit ? 'high' : 'normal';
}

export function detectAbnormalVitals(
  sentences: AnalyzedSentence[],
  findMentions: MentionFinder,
  thresholds: VitalThresholds,
): Detection {
  const readings = findVitalReadings(sentences)
    .map((reading) => ({ reading, level: classifyReading(reading, thresholds) }))
    .filter(({ level }) => level !== 'normal');
  const descriptions = readings.map(
    ({ level, reading }) => `${level} ${VITALS[reading.vital].displayName}`,
  );
  const meterWarnings = findMentions(GLUCOSE_OUT_OF_RANGE);
  if (meterWarnings.length > 0) descriptions.push('blood sugar beyond the meter’s range');
  const title = [...new Set(descriptions)].join(', ');
  return {
    kind: 'abnormal_vital',
    severity: 'high',
    title: title.charAt(0).toUpperCase() + title.slice(1),
    evidence: [...readings.map(({ reading }) => reading), ...meterWarnings],
  };
}
