import type { Concept } from './concept';
import { createRangeSlot, createSlot, LIMIT_SUFFIX, splitWords } from './word-classes';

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
    labels: [
      'sbp|systolic|bp',
      'blood pressure',
      'top number',
      'hypotensive|hypertensive to|at',
      'her|his pressure|tension',
    ],
    unitPhrases: ['#number systolic', '#number on top', '#number /|over p|palp*'],
    range: [50, 300],
  },
  diastolic: {
    displayName: 'blood pressure',
    labels: [
      'dbp|diastolic',
      'bottom number',
      'bottom|lower number|one on|of the|her|his? blood? pressure|bp',
      'lower number',
    ],
    unitPhrases: ['#number diastolic'],
    range: [20, 200],
  },
  pulse: {
    displayName: 'pulse',
    labels: [
      'hr|p|ap|pr|pulse|pulses|puls|apical|radial|heartrate|heartbeat|tachy*|brady*',
      'heart rate|rates|beat|racing|going|beating',
      'afib|fib|rvr|ventricular|rhythm ,? rate',
      'heart was|is|at just? racing|going|beating|pounding|running|doing|only?',
      'heart .. racing|pounding|beating',
      'heart one|number',
    ],
    unitPhrases: [
      '#number bpm|beats',
      '#number for|on the|her|his? pulse|heart $',
      '#number for the|her|his? pulse|heart',
      '#number of pulse',
    ],
    range: [20, 250],
  },
  respirations: {
    displayName: 'respiratory rate',
    labels: [
      'rr|r|resp|resps|respiration|respirations|tachypne*',
      'respiratory|breathing rate',
      'breathing|breaths',
      'resp|resps|respirations|breathing|~breathe .. labored|shallow|rapid|fast|hard|difficulty ,',
    ],
    unitPhrases: [
      '#number breaths|respirations per|a|/',
      '#number times per|a minute|min',
      '#number breaths|respirations in a|one full? minute|min',
    ],
    range: [4, 70],
  },
  oxygen: {
    displayName: 'oxygen saturation',
    labels: [
      'spo2|o2|02|pox|ox|sat|sats|satting|saturat*|desat*|oxygen|oximet*',
      'finger thing|clip|probe',
      'spo2|o2|ox|sat|sats|oxygen .. not .. above|over|past',
      'spo2|o2|sat|sats|oxygen on|at|@? #number l|lpm|liters',
      'finger|oxygen|o2 machine|meter|monitor|reader|gadget|number',
      'clip|probe|thing on .. finger',
      'hypoxi*|hypoxem*',
    ],
    unitPhrases: [
      '#number % on? ra|room',
      '#number % on? #number l|lpm|liters',
      '#number %? on|by|per the|her|his? oximet*|oxygen|o2|spo2',
      '#number %? on|by|per the|her|his? pulse ox',
      '#number % sat|sats|spo2|o2|saturation|oxygen',
      '#number on room air',
      '#number %? for the|her|his? oxygen|o2',
      '#number %? of oxygen|saturation',
    ],
    range: [50, 100],
  },
  temperature: {
    displayName: 'temperature',
    labels: [
      't|temp|tmax|temperature|tempature|fever|febrile|afebrile|thermometer',
      'temp|temperature|feverish|hot ,',
      'burning up ,?',
      't max',
      'felt|feels|looked warm|hot|feverish|flushed ... checked|took it? ,?',
      'spiked|spiking',
      'calentura|fiebre ,?',
      'hypothermi*|pyrexi*',
    ],
    unitPhrases: [
      '#number °|degrees? f|c|fahrenheit|celsius',
      '#number °|of? oral|temp|temperature|orally|tympanic|temporal|axillary|fever|rectal|forehead',
      '#number under the|her|his arm|tongue',
    ],
    range: [88, 110],
  },
  glucose: {
    displayName: 'blood sugar',
    labels: [
      'bg|bs|rbs|grbs|bgl|bsl|fs|fsbs|fsbg|fsg|fbs|fbg|cbg|cgm|glu|gluc|glucose|glucometer|sugar|sugars|suger|accuche*|fingerstick|meter',
      'accu check|chek',
      'finger stick',
      'dexcom|libre',
      'hypoglycemi*|hyperglycemi* ,?',
      'bg|bs|glucose|sugar|sugars was|were|been|running? over|above',
      'fasting|bedtime|hs|premeal|postprandial|lunch|breakfast|supper|dinner reading|readings|number|value',
      'fasting|fastings',
      'sensor',
    ],
    unitPhrases: [
      '#number on|by|per the|her|his|my? glucometer|meter|cgm|dexcom|libre|fingerstick',
      '#number fasting',
      '#number for the|her|his? blood? sugar',
      '#number today|now on|by|per the? glucometer|meter',
      '#number of sugar|glucose',
    ],
    range: [15, 900],
  },
};

