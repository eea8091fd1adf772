import { listInflections } from './inflections';
import { registerWord } from './lexicon';

/*
 * The vocabulary tables hold phrases: slots separated by spaces, matched within one sentence.
 *
 *   floor|rug   one of these words        the?      an optional slot
 *   !she|he     any other word            ..        up to 3 tokens, none of them a comma
 *   ~slip       any inflection of a word  ...       up to 8 tokens
 *   confus*     a word with this prefix   ^ and $   the start and the end of a clause
 *   #number     any number                #past     a word that ends in -ed
 *   #time       a clock time or a date    #name     a capitalized word after at, in, to or from
 *   #author     the author's "I"          #authors  the author's "my" or "myself"
 *   #denial     a word such as "no" that follows a question mark
 *
 * A phrase has a required slot of listed words, and a prefix has three letters or more.
 * Gaps are bounded, so matching takes linear time.
 */

export interface WordSlot {
  type: 'word';
  wordIds: Set<number>;
  prefixes: string[];
  isOptional: boolean;
  /** The slot matches the tokens that are not listed. */
  isInverted: boolean;
}

export type Slot =
  WordSlot | { type: 'gap'; maxLength: number; allowsComma: boolean } | { type: 'boundary' };

/** Parsed word slots are added, since many phrases share a large class such as the medications. */
const slotsBySource = new Map<string, Slot>([
  ['..', { type: 'gap', maxLength: 3, allowsComma: false }],
  ['...', { type: 'gap', maxLength: 8, allowsComma: true }],
  ['^', { type: 'boundary' }],
  ['$', { type: 'boundary' }],
]);

function parseWordSlot(source: string): WordSlot {
  const isOptional = source.endsWith('?');
  const isInverted = source.startsWith('!');
  const options = source
    .slice(isInverted ? 1 : 0, isOptional ? -1 : undefined)
    .split('|')
    .flatMap((option) => (option.startsWith('~') ? listInflections(option.slice(1)) : option));
  return {
    type: 'word',
    wordIds: new Set(options.filter((option) => !option.endsWith('*')).map(registerWord)),
    prefixes: options.filter((option) => option.endsWith('*')).map((option) => option.slice(0, -1)),
    isOptional,
    isInverted,
  };
}

export function parsePhrase(phrase: string): Slot[] {
  return phrase.split(' ').map((source) => {
    const slot = slotsBySource.get(source) ?? parseWordSlot(source);
    slotsBySource.set(source, slot);
    return slot;
  });
}
