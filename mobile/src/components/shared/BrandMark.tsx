import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { BRAND_COLORS } from '../../design-system/palette';

/** The drawing of assets/mark.svg, with an app icon's corners. */
export function BrandMark({ size = 88 }: { size?: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={240} fill={BRAND_COLORS.background} />
      <Path
        d="M784 552V452L512 228 240 452V668H366L448 500 544 784 608 668H668"
        fill="none"
        stroke={BRAND_COLORS.stroke}
        strokeWidth={56}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={784} cy={668} r={46} fill={BRAND_COLORS.dot} />
    </Svg>
  );
}
