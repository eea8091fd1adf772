import { z } from 'zod';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const FILE_TOO_LARGE_MESSAGE = 'File too large (max 20 MB)';
export const MAX_PAGE_SIZE = 200;

const YEAR_RANGE_MESSAGE = 'Use a year from 1900 to 2199';

/** With the `u` flag, a surrogate that is part of a pair does not match. */
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;
const INSTANT_FORMAT_MESSAGE = 'Use an ISO 8601 time with an offset';
/** Finer than nanoseconds, or an offset of 15 hours or more. PostgreSQL refuses the extremes of both. */
const UNSUPPORTED_INSTANT_PATTERN = /\.\d{10}|[+-](1[5-9]|2\d):\d\d$/;

function hasSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '2200';
}

/** Lowercased, because the server also compares ids as text. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** A calendar date in a request, `YYYY-MM-DD`. */
export const dateSchema = z.iso
  .date('Choose a valid date')
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

/** An instant in a request, ISO 8601 with an offset. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: INSTANT_FORMAT_MESSAGE })
  .refine((text) => !UNSUPPORTED_INSTANT_PATTERN.test(text), INSTANT_FORMAT_MESSAGE)
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

/** A wall-clock time of the agency, `HH:mm`. */
export const timeSchema = z.iso.time({ precision: -1, error: 'Choose a time' });

export const wallClockSchema = z.object({ date: dateSchema, time: timeSchema });
export type WallClock = z.infer<typeof wallClockSchema>;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Use 254 characters or fewer')
  .pipe(z.email('Enter a valid email address'));

/**
 * Trimmed text that may be empty. PostgreSQL's `text` cannot store U+0000, and UTF-8 cannot encode
 * the lone surrogate that a truncated emoji leaves.
 */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite((text) => text.replace(LONE_SURROGATE_PATTERN, '\uFFFD'))
    .max(maxLength, `Use ${maxLength.toLocaleString('en-US')} characters or fewer`)
    .refine((text) => !text.includes('\0'), 'Remove the hidden NUL character');
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

function parseJsonOrNull(text: string): unknown {
  try {
    return JSON.parse(text || '{}');
  } catch {
    return null;
  }
}

/** A multipart field that holds a JSON object. Pipe it into the object's schema. */
export const jsonFieldSchema = z.string().max(100_000).transform(parseJsonOrNull);

export const searchSchema = createTextSchema(100);

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(50),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const emptyResponseSchema = z.object({});

/** The response of a route whose handler returns a Buffer or a stream. */
export const binaryResponseSchema = z.unknown().describe('File contents');

export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional().describe('The request field that caused the error'),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
