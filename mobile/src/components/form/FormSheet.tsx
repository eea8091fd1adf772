import type { PropsWithChildren, ReactNode } from 'react';
import { useFeedback } from '../../context/feedback';
import { useIsOffline } from '../../services/connectivity';
import { ActionButton } from '../shared/ActionButton';
import { ActionHint } from '../shared/ActionHint';
import { BottomSheet } from '../shared/BottomSheet';
import { DISCARD_PROMPT } from './discard-prompt';
import type { FormProps } from './FormLayout';

interface FormSheetProps extends FormProps {
  isDestructive?: boolean;
  onDismiss(): void;
}

/** A form of a few fields, in a bottom sheet. */
export function FormSheet({
  title,
  subtitle,
  submitLabel = 'Save',
  isDirty,
  isPending,
  isDestructive,
  onSubmit,
  onDismiss,
  children,
}: PropsWithChildren<FormSheetProps>): ReactNode {
  const { confirmAction } = useFeedback();
  // A sheet can cover the screen's offline banner.
  const isOffline = useIsOffline();

  async function requestDismiss(): Promise<void> {
    if (!isDirty || (await confirmAction(DISCARD_PROMPT))) onDismiss();
  }

  return (
    <BottomSheet
      title={title}
      subtitle={subtitle}
      onDismiss={requestDismiss}
      actions={
        <>
          {isOffline && <ActionHint icon="cloud-off-outline" text="Reconnect to continue" />}
          <ActionButton
            label={submitLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            requiresConnection
            isPending={isPending}
            onPress={onSubmit}
          />
        </>
      }
    >
      {children}
    </BottomSheet>
  );
}
