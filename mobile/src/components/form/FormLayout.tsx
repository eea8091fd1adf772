import type { PropsWithChildren, ReactNode } from 'react';
import { goBack } from '../navigation/actions';
import { ActionButton } from '../shared/ActionButton';
import { ButtonRow } from '../shared/ButtonRow';
import { ScreenLayout } from '../shared/ScreenLayout';
import { ScreenScroll } from '../shared/ScreenScroll';
import { useDiscardPrompt } from './use-discard-prompt';

export interface FormProps {
  title: string;
  subtitle?: string;
  submitLabel?: string;
  /** Leaving a dirty form asks first. */
  isDirty: boolean;
  isPending: boolean;
  onSubmit(): unknown;
}

/** A full-screen form: `ContentCard`s over a fixed Cancel and Save footer. */
export function FormLayout({
  title,
  subtitle,
  submitLabel = 'Save',
  isDirty,
  isPending,
  onSubmit,
  children,
}: PropsWithChildren<FormProps>): ReactNode {
  // A mutation is still pending in its onSuccess, so leaving from there asks nothing.
  useDiscardPrompt(isDirty && !isPending);

  return (
    <ScreenLayout
      title={title}
      subtitle={subtitle}
      actionBar={
        <ButtonRow>
          <ActionButton label="Cancel" variant="tonal" disabled={isPending} onPress={goBack} />
          <ActionButton
            label={submitLabel}
            requiresConnection
            isPending={isPending}
            onPress={onSubmit}
          />
        </ButtonRow>
      }
    >
      <ScreenScroll>{children}</ScreenScroll>
    </ScreenLayout>
  );
}
