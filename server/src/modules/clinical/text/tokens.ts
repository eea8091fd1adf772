import type { TextSpan } from '@hearthline/contracts/clinical/schemas';
import {
  ANSWER_WORDS,
  CONTINUATION_WORDS,
  DENIAL_WORDS,
  DOTTED_ABBREVIATIONS,
} from '../vocabulary/spelling';
import type { NameMatcher } from './client-name';
import { foldText } from './fold-text';
import { getWordId } from './lexicon';
import { resolvePronouns } from './pronouns';
import { listStandardWords } from './spelling';
import { mergeSpokenNumbers } from './spoken-numbers';

export interface Token extends TextSpan {
  /** Lowercase, without accents or apostrophes, and in its standard spelling. */
  word: string;
  wordId: number;
  /**
   * A second word that the token matches. phrase-syntax.ts describes those that start with #.
   * `pt` stands for the client, and `relative` is a pronoun for another person.
   */
  alias?:
    | '#number'
    | '#time'
    | '#author'
    | '#authors'
    | '#denial'
    | '#past'
    | '#name'
    | 'pt'
    | 'relative';
}

export type Sentence = Token[];

const TIME = /\d{1,2}:\d\d(?!\d)|\d{1,2}\/\d{1,2}\/\d{2,4}/u;
const NUMBER = /\d+(?:\.\d+)?/u;
/** Shorthand that contains a digit, a slash or a period: E.R., SpO2, O2, mg/dL, c/o, s/sx, w/. */
const SHORTHAND = /\be\.[rdg]\b|\bi\.e\b|s[ap][o0]2|o2|mg\/dl|[a-z]\/(?:sx|[a-z])(?![a-z])|w\//u;
/** The `[client]` that redaction leaves is one word. */
const WORD = /\[client\](?:['’]s)?|\p{L}[\p{L}\p{M}]*(?:['’]\p{L}+)?/u;
const TOKEN_PATTERN = new RegExp(
  `${TIME.source}|${NUMBER.source}|${SHORTHAND.source}|${WORD.source}|\\n|\\S`,
  'giu',
);

const SENTENCE_END_SYMBOLS = new Set(['.', '!', '?', ';', '|', '•', '\n']);
const PLACE_PREPOSITIONS = new Set(['at', 'in', 'to', 'from']);
const IGNORED_SYMBOLS = new Set(['"', '“', '”', "'", '‘', '’', '*', '~']);

/** The hyphen of "teach-back" and "T-98.0", but not of "112-186" or " - ". */
function isJoiningHyphen(text: string, index: number): boolean {
  return /^\p{L}-[\p{L}\d]$|^\d-\p{L}$/u.test(text.slice(index - 1, index + 2));
}

/** The charting shorthand "-SOB". At the start of a line, a hyphen is a bullet. */
function isMinusSign(text: string, index: number): boolean {
  return /^[^\s:] -\p{Lu}{2,3}(?!\p{L})/u.test(text.slice(index - 2, index + 5));
}

function getFormAlias(source: string, word: string, previousToken?: Token): Token['alias'] {
  const followsPreposition = previousToken && PLACE_PREPOSITIONS.has(previousToken.word);
  if (followsPreposition && /^\p{Lu}\p{Ll}/u.test(source)) return '#name';
  return word.length > 4 && word.endsWith('ed') && !word.endsWith('eed') ? '#past' : undefined;
}

function listTokens(text: string, isClientName: NameMatcher): Token[] {
  const tokens: Token[] = [];
  const addToken = (word: string, alias: Token['alias'], match: RegExpExecArray): void => {
    const start = match.index;
    tokens.push({ word, wordId: getWordId(word), alias, start, end: start + match[0].length });
  };
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const source = match[0];
    if (/^\d/.test(source)) {
      addToken(source, /[:/]/.test(source) ? '#time' : '#number', match);
    } else if (/\p{L}/u.test(source)) {
      const word = /[./]|^[øØ]$|^s\u0304$/u.test(source) ? source.toLowerCase() : foldText(source);
      const alias = isClientName(source, word) ? 'pt' : getFormAlias(source, word, tokens.at(-1));
      for (const standardWord of listStandardWords(word)) addToken(standardWord, alias, match);
    } else if (source === '-' && isMinusSign(text, match.index)) {
      addToken('−', undefined, match);
    } else if (!IGNORED_SYMBOLS.has(source) && !isJoiningHyphen(text, match.index)) {
      addToken(source, undefined, match);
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
      if (DENIAL_WORDS.has(token.word) && tokens[index - 1]?.word === '?') token.alias = '#denial';
      sentence.push(token);
    } else if (
      isSentenceEnd(token.word, sentence.at(-1)?.word ?? '', tokens[index + 1]?.word ?? '')
    ) {
      sentence = [];
    }
  }
  resolvePronouns(text, tokens, sentences);
  return sentences.map(mergeSpokenNumbers);
}

/** The offsets from the token at `firstIndex` through the token at `lastIndex`. */
export function getTokenSpan(sentence: Sentence, firstIndex: number, lastIndex: number): TextSpan {
  return { start: sentence[firstIndex]?.start ?? 0, end: sentence[lastIndex]?.end ?? 0 };
}
