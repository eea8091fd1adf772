import {
  CLIENT_OBJECT,
  CLINICIAN,
  COUNT,
  createSlot,
  OTHER_PERSON,
  POSSESSIVE,
  REFLEXIVE,
  splitWords,
  WEEKDAY,
  type Concept,
} from './word-classes';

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

export const OBSERVATION: Concept = {
  phrases: [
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
  ],
};

/** Each verb or task is a separate piece of evidence. */
export const CARE: Concept = {
  phrases: [
    ...splitWords(`
      administered adjusted ambulated applied arranged assisted|assist bathed brushed changed|change
      checked cleaned cleansed cleared coached collected combed cooked corrected counted covered
      cultured discarded drawn|drew dressed dried elevated emptied faxed fed filled|prefilled|refilled
      fixed flushed gave|give|given held helped|help infused injected inserted inspected irrigated
      labeled marked measured moved obtained offloaded|floated ordered|requested organized packed
      palpated|auscultated performed placed positioned|repositioned|propped prepared|prepped|served
      raised rechecked|recheck|retook reconciled redirected|reoriented|reassured redressed removed
      replaced rerouted secured shampooed shaved soaked stayed toileted|toileting
      transferred|transfer turned|turn walked washed|wash weighed wrapped|rewrapped
      bath|shower|showered lotion|lotioned laundry|linens|sheets dishes|vacuumed|swept|mopped|trash`),
    'peri|oral|mouth|foot|nail|hair|catheter|cath|denture|incontinence|trach|ostomy care',
    'made|make|heated|warmed .. breakfast|lunch|dinner|supper|bed|oatmeal|eggs|soup|sandwich|toast|meal',
    'set .. up|alarm|alarms|box|planner',
    'did|do|done .. exercise|exercises|rom|stretches',
    'worked on',
    'put .. on|in',
    'reconciliation|check|checks|exam|screen|assessment|plan|report .. done|completed|filed|made|written',
  ],
  exceptions: ['care was? given|performed', 'no change', `gave|give ${CLIENT_OBJECT}? care`],
};

export const RESPONSE: Concept = {
  phrases: [
    'verbaliz*|demonstrat*|redemonstrat*|demo|demod|restated|recited|recalled|understood|understands|agreed|agrees|agreeable|chose|declined',
    'taught|repeated|read|teaches|repeats|stated|said .. back',
    'teach back .. #number|correct|accurate|complete*|successful|done|good|ok|by|given',
    'correctly|accurately|properly|independently',
    'listed|named|identified|showed|repeated|stated|states|explained|described|picked|counted|lists|names .. #number|me|will|signs|how|when|out|own|all|both|two|three|steps|understanding',
    'able|could|can to? tell|state|name|list|explain|repeat|show|identify|describe',
    'felt|feels|feel|feeling .. better|good|fresh|clean|relief|fine|nice|great|safe|tired|worse',
    'resolved|relieved|eased|subsided|improved|calmer|quieter|calmed|settled|relaxed|recovered|unrelieved|relief',
    'down|up|decreased|dropped|back|rose|came to #number',
    'recheck|rechecked|repeat .. #number',
    '#number during|after|post|afterward*',
    'no|without|denies .. pain|dizziness|discomfort|coughing|reaction|complaints during|after|with',
    'tolerated|tol ... without|with|no|#number',
    'enjoyed|liked|loved|thanked|smiled|laughed|comfortable|comfortably|resting|cooperative',
    'ate|eat|drank|finished',
    'said|say|says|stated|states .. no|not|she|he|it|i',
    `did|washed|brushed|fed|dressed|shaved .. own|${REFLEXIVE}`,
    `she|he did ${POSSESSIVE}`,
  ],
};

export const TEACHING: Concept = {
  phrases: [
    'taught|educated|instructed|reinforced|reviewed|explained|coached|counseled|advised|discussed|reminded|remind|encouraged|cued|prompted|reeducated|reinstructed|retaught|instr|trained|warned',
    'teaching|education|instruction|instructions|edu|ed .. on|re|about|regarding|given|provided|done',
    'teaching|education|edu :',
    'went over|through',
    `showed|told ${CLIENT_OBJECT}|them|${OTHER_PERSON} .. how|to|about`,
    'medication|pill reminder|reminders',
  ],
  exceptions: ['teaching|education : none|n/a|_|[', 'teaching|education : $'],
};

/** An aide's counterpart of teaching. */
export const SAFETY_MEASURE: Concept = {
  phrases: [
    'in|within reach',
    'rails up',
    'bed low|lowered',
    'call|alert|help button|light|pendant|bell',
    'lifeline|pendant',
    'gait belt',
    'door|doors|brakes|wheels locked',
    'grab bar|bars',
  ],
};

const NOTIFIED = createSlot(`
  called call calling phoned paged texted messaged faxed notified informed contacted reached
  alerted updated told tell reported reporting spoke talked consulted sent activated`);

export const ESCALATION: Concept = {
  phrases: [
    `${NOTIFIED} ... ${CLINICIAN}`,
    `${CLINICIAN} ... ${NOTIFIED}|aware|came|arrived|ordered|orders|order|said|says|wants|advised|transported|took|filed`,
    'new|verbal|telephone order|orders',
    'order|orders received|obtained',
    'tc|pc|report|message|discussed to|with|for .. dr|md|np|pcp|rn|nurse|aps|supervisor',
    'per dr|md|np|pcp',
    'sent|taken|transported to the? er|ed|hospital|emergency',
  ],
  exceptions: [
    'to|will|should|can call|tell',
    'call button|light|bell',
    `not|never|no|nobody|without been|need|reason|yet? to? ${NOTIFIED}`,
  ],
};

const FUTURE_TIME = `tomorrow|tonight|${WEEKDAY}|sat|sun|morning|am|daily|weekly|week|wk|wks|weeks|days|hrs|hours|month|#number|#time`;
const NEXT_CONTACT =
  'next|return|returning|revisit|recheck|reassess|repeat|remeasure|rewrap|redraw|resume|rtc';

/** A plan that says when. */
export const DATED_PLAN: Concept = {
  phrases: [
    `${NEXT_CONTACT} ... ${FUTURE_TIME}`,
    `follow up ... ${FUTURE_TIME}`,
    `back|come|coming|see|visit|visits|sn|snv|due|again .. tomorrow|tonight|${WEEKDAY}`,
    `back|see|visit|sn|snv|due .. in ${COUNT} day|days|week|weeks|wk|wks`,
    `will|plan|p ... tomorrow|tonight|${WEEKDAY}`,
    'daily|weekly sn|snv|visits',
    'sn|snv|visits .. daily|weekly|x',
  ],
};

export const UNDATED_PLAN: Concept = {
  phrases: [
    'next visit|shift|sn|snv',
    'will return|recheck|reassess|follow|call|phone|check|resume|bring',
    'on hold',
    'discharge|discharged|dc .. planned|goals|today',
    `tomorrow`,
  ],
};
