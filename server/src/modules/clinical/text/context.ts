import { HYPOTHETICAL_RULES } from '../vocabulary/context-hypothetical';
import { NEGATION_RULES } from '../vocabulary/context-negation';
import { PERSON_RULES } from '../vocabulary/context-person';
import type { ContextRule, Modifier } from '../vocabulary/context-rule';
import { TIME_RULES } from '../vocabulary/context-time';
import type { NameMatcher } from './client-name';
import { PhraseIndex, selectMatches, type PhraseMatch } from './phrases';
import { splitSentences, type Sentence } from './tokens';

// The ConText algorithm (Harkema, Dowling, Thornblade and Chapman, 2009): a trigger phrase modifies
// the tokens beside it, up to a terminator phrase, the rule's limit or the end of the sentence.

interface Scope {
  modifier: Modifier;
  trigger: PhraseMatch;
}

export interface AnalyzedSentence {
  /** The position of the sentence in its note. */
  index: number;
  tokens: Sentence;
  /** For each token, the scopes that contain it. */
  scopes: Scope[][];
}

const CONTEXT_RULES = [...NEGATION_RULES, ...HYPOTHETICAL_RULES, ...TIME_RULES, ...PERSON_RULES];

const triggerIndex = new PhraseIndex(CONTEXT_RULES.map(({ triggers }) => triggers));

/** Terminators are frequent words, so they are matched only in a sentence with the rule's trigger. */
const INDEXED_RULES = CONTEXT_RULES.map((rule) => ({
  rule,
  scopeIndex: new PhraseIndex([
    rule.pseudoTriggers,
    rule.terminators,
    rule.pseudoTerminators ?? [],
  ]),
}));

function listScopeIndexes(
  tokens: Sentence,
  trigger: PhraseMatch,
  { direction, maxLength }: ContextRule,
  terminatorIndexes: Set<number>,
): number[] {
  const step = direction === 'forward' ? 1 : -1;
  const indexes: number[] = [];
  let index = (direction === 'forward' ? trigger.lastIndex : trigger.firstIndex) + step;
  while (tokens[index] && indexes.length < maxLength && !terminatorIndexes.has(index)) {
    indexes.push(index);
    index += step;
  }
  return indexes;
}

function analyzeSentence(tokens: Sentence, index: number): AnalyzedSentence {
  const triggersByList = triggerIndex.findMatches(tokens);
  const scopes = tokens.map((): Scope[] => []);
  for (const { rule, scopeIndex } of INDEXED_RULES) {
    const triggers = triggersByList.get(rule.triggers);
    if (!triggers) continue;
    const matchesByList = scopeIndex.findMatches(tokens).set(rule.triggers, triggers);
    const terminators = selectMatches(
      matchesByList,
      rule.terminators,
      rule.pseudoTerminators ?? [],
    );
    const terminatorIndexes = new Set(terminators.map(({ firstIndex }) => firstIndex));
    for (const trigger of selectMatches(matchesByList, rule.triggers, rule.pseudoTriggers)) {
      for (const tokenIndex of listScopeIndexes(tokens, trigger, rule, terminatorIndexes)) {
        scopes[tokenIndex]?.push({ modifier: rule.modifier, trigger });
      }
    }
  }
  return { index, tokens, scopes };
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
  const isApplicable = ({ modifier, trigger }: Scope): boolean =>
    modifiers.includes(modifier) && !trigger.indexes.some((index) => indexes.includes(index));
  return indexes.some((index) => scopes[index]?.some(isApplicable));
}
