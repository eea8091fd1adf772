import type { Concept, CueRule } from '../concept';
import { ESCALATION } from '../documented-follow-up';
import {
  CLIENT_OBJECT,
  CLIENT_SUBJECT,
  COUNT,
  createSlot,
  FALL_SITE,
  FLOOR,
  OTHER_NOUN,
  POSSESSIVE,
  RECENT_TIME,
  REFLEXIVE,
  ROOM,
} from '../word-classes';
import { HEAD_CHECK, HELPED_UP, INJURY, INJURY_CHECK, RESCUE_CREW } from './fall-aftermath';
import { URGENT_RESPONSE } from './shared';

export const FELL = 'fell|fallen|tumbled|toppled|collapsed|keeled';

/** Objects and lab values fall too, so a subject that is not clearly the client needs confirming. */
const UNATTRIBUTED_FALL: Concept = {
  phrases: [FELL],
  exceptions: [
    `that|which ${FELL}`,
    'the|a|many|some|of fallen',
    `the|a|an ${OTHER_NOUN} ${FELL}`,
    `${FELL} off|out $`,
  ],
};

const FALL_CIRCUMSTANCE: Concept = {
  phrases: [
    `in|on|down|off|by|at the|her|his? ${FALL_SITE}|bedroom|toilet`,
    'out|off of? the|her|his? bed|chair|wheelchair',
    'while|getting|going|trying|reaching|walking|transferring',
    `${RECENT_TIME}|twice|again`,
    'last night',
    'this morning',
  ],
};

export const LOSS_OF_FOOTING: Concept = {
  phrases: [
    createSlot(`
      slipped slip slips slipping tripped tripping stumbled stumble fainted syncope syncopal
      buckled buckle thud thump crash crashed tangled overbalanced misstep misstepped misjudged
      skidded slid tipped pitched flipped overturned toppling tumbling`),
    'she|he|pt|and trip|trips|faint|slide',
    `lost|lose|loses|losing|loss of? ${POSSESSIVE}|the? balance|footing|grip|consciousness`,
    'leg|legs|knee|knees|hip|ankle|feet .. gave|give|gives|went|shot|flew out|way|weak',
    'leg|legs|knee|knees .. folded|quit|jelly',
    'passed|blacked|pass out',
    'leg|legs|knee|knees|hip let go',
    'leg|legs .. rubber*',
    'walker|rollator|chair .. got away',
    'came off .. stool|ladder|step|curb|bed|toilet|commode',
    'sit|sat ... missed',
    'chair|seat|step was not there',
    'on the way down',
    'ankle turned|rolled|twisted',
    `was|found .. on ${POSSESSIVE} knees`,
    'found ... foot|bottom of the bed|stairs|steps',
    `next thing ${CLIENT_SUBJECT} knew`,
    `pushed|pressed|hit|used ${POSSESSIVE}|the lifeline|pendant|alert|life`,
    'dizzy|woozy|lightheaded|wobbly ... and|then went|landed|hit|ended|dropped',
    `found|discovered|find ${CLIENT_OBJECT}? pt? beside|next|lying|laying|sprawled|crumpled|face|stuck|wedged`,
    'foot|feet|toe|walker|cane|slipper|shoe|heel|wheel .. caught|snagged|hooked',
    `caught|snagged|hooked ${POSSESSIVE}|a foot|toe|heel|slipper|shoe|walker|cane`,
    'missed|miss .. step|stair|curb|chair|seat|toilet|commode|bed|edge',
    'chair|wheelchair|w/c|rollator|walker|stool .. rolled|scooted|moved|broke',
    'heard .. bang|boom|noise|yell|holler*',
    `pulled|knocked|dragged ${CLIENT_OBJECT} right? down|over|off`,
    `${CLIENT_SUBJECT}|and|both|i just? went|goes|go down|over`,
    `tried to get up|out ... ${REFLEXIVE}|alone|own|without`,
    'board|bar|rail|railing|rack|handle|seat|bench|mat|rug|ladder|table|cane|cushion|sling|step|walker|stool .. ~shift|~break|~snap|~collapse|~slide|~skid|~wobble|~fold',
    'bar|rail|railing|rack|handle|seat|bench|cane|sling|step|chair .. ~pull|~give|~come out|way|loose|off',
    'foot|feet|heel|shoe .. sank|stuck|twisted|rolled',
    'brakes|brake .. unlocked|off|not',
    'froze|freezing in|at|mid|while',
  ],
  exceptions: [
    '#author also|just? slipped|tripped|stumbled|slid|buckled|went|tipped|flipped',
    `slipped|slip|slid on|off|into? ${POSSESSIVE}|the|a robe|shoes|socks|slippers|mind|gown|pillow|bedpan|board|sheet|sling`,
    'non|no|anti slip',
    `slid|slipped ${POSSESSIVE} feet|foot|arm|arms|hand`,
    'slide|sliding|transfer board ... slid',
    'breaker|alarm|tubing|cord|hair|sheets|dressing|wrap|bandage|belt|seatbelt|cannula|pouch|brace|cup|can|app|computer was|were|had|got|is? tripped|tangled|slipped|slid|buckled|tipped|crashed',
    'missed .. step of',
    'lifeline|pendant|alert .. test*',
    'cotton|foam tipped',
    `slipped|tripped|stumbled|buckled|balance|footing ... caught|steadied|held ${CLIENT_OBJECT}|${REFLEXIVE}|on|onto`,
    'slipped|tripped|stumbled|buckled|balance|footing ... but .. grabbed|recovered|caught',
    'slipped|tripped|stumbled|buckled|balance|footing ... not|no|without fall|falling',
    'found .. lying|laying in|on .. bed|couch|sofa|recliner',
    `went|go over ${POSSESSIVE}|the|how|what|it|all|signs|fall|safety|medication`,
    'went|go|goes down|over for|easy|well|from|with|#number',
    'went|go|goes over to',
    `went|go|goes down to|the the|${POSSESSIVE}? #number|dining|lobby|mailbox|store|laundry|hall|street|breakfast|lunch`,
    'slid|slide up',
    'slipped|tripped|stumbled|buckled|balance|footing ... stayed|remained|kept .. feet|up|upright|standing',
    'slipped me',
    'in|since|car|auto|motorcycle the|a? crash',
    'it|dressing|bandage|sock|wrap .. slid|slipped down',
    `slid ${CLIENT_OBJECT} up|over|across|back`,
    'shoe|slipper|sock|ring|glasses|mask|blanket slipped|slid off',
    'pushed|pressed ... accident|accidentally|mistake',
    'accidentally pushed|pressed|hit',
  ],
};

