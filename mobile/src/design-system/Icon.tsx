import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';
import { getForegroundColor, usePalette, type ForegroundColor } from './palette';
import { iconSizes } from './tokens';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  color?: ForegroundColor;
  size?: keyof typeof iconSizes;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, color = 'text', size = 'md' }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={iconSizes[size]}
      color={getForegroundColor(palette, color)}
    />
  );
}
