import { pressButton } from '../../browser/actions';
import { withStates, type Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  ...withStates({ name: 'home', path: '/' }, ['loading', 'error', 'empty']),
  { name: 'home-don', path: '/', login: 'don' },
  { name: 'home-staff', path: '/', login: 'staff' },
  { name: 'drawer', path: '/', prepare: (page) => pressButton(page, 'Open menu') },
];
