import type { Concept } from '../concept';
import {
  CLIENT_OBJECT,
  CLIENT_SUBJECT,
  CLINICIAN,
  COUNT,
  createSlot,
  OTHER_PERSON,
  POSSESSIVE,
  REFLEXIVE,
  REPORTING_VERB,
  WEEKDAY,
} from '../word-classes';

// Confirmations and contradictions that apply to several kinds of risk.

export const URGENT_RESPONSE: Concept = {
  phrases: [
    '911|ems|ambulance|paramedics|medics|immediately|stat|urgent|urgently|emergent|asap',
    'right|straight away',
    'same day',
    `~stay|~remain with ${CLIENT_OBJECT} until`,
    `${CLINICIAN} is|are? coming|came|sending`,
    `${CLINICIAN} is|are? on the|${POSSESSIVE} way`,
    'incident|occurrence report|form',
    'on call',
  ],
};

/** The author or a witness is frightened by what they saw. */
export const ALARM: Concept = {
  phrases: [
    '~scare|~frighten|~worry|~alarm|~shock|~concern|~bother|~spook me|us',
    'scary|frightening|alarming|alarmed|worrisome|concerning|panic*|frantic|terrified',
    `i|we|${OTHER_PERSON} am|is|are|was|were|got? very|so|real|really? scared|worried|concerned|frightened`,
    'something .. wrong|off',
    'something .. not right',
    'not like .. look|looks|sound|way|how',
    '~look .. scared|frightened|awful|terrible|gray|grey|ashen',
    'not ~look|~seem|~sound right|good',
  ],
};

export const ONSET: Concept = {
  phrases: [
    'new|newly|sudden|suddenly|abrupt|abruptly|acute|acutely|onset|overnight|~develop',
    `since .. yesterday|night|morning|noon|breakfast|lunch|supper|dinner|weekend|waking|starting|${WEEKDAY}|#time`,
    `~start|~begin ... yesterday|today|night|morning|noon|ago|${WEEKDAY}|#time`,
    '~come on',
    'out of nowhere',
    'out of the blue',
    `past|last|x|for ${COUNT} of? days|hours|hrs|nights`,
    'worse|~worsen|increasingly',
  ],
  exceptions: [`new order|orders|dressing|bandage|shoes|aide|walker|glasses|batteries`],
};

export const CHANGE_FROM_BASELINE: Concept = {
  phrases: [
    'normally|ordinarily|usually|typically|unusual|unusually|uncharacteristic*|atypical',
    `not like|been|acting? ${REFLEXIVE}`,
    `not|nothing like? ${CLIENT_OBJECT} at all`,
    `not|nothing like? ${CLIENT_OBJECT} $`,
    `not a|one|at bit|all like ${CLIENT_OBJECT}|${REFLEXIVE}`,
    `not|nothing at|like? ${POSSESSIVE}? normal|usual|baseline|norm|typical`,
    `unlike ${CLIENT_OBJECT}|his|last|yesterday`,
    `new|first for ${CLIENT_OBJECT}`,
    'is|its|thats|all|are|, all|brand|totally? new $',
    'out of character',
    'new|sudden .. since|today|onset|change',
    'suddenly|abruptly|sudden',
    'since yesterday|last|this morning|night? $',
    'first time',
    'not the same',
    `not the|my ${CLIENT_OBJECT}|man|woman|lady`,
    `not how ${CLIENT_SUBJECT}`,
    'different|another person|man|woman|lady',
    'different|change|changed|decline|departure|down from|than|since .. usual|normal|before|last|yesterday|baseline',
    'never ... before|anything',
    'never ... that|this $',
    `${CLIENT_SUBJECT} never does|did|has|is|gets`,
    'not like last|before|yesterday|other|most',
    '~start|~begin .. day|days|hours ago',
    `was|been completely|perfectly|totally|just|fully? fine|normal|clear|sharp|lucid|oriented|ok|${REFLEXIVE} .. yesterday|before|until|last|ago|when|at|${WEEKDAY}`,
    `yesterday|week|ago|${WEEKDAY} ${CLIENT_SUBJECT} was|did|knew|could|#past|beat|do|know`,
    'baseline ... x|ox 3|4',
    `than .. usual|normal|yesterday|before|baseline|ever|${WEEKDAY}`,
    'than last week|visit|time',
    'since starting',
    'this|it|that ~start|~begin ... yesterday|today|night|morning',
    'always .. normal|knows|know|fine|alert|with|sharp|clear|oriented|lucid|sweet|polite|neat|calm',
    'sharp as',
    'clear|big|marked|definite|significant|major|huge|real change|decline|difference',
    'much|lot|way|far more ... than|this',
    'always .. intact|excellent|good',
    'no history of? dementia|confusion|cognitive|memory',
    'not have dementia',
    `${POSSESSIVE} own .. last week`,
    'this ~start|~begin after|at|around',
    'but today|now|tonight',
    'but this morning|afternoon|time',
    `${CLIENT_SUBJECT} has? always`,
    `off|far from? ${POSSESSIVE}? baseline`,
    `nothing|not like ${CLIENT_SUBJECT} was|is`,
    `easily|fine|independently|perfectly|normal|clear|sharp last|on|yesterday|${WEEKDAY}|${COUNT} week|visit|time|days|${WEEKDAY}`,
    `${WEEKDAY}|yesterday|week we #past`,
    'no prior|previous? psych|psychiatric|dementia history',
    'clear as a',
    'this|today is|was different',
    'new behavior|thing|problem|finding',
    'was intact|normal|clear .. admission|soc|last',
    'no prior|previous memory|cognitive',
    'never happened|happens',
    'brand new $',
    'always had|has good',
    'was good|fine|ok|clear|normal until',
    'was not before',
    'never .. like this|that|so',
    `was .. well|good|perfect|normal|fine|it ... yesterday|${WEEKDAY}|last`,
    'previously ~manage|independent|alert|oriented|intact|sharp|lucid',
    'abrupt|rapid|overnight|total|complete change|decline',
    'before today',
    'not the .. guy|gal|person|man|woman|lady i',
    `since ${WEEKDAY} $`,
    'sharp|steep|fast decline|drop|change',
    'no history of this|that',
    `always ${CLIENT_SUBJECT}`,
    'has never been',
  ],
  exceptions: [
    'more alert|awake|steady|talkative|oriented ... than',
    'better|clearer|brighter|sharper .. than',
    '#past|talking|acting|eating|walking|speaking|spoke|ate normally',
    'weight|wt|edema|swelling|pain|wound|bp|pressure|sugar|appetite|cough|drainage|gait .. than|from',
    'weight|wt|edema|swelling|pain|wound|bp|pressure|sugar .. down|change',
  ],
  allowedModifiers: ['negated', 'habitual', 'historical'],
};

