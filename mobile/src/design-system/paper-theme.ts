import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Palette } from './palette';
import { typography } from './tokens';

const fonts = configureFonts({
  config: {
    headlineSmall: typography.title,
    bodyLarge: typography.body,
    bodyMedium: typography.body,
    labelLarge: typography.bodyStrong,
  },
});

export function createPaperTheme(palette: Palette): MD3Theme {
  const baseTheme = palette.isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts,
    colors: {
      ...baseTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      secondaryContainer: palette.hues.indigo.tint,
      onSecondaryContainer: palette.hues.indigo.text,
      background: palette.card,
      surface: palette.card,
      surfaceVariant: palette.recessed,
      surfaceDisabled: palette.hues.slate.tint,
      onSurface: palette.text,
      onSurfaceVariant: palette.secondary,
      onSurfaceDisabled: palette.secondary,
      inverseSurface: palette.text,
      inverseOnSurface: palette.page,
      outline: palette.outline,
      outlineVariant: palette.hairline,
      error: palette.hues.red.text,
      backdrop: palette.scrim,
      elevation: {
        ...baseTheme.colors.elevation,
        level1: palette.card,
        level2: palette.card,
        level3: palette.card,
      },
    },
  };
}
