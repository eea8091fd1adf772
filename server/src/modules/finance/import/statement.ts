import type { CategoryKind, StatementKind } from '@hearthline/contracts/finance/pnl-schemas';
import type { RowError } from '@hearthline/contracts/sync/schemas';

export type AmountField = 'actualCents' | 'budgetCents';

/** The amount that each kind of file is imported for. A P&L file can hold budgets as well. */
export const PRIMARY_FIELDS: Record<StatementKind, AmountField> = {
  pnl: 'actualCents',
  budget: 'budgetCents',
};

export interface StatementAccount {
  name: string;
  /** Undefined when the file does not say whether the account is income or an expense. */
  sectionKind?: CategoryKind;
}

export interface StatementAmount extends StatementAccount {
  month: string;
  field: AmountField;
  cents: number;
}

export interface RejectedAccount extends StatementAccount {
  /** Undefined when the rejected row's month is unknown. */
  month?: string;
}

/** A P&L or budget file in either layout, read but not yet matched to the agency's categories. */
export interface Statement {
  amounts: StatementAmount[];
  validRowCount: number;
  errors: RowError[];
  rejectedAccounts: RejectedAccount[];
  notices: string[];
  /** The report's own net income row. */
  reportedNetIncome?: { rowNumber: number; centsByMonth: Map<string, number> };
}
