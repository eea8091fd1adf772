import type { ReactNode } from 'react';
import { AppText } from '../../design-system/AppText';
import { Column } from '../../design-system/layout';
import { usePalette, type Hue } from '../../design-system/palette';
import { radii } from '../../design-system/tokens';

interface FigureTileProps {
  label: string;
  value: string;
  hue?: Hue;
}

/** One of two amounts side by side in a wrapping row, tinted when it is a gain or a loss. */
export function FigureTile({ label, value, hue }: FigureTileProps): ReactNode {
  const palette = usePalette();
  const backgroundColor = hue ? palette.hues[hue].tint : palette.recessed;
  return (
    <Column
      accessible
      padding="md"
      style={{ flexGrow: 1, minWidth: '47%', borderRadius: radii.input, backgroundColor }}
    >
      <AppText variant="label" color={hue ?? 'secondary'}>
        {label}
      </AppText>
      <AppText variant="heading" color={hue} tabular>
        {value}
      </AppText>
    </Column>
  );
}
