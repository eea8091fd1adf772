import { listInflections } from './inflections';

/*
 * The vocabulary tables hold phrases: slots separated by spaces, matched within one sentence.
 *
 *   floor|rug     one of these words          the?   an optional slot
 *   ~slip         any inflection of a word    ..     up to 3 tokens, none of them a comma
 *   confus*       a word with this prefix     ...    up to 8 tokens
 *   #number       any number                  $      the end of a clause
 *   #time         a clock time or a date      #past  a word that ends in -ed
 *   #author       the author's "I"
 *
 * A phrase starts with a required word slot, and a prefix has `MIN_PREFIX_LENGTH` letters or more.
 * Gaps are bounded, so matching takes linear time.
 */

export const MIN_PREFIX_LENGTH = 3;

export interface WordSlot {
  type: 'word';
  words: Set<string>;
  prefixes: string[];
  isOptional: boolean;
}

export type Slot =
  WordSlot | { type: 'gap'; maxLength: number; allowsComma: boolean } | { type: 'end' };

/** Parsed word slots are added, since many phrases share a large class such as the medications. */
const slotsBySource = new Map<string, Slot>([
  ['..', { type: 'gap', maxLength: 3, allowsComma: false }],
  ['...', { type: 'gap', maxLength: 8, allowsComma: true }],
  ['$', { type: 'end' }],
]);

function parseWordSlot(source: string): WordSlot {
  const isOptional = source.endsWith('?');
  const options = (isOptional ? source.slice(0, -1) : source)
    .split('|')
    .flatMap((option) => (option.startsWith('~') ? listInflections(option.slice(1)) : option));
  return {
    type: 'word',
    words: new Set(options.filter((option) => !option.endsWith('*'))),
    prefixes: options.filter((option) => option.endsWith('*')).map((option) => option.slice(0, -1)),
    isOptional,
  };
}

export function parsePhrase(phrase: string): Slot[] {
  const slots = phrase.split(' ').map((source) => {
    const slot = slotsBySource.get(source) ?? parseWordSlot(source);
    slotsBySource.set(source, slot);
    return slot;
  });
  if (slots[0]?.type !== 'word' || slots[0].isOptional) {
    throw new Error(`Phrase "${phrase}" must start with a required word slot`);
  }
  return slots;
}
