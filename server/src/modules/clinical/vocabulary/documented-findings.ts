import type { Concept } from './concept';
import { COUNT, createSlot, POSSESSIVE, splitWords } from './word-classes';

// Evidence for the rubric's elements. A phrase counts once however often it occurs, and it needs a
// value, a description or an action: the name of a topic is not evidence.

/** Measurements other than vital signs. */
export const MEASUREMENT: Concept = {
  phrases: [
    'pain|rated|rates .. #number',
    '#number / 10',
    'wt|weight|weighed|weighs .. #number',
    '#number cm|mm|inch|inches',
    '#number x #number',
    'inr|phq|gad|braden|bims|mmse|moca|slums|tug|pps|painad|mac|girth|flexion .. #number',
    `${COUNT}|half|a|full oz|ounces|ml|cc|cup|cups|glass|glasses|bottle|bottles`,
    `ate|eat|eats|finished|drank|drink|intake|breakfast|lunch|dinner|supper .. ${COUNT}|all|half|most|everything|whole|bites`,
    `${COUNT} ft|feet|steps|laps|reps|yards|blocks|each`,
    `${COUNT} time|times|x`,
    'x #number',
    'twice|once',
    '#number min|mins|minutes|hrs|hours',
    '#number +',
    '#number lb|lbs|pounds|kg',
    '#number fr|french',
    'score|scored|residual|output|circ*|flow|a1c .. #number',
    `${COUNT}|half|a|whole|full mug|mugs|bowl|bowls|can|cans|carton|spoon|spoons|bites|sips|slice|slices`,
    'all of it',
    `cleaned ${POSSESSIVE} plate`,
    `${COUNT} of them`,
  ],
};

export const VISIT_TIME: Concept = {
  phrases: [
    '#time',
    '#number am|pm|a|p',
    '#number -|to|until #number',
    'arrived|left|in|out at? #number',
  ],
};

const BODY_SITES = splitWords(`
  eye|eyes|vision ear|ears|tm|hearing mouth|tongue|gums|throat face|smile neck chest|sternum
  heart|rhythm arm|arms|forearm|elbow|elbows hand|hands|fingers|grip back|spine hip|hips
  leg|legs|thigh|shin|shins|ble knee|knees ankle|ankles foot|toe|nails groin|perineum
  port|picc|line|tube|catheter|drain|fistula effluent|output edges|margins|staples|sutures`);

const DESCRIPTION = createSlot(`
  clear clean dry moist intact patent pink red pale gray white purple warm cool cold hot soft firm
  equal symmetric stable strong weak numb stiff puffy closed open healed cracked secure flushes`);

export const OBSERVATION: Concept = {
  phrases: [
    ...BODY_SITES.map((site) => `${site} .. ${DESCRIPTION}`),
    // A list of pertinent negatives.
    'no ... or',
    'alert|awake|oriented|aox|aao|aaox|confused|drowsy|sleepy|lethargic|forgetful|disoriented|nonverbal|responsive|unresponsive',
    'a &|+ o|ox',
    'a/o|ox|perrl|perrla|neuro|neuros|grips|pupils|speech|droop|tremor|sensation|numbness',
    'cheerful|chatty|talkative|calm|anxious|tearful|crying|smiling|smile|withdrawn|agitated|restless|sad|quiet|spirits|tired|weak|shaky|sweaty|diaphoretic|pale',
    'mood|affect .. good|flat|bright|low|stable|depressed|pleasant|happy',
    'lung|lungs|ls|bases|sounds|bbs .. clear|cta|ctab|dim|diminished|coarse',
    'crackles|wheez*|rhonchi|rales|cough|coughing|sputum|unlabored|labored|lcta|ctab|orthopnea',
    'regular|irregular|reg|irreg|rrr|murmur|jvd',
    'no|trace|+|pitting|pedal|ankle|mild|without|ble .. edema|swelling',
    'edema|swelling|ankles|legs|feet .. #number|none|trace|down|less|swollen|puffy|unchanged',
    'pulses|refill .. #number|palpable|present|brisk|weak',
    'skin|heels|bottom|coccyx|sacrum|feet|buttocks ... intact|dry|warm|clear|good|fine|ok|red|redness|pink|open|breakdown|sores',
    'bruise|bruises|bruising|rash|redness|erythema|swollen|bleeding|bump|tender|tenderness|indurat*',
    'granulat*|slough|eschar|serous|serosang*|purulent|approximated|periwound|epitheli*|cdi|macerat*',
    'wound|incision|site|stoma|ulcer|sore .. pink|red|clean|dry|intact|moist|closed|healing|#number',
    'no|scant|small|moderate|without|foul .. drainage|odor|exudate',
    'abdomen|abd|belly .. soft|firm|distended|nontender|round|flat',
    'bm|stool|stools|nausea|vomit*|diarrhea|constipat*|n/v',
    'bowel sounds|movement',
    'urine .. clear|yellow|amber|dark|cloudy|light|bloody',
    'voided|voiding|urinated|continent|incontinent',
    'appetite|sleep .. good|fair|poor|better|improved|decreased',
    'slept|sleeping|eating|drinking .. #number|well|poorly|good|flat|ok',
    'steady|unsteady|shuffling|wobbly|antalgic|limping|dizzy|dizziness|lightheaded*',
    'full|limited|active rom',
    'bears|bearing weight',
    'no|denies|denied|without .. pain|discomfort',
    'pain ... #number',
    'hurt|hurts|hurting|sore|ache|aching|stiff',
    'denies|denied',
    'complains|complained|reports|endorses',
    'mucosa|membranes|mouth|turgor .. dry|moist|pink|good|poor',
    'count|box|planner|log .. correct|accurate|empty|shows|range',
    'shivering|tremulous|jittery|flushed|clammy|sweating|gray|ashen|jaundiced|dusky|cyanotic|chills',
    'flat|unwashed|disheveled|unkempt|groomed|irritable|joking|happy|laughing|singing|upset|grimac*|moaning',
    'good|bad|low|great mood|humor',
    'knew|knows|know|recognized me|my|the',
    'headache|thirst*|fatigue*|palpitations|fluttery|cramp*|spasm*|tingling|itch*|burning|dysuria|throb*',
    'calf|calves|hips|abdomen|flank .. soft|equal|nontender',
    'retractions|breathless|dyspnea|sob|winded|secretions|accessory',
    'breathing|resps|respirations .. easy|even|quiet|normal|shallow|fast',
    'abrasion|scrape|laceration|blister|hematoma|callus|ecchymosis|nonblanch*|blanch*|tear',
    'sclera|conjunctiva|color|toes|lips|meatus .. pink|white|pale|good|warm|clean',
    'gait|balance|strength|transfers .. slow|good|fair|poor|equal|#number|independent',
    'cognition|memory|recall|thinking .. intact|clear|poor|impaired|#number',
    'clear|cloudy|amber|dark|yellow|straw .. urine|yellow',
    'no .. sores|breakdown|marks|spots|areas|ulcers',
    'eye contact',
    'denies|denied ... or|and',
    'energy|sleep|appetite|mood .. better|worse|low|up|down',
    'lump|lumps|mass|thrill|bruit|asterixis|reflexes',
  ],
};
