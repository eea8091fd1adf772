import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { AppText } from '../../design-system/AppText';
import { Row } from '../../design-system/layout';
import { spacing } from '../../design-system/tokens';

const SWATCH_STYLE = { width: spacing.md, height: spacing.md, borderRadius: spacing.xs };

export function LegendItem({
  label,
  swatchStyle,
}: {
  label: string;
  swatchStyle: ViewStyle;
}): ReactNode {
  return (
    <Row aria-hidden gap="sm">
      <View style={[SWATCH_STYLE, swatchStyle]} />
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
    </Row>
  );
}
