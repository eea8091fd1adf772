import type { Concept } from '../concept';
import { HUMOR, REASSURANCE, SPEECH } from '../cues/shared';
import {
  CRISIS_RESPONSE,
  DEATH,
  DESPAIR,
  IDEATION,
  LETHAL_MEANS,
  WANT,
} from '../cues/suicidal-ideation';
import { ESCALATION } from '../documented-follow-up';
import { SUICIDAL_IDEATION } from '../suicidal-ideation';
import {
  CLIENT_OBJECT,
  createSlot,
  OTHER_PERSON,
  OTHER_PERSON_POSSESSIVE,
  REFLEXIVE,
} from '../word-classes';

const MORTALITY_WORD: Concept = {
  phrases: [
    createSlot(`
      die dying dead death alive ~kill`),
    'of|on|keep|stop|worth living $',
    'living has|is|like',
  ],
  exceptions: [
    'assisted|daily|independent|senior living',
    '~kill me|time',
    'is|are|was|were killing',
    `dead ${OTHER_PERSON}|skin|tissue|battery|batteries|weight|tired|set|bolt|asleep|last|end|to|on`,
    'battery|batteries|phone|remote|car|plant|plants|tomatoes|flowers|vacuum .. dead|~die',
    `${OTHER_PERSON_POSSESSIVE} death`,
    'to death',
    'death of',
    'dying to|for|of|process',
    'to die for',
    `dead ${OTHER_PERSON_POSSESSIVE}`,
    'about to die',
  ],
  allowedModifiers: ['negated'],
};

const MEANS_WORD: Concept = {
  phrases: [
    createSlot(`
      ~gun ~pistol ~rifle ~shotgun ~revolver ~handgun ~firearm ~weapon ~bullet rope poison
      helium cyanide antifreeze bridge overpass balcony roof rooftop ledge tracks ~strangle
      ~jump ~overdose stash`),
  ],
  exceptions: [
    'poison ivy|oak|control',
    'roof of',
    'bridge club|game|group|of',
    '~play bridge',
    'dental|nose bridge',
    '~fix|~repair|~leak|new .. roof',
  ],
};

const INTENT_WORD: Concept = {
  phrases: [
    createSlot(`
      ~plan ~decide ~intend ~buy ~order ~load ~ready ~try ~attempt ~think ~choose chosen`),
    'going|means|aims|fixing to',
    'will|would|ill find|be|do|see',
    'a|which|what|the way',
    'next time',
    `for ${CLIENT_OBJECT}|${REFLEXIVE} $`,
  ],
  exceptions: ['care|safety plan', 'plan of'],
  allowedModifiers: ['hypothetical'],
};

const ACCEPTANCE: Concept = {
  phrases: [
    createSlot(`
      hospice dnr polst directive directives peace peaceful peacefully naturally ~hunt unloaded`),
    'look|looks|looking forward',
    'living will',
    `${WANT} to live`,
    'locked .. safe|cabinet',
    'gun safe',
    'denies|denied|no .. si|suicidal|suicide|thoughts|ideation|wish|intent',
  ],
  allowedModifiers: ['negated'],
};

const CONTRADICTIONS = [ACCEPTANCE, HUMOR, REASSURANCE];

export const SUICIDAL_TOPIC: Concept = {
  phrases: [],
  exceptions: SUICIDAL_IDEATION.exceptions,
  retractions: SUICIDAL_IDEATION.retractions,
  cueRules: [
    {
      cue: MORTALITY_WORD,
      confirmations: [INTENT_WORD, IDEATION, MEANS_WORD, LETHAL_MEANS, CRISIS_RESPONSE, DESPAIR],
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 1,
    },
    {
      cue: DEATH,
      confirmations: [SPEECH, IDEATION, INTENT_WORD, ESCALATION],
      minCount: 2,
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 1,
    },
    {
      cue: LETHAL_MEANS,
      confirmations: [SPEECH, INTENT_WORD, ESCALATION],
      minCount: 2,
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 1,
    },
    {
      cue: MEANS_WORD,
      confirmations: [INTENT_WORD, IDEATION],
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 1,
    },
  ],
};
