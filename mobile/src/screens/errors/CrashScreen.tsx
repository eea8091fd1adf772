import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { StateMessage } from '../../components/shared/StateMessage';
import { AppThemeProvider } from '../../design-system/AppThemeProvider';
import { Column } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';

/** Replaces the root layout after a render error, so it brings its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const palette = usePalette();
  return (
    <AppThemeProvider>
      <Column grow style={{ backgroundColor: palette.page }}>
        <StateMessage
          icon="alert-circle-outline"
          hue="red"
          title="Something went wrong"
          hint="Everything that you saved is safe."
          action={{ label: 'Reload', icon: 'refresh', onPress: retry }}
        />
      </Column>
    </AppThemeProvider>
  );
}