export const ON_THE_FLOOR: Concept = {
  phrases: [
    `on|onto|to|off|in|into|from|hit the? ${ROOM}? room? ${FLOOR}`,
    'on|onto the bath|floor mat',
    `then|met|kissed the ${FLOOR}`,
  ],
  exceptions: [
    `rugs|cords|clutter|water|urine|stain*|spill*|mop*|swept|vacuum*|clean*|pill|trash|clothes|boxes|things|tubing|bag|papers|newspapers|towel|towels|laundry|shoes|toys|mail|crumbs .. on|onto|to|off|from .. ${FLOOR}`,
    `walk|walks|walked|ambulat*|gait|steady|heels|feet .. on|to|off|in .. ${FLOOR}`,
  ],
};

const LANDING: Concept = {
  phrases: [
    'landed|sprawled|crumpled',
    'landing on|in|hard|flat|against',
    'went|came|go down $',
    'slid|bounced|bumped down',
    'sat|plopped|came|went down hard',
    `on|onto|to ${POSSESSIVE}|both knees|butt|bottom|rear|backside|behind|face`,
    'ended|wound up on|in|sitting|lying|laying',
    `flat on ${POSSESSIVE} back|face`,
    '~come|~go down on|onto|against|between|beside|backward*',
    '~go flying|sprawling',
    'in a heap',
    '~hit|~strike|~crash|~slam into|against? the counter|wall|dresser|table|tub|sink|nightstand|doorframe|door|railing|radiator|cabinet|toilet|stove|corner',
  ],
};

const DESCENT: Concept = {
  phrases: [
    ...LANDING.phrases,
    'sank|slumped|plopped|crawl*|scooted',
    'woke up',
    'came to|down',
    'went|sat|got|lowered|eased .. down',
    `found|find|finds|discovered|saw|see ${CLIENT_OBJECT}`,
    `${CLIENT_SUBJECT} .. lying|laying|lay|laid|stuck|sitting|seated|curled|down|spent|slept`,
    'all fours',
    '~wake|awoke',
  ],
};

const FALL_WORD: Concept = { phrases: ['fall|falls|falling|tumble|spill'] };

