import { splitWords } from './word-classes';

/** By standard form: the abbreviations, contractions and lay spellings that stand for it. */
const VARIANTS = {
  'are not': 'arent',
  'can not': 'cant cannot',
  'could not': 'couldnt coudnt',
  'did not': 'didnt didint dident',
  'do not': 'dont',
  'does not': 'doesnt dosent doesent dosnt',
  'had not': 'hadnt',
  'has not': 'hasnt',
  'have not': 'havent',
  'is not': 'isnt aint',
  'was not': 'wasnt',
  'were not': 'werent',
  'will not': 'wont',
  'would not': 'wouldnt',
  'she is': 'shes',
  'he is': 'hes',
  'i am': 'im',
  'want to': 'wanna',
  'going to': 'gonna',
  'follow up': 'f/u followup',
  'due to': 'd/t r/t',
  'next visit': 'nv',
  'pill box': 'pillbox mediset medbox mediplanner',
  'teach back': 'teachback',
  'short of breath': 'soa',
  'blood sugar': 'bloodsugar',
  'chest pain': 'chestpain c/p sscp',
  // Punctuation that dictation software spelled out.
  ',': 'comma',
  '.': 'period',

  about: 'abt',
  apical: 'apicals',
  oxygen: 'oxygens',
  glucose: 'glucoses',
  ox: 'oxs',
  always: 'allways alway',
  admitted: 'adm',
  again: 'agian agin',
  because: 'b/c bc cuz becuase becasue',
  bp: 'b/p bps',
  breath: 'breth breaf',
  breathe: 'breeth breethe',
  caregiver: 'cg pcg carer',
  chest: 'chset',
  complains: 'c/o',
  confused: 'confuse confuzed',
  daughter: 'dtr dau',
  denies: 'denys',
  'kill myself': 'kms',
  dose: 'doses dosage',
  dr: 'doctor doctors drs doc physician docter gp obstetrician pediatrician internist',
  dyspnea: 'dyspnoea',
  dyspneic: 'dyspnoeic',
  edema: 'oedema',
  dizzy: 'giddy',
  dizziness: 'giddiness',
  nebulizer: 'nebuliser',
  oriented: 'orientated',
  called: 'telephoned',
  dressing: 'dsg drsg',
  bathroom: 'bathrm',
  bedroom: 'bedrm',
  er: 'e.r e.d casualty',
  fell: 'fel falled felled',
  floor: 'flor flore flr',
  found: 'fond foud fnd',
  himself: 'hisself',
  slipped: 'slipt',
  tripped: 'tript',
  history: 'hx h/o pmh pmhx',
  emergency: 'emergencia emerg',
  hospitalized: 'hospitalised',
  hospitalization: 'hospitalisation',
  recognize: 'recognise reconize recanize',
  recognizing: 'recognising',
  recognized: 'recognised reconized',
  disoriented: 'disorientated',
  hospital: 'hosp hospitol hospitle',
  medication: 'med meds medications medicine medicines medecine medisine rx prescription script',
  neighbor: 'neighbour nieghbor',
  no: 'ø nil',
  pain: 'pains pian',
  pill: 'pills pils tablet tablets tab tabs capsule capsules',
  pt: 'patient client clt resident member consumer veteran',
  pts: 'patients clients',
  pus: 'puss',
  said: 'sed siad',
  says: 'sez',
  signs: 's/s s/sx sx symptoms sign',
  spo2: 'sp02 sao2 sa02',
  sugar: 'azucar suga shugar',
  through: 'thru',
  tomorrow: 'tmrw tmr tmw tomorow tommorow tommorrow',
  tomorrows: 'tomorows tommorows tommorrows',
  tonight: 'tonite',
  night: 'nite noc',
  until: 'til till untill',
  with: 'w w/',
  without: 'w/o s̄',
  wound: 'wond wnd woud',
  yesterday: 'yest',
};

export const STANDARD_FORMS = new Map(
  Object.entries(VARIANTS).flatMap(([standardForm, variants]) =>
    splitWords(variants).map((variant) => [variant, splitWords(standardForm)]),
  ),
);

/** A word that is one typo away from one of these is read as that word. */
export const CORRECTABLE_WORDS = splitWords(`
  abdomen admitted agitated ambulance ambulated anymore appetite applied assisted bathroom
  breakfast breathing bruise bruises bruising catheter cellulitis changed cleansed collapsed
  complained confused confusion correctly cyanotic daughter delirium demonstrated denied denies
  difficulty discomfort disoriented double drainage draining dressing drowsy duplicate educated
  emergency encouraged erythema exercises expired forgot gasping glucose hallucinating
  hallucinations herself himself hospital hospitalized husband incision infected infection
  informed instructed insulin labored lethargic medication notified oriented oxygen paramedics
  patient pharmacy precautions pressure purulent recognize redness refill refused reinforced
  reminded repositioned reported respirations reviewed saturation shortness shower skipped
  slipped slurred squeezing stitches struggling suicidal suicide supervisor swelling swollen
  temperature threatened tightness tolerated transferred tripped trouble unconscious
  understanding unresponsive verbalized wheezing yellow yesterday antibiotic balance comfortable
  explained instruction medicine nauseated overdose roommate prescribed stumbled transported
  wheelchair wednesday thursday tuesday saturday breathless heaviness sweating hurting swallow
  nitroglycerin recognized unusual normally usually suddenly screaming punishment threatens
  bleeding bandage oozing reddened inflamed blister bedsore ceiling wandering mumbling sleeping
  thermometer glucometer accident mistake inhaler nebulizer prescription bedroom kitchen sidewalk
  driveway stretcher observation surgery pneumonia caregiver grandson granddaughter nephew
  neighbor frightened terrified incontinent different anywhere shoulder stomach trembling
  pleasantly baseline`);

/** Short words have real words one typo away, so only swapped letters are corrected in these. */
export const SHORT_CORRECTABLE_WORDS = splitWords(`
  chest pain pains floor wound blood sugar pills breath breathe pulse heart fever found hurts tight
  fallen missed taking short nurse`);

/** Real words that are one typo away from a correctable word. */
export const WORDS_NEAR_CORRECTABLE = splitWords(`
  applies change cleaned cleanse complaint demonstrate dense denise dined dines doable doubly
  drowse educate expire forget gaping refile refuse reinforce remained reposted selling shewer
  shore showier sipped slapped slopped sloped smelling swilling switches tolerate trapped tripe
  verbalize patent difficult tipped comfortably reused stumble prescribe overdoes blending
  sweeting bluster inhale mistaken breadth breathed breathes threaten`);

/** A period after one of these ends no sentence. */
export const DOTTED_ABBREVIATIONS = new Set(
  splitWords('mr mrs ms dr sr sra st approx pt appt temp resp incl esp e.g i.e'),
);

/** A line break after one of these is a wrapped line, not a new sentence. */
export const CONTINUATION_WORDS = new Set(
  splitWords(', denies not without or and of for if the to on in with any his'),
);

export const DENIAL_WORDS = new Set(
  splitWords('no nope not never n none denies denied negative n/a'),
);

export const ANSWER_WORDS = new Set(['yes', 'y', ...DENIAL_WORDS]);
