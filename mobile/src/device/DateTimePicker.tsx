import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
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

type PickerMode = DateTimePickerProps['mode'];

/** The native picker works in the phone's zone. No clock changes at noon, or on 2000-01-03. */
function parsePickerValue(mode: PickerMode, value: string): Date {
  return parseISO(mode === 'date' ? `${value}T12:00` : `2000-01-03T${value}`);
}

function formatPickerValue(mode: PickerMode, date: Date): string {
  return lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

/** Opens the dialog once. The library's component resets the user's choice when it re-renders. */
function AndroidPickerDialog({ mode, value, onSelect, onDismiss }: DateTimePickerProps): ReactNode {
  const reportDate = useEffectEvent((date: Date) => onSelect(formatPickerValue(mode, date)));
  const reportDismissal = useEffectEvent(onDismiss);
  const [initialValue] = useState(value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, initialValue),
      onValueChange: (_event, date) => reportDate(date),
      onDismiss: () => reportDismissal(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, initialValue]);

  return null;
}

function IosPickerSheet({
  mode,
  title,
  value,
  onSelect,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const palette = usePalette();
  const [date, setDate] = useState(() => parsePickerValue(mode, value));
  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      actions={
        <ActionButton label="Done" onPress={() => onSelect(formatPickerValue(mode, date))} />
      }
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

export const DateTimePicker = Platform.OS === 'android' ? AndroidPickerDialog : IosPickerSheet;
