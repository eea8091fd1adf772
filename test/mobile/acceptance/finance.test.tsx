import { screen } from '@testing-library/react-native';
import { createApiClient } from '../../support/api-client';
import { createPickedFile } from '../fakes/file-picker';
import { createAgencyUser, listDrawerLabels, pressButton, renderSignedIn } from '../support/app';
import { factories } from '../support/factories';

test('check 10: of 3 rows with one amount "abc", 2 import, 1 error shows and variance is computed', async () => {
  const { agency, user } = await createAgencyUser();
  await factories.importPnlRows(agency, user, ['2026-10,Wages,0,2500']);
  const { adapters } = await renderSignedIn(user, { path: '/pnl' });
  const csv = 'month,category,amount\n2026-10,Revenue,5000\n2026-10,Rent,abc\n2026-10,Wages,3000';
  adapters.filePicker.pickDocument.mockResolvedValue(createPickedFile(csv, 'pnl.csv'));

  await pressButton('Import P&L');
  await pressButton('Choose file');
  await pressButton('Import 2 rows');

  expect(await screen.findByText('2 rows imported')).toBeOnTheScreen();
  expect(screen.getByText('1 row error')).toBeOnTheScreen();
  expect(screen.getByText(/“abc” is not a number/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: /^Wages.*\+\$500\.00, \+20\.0%, Unfavorable$/ }),
  ).toBeOnTheScreen();
});

test('check 11: an admin without finance access has no Revenue menu, and a request is not permitted', async () => {
  const { agency, user } = await createAgencyUser({ role: 'admin', financeAccess: false });
  const client = createApiClient(
    process.env.TEST_API_URL,
    await factories.createSessionToken(agency, user),
  );
  await renderSignedIn(user);

  const drawerLabels = await listDrawerLabels();
  const response = await client.get('/revenue?period=week');

  expect(drawerLabels).toContain('Shifts Today');
  expect(drawerLabels).not.toContain('Revenue');
  expect(response).toMatchObject({ status: 403, body: { message: 'not permitted' } });
});
