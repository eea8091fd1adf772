import { addStates, QUERY_STATES, type Scenario } from '../scenario';
import { restartWithItem, waitForText } from '../steps';

export const scenarios: Scenario[] = [
  ...addStates({ name: 'notifications', path: '/notifications' }, [...QUERY_STATES, 'empty'], {
    denied: [restartWithItem('pushPermission', 'denied'), waitForText('Notifications are off')],
  }),
  {
    name: 'notifications-permission',
    path: '/',
    steps: [restartWithItem('pushPermission', 'undetermined'), waitForText('Stay reachable')],
  },
];
