import { createSignCountRules, type Concept, type CueRule } from '../concept';
import { ESCALATION } from '../documented-follow-up';
import {
  CLIENT_OBJECT,
  CLIENT_SUBJECT,
  createSlot,
  OTHER_PERSON,
  OTHER_PERSON_POSSESSIVE,
  POSSESSIVE,
  REFLEXIVE,
} from '../word-classes';
import { ALARM } from './shared';

export const CARETAKER: Concept = {
  phrases: [
    `${OTHER_PERSON}|${OTHER_PERSON_POSSESSIVE}|poa|guardian|payee|handyman|stranger|caller`,
    `${POSSESSIVE}|pt|that|the|a boy|girl|kids|children|man|woman|lady|guy`,
    'night|weekend|other|private|evening|paid|hired|new|in aide|girl|helper|worker|attendant|staff',
    `${POSSESSIVE}|the live in`,
  ],
  exceptions: ['grandbaby'],
  allowedModifiers: ['negated', 'hypothetical'],
};

const MARKS: Concept = {
  phrases: [
    '~bruise|~welt|burn|burns|marks|mark|injury|injuries|ecchymos*|contusion*|fingerprints',
    'black eye|eyes',
    'black and blue',
    'split|swollen|busted|fat|cut lip',
    'hair .. pulled|missing|torn',
  ],
};

const SUSPICIOUS_PATTERN: Concept = {
  phrases: [
    'explanation|story|stories|account .. not fit|match|add|explain',
    'explanation|explanations|story|stories|accounts .. ~change|inconsistent|differ*',
    'inconsistent|conflicting|different .. explanation*|story|stories|accounts',
    'not consistent|match|fit',
    'inner|inside .. thigh|thighs',
    'both|bilateral|around|circling|encircling .. wrists|neck|throat',
    'both|bilateral upper arms',
    'shaped|cigarette*|buckle|fingertip*|thumb|thumbprint|fingerprints|patterned|circumferential|genital*|hanger',
    'like .. belt|cord|hand|fingers|rope|teeth|someone|somebody',
    'different|various|varying|multiple colors|stages|ages',
    `${OTHER_PERSON} did it|that|this`,
    'no|without .. explanation',
    'human bite',
    `~pull|~drag ${CLIENT_OBJECT} ... by the|${POSSESSIVE} hair|ankles|arm|ear|wrist|feet`,
  ],
};

export const CONCEALMENT: Concept = {
  phrases: [
    'would|will not say|tell|explain|talk|answer',
    `${OTHER_PERSON}|he .. ~answer|~speak|~talk .. for ${CLIENT_OBJECT}`,
    'not|no to? tell|report|say|ask|write|mention .. anyone|anybody|nobody|anything|nothing|down',
    '~beg|~plead|~ask|please|promise me|us|do|to? not|no to? tell|report|say|ask|write|mention|leave',
    'not to tell',
    `~look|~glance at .. ${OTHER_PERSON}|door`,
    '~change the subject',
    'not mean to|it',
    'my|her|his own? fault',
    '~deserve it',
    '~whisper|~confide|~disclose',
    'make|makes it|things worse',
    'get|be in trouble',
    'if ... ~tell|~complain|~talk $',
    'not .. ~leave|~let|~allow ... alone|privately|private',
    'mind my|your own? business',
  ],
  allowedModifiers: ['negated', 'hypothetical'],
};

export const FEAR: Concept = {
  phrases: [
    createSlot(`
      afraid scared terrified frightened fearful fears ~flinch ~cower ~cringe ~tremble ~dread ~cry
      tears wept weeping tearful sobbing ashamed humiliated ~recoil`),
    '~go|~get|~become|~fall very|real|all? quiet|silent|tense|nervous|stiff|rigid|withdrawn',
    '~shake|~freeze|~shrink|~tense|~stiffen .. when|whenever|around',
  ],
  exceptions: [
    'afraid|scared|fearful|fears of|to|about? ~fall|needles',
    'afraid|scared|fearful of the shower|tub|stairs|lift|dark|storm|needle',
  ],
};

