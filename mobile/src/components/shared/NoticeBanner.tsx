import type { ReactNode } from 'react';
import { AppText } from '../../design-system/AppText';
import { Icon, type IconName } from '../../design-system/Icon';
import { Column, Row, SplitRow } from '../../design-system/layout';
import { usePalette, type Hue } from '../../design-system/palette';
import { radii } from '../../design-system/tokens';
import { RowButton, type RowButtonProps } from './RowButton';

interface NoticeBannerProps {
  message: string;
  title?: string;
  hue?: Hue;
  icon?: IconName;
  action?: RowButtonProps;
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
    <SplitRow
      gap="sm"
      padding="md"
      justify="flex-end"
      style={{ backgroundColor, borderRadius: radii.input }}
    >
      <Row gap="sm">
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
      </Row>
      {action && <RowButton {...action} hue={hue} isOnTint />}
    </SplitRow>
  );
}
