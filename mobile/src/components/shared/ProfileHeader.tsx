import type { PropsWithChildren, ReactNode } from 'react';
import { Column, Row, useHasLargeText } from '../../design-system/layout';
import { InitialsAvatar } from './InitialsAvatar';
import type { TintedCircleProps } from './TintedIcon';

/** A person's avatar beside their name and details. Large text takes the avatar's space. */
export function ProfileHeader({
  name,
  hue = 'indigo',
  size = 'lg',
  children,
}: PropsWithChildren<TintedCircleProps & { name: string }>): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="md">
      {!hasLargeText && <InitialsAvatar name={name} hue={hue} size={size} />}
      <Column grow gap="xxs">
        {children}
      </Column>
    </Row>
  );
}
