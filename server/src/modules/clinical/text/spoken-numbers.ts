import { splitWords } from '../vocabulary/word-classes';
import { getWordId } from './lexicon';
import { PhraseIndex, selectMatches } from './phrases';
import type { Sentence } from './tokens';

const UNITS = splitWords('one two three four five six seven eight nine');
const TEENS = splitWords(
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
);
const TENS = splitWords('twenty thirty forty fifty sixty seventy eighty ninety');

const WORD_VALUES = new Map([
  ...[...UNITS, ...TEENS].map((word, index) => [word, index + 1] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
]);

const [UNIT, TEEN, TEN] = [UNITS, TEENS, TENS].map((words) => words.join('|'));

// A lone word below ten stays a word, as in "no one".
const SPOKEN_NUMBERS = [
  `${UNIT}|a hundred and? ${TEN} ${UNIT}?`,
  `${UNIT}|a hundred and? ${TEEN}|${UNIT}`,
  `${UNIT}|a hundred`,
  `hundred and? ${TEN} ${UNIT}?`,
  `hundred and? ${TEEN}|${UNIT}`,
  `${UNIT} ${TEN} ${UNIT}?`,
  `${UNIT} ${TEEN}`,
  `${UNIT} oh ${UNIT}`,
  `${TEN} ${UNIT}?`,
  `${TEEN}`,
].flatMap((phrase) => [`${phrase} point ${UNIT}`, phrase]);
const phraseIndex = new PhraseIndex([SPOKEN_NUMBERS]);

function parseSpokenNumber(words: string[]): number {
  const values = words.map((word, index) => {
    if (index === 0 && (word === 'a' || word === 'hundred')) return 100;
    const value = WORD_VALUES.get(word) ?? 0;
    if (words[index - 1] === 'point') return value / 10;
    return index === 0 && UNITS.includes(word) ? value * 100 : value;
  });
  return values.reduce((sum, value) => sum + value);
}

/** Replaces each dictated number, such as "one thirty eight", with one number token. */
export function mergeSpokenNumbers(sentence: Sentence): Sentence {
  if (!sentence.some(({ word }) => WORD_VALUES.has(word) || word === 'hundred')) return sentence;
  const matches = selectMatches(phraseIndex.findMatches(sentence), SPOKEN_NUMBERS);
  // Of the matches that start at one token, the longest is set last.
  const matchesByFirstIndex = new Map(
    matches.toSorted((a, b) => a.lastIndex - b.lastIndex).map((match) => [match.firstIndex, match]),
  );

  const tokens: Sentence = [];
  let nextIndex = 0;
  for (const [index, token] of sentence.entries()) {
    if (index < nextIndex) continue;
    const match = matchesByFirstIndex.get(index);
    if (!match) {
      tokens.push(token);
      continue;
    }
    nextIndex = match.lastIndex + 1;
    const numberTokens = sentence.slice(index, nextIndex);
    const digits = String(parseSpokenNumber(numberTokens.map(({ word }) => word)));
    tokens.push({
      word: digits,
      wordId: getWordId(digits),
      alias: '#number',
      start: token.start,
      end: numberTokens.at(-1)?.end ?? token.end,
    });
  }
  return tokens;
}
