import type { Page } from 'playwright-core';
import { chooseFile, getSampleFilePath, pressButton, waitForText } from '../../browser/actions';
import { withStates, type Scenario } from '../scenario';

function chooseTextFile(page: Page, name: string, text: string): Promise<void> {
  return chooseFile(page, 'Choose file', { name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

export const scenarios: Scenario[] = [
  ...withStates({ name: 'imports', path: '/imports' }, ['empty']),
  ...withStates({ name: 'import-history', path: '/imports?view=history' }, [
    'loading',
    'error',
    'empty',
  ]),
  {
    name: 'import-run',
    path: '/imports?view=history',
    prepare: (page) => pressButton(page, /^Availability sync/),
  },
  { name: 'import-start', path: '/imports/shifts' },
  {
    name: 'import-preview',
    path: '/imports/employees',
    prepare: (page) =>
      chooseFile(page, 'Choose file', getSampleFilePath('caregivers-windows-1252.csv')),
  },
  {
    name: 'import-mapping',
    path: '/imports/employees',
    prepare: (page) => chooseTextFile(page, 'team.csv', 'Name,Skill,Cell\nLinh Tran,LPN,555-0113'),
  },
  {
    name: 'import-refused',
    path: '/imports/clients',
    prepare: (page) => chooseTextFile(page, 'clients.pdf', '%PDF-1.7'),
  },
  {
    name: 'import-result',
    path: '/imports/clients',
    async prepare(page) {
      await chooseTextFile(
        page,
        'clients.csv',
        'ID,Name\nC-401,Ruth Castillo\nC-402,Harold Jennings\nC-999,',
      );
      await pressButton(page, 'Import 2 clients');
      await waitForText(page, '2 clients imported');
    },
  },
];
