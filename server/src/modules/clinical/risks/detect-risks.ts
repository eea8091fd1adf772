import type { VitalThresholds } from '@hearthline/contracts/clinical/vitals';
import { createNameMatcher } from '../text/client-name';
import { analyzeText, type AnalyzedSentence } from '../text/context';
import { createConceptSearch, type MentionFinder } from '../text/mentions';
import { getTokenSpan } from '../text/tokens';
import type { Concept } from '../vocabulary/concept';
import { GLUCOSE_OUT_OF_RANGE } from '../vocabulary/vitals';
import { detectAbnormalVitals } from './abnormal-vitals';
import { EVENT_KINDS, type EventKind } from './event-kinds';
import type { Detection, Finding } from './finding';
import {
  detectMedicationIssue,
  detectMedicationTopic,
  MEDICATION_CONCEPTS,
} from './medication-issues';
import {
  hasAllClear,
  isAnecdote,
  isAside,
  isAuthorConcerned,
  isAuthorReassured,
  MAX_SINGLE_CUE_MENTION_COUNT,
  TONE_CONCEPTS,
} from './note-tone';

const QUOTE_MARGIN_LENGTH = 60;
const MAX_SPAN_COUNT = 10;
const MAX_BRIEF_NOTE_LENGTH = 250;
/** The kinds whose cues are everyday words, which often occur in the account of another event. */
const INCIDENTAL_KINDS: Finding['kind'][] = ['fall', 'mental_status_change', 'wound_infection'];

const searchConcepts = createConceptSearch([
  ...EVENT_KINDS.map(({ concept }) => concept),
  ...EVENT_KINDS.flatMap(({ topic }) => topic ?? []),
  ...MEDICATION_CONCEPTS,
  ...TONE_CONCEPTS,
  GLUCOSE_OUT_OF_RANGE,
]);

function hasEvidence({ evidence }: Detection): boolean {
  return evidence.length > 0;
}

/** The mentions of `concept`, unless the rest of the note outweighs them. */
function findEvidence(
  findMentions: MentionFinder,
  concept: Concept,
  { kind, excludingModifiers, includesAsides }: EventKind,
): Pick<Detection, 'evidence' | 'isSingleCue'> {
  const evidence = findMentions(concept, excludingModifiers);
  if (evidence.length === 0) return { evidence };
  const directEvidence = findMentions({ ...concept, cueRules: [] }, excludingModifiers);
  const isSingleCue =
    directEvidence.length === 0 && evidence.length <= MAX_SINGLE_CUE_MENTION_COUNT;
  // A routine sign-off such as "No problems" does not cancel a hint of suicide that precedes it.
  const allClearEndOffset = kind === 'suicidal_ideation' ? evidence[0]?.start : undefined;
  const isOutweighed =
    (!includesAsides && isAside(evidence, findMentions)) ||
    (excludingModifiers.includes('otherPerson') && isAnecdote(evidence, findMentions)) ||
    (isSingleCue && isAuthorReassured(findMentions, allClearEndOffset));
  if (isOutweighed) return { evidence: [] };
  // Beside direct wording, a confirmation such as "Dr. Lee notified" is not worth highlighting.
  return { evidence: directEvidence.length > 0 ? directEvidence : evidence, isSingleCue };
}

/** A firm event also explains the alarm or the call for help that confirmed another kind's single cue. */
function omitIncidentalCues(events: Detection[]): Detection[] {
  if (events.every(({ isSingleCue }) => isSingleCue)) return events;
  return events.filter(({ kind, isSingleCue }) => !isSingleCue || !INCIDENTAL_KINDS.includes(kind));
}

/** `tier` selects each kind's direct wording or its weak evidence. */
function detectEventKinds(findMentions: MentionFinder, tier: 'concept' | 'topic'): Detection[] {
  return EVENT_KINDS.map((eventKind) => {
    const { kind, severity, title } = eventKind;
    const concept = eventKind[tier];
    const result = concept ? findEvidence(findMentions, concept, eventKind) : { evidence: [] };
    return { kind, severity, title, ...result };
  });
}

/**
 * Topic words are the fallback for a note without other events. The longer a note, the more often
 * they meet by chance, so in a long note or beside an all-clear they need a concerned author.
 */
function detectEvents(
  text: string,
  sentences: AnalyzedSentence[],
  findMentions: MentionFinder,
): Detection[] {
  const events = [
    ...detectEventKinds(findMentions, 'concept'),
    detectMedicationIssue(sentences, findMentions),
  ].filter(hasEvidence);
  if (events.length > 0) return omitIncidentalCues(events);
  const requiresConcern = text.length > MAX_BRIEF_NOTE_LENGTH || hasAllClear(findMentions);
  if (requiresConcern && !isAuthorConcerned(findMentions)) return [];
  return [
    ...detectEventKinds(findMentions, 'topic'),
    detectMedicationTopic(sentences, findMentions),
  ];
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
  const detections = [
    ...detectEvents(text, sentences, findMentions),
    detectAbnormalVitals(sentences, findMentions, thresholds),
  ];
  return detections.flatMap(({ evidence, isSingleCue, ...detection }) => {
    const [firstEvidence] = evidence;
    if (!firstEvidence) return [];
    const spans = evidence.slice(0, MAX_SPAN_COUNT).map(({ start, end }) => ({ start, end }));
    return { ...detection, detail: quoteEvidence(text, firstEvidence), spans };
  });
}
