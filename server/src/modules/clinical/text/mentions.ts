import type { TextSpan } from '@hearthline/contracts/clinical/schemas';
import type { Concept, CueRule } from '../vocabulary/concept';
import { MODIFIERS, type Modifier } from '../vocabulary/context-rule';
import { hasModifier, type AnalyzedSentence } from './context';
import {
  appendValue,
  PhraseIndex,
  selectMatches,
  type MatchesByList,
  type PhraseList,
  type PhraseMatch,
} from './phrases';
import { getTokenSpan } from './tokens';

export interface Mention extends PhraseMatch, TextSpan {
  sentence: AnalyzedSentence;
}

/** Returns the mentions of `concept` that none of `excludingModifiers` (by default, all) applies to. */
export type MentionFinder = (
  concept: Concept,
  excludingModifiers?: readonly Modifier[],
) => Mention[];

interface MatchedSentence {
  sentence: AnalyzedSentence;
  matchesByList: MatchesByList;
}

/** In text without punctuation, this many characters count as one sentence of distance. */
const MAX_SENTENCE_LENGTH = 160;

function listPhraseLists({ phrases, exceptions = [], cueRules = [] }: Concept): PhraseList[] {
  const parts = cueRules.flatMap(({ cue, confirmations, contradictions = [] }) => [
    cue,
    ...confirmations,
    ...contradictions,
  ]);
  return [phrases, exceptions, ...parts.flatMap(listPhraseLists)];
}

/**
 * For each of `cues`, a mention in range that has other words than the cue, if there is one. Both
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
      else if (!isPartOf(mention, cue)) return mention;
    }
  });
}

function isPartOf(mention: Mention, cue: Mention): boolean {
  return (
    mention.sentence === cue.sentence &&
    mention.indexes.every((index) => cue.indexes.includes(index))
  );
}

/** Each cue that satisfies the rule, followed by its confirmations. */
function applyCueRule(
  { cue, confirmations, minCount = 1, contradictions = [], maxSentenceDistance }: CueRule,
  findPhrases: (concept: Concept) => Mention[],
  findContradictions: (concept: Concept) => Mention[],
): Mention[] {
  const cues = findPhrases(cue);
  if (cues.length === 0) return cues;
  const findNearby = (mentions: Mention[]): (Mention | undefined)[] =>
    findNearbyMentions(cues, mentions, maxSentenceDistance);
  const nearbyConfirmations = confirmations.map(findPhrases).map(findNearby);
  const nearbyContradictions = contradictions.map(findContradictions).map(findNearby);
  return cues.flatMap((cueMention, index) => {
    const evidence = nearbyConfirmations
      .map((mentions) => mentions[index])
      .filter((mention) => mention !== undefined);
    const isContradicted = nearbyContradictions.some((mentions) => mentions[index]);
    return evidence.length >= minCount && !isContradicted ? [cueMention, ...evidence] : [];
  });
}

/** Indexes `concepts`. The returned function searches a note for all of them in one pass. */
export function createConceptSearch(
  concepts: Concept[],
): (sentences: AnalyzedSentence[]) => MentionFinder {
  const phraseIndex = new PhraseIndex(concepts.flatMap(listPhraseLists));

  return (sentences) => {
    const sentencesByList = new Map<PhraseList, MatchedSentence[]>();
    for (const sentence of sentences) {
      const matchesByList = phraseIndex.findMatches(sentence.tokens);
      for (const list of matchesByList.keys()) {
        appendValue(sentencesByList, list, { sentence, matchesByList });
      }
    }

    function listMentions(
      { phrases, exceptions = [], allowedModifiers = [] }: Concept,
      sharedExceptions: PhraseList,
      excludingModifiers: readonly Modifier[],
    ): Mention[] {
      const matchedSentences = sentencesByList.get(phrases);
      if (!matchedSentences) return [];
      const modifiers = excludingModifiers.filter((name) => !allowedModifiers.includes(name));
      const mentions: Mention[] = [];
      for (const { sentence, matchesByList } of matchedSentences) {
        for (const match of selectMatches(matchesByList, phrases, exceptions, sharedExceptions)) {
          const { phrase, indexes, firstIndex, lastIndex } = match;
          if (hasModifier(sentence, indexes, modifiers)) continue;
          const { start, end } = getTokenSpan(sentence.tokens, firstIndex, lastIndex);
          mentions.push({ phrase, indexes, firstIndex, lastIndex, start, end, sentence });
        }
      }
      return mentions;
    }

    return (concept, excludingModifiers = MODIFIERS) => {
      const { exceptions = [], cueRules = [] } = concept;
      const findPhrases = (part: Concept): Mention[] =>
        listMentions(part, exceptions, excludingModifiers);
      const findContradictions = (part: Concept): Mention[] => listMentions(part, [], ['negated']);
      return listMentions(concept, [], excludingModifiers).concat(
        ...cueRules.map((rule) => applyCueRule(rule, findPhrases, findContradictions)),
      );
    };
  };
}
