import { ActionButton } from '@hearthline/mobile/src/components/shared/ActionButton';
import { BottomSheet } from '@hearthline/mobile/src/components/shared/BottomSheet';
import type { DateTimePickerProps } from '@hearthline/mobile/src/device/DateTimePicker';
import { useState, type ReactNode } from 'react';

export function DateTimePicker({
  mode,
  title,
  value,
  onSelect,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const [text, setText] = useState(value);
  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      actions={<ActionButton label="Done" disabled={!text} onPress={() => onSelect(text)} />}
    >
      <input
        type={mode}
        aria-label="Picker value"
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{ font: '17px system-ui', padding: 12, border: '1px solid gray', borderRadius: 14 }}
      />
    </BottomSheet>
  );
}
