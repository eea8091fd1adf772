import { getInstantDate } from '@hearthline/contracts/calendar';
import { shiftActionRoutes } from '@hearthline/contracts/scheduling/action-routes';
import { CLOCKABLE_STATUSES } from '@hearthline/contracts/scheduling/rules';
import type { ShiftDetail } from '@hearthline/contracts/scheduling/schemas';
import { useState, type ReactNode } from 'react';
import { ActionRow } from '../../../components/shared/ActionRow';
import { RowGroup } from '../../../components/shared/ContentCard';
import { useAgencyToday, usePermission } from '../../../context/account';
import { useFeedback } from '../../../context/feedback';
import { useApiMutation } from '../../../hooks/api';
import { AmountSheet } from './AmountSheet';
import { CancelSheet } from './CancelSheet';
import { ClockTimesSheet } from './ClockTimesSheet';
import { ReopenSheet } from './ReopenSheet';

const SHEETS = {
  clockTimes: ClockTimesSheet,
  amount: AmountSheet,
  reopen: ReopenSheet,
  cancel: CancelSheet,
};

/** The changes that the shift's status and the user's role allow. */
export function ShiftActionsCard({ shift }: { shift: ShiftDetail }): ReactNode {
  const { status } = shift;
  const params = { id: shift.id };
  const today = useAgencyToday();
  const hasFinanceAccess = usePermission('revenue.read');
  const { confirmAction } = useFeedback();
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS>();
  const unassign = useApiMutation(shiftActionRoutes.unassignShift, {
    successMessage: 'The shift is open again',
  });
  const restore = useApiMutation(shiftActionRoutes.restoreShift, {
    successMessage: 'Shift restored',
  });
  const Sheet = sheetName && SHEETS[sheetName];

  async function confirmUnassign(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Unassign ${shift.employeeName}?`,
      message: 'The shift will be open until you assign someone else.',
      confirmLabel: 'Unassign',
      isDestructive: true,
    });
    if (isConfirmed) unassign.submit({ params });
  }

  if (status === 'processed' && !hasFinanceAccess) return null;
  return (
    <>
      <RowGroup>
        {CLOCKABLE_STATUSES.includes(status) && getInstantDate(shift.start) <= today && (
          <ActionRow
            icon="clock-edit-outline"
            label="Correct clock times"
            requiresConnection
            onPress={() => setSheetName('clockTimes')}
          />
        )}
        {hasFinanceAccess && status !== 'cancelled' && (
          <ActionRow
            icon="currency-usd"
            label={shift.billRateCents === null ? 'Set amount' : 'Adjust amount'}
            requiresConnection
            onPress={() => setSheetName('amount')}
          />
        )}
        {hasFinanceAccess && status === 'processed' && (
          <ActionRow
            icon="lock-open-variant-outline"
            label="Reopen shift"
            requiresConnection
            onPress={() => setSheetName('reopen')}
          />
        )}
        {status === 'filled' && (
          <ActionRow
            icon="account-minus-outline"
            label="Unassign employee"
            isPending={unassign.isPending}
            requiresConnection
            onPress={confirmUnassign}
          />
        )}
        {(status === 'open' || status === 'filled') && (
          <ActionRow
            icon="calendar-remove-outline"
            label="Cancel shift"
            isDestructive
            requiresConnection
            onPress={() => setSheetName('cancel')}
          />
        )}
        {status === 'cancelled' && (
          <ActionRow
            icon="restore"
            label={shift.clockInAt ? 'Restore with its clock times' : 'Restore as an open shift'}
            isPending={restore.isPending}
            requiresConnection
            onPress={() => restore.submit({ params })}
          />
        )}
      </RowGroup>
      {Sheet && <Sheet shift={shift} onDismiss={() => setSheetName(undefined)} />}
    </>
  );
}
