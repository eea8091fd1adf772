import { formatNumber } from '@hearthline/contracts/format';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { ValidationError } from '../errors';
import { resolveConstantFormulas } from './constant-formulas';

const MAX_UNPACKED_MEGABYTES = 80;
export const MAX_CELL_COUNT = 10_000_000;
/** A row without cells takes about as much memory as this many cells. */
const MIN_CELLS_PER_ROW = 4;

const WORKSHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;
const WORKSHEET_END_PATTERN = /<\/(?:\w+:)?worksheet\s*>/;
const ROW_TAG_PATTERN = /<(?:\w+:)?row\s(?:[^<>]*\s)?r=["'](\d+)/g;
/** A self-closing cell has a style but no value. */
const FILLED_CELL_TAG_PATTERN =
  /<(?:\w+:)?c\s(?:[^<>]*?\s)??r=["']([A-Z]+)(\d+)["'][^<>]*(?<!\/)>/g;

/** fflate allocates an entry's declared size and never grows it, so an understated entry is cut short. */
function unpackArchive(bytes: Uint8Array): Unzipped {
  let unpackedByteCount = 0;
  return unzipSync(bytes, {
    filter({ size, originalSize }) {
      unpackedByteCount += Math.max(size, originalSize);
      if (unpackedByteCount <= MAX_UNPACKED_MEGABYTES * 1024 * 1024) return true;
      throw new ValidationError(
        `This workbook is over ${MAX_UNPACKED_MEGABYTES} MB when opened. Save the sheet as CSV.`,
      );
    },
  });
}

/** A is 1, and AA is 27. */
function getColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** The reader allocates every row up to the last, and every cell from A1 to the farthest value. */
function countAllocatedCells(worksheetXml: string): number {
  let rowCount = 0;
  let filledRowCount = 0;
  let filledColumnCount = 0;
  for (const [, rowNumber] of worksheetXml.matchAll(ROW_TAG_PATTERN)) {
    rowCount = Math.max(rowCount, Number(rowNumber));
  }
  for (const [, letters = '', rowNumber] of worksheetXml.matchAll(FILLED_CELL_TAG_PATTERN)) {
    filledRowCount = Math.max(filledRowCount, Number(rowNumber));
    filledColumnCount = Math.max(filledColumnCount, getColumnNumber(letters));
  }
  return Math.max(rowCount * MIN_CELLS_PER_ROW, filledRowCount * filledColumnCount);
}

/** Refuses a workbook that would not fit in memory. Returns it uncompressed, ready for the reader. */
export function prepareWorkbook(bytes: Uint8Array): Uint8Array {
  const entries = unpackArchive(bytes);
  let cellCount = 0;
  for (const [path, contents] of Object.entries(entries)) {
    if (!WORKSHEET_PATH_PATTERN.test(path)) continue;
    const xml = strFromU8(contents);
    if (!WORKSHEET_END_PATTERN.test(xml)) throw new Error(`Worksheet ${path} is truncated`);
    cellCount += countAllocatedCells(xml);
    if (cellCount > MAX_CELL_COUNT) {
      throw new ValidationError(
        `This workbook spans more than ${formatNumber(MAX_CELL_COUNT)} cells. Delete any stray value far below or to the right of the table, or copy the table to a new workbook.`,
      );
    }
    entries[path] = strToU8(resolveConstantFormulas(xml));
  }
  return zipSync(entries, { level: 0 });
}
