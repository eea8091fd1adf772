import {
  CLIENT_OBJECT,
  COUNT,
  createSlot,
  POSSESSIVE,
  RECENT_TIME,
  YEAR,
  type Concept,
} from './word-classes';

const FLOOR = 'floor|ground|carpet|rug|tile|pavement|sidewalk|driveway|grass|concrete';
const ROOM =
  'bathroom|bedroom|kitchen|hall|hallway|living|dining|laundry|garage|shower|porch|den|closet|cold|hard|her|his';
const BODY_PART =
  'butt|bottom|buttocks|rear|backside|hip|knee|knees|back|side|face|head|shoulder|tailbone|arm|wrist';
const FALLING_OBJECT = createSlot(`
  bp pressure sugar glucose bg sat sats spo2 o2 pulse hr rate temp fever weight wt inr level pain
  score dressing bandage bandaid patch scab pill bottle cup glass plate spoon phone remote towel
  tooth hair snow rain tree leaves picture bag pouch tubing clothes trash papers clutter water
  urine food crumbs cord cords rugs boxes laundry appointment birthday`);

export const FALL: Concept = {
  phrases: [
    'fell|fallen|tumbled|toppled|collapsed|glf|faceplanted',
    `had|has|have|having|sustained|suffered|took|experienced|report*|admits|describes .. fall|falls|tumble|spill`,
    `unwitnessed|witnessed|mechanical|assisted|another|new|level|injury|injurious|second|third|${COUNT} fall|falls`,
    `fall|falls .. ${RECENT_TIME}|occurred|happened|#time`,
    'fall|falls .. this|last morning|am|pm|afternoon|evening|night|week|weekend',
    'fall|falls x #number',
    'fall|falls ... :|- yes|y',
    'fall|falls yes|y',
    'fall|falls : #number',
    'fall in|from|off|out|while|during|down|on|with|without',
    'x ] fall|falls',
    `after|from|following a|the|${POSSESSIVE}? fall|falling`,
    'post fall',
    'she|he|pt fall',
    'keeps|kept|been|reports|admits falling',
    `found|find|discovered|saw ... on|in the? ${ROOM}? room? ${FLOOR}`,
    `on the? ${FLOOR} on|upon|at|when|for|since|overnight|all`,
    'found|wedged|stuck ... between .. bed|toilet|tub and',
    'found .. lying|laying in .. yard|garden|driveway|hall|hallway|garage|bathroom|kitchen|tub|shower',
    `was|is|lying|laying|lay|laid|sitting|sat|sprawled|kneeling|down|hard|flat|been|up|night|hours|pt|her|him on the? ${ROOM}? room? ${FLOOR}`,
    `lowered|eased|assisted|guided|slid|slide|slipped|slumped|sank|went|dropped .. to|onto the? ${FLOOR}`,
    `slid|slide|slipped|rolled|buckled|gave ... to|onto|on the? ${FLOOR}`,
    `up|${CLIENT_OBJECT} off|from of? the? ${FLOOR}`,
    `hit the ${FLOOR}`,
    `found ${CLIENT_OBJECT}? down`,
    'found|lying|laying ... bottom|foot of the? stairs|steps',
    'tripped|slipped ... skinned|scraped|bruised|broke|hurt|landed',
    'went down in|by .. hall|hallway|bathroom|kitchen|shower|tub|yard|bedroom|bed',
    'slip|trip and|& fall',
    'fall on? #number / #number',

    `landed|landing .. on .. ${BODY_PART}|${FLOOR}`,
    `slid|slide|slipped|rolled|tipped off|out|from|over the? edge|side|end? .. bed|chair|wheelchair|w/c|recliner|couch|sofa|toilet|commode|bench`,
    'slipped|slip in|on .. tub|shower|bathroom|ice|stairs|steps|floor',
    'tripped|slipped|stumbled|balance|footing|buckled|gave|dizzy ... went|go down',
    `tripped|slipped|stumbled|balance ... hit|struck|bumped|banged ${POSSESSIVE}? ${BODY_PART}`,
    `went|go down hard`,
    `went|go down on|onto|to ${POSSESSIVE}|both|one ${BODY_PART}`,
    'lift assist',
  ],
  exceptions: [
    'fell|fall|falls|fallen|falling back|right|fast? asleep|sleep|behind|apart|through|ill|silent|quiet|short|within',
    'fell|fall|fallen back? to|in|into a? sleep|love|routine|habit|depression',
    'fell|fall|falls|fallen to|from|by|below|under #number',
    'fall|falls risk|risks|precaution*|prevention|safety|hazard*|mat|mats|alarm|alert|pendant|assessment|screen*|scale|score|education|weather|festival',
    `${FALLING_OBJECT} has|had|that|keeps? fell|fallen|falling`,
    `${FALLING_OBJECT} was|were? found|lying|laying|up? on|off|from the? .. ${FLOOR}`,
    `feet|foot|mat|mattress .. on the? ${FLOOR}`,
    `first|second|third|main|top|pelvic|nd|rd|th|cardiac|medical floor`,
    'last|this|next fall',
    'in the fall',
    '0|any|every|future fall|falls',
    'fall|falls :|x 0',
    `fall|fell ${YEAR}`,
    'collapsed lung|vein|veins',
    'hoyer|mechanical lift',
  ],
};

