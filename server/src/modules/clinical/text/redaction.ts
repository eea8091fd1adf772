import { createNameMatcher } from './client-name';

const EMAIL_PATTERN = /[\p{L}\d._%+'-]{1,64}@[\p{L}\d-]{1,63}(?:\.[\p{L}\d-]{1,63}){1,8}/gu;
const SSN_PATTERN = /(?<![\d/.])(?:\d{3}[- ]\d{2}[- ]\d{4}|\d{9})(?!\d)/g;
const PHONE_PATTERN = /(?<!\d)(?:\+?1[-. ]?)?\(?\d{3}\)?[-./ ]{0,2}\d{3}[-. ]?\d{4}(?!\d)/g;
/** Without an area code. A range that ends on a quarter hour, such as 900-1130, is a visit time. */
const LOCAL_PHONE_PATTERN = /(?<![\d/.])[2-9]\d{2}[-.](?!1\d(?:00|15|30|45))\d{4}(?!\d)/g;
const WORD_PATTERN = /[\p{L}\p{M}]+(?:['’][\p{L}\p{M}]{2,})*/gu;
/** A run of letters inside a word, as in "MrsSmith" or "Smith'll". */
const WORD_PART_PATTERN = /\p{Lu}?[\p{Ll}\p{M}]+|[\p{L}\p{M}]+/gu;

/** Removes the client's name, even where it is also an ordinary word, and phone numbers, emails and SSNs. */
export function redactNote(text: string, clientName: string): string {
  const isClientName = createNameMatcher(clientName, text);
  const redactWord = (word: string): string => (isClientName(word) ? '[client]' : word);
  return text
    .replace(EMAIL_PATTERN, '[email]')
    .replace(PHONE_PATTERN, '[phone]')
    .replace(SSN_PATTERN, '[ssn]')
    .replace(LOCAL_PHONE_PATTERN, '[phone]')
    .replace(WORD_PATTERN, (word) =>
      isClientName(word) ? '[client]' : word.replace(WORD_PART_PATTERN, redactWord),
    );
}
