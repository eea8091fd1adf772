import type { Concept } from './concept';
import {
  CLIENT_OBJECT,
  CLIENT_SUBJECT,
  COUNT,
  OTHER_PERSON,
  POSSESSIVE,
  REFLEXIVE,
  REPORTING_VERB,
  splitWords,
} from './word-classes';

/** Each verb or task is a separate piece of evidence. */
export const CARE: Concept = {
  phrases: [
    ...splitWords(`
      administered adjusted ambulated applied arranged assisted|assist bathed brushed
      changed|change checked cleaned cleansed cleared coached collected combed cooked corrected
      counted covered cultured discarded drawn|drew dressed dried elevated emptied faxed fed
      filled|prefilled|refilled fixed flushed gave|give|given held helped|help infused injected
      inserted inspected irrigated labeled marked measured moved obtained offloaded|floated
      ordered|requested organized packed palpated|auscultated performed placed
      positioned|repositioned|propped prepared|prepped|served raised rechecked|recheck|retook
      reconciled redirected|reoriented|reassured redressed removed replaced rerouted secured
      shampooed shaved soaked stayed toileted|toileting transferred|transfer turned|turn walked
      washed|wash weighed wrapped|rewrapped bath|shower|showered lotion|lotioned
      laundry|linens|sheets dishes|vacuumed|swept|mopped|trash added accessed|deaccessed
      activated assessed|evaluated|examined|listened bandaged|taped catheterized debrided
      disconnected|discontinued drained filed|trimmed hooked|reconnected installed instilled
      locked massaged|rubbed outlined practiced pulled restocked|stocked sent started suctioned
      swabbed|swab tested verified|confirmed wiped|rinsed groomed|braided hoyer shopped|groceries
      fluids|hydrated rested laid restarted updated`),
    'peri|oral|mouth|foot|nail|hair|catheter|cath|denture|incontinence|trach|ostomy care',
    'made|make|heated|warmed .. breakfast|lunch|dinner|supper|bed|oatmeal|eggs|soup|sandwich|toast|meal',
    'set .. up|alarm|alarms|box|planner',
    'did|do|done .. exercise|exercises|rom|stretches',
    'worked on',
    'put .. on|in',
    'reconciliation|check|checks|exam|screen|assessment|plan|report .. done|completed|filed|made|written',
    'neb|nebs|duoneb|nebulizer|ntg|nitro|asa .. x|#number',
    `sat ${CLIENT_OBJECT} up|upright|down`,
    'cold|ice|warm pack|compress|cloth',
    'mg|mcg|units .. im|sq|subq|iv|sl',
    // Actions that the list above lacks.
    '#author #past',
    '#past with|using|via|per',
    'per standing|md|dr? order|orders|protocol',
  ],
  exceptions: [
    'care was? given|performed',
    'no change',
    `#author arrived|${REPORTING_VERB}`,
    `gave|give ${CLIENT_OBJECT}? care`,
  ],
};

export const TEACHING: Concept = {
  phrases: [
    'taught|educated|instructed|reinforced|reviewed|explained|coached|counseled|advised|discussed|reminded|remind|encouraged|cued|prompted|reeducated|reinstructed|retaught|instr|trained|warned|drill|drilled|briefed|counselled',
    'teaching|education|instruction|instructions|edu|ed .. on|re|about|regarding|given|provided|done',
    'teaching|education|edu :',
    'went over|through',
    `showed|told ${CLIENT_OBJECT}|them|${OTHER_PERSON} .. how|to|about`,
    'medication|pill reminder|reminders',
    'practiced|quizzed|rehearsed|recommended|emphasized|stressed|cautioned|clarified|teach',
    'i|sn|nurse showed|demonstrated',
    `showed the? ${CLIENT_OBJECT}|them|${OTHER_PERSON}`,
    'repeated|explained when|why|how',
    'after .. teaching|instruction|review|demo|demonstration|coaching|explanation',
    'safety|action plan',
    'as instructed|taught',
    'talked about|through .. how|when|why|what',
    'showed|shown how',
    'demod|demo|demonstrated',
    'taught|teach|read back',
    '~ask what .. would do',
    'told|said|repeated|stated me|it back',
  ],
  exceptions: ['teaching|education : none|n/a|_|[', 'teaching|education : $'],
};

const LEARNER = `${CLIENT_SUBJECT}|${OTHER_PERSON}|both|they|attendant`;