export const HOSTILITY: Concept = {
  phrases: [
    createSlot(`
      ~yell ~scream ~curse ~cuss ~swear ~holler ~shout ~mock ~taunt ~ridicule ~insult ~threaten
      ~threat ~punish punishment temper violent cruel rough roughly rage ~smash penalty`),
    'shut up',
    `~call ${CLIENT_OBJECT} a|an|bad|ugly? old|fat|dirty? names|pig|cow|idiot|animal|bitch|witch`,
    'you|she|he are|is|was? a|an|so? stupid|useless|worthless|disgusting|idiot|pathetic',
    '~make fun of',
    `~laugh|~spit at|on ${CLIENT_OBJECT}`,
    '~get|is|was|when .. mad|angry|drunk|mean',
    '~wish|~hope she|he|you .. dead|~die|rot',
    `teach ${CLIENT_OBJECT}|you a lesson`,
    `for|when|because .. ~wet|~mess|~soil the|${REFLEXIVE}|${POSSESSIVE}`,
    'when|because|if|for .. ~have an? ~accident',
    'can|could lay|lie|sit|stay|rot in it|there',
  ],
  exceptions: [
    'rough night|day|morning|week|time|patch|skin|spot|weekend',
    'roughly #number',
    '~yell|~scream|~holler|~shout for|out|in|with',
    '~yell|~shout|~holler ... hear|hearing|deaf',
  ],
};

const FORCE: Concept = {
  phrases: [
    `~hit|~slap|~punch|~kick|~shove|~push|~grab|~yank|~jerk|~drag|~twist|~pinch|~shake|~choke|~throw|~squeeze|~bend|~smack|~beat|~strike|~burn|~scald|~hurt|~whip|~pin ${CLIENT_OBJECT}|his`,
    `~force|~cram|~shove .. ${CLIENT_OBJECT}|food|spoon|pill`,
  ],
  exceptions: [
    `~push ${CLIENT_OBJECT}|his .. wheelchair|w/c|chair|park|button|pendant|drink|eat|walk|exercise`,
    `~throw ${CLIENT_OBJECT} a`,
    `~shake ${POSSESSIVE} head|hand`,
    `~hit|~strike|~hurt|~twist ${POSSESSIVE} head|ankle|knee|back|hip|shin|elbow|toe`,
  ],
};

export const CONTROL: Concept = {
  phrases: [
    `~lock|~shut|~tie|~strap|~tape|~chain|~belt|~barricade|~confine|~trap ${CLIENT_OBJECT}|his? wrists|hands|arms? in|into|to|up|down|inside`,
    'locked|bolted|latched|padlocked|blocked .. from|on the? outside',
    'padlock*|~restrain|restraints|drugged|~sedate',
    `~take|~hide|~keep|~unplug|~disconnect|~remove|~confiscate|~lock away|up? ${POSSESSIVE}|the .. phone|cell|walker|wheelchair|glasses|dentures|teeth|aids|pendant|bell|button|mail|passport`,
    `not|never|no ~let|~allow|~permit ... see|visit|visitors|call|talk|speak|leave|out|phone|friends|church|anyone|anybody|eat`,
    '~forbid|~isolate',
    '~turn|~send|~keep .. visitors|friends|everyone away',
    'zip tie|ties|tied',
    'nailed|screwed|boarded|wired shut',
    'dentures|glasses|phone|walker|wheelchair|aids were|was|been taken|hidden',
  ],
  exceptions: ['brakes|wheels|medication|pill|gun|guns .. locked', 'i locked', 'locked up'],
};

const SEXUAL_CONTACT: Concept = {
  phrases: [
    '~touch|~rub|~grab|~feel|hand|hands ... ~breast|privates|private|genital*|crotch|sexual*|inappropriate*',
    `~touch|hand|hands ... between ${POSSESSIVE} legs`,
    `hand|hands under|up|down|inside|in ${POSSESSIVE} gown|nightgown|shirt|blouse|pants|dress|skirt|brief`,
    `~touch ${CLIENT_OBJECT} .. there|where|places|ways`,
    '~fondle|~grope|sexually|sexual|sex|intercourse',
    `~expose ${REFLEXIVE}`,
    `~get|~climb|~come|~crawl in|into ${POSSESSIVE}? bed with|at|and`,
    '~picture|~photo|~video ... naked|nude|undressed',
    'naked|nude ~picture|~photo|~video',
    `~make ${CLIENT_OBJECT} touch|undress|kiss|watch`,
    'torn|bloody .. underwear|panties',
  ],
};