/** Phrases in which a label or a unit is not about a vital sign. */
export const VITAL_EXCEPTIONS = [
  'room|water|house|home|outside|bath|shower|fridge temp|temperature',
  'water|outside|thermostat|house|apartment .. #number °|degrees? f|c',
  '#number °|degrees? f outside|out|with|seen',

  'i|we sat',
  'temp|temperature in|of the? house|home|room|apartment|water|fridge',
  'glucose pill|gel',
  'she|he|pt|and sat up|down|in|on|with|about|around|back',
  '/ hr',
  'keep|maintain sat|sats|spo2|o2|bp|sbp|sugar|sugars|bg|hr',
  'cm|inches ,|and? r #number',
  'l #number ,|and? r #number',
  'admission|admitting|hospital|er|ed glucose|bg|sugar|temp|hr|pulse|sat|spo2',
  'temp|fever|pulse|hr|sat|sugar|glucose|bg was|of? #number %? last week|wk|visit',
  'no .. bg|bs|glucose|sugar|sugars over|above',
  'pulse|hr|rr|respirations .. #number in|for the|a? half|30|15',
  `t|temp|temperature|fever|pulse|hr|sat|spo2|bp|sugar|glucose|bg of? #number ${LIMIT_SUFFIX}`,
  'sugar free|cookie|cookies|bowl|packets',
  'typed|entered|wrote #number ... mistake|error',
  `^ ${createRangeSlot(18, 95)} f`,
];

/** Words that may stand between a label and its reading: "sats were only like 84". */
export const LINKING_WORDS = new Set(
  splitWords(`
  : = - ( @ is was were are of at to it its and has been read reads reading readings said says
  showed shows checked check taken took level rate range ranged ranging running today this
  morning am now last night yesterday only like just about around approx still very real really
  up down high low elevated dropped dropping fell dipped rose spiked went came back in the on
  arrival initially oral orally tympanic temporal axillary fasting random resting rest sitting
  standing lying before after pre post breakfast lunch dinner supper bedtime irregular
  irregularly irreg regular weak thready rapid fast slow room air ra her his machine with per log
  my meter monitor cuff finger thing number got get measured registered found noted be as all way
  hovering stayed staying remains remained between then when i a left right l arm manual manually
  evening afternoon overnight earlier afib say show rechecked recheck repeat result racing
  pounding mid upper lower reached hit peaked peak ) radial apical nc from improved decreased
  increased counted count counts flashed showing saying displayed sank slid plunged shot climbed
  jumped stuck kept coming give gave gives she he lows highs nadir for times both each too much
  walking ambulation ambulating exertion activity clip`),
);

/** After one of these labels, a few other words may precede the reading: "sugar bottomed out at 48". */
export const UNAMBIGUOUS_LABELS = new Set(
  splitWords(
    'pulse spo2 o2 sats saturation temp temperature thermometer glucose glucometer sugar sugars bg fsbs dexcom libre cgm',
  ),
);

