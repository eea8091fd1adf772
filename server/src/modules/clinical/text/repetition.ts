import { normalizeText } from '@hearthline/contracts/search';

const SHINGLE_WORD_COUNT = 4;
const MIN_SHINGLE_COUNT = 12;
const COPIED_FRACTION = 0.8;

/** Every run of four words. Numbers are left out: a pasted note with new vital signs is still pasted. */
function listShingles(text: string): string[] {
  const words = normalizeText(text).match(/\p{L}+/gu) ?? [];
  return words
    .slice(SHINGLE_WORD_COUNT - 1)
    .map((_word, index) => words.slice(index, index + SHINGLE_WORD_COUNT).join(' '));
}

export function isCopiedFrom(text: string, previousText: string): boolean {
  const shingles = listShingles(text);
  if (shingles.length < MIN_SHINGLE_COUNT) return false;
  const previousShingles = new Set(listShingles(previousText));
  const repeatedCount = shingles.filter((shingle) => previousShingles.has(shingle)).length;
  return repeatedCount / shingles.length >= COPIED_FRACTION;
}
