import type { ReactNode } from 'react';
import { goBack } from '../navigation/actions';
import { ActionButton } from '../shared/ActionButton';
import { ButtonRow } from '../shared/ButtonRow';

export interface FormFooterProps {
  submitLabel?: string;
  isPending: boolean;
  onSubmit(): unknown;
}

/** Cancel and Save, for the action bar of a full-screen form. */
export function FormFooter({
  submitLabel = 'Save',
  isPending,
  onSubmit,
}: FormFooterProps): ReactNode {
  return (
    <ButtonRow>
      <ActionButton label="Cancel" variant="tonal" disabled={isPending} onPress={goBack} />
      <ActionButton
        label={submitLabel}
        requiresConnection
        isPending={isPending}
        onPress={onSubmit}
      />
    </ButtonRow>
  );
}
