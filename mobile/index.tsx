import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppRoot } from './src/AppRoot';
import { deviceAdapters } from './src/device/device-adapters';
import { routeContext } from './src/route-context';
import { parseApiUrl } from './src/services/api-url';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { requiresHttps: !__DEV__ });

// The root layout hides the splash screen once the stored session has been read.
void preventAutoHideAsync();

registerRootComponent(() => (
  <AppRoot adapters={deviceAdapters} apiUrl={apiUrl} routeContext={routeContext} />
));
