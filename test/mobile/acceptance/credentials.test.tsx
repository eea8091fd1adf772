import { screen } from '@testing-library/react-native';
import { createAgencyUser, pressButton, renderSignedIn } from '../support/app';
import { factories } from '../support/factories';

test('check 8: a credential that expires in 10 days shows as expiring, and Home counts 1', async () => {
  const { agency, user } = await createAgencyUser({ role: 'admin' });
  await factories.createCredential(agency, await factories.createEmployee(agency), {
    expiresInDays: 10,
  });
  await renderSignedIn(user);

  await pressButton('Credentials, Expiring soon, 1');

  expect(
    await screen.findByRole('button', {
      name: 'Tanya Brooks, CNA, CPR certification, Expires in 10 days, Expiring',
    }),
  ).toBeOnTheScreen();
});
