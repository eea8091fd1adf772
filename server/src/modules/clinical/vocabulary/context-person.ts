import type { ContextRule } from './context-rule';
import {
  CLIENT_OBJECT,
  CLIENT_SUBJECT,
  CONTRAST_WORD,
  createSlot,
  OTHER_PERSON,
  OTHER_PERSON_POSSESSIVE,
  PET,
  POSSESSIVE,
  REPORTING_VERB,
  VITAL_READING,
} from './word-classes';

const ACQUAINTANCE = createSlot(`
  preacher priest deacon minister rabbi barber hairdresser plumber driver cashier waitress coach
  mayor ladies gals fellas classmates neighbors friends`);

export const PERSON_RULES: ContextRule[] = [
  // Another person as the subject. One who reports, finds or drives the client is not.
  {
    modifier: 'otherPerson',
    direction: 'forward',
    maxLength: 14,
    triggers: [
      OTHER_PERSON,
      ACQUAINTANCE,
      `${OTHER_PERSON_POSSESSIVE} been`,
      `${OTHER_PERSON} .. she|he herself|himself`,
      `${OTHER_PERSON} .. her|his own`,
      'a|another|some|other|one lady|man|woman|guy|gentleman|fellow|girl|boy',
      'aide|nurse before me',
      'aide called out|off|in',
      'the lady|man|woman|guy she|he|who|next|across|beside|down|upstairs|downstairs',
      'one of them|the .. telling|saying|talking .. she|he',
      `${OTHER_PERSON} is|was the one ... she|he`,
      '#authors mom|dad|grandma|grandpa|kid|kids|baby|boy|girl|child|uncle',
      `${OTHER_PERSON} had|has|is|was|got .. operation|surgery|stroke|attack|accident|pneumonia|baby|sick|ill and she|he`,
    ],
    pseudoTriggers: [
      `with|by|to|per|from|after|before|for|over|on|at|called|notified|told|walking ${POSSESSIVE}|the|a? ${OTHER_PERSON}|${OTHER_PERSON_POSSESSIVE}|${ACQUAINTANCE}`,
      `${OTHER_PERSON} present|aware|notified|informed|left|away`,
      `${OTHER_PERSON} died|passed .. and|,`,
      `son|daughter .. ${REPORTING_VERB}|found|took|drove that|${POSSESSIVE}? mom|dad|mother|father`,
      `me|i and the|${POSSESSIVE}? ${OTHER_PERSON}`,
      `${OTHER_PERSON} and i|me`,
      `${OTHER_PERSON} at bedside|work|home`,
      'pt',
      `${OTHER_PERSON} :`,
      `${OTHER_PERSON} ... ${POSSESSIVE} husband|wife`,
      `${PET} bit|scratched|bite|scratch|bowl|dish|toy|leash|bed|food`,
      `${OTHER_PERSON} ~get|~record|~read .. #number`,
      `${OTHER_PERSON} had to ~give|~help|~call|~lift|~wake|~hold|~shake`,
      `dead|late|deceased ${OTHER_PERSON}`,
      `~know|~recognize|~visit|~see|~pet|~feed|~help|~walk|~chase|~hug|~ask|~miss|~reach|~phone|~greet|~follow|~let|~call|~text|~wake|toward|towards|into|like|than|without ${POSSESSIVE}|the|a? ${OTHER_PERSON}`,
      `${OTHER_PERSON} ~run|~bump|~crash|~jump|~get into|on|under|between`,
      `${OTHER_PERSON} ~check|~take|~measure|~recheck it|them`,
      `${OTHER_PERSON} .. ~drop|~hear|~see|~watch ${CLIENT_OBJECT}`,
    ],
    terminators: [
      `${CLIENT_SUBJECT}|i|${REPORTING_VERB}|${CONTRAST_WORD}`,
      'found|finds|saw|heard|called|calls|thinks|notes|witnessed|concerned|worried|so',
      `took|drove|brought|taking|driving|take|sent|helped|got|picked|rushed ${CLIENT_OBJECT}`,
      VITAL_READING,
      'find|see|sees|discovered|observed|feels|believes|phoned|texted|notices',
      `wake|arouse|rouse|get|lift*|pick|caught|lowered|eased|bring|bringing|drive|carried|knocked|tripped|pulled|for ${CLIENT_OBJECT}`,
      'could|can not|barely|hardly wake|arouse|rouse|get|keep|understand',
      `#past|ran|run|haul|help|put|takes|drives|got|getting ${CLIENT_OBJECT} up|off|down|over|out|to|into|there|by`,
      `got|put|helped|get ${CLIENT_OBJECT} back to|in|into|up`,
      'checked|checks|took|takes|measured|got|recorded|logged .. temp|temperature|bp|pressure|sugar|glucose|pulse|reading',
      'him',
      'her to|up|off|down|over|out|in|into|on|at|there|back|and|flat|so|with|for|a|the|if|when|by|from',
      `when|after|once ${POSSESSIVE} sugar|glucose|pressure|bp|pulse|oxygen|temp|fever|breathing|legs|knees`,
      ':',
      'paramedics|medics|ems|they|we',
    ],
    pseudoTerminators: [`${OTHER_PERSON} was|were|got found|discovered`, 'not the|our|my pt'],
  },
  // A relative clause: "worries for a cousin who is in the hospital".
  {
    modifier: 'otherPerson',
    direction: 'forward',
    maxLength: 6,
    triggers: [`${OTHER_PERSON}|${ACQUAINTANCE}|someone|somebody .. ,? who|whos`],
    pseudoTriggers: ['pt ,? who|whos', '~know|~ask|~remember|~recognize|~tell .. who'],
    terminators: [
      `${CLIENT_SUBJECT}|${CLIENT_OBJECT}|${REPORTING_VERB}|${CONTRAST_WORD}|,|found|saw|called|drove|took|witnessed`,
      VITAL_READING,
    ],
  },
  // Another person's fall, reading or illness.
  {
    modifier: 'otherPerson',
    direction: 'forward',
    maxLength: 4,
    triggers: [OTHER_PERSON_POSSESSIVE],
    pseudoTriggers: [
      'pt',
      `with|by|to|per|from|on|at|in|after|late|dead ${POSSESSIVE}|the|a? ${OTHER_PERSON_POSSESSIVE}`,
    ],
    terminators: [
      `${CLIENT_SUBJECT}|,|and|house|home|car|room|visit|report|log|note|notebook|call`,
    ],
  },
  // The author's own mishap or illness.
  {
    modifier: 'otherPerson',
    direction: 'forward',
    maxLength: 10,
    triggers: [
      '#author also|just|myself? was|am|slipped|tripped|fell|twisted',
      '#author have a|an',
      '#author feel|felt|got down|abused|neglected|dizzy|confused|lost|checked|winded',
      'got|had|has|made me all|so? confused|mixed|dizzy',
      'this nurse|writer|aide|rn|clinician was|had|slipped|tripped|fell|twisted',
      'my own',
    ],
    pseudoTriggers: [
      'was|am told|informed|called|notified|there|here|worried|concerned|afraid|scared|unable|not|able',
      'while|when|as #author',
      'had to',
    ],
    terminators: [
      `${CLIENT_SUBJECT}|her|him|his|${REPORTING_VERB}|${CONTRAST_WORD}|found|saw|when`,
      VITAL_READING,
    ],
    pseudoTerminators: ['slipped|tripped|fell on|in|over|down her|his|pt'],
  },
];
