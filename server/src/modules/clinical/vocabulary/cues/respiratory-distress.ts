import { createSignCountRules, type Concept, type CueRule } from '../concept';
import { ESCALATION } from '../documented-follow-up';
import { COUNT, createRangeSlot, createSlot, POSSESSIVE } from '../word-classes';
import { ALARM, AS_USUAL, CHANGE_FROM_BASELINE, URGENT_RESPONSE } from './shared';

const BREATHING: Concept = {
  phrases: [
    'breath|breaths|breathe|breathes|breathing|respirations|air|wind|inspiration|inhale|inhalation',
  ],
  exceptions: [
    'room|fresh|to air',
    'air mattress|condition*|dry|dried|cushion|overlay',
    'breath sounds',
    'air ... humid|muggy',
    'deep breath|breaths',
    'breathing|respirations .. easy|easier|even|fine|normal|unlabored|better|ok|good|regular',
    'respirations #number',
  ],
};

export const AIRWAY_SIGN: Concept = {
  phrases: [
    'wheez*|gurgl*|tachypne*|~grunt|winded|~choke|puffing|~pant|~heave|~rattle|~whistle|crowing|bubbling|froth*|drowning|orthopnea|pnd',
    'throat|tongue|airway .. tight*|~close|~swell|blocked',
    '~plug .. trach',
    'mucus plug',
  ],
  exceptions: ['pants|pant'],
};

export const BREATHING_POSTURE: Concept = {
  phrases: [
    'bolt|straight upright|up',
    '~lean|hunched|bent forward|over|on',
    'hands on .. knees',
    'not|unable|no can|to? ~lie|~lay flat|down|back',
    '~sleep|night .. sitting|upright',
    'open window',
    `night .. in a|the|${POSSESSIVE} chair|recliner`,
  ],
};

const BROKEN_SPEECH: Concept = {
  phrases: [
    'not|barely|hardly|unable .. ~talk|~speak',
    'not|barely|hardly|only .. get|say|manage .. word|words|sentence',
    `${COUNT} words`,
    'not count to',
    'word or two',
    'not|unable to? finish .. words|sentence',
  ],
};

const FAILED_RELIEF: Concept = {
  phrases: [
    'inhaler|puffer|neb|nebs|nebulizer|albuterol|duoneb|treatment|treatments|oxygen|rest|resting ... not|no|without|little|minimal .. ~help|relief|~work|better|improve*|~touch|effect',
    'inhaler|puffer|neb|nebulizer|albuterol .. three|four|five|six|3|4|5|6 times|x',
    'even|just .. sitting|resting|rest|still|oxygen|o2',
    'at rest',
  ],
};

const POOR_COLOR: Concept = { phrases: ['blue|bluish|dusky|gray|grey|ashen|purple|slate|mottled'] };

export const BREATHING_EFFORT: Concept = {
  phrases: [
    'shoulders|ribs|belly|stomach|nostrils|nose|neck|muscles|chest .. ~heave|~pull|~suck|~flare|~strain|~pump|~cave',
    'shoulders|chest|belly .. up and down',
    'neck .. ~stand|~stick|~pop out',
    '~work|~pull|~try|~suck .. hard',
    'head bobbing',
  ],
};

const ABNORMAL_READING: Concept = {
  phrases: [
    `rr|r|resp|resps|respirations :|was|of|at? ${createRangeSlot(26, 60)}`,
    `spo2|sat|sats|o2|ox|oxygen :|was|of|at? ${createRangeSlot(60, 88)}`,
  ],
};

const DISTRESS_SIGNS = [
  BREATHING_EFFORT,
  BREATHING_POSTURE,
  BROKEN_SPEECH,
  FAILED_RELIEF,
  POOR_COLOR,
];

export const RESPIRATORY_CUE_RULES: CueRule[] = [
  {
    cue: AIRWAY_SIGN,
    confirmations: [...DISTRESS_SIGNS, ALARM, URGENT_RESPONSE],
    contradictions: [AS_USUAL],
    maxSentenceDistance: 1,
  },
  {
    cue: BREATHING,
    confirmations: [BREATHING_EFFORT, BROKEN_SPEECH, POOR_COLOR],
    maxSentenceDistance: 0,
  },
  ...createSignCountRules({
    signs: [BREATHING, AIRWAY_SIGN, BREATHING_EFFORT, BREATHING_POSTURE],
    supportingSigns: [
      BROKEN_SPEECH,
      FAILED_RELIEF,
      POOR_COLOR,
      ABNORMAL_READING,
      ALARM,
      URGENT_RESPONSE,
      CHANGE_FROM_BASELINE,
    ],
    minSignCount: 3,
    contradictions: [AS_USUAL],
    maxSentenceDistance: 2,
  }),
  {
    cue: {
      phrases: ['wheez*|gurgl*|tachypne*|grunting|orthopnea|winded'],
    },
    confirmations: [
      {
        phrases: [
          'worse|worsening|severe|severely|badly|audibl*|loud|loudly|terribl*|awful|panick*|distress|choking',
          'not|unable to? lie|lay|talk|speak',
        ],
        exceptions: ['not lie|lay on'],
      },
    ],
    maxSentenceDistance: 0,
  },
  {
    cue: BREATHING,
    confirmations: [
      {
        phrases: [
          createSlot(`
      struggl* fight* fought strain* heav* gulp* suck* straw belly retract* panic* frantic* terrible awful worse worsening
      rattl* gurgl* whistl* choking barely hardly harder faster effort distress* scared
      frighten* rough noisy squeak* squeal* rasp* trying`),
          'very|so|real|really|too fast|hard|bad|quick|loud',
          'not|no .. enough',
          'can|could not .. get|pull|draw|take|talk|speak|lie|lay',
          'leaning|hunched|bent forward|over',
        ],
      },
    ],
    maxSentenceDistance: 0,
  },
  {
    cue: {
      phrases: [
        'wheezing|gurgl*|tachypne*|grunting|winded|choking|puffing|drowning',
        'bolt upright',
        'not|unable to? lie|lay flat|down',
        'not|barely|hardly .. get .. word|words|sentence out',
      ],
    },
    confirmations: [ESCALATION],
    maxSentenceDistance: 1,
  },
];
