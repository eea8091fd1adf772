import { addCalendarDays } from '@hearthline/contracts/calendar';
import { fireEvent, screen } from '@testing-library/react-native';
import { createPickedFile } from '../fakes/file-picker';
import { createAgencyUser, fillField, pressButton, renderSignedIn } from '../support/app';
import { factories } from '../support/factories';

async function openPnl(rows) {
  const { agency, user } = await createAgencyUser();
  await factories.importPnlRows(agency, user, rows);
  return renderSignedIn(user, { path: '/pnl' });
}

test("tapping a bar shows that period's breakdown", async () => {
  const { agency, user } = await createAgencyUser();
  const date = addCalendarDays(await factories.getAgencyToday(agency), -14);
  await factories.createShift(agency, { status: 'processed' });
  await factories.createShift(agency, {
    status: 'processed',
    date,
    billRateCents: 25_000,
    clientName: 'Ruth Castillo',
  });
  await renderSignedIn(user, { path: '/revenue' });

  await pressButton(/^Week of .*: \$250$/);
  await pressButton('Client');

  expect(await screen.findByText('Ruth Castillo')).toBeOnTheScreen();
});

test('the slider scales the projection by its fill rate over the current one', async () => {
  const { agency, user } = await createAgencyUser();
  for (const status of ['filled', 'filled', 'open'])
    await factories.createShift(agency, { status, billRateCents: 10_000 });
  await renderSignedIn(user, { path: '/projection' });

  fireEvent(await screen.findByLabelText('Projected fill rate'), 'valueChange', 90);

  expect(screen.getAllByText('$270')).toHaveLength(2);
});

test('editing a budget updates the variance', async () => {
  await openPnl(['2026-10,Rent,900,']);

  await pressButton(/^Rent.*n\/a/);
  await fillField('Oct 2026', '1,000');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /^Rent.*-10\.0%, Favorable$/ }),
  ).toBeOnTheScreen();
});

test("next month's budget can be copied from actuals", async () => {
  await openPnl(['2026-10,Rent,1000,']);
  await pressButton('Next period');
  await screen.findByText('No actuals for Nov 2026');

  await pressButton('Budget');
  await pressButton(/^Copy from actuals/);
  await fillField('Change (%)', '5');
  await pressButton('Set budget');

  expect(await screen.findByRole('button', { name: 'Rent, Expense, $1,050.00' })).toBeOnTheScreen();
});

test("changing a category's type updates the preview's net income", async () => {
  const { user } = await createAgencyUser();
  const { adapters } = await renderSignedIn(user, { path: '/imports/pnl' });
  const csv = 'month,category,amount\n2026-10,County contract,500\n2026-10,Rent,200';
  adapters.filePicker.pickDocument.mockResolvedValue(createPickedFile(csv, 'pnl.csv'));
  await pressButton('Choose file');

  await pressButton('Change County contract to income');

  expect(await screen.findByText('$300.00')).toBeOnTheScreen();
});
