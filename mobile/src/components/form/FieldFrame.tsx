import type { PropsWithChildren, ReactNode } from 'react';
import { AppText } from '../../design-system/AppText';
import { Column } from '../../design-system/layout';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above an input, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactNode {
  const message = error ?? hint;
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      {children}
      {message ? (
        <AppText
          variant="caption"
          color={error ? 'red' : 'secondary'}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {message}
        </AppText>
      ) : null}
    </Column>
  );
}
