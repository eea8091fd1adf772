import type { Scenario } from '../scenario';
import { disconnectNetwork, overrideResponse, pressButton, waitForText } from '../steps';

export const scenarios: Scenario[] = [
  { name: 'unknown-link', path: '/unknown' },
  { name: 'unknown-record', path: '/shifts/00000000-0000-4000-8000-000000000000' },
  {
    name: 'uncached-offline',
    path: '/',
    steps: [
      waitForText('Needs attention'),
      disconnectNetwork(),
      pressButton(/^Compliance, /),
      waitForText('Retry'),
    ],
  },
  {
    name: 'crash',
    path: '/',
    steps: [overrideResponse(/^\/home$/, { attentionItems: null }), waitForText('Reload')],
  },
];
