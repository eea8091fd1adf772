import type { Concept, CueRule } from '../concept';
import { ESCALATION } from '../documented-follow-up';
import {
  BODY_PART,
  CLIENT_OBJECT,
  CLIENT_SUBJECT,
  createSlot,
  FLOOR,
  POSSESSIVE,
  REFLEXIVE,
  ROOM,
} from '../word-classes';

const LOSS_OF_FOOTING: Concept = {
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
    'on the way down',
    'ankle .. turned|rolled|twisted',
    `was|found .. on ${POSSESSIVE} knees`,
    'found ... foot|bottom of the bed|stairs|steps',
    `next thing ${CLIENT_SUBJECT} knew`,
    `pushed|pressed|hit|used ${POSSESSIVE}|the lifeline|pendant|alert|life`,
    'dizzy|woozy|lightheaded|wobbly ... and|then went|landed|hit|ended|dropped',
    'found|discovered|find .. beside|next|lying|laying|sprawled|crumpled|face|stuck|wedged',
    'foot|feet|toe|walker|cane|slipper|shoe|heel|wheel .. caught|snagged|hooked',
    `caught|snagged|hooked ${POSSESSIVE}|a foot|toe|heel|slipper|shoe|walker|cane`,
    'missed|miss .. step|stair|curb|chair|seat|toilet|commode|bed|edge',
    'chair|wheelchair|w/c|rollator|walker|stool .. rolled|scooted|moved|broke',
    'heard .. bang|boom|noise|yell|holler*',
    `pulled|knocked|dragged ${CLIENT_OBJECT} right? down|over|off`,
    `${CLIENT_SUBJECT}|and|both|i just? went|goes|go down|over`,
    `tried to get up|out ... ${REFLEXIVE}|alone|own|without`,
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
  ],
};

const ON_THE_FLOOR: Concept = {
  phrases: [
    `on|onto|to|off|in|into|from|hit the? ${ROOM}? room? ${FLOOR}`,
    'on|onto the bath|floor mat',
    `then|met|kissed the ${FLOOR}`,
  ],
  exceptions: [
    `rugs|cords|clutter|water|urine|stain*|spill*|mop*|swept|vacuum*|clean*|pill|trash|clothes|boxes|things|tubing|bag|papers .. on|onto|to|off|from .. ${FLOOR}`,
    `walk|walks|walked|ambulat*|gait|steady|heels|feet .. on|to|off|in .. ${FLOOR}`,
  ],
};

const LANDING: Concept = {
  phrases: [
    'landed|landing|sprawled|crumpled',
    'went|came|go down $',
    'slid|bounced|bumped down',
    'sat|plopped|came|went down hard',
    `on|onto|to ${POSSESSIVE}|both knees|butt|bottom|rear|backside|behind|face`,
    'ended|wound up on|in|sitting|lying|laying',
    `flat on ${POSSESSIVE} back|face`,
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
  ],
};

const HELPED_UP: Concept = {
  phrases: [
    `not|unable|hour|hours|minutes to? get ${REFLEXIVE}? back? up`,
    `got|get|getting|picked|pick|lifted|lift|pulled|hoisted|haul|hauled|helped|help|assisted ${CLIENT_OBJECT}|${REFLEXIVE} back? up`,
    `got|get|getting|lifted|lift|helped|assisted .. back? to|on|onto ${POSSESSIVE} feet`,
    `get|lifted|lift|hoisted ${CLIENT_OBJECT} back`,
    'helped|assisted|lifted back? up',
    `got|put|helped ${CLIENT_OBJECT} back to|in|into`,
    `got back? up by|on ${REFLEXIVE}|${POSSESSIVE}`,
    'help|helped .. stand|get up',
  ],
};

const INJURY: Concept = {
  phrases: [
    `hit|hitting|struck|striking|bumped|banged|cracked|smacked|skinned|scraped|bruised|broke|cut|twisted|hurt|injured|split|gashed ${POSSESSIVE}|the|up|both? l|r|left|right? ${BODY_PART}`,
    'goose egg',
    'black eye',
    'scratched|banged|scraped|skinned|scuffed|bunged up',
    `${BODY_PART} is|was|looks|all .. purple|swollen|sore|bleeding|black`,
    'sore|swollen|bloody|bleeding|split tailbone|wrist|hip|elbow|lip|nose|head|ribs',
    'skin tear',
    'rug|carpet burn',
    'abrasion*|laceration*|bruis*|contusion*|hematoma|bump|lump|knot|gash|scrape|scrapes|sprain*|fractur*',
  ],
};

const HEAD_CHECK: Concept = {
  phrases: [
    `hit|hitting|strike|striking|struck|bump|bumped ${POSSESSIVE}|the? head`,
    'head strike|injury|trauma',
    'neuro check|checks',
  ],
  allowedModifiers: ['negated'],
};

const INJURY_CHECK: Concept = {
  phrases: [
    ...HEAD_CHECK.phrases,
    'injury|injuries|injured|uninjured|unhurt|loc',
    'not|nothing is|was|get? hurt|hurts|broken|broke',
    'incident|occurrence report|form',
    'shortening|deformity',
  ],
  exceptions: ['pressure|tissue|cord|brain|kidney injury|injuries'],
  allowedModifiers: ['negated'],
};

const RESCUE_CREW: Concept = {
  phrases: ['fire|firemen|fireman|firefighter*|ems|paramedics|medics|squad|911'],
};

const FALL_WORD: Concept = { phrases: ['fall|falling|tumble'] };

export const FALL_CUE_RULES: CueRule[] = [
  { cue: LOSS_OF_FOOTING, confirmations: [ON_THE_FLOOR], maxSentenceDistance: 1 },
  { cue: LOSS_OF_FOOTING, confirmations: [LANDING], maxSentenceDistance: 1 },
  { cue: LOSS_OF_FOOTING, confirmations: [HELPED_UP], maxSentenceDistance: 1 },
  { cue: LOSS_OF_FOOTING, confirmations: [INJURY], maxSentenceDistance: 1 },
  { cue: LOSS_OF_FOOTING, confirmations: [INJURY_CHECK], maxSentenceDistance: 2 },
  { cue: LOSS_OF_FOOTING, confirmations: [ESCALATION], maxSentenceDistance: 1 },
  { cue: RESCUE_CREW, confirmations: [HELPED_UP], maxSentenceDistance: 0 },
  { cue: ON_THE_FLOOR, confirmations: [DESCENT], maxSentenceDistance: 0 },
  { cue: ON_THE_FLOOR, confirmations: [HELPED_UP], maxSentenceDistance: 1 },
  { cue: ON_THE_FLOOR, confirmations: [INJURY], maxSentenceDistance: 1 },
  { cue: ON_THE_FLOOR, confirmations: [INJURY_CHECK], maxSentenceDistance: 2 },
  { cue: ON_THE_FLOOR, confirmations: [ESCALATION], maxSentenceDistance: 1 },
  { cue: HELPED_UP, confirmations: [HEAD_CHECK], maxSentenceDistance: 1 },
  { cue: FALL_WORD, confirmations: [HELPED_UP], maxSentenceDistance: 1 },
  { cue: FALL_WORD, confirmations: [INJURY], maxSentenceDistance: 1 },
  { cue: FALL_WORD, confirmations: [INJURY_CHECK], maxSentenceDistance: 1 },
  { cue: FALL_WORD, confirmations: [LOSS_OF_FOOTING], maxSentenceDistance: 0 },
];
