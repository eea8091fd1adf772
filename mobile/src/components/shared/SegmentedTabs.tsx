import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../design-system/AppText';
import { Column, Row } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { COMPACT_MAX_FONT_SCALE, radii, sizes, spacing } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';
import { playSelectionHaptic } from '../../services/haptics';

interface SegmentedTabsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** Switches between two or three views. */
export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactNode {
  const palette = usePalette();
  return (
    <Row
      role="tablist"
      align="stretch"
      style={[styles.track, { backgroundColor: palette.recessed, borderColor: palette.hairline }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            label={option.label}
            style={styles.target}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
          >
            <Column
              justify="center"
              style={[styles.segment, isSelected && { backgroundColor: palette.primary }]}
            >
              <AppText
                variant="label"
                align="center"
                color={isSelected ? 'onPrimary' : 'secondary'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.input, borderWidth: sizes.hairline },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: { flexGrow: 1, borderRadius: radii.chip },
});
