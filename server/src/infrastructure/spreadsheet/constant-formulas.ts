/** A formula that is only a number, with a cached value that is zero, empty or absent. */
const UNCALCULATED_CONSTANT_PATTERN =
  /<f>(-?\d+(?:\.\d+)?(?:E-?\d+)?)<\/f>(?:<v>[0.]*<\/v>|<v\/>)?(?=<\/c>)/g;

/**
 * QuickBooks Online writes each amount as a formula such as `=1250.00` with a cached value of 0, and
 * leaves the calculation to Excel. Returns the XML with those numbers as the cells' values.
 */
export function resolveConstantFormulas(worksheetXml: string): string {
  return worksheetXml.replace(UNCALCULATED_CONSTANT_PATTERN, '<v>$1</v>');
}
