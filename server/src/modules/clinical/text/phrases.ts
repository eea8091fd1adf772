import type { Sentence, Token } from './tokens';

/*
 * The vocabulary tables hold phrases: slots separated by spaces, matched within one sentence.
 *
 *   fell|fallen   one of these words          the?   an optional slot
 *   confus*       a word with this prefix     ..     up to 3 tokens, none of them a comma
 *   #number       any number                  ...    up to 8 tokens
 *   #time         a clock time or a date      $      the end of a clause
 *   #author       the author's "I"            #past  a word that ends in -ed
 *
 * A phrase starts with a required word slot, and a prefix has three letters or more. Gaps are
 * bounded, so matching takes linear time.
 */

interface WordSlot {
  type: 'word';
  words: Set<string>;
  prefixes: string[];
  isOptional: boolean;
}

type Slot = WordSlot | { type: 'gap'; maxLength: number; allowsComma: boolean } | { type: 'end' };

interface ParsedPhrase {
  phrase: string;
  slots: Slot[];
}

export interface PhraseMatch {
  phrase: string;
  /** The tokens that word slots matched. Tokens in gaps are not listed. */
  indexes: number[];
  firstIndex: number;
  lastIndex: number;
}

const NO_MATCHES: readonly PhraseMatch[] = [];
const CLAUSE_END_SYMBOLS = new Set([',', ')', ']', '-', '–', '—']);
const SPECIAL_SLOTS = new Map<string, Slot>([
  ['..', { type: 'gap', maxLength: 3, allowsComma: false }],
  ['...', { type: 'gap', maxLength: 8, allowsComma: true }],
  ['$', { type: 'end' }],
]);

function parseWordSlot(source: string): WordSlot {
  const isOptional = source.endsWith('?');
  const options = (isOptional ? source.slice(0, -1) : source).split('|');
  return {
    type: 'word',
    words: new Set(options.filter((option) => !option.endsWith('*'))),
    prefixes: options.filter((option) => option.endsWith('*')).map((option) => option.slice(0, -1)),
    isOptional,
  };
}

function matchesWordSlot(slot: WordSlot, token: Token): boolean {
  return (
    slot.words.has(token.word) ||
    (token.alias !== undefined && slot.words.has(token.alias)) ||
    slot.prefixes.some((prefix) => token.word.startsWith(prefix))
  );
}

/** The indexes of the tokens that the word slots from `slotIndex` on match, starting at `tokenIndex`. */
function matchSlots(
  slots: Slot[],
  slotIndex: number,
  sentence: Sentence,
  tokenIndex: number,
): number[] | undefined {
  const slot = slots[slotIndex];
  if (!slot) return [];
  const token = sentence[tokenIndex];
  const nextSlotIndex = slotIndex + 1;

  if (slot.type === 'end') return !token || CLAUSE_END_SYMBOLS.has(token.word) ? [] : undefined;

  if (slot.type === 'gap') {
    for (let index = tokenIndex; index <= tokenIndex + slot.maxLength; index += 1) {
      const rest = matchSlots(slots, nextSlotIndex, sentence, index);
      if (rest) return rest;
      if (!slot.allowsComma && sentence[index]?.word === ',') break;
    }
    return undefined;
  }

  if (token && matchesWordSlot(slot, token)) {
    const rest = matchSlots(slots, nextSlotIndex, sentence, tokenIndex + 1);
    if (rest) return [tokenIndex, ...rest];
  }
  return slot.isOptional ? matchSlots(slots, nextSlotIndex, sentence, tokenIndex) : undefined;
}

/** A hash of the first three characters. This runs per token and phrase set, so it allocates nothing. */
function getIndexKey(word: string): number {
  return (word.charCodeAt(0) << 14) ^ (word.charCodeAt(1) << 7) ^ word.charCodeAt(2);
}

/** Phrases, indexed by the first letters of the words that can start them. */
export class PhraseSet {
  readonly #entriesByKey = new Map<number, ParsedPhrase[]>();

  constructor(phrases: readonly string[]) {
    for (const phrase of phrases) {
      const slots = phrase.split(' ').map((slot) => SPECIAL_SLOTS.get(slot) ?? parseWordSlot(slot));
      const [firstSlot] = slots;
      if (firstSlot?.type !== 'word' || firstSlot.isOptional) {
        throw new Error(`Phrase "${phrase}" must start with a required word slot`);
      }
      for (const key of new Set([...firstSlot.words, ...firstSlot.prefixes].map(getIndexKey))) {
        this.#entriesByKey.set(key, [...(this.#entriesByKey.get(key) ?? []), { phrase, slots }]);
      }
    }
  }

  findMatchesAt(sentence: Sentence, firstIndex: number): readonly PhraseMatch[] {
    const candidates = this.#findCandidates(sentence[firstIndex]);
    if (!candidates) return NO_MATCHES;

    const matches: PhraseMatch[] = [];
    for (const { phrase, slots } of candidates) {
      const indexes = matchSlots(slots, 0, sentence, firstIndex);
      if (indexes) matches.push({ phrase, indexes, firstIndex, lastIndex: Math.max(...indexes) });
    }
    return matches;
  }

  /** In order of position. A match that shares a token with a match of `exceptions` is dropped. */
  findMatches(sentence: Sentence, exceptions?: PhraseSet): PhraseMatch[] {
    const matches: PhraseMatch[] = [];
    for (let index = 0; index < sentence.length; index += 1) {
      for (const match of this.findMatchesAt(sentence, index)) matches.push(match);
    }
    if (!exceptions || matches.length === 0) return matches;

    const exceptedIndexes = new Set(
      exceptions.findMatches(sentence).flatMap(({ indexes }) => indexes),
    );
    return matches.filter(({ indexes }) => !indexes.some((index) => exceptedIndexes.has(index)));
  }

  #findCandidates(token: Token | undefined): ParsedPhrase[] | undefined {
    const wordEntries = token && this.#entriesByKey.get(getIndexKey(token.word));
    const aliasEntries = token?.alias && this.#entriesByKey.get(getIndexKey(token.alias));
    return wordEntries && aliasEntries
      ? [...wordEntries, ...aliasEntries]
      : (wordEntries ?? aliasEntries);
  }
}
