import type { Modifier } from './context-rule';

/** The phrase syntax is described in text/phrase-syntax.ts. Words are in the forms of spelling.ts. */
export interface Concept {
  phrases: readonly string[];
  /** Phrases that share a word with a mention and mean something else, such as "fell asleep". */
  exceptions?: readonly string[];
  /** These do not exclude a mention: the negated "did not hit her head" still implies a fall. */
  allowedModifiers?: readonly Modifier[];
  /** The concept's `exceptions` also apply to each cue and confirmation. */
  cueRules?: readonly CueRule[];
}

/**
 * Indirect wording. A cue ("lost her balance") counts near enough confirmations ("hit her head"),
 * in any word order, unless a contradiction ("caught herself") is near too.
 */
export interface CueRule {
  cue: Concept;
  confirmations: readonly Concept[];
  /** How many different `confirmations` must occur. The default is 1. */
  minCount?: number;
  contradictions?: readonly Concept[];
  /** In either direction. 0 requires the same sentence. */
  maxSentenceDistance: number;
}
