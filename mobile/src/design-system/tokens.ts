import type { TextStyle } from 'react-native';

export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 18,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 40,
} as const;
export type SpacingToken = keyof typeof spacing;

export const radii = { chip: 10, input: 14, card: 18, sheet: 28, round: 999 } as const;

export const sizes = {
  hairline: 1,
  /** The colored left edge of a row that needs action. */
  edge: 4,
  touchTarget: 44,
  control: 48,
  compactControl: 36,
  row: 60,
  /** The height of a docked action bar above the bottom inset. */
  actionBar: 72,
} as const;

export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 40 } as const;
export const circleSizes = { sm: 32, md: 36, lg: 44, xl: 84 } as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

/** Body text grows with the system's text size, up to this factor. */
export const MAX_FONT_SCALE = 2;

/** Caps text scaling inside controls of a fixed size, and in headers and bars that do not scroll. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

export const typography = {
  headline: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -0.8 },
  title: { fontSize: 22, lineHeight: 27, fontWeight: '800', letterSpacing: -0.4 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700', letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400', letterSpacing: 0 },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600', letterSpacing: 0 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '500', letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500', letterSpacing: 0 },
} as const satisfies Record<string, TextStyle>;
