import { CLIENT_OBJECT, createSlot, POSSESSIVE, type Concept } from './word-classes';

const CHEST_SYMPTOM = createSlot(`
  pain pressure tightness tight heaviness heavy discomfort hurt hurts hurting ache aches aching
  squeez* crushing burning painful stabbing tightening tightened clench* vise vice paining fire
  achy twinge* constrict* fullness pressing`);

export const CHEST_PAIN: Concept = {
  phrases: [
    'cp|angina|anginal',
    `chest .. ${CHEST_SYMPTOM}`,
    `${CHEST_SYMPTOM}|weight|band|elephant|sitting|pressing|brick|bricks|vise .. in|on|across|around|to|of|over|under|behind .. chest|sternum|breastbone`,
    'tight|heavy chest',
    `chest ... it is|was|felt|feels? real|really|very? ${CHEST_SYMPTOM}`,
    'chest ... sitting|standing|pressing on it',
    `substernal|retrosternal|midsternal|precordial .. ${CHEST_SYMPTOM}`,
    `clutch*|grabb*|grabs|holding|held|hold|gripping at? ${POSSESSIVE}|the? chest`,
    'heart is|was? hurt|hurts|hurting|pain',
    'having a heart attack',
    `${CHEST_SYMPTOM} in|around|over|near ${POSSESSIVE}|the? heart`,
    `${CHEST_SYMPTOM} in|on|at the? middle|center|left|right|l|r side? of ${POSSESSIVE}|the? chest`,
    'chest feels|felt|feel|feeling like',
    `chest .. bothering|killing ${CLIENT_OBJECT}`,
    `rubbing|pressing|pointing|pointed|points|fist .. chest|sternum|breastbone ... ${CHEST_SYMPTOM}|like`,
    'took|used|needed|required .. nitro|nitros|ntg|nitroglycerin ... relief|relieved|helped|eased|pain',
    `like|feeling|sensation|funny|knot|cramp .. in|on|across|around ${POSSESSIVE}|the chest`,
    'pain ... location|site|located :|in? the|mid|left|l? chest',
    `${CHEST_SYMPTOM} .. under|behind|below ${POSSESSIVE}|the? left|l breast`,
  ],
  exceptions: [
    'chest wall|tube|incision|port|xray|rash|wound|dressing|clear',
    'stable angina',
    'blood pressure',
    'pressure injury|ulcer|sore|dressing',
    'pain|cp free',
    'pain|cp :? 0',
    'cp|angina|pain protocol|plan|precautions|teaching|education',
    'chest of drawers',
    'cedar|ice|hope|toy|medication chest',
    'chest congestion|cold|freezer|strap|pt|physio*|percussion',
    'cp ... spastic*|quadripleg*|palsy',
    'spastic* .. cp',
    'cp assessment|status|system',
    'incisional|surgical|musculoskeletal chest',
    'heart hurts|hurt|aches for',
    'cp|pain|angina :|- 0',
    `cold|congestion|rattle|mucus|phlegm|rash|bruise in|on ${POSSESSIVE}|the chest`,
  ],
  cuePairs: [
    {
      cue: {
        phrases: [`${CHEST_SYMPTOM}`],
        exceptions: ['blood pressure', 'pain :? 0|free'],
      },
      confirmation: {
        phrases: [
          `down|into|to ${POSSESSIVE}|the? left|l arm ... jaw|sweat*|diaphore*|nause*|nitro`,
          'took|used|gave|given|needed .. nitro|nitros|ntg|nitroglycerin',
          'relieved|eased|resolved .. nitro|nitros|ntg|nitroglycerin',
        ],
        exceptions: ['nitro|ntg|nitroglycerin patch|paste|bottle'],
      },
      maxSentenceDistance: 0,
    },
    {
      cue: {
        phrases: ['chest|sternum|breastbone|substernal'],
        exceptions: [
          'chest wall|tube|incision|port|xray|rash|wound|dressing|clear|of',
          'rash|washed|lotion|patch|shingles ... chest',
        ],
      },
      confirmation: {
        phrases: [
          'radiat*|spreading|shooting|going|goes|went|moving .. arm|jaw|neck|shoulder',
          'elephant|vise|crushing|squeezing',
          'it|that .. hurt|hurts|hurting|aches',
        ],
      },
      maxSentenceDistance: 0,
    },
  ],
};
