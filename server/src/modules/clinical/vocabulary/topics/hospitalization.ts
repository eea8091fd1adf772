import type { Concept } from '../concept';
import { ACUTE_ILLNESS, INPATIENT_STAY, MISSED_VISIT, PLANNED_CARE } from '../cues/hospitalization';
import { REASSURANCE } from '../cues/shared';
import { HOSPITALIZATION } from '../hospitalization';
import { DRUG } from '../medications';
import { CLIENT_OBJECT, COUNT, createSlot, MONTH, WEEKDAY } from '../word-classes';

const FACILITY_WORD: Concept = {
  phrases: ['hospital|er|icu|emergency|inpatient|ward'],
  exceptions: [`~stay|~keep ${CLIENT_OBJECT}? out of the? hospital`],
};

const PLACE_NAME: Concept = {
  phrases: ['in|at|to|from #name'],
  exceptions: [`in|at|to|from ${WEEKDAY}|${MONTH}|${DRUG}|dr|mr|mrs|ms|church|urgent`],
};

const EMERGENCY_TRANSPORT: Concept = {
  phrases: ['crew|ambulance|ems|paramedics|medics|squad|911|stretcher|gurney|lifeline|~rush'],
};

const ADMISSION_WORD: Concept = {
  phrases: [
    createSlot(`
      ~admit admission ~discharge ~release ~keep ~stay ~trip ~transport ~transfer ~send`),
    `~take|~bring|~drive|~carry ${CLIENT_OBJECT}`,
    'still there',
    'been in|at',
    `~spend the|last|${COUNT} night|nights`,
  ],
};

const CONTRADICTIONS = [PLANNED_CARE, REASSURANCE];

export const HOSPITALIZATION_TOPIC: Concept = {
  phrases: [],
  exceptions: HOSPITALIZATION.exceptions,
  retractions: HOSPITALIZATION.retractions,
  cueRules: [
    {
      cue: FACILITY_WORD,
      confirmations: [
        ADMISSION_WORD,
        EMERGENCY_TRANSPORT,
        MISSED_VISIT,
        ACUTE_ILLNESS,
        INPATIENT_STAY,
      ],
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 1,
    },
    {
      cue: PLACE_NAME,
      confirmations: [EMERGENCY_TRANSPORT],
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 0,
    },
    {
      cue: PLACE_NAME,
      minCount: 2,
      confirmations: [INPATIENT_STAY, EMERGENCY_TRANSPORT, MISSED_VISIT, ACUTE_ILLNESS],
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 1,
    },
  ],
};