/** Phrases that contain a further reading of the vital sign that was last named. */
export const REPEAT_READINGS = [
  'dropped|dropping|drops|fell|dipped|down|up|rose|spiked|climbed|jumped|increased|decreased to #number',
  'recheck|rechecked|repeat|then|now was|:? #number',
  '% .. ,|and|but #number % with|after|during|while|walking|off|when',
  'as low|high as #number',
  'low|lows|high|highs|lowest|highest|peak|nadir|max|one|another|except|but|once of|was|at|a|for|reading? of|a? #number',
  'again|later|time|hand|finger .. #number',
  'sank|slid|plunged|shot|went|falls|falling|dips|dipping|desat*|rising|climbing|slowed|slowing to|into the? low|mid|high? #number',
];

/** Unlabelled readings in a customary order: the vital sign of each number in the phrase. */
export const READING_SEQUENCES: { phrases: string[]; vitals: VitalName[] }[] = [
  {
    phrases: ['tpr :? #number ,|-|/? #number ,|-|/? #number'],
    vitals: ['temperature', 'pulse', 'respirations'],
  },
  {
    phrases: ['#number / #number ,|-? #number ,|-? #number'],
    vitals: ['systolic', 'diastolic', 'pulse', 'respirations'],
  },
  {
    phrases: ['#number / #number ,|-? #number ,|-? #number ,|-? #number ,|-? #number %'],
    vitals: ['systolic', 'diastolic', 'pulse', 'respirations', 'temperature', 'oxygen'],
  },
  {
    phrases: ['#number ,|- #number ,|- #number ,|-? #number / #number'],
    vitals: ['temperature', 'pulse', 'respirations', 'systolic', 'diastolic'],
  },
];

/** A glucose meter shows HI or LO beyond its range. */
export const GLUCOSE_OUT_OF_RANGE: Concept = {
  phrases: ['glucometer|meter|sugar|glucose|bg|bs|fsbs .. hi|lo'],
};

/** After a number, one of these shows that it is not a vital sign. */
export const OTHER_UNIT = createSlot(`
  l lpm liters mg mcg g ml cc oz unit units u lb lbs pounds kg cm mm ft foot feet steps min mins
  minutes sec seconds hours hrs day days weeks times am pm th st nd rd yo years reps dollars toe
  toes finger strips lancets meter oximeter oximetry ox respirations resps apical rate heartbeat
  fingerstick stick clip probe fever systolic sbp diastolic bs fbs cbg accucheck suger racing
  pounding beating calories kcal grams carbs cents miles sensor`);

/** Pairs such as 70/30 that are not this visit's blood pressure. */
export const BLOOD_PRESSURE_EXCEPTIONS = [
  '#number / #number mg|mcg|insulin|mix|units|inhaler|diskus|pen',
  'insulin|novolog|novolin|humulin|humalog|mix|advair|wixela|breo|symbicort|entresto|units of? #number / #number',
  'from #number / #number $',
  'from #number / #number last|on|at|in|yesterday',
  'previously #number / #number',
  'last|prior|previous week|wk|visit .. #number / #number',
  '#number / #number last|prior week|wk|visit|time',
  '<|>|≤|≥|under|below|above|than #number / #number',
  '#number / #number in|at the? hospital|discharge|admission|soc',
  'of|her|his|the|drew|gave|takes 70|75 / 30|25',
];

/** 90.0 through 109.9. */
export const BARE_TEMPERATURES = [
  Array.from({ length: 200 }, (_value, index) => (90 + index / 10).toFixed(1)).join('|'),
];

/** Unlabelled decimals that are not this visit's temperature. */
export const BARE_TEMPERATURE_EXCEPTIONS = [
  'wt|~weigh|~weight|scale|girth|station|radio ... #number',
  '#number %|fm',
  `#number ${LIMIT_SUFFIX}`,
  'from|than|over|above|under|below|>|< #number',
  '#number last|prior week|wk|visit|time',
];

/** At the start of a sentence, these continue the previous sentence's measurement. */
export const ANAPHORIC_READINGS = [
  '^ it|that|reading|result|number|machine|meter|screen|recheck|got|read|said|came|only|was .. #number',
  'the reading|result|number|machine|meter|screen .. #number',
  '^ #number %? $',
  '^ #number %? on|at',
];
