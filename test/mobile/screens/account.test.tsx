import { screen } from '@testing-library/react-native';
import { TEST_PASSWORD } from '../../support/test-password';
import { createAgencyUser, fillField, pressButton, renderSignedIn } from '../support/app';
import { setAppState, setClockOffset } from '../support/device-state';
import { factories } from '../support/factories';
import { enableQuickSignIn } from '../support/sessions';

test('quick sign-in starts a session without a code after a timeout', async () => {
  const { user } = await createAgencyUser();
  await renderSignedIn(user, { path: '/account' });
  await enableQuickSignIn();
  setAppState('background');
  setClockOffset(15);
  setAppState('active');

  await pressButton('Quick sign-in');

  expect(await screen.findByText(/^Good \w+, Dana/)).toBeOnTheScreen();
});

test('signing out another phone removes its push token', async () => {
  const { agency, user } = await createAgencyUser();
  const { pushToken } = await factories.createDeviceClient(agency, user, { name: 'Pixel 9' });
  await renderSignedIn(user, { path: '/account' });

  await pressButton('Sign out Pixel 9');
  await screen.findByText('Sign out Pixel 9?');
  await pressButton('Sign out');

  await screen.findByText('Pixel 9 signed out');
  const pushTokens = await factories.listRows(agency, 'pushTokens');
  expect(pushTokens.map(({ token }) => token)).not.toContain(pushToken);
});

test('a wrong current password can be corrected without retyping the new one', async () => {
  const { user } = await createAgencyUser();
  await renderSignedIn(user, { path: '/change-password' });
  await fillField('Current password', 'not my password');
  await fillField('New password', 'copper meadow violin');
  await pressButton('Save');
  await screen.findByText('That isn’t your current password');

  await fillField('Current password', TEST_PASSWORD);
  await pressButton('Save');

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
});
