import { readStatement } from '@hearthline/server/modules/sync/statements/read-statement';
import writeWorkbook from 'write-excel-file/node';

export const LIST_HEADER = 'month,category,amount';

export function readBytes(bytes, kind = 'pnl') {
  return readStatement({ bytes, kind, timezone: 'America/Chicago' });
}

export function readLines(lines, kind?) {
  return readBytes(Buffer.from(lines.join('\n')), kind);
}

export function createWorkbook(...sheets) {
  return writeWorkbook(sheets.map((data) => ({ data, dateFormat: 'mmm-yy' }))).toBuffer();
}

export function listAmounts({ amounts }) {
  return amounts.map(({ month, name, sectionKind, cents }) => [month, name, sectionKind, cents]);
}
