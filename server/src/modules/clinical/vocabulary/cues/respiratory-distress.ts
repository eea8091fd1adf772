import type { Concept, CueRule } from '../concept';
import { ESCALATION } from '../documented-follow-up';
import { createSlot } from '../word-classes';

const BREATHING: Concept = {
  phrases: ['breath|breaths|breathe|breathes|breathing|respirations|air|wind'],
  exceptions: [
    'room|fresh|to air',
    'air mattress|condition*|dry|dried|cushion|overlay',
    'breath sounds',
    'air ... humid|muggy',
    'deep breath|breaths',
    'breathing|respirations .. easy|easier|even|fine|normal|unlabored|better|ok|good|regular',
  ],
};

export const RESPIRATORY_CUE_RULES: CueRule[] = [
  {
    cue: {
      phrases: ['wheez*|gurgl*|tachypne*|grunting|orthopnea|winded'],
    },
    confirmations: [
      {
        phrases: [
          'worse|worsening|severe|severely|badly|audibl*|loud|loudly|terribl*|awful|panick*|distress|choking',
          'not|unable to? lie|lay|talk|speak',
        ],
        exceptions: ['not lie|lay on'],
      },
    ],
    maxSentenceDistance: 0,
  },
  {
    cue: BREATHING,
    confirmations: [
      {
        phrases: [
          createSlot(`
      struggl* fight* fought strain* heav* gulp* suck* straw belly retract* panic* frantic* terrible awful worse worsening
      rattl* gurgl* whistl* choking barely hardly harder faster effort distress* scared
      frighten* rough noisy`),
          'very|so|real|really|too fast|hard|bad|quick|loud',
          'not|no .. enough',
          'can|could not .. get|pull|draw|take|talk|speak|lie|lay',
          'leaning|hunched|bent forward|over',
        ],
      },
    ],
    maxSentenceDistance: 0,
  },
  {
    cue: {
      phrases: [
        'wheezing|gurgl*|tachypne*|grunting|winded|choking|puffing|drowning',
        'bolt upright',
        'not|unable to? lie|lay flat|down',
        'not|barely|hardly .. get .. word|words|sentence out',
      ],
    },
    confirmations: [ESCALATION],
    maxSentenceDistance: 1,
  },
];
