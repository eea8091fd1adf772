import { hash } from 'node:crypto';
import { normalizeText } from '@hearthline/contracts/search';
import { MAX_IMPORT_ROW_COUNT, type ColumnMapping } from '@hearthline/contracts/sync/schemas';
import { ValidationError } from '../errors';
import { quoteValue } from '../imports/rows';
import { TOO_MANY_ROWS_MESSAGE, type Cell, type Sheet } from './read-sheets';

export const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_COLUMN_COUNT = 500;

const TOTAL_LABEL_PATTERN =
  /^(grand |sub-? ?)?totals?( for .*| (rows|records|count|hours|amount|shifts|visits|employees|caregivers|clients))?( ?:.*)?$/i;
const FOOTER_PATTERN =
  /^(#|\*|\(?\d+ (rows?|records?)\b|(generated|printed|exported|created|run|report|source|notes?|confidential|end of|page \d+)\b)/i;

export interface ColumnDefinition<Key extends string = string> {
  key: Key;
  label: string;
  /** Common headers besides the key and the label, best first. Case, spacing and punctuation are ignored. */
  headers: string[];
}

export interface MappingSources {
  /** The user's choices for this file. */
  columnMapping?: ColumnMapping;
  /** The user's earlier choices, by `Table.headerHash`. */
  savedMappings: Record<string, ColumnMapping>;
}

export interface Table {
  headerRowNumber: number;
  /** Unique and non-empty: a repeated or blank header gets its column number. */
  headers: string[];
  /** The same for any file with these headers, in any order. */
  headerHash: string;
  columnIndexByKey: Map<string, number>;
  rows: Sheet;
}

export function normalizeHeader(header: Cell): string {
  return normalizeText(String(header).replace('#', 'number')).replaceAll(' ', '');
}

function countValues(cells: Cell[]): number {
  return cells.filter((cell) => cell !== '').length;
}

function nameColumns(cells: Cell[]): string[] {
  return cells.map((cell, index) => {
    if (cell === '') return `Column ${index + 1}`;
    const isRepeated = cells.indexOf(cell) !== cells.lastIndexOf(cell);
    return isRepeated ? `${cell} (column ${index + 1})` : String(cell);
  });
}

/** The user's choices come first; the other fields take the best header that is still free. */
function mapColumns(
  headers: string[],
  columns: ColumnDefinition[],
  mapping: ColumnMapping,
): Map<string, number> {
  const freeIndexByHeader = new Map(
    headers.map((header, index) => [normalizeHeader(header), index]),
  );
  const columnIndexByKey = new Map<string, number>();

  function assignColumn(key: string, candidates: string[]): void {
    const header = candidates
      .map(normalizeHeader)
      .find((candidate) => freeIndexByHeader.has(candidate));
    const index = header === undefined ? undefined : freeIndexByHeader.get(header);
    if (header === undefined || index === undefined) return;
    columnIndexByKey.set(key, index);
    freeIndexByHeader.delete(header);
  }

  for (const { key } of columns) {
    if (mapping[key]) assignColumn(key, [mapping[key]]);
  }
  for (const { key, label, headers: commonHeaders } of columns) {
    if (!(key in mapping)) assignColumn(key, [...commonHeaders, label, key]);
  }
  return columnIndexByKey;
}

function isDataRow(cells: Cell[], headerCells: Cell[]): boolean {
  const firstText = String(cells.find((cell) => cell !== ''));
  const isFooter = countValues(cells) === 1 && FOOTER_PATTERN.test(firstText);
  const isRepeatedHeader = headerCells.every((header, index) => header === cells[index]);
  return !isFooter && !isRepeatedHeader && !TOTAL_LABEL_PATTERN.test(firstText);
}

function checkColumnMapping(
  columnMapping: ColumnMapping,
  columns: ColumnDefinition[],
  columnIndexByKey: Map<string, number>,
): void {
  for (const [key, header] of Object.entries(columnMapping)) {
    if (!columns.some((column) => column.key === key)) {
      throw new ValidationError(
        `columnMapping has the unknown field ${quoteValue(key)}. Use ${columns.map((column) => column.key).join(', ')}.`,
        'columnMapping',
      );
    }
    if (header && !columnIndexByKey.has(key)) {
      throw new ValidationError(
        `The column ${quoteValue(header)} is not in the file, or is chosen twice`,
        'columnMapping',
      );
    }
  }
}

/**
 * Finds the header row in any sheet: the row that names the most fields or, when none names two,
 * the first of the widest rows. Title, total and footer rows are left out.
 */
export function findTable(
  sheets: Sheet[],
  columns: ColumnDefinition[],
  { columnMapping = {}, savedMappings }: MappingSources,
): Table {
  const candidates = sheets.flatMap((sheet) =>
    sheet.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ rowNumber, values: cells }, rowIndex) => {
      if (cells.length > MAX_COLUMN_COUNT)
        throw new ValidationError(`Row ${rowNumber} has more than ${MAX_COLUMN_COUNT} columns`);
      const headers = nameColumns(cells);
      const headerHash = hash('sha256', headers.map(normalizeHeader).toSorted().join());
      const columnIndexByKey = mapColumns(headers, columns, {
        ...savedMappings[headerHash],
        ...columnMapping,
      });
      const matchCount = columnIndexByKey.size >= 2 ? columnIndexByKey.size : 0;
      return {
        sheet,
        rowIndex,
        cells,
        matchCount,
        table: { headerRowNumber: rowNumber, headers, headerHash, columnIndexByKey },
      };
    }),
  );
  const [best] = candidates.toSorted(
    (a, b) => b.matchCount - a.matchCount || countValues(b.cells) - countValues(a.cells),
  );
  if (!best) throw new ValidationError('This file is empty');
  checkColumnMapping(columnMapping, columns, best.table.columnIndexByKey);

  const rows = best.sheet
    .slice(best.rowIndex + 1)
    .filter(({ values }) => isDataRow(values, best.cells));
  if (rows.length > MAX_IMPORT_ROW_COUNT) throw new ValidationError(TOO_MANY_ROWS_MESSAGE);
  const hasSecondTable = candidates.some(
    ({ sheet, rowIndex, table }) =>
      sheet !== best.sheet &&
      table.headerHash === best.table.headerHash &&
      rowIndex < sheet.length - 1,
  );
  if (hasSecondTable) {
    throw new ValidationError(
      'This workbook has several sheets with the same columns. Combine them, or save each as its own file.',
    );
  }
  return { ...best.table, rows };
}
