import { SIGN_IN_CODE_LENGTH } from '@hearthline/contracts/auth/schemas';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../design-system/AppText';
import { Column, Row } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { radii, sizes } from '../../design-system/tokens';

interface CodeInputProps {
  code: string;
  onChange(code: string): void;
}

/** One input, so that paste and autofill work, drawn as a box per digit. */
export function CodeInput({ code, onChange }: CodeInputProps): ReactNode {
  const palette = usePalette();
  const activeStyle = { borderColor: palette.primary, borderWidth: 2 * sizes.hairline };
  return (
    <View>
      <Row aria-hidden gap="sm">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_value, index) => (
          <Column
            key={index}
            grow
            align="center"
            justify="center"
            style={[
              styles.box,
              { borderColor: palette.outline },
              index === code.length && activeStyle,
            ]}
          >
            <AppText variant="title">{code[index]}</AppText>
          </Column>
        ))}
      </Row>
      <TextInput
        aria-label="Six-digit code"
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { height: sizes.row, borderRadius: radii.input, borderWidth: sizes.hairline },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
