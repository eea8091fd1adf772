import type { CategoryKind } from '@hearthline/contracts/finance/pnl-schemas';
import { normalizeText } from '@hearthline/contracts/search';

/** The first match decides, so "Medicaid billing software" is an expense and "Rental income" is not. */
const NAME_RULES: [RegExp, CategoryKind][] = [
  [/\b(expenses?|expenditures?|costs?|cogs|tax|taxes)\b/, 'expense'],
  [/\b(income|revenues?|earned|received)\b/, 'income'],
  [
    /\b(wages?|salary|salaries|payroll|labor|bonus(es)?|commissions?|marketing|advertising|software|supplies|training|mileage|premiums?|licens\w+|contractors?)\b/,
    'expense',
  ],
  [/\b((client|patient|care) fees|fees billed)\b/, 'income'],
  [/\b(fees?|billing services?)\b/, 'expense'],
  [
    /\b(sales|billings?|receipts|grants?|donations|(private|self) (pay|duty)|medicaid|medicare|waiver|veterans?|va|ltci?|(term|managed|personal|companion|home|respite) care|skilled nursing)\b/,
    'income',
  ],
];

const DEDUCTION_PATTERN = /\b(refunds?|discounts?|allowances?|adjustments?|returns|write offs?)\b/;

/** The kind of a category that no section classifies. `totalCents` is its sum in the file. */
export function inferCategoryKind(name: string, totalCents: number): CategoryKind {
  const text = normalizeText(name);
  // A deduction lowers net income with either sign: as negative income or as a positive expense.
  if (DEDUCTION_PATTERN.test(text)) return totalCents < 0 ? 'income' : 'expense';
  return NAME_RULES.find(([pattern]) => pattern.test(text))?.[1] ?? 'expense';
}
