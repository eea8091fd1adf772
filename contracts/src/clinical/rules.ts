export const MAX_NOTE_LENGTH = 50_000;
export const PASSING_SCORE = 70;
export const MAX_RETRY_COUNT = 3;
export const RUBRIC_SCORER_NAME = 'rubric';

/** Most severe first. */
export const ALERT_SEVERITIES = ['high', 'medium', 'low'] as const;
export type AlertSeverity = (typeof ALERT_SEVERITIES)[number];

/** Most urgent first. */
export const ALERT_KINDS = [
  'suicidal_ideation',
  'chest_pain',
  'respiratory_distress',
  'mental_status_change',
  'abuse_neglect',
  'fall',
  'abnormal_vital',
  'hospitalization',
  'medication_issue',
  'wound_infection',
  'low_note_score',
  'copied_note',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export const RUBRIC_ELEMENT_KEYS = [
  'measurements',
  'assessment',
  'care',
  'response',
  'teaching',
  'follow_up',
  'plan',
] as const;
export type RubricElementKey = (typeof RUBRIC_ELEMENT_KEYS)[number];

/** False for the kinds that are about the note's quality rather than the client. */
export function isClientRisk(kind: AlertKind): boolean {
  return kind !== 'low_note_score' && kind !== 'copied_note';
}
