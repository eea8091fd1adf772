import { createSignCountRules, type Concept } from '../concept';
import { FAILED_COGNITION, REDUCED_AROUSAL, WEAK_SIGNS } from '../cues/mental-status';
import {
  ALARM,
  AS_USUAL,
  CHANGE_FROM_BASELINE,
  HUMOR,
  ONSET,
  REASSURANCE,
  URGENT_RESPONSE,
} from '../cues/shared';
import { ESCALATION } from '../documented-follow-up';
import { MENTAL_STATUS_CHANGE } from '../mental-status';
import { CLIENT_SUBJECT, createSlot, POSSESSIVE, WEEKDAY } from '../word-classes';

const MIND_WORD: Concept = {
  phrases: [
    createSlot(`
      memory cognition cognitive cognitively mentation mental mentally mind personality behavior
      orientation sensorium attention thinking lucid coherent alertness consciousness conscious`),
  ],
  allowedModifiers: ['negated', 'habitual', 'historical'],
};

const SPEECH_WORD: Concept = {
  phrases: [
    createSlot(`
      speech words word ~sentence ~answer ~reply ~speak ~talk ~conversation ~chat chatty ~groan
      ~moan ~mumble ~mutter`),
  ],
  allowedModifiers: ['negated', 'habitual'],
};

const AROUSAL_WORD: Concept = {
  phrases: [
    createSlot(`
      awake ~wake ~sleep asleep ~rouse ~arouse ~stir ~doze eyes ~respond`),
  ],
  allowedModifiers: ['negated'],
};

const KNOWLEDGE_WORD: Concept = {
  phrases: [
    createSlot(`
      ~know ~recognize ~remember ~recall ~understand ~forget lost name names`),
    'what day|time|year|month',
    `where ${CLIENT_SUBJECT}|i is|was|am`,
    'who i|we',
  ],
  exceptions: ['i|you|me|us|we|to do|did? not? know|remember|forget'],
  allowedModifiers: ['negated', 'habitual'],
};

const BELIEF_WORD: Concept = {
  phrases: [
    createSlot(`
      ~think ~believe ~swear ~insist ~claim convinced certain ~imagine mistook`),
    '~see|~hear things',
    '~ask .. why|where|when|who',
    '~try to',
  ],
  exceptions: ['i|we|me .. ~think|~believe|~ask|~try'],
  allowedModifiers: ['negated'],
};

const DEFICIT_WORD: Concept = {
  phrases: ['not|unable|barely|hardly|only|wrong|off|strange|odd|trouble|~keep'],
  allowedModifiers: ['negated'],
};

const ALERT_AND_ORIENTED: Concept = {
  phrases: [
    'alert|oriented|aox|aao|ox|o .. x? 3|4',
    'alert and|,|& oriented',
    'fully|completely|perfectly oriented|alert|awake|clear|lucid',
    '~wake|~rouse|~arouse up? easily|readily|right',
    'clear headed|minded',
    'mind|thinking|memory is|was? clear|sharp|fine',
    `${POSSESSIVE} usual|normal|old self`,
    'knew me|the',
  ],
  exceptions: [
    'normally|usually|ordinarily|always|baseline|previously ... alert|oriented|aox|aao|ox|o|fully|clear',
    `alert|oriented|aox|aao|ox|o|fully|clear ... yesterday|last|soc|baseline|previously|${WEEKDAY}`,
  ],
};

const CONTRADICTIONS = [AS_USUAL, ALERT_AND_ORIENTED, REASSURANCE, HUMOR];

export const MENTAL_STATUS_TOPIC: Concept = {
  phrases: [],
  exceptions: MENTAL_STATUS_CHANGE.exceptions,
  retractions: MENTAL_STATUS_CHANGE.retractions,
  cueRules: [
    ...WEAK_SIGNS.map((cue) => ({
      cue,
      confirmations: [CHANGE_FROM_BASELINE],
      contradictions: [AS_USUAL],
      maxSentenceDistance: 1,
    })),
    ...createSignCountRules({
      signs: WEAK_SIGNS,
      supportingSigns: [ONSET, ALARM, URGENT_RESPONSE, CHANGE_FROM_BASELINE],
      minSignCount: 3,
      contradictions: [AS_USUAL],
      maxSentenceDistance: 1,
    }),
    {
      cue: FAILED_COGNITION,
      confirmations: [REDUCED_AROUSAL, MIND_WORD],
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 2,
    },
    ...createSignCountRules({
      subject: CHANGE_FROM_BASELINE,
      signs: [MIND_WORD, KNOWLEDGE_WORD, BELIEF_WORD],
      supportingSigns: [SPEECH_WORD, AROUSAL_WORD, DEFICIT_WORD, ALARM, ESCALATION],
      minSignCount: 2,
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 2,
    }),
    ...createSignCountRules({
      subject: CHANGE_FROM_BASELINE,
      signs: [SPEECH_WORD, AROUSAL_WORD],
      supportingSigns: [DEFICIT_WORD, ALARM, ESCALATION],
      minSignCount: 3,
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 1,
    }),
    ...createSignCountRules({
      subject: ONSET,
      signs: [MIND_WORD, KNOWLEDGE_WORD, BELIEF_WORD, SPEECH_WORD, AROUSAL_WORD],
      supportingSigns: [ALARM, URGENT_RESPONSE],
      minSignCount: 3,
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 1,
    }),
  ],
};
