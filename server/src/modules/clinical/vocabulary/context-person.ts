import type { ContextRule } from './context-rule';
import {
  CLIENT_OBJECT,
  CLIENT_SUBJECT,
  CONTRAST_WORD,
  OTHER_PERSON,
  OTHER_PERSON_POSSESSIVE,
  POSSESSIVE,
  REPORTING_VERB,
  VITAL_READING,
} from './word-classes';

export const PERSON_RULES: ContextRule[] = [
  // Another person as the subject. One who reports, finds or drives the client is not.
  {
    modifier: 'otherPerson',
    direction: 'forward',
    maxLength: 14,
    triggers: [
      OTHER_PERSON,
      OTHER_PERSON_POSSESSIVE,
      `${OTHER_PERSON} .. she|he herself|himself`,
      `${OTHER_PERSON} .. her|his own`,
      'tv|movie|news',
    ],
    pseudoTriggers: [
      `with|by|to|per|from|for|over|on|at|called|notified|told|walking ${POSSESSIVE}|the|a? ${OTHER_PERSON}|${OTHER_PERSON_POSSESSIVE}`,
      `${OTHER_PERSON} present|aware|notified|informed|left|away`,
      `${OTHER_PERSON} died|passed away? and|,`,
      'watching tv',
      `son|daughter .. ${REPORTING_VERB}|found|took|drove that|${POSSESSIVE}? mom|dad|mother|father`,
      `me|i and the|${POSSESSIVE}? ${OTHER_PERSON}`,
      `${OTHER_PERSON} and i|me`,
      `${OTHER_PERSON} at bedside|work|home`,
    ],
    terminators: [
      `${CLIENT_SUBJECT}|i|${REPORTING_VERB}|${CONTRAST_WORD}`,
      'found|finds|saw|heard|called|calls|thinks|notes|witnessed|concerned|worried|so',
      `took|drove|brought|taking|driving|take|sent|helped|got|picked|rushed ${CLIENT_OBJECT}`,
      VITAL_READING,
      'find|see|sees|discovered|observed|feels|believes|phoned|texted|notices',
      `wake|arouse|rouse|get|lift*|pick|caught|lowered|eased|bring|bringing|drive|carried|knocked|tripped|pulled|for ${CLIENT_OBJECT}`,
      'could|can not|barely|hardly wake|arouse|rouse',
      `#past|ran|run|haul|help|put|takes|drives|got|getting ${CLIENT_OBJECT} up|off|down|over|out|to|into|there|by`,
      `got|put|helped|get ${CLIENT_OBJECT} back to|in|into|up`,
      'checked|checks|took|takes|measured|got|recorded|logged .. temp|temperature|bp|pressure|sugar|glucose|pulse|reading',
    ],
  },
];
