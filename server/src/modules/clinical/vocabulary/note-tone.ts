import type { Concept } from './concept';
import { ALARM, HUMOR, URGENT_RESPONSE } from './cues/shared';
import { ESCALATION } from './documented-follow-up';
import {
  ACQUAINTANCE,
  CLIENT_SUBJECT,
  createSlot,
  FINITE_VERB,
  OTHER_NOUN,
  OTHER_PERSON,
  OTHER_PERSON_POSSESSIVE,
  RECENT_TIME,
  splitWords,
  WEEKDAY,
} from './word-classes';

/** The author was worried enough to say so, or to tell a clinician. */
export const AUTHOR_CONCERNS = [ESCALATION, URGENT_RESPONSE, ALARM];

export const ALL_CLEAR: Concept = {
  phrases: [
    `${CLIENT_SUBJECT}|everything|all|visit is|was|went|seems|seemed|looks|looked just|real|very|doing? fine|ok|okay|good|well|great|stable|alright|normal`,
    'doing fine|ok|okay|good|well|great',
    'hes|shes just|real|very|doing? fine|ok|okay|good|well|great|alright',
    `${CLIENT_SUBJECT} herself|himself is|was|seems|looks fine|ok|okay|good|well`,
    'her|his regular|usual|normal|old self',
    '^ no problem|problems|issues|concerns|complaints today? $',
    '^ all good|normal|well|fine $',
    'nothing going on',
    'nothing new|needed',
    'nothing to report|add',
    'uneventful',
  ],
  exceptions: [
    `was|seemed|looked .. fine|ok|okay|good|well .. yesterday|before|until|last|ago|when|first|${WEEKDAY}`,
    'fine|ok|okay|good|well|stable|alright .. ,? but|except|other|aside|apart|besides',
  ],
};

/** Entertainment, anecdotes, jokes and teaching, in which falls and illnesses happen to anyone. */
export const DIGRESSION: Concept = {
  phrases: [
    createSlot(`
      tv television movie movies film soap novela novel mystery book newspaper news radio game
      story stories gossip* ~watch ~read memoir* taught reviewed explained instructed`),
    '~talk|~chat|telling|~reminisce|~whisper|~brag ... about',
    '~go on about',
    ...HUMOR.phrases,
  ],
  exceptions: ['soap and|&|dish', 'kid|kids', '~laugh at her|him|pt', 'in the book'],
};

/** The start of a clause whose subject is not the client: "the sheriff got". */
export const OTHER_CLAUSE: Concept = {
  phrases: [
    `the|that|a|an|some|one ${OTHER_NOUN}? ${OTHER_NOUN} ${FINITE_VERB}|gets|goes|are|were|#past`,
    'old|young|bad man|woman|lady|guy in|on',
  ],
};

/** Words and token aliases for someone other than the client. */
export const THIRD_PARTY_WORDS = new Set([
  ...`${OTHER_PERSON}|${OTHER_PERSON_POSSESSIVE}|${ACQUAINTANCE}`.split('|'),
  ...splitWords('lady man woman guy people #authors'),
]);

export const CLIENT_WORDS = new Set(splitWords('pt she he her him'));

/** Shortly before a mention, these show that it is an observation or a complaint. */
export const STATEMENT_WORDS = new Set(
  splitWords(`
    , : - + complains complained reports reported endorses developed became having episode with
    appears appeared seems seemed is was got`),
);

export const RECENCY_WORDS = new Set([
  ...RECENT_TIME.split('|'),
  ...splitWords(`
    new since again sudden suddenly morning night weekend found noted noticed increased worse
    worsening`),
]);
