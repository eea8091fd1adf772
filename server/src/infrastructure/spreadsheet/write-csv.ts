import Papa from 'papaparse';

/** Lets Excel detect UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa's default pattern misses a formula whose text has a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export const CSV_CONTENT_TYPE = 'text/csv; charset=utf-8';

/** Text that a spreadsheet would run as a formula is escaped. Pass amounts as numbers. */
export function writeCsv(headers: string[], rows: (string | number | null)[][]): Buffer {
  return Buffer.from(
    BYTE_ORDER_MARK +
      Papa.unparse({ fields: headers, data: rows }, { escapeFormulae: FORMULA_PATTERN }),
  );
}
