import { getInstantDate } from '@hearthline/contracts/calendar';
import { shiftActionRoutes } from '@hearthline/contracts/scheduling/action-routes';
import { CLOCKABLE_STATUSES } from '@hearthline/contracts/scheduling/rules';
import type { ShiftDetail } from '@hearthline/contracts/scheduling/schemas';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { RowGroup } from '../../../components/shared/ContentCard';
import { useAgencyToday, usePermission } from '../../../context/account';
import { useFeedback } from '../../../context/feedback';
import { AppText } from '../../../design-system/AppText';
import { Icon, type IconName } from '../../../design-system/Icon';
import { Row } from '../../../design-system/layout';
import type { ForegroundColor } from '../../../design-system/palette';
import { iconSizes } from '../../../design-system/tokens';
import { Touchable } from '../../../design-system/Touchable';
import { useApiMutation } from '../../../hooks/api';
import { useIsOffline } from '../../../services/connectivity';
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

interface ActionRowProps {
  icon: IconName;
  label: string;
  color?: ForegroundColor;
  isPending?: boolean;
  onPress(): void;
}

function ActionRow({
  icon,
  label,
  color = 'primary',
  isPending,
  onPress,
}: ActionRowProps): ReactNode {
  const isOffline = useIsOffline();
  return (
    <Touchable label={label} disabled={isOffline || isPending} onPress={onPress}>
      <Row gap="md" padding="lg">
        <Icon name={icon} color={color} />
        <AppText grow variant="bodyStrong" color={color}>
          {label}
        </AppText>
        {isPending && <ActivityIndicator size={iconSizes.md} />}
      </Row>
    </Touchable>
  );
}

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
            onPress={() => setSheetName('clockTimes')}
          />
        )}
        {hasFinanceAccess && status !== 'cancelled' && (
          <ActionRow
            icon="currency-usd"
            label={shift.billRateCents === null ? 'Set amount' : 'Adjust amount'}
            onPress={() => setSheetName('amount')}
          />
        )}
        {hasFinanceAccess && status === 'processed' && (
          <ActionRow
            icon="lock-open-variant-outline"
            label="Reopen shift"
            onPress={() => setSheetName('reopen')}
          />
        )}
        {status === 'filled' && (
          <ActionRow
            icon="account-minus-outline"
            label="Unassign employee"
            isPending={unassign.isPending}
            onPress={confirmUnassign}
          />
        )}
        {(status === 'open' || status === 'filled') && (
          <ActionRow
            icon="calendar-remove-outline"
            label="Cancel shift"
            color="red"
            onPress={() => setSheetName('cancel')}
          />
        )}
        {status === 'cancelled' && (
          <ActionRow
            icon="restore"
            label={shift.clockInAt ? 'Restore with its clock times' : 'Restore as an open shift'}
            isPending={restore.isPending}
            onPress={() => restore.submit({ params })}
          />
        )}
      </RowGroup>
      {Sheet && <Sheet shift={shift} onDismiss={() => setSheetName(undefined)} />}
    </>
  );
}