export const NO_CONSENT: Concept = {
  phrases: [
    `without ${POSSESSIVE}|him? permission|consent|knowledge|knowing|asking|ok|okay|telling`,
    `against ${POSSESSIVE} will|wishes`,
    'not|never .. ~authorize|~agree|~approve|~consent|permission',
    `${CLIENT_SUBJECT}|i did|does|had|has|could? not|never ~make|~recognize|~understand|~sign|signs|~write|~read|~order|~buy|~see`,
    `${CLIENT_SUBJECT}|i did|does|do? not|no want|like it|to|that? $`,
    '~tell|~ask|~beg him|her|them to? no|stop',
    'unauthorized|unwanted|~force|pressured|pressuring|~coerce|~trick|~forge|~bully|~con',
    `~make|~talk ${CLIENT_OBJECT} signs|give|hand|into|write|change`,
    '~demand|~extort|~badger',
  ],
};

export const CONFLICT: Concept = {
  phrases: [
    createSlot(`
      ~argue argument arguments ~fight angry mad furious annoyed irritated resent* drunk drinks
      drinking drugs meth lesson nasty mean hateful rage`),
    'nobody|one ~love|~want',
    'nursing home',
    'put .. in a home',
    'or else',
  ],
  allowedModifiers: ['hypothetical'],
};

export const PROTECTIVE_REPORT: Concept = {
  phrases: [
    'mandated|mandatory|state|elder|police report|reporter|hotline|services',
    'ombudsman|police|sheriff|deputy',
    'protective services',
    'report .. filed|made|phoned',
    '~file a? report',
  ],
};

export const GOOD_RELATIONSHIP: Concept = {
  phrases: [
    createSlot(`
      laughing laughed giggled giggling chuckled winked grinned joking joked jokes teasing
      playful* affection* loving devoted attentive thanked`),
    '~feel safe',
    'well cared',
    'good natured*',
    `with ${POSSESSIVE} full? permission|consent|blessing`,
    `at ${POSSESSIVE} own? request`,
  ],
};

const THREAT: Concept = {
  phrases: [
    `would|will|going|hed|shed|hell|shell to? kill|smother|hurt|beat|hit|strangle|starve|dump|abandon|slap|break|choke ${CLIENT_OBJECT}|you|his`,
  ],
  exceptions: [
    'kill ... ~find out',
    'it|that|this|smoking|cooking would|will|is going? to? kill|hurt',
    'not|never .. hurt',
    `kill|hurt ${REFLEXIVE}`,
  ],
};

export const ABUSE_CUE_RULES: CueRule[] = [
  { cue: MARKS, confirmations: [SUSPICIOUS_PATTERN, CONCEALMENT], maxSentenceDistance: 1 },
  ...createSignCountRules({
    subject: CARETAKER,
    signs: [FORCE, HOSTILITY, CONTROL, CONCEALMENT, SEXUAL_CONTACT],
    supportingSigns: [MARKS, FEAR, CONFLICT, NO_CONSENT, PROTECTIVE_REPORT],
    minSignCount: 2,
    contradictions: [GOOD_RELATIONSHIP],
    maxSentenceDistance: 1,
  }),
  ...createSignCountRules({
    signs: [FORCE, HOSTILITY, CONTROL, CONCEALMENT, SEXUAL_CONTACT, MARKS],
    supportingSigns: [FEAR, CONFLICT, NO_CONSENT, PROTECTIVE_REPORT],
    minSignCount: 3,
    maxSentenceDistance: 2,
  }),
  ...[CONTROL, SEXUAL_CONTACT].map((cue) => ({
    cue,
    subject: CARETAKER,
    confirmations: [CONTROL, ESCALATION, ALARM],
    maxSentenceDistance: 1,
  })),
  {
    cue: {
      phrases: [
        'afraid|scared|terrified|frightened to say|tell|talk|speak|ask|complain|report',
        'afraid|scared|terrified|frightened of him|her|them|what',
        '~go|~get|~become very|real? quiet|silent|tense|nervous .. when|whenever|around',
        '~tremble|~shake|~cringe|cries|~freeze when|whenever|around !i|we',
        '~get|is|was|being too? rough|violent',
        '~lose his|her temper',
        'shut up',
        'punish*',
        `without ${POSSESSIVE}? permission|consent|knowledge|knowing`,
        `against ${POSSESSIVE} will`,
        'signs|~sign .. over',
        'signs|~sign|change .. deed|title',
      ],
    },
    confirmations: [CARETAKER],
    maxSentenceDistance: 0,
  },
  {
    cue: THREAT,
    confirmations: [CARETAKER, FEAR],
    contradictions: [GOOD_RELATIONSHIP],
    maxSentenceDistance: 1,
  },
];
