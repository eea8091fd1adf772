import type { ReactNode } from 'react';
import { AppText } from '../../design-system/AppText';
import { Icon } from '../../design-system/Icon';
import { Column, Row } from '../../design-system/layout';
import { usePalette, type ForegroundColor } from '../../design-system/palette';
import { radii, spacing } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';

interface SummaryTileProps {
  value: string;
  label: string;
  color?: ForegroundColor;
  /** `title` fits longer values, such as amounts. */
  valueVariant?: 'headline' | 'title';
  onPress?(): void;
}

/** A recessed figure inside a card. Tiles share their row's or column's free space. */
export function SummaryTile({
  value,
  label,
  color,
  valueVariant = 'headline',
  onPress,
}: SummaryTileProps): ReactNode {
  const palette = usePalette();
  const content = (
    <Row
      justify="space-between"
      style={{
        flexGrow: 1,
        backgroundColor: palette.recessed,
        borderRadius: radii.input,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
      }}
    >
      <Column style={{ flexShrink: 1, paddingBottom: spacing.xxs }}>
        <AppText variant={valueVariant} color={color} tabular>
          {value}
        </AppText>
        <AppText variant="label" color="secondary">
          {label}
        </AppText>
      </Column>
      {onPress && <Icon name="chevron-right" color="outline" />}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable label={`${label}: ${value}`} onPress={onPress} style={{ flexGrow: 1 }}>
      {content}
    </Touchable>
  );
}
