import { addMonths, getDateMonth } from '@hearthline/contracts/finance/months';
import type { CategoryKind } from '@hearthline/contracts/finance/pnl-schemas';
import type { RevenueBreakdown } from '@hearthline/contracts/finance/revenue-schemas';
import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';
import { copyBudgetFromActuals } from '@hearthline/server/modules/finance/budgets';
import { planStatementImport } from '@hearthline/server/modules/finance/import/plan-statement-import';
import type { StatementAmount } from '@hearthline/server/modules/finance/import/statement';
import { getRevenueBreakdown } from '@hearthline/server/modules/finance/revenue-breakdown';
import { getRevenueTrend } from '@hearthline/server/modules/finance/revenue-trend';
import { TEST_LOGINS } from './logins';
import { getSeededFraction } from './random';
import { runAsUser } from './users';

const BUDGET_STEP_CENTS = 5000;

/** Each expense's usual share of revenue, and the fraction by which a month can differ from it. */
const VARIABLE_EXPENSES = [
  { name: 'Payroll:Caregiver Wages', share: 0.51, spread: 0.02 },
  { name: 'Payroll:Overtime', share: 0.022, spread: 0.35 },
  { name: 'Payroll:Taxes', share: 0.048, spread: 0.04 },
  { name: 'Franchise Royalties', share: 0.05, spread: 0 },
  { name: 'Insurance:Workers’ Compensation', share: 0.019, spread: 0.03 },
  { name: 'Marketing', share: 0.017, spread: 0.3 },
  { name: 'Recruiting and Training', share: 0.011, spread: 0.4 },
  { name: 'Mileage', share: 0.008, spread: 0.15 },
  { name: 'Medical Supplies', share: 0.005, spread: 0.25 },
];

const FIXED_EXPENSE_CENTS = { 'Office Salaries': 1_640_000, Rent: 320_000, Software: 85_000 };

function varyAmount(cents: number, spread: number, seed: string): number {
  return Math.round(cents * (1 + spread * (2 * getSeededFraction(seed) - 1)));
}

/** A month's books, with the income that its shifts earned. */
function listMonthAmounts(month: string, revenue: RevenueBreakdown): StatementAmount[] {
  function createLine(
    name: string,
    sectionKind: CategoryKind,
    actualCents: number,
    plannedCents: number,
  ): StatementAmount[] {
    const budgetCents = Math.round(plannedCents / BUDGET_STEP_CENTS) * BUDGET_STEP_CENTS;
    return [
      { name, sectionKind, month, field: 'actualCents', cents: actualCents },
      { name, sectionKind, month, field: 'budgetCents', cents: budgetCents },
    ];
  }

  return [
    ...revenue.sources.flatMap(({ name, amountCents }) =>
      createLine(
        name ?? 'Other income',
        'income',
        amountCents,
        varyAmount(amountCents * 0.97, 0.06, `${month} ${name}`),
      ),
    ),
    ...VARIABLE_EXPENSES.flatMap(({ name, share, spread }) => {
      const plannedCents = revenue.amountCents * share;
      return createLine(
        name,
        'expense',
        varyAmount(plannedCents, spread, `${month} ${name}`),
        plannedCents,
      );
    }),
    ...Object.entries(FIXED_EXPENSE_CENTS).flatMap(([name, cents]) =>
      createLine(name, 'expense', cents, cents),
    ),
  ];
}

/** Actuals and budgets for the finished months of the last year, and a budget for this month. */
export function seedFinance(dependencies: Dependencies): Promise<void> {
  return runAsUser(dependencies, TEST_LOGINS.owner, async (context) => {
    const { periods } = await getRevenueTrend(context, 'month');
    const amounts: StatementAmount[] = [];
    for (const period of periods.filter(({ isUnfinished }) => !isUnfinished)) {
      amounts.push(
        ...listMonthAmounts(getDateMonth(period.from), await getRevenueBreakdown(context, period)),
      );
    }
    const statement = {
      amounts,
      validRowCount: amounts.length,
      errors: [],
      rejectedAccounts: [],
      notices: [],
    };
    const plan = await planStatementImport(context, 'pnl', statement, {});
    await plan.apply();

    const month = getDateMonth(context.today);
    await copyBudgetFromActuals(context, {
      from: month,
      to: month,
      sourceMonth: addMonths(month, -1),
      changePercent: 2,
    });
  });
}
