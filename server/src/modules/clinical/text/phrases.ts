import { FREQUENT_WORDS } from '../vocabulary/word-classes';
import { MIN_PREFIX_LENGTH, parsePhrase, type Slot, type WordSlot } from './phrase-syntax';
import type { Sentence, Token } from './tokens';

/** An array of phrases from the vocabulary. Its identity is the key of its matches. */
export type PhraseList = readonly string[];

export interface PhraseMatch {
  phrase: string;
  /** The tokens that word slots matched, in order. Tokens in gaps are not listed. */
  indexes: number[];
  firstIndex: number;
  lastIndex: number;
}

/** A phrase is looked up by its most selective slot, the anchor, and matched outward from there. */
interface AnchoredPhrase {
  list: PhraseList;
  phrase: string;
  anchor: WordSlot;
  /** Nearest to the anchor first. */
  slotsBefore: Slot[];
  slotsAfter: Slot[];
}

const CLAUSE_END_SYMBOLS = new Set([',', ')', ']', '-', '–', '—']);

function countFrequentWords(slot: WordSlot): number {
  return FREQUENT_WORDS.filter((word) => slot.words.has(word)).length;
}

function anchorPhrase(list: PhraseList, phrase: string): AnchoredPhrase {
  const slots = parsePhrase(phrase);
  const anchor = slots
    .filter((slot): slot is WordSlot => slot.type === 'word' && !slot.isOptional)
    .reduce((best, slot) => (countFrequentWords(slot) < countFrequentWords(best) ? slot : best));
  const anchorIndex = slots.indexOf(anchor);
  return {
    list,
    phrase,
    anchor,
    slotsBefore: slots.slice(0, anchorIndex).reverse(),
    slotsAfter: slots.slice(anchorIndex + 1),
  };
}

function matchesWordSlot({ words, prefixes }: WordSlot, { word, alias }: Token): boolean {
  return (
    words.has(word) ||
    (alias !== undefined && words.has(alias)) ||
    prefixes.some((prefix) => word.startsWith(prefix))
  );
}

/**
 * Matches the slots from `slotIndex` on against the tokens from `tokenIndex` on, in the direction
 * of `step`. Returns the indexes of the tokens that word slots matched.
 */
function matchSlots(
  slots: Slot[],
  slotIndex: number,
  sentence: Sentence,
  tokenIndex: number,
  step: 1 | -1,
): number[] | undefined {
  const slot = slots[slotIndex];
  if (!slot) return [];
  if (tokenIndex < 0) return undefined;
  const token = sentence[tokenIndex];

  if (slot.type === 'end') return !token || CLAUSE_END_SYMBOLS.has(token.word) ? [] : undefined;

  if (slot.type === 'gap') {
    for (let gapLength = 0; gapLength <= slot.maxLength; gapLength += 1) {
      const index = tokenIndex + gapLength * step;
      if (index < 0 || index > sentence.length) break;
      const rest = matchSlots(slots, slotIndex + 1, sentence, index, step);
      if (rest) return rest;
      if (!slot.allowsComma && sentence[index]?.word === ',') break;
    }
    return undefined;
  }

  if (token && matchesWordSlot(slot, token)) {
    const rest = matchSlots(slots, slotIndex + 1, sentence, tokenIndex + step, step);
    if (rest) return [tokenIndex, ...rest];
  }
  return slot.isOptional ? matchSlots(slots, slotIndex + 1, sentence, tokenIndex, step) : undefined;
}

function matchPhrase(
  { phrase, slotsBefore, slotsAfter }: AnchoredPhrase,
  sentence: Sentence,
  anchorIndex: number,
): PhraseMatch | undefined {
  const indexesBefore = matchSlots(slotsBefore, 0, sentence, anchorIndex - 1, -1);
  const indexesAfter = indexesBefore && matchSlots(slotsAfter, 0, sentence, anchorIndex + 1, 1);
  if (!indexesAfter) return undefined;
  return {
    phrase,
    indexes: [...indexesBefore.toReversed(), anchorIndex, ...indexesAfter],
    firstIndex: indexesBefore.at(-1) ?? anchorIndex,
    lastIndex: indexesAfter.at(-1) ?? anchorIndex,
  };
}

export function appendValue<Key, Value>(map: Map<Key, Value[]>, key: Key, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

/** The matches in one sentence. A list without matches has no entry. */
export type MatchesByList = Map<PhraseList, PhraseMatch[]>;

/** Matches any number of phrase lists in one pass over a sentence. */
export class PhraseIndex {
  readonly #phrasesByWord = new Map<string, AnchoredPhrase[]>();
  readonly #phrasesByPrefix = new Map<string, AnchoredPhrase[]>();
  /** By their first `MIN_PREFIX_LENGTH` letters. */
  readonly #prefixesByStart = new Map<string, string[]>();

  constructor(lists: PhraseList[]) {
    for (const list of new Set(lists)) {
      for (const phrase of list.map((source) => anchorPhrase(list, source))) {
        const { words, prefixes } = phrase.anchor;
        for (const word of words) appendValue(this.#phrasesByWord, word, phrase);
        for (const prefix of prefixes) appendValue(this.#phrasesByPrefix, prefix, phrase);
      }
    }
    for (const prefix of this.#phrasesByPrefix.keys()) {
      appendValue(this.#prefixesByStart, prefix.slice(0, MIN_PREFIX_LENGTH), prefix);
    }
  }

  findMatches(sentence: Sentence): MatchesByList {
    const matchesByList: MatchesByList = new Map();
    const addMatches = (phrases: AnchoredPhrase[] | undefined, anchorIndex: number): void => {
      if (!phrases) return;
      for (const phrase of phrases) {
        const match = matchPhrase(phrase, sentence, anchorIndex);
        if (match) appendValue(matchesByList, phrase.list, match);
      }
    };
    sentence.forEach(({ word, alias }, index) => {
      addMatches(this.#phrasesByWord.get(word), index);
      if (alias) addMatches(this.#phrasesByWord.get(alias), index);
      for (const prefix of this.#prefixesByStart.get(word.slice(0, MIN_PREFIX_LENGTH)) ?? []) {
        if (word.startsWith(prefix)) addMatches(this.#phrasesByPrefix.get(prefix), index);
      }
    });
    return matchesByList;
  }
}

/** In order of position. A match that shares a token with a match of `exceptionLists` is dropped. */
export function selectMatches(
  matchesByList: MatchesByList,
  list: PhraseList,
  ...exceptionLists: PhraseList[]
): PhraseMatch[] {
  let matches = matchesByList.get(list);
  if (!matches) return [];
  for (const exceptionList of exceptionLists) {
    const exceptions = matchesByList.get(exceptionList);
    if (!exceptions) continue;
    const exceptedIndexes = new Set(exceptions.flatMap(({ indexes }) => indexes));
    matches = matches.filter(({ indexes }) => !indexes.some((index) => exceptedIndexes.has(index)));
  }
  return matches.length > 1 ? matches.toSorted((a, b) => a.firstIndex - b.firstIndex) : matches;
}

/** The indexes of the tokens at which a phrase of `list` starts. */
export function selectStartIndexes(matchesByList: MatchesByList, list: PhraseList): Set<number> {
  return new Set(matchesByList.get(list)?.map(({ firstIndex }) => firstIndex));
}
