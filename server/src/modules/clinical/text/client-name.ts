import { NAME_FORMS, WORDS_LIKE_SHORT_NAMES } from '../vocabulary/nicknames';
import { normalizeWord } from './normalize-word';
import { isMisspelling } from './spelling';

/** Takes one word as it was typed. */
export type NameMatcher = (word: string) => boolean;

/** A shorter name is often one typo away from an ordinary word. */
const MIN_MISSPELLED_NAME_LENGTH = 5;

const MIN_SHORT_NAME_LENGTH = 3;
const DIMINUTIVE_SUFFIX = /(?:y|ie|ita|ito)$/;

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

const NICKNAMES_BY_NAME = new Map(
  NAME_FORMS.flat().map((name) => [
    name,
    NAME_FORMS.filter((forms) => forms.includes(name)).flat(),
  ]),
);

function foldName(text: string): string {
  return normalizeWord(text).replace(/[^a-z ]/gu, (letter) => TRANSLITERATIONS[letter] ?? letter);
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
 * Whether `word` is a start of `givenName`, alone or as a diminutive, or one of its endings:
 * "woodrow" gives wood, woody and woodie, and "eleanora" gives nora.
 */
function isShortName(word: string, givenName: string): boolean {
  const stem = word.replace(DIMINUTIVE_SUFFIX, '');
  const stems = stem === word ? [word] : [word, stem, stem.replace(/(.)\1$/, '$1')];
  const isStart = stems.some(
    (start) => start.length >= MIN_SHORT_NAME_LENGTH && givenName.startsWith(start),
  );
  const isEnding = word.length > MIN_SHORT_NAME_LENGTH && givenName.endsWith(word);
  return (isStart || isEnding) && !WORDS_LIKE_SHORT_NAMES.has(word);
}

/** Matches each part of the name in any case or accent, as a possessive, a nickname or with one typo. */
export function createNameMatcher(clientName: string): NameMatcher {
  const parts = [...new Set(listNameParts(clientName))];
  const givenName = parts[0] ?? '';
  const names = new Set(parts.flatMap((part) => NICKNAMES_BY_NAME.get(part) ?? part));
  const longParts = parts.filter((part) => part.length >= MIN_MISSPELLED_NAME_LENGTH);
  // A derived short name may be an ordinary word, so it counts only when capitalized.
  const isName = (word: string, isCapitalized: boolean): boolean =>
    names.has(word) ||
    longParts.some((part) => isMisspelling(word, part)) ||
    (isCapitalized && isShortName(word, givenName));

  return (word) => {
    const foldedWord = foldName(word);
    const isCapitalized = /^\p{Lu}\p{Ll}/u.test(word);
    return (
      isName(foldedWord, isCapitalized) ||
      (foldedWord.endsWith('s') && isName(foldedWord.slice(0, -1), isCapitalized))
    );
  };
}
