import type { ContextRule } from './context-rule';
import {
  CONTRAST_WORD,
  MONTH,
  POSSESSIVE,
  RECENT_TIME,
  REPORTING_VERB,
  VITAL_READING,
  YEAR,
} from './word-classes';

const PRESENT_TIME = [
  RECENT_TIME,
  'this morning|am|pm|afternoon|evening|week|weekend|visit',
  'last night|evening',
  'again|new|newly|another',
];

const NOT_AS_USUAL = [
  `not|than|from|off|below|unlike|beyond|vs at|like? ${POSSESSIVE}|the? baseline|usual|normal`,
  'acute on chronic',
  `not ${POSSESSIVE} norm`,
];

export const TIME_RULES: ContextRule[] = [
  {
    modifier: 'historical',
    direction: 'forward',
    maxLength: 20,
    triggers: [
      'history',
      'about when she|he',
      'about the time',
      'reminisc*',
      `back in ${MONTH}`,
      'dx|diagnoses :|of',
      `in ${YEAR}`,
      'years|yrs|months ago',
      'last year',
    ],
    pseudoTriggers: ['day|days|hour|hours|hr history'],
    terminators: [
      ...PRESENT_TIME,
      `${CONTRAST_WORD}|${REPORTING_VERB}|found|presents|seen`,
      ...PRESENT_TIME.map((time) => `fell|fall|had|has|was ... ${time}`),
      VITAL_READING,
    ],
  },
  {
    modifier: 'historical',
    direction: 'forward',
    maxLength: 4,
    triggers: [
      's/p|prior|previous|previously|remote|former|resolved',
      'status post',
      'used to',
      'recover* from',
      'residual',
      `since ${POSSESSIVE} last|old`,
      'completed|finished ... antibiotic*|abx|treatment|course for',
    ],
    pseudoTriggers: [
      'prior to',
      'previous|prior night|day|evening|shift',
      'today|visit|seen|assessed s/p fall',
    ],
    terminators: [',|and|but', ...PRESENT_TIME, ...PRESENT_TIME.map((time) => `fall .. ${time}`)],
  },
  {
    modifier: 'historical',
    direction: 'backward',
    maxLength: 10,
    triggers: [
      `in|of|from|(|/|${MONTH} ${YEAR}`,
      'year|years|yr|yrs|month|months|mos|weeks|wks|decades|long ago',
      'long time ago',
      `last year|yr|month|spring|summer|winter|${MONTH}`,
      `in ${MONTH}`,
      'in the past $',
      'as a child|girl|boy|kid|teen*|young',
      'was young|younger',
      'has|have fully|since|completely? cleared',
      'in the? war|army|navy|service|vietnam|korea',
      `in the|${POSSESSIVE} twenties|thirties|forties|fifties|sixties`,
      `during the ${MONTH}`,
      'last cert*|episode period',
      `before .. surgery|stent|bypass|operation|transplant`,
    ],
    pseudoTriggers: [`${YEAR} ml|cc|mg|units|calories`],
    terminators: [`,|since|like|than|started|placed|expired|${CONTRAST_WORD}`, ...PRESENT_TIME],
  },
  {
    modifier: 'habitual',
    direction: 'forward',
    maxLength: 5,
    triggers: [
      'baseline|usual|usually|normally|chronic|chronically|pleasantly|always|known|longstanding',
      'remains|remain pleasantly|mildly',
    ],
    pseudoTriggers: NOT_AS_USUAL,
    terminators: [`,|more|worse|increas*|worsen*|${CONTRAST_WORD}`, ...PRESENT_TIME],
  },
  {
    modifier: 'habitual',
    direction: 'backward',
    maxLength: 12,
    triggers: [
      `at|per|is|as|like|with ${POSSESSIVE}? baseline|usual|always`,
      `${POSSESSIVE} normal|norm|usual|baseline $`,
      '( baseline|chronic )',
      'normal|typical|usual for her|him|pt',
      'unchanged',
      'no change|worse|different from|than',
      'nothing|not new',
      'no acute|new? change|changes $',
      'due to .. dementia|alzheimer*',
      'same as always|usual|before|ever',
      'as|like she|he usually|always|often? is|does|gets',
      'for years',
      'from .. old cva|stroke',
    ],
    pseudoTriggers: NOT_AS_USUAL,
    terminators: [
      `${CONTRAST_WORD}|otherwise|vitals|weight|wt|medication|edema|wound|appetite|gait`,
    ],
  },
];