const HOSPITAL = 'hospital|er|ed|emergency|icu|inpatient';

export const HOSPITALIZATION: Concept = {
  phrases: [
    'hospitalized|rehospitalized|readmitted',
    `went|go|gone|sent|send|taken|took|take|taking|transported|transport|transferred|brought|drove|driving|driven|rushed|admitted|route|left .. to|for .. ${HOSPITAL}`,
    'sent|transported|transferred|rushed|admitted .. to .. memorial|regional|general|medical|st|saint',
    '911|ems ,? to the? er|ed|hospital',
    `is|was|still|now|currently|been|seen|treated|evaluated|up|night|nights|days|weekend|week|hours|back|overnight|stayed|remains|pt in|at the? .. ${HOSPITAL}`,
    `to the? ${HOSPITAL} room? by|via|per|at|@|#time|#number|${RECENT_TIME}`,
    `pt to the? ${HOSPITAL}`,
    `er|ed|emergency|hospital room|department? visit|trip|admission|stay .. ${RECENT_TIME}|night|weekend|yes`,
    `hospitalization|hospitalizations .. ${RECENT_TIME}|yes`,
    'was|been|got|being|is|and|directly admitted',
    `they|hospital admitted ${CLIENT_OBJECT}`,
    `admitted ${RECENT_TIME}|for|with|inpatient`,
    'admitted to|at st|saint|mercy|telemetry|psych*|observation',
    'direct admit|admission',
    'ambulance|ems|paramedics|medics|emts|squad|911 ... took|take|transported|transporting|transport|taken',
    'ambulance|ems|paramedics|medics ... left with them',
    'taken|transported|left|went|sent|out .. by|via|in|with an|the? ambulance|ems|paramedics|stretcher|squad',
    `kept|keeping ${CLIENT_OBJECT}? overnight`,
    `kept|keeping|held ${CLIENT_OBJECT}? for observation`,
  ],
  exceptions: [
    'hospital bed|gown|discharge|paperwork|papers|bill|lab|pharmacy|follow',
    'emergency contact|contacts|plan|kit|button|pendant|numbers|preparedness',
    'admitted to|for .. home|hh|agency|service|services|hospice|sn|skilled',
    'admitted that|she|he|feeling',
    'admitted to not|skipping|missing|taking|feeling|drinking|eating|smoking|being|having',
    'last hospitalized',
    `hospitalized ${YEAR}`,
    'hospital to visit|see',
    'advised|told|instructed|encouraged|recommend*|urged|refus*|declin*|want*|need* .. to go',
    'refus*|declin*|no|not .. transport*',
    'took|take her|his? vitals|bp|blood|pulse|ekg',
    'hospital for .. appointment|appt|labs|scheduled|routine|outpatient|mammogram',
  ],
};

