import type { Concept, CueRule } from '../concept';
import { DRUG } from '../medications';
import { CLIENT_OBJECT, CLIENT_SUBJECT, COUNT, createSlot, POSSESSIVE } from '../word-classes';

export const HOSPITAL = 'hospital|er|ed|emergency|icu|inpatient';

export const HOSPITAL_NAME = createSlot(`
  st saint mercy memorial county regional general university baptist methodist presbyterian
  lutheran samaritan sinai providence kaiser`);
export const AMBULANCE =
  'ambulance|ems|paramedics|paramedic|medics|emt|emts|squad|911|helicopter|rescue';

const EMERGENCY_DESTINATION: Concept = {
  phrases: [
    'hospital|er|icu|ccu|telemetry|stepdown',
    'to|in|at|from|the|advised ed',
    'to|in|at|from emergency',
    'emergency room|department|dept',
    'medical|trauma center',
    `to|at|from ${HOSPITAL_NAME}`,
  ],
  exceptions: [
    'since|before .. hospital|er|ed',
    'hospital list|orders|records|summary|instructions',
  ],
};

const EMERGENCY_CREW: Concept = {
  phrases: [AMBULANCE, 'fire department|dept'],
  exceptions: ['posted|wrote|programmed .. 911', '911 criteria|signs|number|posted'],
};

const TRANSPORT: Concept = {
  phrases: [
    `took|take|takes|taking|drove|drive|drives|driving|brought|bring|bringing|carried|ran|run|running|rushed|hauled|loaded|wheeled|dropped|flew ${CLIENT_OBJECT}`,
    'transported|transporting|rushed|flown|departed|enroute',
    'en route',
    'was|been|being taken|driven|brought|moved',
    `${CLIENT_SUBJECT}|they|and went|left|rode with|in|by|for|there|at`,
    `${CLIENT_SUBJECT}|they|and went|left $`,
    'agreed to go',
    'on the|a cot|stretcher|gurney',
    'nobody|not home',
    'no one home',
  ],
  exceptions: [
    `took|take|takes|taking|brought her .. ${DRUG}|temp|pressure|sugar`,
    `${CLIENT_OBJECT} to|for the|a|${POSSESSIVE}? porch|bathroom|toilet|kitchen|bed|chair|walk|store|church`,
  ],
};

const HOSPITAL_CARE: Concept = {
  phrases: [
    `kept|keeping|keep|holding|admitting ${CLIENT_OBJECT} there|overnight|for|until|in|${COUNT}`,
    `sent|let ${CLIENT_OBJECT}? go|come|back? home`,
    'released|admitting|observation',
    'got|came|returned back? home|back',
    'still there',
    'spent .. night|hours|day|days|weekend',
  ],
};

export const HOSPITALIZATION_CUE_RULES: CueRule[] = [
  { cue: EMERGENCY_DESTINATION, confirmations: [TRANSPORT], maxSentenceDistance: 1 },
  { cue: EMERGENCY_DESTINATION, confirmations: [HOSPITAL_CARE], maxSentenceDistance: 0 },
  { cue: EMERGENCY_DESTINATION, confirmations: [EMERGENCY_CREW], maxSentenceDistance: 0 },
  { cue: EMERGENCY_CREW, confirmations: [TRANSPORT], maxSentenceDistance: 1 },
];
