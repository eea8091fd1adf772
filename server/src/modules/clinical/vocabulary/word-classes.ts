/** The phrase syntax is described in text/phrases.ts. Words are in the forms of spelling.ts. */
export interface Concept {
  phrases: readonly string[];
  /** Phrases that share a word with a mention and mean something else, such as "fell asleep". */
  exceptions?: readonly string[];
}

export function splitWords(words: string): string[] {
  return words.trim().split(/\s+/);
}

/** Turns words separated by whitespace into one phrase slot. */
export function createSlot(words: string): string {
  return splitWords(words).join('|');
}

export const OTHER_PERSON = createSlot(`
  wife husband spouse partner boyfriend girlfriend daughter son stepson stepdaughter law mother
  father sister brother niece nephew cousin aunt uncle grandson granddaughter grandchild grandkids
  family relative neighbor friend roommate landlord caregiver sitter visitor dog cat`);

export const OTHER_PERSON_POSSESSIVE = createSlot(`
  wifes husbands spouses daughters sons mothers fathers sisters brothers neighbors friends roommates
  grandsons granddaughters`);

export const CLIENT_OBJECT = 'her|him|me|pt|mr|mrs|ms|miss';
export const CLIENT_SUBJECT = 'she|he|pt|mr|mrs|ms';
export const POSSESSIVE = 'her|his|my|pts|their';
export const REFLEXIVE = 'herself|himself|myself|self|themselves';

export const CLINICIAN = createSlot(`
  dr md np pa pcp provider surgeon cardiolog* oncolog* neurolog* urolog* psychiatr* podiatr*
  endocrin* pulmonolog* prescriber clinic pharmac* nurse rn lpn lvn don supervisor office agency
  manager coordinator hospice msw worker aps protective police crisis 911 988 ems ambulance poison`);

export const REPORTING_VERB = createSlot(`
  says said say states stated reports reported complains complained complaining admits endorses
  endorsed mentioned mentions told tells noticed describes described disclosed`);

export const CONTRAST_WORD = createSlot(`
  but however although though except besides whereas because cause until then anyway`);

export const WEEKDAY = createSlot(`
  monday tuesday wednesday thursday friday saturday sunday mon tue tues wed thu thur thurs fri`);

export const MONTH = createSlot(`
  january february march april may june july august september october november december jan feb
  apr aug sept oct nov dec`);

export const RECENT_TIME = `today|tonight|yesterday|overnight|now|currently|${WEEKDAY}`;

const FIRST_YEAR = 1930;
const YEAR_COUNT = 130;
export const YEAR = Array.from({ length: YEAR_COUNT }, (_value, index) => FIRST_YEAR + index).join(
  '|',
);

export const COUNT =
  '#number|one|two|three|four|five|six|seven|eight|ten|several|few|couple|multiple';
