import type { Shift } from '@hearthline/contracts/scheduling/schemas';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SelectionMark } from '../../../components/shared/SelectionMark';
import { sizes, spacing } from '../../../design-system/tokens';
import { Touchable } from '../../../design-system/Touchable';
import { playSelectionHaptic } from '../../../services/haptics';
import { describeVisit } from '../actions/shift-sheet';
import { ShiftRow } from '../ShiftRow';

interface SelectableShiftRowProps {
  shift: Shift;
  isSelected: boolean;
  onToggle(shiftId: string): void;
}

export const SelectableShiftRow = memo(function SelectableShiftRow({
  shift,
  isSelected,
  onToggle,
}: SelectableShiftRowProps): ReactNode {
  return (
    <ShiftRow
      shift={shift}
      action={
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          label={`Select ${describeVisit(shift)}`}
          style={styles.checkbox}
          onPress={() => {
            playSelectionHaptic();
            onToggle(shift.id);
          }}
        >
          <SelectionMark isSelected={isSelected} />
        </Touchable>
      }
    />
  );
});

const styles = StyleSheet.create({
  checkbox: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
