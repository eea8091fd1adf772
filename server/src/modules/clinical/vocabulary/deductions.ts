import type { Concept } from './concept';
import { POSSESSIVE } from './word-classes';

export const VAGUE_PHRASE: Concept = {
  phrases: [
    'tolerated|tol .. well',
    'doing|did|was|is|seems|seemed|looks|appears fine|ok|okay|alright $',
    'doing good|well|fine|ok|okay',
    'continue|cont with? current|the? poc|plan|care',
    'will|continue|cont continue? to? monitor $',
    'vitals|vs|signs|medication|everything are|were|is|was|all? stable|fine|ok|good|normal|wnl',
    'vss|nad',
    'same as last|before|usual|always|yesterday',
    'about the same',
    'no new|other? changes|issues|problems|concerns $',
    'nothing new? to report',
    'did the usual',
    `did ${POSSESSIVE} stuff|thing`,
    'did what i could',
    'care|tasks was|were? given|provided|done|completed as? per',
    'all needs|tasks were? met|done|completed',
    'looks|looking|seems a? little|bit? better|worse|bigger|smaller',
    'visit completed|uneventful',
  ],
};

export const JUDGMENTAL_PHRASE: Concept = {
  phrases: [
    'rude|cranky|lazy|crazy|annoying|obnoxious|whiny|whining|stubborn|dramatic|faking|lol|ugh',
    'waste of',
    'drama queen',
    'for attention',
  ],
};

export const TEMPLATE_PLACEHOLDER: Concept = {
  phrases: ['_ _ _', '[|<|{ enter|insert|select|describe|type ... ]|>|}', 'xxx'],
};

/** The Joint Commission's "Do Not Use" list. Case and periods matter, so these match the raw text. */
export const DO_NOT_USE_ABBREVIATIONS = [
  { pattern: /\b\d{1,5} ?u\b(?!\/)/i, advice: 'Write out units' },
  { pattern: /(?<![a-z])IU\b/i, advice: 'Write out international units' },
  { pattern: /\bq\.?d\b/i, advice: 'Write out daily' },
  { pattern: /\bq\.?o\.?d\b/i, advice: 'Write out every other day' },
  {
    pattern: /\b\d{1,5}\.0 ?(?:mg|mcg|units?)\b/i,
    advice: 'Drop the zero after the decimal point',
  },
  {
    pattern: /(?<![\w.])\.\d{1,3} ?(?:mg|mcg|ml)\b/i,
    advice: 'Add a zero before the decimal point',
  },
  {
    pattern: /\b(?:MSO4|MgSO4|MS(?= \d{1,3} ?mg))\b/,
    advice: 'Write out morphine sulfate or magnesium sulfate',
  },
];
