/** `habitual` is the client's usual state, as in "confused at baseline". */
export type Modifier = 'negated' | 'hypothetical' | 'historical' | 'habitual' | 'otherPerson';

export interface ContextRule {
  modifier: Modifier;
  direction: 'forward' | 'backward';
  /** The most tokens that a trigger modifies. It bounds the scope in text without punctuation. */
  maxLength: number;
  triggers: string[];
  /** Phrases that contain a trigger without being one. */
  pseudoTriggers: string[];
  terminators: string[];
}
