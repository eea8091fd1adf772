import { createSlot, splitWords } from './word-classes';

export type VitalName =
  'systolic' | 'diastolic' | 'pulse' | 'respirations' | 'oxygen' | 'temperature' | 'glucose';

interface VitalDefinition {
  displayName: string;
  /** Phrases that come before a reading. */
  labels: string[];
  /** Phrases that start with a reading and need no label. */
  unitPhrases: string[];
  /** A number outside this range is not a reading. Temperatures are °F. */
  range: [min: number, max: number];
}

export const VITALS: Record<VitalName, VitalDefinition> = {
  systolic: {
    displayName: 'blood pressure',
    labels: ['sbp|systolic', 'top number'],
    unitPhrases: ['#number systolic'],
    range: [50, 300],
  },
  diastolic: {
    displayName: 'blood pressure',
    labels: ['dbp|diastolic', 'bottom number'],
    unitPhrases: ['#number diastolic'],
    range: [20, 200],
  },
  pulse: {
    displayName: 'pulse',
    labels: [
      'hr|p|ap|pr|pulse|puls|apical|radial|heartrate|heartbeat|tachy*|brady*',
      'heart rate|beat|racing',
    ],
    unitPhrases: ['#number bpm|beats'],
    range: [20, 250],
  },
  respirations: {
    displayName: 'respiratory rate',
    labels: ['rr|r|resp|resps|respiration|respirations|tachypne*', 'respiratory|breathing rate'],
    unitPhrases: ['#number breaths per|a|/'],
    range: [4, 70],
  },
  oxygen: {
    displayName: 'oxygen saturation',
    labels: ['spo2|o2|02|pox|ox|sat|sats|satting|saturat*|desat*|oxygen|oximet*'],
    unitPhrases: ['#number % on? ra|room', '#number % on? #number l|lpm|liters'],
    range: [50, 100],
  },
  temperature: {
    displayName: 'temperature',
    labels: ['t|temp|tmax|temperature|tempature|fever|febrile|afebrile|thermometer'],
    unitPhrases: [
      '#number °|degrees? f|c|fahrenheit|celsius',
      '#number °? oral|orally|tympanic|temporal|axillary|fever',
    ],
    range: [88, 110],
  },
  glucose: {
    displayName: 'blood sugar',
    labels: [
      'bg|bs|bgl|bsl|fs|fsbs|fsbg|fsg|fbs|fbg|cbg|cgm|glu|gluc|glucose|glucometer|sugar|sugars|suger|accuche*|fingerstick|meter',
      'accu check|chek',
      'finger stick',
    ],
    unitPhrases: [],
    range: [15, 900],
  },
};

/** Phrases in which a label or a unit is not about a vital sign. */
export const VITAL_EXCEPTIONS = [
  'room|water|house|home|outside|bath|shower|fridge temp|temperature',
  'water|outside|thermostat|house|apartment .. #number °|degrees? f|c',
  '#number °|degrees? f outside|out|with|seen',

  'she|he|i|we|pt|and sat',
  '/ hr',
];

/** Words that may stand between a label and its reading: "sats were only like 84". */
export const LINKING_WORDS = new Set(
  splitWords(`
  : = - ( @ is was were are of at to it its and has been read reads reading readings said says showed
  shows checked check taken took level rate range ranged ranging running today this morning am now
  last night yesterday only like just about around approx still very real really up down high low elevated
  dropped dropping fell dipped rose spiked went came back in the on arrival initially oral orally
  tympanic temporal axillary fasting random resting rest sitting standing lying before after pre post
  breakfast lunch dinner supper bedtime irregular irregularly irreg regular weak thready rapid fast
  slow room air ra her his machine with`),
);

/** Phrases that end in a further reading of the vital sign that was last named. */
export const REPEAT_READINGS = [
  'dropped|dropping|drops|fell|dipped|down|up|rose|spiked|climbed|jumped|increased|decreased to #number',
  'recheck|rechecked|repeat|then|now was|:? #number',
];

/** Unlabelled readings in a customary order: the vital sign of each number in the phrase. */
export const READING_SEQUENCES: { phrase: string; vitals: VitalName[] }[] = [
  {
    phrase: '#number / #number ,|-? #number ,|-? #number',
    vitals: ['systolic', 'diastolic', 'pulse', 'respirations'],
  },
  {
    phrase: '#number / #number ,|-? #number ,|-? #number ,|-? #number ,|-? #number %',
    vitals: ['systolic', 'diastolic', 'pulse', 'respirations', 'temperature', 'oxygen'],
  },
  {
    phrase: '#number ,|- #number ,|- #number ,|-? #number / #number',
    vitals: ['temperature', 'pulse', 'respirations', 'systolic', 'diastolic'],
  },
];

/** A glucose meter shows HI or LO beyond its range. */
export const GLUCOSE_OUT_OF_RANGE = ['glucometer|meter|sugar|glucose|bg|bs|fsbs .. hi|lo'];

/** After a number, one of these shows that it is not a vital sign. */
export const OTHER_UNIT = createSlot(`
  l lpm liters mg mcg g ml cc oz unit units u lb lbs pounds kg cm mm ft feet steps min mins minutes
  sec seconds hours hrs day days weeks times x am pm th st nd rd yo years reps`);

/** Pairs such as 70/30 that are not this visit's blood pressure. */
export const BLOOD_PRESSURE_EXCEPTIONS = [
  '#number / #number mg|mcg|insulin|mix|units|inhaler|diskus|pen',
  'insulin|novolog|novolin|humulin|humalog|mix|advair|wixela|breo|symbicort|entresto|units of? #number / #number',
  'from|previously #number / #number',
  '#number / #number last|prior week|wk|visit|time',
  '<|>|≤|≥|under|below|above|than #number / #number',
];
