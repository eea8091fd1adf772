import { formatCount } from '@hearthline/contracts/format';
import { shiftActionRoutes } from '@hearthline/contracts/scheduling/action-routes';
import type { ReactNode } from 'react';
import { ActionButton } from '../../../components/shared/ActionButton';
import { useFeedback } from '../../../context/feedback';
import { useApiMutation } from '../../../hooks/api';

export function ProcessAllButton({ readyCount }: { readyCount: number }): ReactNode {
  const { confirmAction } = useFeedback();
  const processAll = useApiMutation(shiftActionRoutes.processReadyShifts, {
    successMessage: ({ shiftCount }) => `${formatCount(shiftCount, 'shift')} processed`,
  });

  async function confirmProcessing(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Process ${formatCount(readyCount, 'shift')}?`,
      message:
        'They’ll count toward revenue and their times will be locked. Shifts with open exceptions are left out.',
      confirmLabel: 'Process',
    });
    if (isConfirmed) processAll.submit({});
  }

  return (
    <ActionButton
      label="Process all"
      icon="check-all"
      requiresConnection
      isPending={processAll.isPending}
      onPress={confirmProcessing}
    />
  );
}
