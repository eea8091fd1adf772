import { addStates, QUERY_STATES, type Scenario } from '../scenario';
import { pressButton } from '../steps';

export const scenarios: Scenario[] = [
  ...addStates({ name: 'home', path: '/' }, [...QUERY_STATES, 'empty'], {
    drawer: [pressButton('Open menu')],
  }),
  { name: 'home-don', path: '/', login: 'don' },
  { name: 'home-staff', path: '/', login: 'staff' },
];
