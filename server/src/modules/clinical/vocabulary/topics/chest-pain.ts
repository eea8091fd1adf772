import { CHEST_PAIN } from '../chest-pain';
import type { Concept } from '../concept';
import { ALARM, EPISODE, HUMOR, ONSET, SPEECH } from '../cues/shared';
import { ESCALATION } from '../documented-follow-up';
import { createSlot, PET, POSSESSIVE } from '../word-classes';

const CLIENT_CHEST: Concept = {
  phrases: [
    'her|his|my|the chest|breastbone|sternum',
    'in|on|across|through|of|to|over|behind|under|mid|left|l|central|upper chest|breastbone',
    `in|around|over|near|through|at|on|under ${POSSESSIVE}|the heart`,
    'substernal|retrosternal|midsternal|precordial|parasternal|pecho',
    `across|between ${POSSESSIVE}|the nipples|breasts|bosom`,
  ],
  exceptions: [
    'heart pill|medication|rate|dr|failure|monitor|healthy|sounds|surgery|valve|clinic|center|diet',
    'chest ct|film|x|hair|pocket|level|height',
    `off ${POSSESSIVE} chest`,
  ],
};

const OTHER_CHEST_TOPIC: Concept = {
  phrases: [
    createSlot(`
      ~wash ~dry ~bathe ~shave lotion cream ointment powder vicks vaporub rash ~itch itchy
      shingles mole ~pimple hives sunburn ~scratch patch electrodes leads port pacemaker
      catheter tube drain dressing incision scar staples ~bruise tape congestion congested
      phlegm mucus percussion vest auscultat* ~listen clear xray ~spill bib napkin blanket
      pillow ~hug ~cross ~fold chin ~stretch ~purr ~nap ${PET} baby grief skin noise ~rattle
      wheez* seatbelt ~smile mammogram`),
  ],
};

const SENSATION: Concept = {
  phrases: ['~feel|like|sensation|~rub|~hold|~point|~bother|~spread|~run|~shoot|~travel'],
};

export const CHEST_PAIN_TOPIC: Concept = {
  phrases: [],
  exceptions: CHEST_PAIN.exceptions,
  retractions: CHEST_PAIN.retractions,
  cueRules: [
    {
      cue: CLIENT_CHEST,
      confirmations: [SENSATION, SPEECH, EPISODE, ONSET, ALARM, ESCALATION],
      contradictions: [OTHER_CHEST_TOPIC, HUMOR],
      maxSentenceDistance: 0,
    },
    {
      cue: CLIENT_CHEST,
      confirmations: [SENSATION, SPEECH, EPISODE, ONSET, ALARM, ESCALATION],
      minCount: 2,
      contradictions: [OTHER_CHEST_TOPIC, HUMOR],
      maxSentenceDistance: 1,
    },
  ],
};
