import type { ReactNode } from 'react';
import { Dialog, Portal } from 'react-native-paper';
import { AppText } from '../../design-system/AppText';
import { Column } from '../../design-system/layout';
import { radii } from '../../design-system/tokens';
import { ActionButton } from './ActionButton';
import { ButtonRow } from './ButtonRow';

export interface ConfirmRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps {
  request: ConfirmRequest;
  onAnswer(isConfirmed: boolean): void;
}

/** Screens open it with `useFeedback().confirmAction`. */
export function ConfirmDialog({ request, onAnswer }: ConfirmDialogProps): ReactNode {
  return (
    <Portal>
      <Dialog visible onDismiss={() => onAnswer(false)} style={{ borderRadius: radii.sheet }}>
        <Dialog.Title>{request.title}</Dialog.Title>
        <Dialog.Content>
          <Column gap="xl">
            <AppText color="secondary">{request.message}</AppText>
            <ButtonRow>
              <ActionButton
                label={request.cancelLabel ?? 'Cancel'}
                variant="tonal"
                onPress={() => onAnswer(false)}
              />
              <ActionButton
                label={request.confirmLabel}
                variant={request.isDestructive ? 'danger' : 'primary'}
                onPress={() => onAnswer(true)}
              />
            </ButtonRow>
          </Column>
        </Dialog.Content>
      </Dialog>
    </Portal>
  );
}
