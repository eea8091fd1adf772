import { MEDICATIONS_BY_NAME } from '../vocabulary/medications';
import {
  CORRECTABLE_WORDS,
  SHORT_CORRECTABLE_WORDS,
  STANDARD_FORMS,
  WORDS_NEAR_CORRECTABLE,
} from '../vocabulary/spelling';

const VOWELS = [...'aeiouy'];
/** A shorter name is often one typo away from an ordinary word. */
const MIN_CORRECTABLE_MEDICATION_LENGTH = 7;

/** `word` with two adjacent letters after the first swapped. */
function listTranspositions(word: string): string[] {
  const transpositions: string[] = [];
  for (let index = 1; index < word.length - 1; index += 1) {
    const swappedLetters = word.charAt(index + 1) + word.charAt(index);
    transpositions.push(word.slice(0, index) + swappedLetters + word.slice(index + 2));
  }
  return transpositions;
}

/** `word` with one letter after the first dropped, doubled or swapped, or one vowel changed or added. */
function listMisspellings(word: string): string[] {
  const misspellings = listTranspositions(word);
  for (let index = 1; index < word.length; index += 1) {
    const head = word.slice(0, index);
    const letter = word.charAt(index);
    const tail = word.slice(index + 1);
    misspellings.push(
      head + tail,
      head + letter + letter + tail,
      ...VOWELS.map((vowel) => head + vowel + letter + tail),
      ...(VOWELS.includes(letter) ? VOWELS.map((vowel) => head + vowel + tail) : []),
    );
  }
  return misspellings;
}

/** The first three conditions are necessary for the last, and much cheaper. */
export function isMisspelling(candidate: string, word: string): boolean {
  return (
    candidate[0] === word[0] &&
    Math.abs(candidate.length - word.length) <= 1 &&
    [...word].filter((letter) => !candidate.includes(letter)).length <= 1 &&
    listMisspellings(word).includes(candidate)
  );
}

function buildCorrections(): Map<string, string> {
  const medicationNames = [...MEDICATIONS_BY_NAME.keys()];
  const words = [
    ...CORRECTABLE_WORDS,
    ...medicationNames.filter((name) => name.length >= MIN_CORRECTABLE_MEDICATION_LENGTH),
  ];
  const corrections = new Map(
    words.flatMap((word) => listMisspellings(word).map((misspelling) => [misspelling, word])),
  );
  for (const word of SHORT_CORRECTABLE_WORDS) {
    for (const misspelling of listTranspositions(word)) corrections.set(misspelling, word);
  }
  for (const word of [...words, ...medicationNames, ...WORDS_NEAR_CORRECTABLE])
    corrections.delete(word);
  return corrections;
}

const STANDARD_WORDS_BY_SPELLING = new Map([
  ...Array.from(buildCorrections(), ([misspelling, word]): [string, string[]] => [
    misspelling,
    STANDARD_FORMS.get(word) ?? [word],
  ]),
  ...STANDARD_FORMS,
]);

/** `word` with its spelling corrected, and written out if it is an abbreviation or a contraction. */
export function listStandardWords(word: string): string[] {
  return STANDARD_WORDS_BY_SPELLING.get(word) ?? [word];
}
