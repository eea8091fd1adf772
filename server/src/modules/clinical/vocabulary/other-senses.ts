import { HOSPITAL_NAME } from './cues/hospitalization';
import { DRUG } from './medications';
import {
  CLIENT_OBJECT,
  CLIENT_SUBJECT,
  createSlot,
  FLOOR,
  OTHER_PERSON,
  POSSESSIVE,
} from './word-classes';

// Idioms and everyday senses of clinical words. Each list is part of one kind's exceptions.

const EMOTION = 'joy|excitement|happiness|delight|boredom|laughter|laughing|giggles|giggling';

const PLANNED_SERVICE = createSlot(`
  appointment appt labs bloodwork draw scheduled routine outpatient mammogram echo colonoscopy
  ultrasound checkup consult fitting class vaccine`);

export const FALL_OTHER_SENSES = [
  '~fall right|straight|back? in|into|to a? deep|sound|good? sleep|nap|doze|conversation|step|place|debt',
  '~fall head over heels',
  '~fall in with',
  `~fall off ${POSSESSIVE} diet|schedule|routine`,
  `~fall|collapsed in|into|with|down|back ${EMOTION}`,
  `collapsed in|into|on|onto the|${POSSESSIVE} recliner|chair|couch|sofa|bed`,
  'about fell',
  'let them|it fall off|out',
  'report|handoff .. to the? floor',
  `${FLOOR} mat|rug? for|to ~pray|prayer|prayers|yoga|~exercise|~stretch|~play`,
  `~lean|hands|elbows .. on ${POSSESSIVE} knees`,
  `~sit ${CLIENT_OBJECT} right|back? down and|so|in|to|,`,
  'it had|has? fell|fallen',
  '~come|~break loose|off|apart and fell',
  'birthday|holiday|anniversary|thanksgiving|christmas|easter|visit|appointment falls',
  `a|${POSSESSIVE} .. trip with ${POSSESSIVE} ${OTHER_PERSON}`,
  'spill of',
  `${FLOOR} ,? doing|fixing|working|building|painting|scrubbing|reading|coloring`,
  `${FLOOR} for tummy|therapy`,
  'floor mattress|bed|cushion|time',
  'which|it|stock|stocks|market|price|prices|team|savings|weight|sugar took a .. tumble|dive|nosedive|fall',
];

export const BREATHING_OTHER_SENSES = [
  'about stopped|quit breathing',
  'car|truck|van|house|apartment|room|trailer|tire|tires|mattress|cushion has|had no air',
  `breathless|breath|gasping|wheezing with|from ${EMOTION}`,
  'a|an|that|old|mean|ornery|tough|stubborn sob $',
  'an|old|mean|ornery|tough|stubborn sob',
  'sob story|stories|of',
  'tire|tires|cushion|mattress|ball is|was|are|were out of air',
  `~gasp at|over the|${POSSESSIVE}|how`,
];

export const CHEST_OTHER_SENSES = [
  `heart hurts|hurt|aches|ached|heavy over|about ${POSSESSIVE}|the|losing`,
  'bra|shirt|blouse|sweater|vest|binder|brace|harness is|was|felt too|a? little? tight',
];

export const MENTAL_STATUS_OTHER_SENSES = [
  `delirious|mind|head with ${EMOTION}`,
  'government|politics|politicians|congress|baby|grandbaby is|are|was all? delusional|confused|babbling',
  'droop|slurring|speech is|are old|chronic|longstanding',
  'crossword|puzzle|plot|sudoku|taxes|paperwork|forms|rules ... left|had|got|made her|him .. confused',
];

export const SUICIDE_OTHER_SENSES = [
  'political|career|social|financial suicide',
  'suicide squeeze|wings|doors|mission|squad|king',
  'could|can die happy',
  'rather be? die|dead than eat|wear|miss|drink|let|give|vote|use|ask|root|watch|have',
  '~live on|hooked a|to? machine|machines|ventilator|tubes|support',
  `thought|afraid|scared ${CLIENT_SUBJECT}|i would|was going? to? die|dead|dying`,
];

export const ABUSE_OTHER_SENSES = [
  `~hit ${CLIENT_OBJECT} up for a`,
  `~kick ${CLIENT_OBJECT} out of the kitchen`,
  `~twist ${POSSESSIVE} arm into`,
  `~threaten to hide|take|throw|toss away|out? the|${POSSESSIVE} salt|candy|sweets|cookies|cigars|cigarettes|beer|remote|keys`,
  `stole|steals|stealing ${POSSESSIVE} cookies|cookie|candy|fries|dessert|bacon|chair|seat|spot|recipe|tomatoes|thunder|socks|slipper`,
  'cooking|singing|exercises|therapy|prices is|are? elder? abuse',
  '!she|he|pt|i has|have taken a? lot|lots|plenty|years of abuse',
  `~take ${POSSESSIVE} check|checks to the bank`,
];

export const HOSPITAL_OTHER_SENSES = [
  'hospital for .. regular|annual|yearly|monthly|weekly|usual',
  '~knit|~sew|~donate|~volunteer|~work|~crochet .. for|at|to the hospital',
  `${DRUG}|succinate|mg er`,
  'hospital auxiliary|luncheon|fundraiser|gala|chapel|corners|food|board',
  `hospital|${HOSPITAL_NAME} .. for .. ${PLANNED_SERVICE}`,
  'hospital for .. pacemaker|device|eye|hearing check|test|exam',
  `hospital|er ... sitting|visiting with? ${POSSESSIVE} ${OTHER_PERSON}`,
  `admitted by|into .. ${OTHER_PERSON}|home|house|residence|apartment|building`,
  'months|year|~stay|~keep out of the hospital',
];

export const MEDICATION_OTHER_SENSES = [
  'pill|medication cups|cutter|splitter|crusher|glasses|sunglasses|shoes',
  'shot|dose of espresso|coffee|whiskey|sunshine|laughter|gossip|humor|reality|fresh|grandkids',
  'coupon|card|warranty|license .. expired',
  'forgot|forgets to tell|mention|ask|say',
  `skipped|omitted .. ${DRUG} .. per|as the|${POSSESSIVE}? order|orders|ordered|instructed|directed|md|dr|cardiolog*|surgeon`,
  'nitro|ntg|nitroglycerin the|a second|third time',
  'backup|spare ... unopened|sealed|untouched',
  `not ~take .. ${DRUG} with grapefruit|milk|alcohol|coffee|juice`,
  `not ~take .. ${DRUG} unless .. ~need`,
  'only on ... as ordered|prescribed|directed',
];
