import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createAgencyUser, fillField, renderApp, renderSignedIn } from '../support/app';
import { setAppState, setClockOffset } from '../support/device-state';
import { createUserWithShift, signIn } from '../support/sessions';

describe('background', () => {
  test('the privacy cover hides a form for 14 minutes without losing its text', async () => {
    const { user } = await createAgencyUser();
    await renderSignedIn(user, { path: '/change-password' });
    await fillField('New password', 'copper meadow');

    setAppState('background');
    await screen.findByLabelText('Hearthline is hidden');
    setClockOffset(14);
    setAppState('active');

    await waitFor(() => expect(screen.queryByLabelText('Hearthline is hidden')).toBeNull());
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('copper meadow');
  });

  test('a notification tapped after 15 minutes opens its screen after sign-in', async () => {
    const { user, shiftPath } = await createUserWithShift();
    const { adapters } = await renderSignedIn(user);
    await screen.findByText(/^Good \w+, Dana/);
    setAppState('background');
    setClockOffset(15);

    act(() => adapters.pushNotifications.tapNotification(shiftPath));
    setAppState('active');
    await screen.findByText('Your session ended after 15 minutes away.');
    await signIn(user);

    expect(await screen.findByText('Mark processed')).toBeOnTheScreen();
  });
});

test('a link opened while signed out opens its screen after sign-in', async () => {
  const { user, shiftPath } = await createUserWithShift();
  Linking.getInitialURL.mockResolvedValueOnce(`hearthline:/${shiftPath}`);
  renderApp({ path: shiftPath });

  await signIn(user);

  expect(await screen.findByText('Mark processed')).toBeOnTheScreen();
});
