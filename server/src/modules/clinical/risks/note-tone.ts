import type { Mention, MentionFinder } from '../text/mentions';
import { ALL_CLEAR, AUTHOR_CONCERNS, OTHER_CLAUSE, SMALL_TALK } from '../vocabulary/note-tone';

export const TONE_CONCEPTS = [...AUTHOR_CONCERNS, ALL_CLEAR, OTHER_CLAUSE, SMALL_TALK];

const CLIENT_WORDS = new Set(['pt', 'she', 'he', 'her', 'him']);

/** Overlapping phrases can match one remark up to this many times. */
const MAX_MENTION_COUNT = 4;
/** In tokens. */
const MAX_SUBJECT_DISTANCE = 16;
/** In characters. */
const MAX_SMALL_TALK_DISTANCE = 200;

export function isAuthorConcerned(findMentions: MentionFinder): boolean {
  return AUTHOR_CONCERNS.some(
    (concept) => findMentions(concept, ['negated', 'hypothetical']).length > 0,
  );
}

export function hasAllClear(findMentions: MentionFinder): boolean {
  return findMentions(ALL_CLEAR, ['negated', 'otherPerson']).length > 0;
}

/** Whether `clause` starts shortly before `mention`, with no word for the client in either. */
function isSubjectOf(clause: Mention, { sentence, firstIndex, lastIndex }: Mention): boolean {
  const distance = firstIndex - clause.firstIndex;
  if (clause.sentence !== sentence || distance <= 0 || distance > MAX_SUBJECT_DISTANCE)
    return false;
  return !sentence.tokens
    .slice(clause.firstIndex, lastIndex + 1)
    .some(({ word, alias }) => alias === 'pt' || CLIENT_WORDS.has(word));
}

/**
 * Whether `mentions` are only a passing remark: about a subject other than the client, and made
 * during small talk or beside an all-clear, by an author who shows no concern.
 */
export function isAside(mentions: Mention[], findMentions: MentionFinder): boolean {
  const [firstMention] = mentions;
  if (!firstMention || mentions.length > MAX_MENTION_COUNT) return false;
  const clauses = findMentions(OTHER_CLAUSE, []);
  if (!mentions.every((mention) => clauses.some((clause) => isSubjectOf(clause, mention)))) {
    return false;
  }

  const followsSmallTalk = findMentions(SMALL_TALK, ['negated']).some(
    ({ start }) =>
      start < firstMention.start && firstMention.start - start <= MAX_SMALL_TALK_DISTANCE,
  );
  return (followsSmallTalk || hasAllClear(findMentions)) && !isAuthorConcerned(findMentions);
}
