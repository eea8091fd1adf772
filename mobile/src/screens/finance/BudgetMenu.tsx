import { formatMonthRange } from '@hearthline/contracts/finance/labels';
import type { Pnl } from '@hearthline/contracts/finance/pnl-schemas';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { BottomSheet } from '../../components/shared/BottomSheet';
import { RowGroup } from '../../components/shared/ContentCard';
import { RecordRow } from '../../components/shared/RecordRow';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { BudgetLineSheet } from './BudgetLineSheet';
import { CopyBudgetSheet } from './CopyBudgetSheet';

/** The ways to set a budget. A chosen form takes the menu's place. */
export function BudgetMenu({ pnl, onDismiss }: { pnl: Pnl; onDismiss(): void }): ReactNode {
  const [form, setForm] = useState<'copy' | 'line'>();
  if (form === 'copy') return <CopyBudgetSheet pnl={pnl} onDismiss={onDismiss} />;
  if (form === 'line') return <BudgetLineSheet pnl={pnl} onDismiss={onDismiss} />;

  return (
    <BottomSheet title="Budget" subtitle={formatMonthRange(pnl)} onDismiss={onDismiss}>
      <RowGroup>
        <RecordRow
          leading={<TintedIcon name="file-upload-outline" />}
          title="Import a budget"
          subtitle="From a CSV or Excel file"
          onPress={() => {
            onDismiss();
            router.push('/imports/budget');
          }}
        />
        {pnl.importedMonths.length > 0 && (
          <RecordRow
            leading={<TintedIcon name="content-copy" />}
            title="Copy from actuals"
            subtitle="Up or down by a percentage"
            onPress={() => setForm('copy')}
          />
        )}
        <RecordRow
          leading={<TintedIcon name="plus" />}
          title="Add a line"
          subtitle="To change a line, tap it in the list"
          onPress={() => setForm('line')}
        />
      </RowGroup>
    </BottomSheet>
  );
}
