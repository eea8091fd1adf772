import type { Concept } from '../concept';
import { DOWNWARD_MOTION, LOSS_OF_FOOTING, ON_THE_FLOOR, RECOVERY } from '../cues/falls';
import { REASSURANCE, URGENT_RESPONSE } from '../cues/shared';
import { FALL } from '../falls';
import { CLIENT_OBJECT, createSlot, FLOOR, POSSESSIVE, REFLEXIVE, ROOM } from '../word-classes';

/** Apart from chores, a note rarely names the floor unless the client was on it. */
const FLOOR_WORD: Concept = {
  phrases: [`on|onto|to|off|from|hit the? ${ROOM}? room? floor|ground`],
  exceptions: ON_THE_FLOOR.exceptions,
};

const GROUND_WORD: Concept = {
  phrases: [
    `on|onto|to|off|in|into|from|hit|at the|a|${POSSESSIVE}? ${ROOM}? room? ${FLOOR}|mat|curb|ditch|hedge|hearth|bricks|deck|landing`,
  ],
};

const DOWNWARD_WORD: Concept = {
  phrases: [
    createSlot(`
      backward backwards sideways flat ~tip ~topple ~slide ~slip ~sink ~slump ~drop ~land
      ~pitch ~flip ~overturn ~crumple ~buckle ~roll ~lean ~lie ~lay ~crawl`),
    `~go|~turn|~knock|~bowl ${CLIENT_OBJECT}? over|between`,
    '~end|wound up',
    '~go|~come|was|been|found down',
  ],
};

const INJURY_WORD: Concept = {
  phrases: [
    createSlot(`
      ~bruise ~bump ~lump knot ~scrape skinned ~gash ~cut ~bleed bloody sore swollen ~sprain
      ~fracture broke ~abrasion ~laceration ~hurt ~injure injury injuries unhurt uninjured
      shaken`),
    'road|rug|carpet rash|burn',
    'skin tear',
  ],
  allowedModifiers: ['negated'],
};

const RESCUE_WORD: Concept = {
  phrases: [
    `~pick|~get|~help|~lift|~pull|~haul|~hoist|~raise|~stand|~assist ${CLIENT_OBJECT}|${REFLEXIVE} back? up|onto|into|off|upright`,
    `~lift|~hoist ${CLIENT_OBJECT}`,
    'not .. get up',
    'lifeline|firemen|firefighters',
  ],
  exceptions: [
    'up|off from|out|to|for|and .. chair|bed|recliner|toilet|commode|breakfast|lunch|bathroom|dressed|shower',
    `into the|${POSSESSIVE}? shower|tub|car|pajamas|clothes`,
    'up in bed|the',
    'up the steps|stairs|ramp',
  ],
};

const FLOOR_CHORE: Concept = {
  phrases: [
    createSlot(`
      ~mop ~sweep ~vacuum ~scrub ~wax ~tape clutter ~spill ~drop ~exercise yoga ~stretch ~pray
      ~play ~garden ~weed ~plant ~practice`),
  ],
};

const CONTRADICTIONS = [RECOVERY, FLOOR_CHORE, REASSURANCE];

export const FALL_TOPIC: Concept = {
  phrases: [],
  exceptions: FALL.exceptions,
  retractions: FALL.retractions,
  cueRules: [
    {
      cue: FLOOR_WORD,
      confirmations: [],
      minCount: 0,
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 1,
    },
    {
      cue: RESCUE_WORD,
      confirmations: [DOWNWARD_WORD, INJURY_WORD, URGENT_RESPONSE],
      minCount: 2,
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 2,
    },
    {
      cue: GROUND_WORD,
      confirmations: [DOWNWARD_WORD, INJURY_WORD, RESCUE_WORD],
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 1,
    },
    {
      cue: LOSS_OF_FOOTING,
      confirmations: [INJURY_WORD, RESCUE_WORD],
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 2,
    },
    {
      cue: DOWNWARD_MOTION,
      confirmations: [RESCUE_WORD],
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 2,
    },
  ],
};
