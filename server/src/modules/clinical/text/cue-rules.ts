import type { Concept, CueRule } from '../vocabulary/concept';
import type { Mention } from './mentions';

export type CueRuleFinders = Record<
  'findCues' | 'findConfirmations' | 'findContradictions',
  (concept: Concept) => Mention[]
>;

/** In text without punctuation, this many characters count as one sentence of distance. */
const MAX_SENTENCE_LENGTH = 160;

/** Mentions are separate evidence if they come from different phrases and share no token. */
function isSeparateEvidence(first: Mention, second: Mention): boolean {
  const sharesToken =
    first.sentence === second.sentence &&
    first.indexes.some((index) => second.indexes.includes(index));
  return !sharesToken && first.phrase !== second.phrase;
}

/**
 * For each of `cues`, a mention in range that is separate evidence, if there is one. Both
 * arrays are in order of position, so one pass over them is enough.
 */
function findNearbyMentions(
  cues: Mention[],
  mentions: Mention[],
  maxSentenceDistance: number,
): (Mention | undefined)[] {
  const isFarBefore = (first: Mention, second: Mention): boolean =>
    second.sentence.index - first.sentence.index > maxSentenceDistance ||
    second.start - first.start > (maxSentenceDistance + 1) * MAX_SENTENCE_LENGTH;

  let firstIndexInRange = 0;
  return cues.map((cue) => {
    for (let index = firstIndexInRange; ; index += 1) {
      const mention = mentions[index];
      if (!mention || isFarBefore(cue, mention)) return undefined;
      if (isFarBefore(mention, cue)) firstIndexInRange = index + 1;
      else if (isSeparateEvidence(mention, cue)) return mention;
    }
  });
}

/** Each cue that satisfies the rule, followed by its confirmations. */
export function applyCueRule(
  { cue, subject, confirmations, minCount = 1, contradictions = [], maxSentenceDistance }: CueRule,
  { findCues, findConfirmations, findContradictions }: CueRuleFinders,
): Mention[] {
  const cues = findCues(cue);
  const subjects = subject && cues.length > 0 ? findConfirmations(subject) : cues;
  if (subjects.length === 0) return [];
  const occurringConfirmations = confirmations
    .map(findConfirmations)
    .filter((mentions) => mentions.length > 0);
  if (occurringConfirmations.length < minCount) return [];

  const findNearby = (mentions: Mention[]): (Mention | undefined)[] =>
    findNearbyMentions(cues, mentions, maxSentenceDistance);
  const nearbySubjects = subject ? findNearby(subjects) : cues;
  const nearbyConfirmations = occurringConfirmations.map(findNearby);
  const nearbyContradictions = contradictions.map(findContradictions).map(findNearby);
  return cues.flatMap((cueMention, index) => {
    if (!nearbySubjects[index] || nearbyContradictions.some((mentions) => mentions[index])) {
      return [];
    }
    const evidence: Mention[] = [];
    for (const mention of nearbyConfirmations.map((mentions) => mentions[index])) {
      if (mention && evidence.every((other) => isSeparateEvidence(mention, other))) {
        evidence.push(mention);
      }
    }
    return evidence.length >= minCount ? [cueMention, ...evidence] : [];
  });
}
