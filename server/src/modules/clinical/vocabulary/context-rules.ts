import {
  CLIENT_OBJECT,
  CLIENT_SUBJECT,
  CONTRAST_WORD,
  createSlot,
  MONTH,
  OTHER_PERSON,
  OTHER_PERSON_POSSESSIVE,
  POSSESSIVE,
  RECENT_TIME,
  REPORTING_VERB,
  YEAR,
} from './word-classes';

/** `habitual` is the client's usual state, as in "confused at baseline". */
export type Modifier = 'negated' | 'hypothetical' | 'historical' | 'habitual' | 'otherPerson';

export interface ContextRule {
  modifier: Modifier;
  direction: 'forward' | 'backward';
  /** The most tokens that a trigger modifies. It bounds the scope in text without punctuation. */
  maxLength: number;
  triggers: string[];
  /** Phrases that contain a trigger without being one. */
  pseudoTriggers: string[];
  terminators: string[];
}

const FINITE_VERB = createSlot(`
  is was has had fell slipped tripped slid found took takes went got ran forgot sent taken keeps
  feels felt looks seems wants wishes thinks did does can could`);

const VITAL_READING = 'bp|hr|rr|pulse|temp|t|spo2|sat|bg|fsbs :? #number';

const NEW_STATEMENT = [
  CONTRAST_WORD,
  `${CLIENT_SUBJECT}|i|they also|just|still? ${FINITE_VERB}|${REPORTING_VERB}`,
  `${OTHER_PERSON} ${REPORTING_VERB}|found`,
  'on|upon arrival',
];

const PRESENT_TIME = [
  RECENT_TIME,
  'this morning|am|pm|afternoon|evening|week|weekend|visit',
  'last night|evening',
  'again|new|newly|another',
];

const NOT_AS_USUAL = [
  `not|than|from|off|below|unlike|beyond|vs at|like? ${POSSESSIVE}|the? baseline|usual|normal`,
  'acute on chronic',
];

