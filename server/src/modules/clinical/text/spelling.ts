import { MEDICATIONS_BY_NAME } from '../vocabulary/medications';
import { CORRECTABLE_WORDS, WORDS_NEAR_CORRECTABLE } from '../vocabulary/spelling';

const VOWELS = [...'aeiouy'];
/** A shorter name is often one typo away from an ordinary word. */
const MIN_CORRECTABLE_MEDICATION_LENGTH = 7;

/** `word` with one letter after the first dropped, doubled or swapped, or one vowel changed or added. */
function listMisspellings(word: string): string[] {
  const misspellings: string[] = [];
  for (let index = 1; index < word.length; index += 1) {
    const head = word.slice(0, index);
    const letter = word.charAt(index);
    const tail = word.slice(index + 1);
    misspellings.push(
      head + tail,
      head + letter + letter + tail,
      head + tail.charAt(0) + letter + tail.slice(1),
      ...VOWELS.map((vowel) => head + vowel + letter + tail),
      ...(VOWELS.includes(letter) ? VOWELS.map((vowel) => head + vowel + tail) : []),
    );
  }
  return misspellings;
}

export function isMisspelling(candidate: string, word: string): boolean {
  return (
    candidate[0] === word[0] &&
    Math.abs(candidate.length - word.length) <= 1 &&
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
  for (const word of [...words, ...medicationNames, ...WORDS_NEAR_CORRECTABLE])
    corrections.delete(word);
  return corrections;
}

const CORRECTIONS = buildCorrections();

export function correctSpelling(word: string): string {
  return CORRECTIONS.get(word) ?? word;
}
