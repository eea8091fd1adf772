import { normalizeText } from '@hearthline/contracts/search';

/** Letters that Unicode does not decompose, as a US keyboard types them. */
const TRANSLITERATIONS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
};

/** Lowercase, without accents or apostrophes. Most words are ASCII, and skip the slow path. */
export function foldText(text: string): string {
  if (/^[A-Za-z]+$/.test(text)) return text.toLowerCase();
  return normalizeText(text).replace(/[^a-z ]/gu, (letter) => TRANSLITERATIONS[letter] ?? letter);
}
