import { useColorScheme } from 'react-native';

export const BRAND_COLORS = { background: '#2B3899', stroke: '#FFFFFF', dot: '#F5A524' };

export const LIGHT_PALETTE = {
  isDark: false,
  page: '#F5F6FA',
  card: '#FFFFFF',
  recessed: '#EEF1F7',
  text: '#111C33',
  secondary: '#4A566D',
  hairline: '#E1E6EF',
  outline: '#7D889E',
  primary: '#2B3899',
  onPrimary: '#FFFFFF',
  scrim: 'rgba(13, 18, 34, 0.5)',
  hues: {
    red: { text: '#B01C24', tint: '#FDE3E3' },
    orange: { text: '#A03A0C', tint: '#FFE9D8' },
    amber: { text: '#8A4B08', tint: '#FDF0CB' },
    green: { text: '#166534', tint: '#DCF7E5' },
    teal: { text: '#0B6560', tint: '#D3F5EF' },
    indigo: { text: '#2B3899', tint: '#E4E7F8' },
    purple: { text: '#6429BD', tint: '#EEE7FD' },
    slate: { text: '#3C485E', tint: '#EAEEF5' },
  },
};

export type Palette = typeof LIGHT_PALETTE;
export type Hue = keyof Palette['hues'];

const DARK_PALETTE: Palette = {
  isDark: true,
  page: '#0D1222',
  card: '#171E33',
  recessed: '#212A44',
  text: '#EEF1F8',
  secondary: '#A9B3C9',
  hairline: '#2A334B',
  outline: '#74809D',
  primary: '#AAB4FF',
  onPrimary: '#111A52',
  scrim: 'rgba(0, 0, 0, 0.65)',
  hues: {
    red: { text: '#FFA3A3', tint: '#4A1D25' },
    orange: { text: '#FFB488', tint: '#472716' },
    amber: { text: '#F7CB6B', tint: '#40320F' },
    green: { text: '#7FE0A3', tint: '#143A2A' },
    teal: { text: '#6FE0D2', tint: '#113A3D' },
    indigo: { text: '#B9C1FF', tint: '#252E5E' },
    purple: { text: '#CDB4FF', tint: '#34265C' },
    slate: { text: '#C0C9DB', tint: '#2A334B' },
  },
};

/** A color for text or an icon. */
export type ForegroundColor = 'text' | 'secondary' | 'outline' | 'primary' | 'onPrimary' | Hue;

function isHue(color: ForegroundColor): color is Hue {
  return color in LIGHT_PALETTE.hues;
}

export function getForegroundColor(palette: Palette, color: ForegroundColor): string {
  return isHue(color) ? palette.hues[color].text : palette[color];
}

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
}
