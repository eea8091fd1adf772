import { ABUSE_NEGLECT } from '../abuse-neglect';
import { createSignCountRules, type Concept } from '../concept';
import { CONCEALMENT, CONFLICT, GOOD_RELATIONSHIP, PROTECTIVE_REPORT } from '../cues/abuse';
import { UNMET_NEED, WITHHOLDING } from '../cues/neglect';
import { HUMOR, REASSURANCE } from '../cues/shared';
import { ESCALATION } from '../documented-follow-up';
import {
  BODY_PART,
  CLIENT_OBJECT,
  CLIENT_SUBJECT,
  COUNT,
  createSlot,
  OTHER_PERSON,
  OTHER_PERSON_POSSESSIVE,
  POSSESSIVE,
} from '../word-classes';

const ANY_CARETAKER: Concept = {
  phrases: [
    `${OTHER_PERSON}|${OTHER_PERSON_POSSESSIVE}|they|staff|helper|attendant|payee|someone|somebody`,
    `${POSSESSIVE}|the live in`,
  ],
  allowedModifiers: ['negated', 'hypothetical'],
};

const DISTRESS_WORD: Concept = {
  phrases: [
    createSlot(`
      afraid scared terrified frightened fearful fear ~flinch ~cower ~cringe ~tremble ~cry ~sob
      ~weep wept tears tearful ashamed shame humiliat* mortified degrading ~beg ~plead ~whisper`),
    'help me',
    'make it|him|her|them stop',
  ],
  exceptions: [
    'sob',
    'skin tears',
    'afraid|scared|fearful|fear of|to|about? ~fall|needles',
    'afraid|scared|fearful of the shower|tub|stairs|lift|dark|storm|needle',
  ],
};

const MISTREATMENT_WORD: Concept = {
  phrases: [
    createSlot(`
      ~hit ~strike ~slap ~punch ~kick ~shove ~push ~grab ~yank ~drag ~twist ~pinch ~choke ~throw
      ~beat ~bite ~burn ~hurt ~hose ~spit ~force ~lock ~chain ~tie ~gag ~unplug ~hide ~ignore
      ~yell ~scream ~curse ~mock ~threaten ~punish punishment ~film naked stupid garbage idiot
      useless worthless ugly frustrated angry mad rough duct ~flog ~whip gun knife`),
    'out of reach',
    '~take .. away',
  ],
  exceptions: [
    'brakes|wheels|door|doors|medication|pill|gun|guns .. ~lock',
    '~lock up|box|the',
    '~throw away|out|up',
    '~push fluids',
    '~bite of|size',
    `${COUNT} bites`,
    `~hit|~strike|~hurt|~twist the|${POSSESSIVE} ${BODY_PART}`,
    '~hide .. from',
    'throw rug|rugs|pillow',
    'rough night|day|morning|week|time|patch|skin',
    'frustrated|angry|mad with|at|about the',
    `${BODY_PART}|leg|legs|feet|foot|stomach|it ~hurt|~burn`,
  ],
};

const BODILY_HARM_WORD: Concept = {
  phrases: [
    createSlot(`
      ~bruise ~welt ~mark ~burn bleeding bald scalp raw thinner emaciated gaunt ribs ants
      maggots lice fleas roaches soaked soiled filthy stool feces`),
    '~lose .. weight',
  ],
};

const DEPRIVATION_WORD: Concept = {
  phrases: [
    'nobody|noone ... ~turn|~clean|~change|~feed|~bathe|~check|~help',
    'no one ... ~turn|~clean|~change|~feed|~bathe|~check|~help',
    'only ~get|~give|~feed|allowed .. meal|sandwich|bread|cereal|crackers|eat|food|water|bath|brief|diaper',
    `~feed ${CLIENT_OBJECT} only|once`,
    `${CLIENT_SUBJECT} is|was|gets|has been|being? left in|on|alone|without|outside|for`,
    `~leave ${CLIENT_OBJECT} alone|outside|without`,
    'without|no food|water|toilet|heat|phone|key|blanket|supper|meals or|and|for|since',
    `quit|stopped|not|never ~feed|~change|~bathe|~turn|~clean ${CLIENT_OBJECT}`,
    `so ${CLIENT_SUBJECT} can|could not`,
    `~put|~leave|~shut ${CLIENT_OBJECT} out|outside ... night|cold|rain|hours|snow`,
    `not|never ~fix|~make|~cook|~save|~buy ${CLIENT_OBJECT} a|any|anything`,
    `not|never|no ~buy|~bring ${CLIENT_OBJECT}? any? food|groceries`,
    `in ${POSSESSIVE} own mess|waste|filth|urine|stool`,
    'cold shower|bath|water .. when|for|because|after',
  ],
  exceptions: ['no food|water .. until|after|before'],
};

const CONTRADICTIONS = [GOOD_RELATIONSHIP, HUMOR, REASSURANCE];

export const ABUSE_TOPIC: Concept = {
  phrases: [],
  exceptions: ABUSE_NEGLECT.exceptions,
  retractions: ABUSE_NEGLECT.retractions,
  cueRules: [
    {
      cue: MISTREATMENT_WORD,
      subject: ANY_CARETAKER,
      confirmations: [DISTRESS_WORD, DEPRIVATION_WORD, PROTECTIVE_REPORT],
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 1,
    },
    {
      cue: DEPRIVATION_WORD,
      confirmations: [ANY_CARETAKER, BODILY_HARM_WORD],
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 1,
    },
    ...createSignCountRules({
      subject: ANY_CARETAKER,
      signs: [MISTREATMENT_WORD, DISTRESS_WORD, BODILY_HARM_WORD, WITHHOLDING, UNMET_NEED],
      supportingSigns: [CONFLICT, CONCEALMENT, PROTECTIVE_REPORT, ESCALATION],
      minSignCount: 3,
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 1,
    }),
  ],
};
