import { screen, waitFor } from '@testing-library/react-native';
import {
  createAgencyUser,
  fillField,
  listDrawerLabels,
  openFromDrawer,
  pressButton,
  renderApp,
  renderSignedIn,
  submitPassword,
} from '../support/app';
import { factories } from '../support/factories';

test('a wrong password shows "Sign-in failed"', async () => {
  const { user } = await createAgencyUser();
  renderApp();

  await submitPassword(user.email, 'wrong password');

  expect(await screen.findByText('Sign-in failed')).toBeOnTheScreen();
});

test('an account without an agency is referred to the provider', async () => {
  const { user } = await createAgencyUser();
  await factories.updateRow('users', user.id, { agencyId: null });
  renderApp();

  await submitPassword(user.email);

  expect(await screen.findByText('No access; contact the provider')).toBeOnTheScreen();
});

test('sign-in can be retried after the server was unreachable', async () => {
  const { user } = await createAgencyUser();
  renderApp();
  jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new TypeError('Network request failed'));
  await submitPassword(user.email);
  await screen.findByText(/Can’t reach Hearthline/);

  await pressButton('Sign in');

  expect(await screen.findByText('Enter your code')).toBeOnTheScreen();
});

test('an invitation link leads through a new password to enrollment', async () => {
  const { agency, user } = await createAgencyUser({ mfaEnrolled: false });
  renderApp({ path: `/setup?token=${await factories.createSetupToken(agency, user)}` });

  await fillField('New password', 'copper meadow violin');
  await pressButton('Save password');

  expect(await screen.findByText('Set up two-step sign-in')).toBeOnTheScreen();
});

test('sign-out returns to Sign-in without a stored session', async () => {
  const { user } = await createAgencyUser();
  const { adapters } = await renderSignedIn(user);

  await openFromDrawer('Sign out');

  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
  await waitFor(() => expect(adapters.secureStorage.items.size).toBe(0));
});

test('the drawer leaves out modules that the role does not allow', async () => {
  const { user } = await createAgencyUser({ role: 'staff' });
  await renderSignedIn(user);

  expect(await listDrawerLabels()).not.toContain('Shifts Today');
});
