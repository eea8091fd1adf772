import type { TextSpan } from '@hearthline/contracts/clinical/schemas';
import {
  ANSWER_WORDS,
  CONTINUATION_WORDS,
  DOTTED_ABBREVIATIONS,
  STANDARD_FORMS,
} from '../vocabulary/spelling';
import type { NameMatcher } from './client-name';
import { normalizeWord } from './normalize-word';
import { resolvePronouns } from './pronouns';
import { correctSpelling } from './spelling';
import { mergeSpokenNumbers } from './spoken-numbers';

export interface Token extends TextSpan {
  /** Lowercase, without accents or apostrophes, and in its standard spelling. */
  word: string;
  /**
   * A second word that the token matches. `#time` includes dates, `#author` is an "I" outside
   * quoted speech, `#past` is a word that ends in -ed, and `pt` is the client's name.
   */
  alias?: '#number' | '#time' | '#author' | '#past' | 'pt';
}

export type Sentence = Token[];

const TIME = /\d{1,2}:\d\d(?!\d)|\d{1,2}\/\d{1,2}\/\d{2,4}/u;
const NUMBER = /\d+(?:\.\d+)?/u;
/** Shorthand that contains a digit or a slash: SpO2, O2, mg/dL, c/o, s/sx, w/. */
const SHORTHAND = /s[ap][o0]2|o2|mg\/dl|[a-z]\/(?:sx|[a-z])(?![a-z])|w\//u;
/** The `[client]` that redaction leaves is one word. */
const WORD = /\[client\](?:['’]s)?|\p{L}[\p{L}\p{M}]*(?:['’]\p{L}+)?/u;
const TOKEN_PATTERN = new RegExp(
  `(${TIME.source})|(${NUMBER.source})|(${SHORTHAND.source})|(${WORD.source})|\\n|\\S`,
  'giu',
);

const SENTENCE_END_SYMBOLS = new Set(['.', '!', '?', ';', '|', '•', '\n']);
const IGNORED_SYMBOLS = new Set(['"', '“', '”', "'", '‘', '’', '*', '~']);

/** The hyphen of "teach-back" and "T-98.0", but not of "112-186" or " - ". */
function isJoiningHyphen(text: string, index: number): boolean {
  return /^\p{L}-[\p{L}\d]$|^\d-\p{L}$/u.test(text.slice(index - 1, index + 2));
}

function listStandardWords(word: string): string[] {
  const correctedWord = correctSpelling(word);
  return STANDARD_FORMS.get(word) ?? STANDARD_FORMS.get(correctedWord) ?? [correctedWord];
}

function getTenseAlias(word: string): '#past' | undefined {
  return /..[^e]ed$/.test(word) ? '#past' : undefined;
}

function listTokens(text: string, isClientName: NameMatcher): Token[] {
  const tokens: Token[] = [];
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const [source, time, number, shorthand, letters] = match;
    const start = match.index;
    const end = start + source.length;
    if (time || number) {
      tokens.push({ word: source, alias: time ? '#time' : '#number', start, end });
    } else if (shorthand || letters) {
      const words = listStandardWords(shorthand ? source.toLowerCase() : normalizeWord(source));
      const isName = isClientName(source);
      for (const word of words) {
        tokens.push({ word, alias: isName ? 'pt' : getTenseAlias(word), start, end });
      }
    } else if (!IGNORED_SYMBOLS.has(source) && !isJoiningHyphen(text, start)) {
      tokens.push({ word: source, start, end });
    }
  }
  return tokens;
}

function isSentenceEnd(symbol: string, previousWord: string, nextWord: string): boolean {
  if (symbol === '.') return !DOTTED_ABBREVIATIONS.has(previousWord);
  // A form's question stays with its answer: "Falls? No".
  if (symbol === '?' || previousWord === ':') return !ANSWER_WORDS.has(nextWord);
  return symbol !== '\n' || !CONTINUATION_WORDS.has(previousWord);
}

export function splitSentences(text: string, isClientName: NameMatcher): Sentence[] {
  const tokens = listTokens(text, isClientName);
  const sentences: Sentence[] = [];
  let sentence: Sentence = [];
  for (const [index, token] of tokens.entries()) {
    if (!SENTENCE_END_SYMBOLS.has(token.word)) {
      if (sentence.length === 0) sentences.push(sentence);
      sentence.push(token);
    } else if (
      isSentenceEnd(token.word, sentence.at(-1)?.word ?? '', tokens[index + 1]?.word ?? '')
    ) {
      sentence = [];
    }
  }
  return resolvePronouns(text, sentences.map(mergeSpokenNumbers));
}

/** The offsets from the token at `firstIndex` through the token at `lastIndex`. */
export function getTokenSpan(sentence: Sentence, firstIndex: number, lastIndex: number): TextSpan {
  return { start: sentence[firstIndex]?.start ?? 0, end: sentence[lastIndex]?.end ?? 0 };
}
