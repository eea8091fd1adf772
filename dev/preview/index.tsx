import '@expo/metro-runtime';
import { AppRoot } from '@hearthline/mobile/src/AppRoot';
import { routeContext } from '@hearthline/mobile/src/route-context';
import { registerRootComponent } from 'expo';
import { browserAdapters } from './adapters/browser-adapters';
import { applyFontScale } from './font-scale';
import './preview.css';

// Browser tests and screenshots run one build against servers on changing ports.
const apiUrl = localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? '';

const fontScale = localStorage.getItem('fontScale');
if (fontScale) applyFontScale(Number(fontScale));

registerRootComponent(() => (
  <AppRoot adapters={browserAdapters} apiUrl={apiUrl} routeContext={routeContext} />
));
