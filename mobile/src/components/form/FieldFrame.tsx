import type { PropsWithChildren, ReactNode } from 'react';
import { AppText } from '../../design-system/AppText';
import { Icon, type IconName } from '../../design-system/Icon';
import { Column, Row } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { radii, sizes, spacing } from '../../design-system/tokens';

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

interface ValueBoxProps {
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  hasError: boolean;
}

/** Looks like a text input, for a value that is chosen rather than typed. */
export function ValueBox({ text, placeholder, icon, hasError }: ValueBoxProps): ReactNode {
  const palette = usePalette();
  const borderColor = hasError ? palette.hues.red.text : palette.outline;
  return (
    <Row
      aria-hidden
      gap="sm"
      style={{
        minHeight: sizes.control,
        paddingLeft: spacing.lg,
        paddingRight: spacing.md,
        borderRadius: radii.input,
        borderWidth: sizes.hairline,
        borderColor,
        backgroundColor: palette.card,
      }}
    >
      <AppText grow color={text ? 'text' : 'secondary'} numberOfLines={2}>
        {text ?? placeholder}
      </AppText>
      <Icon name={icon} color="secondary" />
    </Row>
  );
}
