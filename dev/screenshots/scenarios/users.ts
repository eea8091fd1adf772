import { pressButton, waitForText } from '../../browser/actions';
import { withStates, type Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  ...withStates({ name: 'users', path: '/users' }, [
    'loading',
    'error',
    'offline',
    'empty',
    'not-permitted',
  ]),
  { name: 'user-invite', path: '/users/new' },
  {
    name: 'user-invite-errors',
    path: '/users/new',
    prepare: (page) => pressButton(page, 'Send invitation'),
  },
  { name: 'user-detail', path: '/users', prepare: (page) => pressButton(page, /^Marcus Bell/) },
  { name: 'user-invited', path: '/users', prepare: (page) => pressButton(page, /^Nina/) },
  { name: 'user-reset-request', path: '/users', prepare: (page) => pressButton(page, /^Luis/) },
  {
    name: 'user-role',
    path: '/users',
    async prepare(page) {
      await pressButton(page, /^Marcus Bell/);
      await pressButton(page, 'Change role');
    },
  },
  {
    name: 'user-edit',
    path: '/users',
    async prepare(page) {
      await pressButton(page, /^Grace Kim/);
      await pressButton(page, 'Edit user');
    },
  },
  { name: 'forgot-password', path: '/forgot-password', login: null },
  {
    name: 'forgot-password-sent',
    path: '/forgot-password?email=sam@bluebonnet.example',
    login: null,
    async prepare(page) {
      await pressButton(page, 'Ask for a reset');
      await waitForText(page, 'Request sent');
    },
  },
];
