import { createSignCountRules, type Concept, type CueRule } from '../concept';
import { ESCALATION } from '../documented-follow-up';
import { DRUG } from '../medications';
import {
  CLIENT_OBJECT,
  CLIENT_SUBJECT,
  COUNT,
  createSlot,
  OTHER_PERSON,
  POSSESSIVE,
  REFLEXIVE,
  WEEKDAY,
} from '../word-classes';
import {
  CARETAKER,
  CONCEALMENT,
  CONFLICT,
  CONTROL,
  FEAR,
  GOOD_RELATIONSHIP,
  HOSTILITY,
  NO_CONSENT,
  PROTECTIVE_REPORT,
} from './abuse';
import { ALARM } from './shared';

const ASSETS: Concept = {
  phrases: [
    createSlot(`
      money cash debit credit atm ebt bank savings account accounts pension jewelry ring rings
      checkbook funds ssi inheritance wallet deed loan mortgage dollars withdrawals charges
      beneficiary valuables proceeds rent furniture property`),
    'social security',
    `${POSSESSIVE}|ss|disability|va|blank|gift|monthly check|checks|card|cards`,
    'signs|~sign .. over|papers|house',
    `${POSSESSIVE}|new|the will $`,
    'power of attorney',
    'pin number',
    `${POSSESSIVE} pin`,
  ],
  allowedModifiers: ['negated'],
};

const FINANCIAL_LOSS: Concept = {
  phrases: [
    'money|cash|savings|check|checks|card|ring|rings|jewelry|dollars|it|all .. gone',
    'missing|stolen|overdrawn|~vanish|~disappear|drained|emptied|~pawn|~gamble|casino|unpaid|evict*|shutoff|scam*|bounced|foreclos*',
    '~clean|~wipe .. out',
    '~shut|~cut|~turn off',
    'no|nothing|not|never .. money|left|penny|dime|cent',
    'not|nothing .. pay|buy|afford|paid',
    `on|for ${REFLEXIVE}`,
    '~keep|~pocket the|it|most|all',
    `~sell|~spend ${POSSESSIVE}`,
  ],
};

export const UNMET_NEED: Concept = {
  phrases: [
    createSlot(`
      soiled soaked saturated filthy filth feces unfed unwashed unbathed starving hungry thirsty
      dehydrated emaciated malnourished matted caked roaches lice squalor reeked`),
    'no|without|nothing|any .. food|water|heat|eat|drink|meals|groceries|electricity|power',
    'not|never|nobody .. eaten|fed|changed|turned|bathed|washed|repositioned|toileted|moved',
    `not|never|no|nobody ~give|~bring|~get ${CLIENT_OBJECT}? .. supper|dinner|lunch|breakfast|food|water|meals|groceries`,
    'fridge|refrigerator|cupboards|cabinets|pantry .. empty|bare',
    'empty|bare fridge|refrigerator|cupboards|cabinets|pantry',
    'same .. brief|diaper|depends|clothes|gown|nightgown|pad|position',
    'dried|old|own stool|urine|poop|pee|bm|waste|mess|vomit',
    'only ... crackers|saltines|bread|cereal|chips ... since|days|weekend',
    'heat|power|water|electric* .. off',
    '~eat .. cat|dog|dogs|cats|pet food',
    '~eat .. scraps|garbage|trash',
  ],
  exceptions: [
    'soaked .. feet|gauze|dentures|dressing',
    'gauze|saline|dressing|dentures .. soaked|soiled|saturated',
    'no|without .. trouble|difficulty|problem|problems|coughing|choking .. food|water|meals',
  ],
};

const DEPENDENCE: Concept = {
  phrases: [
    'bedbound|bedridden|bedfast|helpless|paralyzed|quadripleg*|dementia',
    'not|unable to? .. transfer|walk|stand|move|reach|alone',
    'not|unable to? get up|out|to',
    '24 hour|hr|/',
    'total care',
    'out of reach',
    'no way to|of',
  ],
  allowedModifiers: ['hypothetical'],
};

