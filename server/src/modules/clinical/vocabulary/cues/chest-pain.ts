import type { Concept, CueRule } from '../concept';
import { createSlot, POSSESSIVE } from '../word-classes';

export const CHEST_SYMPTOM = createSlot(`
  pain pressure tightness tight heaviness heavy discomfort hurt hurts hurting ache aches aching
  squeez* crushing burning painful stabbing tightening tightened clench* vise vice paining fire
  achy twinge* constrict* fullness pressing ached burns sharp cramp* gripping pinch*
  uncomfortable tighter crushed`);

const CHEST: Concept = {
  phrases: [
    'chest|sternum|breastbone|substernal|pecho',
    'breast bone|area',
    'left|l breast',
    `over|around|near|by ${POSSESSIVE}|the heart`,
  ],
  exceptions: [
    'rash|washed|lotion|patch|shingles|incision|cough* ... chest',
    'chest|sternum .. clear|stable|incision|cough*',
  ],
};

export const CHEST_PAIN_CUE_RULES: CueRule[] = [
  {
    cue: {
      phrases: [`${CHEST_SYMPTOM}`],
      exceptions: ['blood pressure', 'pain :? 0|free'],
    },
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
];
