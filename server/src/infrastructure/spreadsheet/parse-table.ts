import type { MappedField, RowError } from '@hearthline/contracts/sync/schemas';
import { ValidationError } from '../errors';
import { convertRows, InvalidRowError, quoteValue, type SourceRow } from '../imports/rows';
import { getDateOrder } from './date-text';
import type { Sheet } from './read-sheets';
import { RowReader } from './row-reader';
import { findTable, type ColumnDefinition, type MappingSources, type Table } from './table';

const MAX_SAMPLE_LENGTH = 60;

/** How one kind of record is laid out in a spreadsheet. */
export interface TableFormat<Key extends string, Values> {
  columns: ColumnDefinition<Key>[];
  /** Each entry lists alternatives, of which the file needs one. The first is the one asked for. */
  requiredKeys: Key[][];
  /** The columns that can hold dates. */
  dateKeys?: Key[];
  readRow(row: RowReader<Key>): Values;
}

export interface ParseRequest extends MappingSources {
  bytes: Uint8Array;
  timezone: string;
  canWriteAmounts: boolean;
}

export interface ParsedTable<Values> {
  headers: string[];
  headerHash: string;
  fields: MappedField[];
  rows: SourceRow<Values>[];
  errors: RowError[];
  notices: string[];
}

function describeFields<Key extends string>(
  table: Table,
  format: TableFormat<Key, unknown>,
): MappedField[] {
  const missingKeys = format.requiredKeys
    .filter((keys) => !keys.some((key) => table.columnIndexByKey.has(key)))
    .map(([key]) => key);
  return format.columns.map(({ key, label }) => {
    const index = table.columnIndexByKey.get(key);
    if (index === undefined)
      return { key, label, header: null, sampleValue: null, isMissing: missingKeys.includes(key) };
    const sample = table.rows.find(({ values }) => values[index])?.values[index];
    const sampleValue = sample === undefined ? null : String(sample).slice(0, MAX_SAMPLE_LENGTH);
    return { key, label, header: table.headers[index] ?? null, sampleValue, isMissing: false };
  });
}

/** In a day-first file, rejecting only the impossible dates would misread all the others. */
function rejectDayFirstDates(table: Table, dateKeys: string[]): void {
  const indexes = dateKeys.flatMap((key) => table.columnIndexByKey.get(key) ?? []);
  const texts = table.rows.flatMap(({ values }) => indexes.map((index) => String(values[index])));
  const orders = texts.map(getDateOrder);
  const dayFirstText = texts[orders.indexOf('day_first')];
  if (dayFirstText && orders.includes('either') && !orders.includes('month_first')) {
    throw new ValidationError(
      `The date ${quoteValue(dayFirstText)} has the day first, so the other dates could be read two ways. Save dates as month/day/year.`,
    );
  }
}

export async function parseTable<Key extends string, Values>(
  sheets: Sheet[],
  format: TableFormat<Key, Values>,
  request: ParseRequest,
): Promise<ParsedTable<Values>> {
  const table = findTable(sheets, format.columns, request);
  const { headers, headerHash } = table;
  const fields = describeFields(table, format);
  const errors = fields
    .filter((field) => field.isMissing)
    .map(({ label }) => ({
      rowNumber: table.headerRowNumber,
      message: `No column found for ${label}`,
    }));
  if (errors.length > 0) return { headers, headerHash, fields, rows: [], errors, notices: [] };

  rejectDayFirstDates(table, format.dateKeys ?? []);
  const rows = await convertRows(table.rows, errors, (cells) => {
    if (cells.slice(headers.length).some((cell) => cell !== '')) {
      throw new InvalidRowError(
        'This row has more values than the header. Put quotes around a value that contains a comma.',
      );
    }
    return format.readRow(new RowReader(format.columns, table, cells, request.timezone));
  });
  return { headers, headerHash, fields, rows, errors, notices: [] };
}
