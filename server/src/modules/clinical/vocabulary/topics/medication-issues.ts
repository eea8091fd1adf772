import { createSignCountRules, type Concept } from '../concept';
import { DOSING_PROBLEM } from '../cues/dosing-problems';
import {
  DEVIATION_FROM_ORDER,
  DISCLOSURE,
  DOSING_IRREGULARITY,
  ELAPSED_TIME,
  REASON_FOR_PROBLEM,
  TAKEN_AS_ORDERED,
} from '../cues/medication-issues';
import { REASSURANCE } from '../cues/shared';
import { ESCALATION } from '../documented-follow-up';
import { MEDICATION_ISSUE } from '../medication-issues';
import { DRUG } from '../medications';
import { createSlot, POSSESSIVE, YEAR } from '../word-classes';

const MEDICATION_TERM: Concept = {
  phrases: [
    `${DRUG}|planner|organizer|dispenser|compartment|compartments|slot|slots|refill|refills|mar|puffer|nebulizer|syringes`,
    'blister|bubble pack|packs|card',
  ],
  exceptions: [
    'flu|covid|pneumonia|shingles shot|shots',
    'dry|red|rough|scaly|bald|tender|tomato|ice|itchy patch|patches',
    'cough drops',
    'my|agency|work own? .. pill|medication',
  ],
  allowedModifiers: ['negated'],
};

const OMISSION_WORD: Concept = {
  phrases: [
    createSlot(`
      none nothing ~skip ~forget ~stop quit ~refuse empty blanks blank unopened untouched sealed
      behind gap lapse unprotected withdrawal missed missing`),
    '~run|is|was|been|are out|short|low',
    'swore|sworn|been|went|is off',
    'not|never|no been? ~take|~give|~get|~have|~do|~use|~start|~fill|dose',
    'the last one|pill|dose',
    'is|are|was|were|still full',
    `without ${POSSESSIVE}|the|any|it|them`,
  ],
  exceptions: [
    'empty stomach',
    'short|out of breath|bed|town',
    'none observed|noted|now|seen|reported',
    'full of',
  ],
};

const EXCESS_WORD: Concept = {
  phrases: [
    createSlot(`
      twice again both ~double extra another second ~triple`),
    'two|2|three|3 times|rounds|sets|dose|different|kinds|bottles',
    'too many|much',
    'next days|mornings',
    'tomorrows|tonights',
  ],
  exceptions: [
    'twice|times a|per? day|daily|week|weekly',
    'both legs|feet|arms|eyes|hands|heels|ankles|knees|sides|ears',
    'due again',
  ],
};

const MIX_UP_WORD: Concept = {
  phrases: [
    createSlot(`
      instead wrong ~guess ~mix ~swap ~switch ~confuse thinking thought same different old
      crumbled powder cloudy`),
    'label is|says|reads|said',
    `${YEAR}`,
  ],
};

const EXPLANATIONS = [REASON_FOR_PROBLEM, DEVIATION_FROM_ORDER, DISCLOSURE];
const CONTRADICTIONS = [TAKEN_AS_ORDERED, REASSURANCE];

export const MEDICATION_TOPIC: Concept = {
  phrases: [],
  exceptions: MEDICATION_ISSUE.exceptions,
  retractions: MEDICATION_ISSUE.retractions,
  cueRules: [
    {
      cue: DOSING_PROBLEM,
      subject: MEDICATION_TERM,
      confirmations: [ELAPSED_TIME, ...EXPLANATIONS, ESCALATION, OMISSION_WORD, EXCESS_WORD],
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 1,
    },
    {
      cue: OMISSION_WORD,
      subject: MEDICATION_TERM,
      confirmations: [OMISSION_WORD, ELAPSED_TIME, ...EXPLANATIONS],
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 0,
    },
    {
      cue: EXCESS_WORD,
      subject: MEDICATION_TERM,
      confirmations: [MIX_UP_WORD, ...EXPLANATIONS],
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 0,
    },
    ...createSignCountRules({
      subject: MEDICATION_TERM,
      signs: [OMISSION_WORD, EXCESS_WORD, MIX_UP_WORD, DEVIATION_FROM_ORDER],
      supportingSigns: [DOSING_IRREGULARITY, ELAPSED_TIME, REASON_FOR_PROBLEM, DISCLOSURE],
      minSignCount: 3,
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 1,
    }),
  ],
};
