import type { ReactNode } from 'react';
import { AppText } from '../../design-system/AppText';
import { Icon, type IconName } from '../../design-system/Icon';
import { Row } from '../../design-system/layout';
import { COMPACT_MAX_FONT_SCALE } from '../../design-system/tokens';

/** A line above a docked button that says what blocks its action. */
export function ActionHint({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="xs" justify="center">
      <Icon name={icon} color="secondary" size="sm" />
      <AppText variant="label" color="secondary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {text}
      </AppText>
    </Row>
  );
}
