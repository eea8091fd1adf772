import { formatMonth } from '@hearthline/contracts/finance/labels';
import type { CategoryKind } from '@hearthline/contracts/finance/pnl-schemas';
import { quoteValue } from '../../../infrastructure/imports/rows';
import type { Cell } from '../../../infrastructure/spreadsheet/read-sheets';
import { parseAmountCell } from '../../../infrastructure/spreadsheet/row-reader';
import type { ReportHeader } from './report-header';
import { getSectionKind } from './row-labels';

/** An empty cell, or the dash that Excel's accounting format shows for zero. */
const NO_AMOUNT_PATTERN = /^\$?\s*[-–—]*$/;

export interface ReportRow {
  rowNumber: number;
  label: string;
  /** Set when the row names its section in a column of its own. */
  sectionKind?: CategoryKind;
  /** Cents for each of the header's `columns`; undefined for an empty or unreadable cell. */
  amounts: (number | undefined)[];
  /** Why the row's amounts cannot be used. */
  errorMessage?: string;
}

export function hasValues(row: ReportRow): boolean {
  return row.errorMessage !== undefined || row.amounts.some((cents) => cents !== undefined);
}

function readLabel(cells: Cell[]): Pick<ReportRow, 'label' | 'sectionKind'> {
  const texts = cells
    .filter((cell) => cell !== '')
    .map((cell) => String(cell).replace(/\s+/g, ' ').normalize());
  const sectionKind = texts.length > 1 ? getSectionKind(texts[0] ?? '') : undefined;
  return { label: texts.slice(sectionKind ? 1 : 0).join(' '), sectionKind };
}

function readAmounts(
  cells: Cell[],
  header: ReportHeader,
): Pick<ReportRow, 'amounts' | 'errorMessage'> {
  const amounts = header.columns.map(({ index }) => parseAmountCell(cells[index] ?? ''));
  if (cells.slice(header.cells.length).some((cell) => cell !== '')) {
    return {
      amounts,
      errorMessage:
        'This row has more values than there are columns. Put quotes around a value that contains a comma.',
    };
  }
  const badColumn = header.columns.find(
    ({ index }, columnIndex) =>
      amounts[columnIndex] === undefined && !NO_AMOUNT_PATTERN.test(String(cells[index] ?? '')),
  );
  if (!badColumn) return { amounts };
  return {
    amounts,
    errorMessage: `${formatMonth(badColumn.month)} ${quoteValue(cells[badColumn.index] ?? '')} is not a number like 1,234.56`,
  };
}

/** A header repeated after a page break, or a row of percentages. */
function isDecorativeRow(cells: Cell[], header: ReportHeader): boolean {
  const filledColumns = header.columns.filter(({ index }) => (cells[index] ?? '') !== '');
  const isRatioLabel = /%|\b(margin|percent(age)?|ratio)\b/i.test(
    cells.slice(0, header.labelColumnCount).join(' '),
  );
  return (
    filledColumns.length > 0 &&
    filledColumns.every(
      ({ index }) =>
        cells[index] === header.cells[index] ||
        (isRatioLabel && String(cells[index]).endsWith('%')),
    )
  );
}

export function readReportRows(header: ReportHeader): ReportRow[] {
  return header.bodyRows
    .filter(({ values }) => !isDecorativeRow(values, header))
    .map(({ rowNumber, values }) => ({
      rowNumber,
      ...readLabel(values.slice(0, header.labelColumnCount)),
      ...readAmounts(values, header),
    }))
    .filter((row) => row.label !== '' || hasValues(row));
}