const CHEST_SYMPTOM = createSlot(`
  pain pressure tightness tight heaviness heavy discomfort hurt hurts hurting ache aches aching
  squeez* crushing burning`);

export const CHEST_PAIN: Concept = {
  phrases: [
    'cp|angina|anginal',
    `chest .. ${CHEST_SYMPTOM}`,
    `${CHEST_SYMPTOM}|weight|band|elephant|sitting|pressing|brick|bricks|vise .. in|on|across|around|to|of|over|under|behind .. chest|sternum|breastbone`,
    'tight|heavy chest',
    `chest ... it is|was|felt|feels? real|really|very? ${CHEST_SYMPTOM}`,
    'chest ... sitting|standing|pressing on it',
    `substernal|retrosternal|midsternal|precordial .. ${CHEST_SYMPTOM}`,
    `clutch*|grabb*|grabs|holding|held|hold|gripping at? ${POSSESSIVE}|the? chest`,
    'heart is|was? hurt|hurts|hurting|pain',
    'having a heart attack',
  ],
  exceptions: [
    'chest wall|tube|incision|port|xray|rash|wound|dressing|clear',
    'stable angina',
    'blood pressure',
    'pressure injury|ulcer|sore|dressing',
    'pain|cp free',
    'pain|cp :? 0',
    'cp|angina|pain protocol|plan|precautions|teaching|education',
  ],
};

const DYSPNEA = 'sob|dyspnea|dyspneic|breath|breathless|winded';
const EXERTION = 'exertion|activity|ambulat*|walk*|stairs|steps|exercis*|climbing';

export const RESPIRATORY_DISTRESS: Concept = {
  phrases: [
    'sob|dyspnea|dyspneic|breathless|gasping|gasp|gasps|tripod*|stridor|cyanotic|cyanosis|retractions|suffocat*|smothering',
    'respiratory|resp distress|failure|arrest',
    'short|shortness|out of? breath|breathe|air',
    'labored|laboured .. breathing|respirations|resp|resps|breaths',
    'breathing|respirations|resp|resps .. labored|laboured',
    'breathing|breathe|breath|breathes is|was? real|really|very|so|too? hard|heavy|heavily|fast|rapid|bad',
    'trouble|difficulty|struggl*|fighting|problem|problems|hard|unable time? to|for|with? breathing|breathe|breath|air',
    'can|could not|hardly|barely hardly? breathe|breath',
    'no can breathe|breath',
    `not|hardly|barely|unable|trouble|time|struggl* .. catch|catching|get|getting .. breath|air`,
    'using|use|uses of? accessory|neck muscle|muscles',
    'accessory muscle use',
    'increased work of breathing',
    'air hunger',
    'lips|fingertips|nailbeds .. blue|bluish|dusky|gray|grey|purple',
    'blue|bluish|dusky|purple .. lips',
    'turning|turned blue',
    'not|unable|barely|hardly .. finish|speak|talk|complete .. sentence|sentences',
    'winded|huffing|panting .. rest|sitting|talking',
    'stopped breathing',
    'working .. to breathe|breath',
    'like .. drowning',
    'not get enough air',
    'wheezing real|really|very? bad|badly|loudly',
    '#number word sentences|dyspnea',
  ],
  exceptions: [
    `${DYSPNEA} only|noted? on|with|after|during|when|from .. ${EXERTION}`,
    'exertional|mild|mildly|slight|slightly|little|bit|less|minimal|decreased|improved sob|dyspnea|short|shortness|out',
    `${DYSPNEA} is|has? much? improved|improving|better|scale|score|management`,
    `${DYSPNEA} :? 0`,
    'tripod cane',
    'began|started to sob',
  ],
};
