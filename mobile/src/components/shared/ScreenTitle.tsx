import type { ReactNode } from 'react';
import { AppText } from '../../design-system/AppText';
import { Icon } from '../../design-system/Icon';
import { Column, Row, useIsSmallPhone } from '../../design-system/layout';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';

// Beyond this, a title's longest word does not fit between the header's buttons.
const TITLE_MAX_FONT_SCALE = 1.15;
// Extends the subtitle's touch target over the title.
const SUBTITLE_HIT_SLOP = { top: spacing.xxl, bottom: spacing.sm };

export interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  /** Makes the subtitle a button that changes the value it shows, such as a date. */
  subtitleAction?: { label: string; onPress(): void };
}

export function ScreenTitle({ title, subtitle, subtitleAction }: ScreenTitleProps): ReactNode {
  const isSmallPhone = useIsSmallPhone();
  const subtitleText = subtitle ? (
    <AppText
      variant="label"
      color={subtitleAction ? 'indigo' : 'secondary'}
      numberOfLines={2}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    >
      {subtitle}
    </AppText>
  ) : null;

  return (
    <Column grow>
      <AppText
        variant={isSmallPhone ? 'heading' : 'title'}
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
      >
        {title}
      </AppText>
      {subtitleAction ? (
        <Touchable {...subtitleAction} hitSlop={SUBTITLE_HIT_SLOP}>
          <Row gap="xs">
            {subtitleText}
            <Icon name="chevron-down" size="sm" color="indigo" />
          </Row>
        </Touchable>
      ) : (
        subtitleText
      )}
    </Column>
  );
}
