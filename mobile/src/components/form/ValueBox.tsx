import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '../../design-system/AppText';
import { Icon, type IconName } from '../../design-system/Icon';
import { Row } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { radii, sizes, spacing } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';

interface ValueBoxProps {
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  hasError?: boolean;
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
        paddingVertical: spacing.xxs,
        paddingLeft: spacing.lg,
        paddingRight: spacing.md,
        borderRadius: radii.input,
        borderWidth: hasError ? 2 * sizes.hairline : sizes.hairline,
        borderColor,
        backgroundColor: palette.card,
      }}
    >
      <AppText grow color={text ? 'text' : 'secondary'}>
        {text ?? placeholder}
      </AppText>
      <Icon name={icon} color="secondary" />
    </Row>
  );
}

interface ValueButtonProps extends ValueBoxProps {
  label: string;
  onPress(): void;
}

/** A `ValueBox` that opens a picker. */
export function ValueButton({ label, onPress, ...box }: ValueButtonProps): ReactNode {
  return (
    <Touchable
      label={`${label}: ${box.text ?? box.placeholder}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <ValueBox {...box} />
    </Touchable>
  );
}
