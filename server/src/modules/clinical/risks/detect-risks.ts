import type { VitalThresholds } from '@hearthline/contracts/clinical/vitals';
import { createNameMatcher } from '../text/client-name';
import { analyzeText, type AnalyzedSentence } from '../text/context';
import { createConceptSearch, type MentionFinder } from '../text/mentions';
import { getTokenSpan } from '../text/tokens';
import { ALARM, URGENT_RESPONSE } from '../vocabulary/cues/shared';
import { ESCALATION } from '../vocabulary/documented-follow-up';
import { GLUCOSE_OUT_OF_RANGE } from '../vocabulary/vitals';
import { detectAbnormalVitals } from './abnormal-vitals';
import { EVENT_KINDS } from './event-kinds';
import type { Detection, Finding } from './finding';
import {
  detectMedicationIssue,
  detectMedicationTopic,
  MEDICATION_CONCEPTS,
} from './medication-issues';

const QUOTE_MARGIN_LENGTH = 60;
const MAX_SPAN_COUNT = 10;
const MAX_BRIEF_NOTE_LENGTH = 250;
const AUTHOR_CONCERNS = [ESCALATION, URGENT_RESPONSE, ALARM];

const searchConcepts = createConceptSearch([
  ...EVENT_KINDS.map(({ concept }) => concept),
  ...EVENT_KINDS.flatMap(({ topic }) => topic ?? []),
  ...MEDICATION_CONCEPTS,
  ...AUTHOR_CONCERNS,
  GLUCOSE_OUT_OF_RANGE,
]);

function hasEvidence({ evidence }: Detection): boolean {
  return evidence.length > 0;
}

function detectEvents(sentences: AnalyzedSentence[], findMentions: MentionFinder): Detection[] {
  const events = EVENT_KINDS.map(({ kind, severity, title, concept, excludingModifiers }) => ({
    kind,
    severity,
    title,
    evidence: findMentions(concept, excludingModifiers),
  }));
  return [...events, detectMedicationIssue(sentences, findMentions)].filter(hasEvidence);
}

/**
 * The longer a note, the more often topic words meet by chance. They count only in a brief note,
 * or in one whose author was concerned enough to say so or to tell a clinician.
 */
function allowsWeakEvidence(text: string, findMentions: MentionFinder): boolean {
  return (
    text.length <= MAX_BRIEF_NOTE_LENGTH ||
    AUTHOR_CONCERNS.some((concept) => findMentions(concept, ['negated', 'hypothetical']).length > 0)
  );
}

/** Detections from weak evidence. */
function detectTopics(sentences: AnalyzedSentence[], findMentions: MentionFinder): Detection[] {
  const topics = EVENT_KINDS.map(({ kind, severity, title, topic, excludingModifiers }) => ({
    kind,
    severity,
    title,
    evidence: topic ? findMentions(topic, excludingModifiers) : [],
  }));
  return [...topics, detectMedicationTopic(sentences, findMentions)];
}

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
  const sentences = analyzeText(text, createNameMatcher(clientName, text));
  const findMentions = searchConcepts(sentences);
  const events = detectEvents(sentences, findMentions);
  const usesTopics = events.length === 0 && allowsWeakEvidence(text, findMentions);
  const detections = [
    ...(usesTopics ? detectTopics(sentences, findMentions) : events),
    detectAbnormalVitals(sentences, findMentions, thresholds),
  ];
  return detections.flatMap(({ evidence, ...detection }) => {
    const [firstEvidence] = evidence;
    if (!firstEvidence) return [];
    const spans = evidence.slice(0, MAX_SPAN_COUNT).map(({ start, end }) => ({ start, end }));
    return { ...detection, detail: quoteEvidence(text, firstEvidence), spans };
  });
}
