/** $10 million. Keeps a single amount inside PostgreSQL's `integer`. */
export const MAX_AMOUNT_CENTS = 1_000_000_000;

const NEGATIVE_PATTERNS = [/^\((.+)\)$/, /^[-−–](.+)$/, /^(.+)-$/];

/** Each captures the whole part and the fraction. */
const NUMBER_PATTERNS = [
  /^(\d*)(?:\.(\d+))?$/, // 1234.56
  /^([1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d+))?$/, // 1,234.56
  /^(\d+|[1-9]\d{0,2}(?:[. ]\d{3})+),(\d{1,2})$/, // 1.234,56
];

/** "3.000" is three dollars in the US and three thousand in much of the world. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

function matchFirst(patterns: RegExp[], text: string): RegExpExecArray | undefined {
  return patterns.map((pattern) => pattern.exec(text)).find((match) => match !== null);
}

/** Rounds half up on the digits, so no floating-point fraction is involved. */
export function convertDigitsToCents(wholeDigits: string, fractionDigits: string): number {
  const tenthsOfCents = Number(wholeDigits + fractionDigits.padEnd(3, '0').slice(0, 3));
  return Math.floor((tenthsOfCents + 5) / 10);
}

/** Reads a dollar amount as people type it. Undefined when it is not exactly one amount. */
export function parseCents(text: string): number | undefined {
  const signedText = text
    .replace(/US\$|\$|USD/i, '')
    .replace(/\s+/g, ' ')
    .trim();
  const negatedText = matchFirst(NEGATIVE_PATTERNS, signedText)?.[1]?.trim();
  const digits = negatedText ?? signedText;
  const match = matchFirst(NUMBER_PATTERNS, digits);
  if (digits === '' || !match || AMBIGUOUS_PATTERN.test(digits)) return undefined;

  const [, wholePart = '', fraction = ''] = match;
  const cents = convertDigitsToCents(wholePart.replace(/\D/g, ''), fraction);
  if (!Number.isSafeInteger(cents * 10)) return undefined;
  return negatedText && cents > 0 ? -cents : cents;
}
