import { createSlot, type Concept } from './word-classes';

export const WOUND: Concept = {
  phrases: [
    createSlot(`
      wound wounds periwound ulcer ulcers incision incisional sore sores bedsore decub* laceration
      abrasion cut scrape scratch blister boil burn bite stitches sutures staples stump graft stoma
      site dressing bandage gauze packing cellulitis abscess dfu toe heel`),
    'skin tear',
    'pressure injury',
    'open area|spot|place',
  ],
};

const DRAINAGE = 'drainage|draining|discharge|exudate|drng|ooz*|leaking|stuff|gunk|goo|fluid';
const OTHER_SOURCES = [
  'urine|urinary|sputum|phlegm|mucus|stool|breath|nasal|eye|eyes|bladder|sinus|tooth|trash|fridge .. foul|odor|smell*|purulent|green|yellow|cloudy|infection|infected',
  'foul|purulent|green|yellow|cloudy|smelly smelling? urine|sputum|phlegm|mucus|stool',
];

/** Any one of these near a wound raises the alert. */
export const DEFINITE_INFECTION_SIGN: Concept = {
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
  ],
  exceptions: [
    ...OTHER_SOURCES,
    'cellulitis|infection|abscess is|has? now? resolved|resolving|cleared|healed|improving|improved',
    'infection control|prevention|precautions',
    'signs of? infection .. reviewed|taught|discussed|report',
  ],
};

const RECEDING_SIGNS = [
  'less|decreased|decreasing|reduced|minimal|mild|slight|trace|expected red|redness|erythema|swelling|edema|warmth',
  'redness|erythema|swelling|warmth is|has? decreas*|improv*|resolv*|less|down|gone|reced*',
];

/** Signs from two of these groups near a wound raise the alert. */
export const POSSIBLE_INFECTION_SIGNS: Concept[] = [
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
    phrases: ['swollen|swelling|indurat*|puffy|edematous|boggy|fluctuan*'],
    exceptions: RECEDING_SIGNS,
  },
  {
    phrases: [
      'odor|smell|smells|oozing',
      `yellow|yellowish|tan|increased|more|copious .. ${DRAINAGE}`,
      `${DRAINAGE} .. yellow|yellowish`,
    ],
    exceptions: OTHER_SOURCES,
  },
];
