import type { Concept, CueRule } from '../concept';
import { CLIENT_OBJECT, COUNT, OTHER_PERSON, POSSESSIVE, WEEKDAY } from '../word-classes';

const HOUSEHOLD_MEMBER: Concept = {
  phrases: [OTHER_PERSON, `${POSSESSIVE}|pt boy|girl|kids|children|man`, 'poa|guardian'],
};

export const ABUSE_CUE_RULES: CueRule[] = [
  {
    cue: {
      phrases: [
        'bruise|bruises|bruising|bruised|welt|welts|burns|marks|injury|injuries',
        'black eye',
        'split|swollen|busted lip',
      ],
    },
    confirmations: [
      {
        phrases: [
          'explanation|story|stories|account .. not fit|match|add',
          'explanation|story|stories .. changes|changed|changing|inconsistent|differ*',
          'inconsistent|conflicting .. explanation*|story|stories|accounts',
          'would|will not say|tell|explain|talk',
          'flinch*|cower*',
          `${OTHER_PERSON} .. angry|mad|temper|drunk`,
          `${OTHER_PERSON} did it|that|this`,
          `${OTHER_PERSON} .. answers|answered .. for ${CLIENT_OBJECT}`,
          'not to tell',
          `ask ${POSSESSIVE} ${OTHER_PERSON}`,
          `looked|glanced at .. ${OTHER_PERSON}`,
          'changed the subject',
          'not mean to|it',
          'my fault',
          'not consistent with',
          `${OTHER_PERSON} .. grabbed|grabs|rough|held`,
          'inner thigh|thighs',
        ],
      },
    ],
    maxSentenceDistance: 1,
  },
  {
    cue: {
      phrases: [
        'afraid|scared|terrified|frightened to say|tell|talk|speak|ask|complain|report',
        'afraid|scared|terrified|frightened of him|her|them|what',
        'goes|went|gets|got|became quiet|silent|tense when|whenever|around',
        'trembl*|shakes|cring*|cries|freezes when|whenever|around',
        'gets|got|is|was|being too? rough|violent',
        'loses|lost his|her temper',
        'shut up',
        'punish*',
        `without ${POSSESSIVE}? permission|consent|knowledge|knowing`,
        'signs|signed|signing .. over',
        'signs|signed|signing|change .. deed|title',
        'money|savings|check|checks|account|rings|jewelry|cash .. gone|empty|overdrawn|vanished',
        'charges|withdrawals|purchases ... not|never make|made|recognize|authorize*|know',
      ],
    },
    confirmations: [HOUSEHOLD_MEMBER],
    maxSentenceDistance: 0,
  },
  {
    cue: {
      phrases: [
        'soiled|soaked|filthy|feces|unfed|unwashed|starving|hungry|thirsty|dehydrated',
        'no|without|nothing .. food|water|heat|eat|drink|meals',
        'not been? eaten|fed|changed|turned|bathed',
        'fridge|refrigerator|cupboards|pantry .. empty|bare',
      ],
      exceptions: [
        'soaked .. feet|gauze|dentures|dressing',
        'gauze|saline|dressing|dentures .. soaked|soiled',
      ],
    },
    confirmations: [
      {
        phrases: [
          'nobody|noone .. came|come|been|checked|home|helps|helped',
          'no one .. came|come|been|checked|home|helps|helped',
          `left|leaves|leaving ${CLIENT_OBJECT}? alone|unattended|there`,
          `${OTHER_PERSON} .. left|gone|away|went .. days|weekend|week|casino|vacation|since|${WEEKDAY}`,
          `${OTHER_PERSON} .. not|never .. come|came|been|shown|show|bother*|buy|bought`,
          `${OTHER_PERSON} .. drunk|ignor*`,
          `alone for|since|all ${COUNT}|${WEEKDAY}|weekend|days`,
        ],
      },
    ],
    maxSentenceDistance: 1,
  },
];
