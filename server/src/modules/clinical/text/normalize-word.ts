import { normalizeText } from '@hearthline/contracts/search';

/** Equal to `normalizeText`, and much faster for the ASCII words that make up most notes. */
export function normalizeWord(word: string): string {
  return /^[A-Za-z]+$/.test(word) ? word.toLowerCase() : normalizeText(word);
}
