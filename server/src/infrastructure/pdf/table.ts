import type { Content, CustomTableLayout, TableCell } from 'pdfmake/interfaces';
import { CONTENT_WIDTH, PDF_COLORS } from './theme';

const CELL_PADDING = 6;

const TABLE_LAYOUT: CustomTableLayout = {
  hLineWidth: (lineIndex) => (lineIndex > 1 ? 0.75 : 0),
  vLineWidth: () => 0,
  hLineColor: PDF_COLORS.hairline,
  paddingLeft: () => CELL_PADDING,
  paddingRight: () => CELL_PADDING,
  paddingTop: () => CELL_PADDING,
  paddingBottom: () => CELL_PADDING - 2,
};

/**
 * `columns` maps each heading to its percentage of the page's width. Fixed widths make a long word
 * wrap; an automatic width would grow past the margin.
 */
export function buildTable(
  columns: Record<string, number>,
  rows: TableCell[][],
  emptyText: string,
): Content {
  if (rows.length === 0) return { text: emptyText, color: PDF_COLORS.secondary };
  const headerRow = Object.keys(columns).map((text) => ({
    text,
    style: 'caption',
    bold: true,
    fillColor: PDF_COLORS.recessed,
  }));
  return {
    fontSize: 9.5,
    layout: TABLE_LAYOUT,
    table: {
      headerRows: 1,
      widths: Object.values(columns).map(
        (percent) => (CONTENT_WIDTH * percent) / 100 - 2 * CELL_PADDING,
      ),
      body: [headerRow, ...rows],
    },
  };
}
