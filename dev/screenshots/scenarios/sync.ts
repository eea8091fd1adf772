import {
  addStates,
  FORM_STATES,
  LIST_STATES,
  QUERY_STATES,
  RECORD_STATES,
  type Scenario,
} from '../scenario';
import { chooseFile, chooseSampleFile, followButton, pressButton, waitForText } from '../steps';

const HISTORY_PATH = '/imports?view=history';
const CLIENTS_CSV = 'ID,Name\nC-401,Ruth Castillo\nC-402,Harold Jennings\nC-999,';

export const scenarios: Scenario[] = [
  ...addStates({ name: 'imports', path: '/imports' }, LIST_STATES),
  ...addStates({ name: 'import-history', path: HISTORY_PATH }, [...QUERY_STATES, 'empty']),
  ...addStates(
    { name: 'import-run', path: followButton(HISTORY_PATH, /^Availability sync/) },
    RECORD_STATES,
  ),
  ...addStates({ name: 'import-file', path: '/imports/clients' }, FORM_STATES, {
    refused: [chooseFile('clients.pdf', '%PDF-1.7')],
    result: [
      chooseFile('clients.csv', CLIENTS_CSV),
      pressButton('Import 2 clients'),
      waitForText('2 clients imported'),
    ],
  }),
  ...addStates(
    {
      name: 'import-preview',
      path: '/imports/employees',
      steps: [chooseSampleFile('caregivers-windows-1252.csv')],
    },
    QUERY_STATES,
  ),
  {
    name: 'import-mapping',
    path: '/imports/employees',
    steps: [chooseFile('team.csv', 'Name,Skill,Cell\nLinh Tran,LPN,555-0113')],
  },
];
