import { formatCount } from '@hearthline/contracts/format';
import { shiftActionRoutes } from '@hearthline/contracts/scheduling/action-routes';
import type { ReactNode } from 'react';
import { ActionButton } from '../../../components/shared/ActionButton';
import { useFeedback } from '../../../context/feedback';
import { useApiMutation } from '../../../hooks/api';

interface CompleteShiftsButtonProps {
  label: string;
  shiftIds: string[];
}

export function CompleteShiftsButton({ label, shiftIds }: CompleteShiftsButtonProps): ReactNode {
  const { confirmAction } = useFeedback();
  const complete = useApiMutation(shiftActionRoutes.completeShifts, {
    successMessage: ({ shiftCount }) => `${formatCount(shiftCount, 'shift')} completed`,
  });

  async function confirmCompletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Complete ${formatCount(shiftIds.length, 'shift')} as scheduled?`,
      message:
        'Missing clock times will be filled in from the schedule. Do this only for visits that took place.',
      confirmLabel: 'Complete',
    });
    if (isConfirmed) complete.submit({ body: { shiftIds } });
  }

  return (
    <ActionButton
      label={label}
      requiresConnection
      disabled={shiftIds.length === 0}
      isPending={complete.isPending}
      onPress={confirmCompletion}
    />
  );
}
