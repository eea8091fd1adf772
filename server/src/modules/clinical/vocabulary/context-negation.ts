import type { ContextRule } from './context-rule';
import {
  CLIENT_SUBJECT,
  CONTRAST_WORD,
  FINITE_VERB,
  OTHER_PERSON,
  POSSESSIVE,
  RECENT_TIME,
  REPORTING_VERB,
  VITAL_READING,
} from './word-classes';

export const NEGATION_RULES: ContextRule[] = [
  // A negated noun starts a list: "denies chest pain, SOB or falls".
  {
    modifier: 'negated',
    direction: 'forward',
    maxLength: 18,
    triggers: [
      'no|without|denies|denied|deny|denying|neither|nor|zero|neg|nothing',
      'negative for',
      'free|absence of|from',
      '( - )',
      'no|without|denies|denied any|new|further|other|current? reports|complains',
      'not|never had|have|having|notic*|report*|see|seen|show*|find|feel|felt|been any',
      'not|never experienc*|exhibit*|endors*|display*|complain*|voic*',
      'not|never had|have|having .. dizziness|falls|fever|nausea|pain ,',
      'negative|denials|negatives :',
    ],
    pseudoTriggers: [
      'no one|longer|answer|relief|better|improvement|reason|idea|food|heat|help',
      `without using? ${POSSESSIVE}|the|a? walker|cane|help|assist*|oxygen|o2|relief|warning|food`,
      ': no|denies|denied|neg $',
      'no warning|money|refill|refills|energy|appetite|strength',
      'she|he|pt no',
    ],
    terminators: [
      `${CONTRAST_WORD}|${CLIENT_SUBJECT}|i|${FINITE_VERB}|${OTHER_PERSON}`,
      'says|said|states|stated|reports|complains|complained|admits|endorses|told',
      'after|when|while|so|from|just|only|still|now|yet|very|positive|+',
      ', with|newly|moderate|large|copious|thick|severe|more',
      'and now|also|the',
      'due to',
      'out of medication|pill',
      VITAL_READING,
      ', .. pain|pressure|cp .. #number / 10',
      ', new|increased|increasing|worsening|did|does|appears|became|reported|noted|seen|thinks',
      ', .. since|started last? yesterday|this|night',
      'with|during|following .. fall',
      `, and .. ${RECENT_TIME}|#past`,
      'became|began|developed',
      ', .. drainage present',
    ],
  },
  // A negated verb ends with its clause: "did not fall or hit her head".
  {
    modifier: 'negated',
    direction: 'forward',
    maxLength: 8,
    triggers: [
      'not|never|non',
      'none',
      'no longer',
      `denies|denied that? ${CLIENT_SUBJECT}`,
      'refused|refuses|declined|declines to? go|transport*|er|ed|ems|911|ambulance',
      '[ ]',
      '☐',
    ],
    pseudoTriggers: [
      'not only|sure|know|remember|relieved|tell|report|mention|witnessed',
      'none left|since|for|of',
      ':|- none',
    ],
    terminators: [
      `,|and|so|when|after|since|while|from|with|[|☒|☑|${CONTRAST_WORD}|${CLIENT_SUBJECT}|i`,
      `${REPORTING_VERB}|keeps|thinks|found`,
      'due to',
    ],
  },
  // One answer follows a list: "Chest pain, dyspnea and edema all denied".
  {
    modifier: 'negated',
    direction: 'backward',
    maxLength: 14,
    triggers: ['all|both|are|were denied|absent|negative $', 'she|he|pt said|says|answered no $'],
    pseudoTriggers: [],
    terminators: [
      `${CONTRAST_WORD}|${REPORTING_VERB}|${FINITE_VERB}|call|go|offered|ekg|ct|xray|xrays|labs|tests`,
    ],
  },
  // The answer follows its question: "Falls since last visit: none".
  {
    modifier: 'negated',
    direction: 'backward',
    maxLength: 7,
    triggers: [
      'no|n|none|denied|denies|absent|negative|neg|n/a $',
      'none|not noted|reported|present|observed|seen|voiced|suspected|identified|needed|indicated',
      ':|- none|never',
      'denied by',
      ':|= 0 $',
      ': _|[',
      ': $',
      'ruled out',
    ],
    pseudoTriggers: [': [ x'],
    terminators: [`,|and|with|asked|injury|injuries|loc|fracture|xray|ct|${CONTRAST_WORD}`],
  },
];
