import { z } from 'zod';

/** NaN unless the text is one number. Some keypads have only a comma for the decimal point. */
export function parseNumberText(text: string): number {
  return /^\d+([.,]\d{1,2})?$/.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;
}

/** A text field's schema for a number that `schema` validates. */
export function createNumberTextSchema(
  schema: z.ZodType<number, number>,
): z.ZodType<number, string> {
  return z.string().transform(parseNumberText).pipe(schema);
}
