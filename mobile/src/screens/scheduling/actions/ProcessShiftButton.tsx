import { schedulingRoutes } from '@hearthline/contracts/scheduling/routes';
import type { Shift } from '@hearthline/contracts/scheduling/schemas';
import type { ReactNode } from 'react';
import { ActionButton } from '../../../components/shared/ActionButton';
import { AppText } from '../../../design-system/AppText';
import { Icon } from '../../../design-system/Icon';
import { Row } from '../../../design-system/layout';
import { COMPACT_MAX_FONT_SCALE } from '../../../design-system/tokens';
import { useApiMutation } from '../../../hooks/api';

/** Stays enabled beside an open exception: the server decides, and explains its refusal. */
export function ProcessShiftButton({ shift }: { shift: Shift }): ReactNode {
  const processShift = useApiMutation(schedulingRoutes.processShift, {
    successMessage: 'Shift processed',
  });
  return (
    <>
      {shift.openExceptions.length > 0 && (
        <Row gap="xs" justify="center">
          <Icon name="information-outline" color="secondary" size="sm" />
          <AppText variant="label" color="secondary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            Resolve exceptions first
          </AppText>
        </Row>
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
