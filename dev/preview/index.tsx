import '@expo/metro-runtime';
import { AppRoot } from '@hearthline/mobile/src/AppRoot';
import { routeContext } from '@hearthline/mobile/src/route-context';
import { registerRootComponent } from 'expo';
import { browserAdapters } from './adapters/browser-adapters';

// Browser tests and screenshots run one build against servers on changing ports.
const apiUrl = localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? '';

registerRootComponent(() => (
  <AppRoot adapters={browserAdapters} apiUrl={apiUrl} routeContext={routeContext} />
));
