import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Dialog } from 'react-native-paper';
import { AppText } from '../../design-system/AppText';
import { Column } from '../../design-system/layout';
import { COMPACT_MAX_FONT_SCALE, radii } from '../../design-system/tokens';
import { ActionButton } from './ActionButton';
import { ButtonRow } from './ButtonRow';
import { ModalPortal } from './ModalPortal';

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
  // With large text the message scrolls, so that the buttons stay on the screen.
  const maxMessageHeight = useWindowDimensions().height / 3;

  // The dialog belongs to the layout, so it would outlast the screen that asked.
  const pathname = usePathname();
  const [initialPathname] = useState(pathname);
  const cancelRequest = useEffectEvent(() => onAnswer(false));
  useEffect(() => {
    if (pathname !== initialPathname) cancelRequest();
  }, [pathname, initialPathname]);

  return (
    <ModalPortal>
      <Dialog visible onDismiss={() => onAnswer(false)} style={{ borderRadius: radii.sheet }}>
        <Dialog.Title maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>{request.title}</Dialog.Title>
        <Dialog.Content>
          <Column gap="xl">
            <ScrollView
              alwaysBounceVertical={false}
              style={{ flexGrow: 0, maxHeight: maxMessageHeight }}
            >
              <AppText color="secondary">{request.message}</AppText>
            </ScrollView>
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
    </ModalPortal>
  );
}
