import { REPORTING_VERB } from '../vocabulary/word-classes';
import { PhraseIndex, selectMatches } from './phrases';
import type { Sentence } from './tokens';

const FEMALE_RELATIVE = 'wife|girlfriend|daughter|sister|mother|mom|niece|aunt|granddaughter';
const MALE_RELATIVE = 'husband|boyfriend|son|brother|father|dad|nephew|uncle|grandson';

/** The possessive shows the client's gender, unless it is another relative's: "son and his wife". */
const ANTECEDENTS_BY_PRONOUN = new Map([
  [
    'she',
    {
      antecedents: [`his ${FEMALE_RELATIVE}`],
      exceptions: [`${MALE_RELATIVE} ... his`],
    },
  ],
  [
    'he',
    {
      antecedents: [`her ${MALE_RELATIVE}`],
      exceptions: [`${FEMALE_RELATIVE} ... her`],
    },
  ],
]);

const phraseIndex = new PhraseIndex(
  [...ANTECEDENTS_BY_PRONOUN.values()].flatMap((rule) => [rule.antecedents, rule.exceptions]),
);

const SPEECH_MARKERS = new Set([':', ...REPORTING_VERB.split('|')]);

/** In "His wife is ill. She fell", the pronoun cannot be the client, so it is read as "relative". */
function resolveSubject(sentence: Sentence, previousSentence: Sentence): Sentence {
  const [subject] = sentence;
  const rule = subject && ANTECEDENTS_BY_PRONOUN.get(subject.word);
  if (!rule) return sentence;
  const matchesByList = phraseIndex.findMatches(previousSentence);
  const hasAntecedent = selectMatches(matchesByList, rule.antecedents, rule.exceptions).length > 0;
  return hasAntecedent ? sentence.with(0, { ...subject, word: 'relative' }) : sentence;
}

/** Reported speech starts at a colon or a reporting verb. An "I" before that is the author. */
function markAuthor(sentence: Sentence): Sentence {
  const speechIndex = sentence.findIndex(({ word }) => SPEECH_MARKERS.has(word));
  return sentence.map((token, index) =>
    token.word === 'i' && (speechIndex < 0 || index < speechIndex)
      ? { ...token, alias: '#author' }
      : token,
  );
}

export function resolvePronouns(text: string, sentences: Sentence[]): Sentence[] {
  const resolvedSentences = sentences.map((sentence, index) =>
    resolveSubject(sentence, sentences[index - 1] ?? []),
  );
  // A quotation can span sentences, so in a note that has one, any "I" may be the client.
  const hasQuotation = /["“‘]|(?:^|\s)'/.test(text);
  return hasQuotation ? resolvedSentences : resolvedSentences.map(markAuthor);
}
