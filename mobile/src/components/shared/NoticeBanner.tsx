import type { ReactNode } from 'react';
import { AppText } from '../../design-system/AppText';
import { Icon, type IconName } from '../../design-system/Icon';
import { Column, Row } from '../../design-system/layout';
import { usePalette, type Hue } from '../../design-system/palette';
import { radii } from '../../design-system/tokens';

interface NoticeBannerProps {
  message: string;
  title?: string;
  hue?: Hue;
  icon?: IconName;
  action?: ReactNode;
}

export function NoticeBanner({
  message,
  title,
  hue = 'red',
  icon = 'alert-circle-outline',
  action,
}: NoticeBannerProps): ReactNode {
  const backgroundColor = usePalette().hues[hue].tint;
  return (
    <Row gap="sm" padding="md" style={{ backgroundColor, borderRadius: radii.input }}>
      <Icon name={icon} color={hue} />
      <Column grow accessible role="alert" aria-live="polite">
        {title ? (
          <AppText variant="bodyStrong" color={hue}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="label" color={hue}>
          {message}
        </AppText>
      </Column>
      {action}
    </Row>
  );
}
