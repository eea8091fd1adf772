import type { Concept, CueRule } from '../concept';
import { createSlot, POSSESSIVE } from '../word-classes';
import { ALARM, URGENT_RESPONSE } from './shared';

export const CHEST_SYMPTOM = createSlot(`
  pain pressure tightness tight heaviness heavy discomfort hurt hurts hurting ache aches aching
  squeez* crushing burning painful stabbing tightening tightened clench* vise vice paining fire
  achy twinge* constrict* fullness pressing ached burns sharp cramp* gripping pinch*
  uncomfortable tighter crushed soreness grabs kicked stab stabs knifelike searing tearing
  ripping throbbing gnawing pang pangs spasm spasms clamp* agony tightens seized`);

const CHEST: Concept = {
  phrases: [
    'chest|sternum|breastbone|substernal|pecho|bosom',
    'breast bone|area',

    'left|l breast',
    `over|around|near ${POSSESSIVE}|the? heart`,
    `on|at|in|to ${POSSESSIVE}|the? heart`,
    `${POSSESSIVE} heart|ticker`,
    `between ${POSSESSIVE}|the breasts`,
    'rib cage',
    'midsternal|midsternum|retrosternal|parasternal|precordial|ribcage|thorax|precordium|pectoral|midchest',
    `around|across ${POSSESSIVE}|the ribs`,
    'anterior thoracic',
    `behind|under|beneath ${POSSESSIVE}|the left? ribs`,
  ],
  exceptions: [
    'rash|washed|lotion|patch|shingles|incision|cough* ... chest',
    'chest|sternum .. clear|stable|incision|cough*',
    'heart pill|medication|rate|dr|failure|monitor|healthy|sounds|surgery|valve|set',
    'chest heaving|rise|rising|expansion',
  ],
};

const DISCOMFORT: Concept = {
  phrases: [CHEST_SYMPTOM],
  exceptions: ['blood pressure', 'pain :? 0|free', 'pressure #number'],
};

const RADIATION: Concept = {
  phrases: [
    `down|into|to|up|in|and ${POSSESSIVE}|the? left|l|both arm|arms|shoulder`,
    'jaw',
    `into|to ${POSSESSIVE}|the teeth|neck|throat`,
    'between .. shoulder blades',
  ],
};

const AUTONOMIC_SIGN: Concept = {
  phrases: ['sweat*|clammy|diaphore*|ashen|gray|grey|nause*|doom'],
};

const CARDIAC_RESPONSE: Concept = {
  phrases: [
    'nitro|nitros|ntg|nitroglycerin|ekg|ecg|acs|mi',
    '~chew .. aspirin|asa',
    'aspirin|asa .. chewed',
    'under .. tongue',
    'heart attack',
  ],
  allowedModifiers: ['historical'],
};

export const CHEST_PAIN_CUE_RULES: CueRule[] = [
  {
    cue: DISCOMFORT,
    confirmations: [
      {
        phrases: [
          `down|into|to ${POSSESSIVE}|the? left|l arm ... jaw|sweat*|diaphore*|nause*|nitro`,
          'took|used|gave|given|needed .. nitro|nitros|ntg|nitroglycerin',
          'relieved|eased|resolved .. nitro|nitros|ntg|nitroglycerin',
        ],
        exceptions: ['nitro|ntg|nitroglycerin patch|paste|bottle'],
      },
    ],
    maxSentenceDistance: 0,
  },
  {
    cue: {
      phrases: ['chest|sternum|breastbone|substernal'],
      exceptions: [
        'chest wall|tube|incision|port|xray|rash|wound|dressing|clear|of',
        'rash|washed|lotion|patch|shingles ... chest',
      ],
    },
    confirmations: [
      {
        phrases: [
          'radiat*|spreading|shooting|going|goes|went|moving .. arm|jaw|neck|shoulder',
          'elephant|vise|crushing|squeezing',
          'it|that .. hurt|hurts|hurting|aches',
        ],
      },
    ],
    maxSentenceDistance: 0,
  },
  {
    cue: CHEST,
    confirmations: [
      {
        phrases: [
          CHEST_SYMPTOM,
          'clutch*|grabb*|fist|grimac*|winc*|sweat*|clammy|diaphore*|ashen|indigestion|heartburn|belt|band|knife|rock|ton|funny|weird',
          'feels|felt|feel|feeling like',
          '#number / 10',
        ],
      },
    ],
    maxSentenceDistance: 0,
  },
  {
    cue: CHEST,
    confirmations: [{ phrases: ['nitro|nitros|ntg|nitroglycerin|911|chewed', 'under .. tongue'] }],
    maxSentenceDistance: 1,
  },
  {
    cue: {
      phrases: ['jaw|indigestion|heartburn|epigastric', `down|into ${POSSESSIVE}|the? left|l arm`],
    },
    confirmations: [{ phrases: ['sweat*|clammy|diaphore*|ashen|nitro|ntg|nitroglycerin'] }],
    maxSentenceDistance: 0,
  },
  {
    cue: DISCOMFORT,
    confirmations: [RADIATION, AUTONOMIC_SIGN, CARDIAC_RESPONSE],
    minCount: 2,
    maxSentenceDistance: 1,
  },
  {
    cue: CHEST,
    confirmations: [
      DISCOMFORT,
      RADIATION,
      AUTONOMIC_SIGN,
      CARDIAC_RESPONSE,
      URGENT_RESPONSE,
      ALARM,
    ],
    minCount: 2,
    maxSentenceDistance: 1,
  },
];
