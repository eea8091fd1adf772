import { normalizeText } from '@hearthline/contracts/search';
import type { Sheet } from '../../../infrastructure/spreadsheet/read-sheets';
import { parseAmountCell } from '../../../infrastructure/spreadsheet/row-reader';

const MAX_TITLE_ROW_COUNT = 10;

const PNL_TITLE_PATTERN =
  /\b(profit (and )?loss|income statement|statement of (operations|activit(y|ies))|p l)\b(?! detail)/;
const OTHER_TITLE_PATTERN =
  /\b(balance sheet|financial position|cash flows?|cash summary|trial balance|general ledger|journal( report)?$|account (list|transactions)|chart of accounts|ag(e?ing) (summary|detail)|aged (receivables|payables)|(sales|income|expenses|purchases) by (customer|vendor|product|item|contact|supplier)|transaction (list|detail|report)|payroll (summary|details?)|loss detail)\b/;

/** QuickBooks Desktop puts the title in the page header, so its reports are known by their rows. */
const SIGNATURE_ROWS: [RegExp, string][] = [
  [/^total (for )?(assets|liabilities( (and|&) equity)?)$/i, 'Balance Sheet'],
  [/^net cash (provided|increase|flows?)\b/i, 'Statement of Cash Flows'],
];

/** The texts of the leading rows. QuickBooks Desktop writes the time of printing beside each title. */
export function listTitles(sheet: Sheet): string[] {
  const titles = [];
  for (const { values } of sheet.slice(0, MAX_TITLE_ROW_COUNT)) {
    const cells = values.filter((cell) => cell !== '');
    if (cells.length > 2 || parseAmountCell(cells[1] ?? '') !== undefined) break;
    titles.push(...cells.map(String));
  }
  return titles;
}

/** The name of the accounting report on this sheet, if it is not a P&L. */
export function findOtherReportName(sheet: Sheet): string | undefined {
  const titles = listTitles(sheet);
  if (titles.some((title) => PNL_TITLE_PATTERN.test(normalizeText(title)))) return undefined;

  const labels = sheet.map(({ values }) => String(values.find((cell) => cell !== '')));
  return (
    titles.find((title) => OTHER_TITLE_PATTERN.test(normalizeText(title))) ??
    SIGNATURE_ROWS.find(([pattern]) => labels.some((label) => pattern.test(label)))?.[1]
  );
}

/** The title of a sheet that holds a budget and no actuals, such as "Budget Overview". */
export function findBudgetTitle(sheet: Sheet): string | undefined {
  const titles = listTitles(sheet);
  if (
    titles.some((title) =>
      /\b(actuals?|vs|variance|performance)\b|(and|with|&) budget/i.test(title),
    )
  )
    return undefined;
  return titles.find((title) =>
    /\bbudget( overview| summary| by month|:| ?\W? ?(fy ?)?\d|$)/i.test(title),
  );
}
