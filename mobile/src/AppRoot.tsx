import { ExpoRoot } from 'expo-router';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { EnvironmentContext, type Environment } from './context/environment';

interface AppRootProps extends Environment {
  routeContext: ComponentProps<typeof ExpoRoot>['context'];
  /** Defaults to the link that opened the app. */
  initialPath?: string;
}

/** Each entry point passes in its own adapters and API address. */
export function AppRoot({ adapters, apiUrl, routeContext, initialPath }: AppRootProps): ReactNode {
  const environment = useMemo(() => ({ adapters, apiUrl }), [adapters, apiUrl]);
  return (
    <EnvironmentContext value={environment}>
      <ExpoRoot context={routeContext} location={initialPath} />
    </EnvironmentContext>
  );
}
