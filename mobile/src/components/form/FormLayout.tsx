import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';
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
  // Leaving from a mutation's onSuccess must ask nothing. The router dispatches that navigation in
  // an effect, so the prompt stays off for one render after the mutation has settled.
  const wasPending = useDeferredValue(isPending);
  useDiscardPrompt(isDirty && !isPending && !wasPending);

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
