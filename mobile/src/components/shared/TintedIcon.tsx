import type { PropsWithChildren, ReactNode } from 'react';
import { Icon, type IconName } from '../../design-system/Icon';
import { Column } from '../../design-system/layout';
import { usePalette, type Hue } from '../../design-system/palette';
import { circleSizes, radii } from '../../design-system/tokens';

export interface TintedCircleProps {
  hue?: Hue;
  size?: keyof typeof circleSizes;
  /** Solid primary in place of the tint, for a selected item. */
  isFilled?: boolean;
}

export function TintedCircle({
  hue = 'indigo',
  size = 'md',
  isFilled,
  children,
}: PropsWithChildren<TintedCircleProps>): ReactNode {
  const palette = usePalette();
  const backgroundColor = isFilled ? palette.primary : palette.hues[hue].tint;
  const diameter = circleSizes[size];
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: diameter, height: diameter, borderRadius: radii.round, backgroundColor }}
    >
      {children}
    </Column>
  );
}

export function TintedIcon({
  name,
  hue = 'indigo',
  size = 'md',
  isFilled,
}: TintedCircleProps & { name: IconName }): ReactNode {
  return (
    <TintedCircle hue={hue} size={size} isFilled={isFilled}>
      <Icon name={name} color={isFilled ? 'onPrimary' : hue} size={size === 'sm' ? 'md' : size} />
    </TintedCircle>
  );
}
