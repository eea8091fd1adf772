import { formatMinuteOfDay } from '@hearthline/contracts/format';
import {
  MINUTES_PER_DAY,
  type AvailabilityBlock,
} from '@hearthline/contracts/scheduling/availability';
import { formatMinuteRange, WEEKDAY_NAMES } from '@hearthline/contracts/scheduling/labels';
import { parseTimeOfDay, toTimeOfDay } from '@hearthline/contracts/scheduling/time-of-day';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RowButton } from '../../../components/shared/RowButton';
import { useAdapters } from '../../../context/environment';
import { AppText } from '../../../design-system/AppText';
import { Icon } from '../../../design-system/Icon';
import { Column, Row } from '../../../design-system/layout';
import { sizes } from '../../../design-system/tokens';
import { Touchable } from '../../../design-system/Touchable';

interface TimeButtonProps {
  label: string;
  minuteOfDay: number;
  hasError: boolean;
  onChange(minuteOfDay: number): void;
}

function TimeButton({ label, minuteOfDay, hasError, onChange }: TimeButtonProps): ReactNode {
  const { DateTimePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const time = formatMinuteOfDay(minuteOfDay);
  return (
    <>
      <RowButton
        label={time}
        accessibilityLabel={`${label}: ${time}`}
        hue={hasError ? 'red' : 'indigo'}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={label}
          value={toTimeOfDay(minuteOfDay)}
          onDismiss={() => setIsPickerOpen(false)}
          onSelect={(selectedTime) => {
            setIsPickerOpen(false);
            onChange(parseTimeOfDay(selectedTime));
          }}
        />
      )}
    </>
  );
}

interface BlockFieldsProps {
  block: AvailabilityBlock;
  error: string | undefined;
  onChange(block: AvailabilityBlock): void;
  onRemove(): void;
}

export function BlockFields({ block, error, onChange, onRemove }: BlockFieldsProps): ReactNode {
  const weekdayName = WEEKDAY_NAMES[block.weekday];
  return (
    <Column>
      <Row gap="xs">
        <Row grow wrap gap="xs">
          <TimeButton
            label={`${weekdayName} start`}
            minuteOfDay={block.startMin}
            hasError={Boolean(error)}
            onChange={(startMin) => onChange({ ...block, startMin })}
          />
          <AppText color="secondary">–</AppText>
          <TimeButton
            label={`${weekdayName} end`}
            minuteOfDay={block.endMin}
            hasError={Boolean(error)}
            onChange={(endMin) =>
              onChange({ ...block, endMin: endMin === 0 ? MINUTES_PER_DAY : endMin })
            }
          />
        </Row>
        <Touchable
          label={`Remove ${weekdayName} ${formatMinuteRange(block)}`}
          style={styles.removeButton}
          onPress={onRemove}
        >
          <Icon name="trash-can-outline" color="secondary" />
        </Touchable>
      </Row>
      {error ? (
        <AppText role="alert" variant="caption" color="red">
          {error}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  removeButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