export const RESPONSE: Concept = {
  phrases: [
    'verbaliz*|demonstrat*|redemonstrat*|demo|demod|restated|recited|recalled|understood|understands|agreed|agrees|agreeable|chose|declined',
    'taught|repeated|read|teaches|repeats|stated|said .. back',
    'teach back .. #number|correct|accurate|complete*|successful|done|good|ok|by|given',
    'correctly|accurately|properly|independently|unassisted|unaided',
    'listed|named|identified|showed|repeated|stated|states|explained|described|picked|counted|lists|names .. #number|me|will|signs|how|when|out|own|all|both|two|three|steps|understanding',
    'able|could|can to? tell|state|name|list|explain|repeat|show|identify|describe',
    'felt|feels|feel|feeling .. better|good|fresh|clean|relief|fine|nice|great|safe|tired|worse',
    'resolved|relieved|eased|subsided|improved|calmer|quieter|calmed|settled|relaxed|recovered|unrelieved|relief',
    'down|up|decreased|dropped|back|rose|came to #number',
    'recheck|rechecked|repeat .. #number',
    '#number during|after|post|afterward*',
    'no|without|denies .. pain|dizziness|discomfort|coughing|reaction|complaints during|after|with',
    'tolerated|tol ... without|with|no|#number',
    'enjoyed|liked|loved|thanked|smiled|laughed|comfortable|comfortably|resting|cooperative',
    'ate|eat|drank|finished',
    'said|say|says|stated|states .. no|not|she|he|it|i',
    `did|washed|brushed|fed|dressed|shaved .. own|${REFLEXIVE}`,
    `she|he did ${POSSESSIVE}`,
    // Learning, in the learner's words or actions.
    `${LEARNER} .. repeated|repeats|named|listed|recounted|summarized|practiced|performed|identified|explained|described|showed|picked|located|wrote`,
    `${LEARNER} .. told|talked|walked me .. through|how|when|what|plan|back|steps`,
    `in ${POSSESSIVE} own words`,
    `on ${POSSESSIVE} own`,
    `did|gave|drew|applied|changed|checked|pressed|used|put|moved|fixed|filled|injected|set|took ... ${REFLEXIVE}`,
    'without|no any|a? break|cue|cues|cueing|prompt*|error|errors|help|difficulty|trouble',
    'good|correct|proper|safe technique|use',
    `${COUNT} of|/ ${COUNT} correct|times|steps|signs`,
    `${LEARNER} knows|knew|promised|plans|voiced|accepted|refused|consented`,
    // The effect of care.
    'pain|headache|nausea|cramping|signs|shivering|bleeding|dizziness|wheez* .. gone|stopped|cleared|lessened|better|less',
    '#number / 10 .. after|once|afterward*|following|by',
    'from #number to #number',
    'after|afterward*|later ... rr|sat|bp|hr|pulse|rate|bg|glucose|sugar|pain|temp .. #number',
    'more awake|alert|comfortable|relaxed|steady',
    'said|says|say|states|reports ... better|helped|helps|easier|safer|good|nice',
    'no .. reaction|stinging|flinching|discomfort',
    'thumbs up',
    'helped a|some|somewhat',
    `${LEARNER} then|also? gave|set|drew|made|put|kept|read|caught|found ${COUNT}|a|the|up|${POSSESSIVE}`,
    'felt|feels|feel|feeling .. stronger|easier|safer|less|steadier|lighter|refreshed|rested',
    `${LEARNER} managed|mastered|remembered|memorized`,
    `got|answered all|${COUNT} of|right|correct`,
    `#number .. after ${COUNT} min|mins|minutes|hour|hours`,
    'more calm|relax|happy|bright|easy',
    'brighter|understand|answered',
    'which is|was correct|right',
    '~tell|~say|~show|~give me|it back',
    'pain #number to #number',
    `#past it|them .. ${REFLEXIVE}`,
  ],
  cueRules: [
    // What the learner did next to any teaching.
    {
      cue: {
        phrases: [`${LEARNER} then|also? #past`],
        exceptions: [
          `${LEARNER} ${REPORTING_VERB}|denied|called|notified|instructed|educated|advised|encouraged|reminded|informed|tolerated`,
        ],
      },
      confirmations: [TEACHING],
      maxSentenceDistance: 1,
    },
  ],
};

/** An aide's counterpart of teaching. */
export const SAFETY_MEASURE: Concept = {
  phrases: [
    'in|within reach',
    'rails up',
    'bed low|lowered',
    'call|alert|help button|light|pendant|bell',
    'lifeline|pendant',
    'gait belt',
    'door|doors|brakes|wheels locked',
    'grab bar|bars',
  ],
};
