import type { Concept } from './concept';
import { createSlot, POSSESSIVE } from './word-classes';

const WOUND: Concept = {
  phrases: [
    createSlot(`
      wound wounds periwound ulcer ulcers incision incisional sore sores bedsore decub*
      laceration abrasion cut scrape scratch blister boil burn bite stitches sutures staples
      stump graft stoma site dressing bandage gauze packing cellulitis abscess dfu toe heel sites
      surgery surgical driveline exit drain lesion gash cuts scab tunnel* undermining amputation
      flap bedsores blisters wrap coccyx sacrum sacral tailbone suture staple exudate pus slough
      bka aka insertion scar peg picc pin pins ooz*`),
    'skin tear',
    'pressure injury',
    'open area|spot|place',
    `place|spot|area|hole on ${POSSESSIVE}`,
  ],
  exceptions: ['sore throat'],
  allowedModifiers: ['negated', 'hypothetical', 'historical', 'habitual'],
};

const DRAINAGE =
  'drainage|draining|discharge|exudate|drng|ooz*|leaking|stuff|gunk|goo|fluid|weeping|seeping|liquid';
const OTHER_SOURCES = [
  'urine|urinary|sputum|phlegm|mucus|stool|breath|nasal|eye|eyes|bladder|sinus|tooth|trash|fridge .. foul|odor|smell*|purulent|green|yellow|cloudy|infection|infected',
  'foul|purulent|green|yellow|cloudy|smelly smelling? urine|sputum|phlegm|mucus|stool',
];

const DEFINITE_INFECTION_SIGN: Concept = {
  phrases: [
    'purulent|purulence|seropurulent|mucopurulent|pus|infected|cellulitis|abscess|malodor*|festering|putrid',
    'wound|site|incision|incisional|skin infection',
    'signs|suspect*|possible|probable|likely|concern*|like|consistent of|for|with|an? infection',
    'foul|rotten|stinks|stinky|stunk|smelly',
    'smell|smells|smelled|smelling .. bad|awful|terrible|horrible|funny|nasty',
    'bad|strong|awful|terrible|nasty smell|odor',
    `green|greenish|cloudy|milky|creamy|thick .. ${DRAINAGE}`,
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
    'red|redness .. going|running|creeping|climbing|tracking|moving up',
    'smell|smelled ... from|across the door|doorway|hall|room',
  ],
  exceptions: [
    ...OTHER_SOURCES,
    'cellulitis|infection|abscess is|has? now? resolved|resolving|cleared|healed|improving|improved',
    'infection control|prevention|precautions',
    'signs of? infection .. reviewed|taught|discussed|report',
  ],
};

const RECEDING_SIGNS = [
  'less|decreased|decreasing|reduced|minimal|mild|mildly|slight|slightly|trace|expected red|redness|erythema|swelling|swollen|edema|warmth|tender*',
  'redness|erythema|swelling|warmth is|has? decreas*|improv*|resolv*|less|down|gone|reced*',
];

const POSSIBLE_INFECTION_SIGNS: Concept[] = [
  {
    phrases: ['red|redder|redness|reddened|erythema*|inflamed|angry'],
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
    ],
  },
  {
    phrases: ['swollen|swole|swelled|swelling|indurat*|puffy|edematous|boggy|fluctuan*'],
    exceptions: RECEDING_SIGNS,
  },
  {
    phrases: [
      'oozing|oozy|weepy|goop|goopy|gunky|nasty|green|greenish|dehisc*',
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
  { phrases: ['odor|odour|smell|smells|smelled|smelling'], exceptions: OTHER_SOURCES },
];

export const WOUND_INFECTION: Concept = {
  phrases: [],
  cueRules: [
    { cue: DEFINITE_INFECTION_SIGN, confirmations: [WOUND], maxSentenceDistance: 2 },
    { cue: WOUND, confirmations: POSSIBLE_INFECTION_SIGNS, minCount: 2, maxSentenceDistance: 2 },
  ],
};
