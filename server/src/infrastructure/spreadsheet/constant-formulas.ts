import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

const WORKSHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;

/** A formula that is only a number, with a cached value that is zero, empty or absent. */
const UNCALCULATED_CONSTANT_PATTERN =
  /<f>(-?\d+(?:\.\d+)?(?:E-?\d+)?)<\/f>(?:<v>[0.]*<\/v>|<v\/>)?(?=<\/c>)/g;

/**
 * QuickBooks Online writes each amount as a formula such as `=1250.00` with a cached value of 0, and
 * leaves the calculation to Excel. Returns the workbook with those numbers as the cells' values.
 */
export function resolveConstantFormulas(workbookBytes: Uint8Array): Uint8Array {
  const entries = unzipSync(workbookBytes);
  let hasChanges = false;
  for (const [path, bytes] of Object.entries(entries)) {
    if (!WORKSHEET_PATH_PATTERN.test(path)) continue;
    const xml = strFromU8(bytes);
    const resolvedXml = xml.replace(UNCALCULATED_CONSTANT_PATTERN, '<v>$1</v>');
    if (resolvedXml === xml) continue;
    entries[path] = strToU8(resolvedXml);
    hasChanges = true;
  }
  return hasChanges ? zipSync(entries, { level: 0 }) : workbookBytes;
}
