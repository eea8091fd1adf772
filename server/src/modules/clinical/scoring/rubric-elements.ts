import type { RubricElementKey } from '@hearthline/contracts/clinical/rules';
import type { ScoringRequest } from '../../../infrastructure/note-scorer';
import { findVitalReadings } from '../risks/vital-readings';
import type { AnalyzedSentence } from '../text/context';
import { createConceptSearch } from '../text/mentions';
import type { Concept } from '../vocabulary/concept';
import type { Modifier } from '../vocabulary/context-rule';
import { CARE, RESPONSE, SAFETY_MEASURE, TEACHING } from '../vocabulary/documented-care';
import { MEASUREMENT, OBSERVATION, VISIT_TIME } from '../vocabulary/documented-findings';
import {
  CLOSING_DAY,
  DATED_PLAN,
  ESCALATION,
  UNDATED_PLAN,
} from '../vocabulary/documented-follow-up';

type AuthorType = ScoringRequest['authorType'];

interface ElementDefinition {
  maxPoints: number;
  /** The finding when the element earns less than `maxPoints`. */
  advice: string;
}

/** After the Medicare Benefit Policy Manual, chapter 7, 40.1.1. Each author type's points add up to 100. */
export const RUBRIC: Record<AuthorType, Record<RubricElementKey, ElementDefinition>> = {
  nurse: {
    measurements: {
      maxPoints: 20,
      advice: 'Record a full set of vital signs and other measurements, as numbers',
    },
    assessment: {
      maxPoints: 20,
      advice: 'Describe what you found, such as mental status, lungs, skin and pain',
    },
    care: { maxPoints: 15, advice: 'Say what skilled care you gave' },
    response: { maxPoints: 15, advice: 'Say how the client responded to the care or teaching' },
    teaching: { maxPoints: 10, advice: 'Say what you taught, and to whom' },
    follow_up: {
      maxPoints: 10,
      advice: 'Say who was told about the abnormal finding, when, and what they ordered',
    },
    plan: { maxPoints: 10, advice: 'Say when the next visit is and what it is for' },
  },
  aide: {
    measurements: {
      maxPoints: 15,
      advice: 'Add times and amounts, such as how much the client ate and drank',
    },
    assessment: {
      maxPoints: 20,
      advice: 'Describe how the client was, such as mood, skin and pain',
    },
    care: { maxPoints: 30, advice: 'List each task that you did or helped with' },
    response: { maxPoints: 15, advice: 'Say how the client responded to the care' },
    teaching: {
      maxPoints: 5,
      advice: 'Add the reminders that you gave or the safety steps that you took',
    },
    follow_up: {
      maxPoints: 10,
      advice: 'Say who at the agency was told about the problem, and when',
    },
    plan: { maxPoints: 5, advice: 'Say when the next visit is' },
  },
};

/** How many separate pieces of evidence earn an element's full points. */
const REQUIRED_COUNTS = {
  nurse: { measurements: 4, assessment: 3, care: 2 },
  aide: { measurements: 2, assessment: 2, care: 4 },
};

const searchEvidence = createConceptSearch([
  MEASUREMENT,
  VISIT_TIME,
  OBSERVATION,
  CARE,
  RESPONSE,
  TEACHING,
  SAFETY_MEASURE,
  ESCALATION,
  DATED_PLAN,
  CLOSING_DAY,
  UNDATED_PLAN,
]);

function countVitalSigns(sentences: AnalyzedSentence[]): number {
  const vitals = findVitalReadings(sentences).map(({ vital }) => vital);
  return new Set(vitals.filter((vital) => vital !== 'diastolic')).size;
}

function getCredit(evidenceCount: number, requiredCount = 1): number {
  return Math.min(1, evidenceCount / requiredCount);
}

/** The fraction of each element's points that the note earns. */
export function computeCredits(
  sentences: AnalyzedSentence[],
  { authorType, riskSeverity }: ScoringRequest,
): Record<RubricElementKey, number> {
  const findMentions = searchEvidence(sentences);
  const countPhrases = (concept: Concept, excludingModifiers: Modifier[] = []): number =>
    new Set(findMentions(concept, excludingModifiers).map(({ phrase }) => phrase)).size;

  const isAide = authorType === 'aide';
  const requiredCounts = REQUIRED_COUNTS[authorType];
  const measurementCount =
    countVitalSigns(sentences) +
    countPhrases(MEASUREMENT) +
    (isAide ? getCredit(countPhrases(VISIT_TIME)) : 0);
  const measurements = getCredit(measurementCount, requiredCounts.measurements);
  const assessment = getCredit(
    countPhrases(OBSERVATION) + (riskSeverity ? 1 : 0),
    requiredCounts.assessment,
  );
  const teaching = getCredit(countPhrases(TEACHING) + (isAide ? countPhrases(SAFETY_MEASURE) : 0));
  const escalation = getCredit(countPhrases(ESCALATION));
  // Teaching and reporting to a clinician are care too.
  const care = getCredit(
    countPhrases(CARE, ['negated']) + teaching + escalation,
    requiredCounts.care,
  );
  const hasDatedPlan =
    countPhrases(DATED_PLAN) > 0 ||
    findMentions(CLOSING_DAY, []).some(({ sentence }) => sentence === sentences.at(-1));
  const plan = hasDatedPlan ? 1 : getCredit(countPhrases(UNDATED_PLAN)) / 2;

  // Action words count only as far as the note has facts about the client.
  const support = getCredit(measurements + assessment);
  return {
    measurements,
    assessment,
    care: care * support,
    response: getCredit(countPhrases(RESPONSE)) * support,
    teaching: teaching * support,
    // Nothing abnormal earns these points only as far as the note shows that the author checked.
    follow_up: riskSeverity ? escalation : Math.min(measurements, assessment),
    plan: plan * support,
  };
}
