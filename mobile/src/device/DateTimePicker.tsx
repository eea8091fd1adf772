import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat, parseISO } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { ActionButton } from '../components/shared/ActionButton';
import { BottomSheet } from '../components/shared/BottomSheet';
import { Column } from '../design-system/layout';
import { usePalette } from '../design-system/palette';

/** Open while mounted. A value is wall-clock text without a zone: `YYYY-MM-DD` or `HH:mm`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  onSelect(value: string): void;
  onDismiss(): void;
}

export function DateTimePicker({
  mode,
  title,
  value,
  onSelect,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const palette = usePalette();
  // The native picker works in the phone's zone. No clock changes at noon, or on this date.
  const [date, setDate] = useState(() =>
    parseISO(mode === 'date' ? `${value}T12:00` : `2000-01-03T${value}`),
  );
  const selectDate = (selected: Date): void =>
    onSelect(lightFormat(selected, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));

  if (Platform.OS === 'android') {
    return (
      <NativeDateTimePicker
        mode={mode}
        value={date}
        onValueChange={(_event, selected) => selectDate(selected)}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      actions={<ActionButton label="Done" onPress={() => selectDate(date)} />}
    >
      <Column align="center">
        <NativeDateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={date}
          accentColor={palette.primary}
          onValueChange={(_event, selected) => setDate(selected)}
        />
      </Column>
    </BottomSheet>
  );
}
