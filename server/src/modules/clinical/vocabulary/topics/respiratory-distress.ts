import type { Concept } from '../concept';
import { AIRWAY_SIGN, BREATHING_EFFORT, BREATHING_POSTURE } from '../cues/respiratory-distress';
import { ALARM, AS_USUAL, HUMOR, REASSURANCE } from '../cues/shared';
import { RESPIRATORY_DISTRESS } from '../respiratory-distress';
import { createSlot } from '../word-classes';

const BREATH_WORD: Concept = {
  phrases: [
    createSlot(`
      ~breathe breath breaths air aire wind respirations respiration inspiration inspirations
      inhalation airway bronchospasm`),
  ],
  exceptions: [
    'room|fresh|to|on|cold|night air',
    'air mattress|condition*|dry|dried|cushion|overlay|fryer|force|freshener|bubble|bubbles|filter|purifier|cast|bed|loss',
    'in|at the air',
    'air in',
    'breath sounds',
    'bad|fruity breath',
    'respirations|breathing #number',
    'the wind',
    'some|in air',
  ],
  allowedModifiers: ['negated'],
};

const BREATHING_QUALITY: Concept = {
  phrases: [
    createSlot(`
      fast faster quick quickly rapid rapidly short shallow tiny hard harder heavy heavily loud
      noisy coarse wet ragged effortful effort laborious labor strained uneven jerky bad poor
      poorly worse ~struggle ~fight ~strain ~gulp ~sip ~drag ~pull ~suck ~heave ~pant ~lack
      missing hungry starved tired tiring exhaust* race marathon running falta`),
    'not|no|barely|hardly|little .. ~fill|enough|~move|~come|movement',
    'very little',
  ],
};

const EASY_BREATHING: Concept = {
  phrases: [
    createSlot(`
      easy easily easier unlabored nonlabored eupneic clear cta ctab regular normal normally
      fine comfortable comfortably improved better quiet spirometer ~exercise ~practice
      technique relaxation yoga`),
    'even and|,|&',
    'deep ~breath|breathing',
    'pursed lip',
    'full sentences',
  ],
};

const CONTRADICTIONS = [EASY_BREATHING, AS_USUAL, HUMOR, REASSURANCE];

export const RESPIRATORY_TOPIC: Concept = {
  phrases: [],
  exceptions: RESPIRATORY_DISTRESS.exceptions,
  retractions: RESPIRATORY_DISTRESS.retractions,
  cueRules: [
    {
      cue: BREATH_WORD,
      confirmations: [BREATHING_QUALITY],
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 0,
    },
    {
      cue: BREATH_WORD,
      confirmations: [AIRWAY_SIGN, BREATHING_POSTURE, BREATHING_EFFORT, ALARM],
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 1,
    },
    {
      cue: AIRWAY_SIGN,
      confirmations: [BREATHING_QUALITY],
      contradictions: CONTRADICTIONS,
      maxSentenceDistance: 1,
    },
  ],
};
