import type { CategoryKind } from '@hearthline/contracts/finance/pnl-schemas';
import { normalizeText } from '@hearthline/contracts/search';

// The patterns apply to the result of `getLabelKey`, in which nouns are singular.

const INCOME_SECTION_PATTERN =
  /^((other|trading|operating|non operating|nonoperating|sale) )?(income|revenue|sale|turnover)$/;
/** Xero lists the costs in this section as negative income. */
const NET_SECTION_PATTERN = /^other income (and )?expense( net)?$/;
const EXPENSE_SECTION_PATTERN =
  /^(((other|operating|non operating|nonoperating|direct) )?(expense|expenditure|cost|overhead)|cost of (good sold|sale|service|revenue))$/;

const NET_INCOME_PATTERN =
  /^(total )?((net (income|profit|loss|earning|surplus|deficit)|profit)( (or |and )?(loss|income|profit|deficit))?( after tax(es|ation)?| for the (period|month|year))?|net)$/;
const INTERMEDIATE_RESULT_PATTERN =
  /^(total )?((gross|operating|net|net profit|profit|gross profit) margin|(gross|operating) (profit|loss)|operating income|net (operating|ordinary|other) (income|profit|revenue|expense)|(net )?(income|profit|earning)( loss)? (.*before .*|from operation)|comprehensive income|ebit(da)?)( loss| expense)?$/;

const TOTAL_PATTERNS = [
  /^(?:grand |sub ?)?total(?: for)?(?: (.*?))?(?: with sub ?account)?$/,
  /^(.*) (?:sub ?)?total$/,
  /^(net .*(?:revenue|sale))$/,
];

/** The same for a heading and its total's subject, as in "Less Expenses" and "Total Expense". */
export function getLabelKey(label: string): string {
  return normalizeText(label)
    .replace(/^(less|plus) /, '')
    .replace(/\bcogs\b/, 'cost of goods sold')
    .replace(/(?<=[a-z]{3}[a-rt-z])(?<!taxe)s\b/g, '');
}

/** The kind of the accounts under a heading such as "Cost of Goods Sold". */
export function getSectionKind(label: string): CategoryKind | undefined {
  const key = getLabelKey(label);
  if (INCOME_SECTION_PATTERN.test(key) || NET_SECTION_PATTERN.test(key)) return 'income';
  return EXPENSE_SECTION_PATTERN.test(key) ? 'expense' : undefined;
}

/**
 * The label key of what a row claims to total, or '' for a bare "Total". The row may still be an
 * account, such as "Total Care Software".
 */
export function getTotalSubject(label: string): string | undefined {
  const key = getLabelKey(label);
  const match = TOTAL_PATTERNS.map((pattern) => pattern.exec(key)).find(Boolean);
  return match ? (match[1] ?? '') : undefined;
}

/** True for a total that no account could be named after. */
export function isCertainTotal(label: string): boolean {
  const subject = getTotalSubject(label);
  if (subject === undefined) return false;
  return (
    subject === '' ||
    /^(total for|sub-? ?total)\b/i.test(label) ||
    getSectionKind(subject) !== undefined
  );
}

export function isNetIncomeLabel(label: string): boolean {
  return !label.includes('%') && NET_INCOME_PATTERN.test(getLabelKey(label));
}

/** True for a row computed from several sections, such as "Gross Profit" or "Net Income". */
export function isDerivedLabel(label: string): boolean {
  const key = getLabelKey(label);
  return NET_INCOME_PATTERN.test(key) || INTERMEDIATE_RESULT_PATTERN.test(key);
}

/** Whether, in every column, `totals` is the sum of the last one or more of `precedingRows`. */
export function isRunningTotal(totals: number[], precedingRows: number[][]): boolean {
  let remainders = totals;
  for (const amounts of precedingRows.toReversed()) {
    remainders = remainders.map((remainder, index) => remainder - (amounts[index] ?? 0));
    if (remainders.every((remainder) => remainder === 0)) return true;
  }
  return false;
}
