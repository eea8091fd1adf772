import { formatNumber } from '@hearthline/contracts/format';
import { MAX_IMPORT_ROW_COUNT } from '@hearthline/contracts/sync/schemas';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';
import { ValidationError } from '../errors';
import type { SourceRow } from '../imports/rows';
import { MAX_CELL_COUNT, prepareWorkbook } from './workbook-archive';

/** Leaves room for a title, a header and blank rows beside the most data rows allowed. */
const MAX_LINE_COUNT = 2 * MAX_IMPORT_ROW_COUNT + 100;
const DELIMITERS = [',', '\t', ';', '|'];
const DELIMITER_SAMPLE_ROW_COUNT = 50;

export const TOO_MANY_ROWS_MESSAGE = `This file has more than ${formatNumber(MAX_IMPORT_ROW_COUNT)} rows. Split it and import each part.`;

/** Trimmed text, or a number from a workbook. An empty cell is ''. */
export type Cell = string | number;

/** The rows that have at least one value. */
export type Sheet = SourceRow<Cell[]>[];

/** Trims, and converts a value typed with full-width digits (１２：３０) to ASCII. */
function normalizeCellText(text: string): string {
  return (/[０-９]/.test(text) ? text.normalize('NFKC') : text).trim();
}

function createSheet(rows: Cell[][]): Sheet {
  return rows
    .map((values, index) => ({ rowNumber: index + 1, values }))
    .filter(({ values }) => values.some((cell) => cell !== ''));
}

/**
 * The delimiter that splits the most rows into the same number of cells. Papa's own guess is
 * misled by title rows, and by commas inside the values of a semicolon file.
 */
function chooseDelimiter(text: string): string {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: DELIMITER_SAMPLE_ROW_COUNT });
    const widths = data.map((cells) => cells.length).filter((width) => width > 1);
    return widths.map((width) => ({
      delimiter,
      width,
      rowCount: widths.filter((other) => other >= width).length,
    }));
  });
  const getCellCount = ({ width, rowCount }: { width: number; rowCount: number }): number =>
    width * rowCount;
  return candidates.toSorted((a, b) => getCellCount(b) - getCellCount(a))[0]?.delimiter ?? ',';
}

/** Counts every candidate delimiter, because each is tried before one is chosen. */
function checkCellCount(text: string): void {
  if (text.length <= MAX_CELL_COUNT) return;
  let delimiterCount = 0;
  for (const character of text) if (DELIMITERS.includes(character)) delimiterCount += 1;
  if (delimiterCount > MAX_CELL_COUNT) {
    throw new ValidationError(
      `This file has more than ${formatNumber(MAX_CELL_COUNT)} cells. Delete its empty columns, or split it.`,
    );
  }
}

function readDelimitedText(bytes: Uint8Array): Sheet {
  const { encoding } = detect(bytes, {
    detectEncodings: ['utf-8', 'utf-16', 'windows-1252'],
    minimumThreshold: 0,
  });
  const text = iconv.decode(bytes, encoding ?? 'utf-8').replace(/\r\n?/g, '\n');
  if (text.includes('\0'))
    throw new ValidationError(
      'This file isn’t readable text. Save it as CSV (UTF-8) or Excel (.xlsx).',
    );
  checkCellCount(text);

  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(text),
    preview: MAX_LINE_COUNT,
    transform: normalizeCellText,
  });
  if (meta.truncated) throw new ValidationError(TOO_MANY_ROWS_MESSAGE);
  // After a stray quote, the parser cannot tell where later rows begin.
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    throw new ValidationError(
      `Row ${(quoteError.row ?? 0) + 1} has a quotation mark that is not closed. Fix it and try again.`,
    );
  }
  return createSheet(data);
}

/** A workbook date has no zone: its UTC fields are what was typed. A time alone is dated 1899. */
function formatWorkbookDate(date: Date): string {
  const isoText = new Date(Math.round(date.getTime() / 1000) * 1000).toISOString();
  return date.getUTCFullYear() <= 1904
    ? isoText.slice(11, 19)
    : isoText.slice(0, 19).replace('T', ' ');
}

function convertWorkbookCell(value: unknown): Cell {
  // Excel shows 15 significant digits; the rest is floating-point residue.
  if (typeof value === 'number') return Number(value.toPrecision(15));
  return value instanceof Date ? formatWorkbookDate(value) : normalizeCellText(String(value ?? ''));
}

async function readWorkbookSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readWorkbook(prepareWorkbook(bytes));
    return sheets.map(({ data }) => createSheet(data.map((row) => row.map(convertWorkbookCell))));
  } catch (error) {
    if (error instanceof ValidationError) throw error;
    throw new ValidationError('This workbook is damaged. Open it and save it again.');
  }
}

/** Reads a CSV, TSV or XLSX file. The format comes from the bytes, never from the file's name. */
export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const fileType = await fileTypeFromBuffer(bytes);
  if (fileType?.ext === 'cfb') {
    throw new ValidationError(
      'This is an older or password-protected Excel file. Save it as .xlsx without a password, or as CSV.',
    );
  }
  const isWorkbook = fileType?.ext === 'xlsx' || fileType?.ext === 'xlsm';
  // Audio and image signatures are so short that a text file can begin with one.
  if (!isWorkbook && fileType?.mime.startsWith('application/')) {
    throw new ValidationError(
      `This is a ${fileType.ext.toUpperCase()} file. Choose a CSV, TSV or Excel (.xlsx) file.`,
    );
  }

  const sheets = isWorkbook ? await readWorkbookSheets(bytes) : [readDelimitedText(bytes)];
  return sheets.filter((sheet) => sheet.length > 0);
}
