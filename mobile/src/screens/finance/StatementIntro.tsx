import type { StatementKind } from '@hearthline/contracts/finance/pnl-schemas';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/shared/ContentCard';
import { RecordRow } from '../../components/shared/RecordRow';
import { StateMessage } from '../../components/shared/StateMessage';
import { TintedIcon } from '../../components/shared/TintedIcon';

const SOURCE_HINTS = {
  pnl: {
    quickBooks: 'Profit and Loss, with columns by month',
    xero: 'Profit and Loss, for one or more months',
    spreadsheet: 'Month, category, amount and, if you like, budget',
  },
  budget: {
    quickBooks: 'Budget Overview, by month',
    xero: 'Budget Summary, by month',
    spreadsheet: 'Month, category and amount, or months across the top',
  },
};

export function StatementIntro({ kind }: { kind: StatementKind }): ReactNode {
  const hints = SOURCE_HINTS[kind];
  return (
    <>
      <StateMessage
        icon="scale-balance"
        title="Choose a file"
        hint="A CSV or Excel file, just as it was exported. You’ll see a preview first."
      />
      <RowGroup>
        <RecordRow
          leading={<TintedIcon name="file-chart-outline" />}
          title="QuickBooks"
          subtitle={hints.quickBooks}
        />
        <RecordRow
          leading={<TintedIcon name="file-chart-outline" />}
          title="Xero"
          subtitle={hints.xero}
        />
        <RecordRow
          leading={<TintedIcon name="table" />}
          title="Your own spreadsheet"
          subtitle={hints.spreadsheet}
        />
      </RowGroup>
    </>
  );
}
