import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { usePalette } from '../../design-system/palette';
import { MAX_FONT_SCALE, radii, sizes, spacing, typography } from '../../design-system/tokens';
import { FieldFrame } from './FieldFrame';
import type { FieldBinding } from './use-app-form';

const MULTILINE_MIN_HEIGHT = 112;

type PassedProp =
  | 'placeholder'
  | 'multiline'
  | 'autoFocus'
  | 'keyboardType'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'returnKeyType'
  | 'submitBehavior'
  | 'onSubmitEditing'
  | 'disabled'
  | 'left';

interface TextFieldProps extends Pick<TextInputProps, PassedProp> {
  label: string;
  hint?: string;
  /** Hides the text, with a button that shows it. */
  isPassword?: boolean;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isPassword,
  ...inputProps
}: TextFieldProps & FieldBinding<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const palette = usePalette();
  const [isRevealed, setIsRevealed] = useState(false);
  const passwordProps: Partial<TextInputProps> = {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    right: (
      <TextInput.Icon
        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
        accessibilityLabel={isRevealed ? 'Hide password' : 'Show password'}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <TextInput
        {...(isPassword && passwordProps)}
        {...inputProps}
        ref={ref}
        mode="outlined"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        accessibilityLabel={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.invalid}
        outlineStyle={[
          { borderRadius: radii.input },
          inputProps.disabled && { backgroundColor: palette.recessed },
        ]}
        style={[
          { fontSize: typography.body.fontSize },
          !inputProps.multiline && { height: sizes.control },
        ]}
        contentStyle={
          inputProps.multiline && {
            minHeight: MULTILINE_MIN_HEIGHT,
            paddingTop: spacing.md,
            paddingBottom: spacing.md,
          }
        }
      />
    </FieldFrame>
  );
}
