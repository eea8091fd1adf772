import type { Concept, CueRule } from '../concept';
import {
  CLIENT_OBJECT,
  OTHER_PERSON,
  OTHER_PERSON_POSSESSIVE,
  POSSESSIVE,
  REFLEXIVE,
} from '../word-classes';

export const WANT =
  'want|wants|wanted|wanting|wish|wishes|wished|wishing|hope|hopes|hoping|pray|prays|praying|desire*|longing';

const DEATH: Concept = {
  phrases: [
    'die|dying|dead|death',
    'not|never wake|waking|woke up? $',
    'not|longer be? here|around|alive anymore|tomorrow|next|much|by|when',
    'be done|over with it|everything|all',
    'it|this all? be|was|were over',
    'make it all? stop|end',
    'do the job',
    'wants|want|wanted out $',
    'finish it|things|myself|himself|herself off|all',
    'for good $',
    'disappear|forever',
  ],
  exceptions: [
    `dead ${OTHER_PERSON}|skin|tissue|battery|weight|tired`,
    'battery|batteries|phone|remote|car|plant|plants .. dead|die|dying',
    `${OTHER_PERSON_POSSESSIVE} death`,
    'death of',
    'peace|afraid|fear|scared|actively .. dying|death',
    'dying to|for|process',
  ],
};

export const SUICIDAL_CUE_RULES: CueRule[] = [
  {
    cue: {
      phrases: [
        `take|taking|swallow*|drink* the|a|${POSSESSIVE} whole|entire bottle`,
        'take|taking|swallow* them|em all',
        'take|taking|swallow* .. all|handful|enough .. pill|medication',
        'not|never wake|waking up $',
        'not|never wake|waking up again|anymore|ever',
        'not|longer be|being alive|around|living',
        'not|longer be|being here anymore|much|next',
        `join|joining ${POSSESSIVE} dead|late|deceased`,
        'join|joining|with .. in heaven',
        'stop eating ... die|over|end',
        `end|ending ${POSSESSIVE}|the|this suffering|misery`,
      ],
      exceptions: ['take|taking .. all .. pill|medication as|with|on|in|correctly|daily'],
    },
    confirmations: [
      {
        phrases: [
          `${WANT}|thinking|thoughts|thinks|considered|considering|tempted|easier|planning|ready`,
          'thought of|about',
          'be done',
        ],
      },
    ],
    maxSentenceDistance: 0,
  },
  {
    cue: {
      phrases: ['rope|noose|gun|pistol|shotgun|rifle|revolver'],
    },
    confirmations: [
      {
        phrases: [
          'picked out',
          'not|never come|coming back',
          'one of these days',
          'bad enough',
          'thinks|think|thinking|thought about|of .. using|the|his|her',
          'looking at it',
          'has|have|made a plan',
          'when the time comes',
          'not go through with it',
        ],
      },
    ],
    maxSentenceDistance: 0,
  },
  {
    cue: {
      phrases: [
        'gun|pistol|rifle|shotgun|revolver|handgun|firearm|rope|noose|razor|knife|cuts|overdos*',
      ],
    },
    confirmations: [
      {
        phrases: [
          `use|using|used|turn|turning it|one on ${REFLEXIVE}`,
          'on purpose',
          'way out $',
          'get it over with',
          'be done with it',
        ],
      },
    ],
    maxSentenceDistance: 1,
  },
  {
    cue: DEATH,
    confirmations: [
      {
        phrases: [
          `${WANT}|rather|sooner|welcome|deserve*|plan|plans|planned|planning|tempted`,
          'just as soon',
          'wrote|written|writing .. note|notes|letter|letters',
          'gave|giving|given .. away',
          'affairs in order',
          'how many|much',
          'why .. not',
          'burden|hopeless*|worthless|useless|pointless',
          'gun|pistol|rifle|shotgun|rope|overdos*|stash*|stockpil*',
        ],
        exceptions: ['care plan', 'plan of care'],
      },
    ],
    maxSentenceDistance: 0,
  },
  {
    cue: {
      phrases: [
        ...DEATH.phrases,
        'burden|hopeless*|worthless|pointless|goodbye|goodbyes|gun|guns|pistol|rifle|shotgun|firearm*|rope',
        'no|the point|use|reason',
        'give|giving|gave|given up|away',
        'had enough',
        'can not go|take|do on|it|this',
      ],
      exceptions: DEATH.exceptions,
    },
    confirmations: [
      {
        phrases: [
          '988|crisis',
          'safety plan|contract',
          `not leave ${CLIENT_OBJECT} alone`,
          'removed|locked|secured|took .. gun|guns|pistol|firearm*|rifle|shotgun|knives|rope',
        ],
        exceptions: ['hypertensive|cell crisis'],
      },
    ],
    maxSentenceDistance: 3,
  },
];
