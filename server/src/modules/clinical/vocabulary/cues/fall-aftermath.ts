import type { Concept } from '../concept';
import { BODY_PART, CLIENT_OBJECT, POSSESSIVE, REFLEXIVE } from '../word-classes';

// What follows a fall. These confirm the cues in falls.ts.

export const HELPED_UP: Concept = {
  phrases: [
    `not|unable|hour|hours|minutes to? get ${REFLEXIVE}? back? up`,
    `got|get|getting|picked|pick|lifted|lift|pulled|hoisted|haul|hauled|helped|help|assisted|raise ${CLIENT_OBJECT}|${REFLEXIVE} back? up`,
    `got|get|getting|lifted|lift|helped|assisted .. back? to|on|onto ${POSSESSIVE} feet`,
    `get|lifted|lift|hoisted ${CLIENT_OBJECT} back`,
    'helped|assisted|lifted back? up',
    `got|put|helped ${CLIENT_OBJECT} back to|in|into`,
    `got back? up by|on ${REFLEXIVE}|${POSSESSIVE}`,
    'help|helped .. stand|get up',
    'not|unable|no can|to? rise|arise',
    'no can get|stand up',
    `~crawl|~scoot|~drag ${REFLEXIVE}? to|over|across`,
    `~lift|~pick|~hoist ${CLIENT_OBJECT} $`,
    'took .. two|2|both|three of us|them',
    `not|never try? to? move|lift ${CLIENT_OBJECT} $`,
    'been down there? since|for|all',
    'not|unable to? reach|get .. phone|pendant|button',
    '~yell|~holler|~call|~bang for help',
    `~pull|~haul|~drag|~push|~work ${REFLEXIVE} back? up`,
  ],
};

export const INJURY: Concept = {
  phrases: [
    `hit|hitting|struck|striking|bumped|banged|cracked|smacked|skinned|scraped|bruised|broke|cut|twisted|hurt|injured|split|gashed ${POSSESSIVE}|the|up|both? l|r|left|right? ${BODY_PART}`,
    'goose egg',
    'black eye',
    'shiner',
    'scratched|banged|scraped|skinned|scuffed|bunged up',
    `${BODY_PART} is|was|looks|all .. purple|swollen|sore|bleeding|black`,
    'sore|swollen|bloody|bleeding|split tailbone|wrist|hip|elbow|lip|nose|head|ribs',
    'skin tear',
    'rug|carpet burn',
    'abrasion*|laceration*|bruis*|contusion*|hematoma|bump|lump|knot|gash|graze|scrape|scrapes|sprain*|fractur*',
    `${BODY_PART} is|was|looks|all? .. puffy|tender|skinned|scraped|swelled|swole|hurts`,
    'shaken|shook up',
    'stitches|staples|concussion',
  ],
};

export const HEAD_CHECK: Concept = {
  phrases: [
    `hit|hitting|strike|striking|struck|bump|bumped ${POSSESSIVE}|the? head`,
    'head strike|injury|trauma',
    'neuro check|checks',
  ],
  allowedModifiers: ['negated'],
};

export const INJURY_CHECK: Concept = {
  phrases: [
    ...HEAD_CHECK.phrases,
    'injury|injuries|injured|uninjured|unhurt|loc',
    'not|nothing is|was|get? hurt|hurts|broken|broke',
    'incident|occurrence report|form',
    'shortening|deformity',
  ],
  exceptions: ['pressure|tissue|cord|brain|kidney injury|injuries'],
  allowedModifiers: ['negated'],
};

export const RESCUE_CREW: Concept = {
  phrases: ['fire|firemen|fireman|firefighter*|ems|paramedics|medics|squad|911'],
};
