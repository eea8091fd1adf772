import { FREQUENT_WORDS } from '../vocabulary/frequent-words';
import { CLAUSE_BOUNDARIES } from '../vocabulary/word-classes';
import { getWordId, registerWord } from './lexicon';
import { parsePhrase, type Slot, type WordSlot } from './phrase-syntax';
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

const RARE_WORD_FREQUENCY = 0.0002;
const NO_INDEXES: readonly number[] = [];

/** By Zipf's law, a word's frequency is inversely proportional to its rank. */
const FREQUENCIES = new Map(
  FREQUENT_WORDS.map((word, index) => [registerWord(word), 1 / (index + 1)]),
);

function estimateFrequency({ wordIds }: WordSlot): number {
  return [...wordIds].reduce(
    (sum, wordId) => sum + (FREQUENCIES.get(wordId) ?? RARE_WORD_FREQUENCY),
    0,
  );
}

function anchorPhrase(list: PhraseList, phrase: string): AnchoredPhrase {
  const slots = parsePhrase(phrase);
  const [anchor] = slots
    .filter(
      (slot): slot is WordSlot => slot.type === 'word' && !slot.isOptional && !slot.isInverted,
    )
    .sort((a, b) => estimateFrequency(a) - estimateFrequency(b));
  if (!anchor) throw new Error(`Phrase "${phrase}" needs a required slot of listed words`);
  const anchorIndex = slots.indexOf(anchor);
  return {
    list,
    phrase,
    anchor,
    slotsBefore: slots.slice(0, anchorIndex).reverse(),
    slotsAfter: slots.slice(anchorIndex + 1),
  };
}

function isListed({ wordIds, prefixes }: WordSlot, { word, wordId, alias }: Token): boolean {
  if (wordIds.has(wordId) || (alias && wordIds.has(getWordId(alias)))) return true;
  for (const prefix of prefixes) {
    if (word.startsWith(prefix)) return true;
  }
  return false;
}

/**
 * Matches the slots from `slotIndex` on against the tokens from `tokenIndex` on, in the direction
 * of `step`. Returns the indexes of the tokens that word slots matched, in ascending order.
 */
function matchSlots(
  slots: Slot[],
  slotIndex: number,
  sentence: Sentence,
  tokenIndex: number,
  step: 1 | -1,
): readonly number[] | undefined {
  const slot = slots[slotIndex];
  if (!slot) return NO_INDEXES;
  const token = tokenIndex < 0 ? undefined : sentence[tokenIndex];

  if (slot.type === 'boundary') return !token || CLAUSE_BOUNDARIES.has(token.word) ? [] : undefined;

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

  if (token && isListed(slot, token) !== slot.isInverted) {
    const rest = matchSlots(slots, slotIndex + 1, sentence, tokenIndex + step, step);
    if (rest) return step === 1 ? [tokenIndex, ...rest] : [...rest, tokenIndex];
  }
  return slot.isOptional ? matchSlots(slots, slotIndex + 1, sentence, tokenIndex, step) : undefined;
}

function matchPhrase(
  { phrase, slotsBefore, slotsAfter }: AnchoredPhrase,
  sentence: Sentence,
  anchorIndex: number,
): PhraseMatch | undefined {
  const before = matchSlots(slotsBefore, 0, sentence, anchorIndex - 1, -1);
  const after = before && matchSlots(slotsAfter, 0, sentence, anchorIndex + 1, 1);
  if (!after) return undefined;
  return {
    phrase,
    indexes: before.length + after.length > 0 ? [...before, anchorIndex, ...after] : [anchorIndex],
    firstIndex: before[0] ?? anchorIndex,
    lastIndex: after.at(-1) ?? anchorIndex,
  };
}

/** A hash of the first three characters. It runs for every token, so it allocates nothing. */
function getPrefixKey(word: string): number {
  return word.length < 3
    ? 0
    : (word.charCodeAt(0) << 14) ^ (word.charCodeAt(1) << 7) ^ word.charCodeAt(2);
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
  readonly #phrasesByWordId = new Map<number, AnchoredPhrase[]>();
  readonly #phrasesByPrefix = new Map<string, AnchoredPhrase[]>();
  readonly #prefixesByKey = new Map<number, string[]>();

  constructor(lists: PhraseList[]) {
    for (const list of new Set(lists)) {
      for (const phrase of list.map((source) => anchorPhrase(list, source))) {
        const { wordIds, prefixes } = phrase.anchor;
        for (const wordId of wordIds) appendValue(this.#phrasesByWordId, wordId, phrase);
        for (const prefix of prefixes) appendValue(this.#phrasesByPrefix, prefix, phrase);
      }
    }
    for (const prefix of this.#phrasesByPrefix.keys()) {
      appendValue(this.#prefixesByKey, getPrefixKey(prefix), prefix);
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
    sentence.forEach(({ word, wordId, alias }, index) => {
      addMatches(this.#phrasesByWordId.get(wordId), index);
      if (alias) addMatches(this.#phrasesByWordId.get(getWordId(alias)), index);
      this.#prefixesByKey.get(getPrefixKey(word))?.forEach((prefix) => {
        if (word.startsWith(prefix)) addMatches(this.#phrasesByPrefix.get(prefix), index);
      });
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
