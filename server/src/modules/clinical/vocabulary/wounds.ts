import { createSignCountRules, type Concept } from './concept';
import { SHARED_RETRACTIONS } from './cues/shared';
import { createSlot, POSSESSIVE } from './word-classes';

const WOUND: Concept = {
  phrases: [
    createSlot(`
      wound wounds periwound ulcer ulcers incision incisional sore sores bedsore decub*
      laceration abrasion cut scrape scratch blister boil burn bite stitches sutures staples
      stump graft stoma site dressing bandage gauze packing cellulitis abscess dfu toe heel sites
      surgery surgical driveline exit drain lesion gash cuts scab tunnel* undermining amputation
      flap bedsores blisters wrap coccyx sacrum sacral tailbone suture staple exudate pus slough
      bka aka insertion scar peg picc pin pins ooz*
      sternotomy thoracotomy laparotomy nephrostomy gastrostomy trach port pocket fistula biopsy donor
      puncture opening crater tract eschar vac canister toenail ischial ischium trochanter edges margins`),
    'skin tear',
    'pressure injury',
    'cyst|hangnail|splinter|spot|lump|knot|bump',
    'skin around',
    'open area|spot|place',
    `place|spot|area|hole on ${POSSESSIVE}`,
    'g|j|feeding|suprapubic tube|catheter',
  ],
  exceptions: ['sore throat', 'refrigerator|sink|tub|shower|kitchen drain'],
  allowedModifiers: ['negated', 'hypothetical', 'unrealized', 'historical', 'habitual'],
};

const LIMB: Concept = {
  phrases: ['shin|calf|leg|foot|ankle|finger|thumb|hand|elbow|forearm|buttock'],
};

const DRAINAGE =
  'drainage|draining|discharge|exudate|drng|ooz*|leaking|stuff|gunk|goo|fluid|weeping|seeping|dripping|liquid|slime|goop|crud|matter|secretion*|pudding|mucus';
const OTHER_SOURCES = [
  'urine|urinary|sputum|phlegm|mucus|stool|breath|nasal|eye|eyes|bladder|sinus|tooth|trash|fridge .. foul|odor|smell*|purulent|green|yellow|cloudy|infection|infected',
  'foul|purulent|green|yellow|cloudy|smelly smelling? urine|sputum|phlegm|mucus|stool',
];

const DEFINITE_INFECTION_SIGN: Concept = {
  phrases: [
    'purulent|purulence|seropurulent|mucopurulent|pus|infected|cellulitis|abscess|malodor*|~fester|corruption|putrid',
    'signs|suspect*|possible|probable|likely|concern*|like|consistent of|for|with|an? infection',
    'foul|rotten|rancid|rank|stinks|stinky|stunk|smelly',
    'smell|smells|smelled|smelling .. bad|awful|terrible|horrible|funny|nasty|sour|off|strong|rank|sweet|rancid',
    'bad|strong|awful|terrible|nasty smell|odor',
    `green|greenish|cloudy|milky|creamy|thick|opaque|murky|turbid|cheesy ,? .. ${DRAINAGE}`,
    `${DRAINAGE} .. green|greenish|cloudy|milky|creamy|thick`,
    'red streak*|line|lines',
    'streaking',
    'culture|cx|swab .. positive|grew|growing',
    'signs of? infection .. present|noted|observed',
    'has|have|got|developed|developing|getting an? infection',
    'smell|smells|smelled|smelling like .. died|dead|death|rot*',
    'stink|stinking|stank|reeks|fetid|gangren*|suppurat*',
    'offensive|putrid|sour|sickly smell|odor',
    'redness|erythema .. spread*|advanc*|expand*',
    'redness|erythema ... beyond|past|outside .. mark*|line|outline*',
    'streak|streaks .. up',
    'new odor',
    '~turn|~go|~look septic',
    'running|discharging|oozing matter',
    'red|redness .. going|running|creeping|climbing|tracking|moving up',
    'smell|smelled ... from|across the door|doorway|hall|room',
    '~grow|growth|positive .. staph*|strep*|mrsa|mssa|pseudomonas|bacteria|coli',
  ],
  exceptions: [
    ...OTHER_SOURCES,
    'cellulitis|infection|abscess ,|is|has? now|fully|since|completely? resolved|resolving|cleared|healed|improving|improved',
    'infection control|prevention|precautions',
    'was infected .. now clean|healed|healing|closed',
    'foul mouth|mood|language|temper|weather|ball|play|humor',
    'computer|phone|plants|tree|roses .. infected',
    'signs of? infection .. reviewed|taught|discussed|report',
    'cellulitis|infection|abscess|pus ... is|has fully|completely? resolved|cleared|healed|gone',
  ],
};

