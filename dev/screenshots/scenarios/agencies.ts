import { fillField, pressButton, waitForText } from '../../browser/actions';
import { withStates, type Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  ...withStates({ name: 'settings', path: '/settings' }, [
    'loading',
    'error',
    'offline',
    'empty',
    'not-permitted',
  ]),
  {
    name: 'settings-threshold',
    path: '/settings',
    prepare: (page) => pressButton(page, /^Late clock-in/),
  },
  { name: 'settings-new-key', path: '/settings', prepare: (page) => pressButton(page, 'New key') },
  {
    name: 'settings-created-key',
    path: '/settings',
    async prepare(page, { dependencies }) {
      await pressButton(page, 'New key');
      await fillField(page, 'Key name', 'Payroll');
      await pressButton(page, 'Create key');
      await waitForText(page, 'Copy your key');
      await dependencies.database.deleteFrom('apiKeys').where('name', '=', 'Payroll').execute();
    },
  },
];
