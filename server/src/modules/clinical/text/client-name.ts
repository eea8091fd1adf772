import { NAME_FORMS, WORDS_LIKE_SHORT_NAMES } from '../vocabulary/nicknames';
import { foldText } from './fold-text';
import { isMisspelling } from './spelling';

/** `source` is one word as it was typed, and `word` is its `foldText` form. */
export type NameMatcher = (source: string, word?: string) => boolean;

/** A shorter name is often one typo away from an ordinary word. */
const MIN_MISSPELLED_NAME_LENGTH = 5;

const MIN_SHORT_NAME_LENGTH = 3;
const CAPITALIZED_WORD = /\p{Lu}\p{Ll}/u;
const DIMINUTIVE_SUFFIX = /(?:y|ie|ita|ito)$/;

const NICKNAMES_BY_NAME = new Map(
  NAME_FORMS.flat().map((name) => [
    name,
    NAME_FORMS.filter((forms) => forms.includes(name)).flat(),
  ]),
);

/** "Ida Mae D'Angelo" gives ida, mae, dangelo, angelo, and adjacent parts joined, such as idamae. */
function listNameParts(clientName: string): string[] {
  const parts = foldText(clientName).split(' ');
  const subparts = foldText(clientName.replace(/['’]|(?<=\p{Ll})(?=\p{Lu})/gu, ' ')).split(' ');
  const joinedParts = parts.flatMap((_part, index) =>
    [2, 3].map((partCount) => parts.slice(index, index + partCount).join('')),
  );
  // An initial identifies nobody, and T, P and R also label vital signs.
  return [...parts, ...subparts, ...joinedParts].filter((part) => !/^[a-z]?$/.test(part));
}

/**
 * Whether `word` is the start or a longer part of `givenName`, or a diminutive of any part of it:
 * "woodrow" gives wood and woody, "eleanora" gives nora, and "lavinia" gives vinnie.
 */
function isShortName(word: string, givenName: string): boolean {
  if (!givenName.includes(word.slice(0, MIN_SHORT_NAME_LENGTH))) return false;
  const stem = word.replace(DIMINUTIVE_SUFFIX, '').replace(/(.)\1$/, '$1');
  const isDiminutive =
    DIMINUTIVE_SUFFIX.test(word) &&
    stem.length >= MIN_SHORT_NAME_LENGTH &&
    givenName.includes(stem);
  const isStart = word.length >= MIN_SHORT_NAME_LENGTH && givenName.startsWith(word);
  const isPart = word.length > MIN_SHORT_NAME_LENGTH && givenName.includes(word);
  return (isDiminutive || isStart || isPart) && !WORDS_LIKE_SHORT_NAMES.has(word);
}

/**
 * Matches each part of the name in `text`: in any case or accent, as a possessive, as a nickname or
 * with one typo.
 */
export function createNameMatcher(clientName: string, text: string): NameMatcher {
  const parts = [...new Set(listNameParts(clientName))];
  const givenName = parts[0] ?? '';
  const names = new Set(parts.flatMap((part) => NICKNAMES_BY_NAME.get(part) ?? part));
  const longParts = parts.filter((part) => part.length >= MIN_MISSPELLED_NAME_LENGTH);
  const usesCapitalization = CAPITALIZED_WORD.test(text);
  const isName = (form: string, source: string): boolean =>
    names.has(form) ||
    longParts.some((part) => isMisspelling(form, part)) ||
    // A derived short name may be an ordinary word, so it must be capitalized if other words are.
    (isShortName(form, givenName) && (!usesCapitalization || CAPITALIZED_WORD.test(source)));

  return (source, word = foldText(source)) =>
    isName(word, source) || (word.endsWith('s') && isName(word.slice(0, -1), source));
}
