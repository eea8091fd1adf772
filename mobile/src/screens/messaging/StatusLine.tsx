import type { ReactNode } from 'react';
import { AppText } from '../../design-system/AppText';
import { Icon, type IconName } from '../../design-system/Icon';
import { Row } from '../../design-system/layout';
import type { ForegroundColor } from '../../design-system/palette';
import { spacing } from '../../design-system/tokens';

export interface StatusLineProps {
  icon: IconName;
  text: string;
  color?: ForegroundColor;
}

/** The delivery status under one of the user's own messages. */
export function StatusLine({ icon, text, color = 'secondary' }: StatusLineProps): ReactNode {
  return (
    <Row gap="xs" justify="flex-end" style={{ paddingTop: spacing.xs, paddingBottom: spacing.sm }}>
      <Icon name={icon} color={color} size="sm" />
      <AppText variant="caption" color={color}>
        {text}
      </AppText>
    </Row>
  );
}
