import type { ReactNode } from 'react';
import { AppText } from '../../design-system/AppText';
import { Icon, type IconName } from '../../design-system/Icon';
import { Row } from '../../design-system/layout';
import { usePalette, type Hue } from '../../design-system/palette';
import { radii, spacing } from '../../design-system/tokens';

export interface StatusTagProps {
  label: string;
  /** Take it from `STATUS_HUES`. */
  hue: Hue;
  icon?: IconName;
}

export function StatusTag({ label, hue, icon }: StatusTagProps): ReactNode {
  const backgroundColor = usePalette().hues[hue].tint;
  return (
    <Row
      gap="xs"
      style={{
        maxWidth: '100%',
        backgroundColor,
        borderRadius: radii.chip,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
      }}
    >
      {icon && <Icon name={icon} color={hue} size="sm" />}
      <AppText variant="caption" color={hue}>
        {label}
      </AppText>
    </Row>
  );
}
