import type { Modifier } from './context-rule';

/** The phrase syntax is described in text/phrase-syntax.ts. Words are in the forms of spelling.ts. */
export interface Concept {
  phrases: readonly string[];
  /** Phrases that share a word with a mention and mean something else, such as "fell asleep". */
  exceptions?: readonly string[];
  /** Phrases that count even where one of `exceptions` matches. */
  overridingPhrases?: readonly string[];
  /** These do not exclude a mention: the negated "did not hit her head" still implies a fall. */
  allowedModifiers?: readonly Modifier[];
  /** The concept's `exceptions` also apply to each cue and confirmation. */
  cueRules?: readonly CueRule[];
  /** Phrases that withdraw the mentions in their sentence and the previous one: "so he stayed home". */
  retractions?: readonly string[];
}

/**
 * Indirect wording. A cue ("lost her balance") counts near enough confirmations ("hit her head"),
 * in any word order, unless a contradiction ("caught herself") is near too.
 */
export interface CueRule {
  cue: Concept;
  /** Who or what the cue must be about. It must be near too, and is no confirmation. */
  subject?: Concept;
  confirmations: readonly Concept[];
  /** How many different `confirmations` must occur. The default is 1. */
  minCount?: number;
  contradictions?: readonly Concept[];
  /** In either direction. 0 requires the same sentence. */
  maxSentenceDistance: number;
}

interface SignTable extends Pick<CueRule, 'subject' | 'contradictions' | 'maxSentenceDistance'> {
  signs: Concept[];
  /** These add to the count, but only near one of `signs`. */
  supportingSigns?: Concept[];
  minSignCount: number;
}

/** Rules that accumulate weak evidence: at least `minSignCount` different signs near each other. */
export function createSignCountRules({
  signs,
  supportingSigns = [],
  minSignCount,
  ...options
}: SignTable): CueRule[] {
  return signs.map((cue) => ({
    ...options,
    cue,
    confirmations: [...signs, ...supportingSigns],
    minCount: minSignCount - 1,
  }));
}
