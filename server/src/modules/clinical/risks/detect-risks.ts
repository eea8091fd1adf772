import type { AlertKind } from '@hearthline/contracts/clinical/rules';
import type { VitalThresholds } from '@hearthline/contracts/clinical/vitals';
import { createNameMatcher } from '../text/client-name';
import { analyzeText, createMentionFinder, type MentionFinder } from '../text/context';
import { getTokenSpan } from '../text/tokens';
import { ABUSE_NEGLECT } from '../vocabulary/abuse-neglect';
import { CHEST_PAIN } from '../vocabulary/chest-pain';
import { FALL } from '../vocabulary/falls';
import { HOSPITALIZATION } from '../vocabulary/hospitalization';
import { MENTAL_STATUS_CHANGE } from '../vocabulary/mental-status';
import { RESPIRATORY_DISTRESS } from '../vocabulary/respiratory-distress';
import { SUICIDAL_IDEATION } from '../vocabulary/suicidal-ideation';
import { detectAbnormalVitals } from './abnormal-vitals';
import type { Detection, Finding } from './finding';
import { detectMedicationIssue } from './medication-issues';
import { detectWoundInfection } from './wound-infection';

const QUOTE_MARGIN_LENGTH = 60;
const MAX_SPAN_COUNT = 10;

/** The kinds that one mention raises. All of them are high. */
const EVENT_KINDS: { kind: AlertKind; title: string; findMentions: MentionFinder }[] = [
  { kind: 'chest_pain', title: 'Chest pain', findMentions: createMentionFinder(CHEST_PAIN) },
  {
    kind: 'respiratory_distress',
    title: 'Trouble breathing',
    findMentions: createMentionFinder(RESPIRATORY_DISTRESS),
  },
  {
    kind: 'mental_status_change',
    title: 'Change in mental status',
    findMentions: createMentionFinder(MENTAL_STATUS_CHANGE),
  },
  // The remaining kinds matter even when they are usual for the client.
  {
    kind: 'suicidal_ideation',
    title: 'Suicidal thoughts',
    findMentions: createMentionFinder(SUICIDAL_IDEATION, [
      'negated',
      'hypothetical',
      'historical',
      'otherPerson',
    ]),
  },
  {
    kind: 'fall',
    title: 'Fall',
    findMentions: createMentionFinder(FALL, [
      'negated',
      'hypothetical',
      'historical',
      'otherPerson',
    ]),
  },
  {
    kind: 'hospitalization',
    title: 'Hospital or ER visit',
    findMentions: createMentionFinder(HOSPITALIZATION, [
      'negated',
      'hypothetical',
      'historical',
      'otherPerson',
    ]),
  },
  // Abuse has another person as its subject.
  {
    kind: 'abuse_neglect',
    title: 'Possible abuse or neglect',
    findMentions: createMentionFinder(ABUSE_NEGLECT, ['negated', 'hypothetical', 'historical']),
  },
];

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
  const detections: Detection[] = [
    ...EVENT_KINDS.map(({ kind, title, findMentions }): Detection => ({
      kind,
      title,
      severity: 'high',
      evidence: findMentions(sentences),
    })),
    detectAbnormalVitals(sentences, thresholds),
    detectMedicationIssue(sentences),
    detectWoundInfection(sentences),
  ];
  return detections.flatMap(({ evidence, ...detection }) => {
    const [firstEvidence] = evidence;
    if (!firstEvidence) return [];
    const spans = evidence.slice(0, MAX_SPAN_COUNT).map(({ start, end }) => ({ start, end }));
    return { ...detection, detail: quoteEvidence(text, firstEvidence), spans };
  });
}