export const DOWNWARD_MOTION: Concept = {
  phrases: [
    `~go|~come|~sit|~slide|~sink|~drop|~take|~bring|~pull|~knock|~ease|~let|~lower|~tip|~roll|~pitch ${CLIENT_OBJECT}? right|straight|all? down|over|off|backward|backwards|sideways|forward|flying`,
    'been|lay|laid|lying|laying|stuck down|there',
    'was|is down',
    'lying|laying|sitting|wedged|stuck|heap .. beside|between|next|behind|under|against|bottom|front',
    `lying|laying|lay|laid|stuck|down|heap in|on|by|at|across .. ${FALL_SITE}`,
    `down for .. ${COUNT}|an|a hour|hours|hrs|minutes|min`,
    'down all night|day|morning',
    `onto the ${ROOM}? ${FLOOR}`,
    '~crash|~flop|~plop|~slam down|into|onto|against|between',
    '~look up at',
    '~look|~stare at the ceiling|underside',
    '~roll|~slide|~bounce to the bottom',
  ],
  exceptions: [...(LOSS_OF_FOOTING.exceptions ?? []), '~take|~drop off', '~come|~bring over'],
};

const HAZARD: Concept = {
  phrases: [
    'ice|icy|slippery|slick|curb|ladder|stepstool|threshold|cord|leash|hose|rug|step|steps|stairs|puddle|dark',
    `without ${POSSESSIVE}|the|a? walker|cane|rollator`,
    '~reach|~bend|~lean|~climb|~hurry|~rush for|over|to|on|up|down',
    'getting|climbing|stepping out|off|up|in|into',
    'dizzy|lightheaded|woozy|unlocked',
  ],
};

export const RECOVERY: Concept = {
  phrases: [
    `~catch|~steady|~right ${REFLEXIVE}`,
    'not|never|no|without actually? ~fall $',
    'not|never actually? ~fall',
    'not|never ~go|~touch|~hit|~reach|~contact the? down|floor|ground',
    `~stay|~remain|~keep ${CLIENT_OBJECT}? upright|standing`,
    `~stay|~remain|~keep ${CLIENT_OBJECT}? on? ${POSSESSIVE} feet`,
    `~regain|~recover|~keep ${POSSESSIVE}? balance|footing`,
    'near miss|fall',
    `was only|just the|a|${POSSESSIVE}`,
  ],
  exceptions: ['~try|unable|~fail to catch|steady|stay|keep|regain'],
};

const AFTERMATH = [HELPED_UP, INJURY, INJURY_CHECK];

export const FALL_CUE_RULES: CueRule[] = [
  {
    cue: UNATTRIBUTED_FALL,
    confirmations: [FALL_CIRCUMSTANCE, LOSS_OF_FOOTING],
    maxSentenceDistance: 0,
  },
  {
    cue: UNATTRIBUTED_FALL,
    confirmations: [...AFTERMATH, URGENT_RESPONSE],
    maxSentenceDistance: 1,
  },
  {
    cue: LOSS_OF_FOOTING,
    confirmations: [ON_THE_FLOOR, LANDING, ...AFTERMATH, ESCALATION],
    contradictions: [RECOVERY],
    maxSentenceDistance: 2,
  },
  {
    cue: LOSS_OF_FOOTING,
    confirmations: [DOWNWARD_MOTION],
    contradictions: [RECOVERY],
    maxSentenceDistance: 0,
  },
  { cue: ON_THE_FLOOR, confirmations: [DESCENT, DOWNWARD_MOTION], maxSentenceDistance: 0 },
  {
    cue: ON_THE_FLOOR,
    confirmations: [...AFTERMATH, ESCALATION, RESCUE_CREW],
    maxSentenceDistance: 2,
  },
  {
    cue: LANDING,
    confirmations: [...AFTERMATH, HAZARD],
    contradictions: [RECOVERY],
    maxSentenceDistance: 1,
  },
  {
    cue: FALL_WORD,
    confirmations: [...AFTERMATH, LOSS_OF_FOOTING, ON_THE_FLOOR],
    maxSentenceDistance: 1,
  },
  { cue: HELPED_UP, confirmations: [HEAD_CHECK, RESCUE_CREW], maxSentenceDistance: 1 },
  {
    cue: DOWNWARD_MOTION,
    confirmations: [...AFTERMATH, HAZARD, URGENT_RESPONSE, DOWNWARD_MOTION],
    minCount: 2,
    contradictions: [RECOVERY],
    maxSentenceDistance: 1,
  },
  {
    cue: HELPED_UP,
    confirmations: [INJURY, INJURY_CHECK, HAZARD, URGENT_RESPONSE],
    minCount: 2,
    contradictions: [RECOVERY],
    maxSentenceDistance: 1,
  },
];
