import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ComponentProps, type PropsWithChildren, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import type { IconName } from './Icon';
import { usePalette } from './palette';
import { createPaperTheme } from './paper-theme';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <MaterialCommunityIcons aria-hidden name={name as IconName} color={color} size={size} />
  ),
};

/** Applies the palette to Paper, the navigators and the status bar. */
export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const palette = usePalette();
  const paperTheme = useMemo(() => createPaperTheme(palette), [palette]);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.isDark,
      colors: { ...DefaultTheme.colors, background: palette.page, card: palette.card },
    }),
    [palette],
  );

  return (
    <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
      <StatusBar style="auto" />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </PaperProvider>
  );
}
