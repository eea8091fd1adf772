import { normalizeText } from '@hearthline/contracts/search';
import { NAME_FORMS, WORDS_LIKE_SHORT_NAMES } from '../vocabulary/nicknames';
import { listMisspellings } from './spelling';

/** Takes one word as it was typed. */
export type NameMatcher = (word: string) => boolean;

/** A shorter name is often one typo away from an ordinary word. */
const MIN_MISSPELLED_NAME_LENGTH = 5;

const MIN_SHORT_NAME_LENGTH = 3;
const DIMINUTIVE_SUFFIXES = ['y', 'ie', 'ita', 'ito'];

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

function foldName(text: string): string {
  return normalizeText(text).replace(/[^a-z ]/gu, (letter) => TRANSLITERATIONS[letter] ?? letter);
}

/** "Ida Mae D'Angelo" gives ida, mae, dangelo, angelo, and adjacent parts joined, such as idamae. */
function listNameParts(clientName: string): string[] {
  const parts = foldName(clientName).split(' ');
  const subparts = foldName(clientName.replace(/['’]|(?<=\p{Ll})(?=\p{Lu})/gu, ' ')).split(' ');
  const joinedParts = parts.flatMap((_part, index) =>
    [2, 3].map((partCount) => parts.slice(index, index + partCount).join('')),
  );
  // An initial identifies nobody, and T, P and R also label vital signs.
  return [...parts, ...subparts, ...joinedParts].filter((part) => !/^[a-z]?$/.test(part));
}

/**
 * Each start of `givenName`, alone and as a diminutive, and each of its endings: "woodrow" gives
 * wood, woody and woodie, and "eleanora" gives nora.
 */
function listShortNames(givenName: string): string[] {
  const shortNames: string[] = [];
  for (let length = MIN_SHORT_NAME_LENGTH; length <= givenName.length; length += 1) {
    const stem = givenName.slice(0, length);
    shortNames.push(
      stem,
      givenName.slice(-length - 1),
      ...DIMINUTIVE_SUFFIXES.flatMap((suffix) => [stem + suffix, stem + stem.slice(-1) + suffix]),
    );
  }
  return shortNames.filter((shortName) => !WORDS_LIKE_SHORT_NAMES.has(shortName));
}

/** Matches each part of the name in any case or accent, as a possessive, a nickname or with one typo. */
export function createNameMatcher(clientName: string): NameMatcher {
  const parts = [...new Set(listNameParts(clientName))];
  const nicknames = NAME_FORMS.filter((forms) => parts.some((part) => forms.includes(part))).flat();
  const misspellings = parts
    .filter((part) => part.length >= MIN_MISSPELLED_NAME_LENGTH)
    .flatMap(listMisspellings);
  const spellings = new Set([...parts, ...nicknames, ...misspellings]);
  const shortNames = new Set(listShortNames(parts[0] ?? ''));
  return (word) => {
    const foldedWord = foldName(word);
    // A derived short name may be an ordinary word, so it counts only when capitalized.
    return [foldedWord, foldedWord.replace(/s$/, '')].some(
      (form) => spellings.has(form) || (shortNames.has(form) && /^\p{Lu}\p{Ll}/u.test(word)),
    );
  };
}
