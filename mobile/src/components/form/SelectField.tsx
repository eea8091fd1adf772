import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { usePalette } from '../../design-system/palette';
import { ActionButton } from '../shared/ActionButton';
import { BottomSheet } from '../shared/BottomSheet';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import type { FieldBinding } from './use-app-form';
import { ValueBox, ValueButton } from './ValueBox';

const PLACEHOLDER = 'Choose';

// TalkBack skips a fully transparent view.
const OVERLAY_STYLE = [StyleSheet.absoluteFill, { opacity: 0.01 }];

interface SelectInputProps<Value extends string> extends FieldFrameProps {
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** The platform's picker: a wheel in a sheet on iOS, a dialog on Android. */
export function SelectInput<Value extends string>({
  options,
  value,
  onChange,
  ...frame
}: SelectInputProps<Value>): ReactNode {
  const palette = usePalette();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const isWheel = Platform.OS === 'ios';
  const closeSheet = (): void => setIsSheetOpen(false);

  const boxProps = {
    text: selectedLabel,
    placeholder: PLACEHOLDER,
    icon: 'unfold-more-horizontal',
    hasError: Boolean(frame.error),
  } as const;
  const picker = (
    <Picker<string>
      accessibilityLabel={frame.label}
      prompt={frame.label}
      selectedValue={selectedLabel === undefined ? PLACEHOLDER : value}
      onValueChange={(selected) => selected !== PLACEHOLDER && onChange(selected as Value)}
      itemStyle={{ color: palette.text }}
      style={!isWheel && OVERLAY_STYLE}
    >
      {selectedLabel === undefined && <Picker.Item label={PLACEHOLDER} value={PLACEHOLDER} />}
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  if (!isWheel)
    return (
      <FieldFrame {...frame}>
        <View>
          <ValueBox {...boxProps} />
          {picker}
        </View>
      </FieldFrame>
    );
  return (
    <FieldFrame {...frame}>
      <ValueButton {...boxProps} label={frame.label} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <BottomSheet
          title={frame.label}
          onDismiss={closeSheet}
          actions={<ActionButton label="Done" onPress={closeSheet} />}
        >
          {picker}
        </BottomSheet>
      )}
    </FieldFrame>
  );
}

type SelectFieldProps = Pick<SelectInputProps<string>, 'label' | 'hint' | 'options'>;

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: SelectFieldProps & FieldBinding<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectInput<string>
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
