import {
  ELDER_TERMS,
  FEMALE_RELATIVES,
  MALE_RELATIVES,
  PARENT_TERMS,
  PRONOUNS_BY_POSSESSIVE,
  PRONOUNS_BY_TITLE,
  SUBJECT_PRONOUNS,
} from '../vocabulary/gendered-words';
import { CLINICIAN, OTHER_PERSON, REPORTING_VERB } from '../vocabulary/word-classes';
import type { Sentence, Token } from './tokens';

const OTHER_PEOPLE = new Set(OTHER_PERSON.split('|'));
const CLINICIANS = new Set(CLINICIAN.split('|'));
const SPEECH_MARKERS = new Set([':', ...REPORTING_VERB.split('|')]);
const QUOTATION_MARK_PATTERN = /["“”‘]|(?<!\p{L})'|['’](?!\p{L})/gu;

/**
 * From a title ("Mrs. Avery"), the possessive before the first other person ("her son"), or a
 * pronoun that precedes every other person.
 */
function findClientPronoun(tokens: Token[]): string | undefined {
  const title = tokens.find(
    ({ word }, index) => tokens[index + 1]?.alias === 'pt' && PRONOUNS_BY_TITLE.has(word),
  );
  if (title) return PRONOUNS_BY_TITLE.get(title.word);
  const personIndex = tokens.findIndex(({ word }) => OTHER_PEOPLE.has(word));
  const firstReference = tokens.find(
    ({ word }) => SUBJECT_PRONOUNS.has(word) || OTHER_PEOPLE.has(word) || CLINICIANS.has(word),
  );
  return (
    PRONOUNS_BY_POSSESSIVE.get(tokens[personIndex - 1]?.word ?? '') ??
    SUBJECT_PRONOUNS.get(firstReference?.word ?? '')
  );
}

/** In "His wife is ill. She fell", the pronoun has an antecedent and cannot be the client. */
function markRelatives(tokens: Token[]): void {
  const clientPronoun = findClientPronoun(tokens);
  if (!clientPronoun) return;
  const [pronoun, antecedents] =
    clientPronoun === 'he' ? ['she', FEMALE_RELATIVES] : ['he', MALE_RELATIVES];
  let hasAntecedent = false;
  for (const token of tokens) {
    hasAntecedent ||= antecedents.has(token.word);
    if (hasAntecedent && token.word === pronoun) token.alias = 'relative';
  }
}

/**
 * Reported speech starts at a colon or a reporting verb, or lies between the note's first and last
 * quotation marks. Outside it, "I" is the author. Inside it, or after a son or a daughter,
 * "Mom" is the client.
 */
function markSpeakers(text: string, sentences: Sentence[]): void {
  const quoteOffsets = Array.from(text.matchAll(QUOTATION_MARK_PATTERN), ({ index }) => index);
  const quoteStart = quoteOffsets[0] ?? text.length;
  const quoteEnd = quoteOffsets.at(-1) ?? 0;
  for (const sentence of sentences) {
    let isAfterMarker = false;
    let isAfterChild = false;
    let previousWord = '';
    for (const token of sentence) {
      const isSpeech = isAfterMarker || (token.start > quoteStart && token.start < quoteEnd);
      if (!isSpeech && token.word === 'i') token.alias = '#author';
      if (!isSpeech && (token.word === 'my' || token.word === 'myself')) token.alias = '#authors';
      const hasPossessive =
        PRONOUNS_BY_POSSESSIVE.has(previousWord) || (previousWord === 'my' && !isSpeech);
      const isChildsParent = isAfterChild || (isSpeech && !hasPossessive);
      if (isChildsParent && PARENT_TERMS.has(token.word)) token.alias = 'pt';
      if (ELDER_TERMS.has(token.word) && !hasPossessive) token.alias = 'pt';
      isAfterChild ||= token.word === 'son' || token.word === 'daughter';
      isAfterMarker ||= SPEECH_MARKERS.has(token.word);
      previousWord = token.word;
    }
  }
}

/** Sets, in place, the alias of each word that stands for the author, the client or a relative. */
export function resolvePronouns(text: string, tokens: Token[], sentences: Sentence[]): void {
  markRelatives(tokens.filter(({ word }) => word !== '.'));
  markSpeakers(text, sentences);
}
