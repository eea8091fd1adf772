import type { VitalThresholds } from '@hearthline/contracts/clinical/vitals';
import { createNameMatcher } from '../text/client-name';
import { analyzeText } from '../text/context';
import { createConceptSearch } from '../text/mentions';
import { getTokenSpan } from '../text/tokens';
import { ABUSE_NEGLECT } from '../vocabulary/abuse-neglect';
import { CHEST_PAIN } from '../vocabulary/chest-pain';
import type { Concept } from '../vocabulary/concept';
import { MODIFIERS, type Modifier } from '../vocabulary/context-rule';
import { FALL } from '../vocabulary/falls';
import { HOSPITALIZATION } from '../vocabulary/hospitalization';
import { MENTAL_STATUS_CHANGE } from '../vocabulary/mental-status';
import { RESPIRATORY_DISTRESS } from '../vocabulary/respiratory-distress';
import { SUICIDAL_IDEATION } from '../vocabulary/suicidal-ideation';
import { GLUCOSE_OUT_OF_RANGE } from '../vocabulary/vitals';
import { WOUND_INFECTION } from '../vocabulary/wounds';
import { detectAbnormalVitals } from './abnormal-vitals';
import type { Detection, Finding } from './finding';
import { detectMedicationIssue, MEDICATION_CONCEPTS } from './medication-issues';

const QUOTE_MARGIN_LENGTH = 60;
const MAX_SPAN_COUNT = 10;

interface EventKind extends Pick<Finding, 'kind' | 'severity' | 'title'> {
  concept: Concept;
  excludingModifiers: readonly Modifier[];
}

/** An incident matters even when it is usual for the client. A symptom does not. */
const INCIDENT_MODIFIERS = MODIFIERS.filter((modifier) => modifier !== 'habitual');

/** The kinds that a mention of one concept raises. */
const EVENT_KINDS: EventKind[] = [
  {
    kind: 'chest_pain',
    severity: 'high',
    title: 'Chest pain',
    concept: CHEST_PAIN,
    excludingModifiers: MODIFIERS,
  },
  {
    kind: 'respiratory_distress',
    severity: 'high',
    title: 'Trouble breathing',
    concept: RESPIRATORY_DISTRESS,
    excludingModifiers: MODIFIERS,
  },
  {
    kind: 'mental_status_change',
    severity: 'high',
    title: 'Change in mental status',
    concept: MENTAL_STATUS_CHANGE,
    excludingModifiers: MODIFIERS,
  },
  {
    kind: 'suicidal_ideation',
    severity: 'high',
    title: 'Suicidal thoughts',
    concept: SUICIDAL_IDEATION,
    excludingModifiers: INCIDENT_MODIFIERS,
  },
  {
    kind: 'fall',
    severity: 'high',
    title: 'Fall',
    concept: FALL,
    excludingModifiers: INCIDENT_MODIFIERS,
  },
  {
    kind: 'hospitalization',
    severity: 'high',
    title: 'Hospital or ER visit',
    concept: HOSPITALIZATION,
    excludingModifiers: INCIDENT_MODIFIERS,
  },
  {
    kind: 'abuse_neglect',
    severity: 'high',
    title: 'Possible abuse or neglect',
    concept: ABUSE_NEGLECT,
    // Abuse has another person as its subject.
    excludingModifiers: ['negated', 'hypothetical', 'historical'],
  },
  {
    kind: 'wound_infection',
    severity: 'medium',
    title: 'Signs of wound infection',
    concept: WOUND_INFECTION,
    excludingModifiers: MODIFIERS,
  },
];

const searchConcepts = createConceptSearch([
  ...EVENT_KINDS.map(({ concept }) => concept),
  ...MEDICATION_CONCEPTS,
  GLUCOSE_OUT_OF_RANGE,
]);

/** The evidence with the words around it in its sentence. An ellipsis marks where that is cut. */
function quoteEvidence(
  text: string,
  { sentence: { tokens }, start, end }: Detection['evidence'][number],
): string {
  const firstIndex = tokens.findIndex((token) => token.start >= start - QUOTE_MARGIN_LENGTH);
  const lastIndex = tokens.findLastIndex((token) => token.end <= end + QUOTE_MARGIN_LENGTH);
  const span = getTokenSpan(tokens, firstIndex, lastIndex);
  const quote = text.slice(span.start, span.end);
  return `${firstIndex > 0 ? '…' : ''}${quote}${lastIndex < tokens.length - 1 ? '…' : ''}`;
}

/** At most one finding of each kind. */
export function detectRisks(
  text: string,
  clientName: string,
  thresholds: VitalThresholds,
): Finding[] {
  const sentences = analyzeText(text, createNameMatcher(clientName));
  const findMentions = searchConcepts(sentences);
  const detections: Detection[] = [
    ...EVENT_KINDS.map(({ kind, severity, title, concept, excludingModifiers }) => ({
      kind,
      severity,
      title,
      evidence: findMentions(concept, excludingModifiers),
    })),
    detectAbnormalVitals(sentences, findMentions, thresholds),
    detectMedicationIssue(sentences, findMentions),
  ];
  return detections.flatMap(({ evidence, ...detection }) => {
    const [firstEvidence] = evidence;
    if (!firstEvidence) return [];
    const spans = evidence.slice(0, MAX_SPAN_COUNT).map(({ start, end }) => ({ start, end }));
    return { ...detection, detail: quoteEvidence(text, firstEvidence), spans };
  });
}
