import type { CategoryKind, Pnl, Variance } from './pnl-schemas';

export function computeVariance(actualCents: number, budgetCents: number): Variance {
  const varianceCents = actualCents - budgetCents;
  const variancePercent = budgetCents === 0 ? null : (varianceCents * 100) / budgetCents;
  return { actualCents, budgetCents, varianceCents, variancePercent };
}

/** The months that the totals of `pnl` cover. */
export function listComparedMonths({ from, to, importedMonths }: Pnl): string[] {
  return importedMonths.filter((month) => month >= from && month <= to);
}

/** What an amount of this kind adds to net income. A positive effect of a variance is favorable. */
export function getNetEffectCents(kind: CategoryKind, amountCents: number): number {
  return kind === 'income' ? amountCents : -amountCents;
}

/** Both fill rates are percentages, and `currentFillRate` is above 0. */
export function projectBillingCents(
  scheduledCents: number,
  fillRate: number,
  currentFillRate: number,
): number {
  return Math.round(scheduledCents * (fillRate / currentFillRate));
}

/** `changePercent` counts to two decimals. Rounds half away from zero. */
export function applyPercentChange(amountCents: number, changePercent: number): number {
  const basisPoints = 10_000 + Math.round(changePercent * 100);
  return Math.sign(amountCents) * Math.round((Math.abs(amountCents) * basisPoints) / 10_000);
}
