import type { TextSpan } from '@hearthline/contracts/clinical/schemas';
import { HYPOTHETICAL_RULES } from '../vocabulary/context-hypothetical';
import { NEGATION_RULES } from '../vocabulary/context-negation';
import { PERSON_RULES } from '../vocabulary/context-person';
import type { ContextRule, Modifier } from '../vocabulary/context-rule';
import { TIME_RULES } from '../vocabulary/context-time';
import type { Concept, CuePair } from '../vocabulary/word-classes';
import type { NameMatcher } from './client-name';
import { PhraseSet, type PhraseMatch } from './phrases';
import { getTokenSpan, splitSentences, type Sentence } from './tokens';

// The ConText algorithm (Harkema, Dowling, Thornblade and Chapman, 2009): a trigger phrase modifies
// the tokens beside it, up to a terminator phrase, the rule's limit or the end of the sentence.

interface Scope {
  modifier: Modifier;
  trigger: PhraseMatch;
}

export interface AnalyzedSentence {
  tokens: Sentence;
  /** For each token, the scopes that contain it. */
  scopes: Scope[][];
}

export interface Mention extends PhraseMatch, TextSpan {
  sentence: AnalyzedSentence;
}

const ALL_MODIFIERS: readonly Modifier[] = [
  'negated',
  'hypothetical',
  'historical',
  'habitual',
  'otherPerson',
];

const CONTEXT_RULES = [...NEGATION_RULES, ...HYPOTHETICAL_RULES, ...TIME_RULES, ...PERSON_RULES];

const COMPILED_RULES = CONTEXT_RULES.map((rule) => ({
  rule,
  triggers: new PhraseSet(rule.triggers),
  pseudoTriggers: new PhraseSet(rule.pseudoTriggers),
  terminators: new PhraseSet(rule.terminators),
}));

function listScopeIndexes(
  tokens: Sentence,
  trigger: PhraseMatch,
  { direction, maxLength }: ContextRule,
  terminators: PhraseSet,
): number[] {
  const step = direction === 'forward' ? 1 : -1;
  const indexes: number[] = [];
  let index = (direction === 'forward' ? trigger.lastIndex : trigger.firstIndex) + step;
  while (
    tokens[index] &&
    indexes.length < maxLength &&
    terminators.findMatchesAt(tokens, index).length === 0
  ) {
    indexes.push(index);
    index += step;
  }
  return indexes;
}

function analyzeSentence(tokens: Sentence): AnalyzedSentence {
  const scopes = tokens.map((): Scope[] => []);
  for (const { rule, triggers, pseudoTriggers, terminators } of COMPILED_RULES) {
    for (const trigger of triggers.findMatches(tokens, pseudoTriggers)) {
      for (const index of listScopeIndexes(tokens, trigger, rule, terminators)) {
        scopes[index]?.push({ modifier: rule.modifier, trigger });
      }
    }
  }
  return { tokens, scopes };
}

export function analyzeText(
  text: string,
  isClientName: NameMatcher = () => false,
): AnalyzedSentence[] {
  return splitSentences(text, isClientName).map(analyzeSentence);
}

/** A trigger among `indexes` does not count: the "not" of "does not want to live" negates nothing. */
export function hasModifier(
  { scopes }: AnalyzedSentence,
  indexes: number[],
  modifiers: readonly Modifier[],
): boolean {
  return indexes
    .flatMap((index) => scopes[index] ?? [])
    .filter(({ modifier }) => modifiers.includes(modifier))
    .some(({ trigger }) => !trigger.indexes.some((index) => indexes.includes(index)));
}

export type MentionFinder = (sentences: AnalyzedSentence[]) => Mention[];

function createCuePairFinder(
  { cue, confirmation, maxSentenceDistance }: CuePair,
  sharedExceptions: readonly string[],
  excludingModifiers: readonly Modifier[],
): MentionFinder {
  const createPartFinder = ({ exceptions = [], ...part }: Concept): MentionFinder =>
    createMentionFinder(
      { ...part, exceptions: [...exceptions, ...sharedExceptions] },
      excludingModifiers,
    );
  const findCues = createPartFinder(cue);
  const findConfirmations = createPartFinder(confirmation);
  return (sentences) =>
    sentences.flatMap((sentence, index) => {
      const cues = findCues([sentence]);
      if (cues.length === 0) return [];
      const confirmations = findConfirmations(
        sentences.slice(Math.max(0, index - maxSentenceDistance), index + maxSentenceDistance + 1),
      );
      return confirmations.length > 0 ? [...cues, ...confirmations] : [];
    });
}

/** The finder returns the concept's mentions that none of `excludingModifiers` applies to. */
export function createMentionFinder(
  { phrases, exceptions = [], allowsNegation = false, cuePairs = [] }: Concept,
  excludingModifiers = ALL_MODIFIERS,
): MentionFinder {
  const phraseSet = new PhraseSet(phrases);
  const exceptionSet = new PhraseSet(exceptions);
  const modifiers = allowsNegation
    ? excludingModifiers.filter((modifier) => modifier !== 'negated')
    : excludingModifiers;
  const findPhrases: MentionFinder = (sentences) =>
    sentences.flatMap((sentence) =>
      phraseSet
        .findMatches(sentence.tokens, exceptionSet)
        .filter(({ indexes }) => !hasModifier(sentence, indexes, modifiers))
        .map((match) => ({
          ...match,
          ...getTokenSpan(sentence.tokens, match.firstIndex, match.lastIndex),
          sentence,
        })),
    );
  const finders = [
    findPhrases,
    ...cuePairs.map((cuePair) => createCuePairFinder(cuePair, exceptions, excludingModifiers)),
  ];
  return (sentences) => finders.flatMap((findMentions) => findMentions(sentences));
}
