import { submitSignIn } from '../../browser/actions';
import { DEMO_PASSWORD, TEST_LOGINS, type LoginName } from '../../demo/logins';
import { addStates, type Scenario, type Step } from '../scenario';
import {
  disconnectNetwork,
  fillField,
  pressButton,
  pressControl,
  restartWithItem,
  waitForText,
} from '../steps';

const SETUP_PATH = '/setup?token=q1XbT0f3';

const TIMEOUT_STEPS = [
  restartWithItem('activity', JSON.stringify({ lastActiveAt: 0, lastOnlineAt: Date.now() })),
  waitForText(/^Your session ended/),
];

function submitPassword(login: LoginName, password = DEMO_PASSWORD): Step {
  return (page) => submitSignIn(page, TEST_LOGINS[login].email, password);
}

export const scenarios: Scenario[] = [
  ...addStates({ name: 'sign-in', path: '/', login: null }, [], {
    invalid: [pressButton('Sign in')],
    failed: [submitPassword('admin', 'wrong password'), waitForText('Sign-in failed')],
    offline: [disconnectNetwork(), submitPassword('admin'), waitForText(/^Can’t reach/)],
    enrollment: [submitPassword('newOwner'), waitForText('Set up two-step sign-in')],
    code: [submitPassword('owner'), fillField('Six-digit code', '4827')],
    'code-invalid': [
      submitPassword('don'),
      fillField('Six-digit code', '000000'),
      waitForText(/^That code isn’t right/),
    ],
    'code-offline': [
      submitPassword('staff'),
      waitForText('Enter your code'),
      disconnectNetwork(),
      fillField('Six-digit code', '000000'),
      waitForText(/^Can’t reach/),
    ],
  }),
  { name: 'sign-in-timeout', path: '/', steps: TIMEOUT_STEPS },
  {
    name: 'sign-in-quick',
    path: '/account',
    login: 'don',
    steps: [
      pressControl('switch', 'Quick sign-in'),
      waitForText('Quick sign-in is on'),
      ...TIMEOUT_STEPS,
    ],
  },
  ...addStates({ name: 'setup', path: SETUP_PATH, login: null }, [], {
    invalid: [pressButton('Save password')],
    offline: [
      disconnectNetwork(),
      fillField('New password', 'copper meadow violin'),
      pressButton('Save password'),
      waitForText(/^Can’t reach/),
    ],
  }),
  { name: 'setup-signed-in', path: SETUP_PATH },
  ...addStates(
    { name: 'forgot-password', path: '/forgot-password?email=sam@bluebonnet.example', login: null },
    [],
    {
      invalid: [fillField('Work email', 'sam'), pressButton('Ask for a reset')],
      offline: [disconnectNetwork(), pressButton('Ask for a reset'), waitForText(/^Can’t reach/)],
      sent: [pressButton('Ask for a reset'), waitForText('Request sent')],
    },
  ),
];
