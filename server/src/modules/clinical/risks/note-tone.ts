import type { Mention, MentionFinder } from '../text/mentions';
import type { Token } from '../text/tokens';
import {
  ALL_CLEAR,
  AUTHOR_CONCERNS,
  CLIENT_WORDS,
  DIGRESSION,
  OTHER_CLAUSE,
  RECENCY_WORDS,
  STATEMENT_WORDS,
  THIRD_PARTY_WORDS,
} from '../vocabulary/note-tone';
import { CLAUSE_BOUNDARIES } from '../vocabulary/word-classes';

export const TONE_CONCEPTS = [...AUTHOR_CONCERNS, ALL_CLEAR, OTHER_CLAUSE, DIGRESSION];

/** Overlapping phrases can match one remark up to this many times. */
const MAX_MENTION_COUNT = 4;
/** One cue and one confirmation. */
export const MAX_SINGLE_CUE_MENTION_COUNT = 2;
const MAX_THIRD_PARTY_DISTANCE_TOKENS = 30;
const MAX_SUBJECT_DISTANCE_TOKENS = 16;
const MAX_STATEMENT_DISTANCE_TOKENS = 4;
const MAX_RECENCY_DISTANCE_TOKENS = 6;
const MAX_DIGRESSION_DISTANCE_CHARACTERS = 200;

export function isAuthorConcerned(findMentions: MentionFinder): boolean {
  return AUTHOR_CONCERNS.some(
    (concept) => findMentions(concept, ['negated', 'hypothetical']).length > 0,
  );
}

export function hasAllClear(findMentions: MentionFinder, endOffset = Infinity): boolean {
  return findMentions(ALL_CLEAR, ['negated', 'otherPerson']).some(({ start }) => start < endOffset);
}

/** Whether the author gives an all-clear, before `endOffset` if given, and shows no concern. */
export function isAuthorReassured(findMentions: MentionFinder, endOffset?: number): boolean {
  return hasAllClear(findMentions, endOffset) && !isAuthorConcerned(findMentions);
}

/** Whether the last person whom the sentence names, up to the end of `mention`, is not the client. */
function followsThirdParty({ sentence: { tokens }, firstIndex, lastIndex }: Mention): boolean {
  const person = tokens
    .slice(Math.max(0, firstIndex - MAX_THIRD_PARTY_DISTANCE_TOKENS), lastIndex + 1)
    .findLast(({ word, alias = word }) =>
      [word, alias].some((form) => form === 'pt' || THIRD_PARTY_WORDS.has(form)),
    );
  return person !== undefined && person.word !== 'pt' && person.alias !== 'pt';
}

/** Whether `mentions` tell of someone else, in a note that calls the client well. */
export function isAnecdote(mentions: Mention[], findMentions: MentionFinder): boolean {
  return (
    mentions.length > 0 && mentions.every(followsThirdParty) && isAuthorReassured(findMentions)
  );
}

function isClientWord({ word, alias }: Token): boolean {
  return alias === 'pt' || CLIENT_WORDS.has(word);
}

/** Whether `clause` starts shortly before `mention`, with no word for the client in either. */
function isSubjectOf(clause: Mention, { sentence, firstIndex, lastIndex }: Mention): boolean {
  const distance = firstIndex - clause.firstIndex;
  return (
    clause.sentence === sentence &&
    distance > 0 &&
    distance <= MAX_SUBJECT_DISTANCE_TOKENS &&
    !sentence.tokens.slice(clause.firstIndex, lastIndex + 1).some(isClientWord)
  );
}

/** Whether `mention` starts its clause, or is near the client, a complaint or a recent time. */
function isDirectStatement({ sentence: { tokens }, firstIndex, lastIndex }: Mention): boolean {
  if (firstIndex < MAX_STATEMENT_DISTANCE_TOKENS) return true;
  const leadingTokens = tokens.slice(firstIndex - MAX_STATEMENT_DISTANCE_TOKENS, lastIndex + 1);
  const nearbyTokens = tokens.slice(
    Math.max(0, firstIndex - MAX_RECENCY_DISTANCE_TOKENS),
    lastIndex + MAX_RECENCY_DISTANCE_TOKENS + 1,
  );
  return (
    CLAUSE_BOUNDARIES.has(tokens[firstIndex - 1]?.word ?? '') ||
    leadingTokens.some((token) => isClientWord(token) || STATEMENT_WORDS.has(token.word)) ||
    nearbyTokens.some(({ word }) => RECENCY_WORDS.has(word))
  );
}

/**
 * Whether `mentions` are only a passing remark: none is a direct statement about the client, the
 * note digresses before them or gives an all-clear, and its author shows no concern.
 */
export function isAside(mentions: Mention[], findMentions: MentionFinder): boolean {
  const [firstMention] = mentions;
  if (!firstMention || mentions.length > MAX_MENTION_COUNT) return false;
  const clauses = findMentions(OTHER_CLAUSE, []);
  const isAboutClient = (mention: Mention): boolean =>
    isDirectStatement(mention) && !clauses.some((clause) => isSubjectOf(clause, mention));
  if (mentions.some(isAboutClient)) return false;

  const followsDigression = findMentions(DIGRESSION, ['negated']).some(
    ({ start }) =>
      start < firstMention.start &&
      firstMention.start - start <= MAX_DIGRESSION_DISTANCE_CHARACTERS,
  );
  return (followsDigression || hasAllClear(findMentions)) && !isAuthorConcerned(findMentions);
}
