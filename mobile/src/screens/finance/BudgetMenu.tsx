import { formatMonthRange } from '@hearthline/contracts/finance/labels';
import type { Pnl } from '@hearthline/contracts/finance/pnl-schemas';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActionRow } from '../../components/shared/ActionRow';
import { BottomSheet } from '../../components/shared/BottomSheet';
import { RowGroup } from '../../components/shared/ContentCard';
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
        <ActionRow
          icon="file-upload-outline"
          label="Import a budget"
          hint="From a CSV or Excel file"
          onPress={() => {
            onDismiss();
            router.push('/imports/budget');
          }}
        />
        {pnl.importedMonths.length > 0 && (
          <ActionRow
            icon="content-copy"
            label="Copy from actuals"
            hint="Up or down by a percentage"
            onPress={() => setForm('copy')}
          />
        )}
        <ActionRow
          icon="plus"
          label="Add a line"
          hint="To change a line, tap it in the list"
          onPress={() => setForm('line')}
        />
      </RowGroup>
    </BottomSheet>
  );
}
