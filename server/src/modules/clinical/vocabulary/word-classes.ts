export function splitWords(words: string): string[] {
  return words.trim().split(/\s+/);
}

/** Turns words separated by whitespace into one phrase slot. */
export function createSlot(words: string): string {
  return splitWords(words).join('|');
}

/** A phrase slot for the integers from `min` through `max`. */
export function createRangeSlot(min: number, max: number): string {
  return Array.from({ length: max - min + 1 }, (_value, index) => min + index).join('|');
}

/** Tokens that follow the end of a clause, also in text without punctuation. */
export const CLAUSE_BOUNDARIES = new Set(
  splitWords(', ) ] - – — and so but when because she he i'),
);

export const PET = createSlot(`
  dog cat puppy pup kitten beagle poodle terrier retriever chihuahua dachshund parakeet hound
  mutt spaniel collie yorkie pug parrot`);

export const OTHER_PERSON = createSlot(`
  wife husband spouse partner boyfriend girlfriend daughter son stepson stepdaughter law mother
  father sister brother niece nephew cousin aunt uncle grandson granddaughter grandchild
  grandkids family relative neighbor friend roommate landlord caregiver sitter visitor mom dad
  hubby fiance fiancee grandbaby grandkid grandchildren housemate tenant housekeeper
  pastor buddy pal coworker stepmother stepfather godson goddaughter twin poa guardian stepchild
  stepdad stepmom boarder lodger grandnephew grandniece ${PET} comadre compadre relatives
  stepsister stepbrother classmate tablemate mailman`);

export const ACQUAINTANCE = createSlot(`
  preacher priest deacon minister rabbi barber hairdresser plumber driver cashier waitress coach
  owner clerk teller mechanic
  mayor ladies gals fellas classmates neighbors friends`);

export const OTHER_PERSON_POSSESSIVE = createSlot(`
  wifes husbands spouses daughters sons mothers fathers sisters brothers neighbors friends
  roommates grandsons granddaughters nieces nephews moms dads caregivers partners cousins`);

export const CLIENT_OBJECT = 'her|him|me|pt|mr|mrs|ms|miss';
export const CLIENT_SUBJECT = 'she|he|pt|mr|mrs|ms';
export const POSSESSIVE = 'her|his|my|pts|their';
export const REFLEXIVE = 'herself|himself|myself|self|themselves';

export const CLINICIAN = createSlot(`
  dr md np pa pcp provider surgeon cardiolog* oncolog* neurolog* urolog* psychiatr* podiatr*
  endocrin* pulmonolog* prescriber clinic pharmac* nurse rn lpn lvn don supervisor office agency
  manager coordinator hospice msw worker aps protective police crisis 911 988 ems ambulance
  poison ortho* nephrolog* hospitalist triage charge therapist dispatcher paramedics medics
  ombudsman sheriff hematolog* rheumatolog* dermatolog* gastro* vascular surgery specialist team
  director administrator hepatolog* cardio* geriatric* palliative`);

export const REPORTING_VERB = createSlot(`
  says said say states stated reports reported complains complained complaining admits endorses
  endorsed mentioned mentions told tells noticed describes described disclosed tell saying
  stating voiced voices expressed expresses confided relates`);

export const CONTRAST_WORD = createSlot(`
  but however although though except besides whereas because cause until then anyway`);

export const WEEKDAY = createSlot(`
  monday tuesday wednesday thursday friday saturday sunday mon tue tues wed thu thur thurs fri`);

export const MONTH = createSlot(`
  january february march april may june july august september october november december jan feb
  apr aug sept oct nov dec`);

export const RECENT_TIME = `today|tonight|yesterday|overnight|now|currently|${WEEKDAY}`;

export const YEAR = createRangeSlot(1930, 2059);

export const COUNT =
  '#number|one|two|three|four|five|six|seven|eight|nine|several|few|couple|multiple';

export const FINITE_VERB = createSlot(`
  is was has had fell slipped tripped slid found took takes went got ran forgot sent taken keeps
  feels felt looks seems wants wishes thinks did does can could`);

export const VITAL_READING = 'bp|hr|rr|pulse|temp|t|spo2|sat|bg|fsbs :? #number';

/** After a number, it makes a limit of it: "100.4 or higher". */
export const LIMIT_SUFFIX = '°|%|degrees? f? or above|higher|greater|over|below|lower|less|under';

export const FLOOR = createSlot(`
  floor ground carpet rug tile tiles pavement sidewalk driveway grass concrete linoleum hardwood
  cement gravel lawn asphalt blacktop dirt mud bathmat flowerbed bushes snowbank`);

export const ROOM = createSlot(`
  bathroom bedroom kitchen hall hallway living dining laundry garage shower porch den closet cold
  hard her his basement tub patio pantry wet wood`);

export const BODY_PART = createSlot(`
  butt bottom buttocks rear backside hip knee knees back side face head shoulder tailbone arm
  wrist hand hands palms elbow forehead chin nose ribs ankle shin behind rump fanny bum tush
  forearm cheek`);

/** Locations without a bed or a couch, where nobody lies down on purpose. */
export const FALL_SITE = createSlot(`
  yard backyard garden driveway hall hallway garage bathroom kitchen tub bathtub shower porch patio
  deck basement doorway stairs steps street lot ramp ditch foyer entryway`);

/** Any word of a noun phrase that is not about the client. */
export const OTHER_NOUN = `!${createSlot(`
  pt she he i mr mrs ms miss lady gentleman man woman guy gal fellow thing dear soul self husband
  wife and then , : day night morning evening week weekend time ago other same next leg legs knee
  knees hip ankle body walker wheelchair chair rollator bench mind head speech thinking answers
  breathing breath respirations child baby ${REPORTING_VERB}`)}`;

/** A clause that starts with a subject other than the client: "the tablet", "my old car". */
export const OTHER_SUBJECT = `^ the|a|an|#authors ${OTHER_NOUN}? ${OTHER_NOUN}`;
