import { convertDigitsToCents, MAX_AMOUNT_CENTS, parseCents } from '@hearthline/contracts/money';
import { normalizeText } from '@hearthline/contracts/search';
import type { z } from 'zod';
import { InvalidRowError, quoteValue } from '../imports/rows';
import { listZonedTimestamps } from '../time-zones';
import { parseDateTime, type DateTimeParts } from './date-text';
import type { Cell } from './read-sheets';
import type { ColumnDefinition, Table } from './table';

const EMPTY_MARKERS = new Set(['', '-', '--', '–', '—', 'n/a', '#n/a', 'null']);

/** An export from a floating-point column writes the id 9001 as "9001.0". */
const ZERO_FRACTION_PATTERN = /^(\d+)\.00?$/;

export const TRUE_SPELLINGS = ['yes', 'y', 'true', 't', '1'];
export const FALSE_SPELLINGS = ['no', 'n', 'false', 'f', '0'];

/** Undefined unless the cell is exactly one amount of at most `MAX_AMOUNT_CENTS`. */
export function parseAmountCell(cell: Cell): number | undefined {
  if (typeof cell === 'string') {
    const cents = parseCents(cell);
    return cents !== undefined && Math.abs(cents) <= MAX_AMOUNT_CENTS ? cents : undefined;
  }
  if (Math.abs(cell) * 100 > MAX_AMOUNT_CENTS) return undefined;
  const [wholeDigits = '', fractionDigits = ''] = Math.abs(cell).toFixed(6).split('.');
  return Math.sign(cell) * convertDigitsToCents(wholeDigits, fractionDigits);
}

/**
 * Typed access to one row's cells by field key. A getter returns undefined when the file has no
 * such column and null when the cell is empty, and throws `InvalidRowError` for a bad value.
 */
export class RowReader<Key extends string> {
  constructor(
    private readonly columns: ColumnDefinition<Key>[],
    private readonly table: Table,
    private readonly cells: Cell[],
    readonly timezone: string,
  ) {}

  getHeader(key: Key): string | undefined {
    return this.table.headers[this.table.columnIndexByKey.get(key) ?? -1];
  }

  /** An error that names the column and its value, followed by `problem`. */
  createError(key: Key, problem: string): InvalidRowError {
    return new InvalidRowError(
      `${this.getColumnName(key)} ${quoteValue(this.getCell(key) ?? '')} ${problem}`,
    );
  }

  requireValue<Value>(key: Key, value: Value | null | undefined): Value {
    if (value === null || value === undefined)
      throw new InvalidRowError(`${this.getColumnName(key)} is empty`);
    return value;
  }

  /** Applies the limits of the sync API's record schema to values read from this row. */
  validateValues<Values>(schema: z.ZodType<Values>, values: unknown): Values {
    const result = schema.safeParse(values);
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    throw new InvalidRowError(`${this.getColumnName(issue?.path[0] as Key)}: ${issue?.message}`);
  }

  /** Keeps line breaks. */
  getMultilineText(key: Key): string | null | undefined {
    return this.parseCell(key, String, '');
  }

  getText(key: Key): string | null | undefined {
    return this.parseCell(key, (cell) => String(cell).replace(/\s+/g, ' ').normalize(), '');
  }

  getNumber(key: Key): number | null | undefined {
    const parseNumber = (cell: Cell): number | undefined =>
      /^[-+]?\d+([.,]\d+)?$/.test(String(cell))
        ? Number(String(cell).replace(',', '.'))
        : undefined;
    return this.parseCell(key, parseNumber, 'is not a number');
  }

  /** Cells are dollars, unless the header ends in "cents". */
  getAmountCents(key: Key): number | null | undefined {
    if (/cents\W*$/i.test(this.getHeader(key) ?? '')) return this.getNumber(key);
    return this.parseCell(key, parseAmountCell, 'is not a number like 1,234.56');
  }

  /** `choices` lists each value with its spellings, in the form that `normalizeText` gives. */
  getChoice<Value>(key: Key, choices: [Value, string[]][]): Value | null | undefined {
    const findChoice = (cell: Cell): Value | undefined => {
      const spelling = normalizeText(String(cell));
      return choices.find(([, spellings]) => spellings.includes(spelling))?.[0];
    };
    return this.parseCell(
      key,
      findChoice,
      `must be ${choices.map(([, spellings]) => spellings[0]).join(' or ')}`,
    );
  }

  getDate(key: Key): string | null | undefined {
    return this.parseCell(
      key,
      (cell) => parseDateTime(String(cell))?.date,
      'is not a date in month/day/year order, like 1/25/2027',
    );
  }

  getDateTimeParts(key: Key): DateTimeParts | null | undefined {
    return this.parseCell(
      key,
      (cell) => parseDateTime(String(cell)),
      'is not a time like 9:00 AM or 1/25/2027 9:00 AM',
    );
  }

  /** Milliseconds since the epoch for `parts` of the field `key`. Without an offset, the time is the agency's. */
  resolveTimestamp(key: Key, { date, minuteOfDay, offsetMinutes }: DateTimeParts): number {
    if (date === undefined) throw this.createError(key, 'has no date');
    if (minuteOfDay === undefined) throw this.createError(key, 'has no time of day');
    if (offsetMinutes !== undefined)
      return Date.parse(date) + Math.round((minuteOfDay - offsetMinutes) * 60_000);

    const [timestamp, secondTimestamp] = listZonedTimestamps(date, minuteOfDay, this.timezone);
    if (timestamp === undefined)
      throw this.createError(key, 'is skipped when the clocks go forward that night');
    if (secondTimestamp !== undefined) {
      throw this.createError(
        key,
        `happens twice when the clocks go back that night. Write it with its UTC offset, like ${date} 01:30 -05:00`,
      );
    }
    return timestamp;
  }

  private getColumnName(key: Key): string {
    return this.getHeader(key) ?? this.columns.find((column) => column.key === key)?.label ?? key;
  }

  private getCell(key: Key): Cell | undefined {
    const index = this.table.columnIndexByKey.get(key);
    return index === undefined ? undefined : (this.cells[index] ?? '');
  }

  private parseCell<Value>(
    key: Key,
    parse: (cell: Cell) => Value | undefined,
    problem: string,
  ): Value | null | undefined {
    const cell = this.getCell(key);
    if (cell === undefined) return undefined;
    if (EMPTY_MARKERS.has(String(cell).toLowerCase())) return null;
    const value = parse(
      typeof cell === 'string' ? cell.replace(ZERO_FRACTION_PATTERN, '$1') : cell,
    );
    if (value === undefined) throw this.createError(key, problem);
    return value;
  }
}
