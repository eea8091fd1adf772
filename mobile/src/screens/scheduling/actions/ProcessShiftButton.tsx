import { schedulingRoutes } from '@hearthline/contracts/scheduling/routes';
import type { Shift } from '@hearthline/contracts/scheduling/schemas';
import type { ReactNode } from 'react';
import { ActionButton } from '../../../components/shared/ActionButton';
import { ActionHint } from '../../../components/shared/ActionHint';
import { useApiMutation } from '../../../hooks/api';

/** Stays enabled beside an open exception: the server decides, and explains its refusal. */
export function ProcessShiftButton({ shift }: { shift: Shift }): ReactNode {
  const processShift = useApiMutation(schedulingRoutes.processShift, {
    successMessage: 'Shift processed',
  });
  return (
    <>
      {shift.openExceptions.length > 0 && (
        <ActionHint icon="information-outline" text="Resolve exceptions first" />
      )}
      <ActionButton
        label="Mark processed"
        requiresConnection
        isPending={processShift.isPending}
        onPress={() => processShift.submit({ params: { id: shift.id } })}
      />
    </>
  );
}
