import { formatDate, formatMinuteOfDay } from '@hearthline/contracts/format';
import { parseTimeOfDay } from '@hearthline/contracts/scheduling/time-of-day';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useAgencyToday } from '../../context/account';
import { useAdapters } from '../../context/environment';
import { Column, Row } from '../../design-system/layout';
import { RoundButton } from '../shared/RoundButton';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import type { FieldBinding } from './use-app-form';
import { ValueButton } from './ValueBox';

const DEFAULT_TIME = '09:00';

const MODES = {
  date: {
    icon: 'calendar-blank-outline',
    placeholder: 'Choose date',
    formatValue: (date: string) => formatDate(date),
  },
  time: {
    icon: 'clock-outline',
    placeholder: 'Choose time',
    formatValue: (time: string) => formatMinuteOfDay(parseTimeOfDay(time)),
  },
} as const;

interface DateTimeInputProps extends FieldFrameProps {
  mode: keyof typeof MODES;
  /** `YYYY-MM-DD` or `HH:mm`, in the agency's wall-clock time. */
  value: string | null | undefined;
  onChange(value: string): void;
  /** Makes the value optional: a button beside it clears it. */
  onClear?(): void;
}

export function DateTimeInput({
  mode,
  value,
  onChange,
  onClear,
  ...frame
}: DateTimeInputProps): ReactNode {
  const { DateTimePicker } = useAdapters();
  const today = useAgencyToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { icon, placeholder, formatValue } = MODES[mode];
  const text = value ? formatValue(value) : undefined;

  return (
    <FieldFrame {...frame}>
      <Row gap="sm">
        <Column grow>
          <ValueButton
            label={frame.label}
            text={text}
            placeholder={placeholder}
            icon={icon}
            hasError={Boolean(frame.error)}
            onPress={() => setIsPickerOpen(true)}
          />
        </Column>
        {value && onClear ? (
          <RoundButton icon="close" label={`Clear ${frame.label}`} onPress={onClear} />
        ) : null}
      </Row>
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          title={frame.label}
          value={value || (mode === 'date' ? today : DEFAULT_TIME)}
          onDismiss={() => setIsPickerOpen(false)}
          onSelect={(selected) => {
            setIsPickerOpen(false);
            onChange(selected);
          }}
        />
      )}
    </FieldFrame>
  );
}

interface DateTimeFieldProps extends Pick<DateTimeInputProps, 'label' | 'hint' | 'mode'> {
  /** Lets the user set the value back to null. */
  isOptional?: boolean;
}

export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  isOptional,
  ...props
}: DateTimeFieldProps & FieldBinding<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeInput
      {...props}
      value={field.value}
      onChange={field.onChange}
      onClear={isOptional ? () => field.onChange(null) : undefined}
      error={fieldState.error?.message}
    />
  );
}
