import { pressButton } from '../../browser/actions';
import { withStates, type Scenario } from '../scenario';

const LIST_SCREEN_NAMES = ['compliance', 'obligations', 'requirements', 'policies'];

/** A scenario that opens `path` and presses the buttons in order. */
function createScenario(name: string, path: string, ...buttonNames: (string | RegExp)[]): Scenario {
  return {
    name,
    path,
    async prepare(page): Promise<void> {
      for (const buttonName of buttonNames) await pressButton(page, buttonName);
    },
  };
}

const OVERDUE_ROW = /^Annual emergency drill/;
const PUBLISHED_ROW = /^Infection Control/;
const REVISED_ROW = /^Emergency Preparedness/;

export const scenarios: Scenario[] = [
  ...LIST_SCREEN_NAMES.flatMap((name) =>
    withStates({ name, path: `/${name}` }, [
      'loading',
      'error',
      'offline',
      'empty',
      'not-permitted',
    ]),
  ),
  {
    name: 'compliance-readiness',
    path: '/compliance',
    prepare: (page) =>
      page.getByRole('button', { name: /^Credential readiness/ }).scrollIntoViewIfNeeded(),
  },
  createScenario('compliance-binder', '/compliance', 'Survey binder'),
  createScenario('obligations-done', '/obligations?status=done'),
  createScenario('obligation-detail', '/obligations', OVERDUE_ROW),
  createScenario('obligation-detail-done', '/obligations?status=done', /^Review access logs/),
  createScenario('obligation-complete', '/obligations', OVERDUE_ROW, 'Mark done'),
  createScenario('obligation-void', '/obligations', OVERDUE_ROW, 'Void as a mistake'),
  createScenario('obligation-edit', '/obligations', OVERDUE_ROW, 'Edit obligation'),
  createScenario('obligation-new-invalid', '/obligations/new', 'Save'),
  createScenario('obligation-link', '/obligations/new', /^Regulation/),
  createScenario('requirement-detail', '/obligations', OVERDUE_ROW, /^26 TAC/),
  createScenario('requirement-new', '/requirements/new'),
  {
    name: 'requirement-adoption',
    path: '/requirements/adopt',
    login: 'newOwner',
    prepare: (page) => page.getByRole('switch').first().click(),
  },
  ...withStates({ name: 'license-types', path: '/license-types' }, ['loading', 'not-permitted']),
  createScenario('policy-reader', '/policies', PUBLISHED_ROW),
  createScenario('policy-newer-draft', '/policies', REVISED_ROW),
  createScenario('policy-actions', '/policies', PUBLISHED_ROW, 'More actions'),
  createScenario('policy-send', '/policies', PUBLISHED_ROW, 'Send'),
  createScenario('policy-history', '/policies', REVISED_ROW, 'More actions', 'Version history'),
  createScenario('policy-version', '/policies', REVISED_ROW, 'Read the version in force'),
  createScenario('policy-editor', '/policies', PUBLISHED_ROW, 'Edit'),
  createScenario('policy-new', '/policies/new'),
  createScenario('policy-link', '/policies/new', 'Link'),
];
