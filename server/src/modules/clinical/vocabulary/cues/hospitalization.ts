import type { Concept, CueRule } from '../concept';
import { DRUG } from '../medications';
import {
  CLIENT_OBJECT,
  CLIENT_SUBJECT,
  COUNT,
  createSlot,
  MONTH,
  OTHER_PERSON,
  POSSESSIVE,
  RECENT_TIME,
  WEEKDAY,
} from '../word-classes';

export const HOSPITAL = 'hospital|er|ed|emergency|icu|inpatient';

export const HOSPITAL_NAME = createSlot(`
  st saint mercy memorial county regional general university baptist methodist presbyterian
  lutheran samaritan sinai providence kaiser va veterans sacred adventist deaconess mayo`);
export const AMBULANCE =
  'ambulance|ems|paramedics|paramedic|medics|emt|emts|squad|911|helicopter|rescue';

const EMERGENCY_DESTINATION: Concept = {
  phrases: [
    'hospital|er|icu|ccu|telemetry|stepdown',
    'to|in|at|from|the|advised ed',
    'to|in|at|from emergency',
    'emergency room|department|dept',
    'medical|trauma|stroke|burn|medication center|ctr',
    `to|at|from ${HOSPITAL_NAME}`,
    'micu|sicu|pcu|tele|ward|triage|hospitalist',
    'intensive|critical|acute care',
    'cardiac|surgical|surg|medical|stroke|psych|psychiatric|burn|ortho|observation|oncology|down floor|unit',
    'cath lab',
    'operating|recovery room',
  ],
  exceptions: [
    'since|before .. hospital|er|ed',
    'hospital list|orders|records|summary|instructions',
    'triage nurse|line|rn',
    'va clinic|benefits|pharmacy|appointment|appt|check',
    `${DRUG}|bottle|bottles|list|bill|papers|letter|records .. from the? hospital|er`,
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
    'needed|had|decided|going to go in|with',
    'with them',
    `~take|~carry ${CLIENT_OBJECT}? away|off`,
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
    '~admit|admission|discharged|overnight',
    '~wait|~await .. bed|room|surgery|surgical|hours',
    `~have|~keep ${CLIENT_OBJECT} on|in|there`,
    `since yesterday|last|${WEEKDAY}`,
    `${RECENT_TIME}|#time`,
    'last night',
  ],
};

/** A facility that the note calls only by its name, or only "in". */
const UNNAMED_FACILITY: Concept = {
  phrases: [
    `is|was|been|still|now|remains|night|nights|days|hours|weekend|up|over|seen|treated|evaluated|${CLIENT_OBJECT} at #name`,
    `~go|~take|~drive|~bring|~send|~rush|~transport|~transfer|~admit|~run|~carry|~fly|ems|ambulance .. to #name`,
    'home|back|discharged|released|call from #name',
    `~take|~bring|~send|~run|~drive|~keep|~rush ${CLIENT_OBJECT} in $`,
    `~take|~bring|~send|~run|~drive|~keep|~rush ${CLIENT_OBJECT} in last|yesterday|and|for|at|around|${WEEKDAY}`,
    'be|is|stay|staying in|there until|through|for|another',
    `they .. ~keep|~admit|~hold|~release|~discharge|~operate ${CLIENT_OBJECT}|on`,
  ],
  exceptions: [`at|to|from ${WEEKDAY}|${MONTH}|dr|mr|mrs|ms|church|mass|walmart|bingo|urgent`],
};

const ACUTE_TREATMENT: Concept = {
  phrases: [
    'surgery|surgical|operation|~operate|transfus*|intubated|ventilator|stent|stents|stitches|staples|sutured|stitched|ct|drip|workup|tests|pinned',
    'iv fluids|antibiotics|abx|lasix|diure*',
    'units|pints|bags of blood|fluid|fluids',
    'cat scan',
    'hooked up',
  ],
};

export const ACUTE_ILLNESS: Concept = {
  phrases: [
    'pneumonia|sepsis|septic|stroke|seizure|fractur*|broke|broken|obstruction|bleed|clot|dehydrat*|exacerbation|dka|uti|infection|unresponsive',
    'heart attack',
  ],
};

export const INPATIENT_STAY: Concept = {
  phrases: [
    'admitted|admission|discharge|discharged|released|observation|overnight|wristband',
    `~keep ${CLIENT_OBJECT}`,
    '~wait|~await .. bed|room|surgery|surgical',
    `${COUNT} nights`,
    'room|rm #number',
    '~come|~get|~send|be .. home|back',
    '~stay .. days|night|nights|week',
    'in house',
    'at the? bedside',
  ],
  allowedModifiers: ['hypothetical', 'negated'],
};

export const MISSED_VISIT: Concept = {
  phrases: [
    'no|missed|~cancel .. visit|visits|shift|service|services',
    'visit|visits|shift|services|care .. cancel*|held|hold|suspended|paused|missed',
    'visit|shift not made|done|completed',
    'on hold',
    'not|nobody|one at|was? home|there',
    'no answer',
    'not to? come',
    'transfer oasis',
    'oasis transfer',
    'roc|resumption',
    'services|care .. interrupted',
    'not back|home yet',
    'transfer summary|form|packet',
  ],
  exceptions: ['the .. was not there'],
};

export const PLANNED_CARE: Concept = {
  phrases: [
    'outpatient|routine|elective|annual|yearly|checkup|mammogram|cataract|volunteer*',
    'scheduled|planned|regular|usual|weekly|monthly .. appointment|appt|scan|labs|dialysis|infusion|follow|procedure|test',
  ],
  exceptions: ['routine .. visit|snv'],
};

/** The client followed advice to go. */
const COMPLIANCE: Concept = {
  phrases: [
    `and|which|so ${CLIENT_SUBJECT}|they did|went $`,
    `${OTHER_PERSON} is? drove|driving|took|taking ${CLIENT_OBJECT} there|now? $`,
    'agreed and went|left',
  ],
  allowedModifiers: ['hypothetical'],
};

export const HOSPITALIZATION_CUE_RULES: CueRule[] = [
  {
    cue: EMERGENCY_DESTINATION,
    confirmations: [TRANSPORT, MISSED_VISIT, EMERGENCY_CREW],
    contradictions: [PLANNED_CARE],
    maxSentenceDistance: 1,
  },
  {
    cue: EMERGENCY_DESTINATION,
    confirmations: [HOSPITAL_CARE],
    contradictions: [PLANNED_CARE],
    maxSentenceDistance: 0,
  },
  {
    cue: EMERGENCY_CREW,
    confirmations: [TRANSPORT, MISSED_VISIT, UNNAMED_FACILITY, ACUTE_TREATMENT],
    maxSentenceDistance: 1,
  },
  ...[EMERGENCY_DESTINATION, UNNAMED_FACILITY].map((cue) => ({
    cue,
    confirmations: [ACUTE_TREATMENT, ACUTE_ILLNESS, INPATIENT_STAY, MISSED_VISIT],
    minCount: 2,
    maxSentenceDistance: 1,
  })),
  {
    cue: MISSED_VISIT,
    confirmations: [ACUTE_TREATMENT, ACUTE_ILLNESS, INPATIENT_STAY],
    minCount: 2,
    maxSentenceDistance: 1,
  },
  {
    cue: { ...EMERGENCY_DESTINATION, allowedModifiers: ['hypothetical'] },
    confirmations: [COMPLIANCE],
    maxSentenceDistance: 1,
  },
];