export const CONTEXT_RULES: ContextRule[] = [
  // A negated noun starts a list: "denies chest pain, SOB or falls".
  {
    modifier: 'negated',
    direction: 'forward',
    maxLength: 18,
    triggers: [
      'no|without|denies|denied|deny|denying|neither|nor|zero|neg|nothing',
      'negative for',
      'free|absence of|from',
      '( - )',
    ],
    pseudoTriggers: [
      'no one|longer|answer|relief|better|improvement|reason|idea|food|heat|help',
      `without using? ${POSSESSIVE}|the|a? walker|cane|help|assist*|oxygen|o2|relief|warning|food`,
      ': no|denies|denied|neg $',
    ],
    terminators: [
      `${CONTRAST_WORD}|${CLIENT_SUBJECT}|i|${FINITE_VERB}|${OTHER_PERSON}`,
      'says|said|states|stated|reports|complains|complained|admits|endorses|told',
      'after|when|while|so|from|just|only|still|now|yet|very|positive|+',
      ', and|with|newly|moderate|large|copious|thick|severe|more',
      'and now|also|the',
      'due to',
      'out of medication|pill',
      VITAL_READING,
    ],
  },
  // A negated verb ends with its clause: "did not fall or hit her head".
  {
    modifier: 'negated',
    direction: 'forward',
    maxLength: 8,
    triggers: [
      'not|never|non',
      'no longer',
      `denies|denied that? ${CLIENT_SUBJECT}`,
      'no reports|complains of',
      'refused|refuses|declined|declines to? go|transport*|er|ed|ems|911|ambulance',
      '[ ]',
      '☐',
    ],
    pseudoTriggers: ['not only|sure|know|remember|relieved|tell|report|mention|witnessed'],
    terminators: [
      `,|and|so|when|after|since|while|from|with|[|☒|☑|${CONTRAST_WORD}|${CLIENT_SUBJECT}|i`,
      `${REPORTING_VERB}|keeps|thinks|found`,
      'due to',
    ],
  },
  // The answer follows its question: "Falls since last visit: none".
  {
    modifier: 'negated',
    direction: 'backward',
    maxLength: 7,
    triggers: [
      'no|n|none|denied|denies|absent|negative|neg|n/a $',
      'none|not noted|reported|present|observed|seen|voiced|suspected|identified|needed|indicated',
      ':|- none',
      'denied by',
      ':|= 0 $',
      ': _|[',
      ': $',
      'ruled out',
    ],
    pseudoTriggers: [': [ x'],
    terminators: [`,|and|with|asked|injury|injuries|loc|fracture|xray|ct|${CONTRAST_WORD}`],
  },
  {
    modifier: 'hypothetical',
    direction: 'forward',
    maxLength: 18,
    triggers: [
      'if|unless|whether|should',
      'in case|event',
      'in the event',
      'when|how to',
      'taught|instruct*|educated|reminded|told|knows .. to report|call|notify',
    ],
    pseudoTriggers: ['as if', 'sure|know|unclear|unknown if|whether'],
    terminators: [
      CONTRAST_WORD,
      `${CLIENT_SUBJECT}|${OTHER_PERSON} said|stated|reported`,
      'on|upon arrival',
    ],
  },
  // Teaching, warnings and standing orders.
  {
    modifier: 'hypothetical',
    direction: 'forward',
    maxLength: 28,
    triggers: [
      'taught|teach|teaching|educat*|instruct*|reinforc*|counsel*|warned|handout',
      'reviewed|discussed|explained|advised|covered|verbaliz*|listed|named|identified .. signs|when|what|how|risk*|warning|prevent*|reasons|zone*|flags',
      'went over',
      'watch*|monitor*|observe|assess*|screen*|look|check|checked|evaluated for',
      'call|notify|report|seek .. for|any|with',
      'to|will report',
      'asked about',
      'knows|understands to|that|the',
      'repeated|read back',
      'warning|danger signs',
      'signs to',
      'hold .. for',
      'parameters',
    ],
    pseudoTriggers: ['during|for|before|after .. teaching|education'],
    terminators: [
      ...NEW_STATEMENT,
      'after|since|following|found|noted|admits|reports|fell',
      VITAL_READING,
    ],
  },
  // Risks, fears, near misses and the purpose of a medication.
  {
    modifier: 'hypothetical',
    direction: 'forward',
    maxLength: 6,
    triggers: [
      'risk|potential|chance|fear|fearful|afraid|scared|worried|worries|nervous of|for|about|to',
      `afraid|scared|worried|fears that? ${CLIENT_SUBJECT} will|would|could`,
      'prevent*|avoid*|might|almost|nearly|near|goal|target',
      'keep|keeps|kept .. from',
      'could|can|may cause|lead|mean|indicate|need',
      `before ${CLIENT_SUBJECT}|it|they could?`,
      'prn|needed for',
      'prn',
      'so|never|not to',
    ],
    pseudoTriggers: [
      'might|may have|be',
      'near the|her|his|bed',
      'took|gave|given|used ... prn for?',
    ],
    terminators: [`,|and|after|since|when|${CONTRAST_WORD}`],
  },
  {
    modifier: 'historical',
    direction: 'forward',
    maxLength: 14,
    triggers: ['history', 'dx|diagnoses :|of', `in ${YEAR}`, 'years|yrs|months ago', 'last year'],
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
    ],
    pseudoTriggers: ['prior to', 'previous|prior night|day|evening|shift'],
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
    ],
    pseudoTriggers: NOT_AS_USUAL,
    terminators: [
      `${CONTRAST_WORD}|otherwise|vitals|weight|wt|medication|edema|wound|appetite|gait`,
    ],
  },
  // Another person as the subject. One who reports, finds or drives the client is not.
  {
    modifier: 'otherPerson',
    direction: 'forward',
    maxLength: 14,
    triggers: [
      OTHER_PERSON,
      OTHER_PERSON_POSSESSIVE,
      `${OTHER_PERSON} .. she|he herself|himself`,
      `${OTHER_PERSON} .. her|his own`,
      'tv|movie|news',
    ],
    pseudoTriggers: [
      `with|by|to|per|from|for|over|on|at|called|notified|told|walking ${POSSESSIVE}|the|a? ${OTHER_PERSON}|${OTHER_PERSON_POSSESSIVE}`,
      `${OTHER_PERSON} present|aware|notified|informed|left|died|passed|away`,
      'watching tv',
    ],
    terminators: [
      `${CLIENT_SUBJECT}|i|${REPORTING_VERB}|${CONTRAST_WORD}`,
      'found|finds|saw|heard|called|calls|thinks|notes|witnessed|concerned|worried|so',
      `took|drove|brought|taking|driving|take|sent|helped|got|picked|rushed ${CLIENT_OBJECT}`,
      VITAL_READING,
    ],
  },
];
