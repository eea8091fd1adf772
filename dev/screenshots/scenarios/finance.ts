import {
  addStates,
  FORM_STATES,
  LIST_STATES,
  QUERY_STATES,
  SHEET_STATES,
  type Scenario,
  type Step,
} from '../scenario';
import {
  chooseFile,
  chooseSampleFile,
  fillField,
  pressButton,
  pressControl,
  waitForText,
  scrollToButton,
} from '../steps';

const ROW_ERROR_CSV = `month,category,amount
2026-10,Private pay,48200
2026-10,Rent,abc
2026-10,Wages,26150.40`;

/** `fraction` is the position along the slider, 0 to 1. */
function moveSlider(fraction: number): Step {
  return async (page) => {
    const slider = page.getByRole('slider');
    const { width = 0, height = 0 } = (await slider.boundingBox()) ?? {};
    await slider.click({ position: { x: width * fraction, y: height / 2 } });
  };
}

/** Answers an import with its preview, which has the same fields and saves nothing. */
const stubImport: Step = (page, server) =>
  page.route(`${server.url}/imports/pnl`, (route) =>
    route.continue({ url: `${server.url}/imports/pnl/preview` }),
  );

export const scenarios: Scenario[] = [
  ...addStates({ name: 'revenue', path: '/revenue' }, LIST_STATES, {
    monthly: [pressControl('tab', 'Monthly'), pressButton(/^\w+ \d{4}: /)],
    clients: [pressControl('tab', 'Client'), scrollToButton(/^Show \d+ more/)],
  }),
  ...addStates({ name: 'projection', path: '/projection' }, LIST_STATES, {
    gain: [moveSlider(0.92)],
    loss: [moveSlider(0.4)],
  }),
  ...addStates({ name: 'pnl', path: '/pnl' }, LIST_STATES, {
    year: [pressControl('tab', 'Year to date')],
    'no-actuals': [pressButton('Next period')],
    'budget-menu': [pressButton('Budget')],
  }),
  ...addStates(
    { name: 'pnl-budget-line', path: '/pnl', steps: [pressButton(/^Marketing/)] },
    SHEET_STATES,
  ),
  ...addStates(
    {
      name: 'pnl-budget-add',
      path: '/pnl',
      steps: [pressButton('Budget'), pressButton(/^Add a line/)],
    },
    SHEET_STATES,
    { invalid: [pressButton('Save')] },
  ),
  ...addStates(
    {
      name: 'pnl-budget-copy',
      path: '/pnl',
      steps: [pressButton('Budget'), pressButton(/^Copy from actuals/)],
    },
    SHEET_STATES,
    { invalid: [fillField('Change (%)', 'five'), pressButton('Set budget')] },
  ),
  ...addStates({ name: 'pnl-budget-import', path: '/imports/budget' }, FORM_STATES),
  ...addStates({ name: 'pnl-import', path: '/imports/pnl' }, FORM_STATES, {
    invalid: [chooseFile('export.csv', ROW_ERROR_CSV)],
    result: [
      stubImport,
      chooseFile('export.csv', ROW_ERROR_CSV),
      pressButton('Import 2 rows'),
      waitForText('2 rows imported'),
    ],
    refused: [chooseFile('export.csv', 'Balance Sheet\n,Oct 2026\nChecking,1200')],
  }),
  ...addStates(
    {
      name: 'pnl-import-preview',
      path: '/imports/pnl',
      steps: [chooseSampleFile('pnl-quickbooks-layout.csv')],
    },
    QUERY_STATES,
  ),
];
