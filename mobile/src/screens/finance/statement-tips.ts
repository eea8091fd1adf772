import type { StatementKind } from '@hearthline/contracts/finance/pnl-schemas';
import type { ImportTip } from '../sync/ImportIntro';

const QUICKBOOKS_SOURCE = { icon: 'file-chart-outline', title: 'QuickBooks' } as const;
const XERO_SOURCE = { icon: 'file-chart-outline', title: 'Xero' } as const;
const SPREADSHEET_SOURCE = { icon: 'table', title: 'Your own spreadsheet' } as const;

export const STATEMENT_TIPS: Record<StatementKind, ImportTip[]> = {
  pnl: [
    { ...QUICKBOOKS_SOURCE, text: 'Profit and Loss, with columns by month' },
    { ...XERO_SOURCE, text: 'Profit and Loss, for one or more months' },
    { ...SPREADSHEET_SOURCE, text: 'Month, category, amount and, if you like, budget' },
  ],
  budget: [
    { ...QUICKBOOKS_SOURCE, text: 'Budget Overview, by month' },
    { ...XERO_SOURCE, text: 'Budget Summary, by month' },
    { ...SPREADSHEET_SOURCE, text: 'Month, category and amount, or months across the top' },
  ],
};
