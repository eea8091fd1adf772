import type { Concept, CueRule } from '../concept';
import { DRUG } from '../medications';
import {
  CLIENT_OBJECT,
  CLIENT_SUBJECT,
  CLINICIAN,
  COUNT,
  POSSESSIVE,
  WEEKDAY,
} from '../word-classes';
import { DOSING_PROBLEM, ORGANIZER, TOOK } from './dosing-problems';

const MEDICATION_WORD: Concept = {
  phrases: [
    DRUG,
    'morning|noon|evening|bedtime|night packet|packets|pouch|cup',
    'planner|organizer|dispenser|refill|refills|units|infusion|infusions',
    'blister|bubble pack|packs|card',
  ],
  exceptions: [
    'flu|covid|pneumonia shot|shots',
    'dry|red|rough|scaly patch|patches',
    'cough drops',
  ],
  allowedModifiers: ['negated'],
};

/** Wording that suggests a problem only together with other signs of one. */
export const DOSING_IRREGULARITY: Concept = {
  phrases: [
    'twice|again|extra|both|another|second|half|instead|only|none|still|out|~stop|quit|~refuse|leftover|old|without',
    'not|never|no ~have|~get|~give|~use|~want|~start|~fill',
  ],
  exceptions: DOSING_PROBLEM.exceptions,
};

export const REASON_FOR_PROBLEM: Concept = {
  phrases: [
    'cost|costs|copay|afford|price|insurance|authorization|forgot|forgetting|unaware',
    `~make ${CLIENT_OBJECT} .. sick|dizzy|pee|tired|sleepy|nauseous|nauseated|feel|go|urinate|cough|bruise`,
    'not .. ~realize|knowing|~believe|~trust',
    `${CLIENT_SUBJECT} thought|figured|decided|assumed`,
    `on ${POSSESSIVE} own`,
    'without telling|asking',
  ],
};

export const DEVIATION_FROM_ORDER: Concept = {
  phrases: [
    'order|label|bottle|list is|was|says|reads|said|calls',
    'supposed to',
    'ordered|prescribed once|twice|daily|bid|tid|dose|#number',
    'was|were discontinued|dcd',
  ],
};

export const ELAPSED_TIME: Concept = {
  phrases: [
    `for|x|in|past|last the? last|past|about|over? ${COUNT}|a days|nights|weeks|week|wks|mornings|month`,
    `since .. ${WEEKDAY}|yesterday|weekend|discharge|week`,
    'all|entire|whole|this past? week|weekend|month',
  ],
};

export const DISCLOSURE: Concept = {
  phrases: ['~admit|~confess|~discover|~realize|~reveal', '~turn out'],
};

export const TAKEN_AS_ORDERED: Concept = {
  phrases: [
    'as it|they should',
    'count|counts|box|planner .. ~agree|correct|accurate|right|~match|~reconcile',
    'no|none|not .. missed|skipped|gap|lapse|interruption',
    '~finish|~complete .. full|whole|entire|course',
    'ample|plenty|enough',
    'on time|schedule',
    'antibiotic|antibiotics|course|taper is|was? finished|completed|complete|done',
    'nothing was? omitted|missed|skipped',
    '~catch|~spot|~notice .. before',
    `as the|${POSSESSIVE}? ${CLINICIAN} advised|ordered|said|instructed|directed|told`,
    '~take|~use|given ... as ordered|prescribed|directed',
    'without fail',
    'as expected',
    `${DRUG} .. on hand`,
    'is|are|was correct|intended|intentional',
    '~follow .. exactly|correctly|faithfully',
    'new .. bottle|supply|refill .. delivered|arrived|here|ready',
    `intentionally|purposely .. ${CLINICIAN}`,
    '~take ... correctly|properly|faithfully',
    'not ~skip|~miss any',
    'as planned|scheduled|intended',
    'took them|it all',
    `stopped|held|increased|decreased|changed by|per ${CLINICIAN}|order|orders`,
    'empty|taken|given correctly',
    'in date',
    'all .. pill|medication|dose were|was? taken',
  ],
  exceptions: ['not|never|no .. ~take|~use|hand|enough|time|right|correct|~match|~agree|~finish'],
  allowedModifiers: ['negated'],
};

export const MEDICATION_CUE_RULES: CueRule[] = [
  {
    cue: {
      phrases: [
        `missed|missing|misses|skipped|skips|skipping .. day|days|night|nights|morning|mornings|evening|evenings|week|weekend|times|${WEEKDAY}`,
        'forgets|forgetting at|in|them|it|sometimes|often|most',
        'forgot|forgets|forgetting to take',
        'forgot|forgets them|it|sometimes? $',
        'never been? started|filled|picked|opened|arrived|came|delivered',
        'not been? filled|picked|refilled|delivered',
        `${TOOK} the? two|2|both together`,
        `${TOOK} ${COUNT} .. instead of`,
        `${TOOK} it|them all? twice|again`,
        `${TOOK} tomorrows|tonights|yesterdays`,
        `taken|took only? ${COUNT} of ${COUNT}`,
        `${COUNT} too many`,
        'not been? taking|taken|had it|them|any .. since|for|in|because',
        'has|have|had been out',
        `${WEEKDAY}|days|yesterdays .. still in|there|full`,
      ],
      exceptions: [
        'missed|missing|misses|skipped|skips|skipping .. church|work|school|visit|visits|appointment|therapy|dialysis|breakfast|lunch|dinner|meals|bath|shower|weights|weighing|exercises',
        'forgot|forgets|forgetting to take .. bp|pressure|weight|sugar|temp|walker|cane|trash|out|off',
        'been out of|to|in|on|with|walking|shopping',
        'twice a|per? day|daily',
        'still in bed|place|pain|pajamas',
        `still in the|${POSSESSIVE} hospital|bed|chair|recliner`,
      ],
    },
    confirmations: [
      {
        phrases: [`${DRUG}|${ORGANIZER}`],
      },
    ],
    maxSentenceDistance: 1,
  },
  {
    cue: DOSING_PROBLEM,
    confirmations: [MEDICATION_WORD],
    contradictions: [TAKEN_AS_ORDERED],
    maxSentenceDistance: 0,
  },
];
