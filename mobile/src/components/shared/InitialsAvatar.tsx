import type { ReactNode } from 'react';
import { AppText } from '../../design-system/AppText';
import { TintedCircle, type TintedCircleProps } from './TintedIcon';

const TEXT_VARIANTS = { sm: 'caption', md: 'label', lg: 'bodyStrong', xl: 'headline' } as const;

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

export function InitialsAvatar({
  name,
  hue = 'slate',
  size = 'md',
}: TintedCircleProps & { name: string }): ReactNode {
  return (
    <TintedCircle hue={hue} size={size}>
      <AppText variant={TEXT_VARIANTS[size]} color={hue} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </TintedCircle>
  );
}
