/**
 * `unrealized` is feared or narrowly avoided, as in "almost fell". `habitual` is the client's usual
 * state, as in "confused at baseline".
 */
export const MODIFIERS = [
  'negated',
  'hypothetical',
  'unrealized',
  'historical',
  'habitual',
  'otherPerson',
] as const;
export type Modifier = (typeof MODIFIERS)[number];

export interface ContextRule {
  modifier: Modifier;
  direction: 'forward' | 'backward';
  /** The most tokens that a trigger modifies. It bounds the scope in text without punctuation. */
  maxLength: number;
  triggers: string[];
  /** Phrases that contain a trigger without being one. */
  pseudoTriggers: string[];
  terminators: string[];
  /** Phrases that contain a terminator without being one. */
  pseudoTerminators?: string[];
}