const RECEDING_SIGNS = [
  'less|decreased|decreasing|reduced|minimal|mild|mildly|slight|slightly|trace|expected red|redness|erythema|swelling|swollen|edema|warmth|tender*',
  'redness|erythema|swelling|warmth is|has? decreas*|improv*|resolv*|less|down|gone|reced*',
];

const POSSIBLE_INFECTION_SIGNS: Concept[] = [
  {
    phrases: ['red|redder|redness|reddened|erythema*|inflamed|angry|fiery|crimson|scarlet'],
    exceptions: [
      ...RECEDING_SIGNS,
      'beefy|bed|base|%|stoma|pink is? red',
      'red ,|and? granul*|moist|tissue|blood|bed|base',
    ],
  },
  {
    phrases: ['hot|warm|warmer|warmth|heat'],
    exceptions: [
      ...RECEDING_SIGNS,
      'warm|hot ,|and|/|&? dry|water|compress*|pack|saline|soapy|tea|meal|shower|blanket|pink',
      'toes|feet|foot|fingers|extremities are|pink? warm',
      'room|house|apartment|weather|day|water is|was? too|very|so? hot|warm',
    ],
  },
  {
    phrases: [
      'swollen|swole|swelled|swelling|indurat*|puffy|puffed|edematous|boggy|fluctuan*|tense|taut|shiny|glossy|hardened',
    ],
    exceptions: RECEDING_SIGNS,
  },
  {
    phrases: [
      'oozing|oozy|weepy|sloughy|goop|goopy|gunky|nasty|green|greenish|dehisc*',
      `white|nasty|ugly|looking|yellow .. stuff|gunk|goo|water|matter`,
      'and|is leaking',
      `yellow|yellowish|tan|increased|increasing|more|copious|brown|gray .. ${DRAINAGE}`,
      `${DRAINAGE} .. yellow|yellowish`,
    ],
    exceptions: OTHER_SOURCES,
  },
  {
    phrases: [
      'spreading|throbbing|throbs|chills|fever|febrile|feverish|tender|tenderness|friable',
      'more|increased|increasing|worse pain|painful|tender*|sore',
    ],
    exceptions: RECEDING_SIGNS,
  },
  { phrases: ['odor|odour|smell|smells|smelled|smelling|offensive'], exceptions: OTHER_SOURCES },
];

export const WOUND_INFECTION: Concept = {
  phrases: [
    'wound|site|incision|incisional|skin infection',
    'cellulitis|abscess|pus',
    'infected looking',
    'erythema .. extend*|spread*|advanc*|expand*',
    '~look|~seem|~appear|~get .. infected',
  ],
  exceptions: DEFINITE_INFECTION_SIGN.exceptions,
  cueRules: [
    { cue: DEFINITE_INFECTION_SIGN, confirmations: [WOUND, LIMB], maxSentenceDistance: 2 },
    ...createSignCountRules({
      subject: WOUND,
      signs: POSSIBLE_INFECTION_SIGNS,
      minSignCount: 2,
      maxSentenceDistance: 2,
    }),
    ...createSignCountRules({
      signs: POSSIBLE_INFECTION_SIGNS,
      minSignCount: 3,
      maxSentenceDistance: 1,
    }),
  ],
  retractions: [
    ...SHARED_RETRACTIONS,
    'odor|smell .. home|room|house|apartment|kitchen is|was from|only|just',
  ],
};