export const AS_USUAL: Concept = {
  phrases: [
    `at|per|is|as|with|within ${POSSESSIVE}? baseline|norm`,
    `is|thats|its|just|all ${POSSESSIVE} normal|usual`,
    'normal|typical|usual|ordinary for her|him|pt',
    'same as always|usual|ever|every',
    'as|like is? usual|always|customary|expected',
    'like|as every day|visit|afternoon|evening|time',
    'nothing new|different|unusual',
    'no change|different|worse from|than',
    `as|like ${CLIENT_SUBJECT} always|usually|often? does`,
    'unchanged',
  ],
  exceptions: [
    `back|returned to|at ${POSSESSIVE}? baseline`,
    'oriented|sharp|alert|intact|independent|clear|ox ... at baseline',
    'at baseline ... oriented|sharp|alert|intact|independent|clear|ox',
    'normal|typical|usual|baseline ... but',
  ],
};

export const SPEECH: Concept = {
  phrases: [
    `${REPORTING_VERB}|~say|~tell|~talk|~ask|~whisper|~admit|~remark|~comment|~volunteer|~write|~confide|~reveal|~mutter|~announce|~disclose|~statement`,
  ],
  allowedModifiers: ['negated', 'hypothetical'],
};

export const REASSURANCE: Concept = {
  phrases: [
    createSlot(`
      uneventful content cheerful ~enjoy pleasant delighted proud happy comfortable comfortably
      thriving reassured`),
    `${CLIENT_SUBJECT}|${REFLEXIVE} is|was|feels|felt|remains|stayed physically|perfectly|just|doing? fine|well|great|good|stable`,
    'good|great|fine|high|nice|lovely mood|spirits|day|visit|appetite|afternoon|morning|time',
    'mood|spirits|appetite is|was|are? good|bright|great',
    '~eat|~do|~sleep|~go|~feel well|good|great',
    'no problem|problems|issues|concerns|complaints|signs',
    'nothing to report',
    'all is|was? well|good|fine',
  ],
};

export const HUMOR: Concept = {
  phrases: [
    createSlot(`
      ~laugh laughter ~joke jokingly ~kid ~tease ~giggle ~chuckle ~wink ~grin playful* sarcas*
      dramatically haha lol`),
    'figure of speech',
  ],
  exceptions: ['kid|kids', '~laugh at her|him|pt', 'for laughs'],
};

export const EPISODE: Concept = {
  phrases: [
    createSlot(`
      ~last lasting ~episode ~spell ~attack ~ease ~subside ~persist ~rate constant intermittent*`),
    `${COUNT}|an|a minutes|min|mins|hour|hours`,
    '~come and ~go',
    'off and on',
    'on and off',
    '~go|~let away|up',
    `~wake ${CLIENT_OBJECT}`,
    `~start|~begin|~hit|~happen ${CLIENT_OBJECT}? when|while|at|after|during|twice|again`,
  ],
  exceptions: ['last'],
};

/** The event did not happen, or not to the client. */
export const SHARED_RETRACTIONS = [
  'none of these|those|that|this .. ~occur|~happen|present|~apply',
  'has|had|have none of these|those|that $',
  'nothing .. has happened',
  'was|is not involved',
  `${CLIENT_SUBJECT} ${REFLEXIVE} is|was fine|well|ok|okay|stable|fit|unharmed`,
  `${CLIENT_SUBJECT} is|was fine|well|ok|okay|stable ${REFLEXIVE}`,
  'not our|the|my pt $',
  'wrong chart',
  'false alarm',
  'entered|charted|checked|documented .. in|by error|mistake',
  'clerical|charting error',
  'wrong pt|person $',
  'thought|feared|worried|suspected ... ... but it|that|she|he was just|only',
  'thought|feared|worried|suspected ... but she|he simply|merely',
  'please|so ignore|disregard that',
  `thought|rumor ... ... but ${CLIENT_SUBJECT} did|was|had|has not $`,
  'was|is a typo',
];
