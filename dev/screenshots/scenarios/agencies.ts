import { addStates, LIST_STATES, SHEET_STATES, type Scenario, type Step } from '../scenario';
import { fillField, pressButton, waitForText } from '../steps';

const deleteCreatedKey: Step = (_page, { dependencies }) =>
  dependencies.database.deleteFrom('apiKeys').where('name', '=', 'Payroll').execute();

export const scenarios: Scenario[] = [
  ...addStates({ name: 'settings', path: '/settings' }, LIST_STATES),
  ...addStates(
    { name: 'settings-threshold', path: '/settings', steps: [pressButton(/^Late clock-in/)] },
    SHEET_STATES,
    { invalid: [fillField('Minutes after the shift’s start', ''), pressButton('Save')] },
  ),
  ...addStates(
    { name: 'settings-new-key', path: '/settings', steps: [pressButton('New key')] },
    SHEET_STATES,
    {
      invalid: [pressButton('Create key')],
      created: [
        fillField('Key name', 'Payroll'),
        pressButton('Create key'),
        waitForText('Copy your key'),
        deleteCreatedKey,
      ],
    },
  ),
];
