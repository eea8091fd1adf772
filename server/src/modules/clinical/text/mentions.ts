import type { TextSpan } from '@hearthline/contracts/clinical/schemas';
import type { Concept } from '../vocabulary/concept';
import { MODIFIERS, type Modifier } from '../vocabulary/context-rule';
import { hasModifier, type AnalyzedSentence } from './context';
import { applyCueRule, type CueRuleFinders } from './cue-rules';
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

function listPhraseLists(concept: Concept): PhraseList[] {
  const {
    phrases,
    overridingPhrases = [],
    exceptions = [],
    retractions = [],
    cueRules = [],
  } = concept;
  const parts = cueRules.flatMap(({ cue, subject = [], confirmations, contradictions = [] }) =>
    [cue, subject, confirmations, contradictions].flat(),
  );
  return [phrases, overridingPhrases, exceptions, retractions, ...parts.flatMap(listPhraseLists)];
}

function omitModifiers(
  modifiers: readonly Modifier[],
  omittedModifiers: readonly Modifier[],
): Modifier[] {
  return modifiers.filter((modifier) => !omittedModifiers.includes(modifier));
}

/** Such as "my check" or "repeating myself", outside reported speech. */
function isAboutAuthor({ sentence: { tokens }, indexes }: Mention): boolean {
  return indexes.some((index) => tokens[index]?.alias === '#authors');
}

/** Indexes `concepts`. The returned function searches a note for all of them in one pass. */
export function createConceptSearch(
  concepts: Concept[],
): (sentences: AnalyzedSentence[]) => MentionFinder {
  const phraseIndex = new PhraseIndex(concepts.flatMap(listPhraseLists));

  return (sentences) => {
    const sentencesByList = new Map<PhraseList, MatchedSentence[]>();
    for (const sentence of sentences) {
      const matchedSentence = { sentence, matchesByList: phraseIndex.findMatches(sentence.tokens) };
      for (const list of matchedSentence.matchesByList.keys()) {
        appendValue(sentencesByList, list, matchedSentence);
      }
    }

    function listMentions(
      concept: Concept,
      sharedExceptions: PhraseList,
      excludingModifiers: readonly Modifier[],
    ): Mention[] {
      const matchedSentences = sentencesByList.get(concept.phrases);
      if (!matchedSentences) return [];
      const { phrases, exceptions = [], allowedModifiers } = concept;
      const modifiers = allowedModifiers
        ? omitModifiers(excludingModifiers, allowedModifiers)
        : excludingModifiers;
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
      const { overridingPhrases = [], exceptions = [], retractions = [], cueRules = [] } = concept;
      // It is often another person who helps the client up or calls the nurse.
      const confirmationModifiers = omitModifiers(excludingModifiers, ['otherPerson']);
      const retractedIndexes = new Set(
        sentencesByList.get(retractions)?.flatMap(({ sentence: { index } }) => [index - 1, index]),
      );
      const isAsserted = ({ sentence }: Mention): boolean => !retractedIndexes.has(sentence.index);
      const finders: CueRuleFinders = {
        findCues: (part) =>
          listMentions(part, exceptions, excludingModifiers).filter(
            (mention) => isAsserted(mention) && !isAboutAuthor(mention),
          ),
        findConfirmations: (part) => listMentions(part, exceptions, confirmationModifiers),
        findContradictions: (part) => listMentions(part, [], ['negated']),
      };
      return listMentions(concept, [], excludingModifiers)
        .concat(listMentions({ phrases: overridingPhrases }, [], excludingModifiers))
        .filter(isAsserted)
        .concat(
          ...cueRules
            .filter(({ cue }) => sentencesByList.has(cue.phrases))
            .map((rule) => applyCueRule(rule, finders)),
        );
    };
  };
}