const ABSENT_CARE: Concept = {
  phrases: [
    'nobody|noone .. ~come|been|~check|home|~help|there|~show',
    'no one .. ~come|been|~check|home|~help|there|~show',
    `~leave ${CLIENT_OBJECT}? home|all? alone|unattended|there|down|behind|outside|sitting|lying|laying`,
    `~leave ${CLIENT_OBJECT} in|on|by|with .. car|toilet|commode|floor|chair|nothing|no|${REFLEXIVE}`,
    `${OTHER_PERSON}|they .. ~leave|~go|away|off|out ... days|weekend|week|casino|vacation|cruise|trip|town|since|${WEEKDAY}`,
    `${OTHER_PERSON}|they .. not|never|no|stopped|quit .. ~come|been|~show|shown|~bother|~buy`,
    `${OTHER_PERSON} .. drunk|high|intoxicated|~ignore`,
    `${OTHER_PERSON} ... video games`,
    `${OTHER_PERSON} .. passed out`,
    `alone|${REFLEXIVE} for|since|all ${COUNT}|${WEEKDAY}|weekend|days|night|day`,
    'no|without .. coverage|backup|arrangements|supervision',
    `not ${POSSESSIVE} job|problem`,
    'too much trouble|work|bother',
    'can|could wait',
  ],
  exceptions: ['not|never ~leave', '^ nobody home $'],
};

export const WITHHOLDING: Concept = {
  phrases: [
    `~refuse|not|never to? ~buy|~give|hand|~provide|~bring|~feed|~change|~bathe|~clean|~turn|~fill|~help|~take ${CLIENT_OBJECT}|his|over|any`,
    '~withhold|~deprive',
    `~turn|~shut|~take off|away ${POSSESSIVE}|the oxygen|o2|heat|food|plate|water`,
    `unless|until ${CLIENT_SUBJECT} ~pay|~give|~sign|signs|~behave`,
    'paid|supposed to .. care|look|watch|stay|feed',
    'paid caregiver',
    `~refuse ... to take|bring|let|get|call .. dr|care|hospital|help|${CLIENT_OBJECT}`,
    `~give|~leave ${CLIENT_OBJECT} nothing|none`,
    'not ~give .. ~feed|feedings|food|fluids|water|meals',
    `~hide ${POSSESSIVE} ${DRUG}|food`,
    'not|no ~let me ~give|~feed|~change|~bathe',
    `~leave ${CLIENT_OBJECT} dirty|wet|soiled|hungry|naked`,
    `quit|stopped .. feeding|changing|bathing|turning ${CLIENT_OBJECT}`,
  ],
};

const POOR_CONDITIONS: Concept = {
  phrases: [
    createSlot(`
      unheated freezing sweltering infested rats bedbugs flies rotting rotten spoiled moldy
      bucket`),
    'bare|dirty|wet|stained mattress',
    'kept|sleeps|lives .. in .. garage|basement|shed|closet|attic',
    '~lose|down #number lb|lbs|pounds',
    'new|untreated .. ulcer|ulcers|bedsore|bedsores|sores',
  ],
};

const CARE_COVERAGE: Concept = {
  phrases: [
    `${OTHER_PERSON}|aide is|will|was be? ~stay|~cover|filling`,
    'respite|coverage|backup is|was? arranged|scheduled|set',
  ],
};

export const NEGLECT_CUE_RULES: CueRule[] = [
  {
    cue: ASSETS,
    subject: CARETAKER,
    confirmations: [
      NO_CONSENT,
      FINANCIAL_LOSS,
      FEAR,
      CONCEALMENT,
      UNMET_NEED,
      WITHHOLDING,
      HOSTILITY,
      PROTECTIVE_REPORT,
    ],
    contradictions: [GOOD_RELATIONSHIP],
    maxSentenceDistance: 1,
  },
  {
    cue: ABSENT_CARE,
    confirmations: [UNMET_NEED, DEPENDENCE],
    contradictions: [CARE_COVERAGE],
    maxSentenceDistance: 2,
  },
  ...createSignCountRules({
    subject: CARETAKER,
    signs: [UNMET_NEED, ABSENT_CARE, WITHHOLDING, POOR_CONDITIONS],
    supportingSigns: [CONTROL, HOSTILITY, CONFLICT, CONCEALMENT, PROTECTIVE_REPORT],
    minSignCount: 2,
    contradictions: [GOOD_RELATIONSHIP],
    maxSentenceDistance: 1,
  }),
  {
    cue: UNMET_NEED,
    subject: CARETAKER,
    confirmations: [ESCALATION, ALARM, UNMET_NEED, DEPENDENCE, FEAR],
    minCount: 2,
    maxSentenceDistance: 1,
  },
];
