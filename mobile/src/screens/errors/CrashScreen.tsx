import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { StateScreen } from '../../components/shared/StateScreen';
import { AppThemeProvider } from '../../design-system/AppThemeProvider';

/** Replaces the root layout after a render error, so it brings its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppThemeProvider>
      <StateScreen
        icon="alert-circle-outline"
        hue="red"
        title="Something went wrong"
        hint="Everything that you saved is safe."
        action={{ label: 'Reload', icon: 'refresh', onPress: retry }}
      />
    </AppThemeProvider>
  );
}
