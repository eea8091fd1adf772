import { splitWords } from './word-classes';

export const FEMALE_RELATIVES = new Set(
  splitWords('wife girlfriend daughter stepdaughter sister mother mom niece aunt granddaughter'),
);

export const MALE_RELATIVES = new Set(
  splitWords('husband boyfriend son stepson brother father dad nephew uncle grandson'),
);

/** What a client's children and grandchildren call the client. */
export const PARENT_TERMS = new Set(
  splitWords(
    'mom mama momma mother dad daddy papa pop grandma grandpa granny nana moms mamas dads',
  ),
);

/** Without a possessive, these are forms of address for the client. */
export const ELDER_TERMS = new Set(
  splitWords(
    'mom dad uncle auntie aunty madam madame sir tatay nanay lola lolo senora senor abuela abuelo',
  ),
);

export const PRONOUNS_BY_TITLE = new Map([
  ['mr', 'he'],
  ['mrs', 'she'],
  ['ms', 'she'],
  ['miss', 'she'],
]);

export const PRONOUNS_BY_POSSESSIVE = new Map([
  ['his', 'he'],
  ['her', 'she'],
]);

export const SUBJECT_PRONOUNS = new Map([
  ...PRONOUNS_BY_POSSESSIVE,
  ['he', 'he'],
  ['him', 'he'],
  ['she', 'she'],
]);
