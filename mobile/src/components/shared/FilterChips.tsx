import { formatNumber } from '@hearthline/contracts/format';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../design-system/AppText';
import { Row } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { radii, sizes, spacing } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';
import { playSelectionHaptic } from '../../services/haptics';

/** The selected chip is scrolled to start no further right than this, at the default text size. */
const MAX_SELECTED_OFFSET = 170;

export interface FilterOption<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface FilterChipsProps<Value> {
  options: readonly FilterOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Belongs inside the page gutter, and scrolls to the screen's edges. */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactNode {
  const palette = usePalette();
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const { fontScale } = useWindowDimensions();
  const scrollOffset = Math.max(0, (offsets[value] ?? 0) - MAX_SELECTED_OFFSET / fontScale);
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const countText = option.count === undefined ? '' : formatNumber(option.count);
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            label={`${option.label} ${countText}`.trim()}
            style={styles.target}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsets((previous) => ({ ...previous, [option.value]: layout.x }))
            }
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
          >
            <Row
              style={[
                styles.chip,
                {
                  gap: spacing.xs * fontScale,
                  backgroundColor: isSelected ? palette.primary : palette.card,
                  borderColor: isSelected ? palette.primary : palette.hairline,
                },
              ]}
            >
              <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
                {option.label}
              </AppText>
              {countText ? (
                <AppText variant="label" color={isSelected ? 'onPrimary' : 'secondary'} tabular>
                  {countText}
                </AppText>
              ) : null}
            </Row>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -spacing.xs,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: sizes.compactControl,
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
    borderWidth: sizes.hairline,
  },
});
